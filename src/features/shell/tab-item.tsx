import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Icon, type IconSource } from "@/ui/icon";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

interface TabItemProps {
  readonly label: string;
  readonly icon: IconSource;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function TabItem({ label, icon, isSelected, onPress }: TabItemProps): ReactElement {
  const { colors } = useTheme();
  const { hasRail } = useLayout();
  const tone = isSelected ? "primary" : "secondary";
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      feedback="fade"
      onPress={onPress}
      style={[styles.item, hasRail ? styles.railItem : styles.bottomItem]}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.border }]}>
        <Icon icon={icon} size="large" tone={tone} />
      </View>
      {/* Five labels fill a 360 dp bar at the default font size, so they scale only in the rail. */}
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={hasRail ? 1.2 : 1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: "center", gap: spacing.xs, minHeight: touchTargets.large },
  railItem: { paddingVertical: spacing.md },
  bottomItem: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  indicator: {
    width: touchTargets.large,
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
