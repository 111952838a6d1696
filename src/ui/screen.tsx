import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/theme-provider";
import { overlayShadow, radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { ScrollPane } from "./scroll-pane";

/** The bottom padding that lets a list scroll clear of `Screen.floatingAction`. */
export const FLOATING_ACTION_CLEARANCE = touchTargets.large + spacing.lg + spacing.xl;

interface ScreenProps extends ScreenHeaderProps {
  /** The main buttons: in a bottom bar on phones, and in the header before `trailing` otherwise. */
  readonly actions?: ReactNode;
  /** A button that floats over the bottom right corner of the body. */
  readonly floatingAction?: ReactNode;
  /** "fixed" is for a body with its own scrolling. "list" also drops the bottom padding. */
  readonly body?: "scroll" | "fixed" | "list";
  /** Centers the body and limits its width, for a single column on a wide tablet. */
  readonly isNarrow?: boolean;
  readonly children: ReactNode;
}

const NARROW_WIDTH = 720;

export function Screen({
  actions,
  floatingAction,
  body = "scroll",
  isNarrow = false,
  trailing,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { isPhone, pageMargin } = useLayout();
  const insets = useSafeAreaInsets();
  const hasActionBar = isPhone && Boolean(actions);
  const hasFloatingAction = Boolean(floatingAction);
  const bottomInset = hasActionBar ? 0 : insets.bottom;
  const bodyStyle = [{ paddingHorizontal: pageMargin }, isNarrow && styles.narrow];
  const scrollPadding = hasFloatingAction ? FLOATING_ACTION_CLEARANCE : pageMargin;
  const fixedPadding = body === "list" ? 0 : pageMargin;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ScreenHeader
        {...headerProps}
        trailing={
          <>
            {!isPhone && actions}
            {trailing}
          </>
        }
      />
      <View style={styles.screen}>
        {body === "scroll" ? (
          <ScrollPane contentStyle={[bodyStyle, { paddingBottom: scrollPadding + bottomInset }]}>
            {children}
          </ScrollPane>
        ) : (
          <View
            style={[styles.fixedBody, bodyStyle, { paddingBottom: fixedPadding + bottomInset }]}
          >
            {children}
          </View>
        )}
        {hasFloatingAction && (
          <View
            style={[styles.floatingAction, { right: pageMargin, bottom: spacing.lg + bottomInset }]}
          >
            {floatingAction}
          </View>
        )}
      </View>
      {hasActionBar && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[
              styles.actionBar,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: spacing.md + insets.bottom,
              },
            ]}
          >
            {actions}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fixedBody: { flex: 1, gap: spacing.lg },
  narrow: { width: "100%", maxWidth: NARROW_WIDTH, alignSelf: "center" },
  floatingAction: { position: "absolute", borderRadius: radii.control, boxShadow: overlayShadow },
  actionBar: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
