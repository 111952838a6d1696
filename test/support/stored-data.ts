import type { DayRecord, Interval } from "@/domain/day-record";
import { listDueIntervals } from "@/store/due-intervals";

import { MACHINE_ID } from "./builders";
import { createFakeCrypto } from "./fake-crypto";
import { createFakeServices, type FakeServices } from "./fake-services";
import { getDayRecord, type TestStore } from "./test-store";

export const DATABASE_NAME = "taktlog-a";

export function getStoredTexts(services: FakeServices): Map<string, string> {
  return services.openStorage(DATABASE_NAME).values;
}

/** The keys that start with `prefix`, in ascending order. Removed values are left out. */
export function listStoredKeys(services: FakeServices, prefix = ""): string[] {
  const texts = getStoredTexts(services);
  return [...texts.keys()]
    .filter((key) => key.startsWith(prefix) && texts.get(key) !== "null")
    .sort();
}

/** Parses the stored text without the repository, its caches or its schemas. */
export function parseStoredValue<Value>(
  services: FakeServices,
  key: string,
  fallback: Value,
): Value {
  const value: Value | null = JSON.parse(getStoredTexts(services).get(key) ?? "null");
  return value ?? fallback;
}

export function listStoredRecords(services: FakeServices, machineId = MACHINE_ID): DayRecord[] {
  return listStoredKeys(services, `day:${machineId}:`).flatMap(
    (key) => parseStoredValue<DayRecord | null>(services, key, null) ?? [],
  );
}

export function listStoredDays(services: FakeServices): string[] {
  return listStoredRecords(services).map(({ productionDay }) => productionDay);
}

export function listPhotoPaths(services: FakeServices): string[] {
  return [...services.documentFiles.contents.keys()].sort();
}

/**
 * Independent services with a copy of the databases, the document files and the time. Every clone
 * generates the same ids, and none that `source` has generated.
 */
export function cloneServices(source: FakeServices): FakeServices {
  const crypto = createFakeCrypto();
  const clone = createFakeServices({
    crypto: { ...crypto, createId: () => `clone-${crypto.createId()}` },
  });
  clone.clock.setNow(new Date(source.clock.getNowMs()).toISOString());
  for (const [databaseName, { values }] of source.databases) {
    for (const [key, text] of values) clone.openStorage(databaseName).values.set(key, text);
  }
  for (const [path, bytes] of source.documentFiles.contents) {
    clone.documentFiles.contents.set(path, bytes);
  }
  return clone;
}

/** "06:00-07:00" */
export function formatSpan({ start, end }: Pick<Interval, "start" | "end">): string {
  return `${start.slice(11, 16)}-${end.slice(11, 16)}`;
}

export async function listSpans({ store }: TestStore, productionDay: string): Promise<string[]> {
  return (await getDayRecord(store, productionDay)).intervals.map(formatSpan);
}

/** Maps the wall-clock start of each interval that has loss entries to their sum. */
export async function getLossMinByStart(
  { store }: TestStore,
  productionDay: string,
): Promise<Record<string, number>> {
  const { intervals, lossEntries } = await getDayRecord(store, productionDay);
  const lossMinByStart: Record<string, number> = {};
  for (const { intervalId, minutes } of lossEntries) {
    const start = intervals.find(({ id }) => id === intervalId)?.start.slice(11, 16) ?? intervalId;
    lossMinByStart[start] = (lossMinByStart[start] ?? 0) + minutes;
  }
  return lossMinByStart;
}

export function countDueIntervals({ store }: TestStore): number {
  const { machineStateById, nowMs } = store.state.getState();
  return listDueIntervals(machineStateById[MACHINE_ID], nowMs).length;
}
