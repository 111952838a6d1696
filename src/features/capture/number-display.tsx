import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/i18n/use-format";
import type { TextTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, typography } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { useSafeAreaHeight } from "@/theme/use-safe-area-height";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

/** A longer text does not fit half a phone's width at the figure size. */
const MAX_FIGURE_LENGTH = 5;
/** A lower phone shows smaller digits, which keeps the whole keypad in view. */
const MIN_FIGURE_SAFE_AREA_HEIGHT = 800;

export interface NumberDisplayProps {
  readonly label: string;
  readonly value: number | undefined;
  /** Shown muted while `value` is undefined. */
  readonly placeholder?: string;
  readonly caption?: string;
  readonly captionTone?: TextTone;
  readonly error?: string;
  /** Centers the texts in a field that is stretched to the height of the keypad. */
  readonly isCentered?: boolean;
  readonly isActive: boolean;
  readonly onPress: () => void;
}

/** A field that the built-in keypad fills, so the system keyboard never opens. */
export function NumberDisplay(props: NumberDisplayProps): ReactElement {
  const { label, value, placeholder, caption, captionTone = "secondary", error, isActive } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatInteger } = useFormat();
  const text = value === undefined ? placeholder : formatInteger(value);
  const { isPhone } = useLayout();
  const height = useSafeAreaHeight();
  const variant = isPhone && height < MIN_FIGURE_SAFE_AREA_HEIGHT ? "title" : "figure";
  const restingColor = isActive ? colors.primary : colors.controlBorder;
  const borderColor = error === undefined ? restingColor : colors.danger.fill;
  return (
    <Touchable
      label={`${label}, ${text ?? t("capture.pieces.empty")}`}
      accessibilityHint={error ?? caption}
      aria-selected={isActive}
      feedback="fade"
      onPress={props.onPress}
      style={[
        styles.field,
        props.isCentered && styles.centeredField,
        isActive && styles.activeField,
        { borderColor, backgroundColor: colors.surface },
      ]}
    >
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Row gap="xxs" style={{ minHeight: typography[variant].lineHeight }}>
        {text !== undefined && (
          <Text
            variant={text.length > MAX_FIGURE_LENGTH ? "title" : variant}
            tone={value === undefined ? "secondary" : "primary"}
            isTabular
            numberOfLines={1}
          >
            {text}
          </Text>
        )}
        {isActive && <View style={[styles.caret, { backgroundColor: colors.info.fill }]} />}
      </Row>
      {error === undefined ? (
        <Text variant="caption" tone={captionTone}>
          {caption}
        </Text>
      ) : (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Padding and border add up to the same size in both states, so the digits do not move.
  field: {
    flex: 1,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: spacing.sm + 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  centeredField: { justifyContent: "center" },
  activeField: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderWidth: 2 },
  caret: { width: spacing.xxs, alignSelf: "stretch", marginVertical: spacing.xs },
});
