import { screen } from "@testing-library/react-native";

import { saveAction } from "@/store/action-commands";

import { buildReason, MACHINE_ID } from "../../support/builders";
import { renderApp } from "../../support/render-app";
import {
  captureInterval,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";
import { loadStoredState, pressButton } from "./form-actions";

const url = `/machines/${MACHINE_ID}/setup`;

async function startStoreWithUsedReason(): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, "2027-01-12 06:00", { stepperMinByReasonId: { jam: 5 } });
  return testStore;
}

test("deleting an unused reason removes it", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });

  await pressButton("Material jam");
  await pressButton("Delete");
  await pressButton("Save");

  const { lossReasons } = await loadStoredState(services);
  expect(lossReasons.map(({ id }) => id)).toEqual(["changeover", "slow", "startup"]);
});

test("deleting a used reason makes it inactive", async () => {
  const { services } = await startStoreWithUsedReason();
  await renderApp({ services, url });

  await pressButton("Material jam");
  await pressButton("Delete");
  await pressButton("Save");

  const { lossReasons } = await loadStoredState(services);
  expect(lossReasons[0]).toMatchObject({ id: "jam", active: false });
});

test("the category of a used reason is locked", async () => {
  const { services } = await startStoreWithUsedReason();
  await renderApp({ services, url });

  await pressButton("Material jam");

  expect(screen.getByText(/its category stays as it is/)).toBeOnTheScreen();
});

test("deleting a reason that an action is measuring warns first", async () => {
  const { store, services } = await startStoreWithMachine();
  const action = {
    id: "action-1",
    machineId: MACHINE_ID,
    reasonId: "jam",
    title: "Replace the guide",
    description: "",
    owner: "",
    dueDate: "2027-01-12",
    progressPct: 100,
    status: "done",
  } as const;
  unwrapResult(await saveAction(store, action, { isNew: true }));
  await renderApp({ services, url });

  await pressButton("Material jam");
  await pressButton("Delete");

  expect(screen.getByText(/“Replace the guide” will read as −100%/)).toBeOnTheScreen();
});

test("an inactive reason can be reactivated", async () => {
  const { services } = await startStoreWithMachine({ reasons: [buildReason({ active: false })] });
  await renderApp({ services, url });

  await pressButton("Material jam");
  await pressButton("Reactivate");
  await pressButton("Save");

  expect((await loadStoredState(services)).lossReasons).toMatchObject([{ active: true }]);
});

test("a confirmed deletion returns to the empty machine list", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });

  await pressButton(/^Delete machine/);
  await pressButton("Delete");

  expect(await screen.findByText("Add your first machine")).toBeOnTheScreen();
});

test("a cancelled deletion keeps the machine", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });

  await pressButton(/^Delete machine/);
  await pressButton("Cancel");

  expect((await loadStoredState(services)).machines).toHaveLength(1);
});

test("an unknown machine id shows no form", async () => {
  await renderApp({ url: "/machines/unknown/setup" });

  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  expect(screen.getByRole("heading", { name: "Taktlog" })).toBeOnTheScreen();
});
