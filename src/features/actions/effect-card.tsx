import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Action } from "@/domain/action";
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

import { formatChange } from "./action-effect";
import { buildEffectChartScene, EFFECT_CHART_HEIGHT } from "./effect-chart-scene";
import { getEffectDisplay } from "./effect-display";
import { RateFigure } from "./rate-figure";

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
          <Skeleton height={EFFECT_CHART_HEIGHT} />
        </SkeletonGroup>
      </Card>
    );
  }

  const windows = query.value;
  const display = getEffectDisplay(action, windows, nowMs, { t, format });
  const { isProvisional, startedDayCount, badge, notice } = display;
  const resultColor = action.status === "done" ? colors.info.fill : colors[badge.tone].fill;
  const markerLabel = t("actions.chart.done", { date: format.formatDayMonth(windows.doneAt) });
  const chartOptions = { windows, markerLabel, startedDayCount, resultColor, colors, t, format };
  const reopenButton = { label: t("actions.reopening.button"), onPress: onReopen };
  return (
    <Card title={title} trailing={<Badge {...badge} />} style={styles.card}>
      <Row gap="lg" isWrapping>
        <Column accessible style={styles.change}>
          <Text variant="figure" tone={action.status === "done" ? "primary" : badge.tone}>
            {formatChange(display.changeRatio, format)}
          </Text>
          <Text variant="small" tone="secondary">
            {t(isProvisional ? "actions.effect.provisionalUnit" : "actions.effect.unit", {
              reasonName: reason?.name ?? "",
            })}
          </Text>
        </Column>
        <Row isWrapping style={styles.rates}>
          <RateFigure label={t("actions.effect.before")} totals={display.baselineTotals} />
          <RateFigure
            label={t(isProvisional ? "actions.effect.soFar" : "actions.effect.after")}
            totals={display.resultTotals}
          />
        </Row>
      </Row>
      <Chart
        label={t("actions.chart.label")}
        minHeight={EFFECT_CHART_HEIGHT}
        buildScene={(size) => buildEffectChartScene(size, chartOptions)}
      />
      {notice && (
        <Notice {...notice} action={action.status === "ineffective" ? reopenButton : undefined} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  change: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CHANGE_WIDTH },
  rates: { flexShrink: 1, columnGap: spacing.xxl, rowGap: spacing.sm },
});
