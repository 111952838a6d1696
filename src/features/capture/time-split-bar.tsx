import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OeeTotals } from "@/domain/oee";
import { getTimeSplitSegments } from "@/features/oee/oee-display";
import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { SplitBar } from "@/ui/split-bar";

interface TimeSplitBarProps {
  readonly totals: OeeTotals;
  readonly height?: number;
}

export function TimeSplitBar({ totals, height }: TimeSplitBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMinutes } = useFormat();
  const segments = getTimeSplitSegments(totals, colors, t);
  const parts = segments.map(({ label, value }) => `${label} ${formatMinutes(value)}`).join(", ");
  return <SplitBar segments={segments} height={height} label={t("capture.timeSplit", { parts })} />;
}
