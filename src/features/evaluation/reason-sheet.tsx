import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { type Href, router } from "expo-router";
import type { ReactElement } from "react";

import type { Evaluation } from "@/domain/evaluation";
import { getMeanDurationMin } from "@/domain/reliability";
import { sumBreakdownTotals } from "@/domain/totals";
import { getActionHref } from "@/features/actions/action-href";
import { ActionRow } from "@/features/actions/action-row";
import { useFailureText } from "@/features/failures/use-failure-text";
import { readActions } from "@/store/action-reads";
import { useQuery } from "@/store/use-query";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Chart } from "@/ui/charts/chart";
import { FigureTiles } from "@/ui/figure-tiles";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Sheet } from "@/ui/sheet";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import type { ParetoEntry } from "./pareto-entries";
import { formatPeriod, formatShortDuration } from "./period-labels";
import { buildReasonTrendScene } from "./reason-trend-scene";
import { useDisplayContext } from "./use-display-context";

const CHART_HEIGHT = 128;

interface ReasonSheetProps {
  readonly machineId: string;
  readonly evaluation: Evaluation;
  readonly entry: ParetoEntry;
  /** The minutes of all reasons. */
  readonly totalMin: number;
  readonly onClose: () => void;
}

export function ReasonSheet({
  machineId,
  evaluation,
  entry,
  totalMin,
  onClose,
}: ReasonSheetProps): ReactElement {
  const display = useDisplayContext();
  const { t, format } = display;
  const { period, totals } = evaluation;
  const { firstDay, lastDay } = period;
  const reasonId = entry.key;
  const meanMin = getMeanDurationMin(sumBreakdownTotals([totals.breakdownsByReasonId[reasonId]]));
  const trendTitle = t(`evaluation.reason.trend.${period.kind}`);
  const tiles = [
    {
      label: t("evaluation.reason.lostTime"),
      value: formatShortDuration(entry.minutes, format),
      caption: t("evaluation.reason.share", {
        share: format.formatPercent(entry.minutes / totalMin, 0),
      }),
    },
    {
      label: t("common.breakdowns"),
      value: format.formatInteger(entry.breakdownCount),
      caption:
        meanMin === null
          ? undefined
          : t("evaluation.reason.meanDuration", { duration: format.formatDuration(meanMin) }),
    },
  ];

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={entry.name}
      subtitle={formatPeriod(period, format)}
      footer={
        <Button
          variant="filled"
          size="large"
          isExpanded
          icon={Add01Icon}
          label={t("common.createAction")}
          onPress={() => openRoute({ pathname: "/actions/new", params: { machineId, reasonId } })}
        />
      }
    >
      <FigureTiles tiles={tiles} />
      <Column gap="sm">
        <Text role="heading" weight="medium">
          {trendTitle}
        </Text>
        <Chart
          label={trendTitle}
          minHeight={CHART_HEIGHT}
          buildScene={(size) => buildReasonTrendScene(evaluation, entry, size, display)}
        />
      </Column>
      {entry.breakdownCount > 0 && (
        <Card isFlush>
          <ListRow
            icon={Wrench01Icon}
            title={t("evaluation.reason.showBreakdowns")}
            onPress={() =>
              openRoute({
                pathname: "/machines/[machineId]/breakdowns",
                params: { machineId, reasonId, firstDay, lastDay },
              })
            }
          />
        </Card>
      )}
      <ReasonActions machineId={machineId} reasonId={reasonId} onOpen={openRoute} />
    </Sheet>
  );
}

interface ReasonActionsProps {
  readonly machineId: string;
  readonly reasonId: string;
  readonly onOpen: (href: Href) => void;
}

function ReasonActions({ machineId, reasonId, onOpen }: ReasonActionsProps): ReactElement {
  const { t } = useDisplayContext();
  const { describeFailure } = useFailureText();
  const query = useQuery(readActions, machineId);
  if (query.status === "loading") {
    return (
      <SkeletonGroup>
        <SkeletonCard rowCount={1} />
      </SkeletonGroup>
    );
  }
  if (query.status === "failed") {
    const action = { label: t("common.retry"), onPress: query.retry };
    return <Notice tone="danger" message={describeFailure(query.failure)} action={action} />;
  }
  const actions = query.value.filter((action) => action.reasonId === reasonId);
  if (actions.length === 0)
    return <Notice tone="neutral" message={t("evaluation.reason.noActions")} />;
  return (
    <Card title={t("common.actions")} isFlush>
      {actions.map((action, index) => (
        <ActionRow
          key={action.id}
          action={action}
          isMachineHidden
          hasDivider={index > 0}
          onPress={() => onOpen(getActionHref(action))}
        />
      ))}
    </Card>
  );
}
