import type { Services } from "@/platform/services";

import { getScenario, type ScenarioName, SEEDS } from "./scenarios";

const MARKER_DATABASE_NAME = "dev-markers";
const SEEDED_KEY = "seeded";

export interface DevEnvironment {
  readonly scenarioName: ScenarioName;
  /** `documentFiles` is already specific to the scenario's seed; the databases are not. */
  readonly services: Services;
}

/** Removes what an interrupted seeding left behind. */
async function clearData(services: Services): Promise<void> {
  for (const databaseName of ["taktlog-control", "taktlog-a", "taktlog-b"]) {
    await services.openStorage(databaseName).clear();
  }
  await services.documentFiles.removeDirectory("");
}

/** Opens the databases of the scenario's seed, fills them on first use and applies the overrides. */
export async function prepareScenario(
  scenarioName: ScenarioName,
  baseServices: Services,
): Promise<Services> {
  const { seedName, overrideServices } = getScenario(scenarioName);
  const services: Services = {
    ...baseServices,
    openStorage: (databaseName) => baseServices.openStorage(`${seedName}-${databaseName}`),
  };

  // The marker has its own database, so that "Delete all data" does not cause another seeding.
  const markers = services.openStorage(MARKER_DATABASE_NAME);
  const values = await markers.getMany([SEEDED_KEY]);
  if (values[SEEDED_KEY] === null) {
    await clearData(services);
    await SEEDS[seedName](services);
    await markers.setMany({ [SEEDED_KEY]: "true" });
  }

  return overrideServices?.(services) ?? services;
}
