import type { PropsWithChildren, ReactElement } from "react";

import { I18nProvider } from "@/i18n/i18n-provider";
import type { Language } from "@/i18n/translator";
import { useServices } from "@/platform/services-context";
import { useAppState } from "@/store/store-hooks";
import { ThemeProvider } from "@/theme/theme-provider";
import { UiProvider } from "@/ui/ui-provider";

export function useDeviceLanguage(): Language {
  return useServices().device.getLanguageCode() === "de" ? "de" : "en";
}

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const { language, theme } = useAppState((state) => state.settings);
  const deviceLanguage = useDeviceLanguage();
  return (
    <ThemeProvider preference={theme}>
      <I18nProvider language={language ?? deviceLanguage}>
        <UiProvider>{children}</UiProvider>
      </I18nProvider>
    </ThemeProvider>
  );
}
