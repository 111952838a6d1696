import { useEffect } from "react";

import { useServices } from "@/platform/services-context";
import { useAppState } from "@/store/store-hooks";

/** Applies the settings that take effect outside React: keep-awake and the native colour scheme. */
export function useDeviceSettings(): void {
  const { device } = useServices();
  const keepAwake = useAppState((state) => state.settings.keepAwake);
  const theme = useAppState((state) => state.settings.theme);

  useEffect(() => {
    if (!keepAwake) return undefined;
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device, keepAwake]);

  useEffect(() => {
    device.setColorScheme(theme);
  }, [device, theme]);
}
