import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useTheme } from "@/theme/theme-provider";

import { ChoiceProvider } from "./choice-provider";
import { OverlayHost, OverlayProvider } from "./overlay";
import { ToastProvider } from "./toast";

/** Requires the services, theme and i18n providers above it. */
export function UiProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ToastProvider>
            <OverlayProvider>
              <ChoiceProvider>
                <OverlayHost>{children}</OverlayHost>
              </ChoiceProvider>
            </OverlayProvider>
          </ToastProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
