import { type Action, getMeasurementDay } from "@/domain/action";
import {
  calculateEffectiveness,
  getLossPerHour,
  getShownChange,
  hasEnoughData,
  WINDOW_DAY_COUNT,
  type WindowTotals,
} from "@/domain/effectiveness";
import type { Format, TextContext } from "@/i18n/format";
import { NO_VALUE } from "@/i18n/number-format";

export interface Comparison {
  readonly baselineTotals: WindowTotals;
  readonly resultTotals: WindowTotals;
}

/** "noBaseline" and "newLosses" both have a baseline of 0, and differ in the result. */
type EffectOutcome = "notEnoughData" | "noBaseline" | "newLosses" | "verified" | "ineffective";

export function getEffectOutcome(comparison: Comparison): EffectOutcome {
  const { baselineTotals, resultTotals } = comparison;
  if (!hasEnoughData(baselineTotals) || !hasEnoughData(resultTotals)) return "notEnoughData";
  const { status, changeRatio } = calculateEffectiveness(comparison);
  if (status === "done") return "noBaseline";
  return changeRatio === null ? "newLosses" : status;
}

/** "6.0 min/h", or "–" without captured time. */
export function formatLossRate(totals: WindowTotals, { t, format }: TextContext): string {
  const lossPerHour = getLossPerHour(totals);
  if (lossPerHour === undefined) return NO_VALUE;
  // With one decimal, small rates contradict the change: 1.16 to 1.34 (+16%) reads as 1.2 to 1.3.
  const fractionDigits = lossPerHour > 0 && lossPerHour < 2 ? 2 : 1;
  return t("actions.effect.rate", { value: format.formatDecimal(lossPerHour, fractionDigits) });
}

/** "−33%", or "−19.6%" for a drop just short of the required reduction. */
export function formatChange(changeRatio: number | null, format: Format): string {
  const { ratio, fractionDigits } = getShownChange(changeRatio);
  return format.formatSignedPercent(ratio, fractionDigits);
}

/** "−33% (6.0 min/h before, 4.0 min/h after)", or the cause of a missing percentage. */
export function describeComparison(comparison: Comparison, context: TextContext): string {
  const { t, format } = context;
  const outcome = getEffectOutcome(comparison);
  if (outcome === "notEnoughData" || outcome === "noBaseline") {
    return t(`actions.effect.${outcome}.title`);
  }
  const before = formatLossRate(comparison.baselineTotals, context);
  const after = formatLossRate(comparison.resultTotals, context);
  if (outcome === "newLosses") return t("actions.effect.rates", { before, after });
  const change = formatChange(calculateEffectiveness(comparison).changeRatio, format);
  return t("actions.effect.change", { change, before, after });
}

/** The stored effect as one line of plain text, or `null` for an action that is not done. */
export function describeActionEffect(
  { doneAt, baselineTotals, resultTotals }: Action,
  nowMs: number,
  context: TextContext,
): string | null {
  if (doneAt === undefined) return null;
  if (baselineTotals === undefined || resultTotals === undefined) {
    const day = getMeasurementDay(doneAt, nowMs);
    return context.t("actions.effect.measuring", { day, dayCount: WINDOW_DAY_COUNT });
  }
  return describeComparison({ baselineTotals, resultTotals }, context);
}
