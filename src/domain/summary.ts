import * as Schema from "effect/Schema";

import { groupBy } from "./collection";
import type { Breakdown, DayRecord, Interval } from "./day-record";
import { toEpochMs } from "./time";
import { getBreakdownTotals, getIntervalTotals, sumTotals, Totals } from "./totals";

/** The totals of one shift and product in one day or month. */
export const SummaryRow = Schema.Struct({
  /** A production day, or a month in the rows of `mergeIntoMonthRows`. */
  period: Schema.String,
  /** Empty for breakdowns that start outside every shift. */
  shiftId: Schema.String,
  shiftName: Schema.String,
  productId: Schema.optional(Schema.String),
  totals: Totals,
});
export type SummaryRow = typeof SummaryRow.Type;

/** Totals of the given intervals of `record`. Breakdown counts are not included. */
export function sumIntervals(record: DayRecord, intervals: readonly Interval[]): Totals {
  const lossesByIntervalId = groupBy(record.lossEntries, (entry) => entry.intervalId);
  return sumTotals(
    intervals.map((interval) =>
      getIntervalTotals(interval, lossesByIntervalId.get(interval.id) ?? []),
    ),
  );
}

/** The interval in which `breakdown` starts. A start in a break belongs to the interval before. */
export function findStartInterval(record: DayRecord, breakdown: Breakdown): Interval | undefined {
  const startMs = toEpochMs(breakdown.start);
  const nextIndex = record.intervals.findIndex((interval) => toEpochMs(interval.end) > startMs);
  const next = record.intervals[nextIndex];
  if (next === undefined || toEpochMs(next.start) <= startMs) return next;
  const previous = record.intervals[nextIndex - 1];
  return previous?.shiftId === next.shiftId ? previous : undefined;
}

function mergeRows(rows: readonly SummaryRow[], period: string): SummaryRow[] {
  const groups = groupBy(rows, (row) => `${row.shiftId}/${row.productId ?? ""}/${row.shiftName}`);
  return [...groups.values()].map((group) => ({
    period,
    shiftId: group[0]?.shiftId ?? "",
    shiftName: group[0]?.shiftName ?? "",
    productId: group[0]?.productId,
    totals: sumTotals(group.map((row) => row.totals)),
  }));
}

export function summarizeDay(record: DayRecord): SummaryRow[] {
  const createRow = (interval: Interval | undefined, totals: Totals): SummaryRow => ({
    period: record.productionDay,
    shiftId: interval?.shiftId ?? "",
    shiftName: interval?.shiftName ?? "",
    productId: interval?.productId,
    totals,
  });
  const lossesByIntervalId = groupBy(record.lossEntries, (entry) => entry.intervalId);
  const intervalRows = record.intervals.map((interval) =>
    createRow(interval, getIntervalTotals(interval, lossesByIntervalId.get(interval.id) ?? [])),
  );
  const breakdownRows = record.breakdowns.map((breakdown) =>
    createRow(findStartInterval(record, breakdown), getBreakdownTotals(breakdown)),
  );
  return mergeRows([...intervalRows, ...breakdownRows], record.productionDay);
}

export function mergeIntoMonthRows(dayRows: readonly SummaryRow[], month: string): SummaryRow[] {
  return mergeRows(dayRows, month);
}
