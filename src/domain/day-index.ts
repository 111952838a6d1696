import * as Schema from "effect/Schema";

import type { DayRecord } from "./day-record";
import { Day } from "./field-schemas";
import { addDays, listDays, listMonths } from "./time";

export const DayRange = Schema.Struct({ firstDay: Day, lastDay: Day });
/** Both days are included. */
export type DayRange = typeof DayRange.Type;

export const ALL_DAYS: DayRange = { firstDay: "0000-01-01", lastDay: "9999-12-31" };

/** Which days of one machine have a record. Its size does not grow with the length of history. */
export const DayIndex = Schema.Struct({
  /** Ascending. Two ranges neither overlap nor touch. */
  ranges: Schema.Array(DayRange),
  /** Lists only the days that have open or due intervals. */
  uncapturedCountByDay: Schema.Record(Schema.String, Schema.Number),
});
export type DayIndex = typeof DayIndex.Type;

export const EMPTY_DAY_INDEX: DayIndex = { ranges: [], uncapturedCountByDay: {} };

export function isDayInRange(day: string, { firstDay, lastDay }: DayRange): boolean {
  return firstDay <= day && day <= lastDay;
}

/** `firstDay` lies after `lastDay` if the ranges share no day. */
export function intersectDayRanges(first: DayRange, second: DayRange): DayRange {
  return {
    firstDay: first.firstDay > second.firstDay ? first.firstDay : second.firstDay,
    lastDay: first.lastDay < second.lastDay ? first.lastDay : second.lastDay,
  };
}

function clipRanges(index: DayIndex, bounds: DayRange): DayRange[] {
  return index.ranges
    .map((range) => intersectDayRanges(range, bounds))
    .filter((range) => range.firstDay <= range.lastDay);
}

export function listIndexedDays(index: DayIndex, range: DayRange): string[] {
  return clipRanges(index, range).flatMap(({ firstDay, lastDay }) => listDays(firstDay, lastDay));
}

export function listIndexedMonths(index: DayIndex, range: DayRange): string[] {
  const months = clipRanges(index, range).flatMap(({ firstDay, lastDay }) =>
    listMonths(firstDay, lastDay),
  );
  return [...new Set(months)];
}

export function hasIndexedMonth(index: DayIndex, month: string): boolean {
  return index.ranges.some(
    ({ firstDay, lastDay }) => firstDay <= `${month}-31` && `${month}-01` <= lastDay,
  );
}

export function findIndexedDayBefore(index: DayIndex, day: string): string | undefined {
  return clipRanges(index, { ...ALL_DAYS, lastDay: addDays(day, -1) }).at(-1)?.lastDay;
}

export function findIndexedDayAfter(index: DayIndex, day: string): string | undefined {
  return clipRanges(index, { ...ALL_DAYS, firstDay: addDays(day, 1) })[0]?.firstDay;
}

/** The days in `range` with open or due intervals, in ascending order. */
export function listUncapturedDays(index: DayIndex, range: DayRange): string[] {
  return Object.keys(index.uncapturedCountByDay)
    .filter((day) => isDayInRange(day, range))
    .sort();
}

function insertDay(ranges: readonly DayRange[], day: string): DayRange[] {
  const previousDay = addDays(day, -1);
  const nextDay = addDays(day, 1);
  const firstDay = ranges.find((range) => range.lastDay === previousDay)?.firstDay ?? day;
  const lastDay = ranges.find((range) => range.firstDay === nextDay)?.lastDay ?? day;
  return [
    ...ranges.filter((range) => range.lastDay < firstDay),
    { firstDay, lastDay },
    ...ranges.filter((range) => range.firstDay > lastDay),
  ];
}

export function indexDayRecords(index: DayIndex, records: readonly DayRecord[]): DayIndex {
  let { ranges } = index;
  const uncapturedCountByDay = { ...index.uncapturedCountByDay };
  for (const { productionDay, intervals } of records) {
    const isIndexed = ranges.some((range) => isDayInRange(productionDay, range));
    if (!isIndexed) ranges = insertDay(ranges, productionDay);
    const uncapturedCount = intervals.filter(({ status }) => status === "due").length;
    if (uncapturedCount > 0) uncapturedCountByDay[productionDay] = uncapturedCount;
    else delete uncapturedCountByDay[productionDay];
  }
  return { ranges, uncapturedCountByDay };
}

export function removeIndexedDays(index: DayIndex, range: DayRange): DayIndex {
  const keptCounts = Object.entries(index.uncapturedCountByDay).filter(
    ([day]) => !isDayInRange(day, range),
  );
  return {
    ranges: [
      ...clipRanges(index, { ...ALL_DAYS, lastDay: addDays(range.firstDay, -1) }),
      ...clipRanges(index, { ...ALL_DAYS, firstDay: addDays(range.lastDay, 1) }),
    ],
    uncapturedCountByDay: Object.fromEntries(keptCounts),
  };
}
