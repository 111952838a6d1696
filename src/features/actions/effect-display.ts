import { type Action, getMeasurementDay, isBeingMeasured } from "@/domain/action";
import {
  calculateEffectiveness,
  MIN_CAPTURED_HOURS,
  REQUIRED_REDUCTION_RATIO,
  sumWindowTotals,
  WINDOW_DAY_COUNT,
  WINDOW_MS,
} from "@/domain/effectiveness";
import { toEpochMs } from "@/domain/time";
import type { TextContext } from "@/i18n/format";
import type { ActionWindows } from "@/store/action-reads";
import type { StatusTone } from "@/theme/colors";

import { type Comparison, getEffectOutcome } from "./action-effect";
import { STATUS_TONES, type StatusDisplay } from "./action-status";

interface EffectNotice {
  readonly title: string;
  readonly message: string;
  readonly tone: StatusTone;
}

interface EffectDisplay extends Comparison {
  readonly isProvisional: boolean;
  readonly startedDayCount: number;
  readonly badge: StatusDisplay;
  readonly changeRatio: number | null;
  /** Absent for a verified action. */
  readonly notice: EffectNotice | undefined;
}

function getEffectNotice(
  action: Action,
  comparison: Comparison,
  windowEndMs: number,
  { t, format }: TextContext,
): EffectNotice | undefined {
  function createNotice(
    key: "notEnoughData" | "noBaseline" | "provisional" | "newLosses" | "ineffective",
    tone: StatusTone,
  ): EffectNotice {
    const message = t(`actions.effect.${key}.message`, {
      hours: MIN_CAPTURED_HOURS,
      dayCount: WINDOW_DAY_COUNT,
      reduction: format.formatPercent(REQUIRED_REDUCTION_RATIO, 0),
      date: format.formatDay(windowEndMs),
    });
    return { title: t(`actions.effect.${key}.title`), message, tone };
  }

  const outcome = getEffectOutcome(comparison);
  if (outcome === "notEnoughData" || outcome === "noBaseline") {
    return createNotice(outcome, "neutral");
  }
  if (isBeingMeasured(action)) return createNotice("provisional", "info");
  return outcome === "verified" ? undefined : createNotice(outcome, "warning");
}

function getEffectBadge(action: Action, day: number, { t }: TextContext): StatusDisplay {
  if (isBeingMeasured(action)) {
    return { label: t("actions.effect.day", { day, dayCount: WINDOW_DAY_COUNT }), tone: "info" };
  }
  if (action.status === "done") return { label: t("actions.effect.noResult"), tone: "neutral" };
  return { label: t(`actions.status.${action.status}`), tone: STATUS_TONES[action.status] };
}

export function getEffectDisplay(
  action: Action,
  windows: ActionWindows,
  nowMs: number,
  context: TextContext,
): EffectDisplay {
  // A stored result is the one that set the status, even if a day record became unreadable since.
  const comparison = {
    baselineTotals: action.baselineTotals ?? sumWindowTotals(windows.baselineDays),
    resultTotals: action.resultTotals ?? sumWindowTotals(windows.resultDays),
  };
  const startedDayCount = getMeasurementDay(windows.doneAt, nowMs);
  return {
    ...comparison,
    isProvisional: isBeingMeasured(action),
    startedDayCount,
    badge: getEffectBadge(action, startedDayCount, context),
    changeRatio: calculateEffectiveness(comparison).changeRatio,
    notice: getEffectNotice(action, comparison, toEpochMs(windows.doneAt) + WINDOW_MS, context),
  };
}
