import * as Schema from "effect/Schema";

import { type Breakdown, type Interval, type LossEntry, sumLossMin } from "./day-record";

const ROUNDING_TOLERANCE_MIN = 1e-6;

const BreakdownTotals = Schema.Struct({
  count: Schema.Number,
  /** Excludes an ongoing breakdown, as `durationMin` does. */
  endedCount: Schema.Number,
  durationMin: Schema.Number,
});
export type BreakdownTotals = typeof BreakdownTotals.Type;

/** The sums behind every figure of one machine, for any set of intervals. */
export const Totals = Schema.Struct({
  // Captured intervals only.
  plannedMin: Schema.Number,
  downMin: Schema.Number,
  idealMin: Schema.Number,
  goodIdealMin: Schema.Number,
  unexplainedMin: Schema.Number,
  goodPcs: Schema.Number,
  scrapPcs: Schema.Number,
  /** The pieces that `plannedMin` yields at an OEE of 100%. */
  idealPcs: Schema.Number,
  // All intervals.
  capturedCount: Schema.Number,
  /** Open and due intervals. */
  uncapturedCount: Schema.Number,
  plannedOffCount: Schema.Number,
  lossMinByReasonId: Schema.Record(Schema.String, Schema.Number),
  breakdownsByReasonId: Schema.Record(Schema.String, BreakdownTotals),
});
export type Totals = typeof Totals.Type;

export const EMPTY_TOTALS: Totals = {
  plannedMin: 0,
  downMin: 0,
  idealMin: 0,
  goodIdealMin: 0,
  unexplainedMin: 0,
  goodPcs: 0,
  scrapPcs: 0,
  idealPcs: 0,
  capturedCount: 0,
  uncapturedCount: 0,
  plannedOffCount: 0,
  lossMinByReasonId: {},
  breakdownsByReasonId: {},
};

type IntervalFigures = Pick<
  Interval,
  "status" | "plannedMin" | "goodPcs" | "scrapPcs" | "idealCycleSec"
>;
type Loss = Pick<LossEntry, "reasonId" | "category" | "minutes">;

/** `losses` are the loss entries of `interval`. */
export function getIntervalTotals(interval: IntervalFigures, losses: readonly Loss[]): Totals {
  if (interval.status === "planned_off") return { ...EMPTY_TOTALS, plannedOffCount: 1 };
  const lossMinByReasonId: Record<string, number> = {};
  for (const { reasonId, minutes } of losses) {
    lossMinByReasonId[reasonId] = (lossMinByReasonId[reasonId] ?? 0) + minutes;
  }
  const { plannedMin, goodPcs, scrapPcs, idealCycleSec } = interval;
  if (interval.status === "due" || idealCycleSec === undefined) {
    return { ...EMPTY_TOTALS, uncapturedCount: 1, lossMinByReasonId };
  }
  const downMin = sumLossMin(losses, "availability");
  const idealMin = (idealCycleSec * (goodPcs + scrapPcs)) / 60;
  const explainedMin = downMin + idealMin + sumLossMin(losses, "performance");
  return {
    plannedMin,
    downMin,
    idealMin,
    goodIdealMin: (idealCycleSec * goodPcs) / 60,
    unexplainedMin: Math.max(0, plannedMin - explainedMin),
    goodPcs,
    scrapPcs,
    idealPcs: (plannedMin * 60) / idealCycleSec,
    capturedCount: 1,
    uncapturedCount: 0,
    plannedOffCount: 0,
    lossMinByReasonId,
    breakdownsByReasonId: EMPTY_TOTALS.breakdownsByReasonId,
  };
}

/** Counts the breakdown itself. Its allocated minutes are in the totals of its intervals. */
export function getBreakdownTotals({ reasonId, durationMin }: Breakdown): Totals {
  const endedCount = durationMin === null ? 0 : 1;
  const breakdownTotals = { count: 1, endedCount, durationMin: durationMin ?? 0 };
  return { ...EMPTY_TOTALS, breakdownsByReasonId: { [reasonId]: breakdownTotals } };
}

export function sumTotals(totalsList: readonly Totals[]): Totals {
  const lossMinByReasonId: Record<string, number> = {};
  const breakdownsByReasonId: Record<string, BreakdownTotals> = {};
  const sum = { ...EMPTY_TOTALS, lossMinByReasonId, breakdownsByReasonId };
  for (const totals of totalsList) {
    sum.plannedMin += totals.plannedMin;
    sum.downMin += totals.downMin;
    sum.idealMin += totals.idealMin;
    sum.goodIdealMin += totals.goodIdealMin;
    sum.unexplainedMin += totals.unexplainedMin;
    sum.goodPcs += totals.goodPcs;
    sum.scrapPcs += totals.scrapPcs;
    sum.idealPcs += totals.idealPcs;
    sum.capturedCount += totals.capturedCount;
    sum.uncapturedCount += totals.uncapturedCount;
    sum.plannedOffCount += totals.plannedOffCount;
    for (const reasonId in totals.lossMinByReasonId) {
      const lossMin = totals.lossMinByReasonId[reasonId] ?? 0;
      lossMinByReasonId[reasonId] = (lossMinByReasonId[reasonId] ?? 0) + lossMin;
    }
    for (const reasonId in totals.breakdownsByReasonId) {
      breakdownsByReasonId[reasonId] = sumBreakdownTotals([
        breakdownsByReasonId[reasonId],
        totals.breakdownsByReasonId[reasonId],
      ]);
    }
  }
  return sum;
}

export function sumBreakdownTotals(
  totalsList: readonly (BreakdownTotals | undefined)[],
): BreakdownTotals {
  const sum = { count: 0, endedCount: 0, durationMin: 0 };
  for (const totals of totalsList) {
    sum.count += totals?.count ?? 0;
    sum.endedCount += totals?.endedCount ?? 0;
    sum.durationMin += totals?.durationMin ?? 0;
  }
  return sum;
}

/** The good pieces that the captured time yields at the target OEE. */
export function getTargetPcs(totals: Totals, targetOeePct: number): number {
  return Math.round((totals.idealPcs * targetOeePct) / 100);
}

/**
 * The unexplained minutes as every screen shows them. Rounding down means that assigning them never
 * leaves less runtime than the pieces need.
 */
export function floorUnexplainedMin({ unexplainedMin }: Totals): number {
  return Math.floor(unexplainedMin + ROUNDING_TOLERANCE_MIN);
}
