import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createMachine } from "@/store/machine-commands";

import { buildMachineSetup } from "../../support/builders";
import type { FakeServices } from "../../support/fake-services";
import { flushUpdates, renderApp } from "../../support/render-app";
import { captureInterval, startStoreWithMachine, unwrapResult } from "../../support/test-store";

/** Nine machines, one more than a single query reads. */
async function createPlant(): Promise<FakeServices> {
  const { store, services } = await startStoreWithMachine();
  for (let index = 0; index < 8; index += 1) {
    unwrapResult(await createMachine(store, buildMachineSetup({ id: `machine-${index}` })));
  }
  await captureInterval(store, "2027-01-12 06:00");
  return services;
}

test("a large plant shows how many machines have been read", async () => {
  await renderApp({ services: await createPlant(), url: "/evaluation" });
  await screen.findByText("Machines by lost time");

  // The timer between two queries stays pending, because the timers are not advanced.
  await act(async () => router.setParams({ periodKind: "month" }));

  expect(screen.getByText("Reading machines: 8 of 9")).toBeOnTheScreen();
  await flushUpdates();
});
