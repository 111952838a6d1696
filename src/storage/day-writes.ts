import { groupBy } from "@/domain/collection";
import {
  type DayRange,
  hasIndexedMonth,
  indexDayRecords,
  listIndexedDays,
  listIndexedMonths,
  removeIndexedDays,
} from "@/domain/day-index";
import type { DayRecord } from "@/domain/day-record";
import { getPeriodKey } from "@/domain/storage-keys";
import { getMonth } from "@/domain/time";

import { readDayIndex, readDays, stageDayIndex } from "./day-records";
import { rebuildMonth, stageMonthRemoval, updateMonthValues } from "./month-values";
import type { Repository } from "./repository";
import { createUnreadableError } from "./storage-errors";

/** Stages `records` with every value derived from them. Refuses to replace an unreadable record. */
export async function stageDays(
  repository: Repository,
  machineId: string,
  records: readonly DayRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const days = records.map(({ productionDay }) => productionDay);
  const [unreadableDay] = (await readDays(repository, machineId, days)).unreadableDays;
  if (unreadableDay !== undefined) {
    throw createUnreadableError(getPeriodKey("day", machineId, unreadableDay));
  }
  const recordsByMonth = groupBy(records, ({ productionDay }) => getMonth(productionDay));
  for (const [month, monthRecords] of recordsByMonth) {
    await updateMonthValues(repository, { machineId, month }, monthRecords);
  }
  const index = await readDayIndex(repository, machineId);
  stageDayIndex(repository, machineId, indexDayRecords(index, records));
  for (const record of records) {
    repository.dayTable.stage(getPeriodKey("day", machineId, record.productionDay), record);
  }
}

/** Stages the removal of the records in `range`, with every value derived from them. */
export async function stageDayRemoval(
  repository: Repository,
  machineId: string,
  range: DayRange,
): Promise<void> {
  const index = await readDayIndex(repository, machineId);
  for (const day of listIndexedDays(index, range)) {
    repository.dayTable.stageRemoval(getPeriodKey("day", machineId, day));
  }
  const reducedIndex = removeIndexedDays(index, range);
  stageDayIndex(repository, machineId, reducedIndex);
  for (const month of listIndexedMonths(index, range)) {
    if (hasIndexedMonth(reducedIndex, month)) await rebuildMonth(repository, { machineId, month });
    else stageMonthRemoval(repository, { machineId, month });
  }
}
