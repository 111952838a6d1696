import { createMachine } from "@/store/machine-commands";

import { buildMachineSetup } from "../support/builders";
import { getStoredTexts } from "../support/stored-data";
import { startStoreWithMachine, startTestStore } from "../support/test-store";

test("the first write stores schemaVersion in the same transaction", async () => {
  const { services } = await startStoreWithMachine();

  const writes = services.io.calls.filter(({ operation }) => operation === "setMany");

  expect(writes).toMatchObject([{ keys: expect.arrayContaining(["machines", "schemaVersion"]) }]);
  expect(getStoredTexts(services).get("schemaVersion")).toBe("1");
});

test("data from a newer version is refused and left unchanged", async () => {
  const { services } = await startStoreWithMachine();
  getStoredTexts(services).set("schemaVersion", "2");
  const textsBefore = new Map(getStoredTexts(services));
  services.clock.setNow("2027-01-14T08:00:00+01:00");

  const { store } = await startTestStore(services);
  await createMachine(store, buildMachineSetup({ id: "mill" }));

  expect(store.state.getState().startFailure).toEqual({ code: "newerDataVersion" });
  expect(getStoredTexts(services)).toEqual(textsBefore);
});
