import { screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";
import { createMachine } from "@/store/machine-commands";

import { buildBreakdownInput, buildMachineSetup, buildShift } from "../../support/builders";
import { advanceTime, renderApp } from "../../support/render-app";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  unwrapResult,
} from "../../support/test-store";
import { pressButton } from "../setup/form-actions";

test("a card shows today's OEE and the due count", async () => {
  const { store, services } = await startStoreWithMachine();
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 90 });

  await renderApp({ services });

  expect(
    screen.getByRole("button", { name: "Press 1, OEE today 75.0%, Early shift, 4 due" }),
  ).toBeOnTheScreen();
});

test("the due count follows the clock", async () => {
  const { services } = await startStoreWithMachine({ now: "2027-01-12T06:59:00+01:00" });
  await renderApp({ services });

  await advanceTime(services, 61_000);

  expect(screen.getByText("1 due")).toBeOnTheScreen();
});

test("the time of an ongoing breakdown follows the clock", async () => {
  const { store, services } = await startStoreWithMachine();
  const startMs = Date.parse("2027-01-12T10:33:00+01:00");
  const breakdown = buildBreakdownInput({ startMs, durationMin: null });
  unwrapResult(await saveBreakdown(store, breakdown, { isNew: true }));
  await renderApp({ services });

  await advanceTime(services, 61_000);

  expect(screen.getByText(/^Stopped 48\smin$/)).toBeOnTheScreen();
});

test("a card without a capture today shows yesterday's OEE", async () => {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, "2027-01-12 06:00", { goodPcs: 90 });
  await moveClock(testStore, "2027-01-13T05:00:00+01:00");

  await renderApp({ services: testStore.services });

  expect(await screen.findByText("Yesterday: 75.0%")).toBeOnTheScreen();
});

test("after a weekend, a card shows the OEE of the last captured day", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-29T11:20:00+01:00" });
  await captureInterval(testStore.store, "2027-01-29 06:00", { goodPcs: 90 });
  await moveClock(testStore, "2027-02-01T05:00:00+01:00");

  await renderApp({ services: testStore.services });

  expect(await screen.findByText("Fri 29 Jan: 75.0%")).toBeOnTheScreen();
});

test("a card names the next shift before it starts", async () => {
  const { services } = await startStoreWithMachine({ now: "2027-01-12T05:00:00+01:00" });

  await renderApp({ services });

  expect(screen.getByText("Early shift at 06:00")).toBeOnTheScreen();
});

test("“Capture N due” opens the plant queue at the oldest interval of all machines", async () => {
  const { store, services } = await startStoreWithMachine();
  const shifts = [buildShift({ id: "lathe-early", start: "05:00" })];
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe", shifts })));
  const app = await renderApp({ services });

  await pressButton("Capture 11 due");

  expect(app.getSearchParams()).toMatchObject({ machineId: "lathe", queue: "plant" });
});

test("the empty list leads to restoring a backup", async () => {
  const app = await renderApp();

  await pressButton("Restore a backup");

  expect(app.getPathname()).toBe("/settings/restore");
});
