import { fireEvent, screen } from "@testing-library/react-native";

import { archiveMachine } from "@/store/machine-commands";

import { MACHINE_ID } from "../../support/builders";
import { confirmDateTime, flushUpdates, renderApp } from "../../support/render-app";
import { addBreakdown } from "../../support/test-breakdowns";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

const URL = "/machines/press-1/evaluation";

/** 50.0% on Monday 11 January and 75.0% on Tuesday, which is today. */
async function startStoreWithTwoDays(): Promise<TestStore> {
  const testStore = await startStoreWithMachine({ now: "2027-01-11T15:00:00+01:00" });
  await captureInterval(testStore.store, "2027-01-11 06:00", { goodPcs: 60 });
  await moveClock(testStore, "2027-01-12T11:20:00+01:00");
  await captureInterval(testStore.store, "2027-01-12 06:00", { stepperMinByReasonId: { jam: 15 } });
  return testStore;
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

test("the OEE tile shows the change against the previous period", async () => {
  const { services } = await startStoreWithTwoDays();

  await renderApp({ services, url: `${URL}?periodKind=day` });

  expect(
    await screen.findByLabelText("OEE, 75.0%, +25.0 pts, 50.0% the day before"),
  ).toBeOnTheScreen();
});

test("a step hides the figures until those of the new period are read", async () => {
  const { services } = await startStoreWithTwoDays();
  await renderApp({ services, url: `${URL}?periodKind=day` });

  fireEvent.press(screen.getByRole("button", { name: "Previous period" }));

  expect(screen.getByText("Mon 11 Jan 2027")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^OEE, /)).toBeNull();
  expect(await screen.findByLabelText(/^OEE, 50\.0%/)).toBeOnTheScreen();
});

test("a jump to a date without data shows the empty state", async () => {
  const { services } = await startStoreWithTwoDays();
  await renderApp({ services, url: URL });

  await pressButton("11–17 Jan 2027");
  await confirmDateTime("2026-06-03T12:00:00+02:00");

  expect(screen.getByText("No captured data in this period")).toBeOnTheScreen();
});

test("Today returns to the current period", async () => {
  const { services } = await startStoreWithTwoDays();
  await renderApp({ services, url: `${URL}?day=2026-06-03` });

  await pressButton("Today");

  expect(screen.getByText("11–17 Jan 2027")).toBeOnTheScreen();
});

test("bars lead from the year through month, day and hour to the interval", async () => {
  const { services } = await startStoreWithTwoDays();
  const app = await renderApp({ services, url: `${URL}?periodKind=year` });

  await pressButton(/^January 2027, OEE/);
  await pressButton("Show this month by day");
  await pressButton(/^Mon 11 Jan, OEE/);
  await pressButton("Show this day by hour");
  await pressButton(/^06:00–07:00, OEE/);
  await pressButton("06:00–07:00, Captured, 60 good");

  expect(app.getPathname()).toBe("/machines/press-1/capture");
});

test("Create action opens the form with the machine and the reason", async () => {
  const { services } = await startStoreWithTwoDays();
  const app = await renderApp({ services, url: `${URL}?view=pareto` });

  await pressButton("Material jam, 15 min, 100% cumulative");
  await pressButton("Create action");

  expect(app.getPathnameWithParams()).toBe("/actions/new?machineId=press-1&reasonId=jam");
});

test("a machine without products has no product filter", async () => {
  const { services } = await startStoreWithTwoDays();

  await renderApp({ services, url: URL });

  expect(screen.queryByRole("button", { name: /^Product/ })).toBeNull();
});

test("the tab evaluates an archived machine", async () => {
  const { store, services } = await startStoreWithTwoDays();
  unwrapResult(await archiveMachine(store, MACHINE_ID));

  await renderApp({ services, url: "/evaluation" });

  expect(await screen.findByLabelText(/^OEE, 62\.5%/)).toBeOnTheScreen();
});

test("a failed read can be retried", async () => {
  const { services } = await startStoreWithTwoDays();
  services.io.failWhen(({ keys }) => keys.some((key) => key.startsWith("monthTotals:")));
  await renderApp({ services, url: `${URL}?periodKind=year` });
  services.io.clearFailures();

  await pressButton("Try again");

  expect(screen.getByLabelText(/^OEE, 62\.5%/)).toBeOnTheScreen();
});

test("the Pareto says that it lacks the pending minutes of an ongoing breakdown", async () => {
  const testStore = await startStoreWithTwoDays();
  await addBreakdown(testStore, "2027-01-12 10:20", null);

  await renderApp({ services: testStore.services, url: `${URL}?view=pareto` });

  expect(await screen.findByText(/counts only in captured intervals/)).toBeOnTheScreen();
});
