import type { StoreServices } from "@/store/app-store";
import { archiveMachine, createMachine } from "@/store/machine-commands";

import { buildProfile } from "./machine-profile";
import { assertSuccess, seedHistory } from "./seed-history";

/** The machines "archived", "no-shift" and "no-reason", none of which can be captured. */
export async function seedIncompletePlant(services: StoreServices): Promise<void> {
  const profiles = [buildProfile({ id: "archived", name: "Old press", idealCycleSec: 30 })];
  const store = await seedHistory(services, { profiles, dayCount: 20 });
  assertSuccess(await archiveMachine(store, "archived"));

  const saw = buildProfile({ id: "no-shift", name: "Saw 1", idealCycleSec: 40 });
  assertSuccess(await createMachine(store, { ...saw.setup, shifts: [] }));
  const welder = buildProfile({ id: "no-reason", name: "Welding cell", idealCycleSec: 90 });
  assertSuccess(await createMachine(store, { ...welder.setup, reasons: [] }));
}
