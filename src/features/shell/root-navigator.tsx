import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { PinLockout } from "@/features/pin/pin-lockout";
import { useAppState } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";

import { StartFailureScreen } from "./start-failure-screen";
import { StartScreen } from "./start-screen";
import { useClockRefresh } from "./use-clock-refresh";

/** Routes mount only once the store is ready, so no screen sees unloaded state. */
export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const status = useAppState((state) => state.status);
  useClockRefresh();
  return (
    <>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {status === "loading" && <StartScreen />}
      {status === "failed" && <StartFailureScreen />}
      {status === "ready" && (
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      )}
      {status === "ready" && <PinLockout />}
    </>
  );
}
