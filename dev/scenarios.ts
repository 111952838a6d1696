import type { Services } from "@/platform/services";

import { denyPhotoAccess, rejectWrites, suspendReads } from "./stand-ins/faults";

export interface Scenario {
  /** Runs once per installation, with working services. */
  readonly seed?: (services: Services) => Promise<void>;
  /** Runs at every start, after `seed`, and returns the services that the app receives. */
  readonly overrideServices?: (services: Services) => Services;
}

export const SCENARIOS = {
  demo: {},
  empty: {},
  "denied-photos": { overrideServices: denyPhotoAccess },
  "full-storage": { overrideServices: rejectWrites },
  "slow-storage": { overrideServices: suspendReads },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const DEFAULT_SCENARIO_NAME: ScenarioName = "demo";

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
