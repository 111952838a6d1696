import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import {
  Keyboard,
  ScrollView,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from "react-native";

import { spacing } from "@/theme/tokens";

/** Keeps the label above the focused input in view. */
const LABEL_CLEARANCE = spacing.xxl;

interface SheetScrollViewProps {
  readonly contentStyle: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The keyboard shortens a sheet, and iOS does not scroll the focused input back into view. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (contentRef.current === null) return;
      // The callback is not called for an input outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
