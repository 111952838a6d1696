import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { BreakdownDraftRecovery } from "@/features/breakdowns/breakdown-draft-recovery";
import { DueBanner } from "@/features/capture/due-banner";
import { PinLockout } from "@/features/pin/pin-lockout";
import { useDeviceSettings } from "@/features/settings/use-device-settings";
import { useAppState } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";

import { StartFailureGate } from "./start-failure-screen";
import { StartScreen } from "./start-screen";
import { useClockRefresh } from "./use-clock-refresh";

/** Routes mount only once the store has started, so no screen sees unloaded state. */
export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const status = useAppState((state) => state.status);
  useClockRefresh();
  useDeviceSettings();
  return (
    <>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {status === "loading" && <StartScreen />}
      {status !== "loading" && (
        <Stack
          screenLayout={({ route, children }) => (
            <StartFailureGate routeName={route.name}>{children}</StartFailureGate>
          )}
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      )}
      {status === "ready" && <BreakdownDraftRecovery />}
      {status === "ready" && <DueBanner />}
      {status !== "loading" && <PinLockout />}
    </>
  );
}
