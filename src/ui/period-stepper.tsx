import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { getButtonSurface } from "./button";
import { IconButton } from "./icon-button";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface PeriodStepperProps {
  readonly label: string;
  readonly detail?: string;
  readonly previousLabel: string;
  readonly nextLabel: string;
  readonly onPrevious: () => void;
  readonly onNext: () => void;
  readonly onLabelPress?: () => void;
  readonly isPreviousDisabled?: boolean;
  readonly isNextDisabled?: boolean;
  readonly variant?: "outline" | "ghost";
  readonly style?: StyleProp<ViewStyle>;
}

export function PeriodStepper({
  label,
  detail,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  onLabelPress,
  isPreviousDisabled,
  isNextDisabled,
  variant = "outline",
  style,
}: PeriodStepperProps): ReactElement {
  const { colors } = useTheme();
  const texts = (
    <Row justify="center" align="baseline" isWrapping style={styles.texts}>
      <Text
        weight="medium"
        align="center"
        aria-live="polite"
        numberOfLines={detail === undefined ? 2 : 1}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="small" tone="secondary" align="center">
          {detail}
        </Text>
      )}
    </Row>
  );
  return (
    <View style={[styles.stepper, getButtonSurface(colors, variant), style]}>
      <Row style={styles.controls}>
        <IconButton
          icon={ArrowLeft01Icon}
          label={previousLabel}
          isDisabled={isPreviousDisabled}
          onPress={onPrevious}
        />
        {onLabelPress ? (
          <Touchable label={label} onPress={() => onLabelPress()} style={styles.label}>
            {texts}
          </Touchable>
        ) : (
          <View style={styles.label}>{texts}</View>
        )}
        <IconButton
          icon={ArrowRight01Icon}
          label={nextLabel}
          isDisabled={isNextDisabled}
          onPress={onNext}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { borderWidth: 1, borderRadius: radii.control },
  // The buttons overlap the border, so that the stepper is as high as the controls beside it.
  controls: { margin: -1 },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
  },
  texts: { columnGap: spacing.sm },
});
