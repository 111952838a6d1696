import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { Dot } from "./dot";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** If set, the chip is a checkbox; otherwise it is a button. */
  readonly isSelected?: boolean;
  readonly dotColor?: string;
  readonly icon?: IconSource;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  dotColor,
  icon,
  accessibilityLabel = label,
  isDisabled,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const surface = isSelected
    ? { backgroundColor: colors.border, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      feedback="fade"
      onPress={() => onPress()}
      style={[styles.chip, surface]}
    >
      {dotColor !== undefined && <Dot color={dotColor} />}
      {icon && <Icon icon={icon} />}
      <Text weight="medium" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One row of chips directly on a screen. It scrolls sideways through the page margins. */
export function ChipBar({ children }: { readonly children: ReactNode }): ReactElement {
  const { pageMargin } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { marginHorizontal: -pageMargin }]}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: pageMargin }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: touchTargets.regular,
    minWidth: touchTargets.regular,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
});
