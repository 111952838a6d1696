import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ShiftPattern } from "@/domain/schedule";
import { DAY_MIN } from "@/domain/time";
import { reasonColors } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { listTimelineSpans } from "./shift-display";

const INNER_HOUR_LABELS = ["6:00", "12:00", "18:00"];
/** Skips the first reason colour, because red means stopped. */
const SHIFT_COLORS = reasonColors.slice(1);

export function getShiftColor(shiftIndex: number): string | undefined {
  return SHIFT_COLORS[shiftIndex % SHIFT_COLORS.length];
}

/** The shifts on a 24-hour scale. The rows below it give the same times as text. */
export function ShiftTimeline({
  shifts,
}: {
  readonly shifts: readonly ShiftPattern[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Column aria-hidden gap="xs">
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        {shifts.flatMap((shift, shiftIndex) =>
          listTimelineSpans(shift).map(({ startMin, endMin }) => (
            <View
              key={`${shift.id}-${startMin}`}
              style={[
                styles.span,
                {
                  left: `${(startMin / DAY_MIN) * 100}%`,
                  width: `${((endMin - startMin) / DAY_MIN) * 100}%`,
                  backgroundColor: getShiftColor(shiftIndex),
                  borderColor: colors.surface,
                },
              ]}
            />
          )),
        )}
      </View>
      <Row>
        <Text variant="caption" tone="secondary" style={styles.outerLabel}>
          0:00
        </Text>
        {INNER_HOUR_LABELS.map((label) => (
          <Text
            key={label}
            variant="caption"
            tone="secondary"
            align="center"
            style={styles.innerLabel}
          >
            {label}
          </Text>
        ))}
        <Text variant="caption" tone="secondary" align="right" style={styles.outerLabel}>
          24:00
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.md, borderRadius: radii.bar, overflow: "hidden" },
  span: { position: "absolute", height: "100%", borderLeftWidth: 1, borderRightWidth: 1 },
  outerLabel: { flex: 1 },
  innerLabel: { flex: 2 },
});
