import { ID_PATTERN } from "@/domain/field-schemas";
import { parseKey } from "@/domain/storage-keys";
import { DAY_PATTERN, getMonth } from "@/domain/time";

import type { KeyValueStorage } from "../key-value-storage";

/** The months that have a day key, ascending, for each machine id that occurs in any key. */
export type StoredMonths = ReadonlyMap<string, readonly string[]>;

/** Reads the keys instead of the day index, so that a wrong derived value hides no record. */
export async function readStoredMonths(storage: KeyValueStorage): Promise<StoredMonths> {
  const monthsByMachineId = new Map<string, Set<string>>();
  for (const key of await storage.getAllKeys()) {
    const { kind, machineId, period = "" } = parseKey(key);
    if (machineId === undefined || !ID_PATTERN.test(machineId)) continue;
    const months = monthsByMachineId.get(machineId) ?? new Set();
    monthsByMachineId.set(machineId, months);
    if (kind === "day" && DAY_PATTERN.test(period)) months.add(getMonth(period));
  }
  return new Map([...monthsByMachineId].map(([id, months]) => [id, [...months].sort()]));
}
