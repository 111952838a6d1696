import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BreakdownFilter, BreakdownLogEntry } from "@/domain/breakdown-log";
import { FailureState } from "@/features/failures/failure-state";
import { useFormat } from "@/i18n/use-format";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Card, OPEN_ENDED_CARD_STYLE } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { Notice } from "@/ui/notice";
import { ScrollPane } from "@/ui/scroll-pane";
import { ListDetailSkeleton } from "@/ui/skeleton";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { BreakdownDetail } from "./breakdown-detail";
import { getBreakdownHref } from "./breakdown-hrefs";
import { getEntryKey } from "./log-items";
import { LogList } from "./log-list";
import { useBreakdownLog } from "./use-breakdown-log";

interface LogContentProps {
  readonly filter: BreakdownFilter;
  /** Absent if the user has set no filter. */
  readonly onClearFilter: (() => void) | undefined;
}

/** The log in each of its states, with the selected breakdown beside it on a wide screen. */
export function LogContent({ filter, onClearFilter }: LogContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { isPhone, hasTwoPanes } = useLayout();
  const { log, filterKey, failure, loadMore } = useBreakdownLog(filter);
  const [pressedEntry, setPressedEntry] = useState<BreakdownLogEntry>();

  if (failure !== undefined) return <FailureState failure={failure} onRetry={loadMore} />;

  const nextMonth = log?.nextMonth ?? null;
  const progress =
    nextMonth === null ? null : (
      <Column padding="lg">
        <Text variant="small" tone="secondary" align="center">
          {t("breakdowns.log.searching", { month: formatMonth(nextMonth) })}
        </Text>
      </Column>
    );
  if (log === undefined || (log.entries.length === 0 && nextMonth !== null)) {
    return (
      <>
        <ListDetailSkeleton />
        {progress}
      </>
    );
  }

  const { entries } = log;
  const pressedKey = pressedEntry && getEntryKey(pressedEntry);
  // An edit can move the pressed breakdown to another day.
  const selectedEntry =
    entries.find((entry) => getEntryKey(entry) === pressedKey) ??
    entries.find(({ breakdown }) => breakdown.id === pressedEntry?.breakdown.id) ??
    entries[0];

  function openEntry(entry: BreakdownLogEntry): void {
    if (hasTwoPanes) setPressedEntry(entry);
    else router.push(getBreakdownHref(entry.breakdown));
  }

  return (
    <>
      {log.hasUnreadableDays && <Notice tone="warning" message={t("breakdowns.log.incomplete")} />}
      {selectedEntry === undefined ? (
        <EmptyLog onClearFilter={onClearFilter} />
      ) : (
        <Row gap="lg" align="stretch" flex={1}>
          <Card isFlush style={[styles.list, isPhone && OPEN_ENDED_CARD_STYLE]}>
            <LogList
              key={filterKey}
              entries={entries}
              selectedEntry={hasTwoPanes ? selectedEntry : undefined}
              hasMachineNames={filter.machineId === null}
              footer={progress}
              onPressEntry={openEntry}
              onEndReached={nextMonth === null ? undefined : loadMore}
            />
          </Card>
          {hasTwoPanes && (
            <Column style={styles.detail}>
              <ScrollPane key={selectedEntry.breakdown.id}>
                <BreakdownDetail reference={selectedEntry.breakdown} />
              </ScrollPane>
            </Column>
          )}
        </Row>
      )}
    </>
  );
}

function EmptyLog({ onClearFilter }: Pick<LogContentProps, "onClearFilter">): ReactElement {
  const { t } = useTranslation();
  if (onClearFilter === undefined) {
    return (
      <EmptyState
        icon={Wrench01Icon}
        title={t("breakdowns.log.emptyTitle")}
        message={t("breakdowns.log.emptyMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon={Search01Icon}
      title={t("breakdowns.log.noMatchTitle")}
      message={t("breakdowns.log.noMatchMessage")}
    >
      <Button label={t("common.showAll")} onPress={onClearFilter} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { flex: 4 },
  detail: { flex: 5 },
});
