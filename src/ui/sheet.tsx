import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/theme-provider";
import { durationsMs, overlayShadow, radii, spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { Backdrop } from "./backdrop";
import { Divider } from "./divider";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { SheetScrollView } from "./sheet-scroll-view";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { useConfirmDiscard } from "./use-confirm";

const MAX_WIDTH = 600;
const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = { duration: durationsMs.regular };

interface SheetPanelProps {
  readonly onClose: () => void;
  readonly title: string;
  readonly subtitle?: string;
  /** Stays above the scrolling content. */
  readonly header?: ReactNode;
  /** A row of buttons that stays below the scrolling content and above the keyboard. */
  readonly footer?: ReactNode;
  /** Removes the content's padding and gap. */
  readonly isFlush?: boolean;
  /** Keeps the maximum height, for content whose length changes while the user types. */
  readonly isFullHeight?: boolean;
  /** Asks before the user closes the sheet. */
  readonly isDirty?: boolean;
  readonly children: ReactNode;
}

interface SheetProps extends SheetPanelProps {
  readonly isOpen: boolean;
}

export function Sheet({ isOpen, onClose, ...panelProps }: SheetProps): ReactElement | null {
  const confirmDiscard = useConfirmDiscard();
  if (!isOpen) return null;

  async function closeAfterConfirmation(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  function requestClose(): void {
    if (panelProps.isDirty) void closeAfterConfirmation();
    else onClose();
  }

  return (
    <Overlay onBack={requestClose}>
      <SheetPanel {...panelProps} onClose={requestClose} />
    </Overlay>
  );
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  header,
  footer,
  isFlush = false,
  isFullHeight = false,
  isDirty = false,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState(layout.height);
  const maxHeight = containerHeight - insets.top - HANDLE_HEIGHT - spacing.lg;

  function handleSwipedClosed(): void {
    onClose();
    // If the owner keeps `isOpen`, the backdrop must not stay without its sheet.
    requestAnimationFrame(() => sheetRef.current?.expand());
  }

  return (
    <>
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          style={styles.container}
          onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            enablePanDownToClose={!isDirty}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            onClose={handleSwipedClosed}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            style={[styles.sheet, { backgroundColor: colors.surface }]}
          >
            <BottomSheetView>
              <View
                role="dialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[
                  { maxHeight, paddingBottom: insets.bottom },
                  isFullHeight && { height: maxHeight },
                ]}
              >
                <Row gap="sm" style={styles.titleRow}>
                  <Column flex={1}>
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text variant="small" tone="secondary">
                        {subtitle}
                      </Text>
                    )}
                  </Column>
                  <IconButton icon={Cancel01Icon} label={t("common.close")} onPress={onClose} />
                </Row>
                {header !== undefined && <View style={styles.header}>{header}</View>}
                <Divider />
                <SheetScrollView contentStyle={!isFlush && styles.paddedContent}>
                  {children}
                </SheetScrollView>
                {footer !== undefined && (
                  <Row
                    gap="sm"
                    padding="lg"
                    justify="flex-end"
                    style={{ borderTopWidth: 1, borderColor: colors.border }}
                  >
                    {footer}
                  </Row>
                )}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.controlBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  container: { flex: 1, width: "100%", maxWidth: MAX_WIDTH, pointerEvents: "box-none" },
  sheet: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    boxShadow: overlayShadow,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  handleIndicator: { width: spacing.xxl, height: spacing.xs, borderRadius: radii.full },
  titleRow: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  paddedContent: { padding: spacing.lg, gap: spacing.lg },
});
