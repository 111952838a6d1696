import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";

interface MeterProps {
  /** The length of the fill, from 0 to 1. */
  readonly ratio: number;
  /** The start of the fill, from 0 to 1. */
  readonly offsetRatio?: number;
  /** Omit it only where adjacent text already gives the value. */
  readonly label?: string;
  readonly color?: string;
  readonly height?: number;
  readonly hasTrack?: boolean;
}

function convertToPercent(ratio: number): number {
  return Math.min(1, Math.max(0, ratio)) * 100;
}

export function Meter({
  ratio,
  offsetRatio = 0,
  label,
  color,
  height = spacing.sm,
  hasTrack = true,
}: MeterProps): ReactElement {
  const { colors } = useTheme();
  const percent = convertToPercent(ratio);
  const accessibilityProps = label !== undefined && {
    accessible: true,
    role: "progressbar" as const,
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(percent),
  };
  return (
    <View
      {...accessibilityProps}
      style={[styles.track, { height }, hasTrack && { backgroundColor: colors.surfaceMuted }]}
    >
      <View
        style={[
          styles.fill,
          {
            left: `${convertToPercent(offsetRatio)}%`,
            width: `${percent}%`,
            backgroundColor: color ?? colors.primary,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.bar, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.bar },
});
