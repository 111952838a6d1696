import type { OeeTotals } from "@/domain/oee";
import { getTimeSplitSegments } from "@/features/oee/oee-display";

import type { DisplayContext } from "./display-context";

interface TimeSplitStep {
  readonly label: string;
  readonly color: string;
  readonly isLoss: boolean;
  readonly duration: string;
  /** With a minus sign for a loss. */
  readonly signedDuration: string;
  /** The length and the start of the bar, as shares of the planned time. */
  readonly ratio: number;
  readonly offsetRatio: number;
}

/** A waterfall from the planned time down to the time that went into good pieces. */
export function listTimeSplitSteps(
  totals: OeeTotals,
  { t, format, colors }: DisplayContext,
): TimeSplitStep[] {
  const { plannedMin } = totals;
  const segments = getTimeSplitSegments(totals, colors, t);
  const steps = segments.map((segment, index) => ({
    ...segment,
    offsetMin: segments.slice(0, index).reduce((sum, { value }) => sum + value, 0),
    isLoss: index > 0,
  }));
  const planned = { label: t("common.plannedTime"), color: colors.neutral.fill, value: plannedMin };
  const rows = [{ ...planned, offsetMin: 0, isLoss: false }, ...steps.reverse()];
  return rows.map(({ label, color, value, offsetMin, isLoss }) => {
    const duration = format.formatDuration(value);
    return {
      label,
      color,
      isLoss,
      duration,
      signedDuration: isLoss && value > 0 ? `− ${duration}` : duration,
      ratio: value / plannedMin,
      offsetRatio: offsetMin / plannedMin,
    };
  });
}
