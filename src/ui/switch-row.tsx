import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useTheme } from "@/theme/theme-provider";
import { durationsMs, radii, spacing, touchTargets } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useHaptic } from "./use-haptic";

interface SwitchRowProps {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly description?: string;
  readonly icon?: IconSource;
  /** Adds the padding of a ListRow, for use in a flush card. */
  readonly isInset?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

export function SwitchRow({
  label,
  value,
  onChange,
  description,
  icon,
  isInset = false,
  isDisabled,
  style,
}: SwitchRowProps): ReactElement {
  const { colors, scheme } = useTheme();
  const thumbColor = scheme === "dark" && !value ? colors.textPrimary : colors.surface;
  const playHaptic = useHaptic();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));

  function toggleValue(): void {
    playHaptic("tap");
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      feedback="fade"
      onPress={toggleValue}
      style={[styles.row, isInset && styles.inset, style]}
    >
      {icon && <Icon icon={icon} />}
      <View style={styles.texts}>
        <Text weight={description === undefined ? "regular" : "medium"}>{label}</Text>
        {description !== undefined && (
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        )}
      </View>
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.controlBorder }]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTargets.regular,
  },
  inset: {
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // With flexGrow, Yoga would stretch the whole row across a header that it shares with buttons.
  texts: { flexShrink: 1, marginRight: "auto" },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
