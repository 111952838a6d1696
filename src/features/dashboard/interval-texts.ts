import type { LossReason } from "@/domain/machine";
import { rankLosses } from "@/domain/pareto";
import { MINUTE_MS } from "@/domain/time";
import { toTimeRange } from "@/domain/time-range";
import { floorUnexplainedMin } from "@/domain/totals";
import type { TextContext } from "@/i18n/format";

import type { IntervalSummary } from "./shift-summary";

/** An interval that has been due for longer is labelled without its age. */
const MAX_DUE_AGE_MIN = 12 * 60;

/** The state of an interval without figures. */
export function getStatusText(
  { interval, phase }: IntervalSummary,
  nowMs: number,
  { t, format }: TextContext,
): string {
  const minutesLeft = (toTimeRange(interval).endMs - nowMs) / MINUTE_MS;
  const duration = format.formatDuration(Math.abs(minutesLeft));
  if (phase === "running") return t("dashboard.interval.minutesLeft", { duration });
  if (phase === "plannedOff") return t("common.noProduction");
  if (phase !== "due") return t("common.open");
  const hasAge = minutesLeft < 0 && -minutesLeft <= MAX_DUE_AGE_MIN;
  return hasAge ? t("dashboard.interval.dueFor", { duration }) : t("common.due");
}

/** The losses in descending order, followed by the minutes without a reason. */
export function listLossTexts(
  { totals }: IntervalSummary,
  reasons: readonly LossReason[],
  { t, format }: TextContext,
): string[] {
  const texts: string[] = rankLosses(totals.lossMinByReasonId).map(({ reasonId, minutes }) =>
    t("dashboard.interval.loss", {
      reason: reasons.find(({ id }) => id === reasonId)?.name ?? "",
      minutes: format.formatMinutes(minutes),
    }),
  );
  const unexplainedMin = floorUnexplainedMin(totals);
  if (unexplainedMin === 0) return texts;
  const minutes = format.formatMinutes(unexplainedMin);
  return [...texts, t("capture.losses.unexplained", { minutes })];
}
