import type { Services } from "@/platform/services";
import { createAppStore } from "@/store/app-store";
import { openStore } from "@/store/lifecycle";
import { savePin } from "@/store/pin-commands";

import { seedDemoPlant } from "./seed-demo-plant";

const DEMO_PIN = "1234";

export async function seedPlantWithPin(services: Services): Promise<void> {
  await seedDemoPlant(services);
  const store = createAppStore(services);
  await openStore(store);
  const result = await savePin(store, DEMO_PIN);
  if (!result.ok) throw new Error(`savePin failed with code "${result.failure.code}"`);
}

export async function seedUnreadablePin(services: Services): Promise<void> {
  await services.openStorage("taktlog-control").setMany({ pin: "{" });
}
