import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isActionOverdue } from "@/domain/action";
import { type BreakdownLogEntry, NO_BREAKDOWN_FILTER } from "@/domain/breakdown-log";
import { getElapsedMin } from "@/domain/breakdown-split";
import type { MachineLoss } from "@/domain/plant";
import { toLocalDay } from "@/domain/time";
import { getActionHref } from "@/features/actions/action-href";
import { ActionRow } from "@/features/actions/action-row";
import { getBreakdownHref } from "@/features/breakdowns/breakdown-hrefs";
import { LogRow } from "@/features/breakdowns/log-row";
import { useBreakdownLog } from "@/features/breakdowns/use-breakdown-log";
import type { Selection } from "@/features/evaluation/selection";
import { useNowMs } from "@/store/store-hooks";
import { TwoPane } from "@/ui/two-pane";

import { MachineLossRow } from "./machine-loss-row";
import { openMachine } from "./open-machine";
import { START_PANE_RATIO } from "./pane-ratio";
import { ReviewCard } from "./review-card";
import { useActiveActions } from "./use-active-actions";

const LARGEST_LOSS_COUNT = 3;
const COLLAPSED_BREAKDOWN_COUNT = 3;
const COLLAPSED_ACTION_COUNT = 2;

interface DayReviewProps {
  readonly selection: Selection;
  /** In descending order of minutes. */
  readonly machineLosses: readonly MachineLoss[];
}

/** The agenda of a morning meeting: a day's largest losses and breakdowns, and overdue actions. */
export function DayReview({ selection, machineLosses }: DayReviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TwoPane
      startRatio={START_PANE_RATIO}
      start={
        <>
          <ReviewCard
            title={t("dashboard.losses.title")}
            emptyText={t("plant.noLosses")}
            items={machineLosses.slice(0, LARGEST_LOSS_COUNT)}
            collapsedCount={LARGEST_LOSS_COUNT}
            renderItem={(loss, index) => (
              <MachineLossRow
                key={`${loss.machine.id}/${loss.reason.id}`}
                loss={loss}
                hasDivider={index > 0}
                onPress={() => openMachine(loss.machine.id, { ...selection, view: "pareto" })}
              />
            )}
          />
          <OverdueActionsCard />
        </>
      }
      end={<BreakdownsCard key={selection.day} day={selection.day} />}
    />
  );
}

/** The longest first. */
function BreakdownsCard({ day }: { readonly day: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const getDurationMin = ({ breakdown }: BreakdownLogEntry): number =>
    getElapsedMin(breakdown, nowMs);
  const { log, failure, loadMore } = useBreakdownLog({
    ...NO_BREAKDOWN_FILTER,
    firstDay: day,
    lastDay: day,
  });
  return (
    <ReviewCard
      title={t("common.breakdowns")}
      emptyText={t("plant.noBreakdowns")}
      items={
        log &&
        [...log.entries].sort((first, second) => getDurationMin(second) - getDurationMin(first))
      }
      collapsedCount={COLLAPSED_BREAKDOWN_COUNT}
      failed={failure && { failure, retry: loadMore }}
      renderItem={(entry, index) => (
        <LogRow
          key={entry.breakdown.id}
          entry={entry}
          hasMachineName
          hasDivider={index > 0}
          isSelected={false}
          onPress={() => router.push(getBreakdownHref(entry.breakdown))}
        />
      )}
    />
  );
}

function OverdueActionsCard(): ReactElement {
  const { t } = useTranslation();
  const today = toLocalDay(useNowMs());
  const query = useActiveActions();
  const actions = query.status === "ready" ? query.value : undefined;
  return (
    <ReviewCard
      title={t("plant.overdueActions")}
      emptyText={t("plant.noOverdueActions")}
      items={actions?.filter((action) => isActionOverdue(action, today))}
      collapsedCount={COLLAPSED_ACTION_COUNT}
      failed={query.status === "failed" ? query : undefined}
      renderItem={(action, index) => (
        <ActionRow
          key={action.id}
          action={action}
          hasDivider={index > 0}
          onPress={() => router.push(getActionHref(action))}
        />
      )}
    />
  );
}
