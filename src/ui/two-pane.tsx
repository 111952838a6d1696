import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

interface TwoPaneProps {
  readonly start: ReactNode;
  readonly end: ReactNode;
  /** The start pane's share of the width, from 0 to 1. */
  readonly startRatio?: number;
}

/** Both layouts render the same tree, so the panes keep their state across a rotation. */
export function TwoPane({ start, end, startRatio = 0.5 }: TwoPaneProps): ReactElement {
  const { hasTwoPanes } = useLayout();
  return (
    <View style={[styles.column, hasTwoPanes && styles.row]}>
      <View style={[styles.column, hasTwoPanes && { flex: startRatio * 100 }]}>{start}</View>
      <View style={[styles.column, hasTwoPanes && { flex: (1 - startRatio) * 100 }]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  row: { flexDirection: "row", flexGrow: 1, flexShrink: 1 },
});
