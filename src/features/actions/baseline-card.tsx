import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Action } from "@/domain/action";
import {
  getLossPerHour,
  REQUIRED_REDUCTION_RATIO,
  sumWindowTotals,
  WINDOW_DAY_COUNT,
} from "@/domain/effectiveness";
import { FailureState } from "@/features/failures/failure-state";
import { useFormat } from "@/i18n/use-format";
import { type ActionWindows, readCurrentWindows } from "@/store/action-reads";
import { useAppState } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useTheme } from "@/theme/theme-provider";
import { Card } from "@/ui/card";
import { Chart } from "@/ui/charts/chart";
import { EmptyState } from "@/ui/empty-state";
import { Notice } from "@/ui/notice";
import { Skeleton, SkeletonGroup } from "@/ui/skeleton";
import { Row } from "@/ui/stack";

import { buildEffectChartScene, EFFECT_CHART_HEIGHT } from "./effect-chart-scene";
import { RateFigure } from "./rate-figure";

type BaselineCardProps = Pick<Action, "machineId" | "reasonId">;

/** For an action that is not done: the reason's present loss, and the rate that would verify it. */
export function BaselineCard({ machineId, reasonId }: BaselineCardProps): ReactElement {
  const { t } = useTranslation();
  const reason = useAppState((state) => state.lossReasons.find(({ id }) => id === reasonId));
  const query = useQuery(readCurrentWindows, { machineId, reasonId });
  return (
    <Card title={t("actions.baseline.title")} subtitle={reason?.name} style={styles.card}>
      {query.status === "loading" && (
        <SkeletonGroup>
          <Skeleton height={EFFECT_CHART_HEIGHT} />
        </SkeletonGroup>
      )}
      {query.status === "failed" && <FailureState failure={query.failure} onRetry={query.retry} />}
      {query.status === "ready" && <BaselineFigures windows={query.value} />}
    </Card>
  );
}

/** Stands in for `BaselineCard` until a new action has a reason. */
export function EmptyBaselineCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t("actions.baseline.title")} style={styles.card}>
      <EmptyState
        icon={ChartColumnIcon}
        title={t("actions.baseline.noReasonTitle")}
        message={t("actions.baseline.noReasonMessage")}
      />
    </Card>
  );
}

function BaselineFigures({ windows }: { readonly windows: ActionWindows }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const dayCount = WINDOW_DAY_COUNT;
  const totals = sumWindowTotals(windows.baselineDays);
  if (totals.lossMin === 0) {
    const cause = totals.plannedMin === 0 ? "noData" : "noLosses";
    return <Notice tone="neutral" message={t(`actions.baseline.${cause}`, { dayCount })} />;
  }

  const goalTotals = { ...totals, lossMin: totals.lossMin * (1 - REQUIRED_REDUCTION_RATIO) };
  const reduction = format.formatPercent(REQUIRED_REDUCTION_RATIO, 0);
  const chartOptions = {
    windows,
    markerLabel: t("common.today"),
    startedDayCount: 0,
    goalLossPerHour: getLossPerHour(goalTotals),
    resultColor: colors.info.fill,
    colors,
    t,
    format,
  };
  return (
    <>
      <Row gap="xxl" isWrapping>
        <RateFigure label={t("actions.baseline.lastDays", { dayCount })} totals={totals} />
        <RateFigure
          label={t("actions.baseline.goal")}
          totals={goalTotals}
          caption={t("actions.baseline.reduction", { reduction })}
        />
      </Row>
      <Chart
        label={t("actions.chart.label")}
        minHeight={EFFECT_CHART_HEIGHT}
        buildScene={(size) => buildEffectChartScene(size, chartOptions)}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
