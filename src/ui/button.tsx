import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { getTextColor, type Colors, type TextTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type ButtonVariant = "filled" | "outline" | "ghost" | "destructive";

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly size?: keyof typeof touchTargets;
  readonly icon?: IconSource;
  readonly trailingIcon?: IconSource;
  /** Replaces `label` for screen readers. */
  readonly accessibilityLabel?: string;
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
  /** Takes the remaining width of its row. */
  readonly isExpanded?: boolean;
  readonly numberOfLines?: number;
  readonly style?: StyleProp<ViewStyle>;
}

const TEXT_TONES: Record<ButtonVariant, TextTone> = {
  filled: "onPrimary",
  outline: "primary",
  ghost: "primary",
  destructive: "danger",
};

export function getButtonSurface(colors: Colors, variant: ButtonVariant): ViewStyle {
  const surfaces: Record<ButtonVariant, ViewStyle> = {
    filled: { backgroundColor: colors.primary, borderColor: colors.primary },
    outline: { backgroundColor: colors.surface, borderColor: colors.controlBorder },
    ghost: { borderColor: "transparent" },
    destructive: { backgroundColor: colors.danger.background, borderColor: colors.danger.fill },
  };
  return surfaces[variant];
}

export function Button({
  label,
  onPress,
  variant = "outline",
  size = "regular",
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  isExpanded = false,
  numberOfLines = 2,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const tone = TEXT_TONES[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      feedback={tone === "primary" ? "highlight" : "fade"}
      onPress={() => onPress()}
      style={[
        styles.button,
        getButtonSurface(colors, variant),
        { minHeight: touchTargets[size] },
        variant === "ghost" && styles.ghost,
        isExpanded && styles.expanded,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getTextColor(colors, tone)} />}
      {!isBusy && icon && <Icon icon={icon} tone={tone} />}
      <Text
        weight="medium"
        tone={tone}
        align="center"
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="small" tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: touchTargets.regular,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  ghost: { paddingHorizontal: spacing.md },
  expanded: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
