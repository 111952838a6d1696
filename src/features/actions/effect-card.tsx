import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Action } from "@/domain/action";
import type { WindowTotals } from "@/domain/effectiveness";
import { FailureState } from "@/features/failures/failure-state";
import { useFormat } from "@/i18n/use-format";
import { readActionEffect } from "@/store/action-reads";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useTheme } from "@/theme/theme-provider";
import { spacing, typography } from "@/theme/tokens";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { Chart } from "@/ui/charts/chart";
import { Notice } from "@/ui/notice";
import { Skeleton, SkeletonGroup } from "@/ui/skeleton";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { formatLossRate } from "./action-effect";
import { buildEffectChartScene } from "./effect-chart-scene";
import { getEffectDisplay } from "./effect-display";

const CHART_HEIGHT = 188;
// Below this width the change takes the whole line and the two rates wrap.
const MIN_CHANGE_WIDTH = 200;

interface EffectCardProps {
  /** An action with `doneAt`. */
  readonly action: Action;
  readonly onReopen: () => void;
}

export function EffectCard({ action, onReopen }: EffectCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const nowMs = useNowMs();
  const reason = useAppState((state) => state.lossReasons.find(({ id }) => id === action.reasonId));
  const query = useQuery(readActionEffect, { id: action.id, machineId: action.machineId });
  const title = t("actions.effect.title");

  if (query.status === "failed") {
    return (
      <Card title={title}>
        <FailureState failure={query.failure} onRetry={query.retry} />
      </Card>
    );
  }
  if (query.status === "loading" || query.value === null) {
    return (
      <Card title={title}>
        <SkeletonGroup>
          <Skeleton width="30%" height={typography.display.lineHeight} />
          <Skeleton height={CHART_HEIGHT} />
        </SkeletonGroup>
      </Card>
    );
  }

  const windows = query.value;
  const display = getEffectDisplay(action, windows, nowMs, { t, format });
  const { isProvisional, startedDayCount, badge, notice } = display;
  const resultColor = action.status === "done" ? colors.info.fill : colors[badge.tone].fill;
  const chartOptions = { windows, startedDayCount, resultColor, colors, t, format };
  const reopenButton = { label: t("actions.reopening.button"), onPress: onReopen };
  return (
    <Card title={title} trailing={<Badge {...badge} />}>
      <Row gap="lg" isWrapping>
        <Column accessible style={styles.change}>
          <Text variant="figure" tone={action.status === "done" ? "primary" : badge.tone}>
            {format.formatSignedPercent(display.changeRatio)}
          </Text>
          <Text variant="small" tone="secondary">
            {t(isProvisional ? "actions.effect.provisionalUnit" : "actions.effect.unit", {
              reasonName: reason?.name ?? "",
            })}
          </Text>
        </Column>
        <Row isWrapping style={styles.rates}>
          <WindowFigure label={t("actions.effect.before")} totals={display.baselineTotals} />
          <WindowFigure
            label={t(isProvisional ? "actions.effect.soFar" : "actions.effect.after")}
            totals={display.resultTotals}
          />
        </Row>
      </Row>
      <Chart
        label={t("actions.chart.label")}
        minHeight={CHART_HEIGHT}
        buildScene={(size) => buildEffectChartScene(size, chartOptions)}
      />
      {notice && (
        <Notice {...notice} action={action.status === "ineffective" ? reopenButton : undefined} />
      )}
    </Card>
  );
}

interface WindowFigureProps {
  readonly label: string;
  readonly totals: WindowTotals;
}

function WindowFigure({ label, totals }: WindowFigureProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rateText = formatLossRate(totals, { t, format });
  // Rounded down, so that 7.99 h does not read as the required 8 h.
  const capturedHours = Math.floor(totals.plannedMin / 6) / 10;
  const hoursText = t("actions.effect.capturedHours", {
    hours: format.formatNumber(capturedHours),
  });
  return (
    <Column accessible aria-label={[label, rateText, hoursText].join(", ")}>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Text variant="title" isTabular>
        {rateText}
      </Text>
      <Text variant="caption" tone="secondary">
        {hoursText}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  change: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CHANGE_WIDTH },
  rates: { flexShrink: 1, columnGap: spacing.xxl, rowGap: spacing.sm },
});
