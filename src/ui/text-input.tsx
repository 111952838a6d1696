import { type ReactElement, type Ref, useLayoutEffect, useState } from "react";
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { fontFamilies, spacing, touchTargets, typography } from "@/theme/tokens";

export interface TextInputProps extends Omit<NativeTextInputProps, "style" | "onChange"> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly ref?: Ref<NativeTextInput>;
}

/** The borderless input inside TextField and SearchField. */
export function TextInput({
  value,
  onChangeText,
  multiline,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();

  // Inside an Overlay, `value` arrives one commit after the keystroke. React Native would restore
  // the previous text in that commit and move the caret, so the typed text bridges it.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => {
    // oxlint-disable-next-line react/set-state-in-effect -- The reset must follow that commit.
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <NativeTextInput
      {...inputProps}
      value={typedText ?? value}
      onChangeText={handleChangeText}
      multiline={multiline}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, multiline && styles.multiline, { color: colors.textPrimary }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    // The input overlaps the 1 px border of its box, so that both have the touch target's height.
    minHeight: touchTargets.regular,
    marginVertical: -1,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The box draws the focus border.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 5 * typography.body.lineHeight,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
});
