import type { LossReason } from "./machine";
import { type BreakdownTotals, sumBreakdownTotals, type Totals } from "./totals";

export interface Reliability {
  /** Of every category, an ongoing one included. */
  readonly breakdownCount: number;
  /** The mean duration of the ended availability breakdowns, or `null` without one. */
  readonly mttrMin: number | null;
  /** The runtime divided by their count, or `null` without one or without captured time. */
  readonly mtbfMin: number | null;
}

export function getMeanDurationMin({ endedCount, durationMin }: BreakdownTotals): number | null {
  return endedCount === 0 ? null : durationMin / endedCount;
}

export function calculateReliability(
  { breakdownsByReasonId, plannedMin, downMin }: Totals,
  reasons: readonly Pick<LossReason, "id" | "category">[],
): Reliability {
  const failures = sumBreakdownTotals(
    reasons
      .filter(({ category }) => category === "availability")
      .map(({ id }) => breakdownsByReasonId[id]),
  );
  const hasMtbf = failures.endedCount > 0 && plannedMin > 0;
  return {
    breakdownCount: sumBreakdownTotals(Object.values(breakdownsByReasonId)).count,
    mttrMin: getMeanDurationMin(failures),
    mtbfMin: hasMtbf ? (plannedMin - downMin) / failures.endedCount : null,
  };
}
