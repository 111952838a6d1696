import {
  type Breakdown,
  getIntervalPhase,
  type Interval,
  type IntervalPhase,
  sumLossMin,
} from "@/domain/day-record";
import { calculateOee, type OeeFigures } from "@/domain/oee";
import { getIntervalTotals, sumTotals, type Totals } from "@/domain/totals";
import type { ShiftDetail } from "@/store/dashboard-reads";

export interface IntervalSummary {
  readonly interval: Interval;
  readonly phase: IntervalPhase;
  readonly totals: Totals;
  /** The breakdowns whose first minutes in the shift lie in this interval, with all of them. */
  readonly breakdowns: readonly { readonly breakdown: Breakdown; readonly minutes: number }[];
}

export interface ShiftSummary {
  readonly rows: readonly IntervalSummary[];
  readonly totals: Totals;
  readonly figures: OeeFigures;
  readonly dueIntervals: readonly Interval[];
}

function summarizeInterval(shift: ShiftDetail, interval: Interval, nowMs: number): IntervalSummary {
  const losses = shift.lossEntries.filter(({ intervalId }) => intervalId === interval.id);
  const breakdowns = shift.breakdowns.flatMap((breakdown) => {
    const entries = shift.lossEntries.filter(({ breakdownId }) => breakdownId === breakdown.id);
    const firstInterval = shift.intervals.find(({ id }) =>
      entries.some(({ intervalId }) => intervalId === id),
    );
    return firstInterval === interval ? [{ breakdown, minutes: sumLossMin(entries) }] : [];
  });
  return {
    interval,
    phase: getIntervalPhase(interval, nowMs),
    totals: getIntervalTotals(interval, losses),
    breakdowns,
  };
}

export function summarizeShift(shift: ShiftDetail, nowMs: number): ShiftSummary {
  const rows = shift.intervals.map((interval) => summarizeInterval(shift, interval, nowMs));
  const totals = sumTotals(rows.map((row) => row.totals));
  const dueIntervals = rows.filter(({ phase }) => phase === "due").map(({ interval }) => interval);
  return { rows, totals, figures: calculateOee(totals), dueIntervals };
}

/** The intervals in which a product's run begins. Empty if all made `currentProductId`. */
export function listProductChangeIds(
  rows: readonly IntervalSummary[],
  currentProductId: string | undefined,
): string[] {
  const intervals = rows.filter(({ phase }) => phase === "captured").map((row) => row.interval);
  if (intervals.every(({ productId }) => productId === currentProductId)) return [];
  return intervals
    .filter(({ productId }, index) => productId !== intervals[index - 1]?.productId)
    .map(({ id }) => id);
}
