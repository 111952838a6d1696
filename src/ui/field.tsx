import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { Colors } from "@/theme/colors";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Column, Row } from "./stack";
import { Text } from "./text";

export interface FieldProps {
  readonly label: string;
  /** Keeps `label` for screen readers only, where a card title already names the field. */
  readonly isLabelHidden?: boolean;
  readonly hint?: string;
  /** Replaces `hint`. */
  readonly error?: string;
  readonly style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps {
  readonly counter?: string;
  readonly children: ReactNode;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  style,
  children,
}: FieldLayoutProps): ReactElement {
  const hasFooter = error !== undefined || hint !== undefined || counter !== undefined;
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {hasFooter && (
        <Row gap="sm" align="flex-start">
          <View style={{ flex: 1 }}>
            {error !== undefined && (
              <Text role="alert" aria-live="polite" variant="small" tone="danger">
                {error}
              </Text>
            )}
            {error === undefined && hint !== undefined && (
              <Text variant="caption" tone="secondary">
                {hint}
              </Text>
            )}
          </View>
          {counter !== undefined && (
            <Text variant="caption" tone="secondary" isTabular>
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

export function getFieldBoxStyle(
  colors: Colors,
  state: { readonly hasError?: boolean; readonly isFocused?: boolean },
): ViewStyle {
  const validBorderColor = state.isFocused ? colors.primary : colors.controlBorder;
  return {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: state.hasError ? colors.danger.fill : validBorderColor,
    backgroundColor: colors.surface,
  };
}
