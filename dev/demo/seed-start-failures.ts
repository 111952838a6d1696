import { SCHEMA_VERSION } from "@/storage/schema-version";
import type { StoreServices } from "@/store/app-store";

import { buildProfile } from "./machine-profile";
import { seedHistory } from "./seed-history";

async function seedWithValues(
  services: StoreServices,
  values: Record<string, string>,
): Promise<void> {
  const profiles = [buildProfile({ id: "press-1", name: "Press 1", idealCycleSec: 30 })];
  const store = await seedHistory(services, { profiles, dayCount: 20 });
  await services.openStorage(store.state.getState().databaseName).setMany(values);
}

export function seedUnreadableMachines(services: StoreServices): Promise<void> {
  return seedWithValues(services, { machines: "{" });
}

export function seedNewerVersion(services: StoreServices): Promise<void> {
  return seedWithValues(services, { schemaVersion: String(SCHEMA_VERSION + 1) });
}
