import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Machine } from "@/domain/machine";
import { BreakdownLink } from "@/features/capture/breakdown-link";
import type { Dashboard, ShiftDetail } from "@/store/dashboard-reads";
import { touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";

import { IntervalRow } from "./interval-row";
import { ShiftHeader } from "./shift-header";
import { type IntervalSummary, listProductChangeIds } from "./shift-summary";

const MAX_ROW_HEIGHT = 96;
const STACKED_ROW_HEIGHT = 80;

interface ShiftCardProps {
  readonly machine: Machine;
  readonly dashboard: Dashboard;
  readonly shift: ShiftDetail;
  readonly rows: readonly IntervalSummary[];
  /** Fills the remaining height and scrolls the rows inside the card. */
  readonly isScrollable: boolean;
}

/** Spreads the intervals over `listHeight`, which they share with the breakdown links. */
function getRowHeight(rows: readonly IntervalSummary[], listHeight: number): number {
  const linkCount = rows.flatMap(({ breakdowns }) => breakdowns).length;
  const evenHeight = Math.floor((listHeight - linkCount * touchTargets.regular) / rows.length);
  return Math.min(MAX_ROW_HEIGHT, Math.max(touchTargets.large, evenHeight));
}

/** The row before the first one that needs an entry, if that one would be out of view. */
function getInitialIndex(rows: readonly IntervalSummary[], listHeight: number): number | undefined {
  const index = rows.findIndex(({ phase }) => phase === "due" || phase === "running");
  const linkCount = rows.slice(0, index).flatMap(({ breakdowns }) => breakdowns).length;
  const bottom = (index + 1) * touchTargets.large + linkCount * touchTargets.regular;
  return index > 0 && bottom > listHeight ? index - 1 : undefined;
}

export function ShiftCard(props: ShiftCardProps): ReactElement {
  const { machine, dashboard, shift, rows, isScrollable } = props;
  const { isPhone, isLowTablet, height } = useLayout();
  const [listHeight, setListHeight] = useState<number>();
  const tabletRowHeight = isScrollable ? getRowHeight(rows, listHeight ?? 0) : STACKED_ROW_HEIGHT;
  const productChangeIds = listProductChangeIds(rows, machine.currentProductId);

  function renderRow(row: IntervalSummary): ReactElement {
    return (
      <View key={row.interval.id}>
        <IntervalRow
          row={row}
          targetOeePct={machine.targetOeePct}
          isProductShown={productChangeIds.includes(row.interval.id)}
          minHeight={isPhone || isLowTablet ? touchTargets.large : tabletRowHeight}
        />
        {row.breakdowns.map(({ breakdown, minutes }) => (
          <BreakdownLink key={breakdown.id} breakdown={breakdown} minutes={minutes} hasDivider />
        ))}
      </View>
    );
  }

  return (
    <Card isFlush style={isScrollable && styles.filling}>
      <ShiftHeader dashboard={dashboard} shift={shift} />
      {isScrollable ? (
        <View
          style={styles.filling}
          onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        >
          <FlashList
            key={`${shift.start}:${listHeight === undefined}`}
            data={rows}
            keyExtractor={({ interval }) => interval.id}
            renderItem={({ item }) => renderRow(item)}
            initialScrollIndex={getInitialIndex(rows, listHeight ?? height)}
          />
        </View>
      ) : (
        rows.map(renderRow)
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
