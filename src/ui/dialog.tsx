import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/theme-provider";
import { overlayShadow, radii, spacing } from "@/theme/tokens";

import { Backdrop } from "./backdrop";
import { FadeIn } from "./fade-in";
import { Overlay } from "./overlay";
import { Text } from "./text";

const MAX_WIDTH = 440;

interface DialogPanelProps {
  readonly onClose: () => void;
  readonly title: string;
  readonly message?: string;
  /** Buttons with `isExpanded`. They wrap to one per line if they do not fit side by side. */
  readonly actions: ReactNode;
  readonly children?: ReactNode;
}

interface DialogProps extends DialogPanelProps {
  readonly isOpen: boolean;
}

export function Dialog({ isOpen, ...panelProps }: DialogProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Overlay onBack={panelProps.onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

function DialogPanel({
  onClose,
  title,
  message,
  actions,
  children,
}: DialogPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };
  return (
    <>
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <FadeIn
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            margins,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text tone="secondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </FadeIn>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_WIDTH,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: overlayShadow,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
});
