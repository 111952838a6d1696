import { fireEvent, screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";
import { createMachine } from "@/store/machine-commands";

import { buildBreakdownInput, buildMachineSetup } from "../../support/builders";
import type { FakeServices } from "../../support/fake-services";
import { flushUpdates, renderApp } from "../../support/render-app";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  unwrapResult,
} from "../../support/test-store";

/** The plant reads 62.5% on Monday 11 January, with one breakdown, and 87.5% today. */
async function createPlant(): Promise<FakeServices> {
  const testStore = await startStoreWithMachine({ now: "2027-01-11T15:00:00+01:00" });
  const { store, services } = testStore;
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe", name: "Lathe" })));
  const breakdown = buildBreakdownInput({
    startMs: Date.parse("2027-01-11T06:30:00+01:00"),
    comment: "Belt torn",
  });
  unwrapResult(await saveBreakdown(store, breakdown, { isNew: true }));
  await captureInterval(store, "2027-01-11 06:00", { goodPcs: 60 });
  await captureInterval(store, "2027-01-11 06:00", { goodPcs: 90 }, "lathe");
  await moveClock(testStore, "2027-01-12T11:20:00+01:00");
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 150 });
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 90 }, "lathe");
  return services;
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
  await flushUpdates();
}

test("the machine list has no plant tiles with one machine", async () => {
  const { services } = await startStoreWithMachine();

  await renderApp({ services });

  expect(screen.queryByText("Open actions")).toBeNull();
});

test("the OEE tile opens the plant's day with the same figure", async () => {
  await renderApp({ services: await createPlant() });

  await pressButton("OEE today, 87.5%, +25.0 pts, 2 of 10 intervals");

  expect(
    await screen.findByLabelText("OEE, 87.5%, +25.0 pts, 62.5% the day before"),
  ).toBeOnTheScreen();
});

test("a ranking row opens its machine with the same OEE", async () => {
  await renderApp({ services: await createPlant(), url: "/evaluation?periodKind=day" });

  await pressButton("Lathe, 15 min lost, OEE 75.0%");

  expect(screen.getByLabelText(/^OEE, 75\.0%/)).toBeOnTheScreen();
});

test("a grid cell opens its machine on its day", async () => {
  const app = await renderApp({ services: await createPlant(), url: "/evaluation" });

  await pressButton(/^Lathe, Mon 11 Jan, OEE 75\.0%/);

  expect(app.getSearchParams()).toMatchObject({
    machineId: "lathe",
    periodKind: "day",
    day: "2027-01-11",
  });
});

test("a machine in a shift's sheet opens with that shift", async () => {
  const app = await renderApp({ services: await createPlant(), url: "/evaluation" });

  await pressButton(/^Early shift, /);
  await pressButton(/^Lathe, 30 min lost/);

  expect(app.getSearchParams()).toMatchObject({ machineId: "lathe", shiftName: "Early shift" });
});

test("one tap shows the last finished day with its losses and breakdowns", async () => {
  await renderApp({ services: await createPlant(), url: "/evaluation" });

  await pressButton("Last production day");

  expect(screen.getByText("Mon 11 Jan 2027")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Material jam, Press 1, 20 min")).toBeOnTheScreen();
  expect(await screen.findByText("Belt torn")).toBeOnTheScreen();
});

test("choosing a machine on the tab keeps the period", async () => {
  await renderApp({
    services: await createPlant(),
    url: "/evaluation?periodKind=day&day=2027-01-11",
  });

  await pressButton("Machine, All machines");
  fireEvent.press(screen.getByRole("radio", { name: "Press 1" }));

  expect(await screen.findByLabelText(/^OEE, 50\.0%/)).toBeOnTheScreen();
});

test("an unreadable record is named as left out", async () => {
  const services = await createPlant();
  services.openStorage("taktlog-a").values.set("day:lathe:2027-01-11", "{");

  await renderApp({ services, url: "/evaluation?periodKind=day&day=2027-01-11" });

  expect(
    await screen.findByText(/^Left out of the plant figures.*: Lathe \(11 Jan 2027\)$/),
  ).toBeOnTheScreen();
});
