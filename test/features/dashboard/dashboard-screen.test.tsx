import { screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";
import { archiveMachine } from "@/store/machine-commands";

import { buildBreakdownInput, buildShift, MACHINE_ID } from "../../support/builders";
import { pressButton, renderDashboard } from "../../support/capture-actions";
import { advanceTime, flushUpdates, renderApp } from "../../support/render-app";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  unwrapResult,
} from "../../support/test-store";

const MINUTE_MS = 60_000;
const TWO_SHIFTS = [
  buildShift(),
  buildShift({ id: "late", name: "Late shift", start: "14:00", end: "22:00" }),
];

test("shows no OEE before the first capture", async () => {
  await renderDashboard(await startStoreWithMachine());

  expect(screen.getByLabelText("OEE this shift, –")).toBeVisible();
  expect(screen.getByText("0 of 5 intervals captured")).toBeVisible();
});

test("an interval becomes due without a tap", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T06:59:00+01:00" });
  await renderDashboard(testStore);

  await advanceTime(testStore.services, MINUTE_MS);

  expect(screen.getByLabelText("06:00–07:00, Due")).toBeVisible();
});

test("moves to the next shift with the clock", async () => {
  const now = "2027-01-12T13:59:00+01:00";
  const testStore = await startStoreWithMachine({ now, shifts: TWO_SHIFTS });
  await renderDashboard(testStore);

  await advanceTime(testStore.services, MINUTE_MS);

  expect(screen.getByText("Late shift")).toBeVisible();
});

test("steps to the previous shift", async () => {
  const now = "2027-01-12T15:00:00+01:00";
  await renderDashboard(await startStoreWithMachine({ now, shifts: TWO_SHIFTS }));

  await pressButton("Previous shift");

  expect(screen.getByText("Early shift")).toBeVisible();
});

test("a selected shift that becomes current leaves an open form alone", async () => {
  const testStore = await startStoreWithMachine({
    now: "2027-01-12T13:59:00+01:00",
    shifts: TWO_SHIFTS,
  });
  await renderDashboard(testStore);
  await pressButton("Next shift");
  await pressButton("Capture 7 due");

  await advanceTime(testStore.services, MINUTE_MS);

  expect(screen.getByRole("heading", { name: "06:00–07:00 · Press 1" })).toBeVisible();
});

test("between shifts it says when the next one starts", async () => {
  await renderDashboard(await startStoreWithMachine({ now: "2027-01-12T16:00:00+01:00" }));

  expect(screen.getByText("Next shift: Tomorrow, 06:00")).toBeVisible();
});

test("leads to due intervals that are older than the last 7 days", async () => {
  const testStore = await startStoreWithMachine();
  await moveClock(testStore, "2027-01-19T08:00:00+01:00");
  await renderDashboard(testStore);

  expect(screen.getByText("8 intervals from more than a week ago are still due.")).toBeVisible();
  await pressButton("Show oldest");

  expect(screen.getByText("Tue 12 Jan · 06:00–14:00")).toBeVisible();
});

test("labels the two intervals of a repeated hour differently", async () => {
  const shifts = [buildShift({ start: "22:00", end: "06:00" })];

  await renderDashboard(await startStoreWithMachine({ now: "2026-10-25T05:30:00+01:00", shifts }));

  expect(screen.getByLabelText(/^02:00–03:00 summer time, /)).toBeVisible();
  expect(screen.getByLabelText(/^02:00–03:00 winter time, /)).toBeVisible();
});

test("a machine without a shift leads to its setup", async () => {
  const app = await renderDashboard(await startStoreWithMachine({ shifts: [] }));

  await pressButton("Open setup");

  expect(app.getPathname()).toBe("/machines/press-1/setup");
});

test("an invalid day in the link shows the current shift", async () => {
  const { services } = await startStoreWithMachine();

  await renderApp({ services, url: "/machines/press-1?productionDay=2027-02-31&shiftId=x" });
  await flushUpdates();

  expect(screen.getByText("Tue 12 Jan")).toBeVisible();
});

test("an archived machine keeps its history and takes no breakdown", async () => {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, "2027-01-12 06:00");
  unwrapResult(await archiveMachine(testStore.store, MACHINE_ID));

  await renderDashboard(testStore);

  expect(screen.getByText("This machine is archived")).toBeVisible();
  expect(screen.getByLabelText("OEE this shift, 75.0%")).toBeVisible();
  expect(screen.queryByLabelText("Breakdown")).toBeNull();
});

test.each([
  ["Breakdown", "/machines/press-1/breakdowns/new"],
  ["Evaluation", "/machines/press-1/evaluation"],
  ["Pareto", "/machines/press-1/evaluation"],
  ["Actions", "/machines/press-1/actions"],
  ["Machine setup", "/machines/press-1/setup"],
])("%s opens %s", async (label, pathname) => {
  const app = await renderDashboard(await startStoreWithMachine(), "phone");

  await pressButton(label);

  expect(app.getPathname()).toBe(pathname);
});

test("shows the pending minutes of an ongoing breakdown", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T07:10:00+01:00" });
  const input = buildBreakdownInput({ durationMin: null });
  unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));

  await renderDashboard(testStore);

  expect(screen.getByLabelText("06:00–07:00, Due for 10 min, Material jam 30 min")).toBeVisible();
  expect(screen.getByLabelText("Stopped since 06:30, Material jam, 40 min")).toBeVisible();
});

test("4 h at 75% and 4 h down read 37.5% once the filled intervals are confirmed", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T14:05:00+01:00" });
  for (const time of ["06:00", "07:00", "08:00", "09:00"]) {
    await captureInterval(testStore.store, `2027-01-12 ${time}`);
  }
  const startMs = Date.parse("2027-01-12T10:00:00+01:00");
  const input = buildBreakdownInput({ startMs, durationMin: 240 });
  unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));
  await renderDashboard(testStore);

  await pressButton("Confirm 0 pieces");
  await pressButton("Confirm");

  expect(screen.getByLabelText("OEE this shift, 37.5%")).toBeVisible();
});

describe("handover", () => {
  async function renderLateShift() {
    const now = "2027-01-12T14:05:00+01:00";
    const testStore = await startStoreWithMachine({ now, shifts: TWO_SHIFTS });
    await captureInterval(testStore.store, "2027-01-12 07:00", { note: "Feeder rattles" });
    const input = buildBreakdownInput({ comment: "Coil jammed" });
    unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));
    await renderDashboard(testStore);
  }

  test("summarizes the previous shift", async () => {
    await renderLateShift();

    expect(screen.getByText("OEE 75.0% · 1 note · 1 breakdown · 7 not captured")).toBeVisible();
  });

  test("opens the notes and breakdowns of the previous shift", async () => {
    await renderLateShift();

    await pressButton(/^Handover from Early shift/);

    expect(screen.getByText("Feeder rattles")).toBeOnTheScreen();
    expect(screen.getByText("Coil jammed")).toBeOnTheScreen();
  });
});
