import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";

import { Text } from "./text";

interface SectionHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Draws a line above the header. */
  readonly hasDivider?: boolean;
}

export function SectionHeader({
  title,
  subtitle,
  hasDivider = false,
}: SectionHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
        hasDivider && styles.divider,
      ]}
    >
      <Text role="heading" variant="small" weight="medium">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  divider: { borderTopWidth: 1 },
});
