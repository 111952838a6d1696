import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import type { Option, OptionValue } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** With less room, as on a small phone or at a large font size, the labels would wrap. */
const MIN_BODY_TEXT_WIDTH = 380;

interface SegmentedControlProps<Value extends OptionValue> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  /** For a control in a row. Yoga stretches a control with growing segments across the whole row. */
  readonly isContentSized?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isContentSized = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scheme } = useTheme();
  const { isPhone, textWidth } = useLayout();
  const selectedSurface = {
    backgroundColor: scheme === "dark" ? colors.controlBorder : colors.surface,
    borderColor: colors.controlBorder,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <View style={[styles.outline, { borderColor: colors.border }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isContentSized && styles.growing]}
          >
            <View
              style={[styles.thumb, isPhone && styles.compactThumb, isSelected && selectedSurface]}
            >
              <Text
                variant={textWidth < MIN_BODY_TEXT_WIDTH ? "small" : "body"}
                weight="medium"
                tone={isSelected ? "primary" : "secondary"}
                align="center"
                numberOfLines={2}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", paddingHorizontal: spacing.xs, borderRadius: radii.control },
  // A border on the track itself would make the control higher than the buttons beside it.
  outline: { ...StyleSheet.absoluteFill, borderWidth: 1, borderRadius: radii.control },
  growing: { flexGrow: 1 },
  segment: {
    flexShrink: 1,
    minHeight: touchTargets.regular,
    minWidth: touchTargets.regular,
    paddingVertical: spacing.xs,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.control,
  },
  compactThumb: { paddingHorizontal: spacing.sm },
});
