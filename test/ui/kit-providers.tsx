import { useState, type ReactNode } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { I18nProvider } from "@/i18n/i18n-provider";
import { ServicesContext } from "@/platform/services-context";
import { UiProvider } from "@/ui/ui-provider";

import { createFakeServices } from "../support/fake-services";

// SafeAreaProvider renders nothing until it has insets, and takes them from a parent context.
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function KitProviders({ children }: { readonly children: ReactNode }) {
  const [services] = useState(() => createFakeServices());
  return (
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={INSETS}>
        <I18nProvider language="en">
          <UiProvider>{children}</UiProvider>
        </I18nProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
}
