import type { Services } from "@/platform/services";

import { seedDemoPlant } from "./demo/seed-demo-plant";
import { seedDamagedPlant, seedExtremeMachine, seedLargestPlant } from "./demo/seed-edge-cases";
import { seedIncompletePlant } from "./demo/seed-incomplete-plant";
import { seedPlantWithPin, seedUnreadablePin } from "./demo/seed-pin";
import { seedNewerVersion, seedUnreadableMachines } from "./demo/seed-start-failures";
import {
  crashRendering,
  damageProductLists,
  denyPhotoAccess,
  hidePhotoFiles,
  rejectHistoryReads,
  rejectWrites,
  suspendExports,
  suspendHistoryReads,
  suspendReads,
} from "./stand-ins/faults";

/** Each seed has its own databases and runs once per installation, with working services. */
export const SEEDS = {
  demo: seedDemoPlant,
  empty: async () => undefined,
  extremes: seedExtremeMachine,
  "fifty-machines": seedLargestPlant,
  damaged: seedDamagedPlant,
  incomplete: seedIncompletePlant,
  pin: seedPlantWithPin,
  "damaged-pin": seedUnreadablePin,
  "unreadable-machines": seedUnreadableMachines,
  "newer-version": seedNewerVersion,
} satisfies Record<string, (services: Services) => Promise<void>>;

interface Scenario {
  readonly seedName: keyof typeof SEEDS;
  /** Runs at every start, after the seed, and returns the services that the app receives. */
  readonly overrideServices?: (services: Services) => Services;
}

export const SCENARIOS = {
  demo: { seedName: "demo" },
  empty: { seedName: "empty" },
  extremes: { seedName: "extremes" },
  "fifty-machines": { seedName: "fifty-machines" },
  damaged: { seedName: "damaged" },
  incomplete: { seedName: "incomplete" },
  pin: { seedName: "pin" },
  "damaged-pin": { seedName: "damaged-pin" },
  "unreadable-machines": { seedName: "unreadable-machines" },
  "newer-version": { seedName: "newer-version" },
  "denied-photos": { seedName: "demo", overrideServices: denyPhotoAccess },
  "missing-photos": { seedName: "demo", overrideServices: hidePhotoFiles },
  "damaged-products": { seedName: "demo", overrideServices: damageProductLists },
  "full-storage": { seedName: "demo", overrideServices: rejectWrites },
  "slow-export": { seedName: "demo", overrideServices: suspendExports },
  "slow-reads": { seedName: "demo", overrideServices: suspendHistoryReads },
  "failed-reads": { seedName: "demo", overrideServices: rejectHistoryReads },
  "slow-storage": { seedName: "empty", overrideServices: suspendReads },
  crash: { seedName: "empty", overrideServices: crashRendering },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const DEFAULT_SCENARIO_NAME: ScenarioName = "demo";

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

export function getScenario(name: ScenarioName): Scenario {
  return SCENARIOS[name];
}
