import type { TFunction } from "i18next";

import {
  type Action,
  type ActionStatus,
  getMeasurementDay,
  isActionOverdue,
  isBeingMeasured,
} from "@/domain/action";
import { WINDOW_DAY_COUNT } from "@/domain/effectiveness";
import { toLocalDay } from "@/domain/time";
import type { StatusTone } from "@/theme/colors";

export const STATUS_TONES: Record<ActionStatus, StatusTone> = {
  open: "neutral",
  in_progress: "info",
  done: "neutral",
  verified: "success",
  ineffective: "warning",
};

export interface StatusDisplay {
  readonly label: string;
  readonly tone: StatusTone;
}

/** The status, with the overdue mark or the day of the measurement where one applies. */
export function getStatusDisplay(action: Action, nowMs: number, t: TFunction): StatusDisplay {
  const status = t(`actions.status.${action.status}`);
  const tone = STATUS_TONES[action.status];
  if (isActionOverdue(action, toLocalDay(nowMs))) {
    return { label: t("actions.row.overdue", { status }), tone: "danger" };
  }
  if (action.doneAt !== undefined && isBeingMeasured(action)) {
    const day = getMeasurementDay(action.doneAt, nowMs);
    return { label: t("actions.row.measuring", { day, dayCount: WINDOW_DAY_COUNT }), tone };
  }
  return { label: status, tone };
}
