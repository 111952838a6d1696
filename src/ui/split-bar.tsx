import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";

interface SplitBarProps {
  readonly segments: readonly { readonly value: number; readonly color: string }[];
  /** The text equivalent. Omit it only where adjacent text already gives the values. */
  readonly label?: string;
  readonly height?: number;
}

export function SplitBar({ segments, label, height = spacing.md }: SplitBarProps): ReactElement {
  const { colors } = useTheme();
  const total = segments.reduce((sum, segment) => sum + Math.max(0, segment.value), 0);
  // Drops segments that are only floating point residue.
  const visibleSegments = segments.filter((segment) => segment.value > total * 1e-6);
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? "img" : undefined}
      aria-label={label}
      style={[styles.bar, { height }, total === 0 && { backgroundColor: colors.surfaceMuted }]}
    >
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: (value / total) * 100, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.xxs, borderRadius: radii.bar, overflow: "hidden" },
  segment: { minWidth: spacing.xxs },
});
