import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { I18nProvider } from "@/i18n/i18n-provider";
import { getTranslator } from "@/i18n/translator";
import { ThemeProvider } from "@/theme/theme-provider";
import { ErrorState } from "@/ui/error-state";
import { Screen } from "@/ui/screen";
import { UiProvider } from "@/ui/ui-provider";

import { useDeviceLanguage } from "./app-providers";

/** Replaces the root layout after a render error, so it brings its own providers and no store. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const language = useDeviceLanguage();
  const t = getTranslator(language);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider preference="system">
      <I18nProvider language={language}>
        <UiProvider>
          <Screen title={t("shell.appName")}>
            <ErrorState
              title={t("shell.crash.title")}
              message={t("shell.crash.message", { detail: error.message })}
              onRetry={() => void retry()}
            />
          </Screen>
        </UiProvider>
      </I18nProvider>
    </ThemeProvider>
  );
}
