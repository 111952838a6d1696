import type { TFunction } from "i18next";

import type { Totals } from "@/domain/totals";
import type { Format } from "@/i18n/format";
import type { StatusTone } from "@/theme/colors";

import type { CardShift } from "./card-display";

interface CardTextSource {
  readonly shift: CardShift | undefined;
  readonly shiftName: string;
  readonly dayTotals: Totals;
  readonly targetOeePct: number;
}

export function getShiftStatus(
  { shift, shiftName }: CardTextSource,
  t: TFunction,
): { readonly label: string; readonly tone: StatusTone } {
  if (shift?.state !== "running") return { label: t("machines.card.noShiftNow"), tone: "neutral" };
  if (shift.isPlannedOff) return { label: t("common.noProduction"), tone: "neutral" };
  return { label: shiftName, tone: "success" };
}

/** The line beside the OEE: the start of the day's next shift, or else the target. */
export function getFigureCaption(
  { shift, shiftName, dayTotals, targetOeePct }: CardTextSource,
  t: TFunction,
  format: Format,
): string {
  if (shift?.state === "upcoming" && !shift.isPlannedOff && dayTotals.capturedCount === 0) {
    const time = format.formatTime(shift.firstInterval.start);
    return t("machines.card.nextShift", { shiftName, time });
  }
  return t("common.target", { value: format.formatTargetPct(targetOeePct) });
}
