import * as Schema from "effect/Schema";

import { groupBy } from "./collection";
import { type DayRecord, sumLossMin } from "./day-record";
import { Minutes } from "./field-schemas";
import { DAY_MS, toEpochMs } from "./time";

export const WINDOW_DAY_COUNT = 14;
export const WINDOW_MS = WINDOW_DAY_COUNT * DAY_MS;
export const MIN_CAPTURED_HOURS = 8;
export const REQUIRED_REDUCTION_RATIO = 0.2;
const ROUNDING_TOLERANCE = 1e-9;
// A shortfall up to this rounds to the required reduction in whole percent.
const NEAR_MISS_RATIO = 0.005 + ROUNDING_TOLERANCE;
const SMALLEST_SHOWN_SHORTFALL = 0.001;

/** One reason's loss minutes and the planned minutes, both over the same captured intervals. */
export const WindowTotals = Schema.Struct({ lossMin: Minutes, plannedMin: Minutes });
export type WindowTotals = typeof WindowTotals.Type;

export interface Effectiveness {
  /** `null` without enough data or without baseline losses. Negative is an improvement. */
  readonly changeRatio: number | null;
  readonly status: "verified" | "ineffective" | "done";
}

export function getLossPerHour({ lossMin, plannedMin }: WindowTotals): number | undefined {
  return plannedMin > 0 ? (lossMin * 60) / plannedMin : undefined;
}

export function hasEnoughData({ plannedMin }: WindowTotals): boolean {
  return plannedMin >= MIN_CAPTURED_HOURS * 60;
}

export function calculateEffectiveness({
  baselineTotals,
  resultTotals,
}: {
  readonly baselineTotals: WindowTotals;
  readonly resultTotals: WindowTotals;
}): Effectiveness {
  if (!hasEnoughData(baselineTotals) || !hasEnoughData(resultTotals)) {
    return { changeRatio: null, status: "done" };
  }
  if (baselineTotals.lossMin === 0) {
    return { changeRatio: null, status: resultTotals.lossMin === 0 ? "done" : "ineffective" };
  }
  const baselineRate = baselineTotals.lossMin / baselineTotals.plannedMin;
  const resultRate = resultTotals.lossMin / resultTotals.plannedMin;
  const changeRatio = resultRate / baselineRate - 1;
  const isReduced = changeRatio <= -REQUIRED_REDUCTION_RATIO + ROUNDING_TOLERANCE;
  return { changeRatio, status: isReduced ? "verified" : "ineffective" };
}

/**
 * The decimals and value with which to show `changeRatio`. A drop just short of the required
 * reduction gets one decimal and is at most −19.9%, so that it never reads as −20%.
 */
export function getShownChange(changeRatio: number | null): {
  readonly ratio: number | null;
  readonly fractionDigits: 0 | 1;
} {
  if (changeRatio === null) return { ratio: null, fractionDigits: 0 };
  const shortfall = changeRatio + REQUIRED_REDUCTION_RATIO;
  const isNearMiss = shortfall > ROUNDING_TOLERANCE && shortfall < NEAR_MISS_RATIO;
  if (!isNearMiss) return { ratio: changeRatio, fractionDigits: 0 };
  return {
    ratio: Math.max(changeRatio, SMALLEST_SHOWN_SHORTFALL - REQUIRED_REDUCTION_RATIO),
    fractionDigits: 1,
  };
}

/** Totals per 24 hours, in ascending order, for the window on each side of `doneAt`. */
export interface DailyWindowTotals {
  readonly baselineDays: readonly WindowTotals[];
  readonly resultDays: readonly WindowTotals[];
}

/** An interval's start decides its day and window. */
export function measureWindows(
  records: readonly DayRecord[],
  reasonId: string,
  doneAt: string,
): DailyWindowTotals {
  const firstMs = toEpochMs(doneAt) - WINDOW_MS;
  const days = Array.from({ length: 2 * WINDOW_DAY_COUNT }, () => ({ lossMin: 0, plannedMin: 0 }));
  for (const record of records) {
    const reasonEntries = record.lossEntries.filter((entry) => entry.reasonId === reasonId);
    const entriesByIntervalId = groupBy(reasonEntries, (entry) => entry.intervalId);
    for (const interval of record.intervals) {
      if (interval.status !== "captured") continue;
      const day = days[Math.floor((toEpochMs(interval.start) - firstMs) / DAY_MS)];
      if (day === undefined) continue;
      day.plannedMin += interval.plannedMin;
      day.lossMin += sumLossMin(entriesByIntervalId.get(interval.id) ?? []);
    }
  }
  return {
    baselineDays: days.slice(0, WINDOW_DAY_COUNT),
    resultDays: days.slice(WINDOW_DAY_COUNT),
  };
}

export function sumWindowTotals(days: readonly WindowTotals[]): WindowTotals {
  return {
    lossMin: days.reduce((sum, day) => sum + day.lossMin, 0),
    plannedMin: days.reduce((sum, day) => sum + day.plannedMin, 0),
  };
}
