import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { WindowTotals } from "@/domain/effectiveness";
import { useFormat } from "@/i18n/use-format";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { formatLossRate } from "./action-effect";

interface RateFigureProps {
  readonly label: string;
  readonly totals: WindowTotals;
  /** Defaults to the captured hours of `totals`. */
  readonly caption?: string;
}

/** The loss minutes per hour of one window. */
export function RateFigure({ label, totals, caption }: RateFigureProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rateText = formatLossRate(totals, { t, format });
  // Rounded down, so that 7.99 h does not read as the required 8 h.
  const hours = format.formatNumber(Math.floor((totals.plannedMin * 10) / 60) / 10);
  const captionText = caption ?? t("actions.effect.capturedHours", { hours });
  return (
    <Column accessible aria-label={[label, rateText, captionText].join(", ")}>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Text variant="title" isTabular>
        {rateText}
      </Text>
      <Text variant="caption" tone="secondary">
        {captionText}
      </Text>
    </Column>
  );
}
