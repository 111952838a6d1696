import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TextTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { spacing, touchTargets } from "@/theme/tokens";

import { Dot } from "./dot";
import { Icon, type IconSource } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly value?: string;
  readonly icon?: IconSource;
  readonly dotColor?: string;
  readonly tone?: TextTone;
  /** Must not contain a control if `onPress` is set. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** Defaults to the title, subtitle and value, joined with commas. */
  readonly accessibilityLabel?: string;
  readonly hasChevron?: boolean;
  /** Draws a line above the row. */
  readonly hasDivider?: boolean;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  dotColor,
  tone,
  trailing,
  onPress,
  accessibilityLabel,
  hasChevron = true,
  hasDivider = false,
  isSelected = false,
  isDisabled,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const rowStyle = [
    styles.row,
    hasDivider && { borderTopWidth: 1, borderColor: colors.border },
    isSelected && { backgroundColor: colors.surfaceMuted },
  ];
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      {dotColor !== undefined && <Dot color={dotColor} />}
      <Column flex={1}>
        <Text tone={tone} weight={subtitle === undefined ? "regular" : "medium"}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text isTabular align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (onPress === undefined) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(", ")}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
      {hasChevron && <Icon icon={ArrowRight01Icon} size="small" tone="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: "50%" },
});
