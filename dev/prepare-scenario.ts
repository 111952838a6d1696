import type { Services } from "@/platform/services";

import { type Scenario, type ScenarioName, SCENARIOS } from "./scenarios";

const MARKER_DATABASE_NAME = "dev-markers";
const SEEDED_KEY = "seeded";

export interface DevEnvironment {
  readonly scenarioName: ScenarioName;
  /** `documentFiles` is already specific to `scenarioName`; the databases are not. */
  readonly services: Services;
}

/** Gives the scenario its own databases, seeds them on first use and applies its overrides. */
export async function prepareScenario(
  scenarioName: ScenarioName,
  baseServices: Services,
): Promise<Services> {
  const scenario: Scenario = SCENARIOS[scenarioName];
  const services: Services = {
    ...baseServices,
    openStorage: (databaseName) => baseServices.openStorage(`${scenarioName}-${databaseName}`),
  };

  // The marker has its own database, so that "Delete all data" does not cause another seeding.
  const markers = services.openStorage(MARKER_DATABASE_NAME);
  const values = await markers.getMany([SEEDED_KEY]);
  if (scenario.seed !== undefined && values[SEEDED_KEY] === null) {
    await scenario.seed(services);
    await markers.setMany({ [SEEDED_KEY]: "true" });
  }

  return scenario.overrideServices?.(services) ?? services;
}
