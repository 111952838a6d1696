import type { TFunction } from "i18next";

import {
  calculateTimeSplit,
  getTargetGapPoints,
  type OeeRating,
  type OeeTotals,
  rateOee,
  type TimeSplit,
} from "@/domain/oee";
import type { Format } from "@/i18n/format";
import { roundDecimal } from "@/i18n/number-format";
import type { Colors, StatusTone } from "@/theme/colors";

const TONE_BY_RATING: Record<OeeRating, StatusTone> = {
  onTarget: "success",
  nearTarget: "warning",
  belowTarget: "danger",
};

export interface TimeSplitSegment {
  readonly label: string;
  readonly color: string;
  /** Whole minutes. */
  readonly value: number;
}

export function getOeeTone(oee: number | null, targetOeePct: number): StatusTone {
  return oee === null ? "neutral" : TONE_BY_RATING[rateOee(oee, targetOeePct)];
}

export function getTargetBadge(
  oee: number | null,
  targetOeePct: number,
  format: Format,
): { readonly label: string; readonly tone: StatusTone } | undefined {
  if (oee === null) return undefined;
  const label = format.formatTargetGap(getTargetGapPoints(oee, targetOeePct) / 100);
  return { label, tone: getOeeTone(oee, targetOeePct) };
}

/** Whole minutes that still add up to `plannedMin`. The good pieces take the rounding difference. */
function roundTimeSplit(totals: OeeTotals): TimeSplit {
  const { downMin, ...split } = calculateTimeSplit(totals);
  const performanceLossMin = roundDecimal(split.performanceLossMin, 0);
  const netRuntimeMin = totals.plannedMin - downMin - performanceLossMin;
  const qualityLossMin = Math.min(netRuntimeMin, roundDecimal(split.qualityLossMin, 0));
  return {
    downMin,
    performanceLossMin,
    qualityLossMin,
    productiveMin: netRuntimeMin - qualityLossMin,
  };
}

/** In the order of a split bar, from good pieces to stopped. */
export function getTimeSplitSegments(
  totals: OeeTotals,
  colors: Colors,
  t: TFunction,
): TimeSplitSegment[] {
  const split = roundTimeSplit(totals);
  return [
    { label: t("common.goodPieces"), color: colors.success.fill, value: split.productiveMin },
    { label: t("common.scrap"), color: colors.scrap, value: split.qualityLossMin },
    { label: t("common.slow"), color: colors.warning.fill, value: split.performanceLossMin },
    { label: t("common.stopped"), color: colors.danger.fill, value: split.downMin },
  ];
}
