import type { Services } from "@/platform/services";

import { seedDemoPlant } from "./demo/seed-demo-plant";
import { seedDamagedPlant, seedExtremeMachine, seedLargestPlant } from "./demo/seed-edge-cases";
import { seedPlantWithPin, seedUnreadablePin } from "./demo/seed-pin";
import { seedNewerVersion, seedUnreadableMachines } from "./demo/seed-start-failures";
import { denyPhotoAccess, rejectWrites, suspendExports, suspendReads } from "./stand-ins/faults";

export interface Scenario {
  /** Runs once per installation, with working services. */
  readonly seed?: (services: Services) => Promise<void>;
  /** Runs at every start, after `seed`, and returns the services that the app receives. */
  readonly overrideServices?: (services: Services) => Services;
}

export const SCENARIOS = {
  demo: { seed: seedDemoPlant },
  empty: {},
  "denied-photos": { seed: seedDemoPlant, overrideServices: denyPhotoAccess },
  "full-storage": { seed: seedDemoPlant, overrideServices: rejectWrites },
  extremes: { seed: seedExtremeMachine },
  "fifty-machines": { seed: seedLargestPlant },
  damaged: { seed: seedDamagedPlant },
  pin: { seed: seedPlantWithPin },
  "damaged-pin": { seed: seedUnreadablePin },
  "slow-export": { seed: seedDemoPlant, overrideServices: suspendExports },
  "unreadable-machines": { seed: seedUnreadableMachines },
  "newer-version": { seed: seedNewerVersion },
  "slow-storage": { overrideServices: suspendReads },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const DEFAULT_SCENARIO_NAME: ScenarioName = "demo";

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
