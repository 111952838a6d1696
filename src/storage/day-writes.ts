import { groupBy } from "@/domain/collection";
import {
  ALL_DAYS,
  hasIndexedMonth,
  indexDayRecords,
  listIndexedDays,
  listIndexedMonths,
  truncateDayIndex,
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

/** Stages the removal of the record for `firstDay` and of every later one. */
export async function stageDayTruncation(
  repository: Repository,
  machineId: string,
  firstDay: string,
): Promise<void> {
  const index = await readDayIndex(repository, machineId);
  const removedRange = { ...ALL_DAYS, firstDay };
  for (const day of listIndexedDays(index, removedRange)) {
    repository.dayTable.stageRemoval(getPeriodKey("day", machineId, day));
  }
  const truncatedIndex = truncateDayIndex(index, firstDay);
  stageDayIndex(repository, machineId, truncatedIndex);
  for (const month of listIndexedMonths(index, removedRange)) {
    if (hasIndexedMonth(truncatedIndex, month))
      await rebuildMonth(repository, { machineId, month });
    else stageMonthRemoval(repository, { machineId, month });
  }
}
