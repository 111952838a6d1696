import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing, touchTargets } from "@/theme/tokens";

// Room between the caret and the keyboard for the action bar and the field's error.
const KEYBOARD_CLEARANCE = touchTargets.large + 2 * spacing.md + spacing.xxxl;

interface ScrollPaneProps {
  /** Removes the gap between children. */
  readonly isFlush?: boolean;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A vertical scroll area that keeps the focused field above the keyboard. */
export function ScrollPane({
  isFlush = false,
  contentStyle,
  children,
}: ScrollPaneProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !isFlush && styles.spacedContent, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  spacedContent: { gap: spacing.lg },
});
