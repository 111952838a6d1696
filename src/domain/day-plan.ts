import type { DayRecord, Interval } from "./day-record";
import type { IntervalWindow } from "./schedule";
import { addDays, DAY_MIN, getLocalEpochMs, MINUTE_MS, toEpochMs, toLocalDay } from "./time";
import { sortByStart } from "./time-range";

/**
 * The id encodes both bounds. Generating a window twice therefore gives the same id, and a form
 * that is open while its interval changes length can no longer save into it.
 */
export function createInterval(
  { machineId, productionDay }: Pick<DayRecord, "machineId" | "productionDay">,
  intervalWindow: IntervalWindow,
): Interval {
  const startEpochMin = toEpochMs(intervalWindow.start) / MINUTE_MS;
  const endEpochMin = toEpochMs(intervalWindow.end) / MINUTE_MS;
  return {
    id: `${startEpochMin}-${endEpochMin}`,
    machineId,
    productionDay,
    ...intervalWindow,
    status: "due",
    goodPcs: 0,
    scrapPcs: 0,
    note: "",
  };
}

export function insertIntervals(record: DayRecord, intervals: readonly Interval[]): DayRecord {
  return { ...record, intervals: sortByStart([...record.intervals, ...intervals]) };
}

export function hasDayStarted(record: DayRecord | undefined, epochMs: number): boolean {
  const firstInterval = record?.intervals[0];
  return firstInterval !== undefined && toEpochMs(firstInterval.start) <= epochMs;
}

export function isDayRunning(record: DayRecord | undefined, epochMs: number): boolean {
  const lastInterval = record?.intervals.at(-1);
  return lastInterval !== undefined && epochMs < toEpochMs(lastInterval.end);
}

/** The calendar day of `epochMs`, or the day before while that day's last shift is running. */
export function getProductionDay(records: readonly DayRecord[], epochMs: number): string {
  const calendarDay = toLocalDay(epochMs);
  const previousDay = addDays(calendarDay, -1);
  const previousRecord = records.find((record) => record.productionDay === previousDay);
  return isDayRunning(previousRecord, epochMs) ? previousDay : calendarDay;
}

/** Midnight, or the end of the day's last shift if that is later. */
export function getProductionDayEndMs(
  productionDay: string,
  record: DayRecord | undefined,
): number {
  const lastInterval = record?.intervals.at(-1);
  const lastEndMs = lastInterval === undefined ? 0 : toEpochMs(lastInterval.end);
  return Math.max(getLocalEpochMs(productionDay, DAY_MIN), lastEndMs);
}
