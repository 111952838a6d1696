import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import MinusSignIcon from "@hugeicons/core-free-icons/MinusSignIcon";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { getButtonSurface } from "./button";
import { Icon, type IconSource } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useHaptic } from "./use-haptic";

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

interface StepperProps {
  readonly label: string;
  readonly value: number;
  readonly onChange: (value: number) => void;
  readonly min?: number;
  readonly max?: number;
  readonly step?: number;
  /** Replaces the formatted value, for example with "60%". */
  readonly valueText?: string;
  /** Makes the value a button, so that the caller can offer typing it. */
  readonly onValuePress?: () => void;
  /** Marks the value as the target of a keypad. */
  readonly isValueActive?: boolean;
  readonly isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  valueText,
  onValuePress,
  isValueActive = false,
  isDisabled = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const text = valueText ?? formatNumber(value);
  const valueLabel = (
    <Text variant="heading" isTabular tone={value === 0 ? "secondary" : "primary"}>
      {text}
    </Text>
  );
  return (
    <Row gap="xxs">
      <StepButton
        icon={MinusSignIcon}
        label={t("common.decrease", { label })}
        isDisabled={isDisabled || value <= min}
        onStep={() => onChange(Math.max(min, value - step))}
      />
      {onValuePress ? (
        <Touchable
          label={`${label}, ${text}`}
          isDisabled={isDisabled}
          onPress={() => onValuePress()}
          style={[styles.value, isValueActive && { borderColor: colors.primary }]}
        >
          {valueLabel}
        </Touchable>
      ) : (
        <View style={styles.value}>{valueLabel}</View>
      )}
      <StepButton
        icon={Add01Icon}
        label={t("common.increase", { label })}
        isDisabled={isDisabled || value >= max}
        onStep={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

interface StepButtonProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly isDisabled: boolean;
  readonly onStep: () => void;
}

function StepButton({ icon, label, isDisabled, onStep }: StepButtonProps): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useHaptic();
  const [isHeld, setIsHeld] = useState(false);
  // A button that is disabled during a hold may not receive onPressOut.
  if (isHeld && isDisabled) setIsHeld(false);

  function applyStep(): void {
    playHaptic("tap");
    onStep();
  }

  function startHold(): void {
    applyStep();
    setIsHeld(true);
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isHeld) return undefined;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={applyStep}
      onLongPress={startHold}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, getButtonSurface(colors, "outline")]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.large,
    height: touchTargets.large,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.control,
  },
  value: {
    minWidth: touchTargets.regular,
    height: touchTargets.large,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.control,
  },
});
