import type { Action } from "@/domain/action";
import { type DayRange, listIndexedDays } from "@/domain/day-index";
import type { DayRecord } from "@/domain/day-record";
import type { Product } from "@/domain/machine";
import { getMachineKey, getPeriodKey } from "@/domain/storage-keys";
import { toLocalDay } from "@/domain/time";
import { readDayIndex, readDays } from "@/storage/day-records";

import type { StoreContext } from "./app-store";
import { readMachine } from "./machine-reads";

interface MachineExportSource {
  readonly machineName: string;
  /** The production days in the range that have a record, in ascending order. */
  readonly days: readonly string[];
  readonly products: readonly Product[];
  readonly actions: readonly Action[];
  readonly unreadableKeys: readonly string[];
}

export async function readMachineExportSource(
  { repository }: StoreContext,
  machineId: string,
  range: DayRange,
): Promise<MachineExportSource> {
  const { name: machineName } = await readMachine(repository, machineId);
  const days = listIndexedDays(await readDayIndex(repository, machineId), range);
  const products = await repository.getProducts(machineId).readIfReadable();
  const actions = await repository.getActions(machineId).readIfReadable();
  const unreadableKeys: string[] = [];
  if (products === undefined) unreadableKeys.push(getMachineKey("products", machineId));
  if (actions === undefined) unreadableKeys.push(getMachineKey("actions", machineId));
  return { machineName, days, products: products ?? [], actions: actions ?? [], unreadableKeys };
}

/** The first production day on which any machine has a record. */
export async function readEarliestDay({ repository, nowMs }: StoreContext): Promise<string> {
  let earliestDay = toLocalDay(nowMs);
  for (const { id } of await repository.machines.read()) {
    const [firstRange] = (await readDayIndex(repository, id)).ranges;
    if (firstRange !== undefined && firstRange.firstDay < earliestDay) {
      earliestDay = firstRange.firstDay;
    }
  }
  return earliestDay;
}

export async function readExportDays(
  { repository }: StoreContext,
  machineId: string,
  days: readonly string[],
): Promise<{ readonly records: readonly DayRecord[]; readonly unreadableKeys: readonly string[] }> {
  const { records, unreadableDays } = await readDays(repository, machineId, days);
  const unreadableKeys = unreadableDays.map((day) => getPeriodKey("day", machineId, day));
  return { records, unreadableKeys };
}
