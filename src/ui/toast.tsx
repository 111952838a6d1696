import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/theme-provider";
import { overlayShadow, radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { FadeIn } from "./fade-in";
import { Icon } from "./icon";
import { Text } from "./text";
import { useHaptic } from "./use-haptic";

const MAX_WIDTH = 480;
const BELOW_TITLE_OFFSET = spacing.xl + touchTargets.large;

const TOAST_KINDS = {
  success: { icon: CheckmarkCircle02Icon, haptic: "success", durationMs: 3000 },
  info: { icon: InformationCircleIcon, haptic: "tap", durationMs: 4000 },
  warning: { icon: Alert02Icon, haptic: "warning", durationMs: 6000 },
  danger: { icon: Alert02Icon, haptic: "error", durationMs: 6000 },
} as const;

type ToastTone = keyof typeof TOAST_KINDS;

type ShowToast = (message: string, tone?: ToastTone) => void;

interface ToastProps {
  readonly message: string;
  readonly tone: ToastTone;
}

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const playHaptic = useHaptic();
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (toast === null) return undefined;
    const timeout = setTimeout(() => setToast(null), TOAST_KINDS[toast.tone].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  const showToast: ShowToast = (message, tone = "success") => {
    playHaptic(TOAST_KINDS[tone].haptic);
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, tone });
  };

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Sits at the top, where neither the keyboard nor an action bar covers it, and takes no touches. */
function Toast({ message, tone }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A narrow header has no room beside its title, which names the interval after "Save and next".
  const offset = useLayout().hasTwoPanes ? spacing.lg : BELOW_TITLE_OFFSET;
  return (
    <View style={[styles.container, { top: insets.top + offset }]}>
      <FadeIn
        role="status"
        style={[
          styles.toast,
          { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        ]}
      >
        <Icon icon={TOAST_KINDS[tone].icon} tone={tone} size="large" />
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
      </FadeIn>
    </View>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.md,
    maxWidth: MAX_WIDTH,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: overlayShadow,
  },
  // A word that is wider than the toast must break instead of setting the minimum width.
  message: { flexShrink: 1, minWidth: 0 },
});
