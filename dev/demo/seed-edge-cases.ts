import {
  MAX_ACTIVE_PRODUCT_COUNT,
  MAX_ACTIVE_REASON_COUNT,
  MAX_MACHINE_COUNT,
  MAX_NAME_LENGTH,
} from "@/domain/limits";
import { LOSS_CATEGORIES } from "@/domain/machine";
import { getPeriodKey } from "@/domain/storage-keys";
import { addDays, toLocalDay } from "@/domain/time";
import type { StoreServices } from "@/store/app-store";

import { buildProfile, getReasonColour, type MachineProfile } from "./machine-profile";
import { seedHistory } from "./seed-history";

function padName(prefix: string): string {
  const filler = "Hochgeschwindigkeitsbearbeitungszentrum mit Werkzeugwechsler";
  return `${prefix} ${filler}`.slice(0, MAX_NAME_LENGTH);
}

function buildExtremeProfile(): MachineProfile {
  const idealCycleSec = 0.001;
  const productNames = Array.from({ length: MAX_ACTIVE_PRODUCT_COUNT }, (_, index) =>
    padName(`Artikel ${index + 1}`),
  );
  const base = buildProfile({
    id: "extreme",
    name: padName("Linie 1"),
    description: padName("Halle 3"),
    idealCycleSec,
    intervalMin: 15,
    speedRatio: 1,
    captureDelayMin: 45,
    cycleSecByProductName: Object.fromEntries(productNames.map((name) => [name, idealCycleSec])),
  });
  const reasons = Array.from({ length: MAX_ACTIVE_REASON_COUNT }, (_, index) => ({
    id: `extreme-reason-${index + 1}`,
    name: padName(`Grund ${index + 1}`),
    category: LOSS_CATEGORIES[index % LOSS_CATEGORIES.length] ?? "availability",
    colour: getReasonColour(index),
    active: true,
  }));
  const shifts = base.setup.shifts.map((shift, index) => ({
    ...shift,
    name: padName(`Schicht ${index + 1}`),
  }));
  const lossPatterns = reasons.map(({ id }, index) => ({
    reasonId: id,
    probability: 0.8 / (index + 1),
    maxMinutes: 4,
    comments: [padName("Störung").repeat(16)],
  }));
  return { ...base, setup: { ...base.setup, shifts, reasons }, lossPatterns };
}

/** One machine at the limits of name length, reasons, products, intervals and piece counts. */
export async function seedExtremeMachine(services: StoreServices): Promise<void> {
  await seedHistory(services, { profiles: [buildExtremeProfile()], dayCount: 20 });
}

export async function seedLargestPlant(services: StoreServices): Promise<void> {
  const profiles = Array.from({ length: MAX_MACHINE_COUNT }, (_, index) =>
    buildProfile({
      id: `machine-${index + 1}`,
      name: `Machine ${index + 1}`,
      idealCycleSec: 10 + index,
      shiftKeys: ["early", "late"],
      lossFactor: 0.6 + (index % 7) * 0.25,
    }),
  );
  await seedHistory(services, { profiles, dayCount: 20 });
}

/** Two machines. Yesterday's record of "press-2" and the summaries of its month are unreadable. */
export async function seedDamagedPlant(services: StoreServices): Promise<void> {
  const profiles = [1, 2].map((number) =>
    buildProfile({
      id: `press-${number}`,
      name: `Press ${number}`,
      idealCycleSec: 30,
      captureDelayMin: 8 * 60,
    }),
  );
  const store = await seedHistory(services, { profiles, dayCount: 20 });
  const yesterday = addDays(toLocalDay(services.clock.getNowMs()), -1);
  const month = yesterday.slice(0, 7);
  await services.openStorage(store.state.getState().databaseName).setMany({
    [getPeriodKey("day", "press-2", yesterday)]: "{",
    [getPeriodKey("summary", "press-2", month)]: "{",
    [getPeriodKey("monthTotals", "press-2", month)]: "{",
  });
}
