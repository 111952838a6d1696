import { splitIntoChunks } from "@/domain/collection";
import {
  type DayIndex,
  type DayRange,
  EMPTY_DAY_INDEX,
  indexDayRecords,
  listIndexedDays,
} from "@/domain/day-index";
import { createEmptyDayRecord, type DayRecord } from "@/domain/day-record";
import { getMachineKey, getPeriodKey, parseKey } from "@/domain/storage-keys";
import { isValidDay } from "@/domain/time";

import type { Repository } from "./repository";
import { createUnreadableError } from "./storage-errors";

const REBUILD_CHUNK_DAY_COUNT = 31;

export interface DayRecords {
  /** In the order of the requested days. Days without a record are left out. */
  readonly records: DayRecord[];
  readonly unreadableDays: string[];
}

export async function readDays(
  repository: Repository,
  machineId: string,
  days: readonly string[],
): Promise<DayRecords> {
  const results = await repository.dayTable.readMany(
    days.map((day) => getPeriodKey("day", machineId, day)),
  );
  return {
    records: results.flatMap(({ value }) => value ?? []),
    unreadableDays: days.filter((_, index) => results[index]?.status === "unreadable"),
  };
}

/** Rejects with a `StorageError` if the record is unreadable. */
export async function readDay(
  repository: Repository,
  machineId: string,
  day: string,
): Promise<DayRecord | undefined> {
  const key = getPeriodKey("day", machineId, day);
  const result = await repository.dayTable.read(key);
  if (result.status === "unreadable") throw createUnreadableError(key);
  return result.value;
}

export async function readDayRange(
  repository: Repository,
  machineId: string,
  range: DayRange,
): Promise<DayRecords> {
  const index = await readDayIndex(repository, machineId);
  return readDays(repository, machineId, listIndexedDays(index, range));
}

export function stageDayIndex(repository: Repository, machineId: string, index: DayIndex): void {
  repository.dayIndexTable.stage(getMachineKey("dayIndex", machineId), index);
}

async function rebuildDayIndex(repository: Repository, machineId: string): Promise<DayIndex> {
  const days = (await repository.storage.getAllKeys())
    .map(parseKey)
    .filter((key) => key.kind === "day" && key.machineId === machineId)
    .flatMap(({ period = "" }) => (isValidDay(period) ? [period] : []))
    .sort();
  let index = EMPTY_DAY_INDEX;
  for (const chunk of splitIntoChunks(days, REBUILD_CHUNK_DAY_COUNT)) {
    const { records, unreadableDays } = await readDays(repository, machineId, chunk);
    const placeholders = unreadableDays.map((day) => createEmptyDayRecord(machineId, day));
    index = indexDayRecords(index, [...records, ...placeholders]);
  }
  stageDayIndex(repository, machineId, index);
  return index;
}

/** Rebuilds and stages the index if it is missing or unreadable. */
export async function readDayIndex(repository: Repository, machineId: string): Promise<DayIndex> {
  const { value } = await repository.dayIndexTable.read(getMachineKey("dayIndex", machineId));
  return value ?? rebuildDayIndex(repository, machineId);
}
