import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";

import { useServices } from "@/platform/services-context";
import { createAppStore } from "@/store/app-store";
import { startStore } from "@/store/lifecycle";
import { AppStoreContext } from "@/store/store-hooks";

import { AppProviders } from "./app-providers";
import { RootNavigator } from "./root-navigator";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium });
  // The system font stands in for one that failed to load.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void startStore(store);
  }, [store]);

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  if (!canRender) return null;
  return (
    <AppStoreContext value={store}>
      <AppProviders>
        <RootNavigator />
      </AppProviders>
    </AppStoreContext>
  );
}
