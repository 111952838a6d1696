import { ExpoRoot } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import type { Services } from "@/platform/services";
import { ServicesContext } from "@/platform/services-context";

const routeContext = require.context("./app");

export function createAppRoot(services: Services): ComponentType {
  return function AppRoot(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
