import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isActionOverdue } from "@/domain/action";
import { NO_BREAKDOWN_FILTER } from "@/domain/breakdown-log";
import type { Failure } from "@/domain/failure";
import type { MachineLoss } from "@/domain/plant";
import { toLocalDay } from "@/domain/time";
import { getActionHref } from "@/features/actions/action-href";
import { ActionRow } from "@/features/actions/action-row";
import { getBreakdownHref } from "@/features/breakdowns/breakdown-hrefs";
import { LogRow } from "@/features/breakdowns/log-row";
import { useBreakdownLog } from "@/features/breakdowns/use-breakdown-log";
import type { Selection } from "@/features/evaluation/selection";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useNowMs } from "@/store/store-hooks";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Notice } from "@/ui/notice";
import { Skeleton, SkeletonGroup } from "@/ui/skeleton";
import { Text } from "@/ui/text";

import { ExpandableRows } from "./expandable-rows";
import { MachineLossRow } from "./machine-loss-row";
import { openMachine } from "./open-machine";
import { useActiveActions } from "./use-active-actions";

const LARGEST_LOSS_COUNT = 3;
const COLLAPSED_ROW_COUNT = 2;

interface DayReviewProps {
  readonly selection: Selection;
  /** In descending order of minutes. */
  readonly machineLosses: readonly MachineLoss[];
}

/** The agenda of a morning meeting: a day's largest losses and breakdowns, and overdue actions. */
export function DayReview({ selection, machineLosses }: DayReviewProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  return (
    <View style={[styles.cards, hasTwoPanes && styles.row]}>
      <ReviewCard
        title={t("plant.largestLosses")}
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
      <BreakdownsCard key={selection.day} day={selection.day} />
      <OverdueActionsCard />
    </View>
  );
}

function BreakdownsCard({ day }: { readonly day: string }): ReactElement {
  const { t } = useTranslation();
  const { log, failure, loadMore } = useBreakdownLog({
    ...NO_BREAKDOWN_FILTER,
    firstDay: day,
    lastDay: day,
  });
  return (
    <ReviewCard
      title={t("evaluation.breakdowns")}
      emptyText={t("plant.noBreakdowns")}
      items={log?.entries}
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

interface ReviewCardProps<Item> {
  readonly title: string;
  readonly emptyText: string;
  /** `undefined` while they load. */
  readonly items: readonly Item[] | undefined;
  readonly failed?: { readonly failure: Failure; readonly retry: () => void };
  readonly collapsedCount?: number;
  readonly renderItem: (item: Item, index: number) => ReactNode;
}

function ReviewCard<Item>({
  title,
  emptyText,
  items,
  failed,
  collapsedCount = COLLAPSED_ROW_COUNT,
  renderItem,
}: ReviewCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { describeFailure } = useFailureText();
  const { hasTwoPanes } = useLayout();

  function renderContent(): ReactElement {
    if (failed) {
      const action = { label: t("common.retry"), onPress: failed.retry };
      return (
        <Notice isFlush tone="danger" message={describeFailure(failed.failure)} action={action} />
      );
    }
    if (items === undefined) {
      return (
        <SkeletonGroup style={styles.padded}>
          <Skeleton width="60%" />
          <Skeleton width="40%" />
        </SkeletonGroup>
      );
    }
    if (items.length === 0) {
      return (
        <Text variant="small" tone="secondary" style={styles.padded}>
          {emptyText}
        </Text>
      );
    }
    return (
      <ExpandableRows
        items={items}
        collapsedCount={collapsedCount}
        renderItems={(visibleItems) => visibleItems.map(renderItem)}
      />
    );
  }

  return (
    <Card title={title} isFlush style={hasTwoPanes && styles.column}>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  row: { flexDirection: "row" },
  column: { flex: 1 },
  padded: { padding: spacing.lg },
});
