import Eraser01Icon from "@hugeicons/core-free-icons/Eraser01Icon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useHaptic } from "./use-haptic";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeypadProps {
  readonly onDigit: (digit: string) => void;
  readonly onBackspace: () => void;
  /** Called for a long press on backspace. */
  readonly onClear?: () => void;
  /** The key to the right of 0. */
  readonly actionKey?: { readonly label: string; readonly onPress: () => void };
  readonly isDisabled?: boolean;
  /** Lets the keys shrink to the regular touch target where the height is short. */
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The keys grow with the height that `style` gives the keypad. */
export function Keypad({
  onDigit,
  onBackspace,
  onClear,
  actionKey,
  isDisabled,
  isCompact = false,
  style,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const rowStyle = [styles.row, { minHeight: touchTargets[isCompact ? "regular" : "large"] }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)}>
        <Text variant="title">{digit}</Text>
      </Key>
    );
  }

  return (
    <View style={[styles.keypad, style]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join("")} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <Key
          label={t("common.backspace")}
          isDisabled={isDisabled}
          onPress={onBackspace}
          onLongPress={onClear}
        >
          <Icon icon={Eraser01Icon} size="large" />
        </Key>
        {renderDigitKey("0")}
        {actionKey ? (
          <Key label={actionKey.label} isDisabled={isDisabled} onPress={actionKey.onPress}>
            <Text variant="heading" numberOfLines={1}>
              {actionKey.label}
            </Text>
          </Key>
        ) : (
          <View style={styles.key} />
        )}
      </View>
    </View>
  );
}

interface KeyProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly onLongPress?: () => void;
  readonly isDisabled?: boolean;
  readonly children: ReactNode;
}

function Key({ onPress, ...touchableProps }: KeyProps): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useHaptic();

  function handlePress(): void {
    playHaptic("tap");
    onPress();
  }

  return (
    <Touchable
      {...touchableProps}
      onPress={handlePress}
      style={[styles.key, { backgroundColor: colors.surfaceMuted }]}
    />
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: "row", flexGrow: 1, gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
