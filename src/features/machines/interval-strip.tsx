import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getOeeTone } from "@/features/oee/oee-display";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Hatch } from "@/ui/hatch";

import type { StripCell } from "./card-display";

const MAX_SPACED_CELL_COUNT = 16;
const MAX_SEPARATED_CELL_COUNT = 48;
/** Keeps an interval with an OEE of 0 distinguishable from an open one. */
const MIN_FILL_PERCENT = 10;

interface IntervalStripProps {
  readonly cells: readonly StripCell[];
  readonly targetOeePct: number;
}

function getCellGap(cellCount: number): number {
  if (cellCount <= MAX_SPACED_CELL_COUNT) return spacing.xs;
  return cellCount <= MAX_SEPARATED_CELL_COUNT ? spacing.xxs : 0;
}

/** One bar per interval, as high as its OEE. The card's label gives the figures as text. */
export function IntervalStrip({ cells, targetOeePct }: IntervalStripProps): ReactElement {
  const { colors } = useTheme();
  const { isPhone } = useLayout();
  const height = isPhone ? spacing.xl : spacing.xxl + spacing.sm;
  const trackStyle = [styles.cell, { backgroundColor: colors.surfaceMuted }];
  return (
    <View aria-hidden style={[styles.strip, { height, gap: getCellGap(cells.length) }]}>
      {cells.length === 0 && <View style={trackStyle} />}
      {cells.map(({ id, phase, plannedMin, oee }) => (
        <View key={id} style={[trackStyle, { flex: plannedMin }]}>
          {phase === "captured" && (
            <View
              style={{
                height: `${Math.max(MIN_FILL_PERCENT, (oee ?? 0) * 100)}%`,
                backgroundColor: colors[getOeeTone(oee, targetOeePct)].fill,
              }}
            />
          )}
          {phase === "due" && <Hatch style={StyleSheet.absoluteFill} />}
          {phase === "plannedOff" && <Hatch tone="neutral" style={StyleSheet.absoluteFill} />}
          {phase === "running" && (
            <View style={[styles.outline, { borderColor: colors.info.fill }]} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  cell: { flex: 1, justifyContent: "flex-end", borderRadius: radii.bar, overflow: "hidden" },
  outline: { flex: 1, borderWidth: 1, borderRadius: radii.bar },
});
