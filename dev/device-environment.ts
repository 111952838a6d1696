import { reloadAppAsync } from "expo";
import { registerDevMenuItems } from "expo-dev-client";

import { createDeviceServices } from "@/platform/device/device-services";
import { openStorage } from "@/platform/device/storage";

import type { DevEnvironment } from "./prepare-scenario";
import { DEFAULT_SCENARIO_NAME, getScenario, isScenarioName, SCENARIOS } from "./scenarios";
import { StandInPhotoViewer } from "./stand-ins/photo-viewer";

const SETTINGS_DATABASE_NAME = "dev-settings";

async function selectScenario(scenarioName: string): Promise<void> {
  await openStorage(SETTINGS_DATABASE_NAME).setMany({ scenarioName });
  await reloadAppAsync();
}

/** The device adapters, with the scenario that was last selected in the development menu. */
export async function openDeviceEnvironment(): Promise<DevEnvironment> {
  const settings = await openStorage(SETTINGS_DATABASE_NAME).getMany(["scenarioName"]);
  const storedName = settings.scenarioName ?? "";
  const scenarioName = isScenarioName(storedName) ? storedName : DEFAULT_SCENARIO_NAME;

  await registerDevMenuItems(
    Object.keys(SCENARIOS).map((name) => ({
      name: name === scenarioName ? `Scenario: ${name} (active)` : `Scenario: ${name}`,
      callback: () => void selectScenario(name),
    })),
  );

  const services = createDeviceServices({
    documentDirectoryName: `${getScenario(scenarioName).seedName}-files`,
    PhotoViewer: StandInPhotoViewer,
  });
  return { scenarioName, services };
}
