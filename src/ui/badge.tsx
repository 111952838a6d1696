import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { StatusTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";

import { Text } from "./text";

export interface BadgeProps {
  readonly label: string;
  readonly tone?: StatusTone;
}

export function Badge({ label, tone = "neutral" }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone].background }]}>
      <Text variant="small" weight="medium" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.bar,
  },
});
