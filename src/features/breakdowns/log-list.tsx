import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BreakdownLogEntry } from "@/domain/breakdown-log";
import { toLocalDay } from "@/domain/time";
import { useFormat } from "@/i18n/use-format";
import { useAppState } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { FLOATING_ACTION_CLEARANCE } from "@/ui/screen";
import { SectionHeader } from "@/ui/section-header";

import { formatLogDay } from "./breakdown-display";
import { buildLogItems, getEntryKey, type LogItem } from "./log-items";
import { LogRow } from "./log-row";

interface LogListProps {
  readonly entries: readonly BreakdownLogEntry[];
  readonly selectedEntry: BreakdownLogEntry | undefined;
  readonly hasMachineNames: boolean;
  readonly footer: ReactElement | null;
  readonly onPressEntry: (entry: BreakdownLogEntry) => void;
  readonly onEndReached: (() => void) | undefined;
}

export function LogList(props: LogListProps): ReactElement {
  const { entries, selectedEntry, hasMachineNames, footer, onPressEntry, onEndReached } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const today = useAppState((state) => toLocalDay(state.nowMs));
  const selectedKey = selectedEntry && getEntryKey(selectedEntry);

  function renderItem({ item, index }: { item: LogItem; index: number }): ReactElement {
    if (item.kind === "day") {
      return (
        <SectionHeader
          title={formatLogDay(format, item.day, today)}
          subtitle={t("common.breakdownCount", { count: item.count })}
          hasDivider={index > 0}
        />
      );
    }
    return (
      <LogRow
        entry={item.entry}
        hasMachineName={hasMachineNames}
        hasDivider={!item.isFirstOfDay}
        isSelected={item.key === selectedKey}
        onPress={onPressEntry}
      />
    );
  }

  return (
    <FlashList
      data={buildLogItems(entries)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      contentContainerStyle={{ paddingBottom: isPhone ? FLOATING_ACTION_CLEARANCE : 0 }}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // By default a breakdown that is added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
