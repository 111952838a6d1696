import { render, type RenderResult } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { I18nProvider } from "@/i18n/i18n-provider";
import { ServicesContext } from "@/platform/services-context";
import { UiProvider } from "@/ui/ui-provider";

import { createFakeServices, type FakeServices } from "./fake-services";

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Renders one component with the UI kit's providers, but without the router and the store. */
export function renderWithUi(
  element: ReactElement,
  services: FakeServices = createFakeServices(),
): RenderResult {
  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
          <I18nProvider language="en">
            <UiProvider>{children}</UiProvider>
          </I18nProvider>
        </SafeAreaProvider>
      </ServicesContext>
    );
  }

  return render(element, { wrapper: Providers });
}
