import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Dot } from "@/ui/dot";
import { Notice } from "@/ui/notice";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { describeParetoEntry, type ParetoEntry } from "./pareto-entries";
import { useDisplayContext } from "./use-display-context";

/** Fewer rows would become too tall if they filled the pane. */
const MIN_FILLING_ROW_COUNT = 6;

interface ParetoRankingProps {
  readonly entries: readonly ParetoEntry[];
  readonly unexplainedMin: number;
  readonly onSelect: (key: string) => void;
}

export function ParetoRanking({
  entries,
  unexplainedMin,
  onSelect,
}: ParetoRankingProps): ReactElement {
  const { t, format } = useDisplayContext();
  const { hasTwoPanes } = useLayout();
  const rows = entries.map((entry, index) => (
    <RankingRow key={entry.key} entry={entry} rank={index + 1} onSelect={onSelect} />
  ));
  const unexplainedNotice = unexplainedMin > 0 && (
    <Notice
      isFlush
      tone="warning"
      message={t("evaluation.pareto.unexplained", {
        duration: format.formatDuration(unexplainedMin),
      })}
    />
  );
  return (
    <Card
      title={t("evaluation.pareto.ranking")}
      trailing={
        <Text variant="caption" tone="secondary">
          {t("evaluation.pareto.cumulative")}
        </Text>
      }
      isFlush
      style={styles.growing}
    >
      {hasTwoPanes ? (
        // The list takes the chart's height and scrolls within it.
        <View style={styles.growing}>
          <ScrollView
            nestedScrollEnabled
            style={StyleSheet.absoluteFill}
            contentContainerStyle={entries.length >= MIN_FILLING_ROW_COUNT && styles.growing}
          >
            {rows}
          </ScrollView>
        </View>
      ) : (
        rows
      )}
      {unexplainedNotice}
    </Card>
  );
}

interface RankingRowProps {
  readonly entry: ParetoEntry;
  readonly rank: number;
  readonly onSelect: (key: string) => void;
}

function RankingRow({ entry, rank, onSelect }: RankingRowProps): ReactElement {
  const display = useDisplayContext();
  const { t, format, colors } = display;
  const { isPhone } = useLayout();
  const { key, name, color, minutes, cumulativeRatio, breakdownCount } = entry;
  return (
    <Touchable
      label={`${rank}. ${describeParetoEntry(entry, display)}`}
      onPress={() => onSelect(key)}
      style={[styles.row, rank > 1 && { borderTopWidth: 1, borderColor: colors.border }]}
    >
      <Text variant="small" tone="secondary" isTabular style={styles.rank}>
        {rank}
      </Text>
      <Dot color={color} />
      <Column flex={1}>
        <Text weight={rank === 1 ? "medium" : "regular"} numberOfLines={3}>
          {name}
        </Text>
        {breakdownCount > 0 && (
          <Text variant="caption" tone="secondary">
            {t("common.breakdownCount", { count: breakdownCount })}
          </Text>
        )}
      </Column>
      <View style={isPhone ? styles.stackedValues : styles.values}>
        <Text weight="medium" isTabular>
          {format.formatMinutes(minutes)}
        </Text>
        <Text variant="small" tone="secondary" align="right" isTabular style={styles.share}>
          {format.formatPercent(cumulativeRatio, 0)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  values: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stackedValues: { alignItems: "flex-end" },
  rank: { minWidth: spacing.lg },
  share: { minWidth: spacing.xxxl },
});
