import type { MachineSetup } from "@/domain/machine-setup";
import { saveMachineSetup } from "@/store/machine-commands";

import { buildMachineSetup, buildShift, MACHINE_ID } from "../support/builders";
import { countDueIntervals, listSpans, listStoredDays } from "../support/stored-data";
import { readMonthTotals } from "../support/stored-figures";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

const NIGHT_SHIFT = buildShift({ id: "night", name: "Night shift", start: "22:00", end: "06:00" });

function getProductionDay({ store }: TestStore): string | undefined {
  return store.state.getState().machineStateById[MACHINE_ID]?.productionDay;
}

async function changeSetup({ store }: TestStore, changes: Partial<MachineSetup>): Promise<void> {
  unwrapResult(await saveMachineSetup(store, buildMachineSetup(changes)));
}

test("a machine created at 08:05 has two due intervals", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T08:05:00+01:00" });

  expect(countDueIntervals(testStore)).toBe(2);
});

test("an interval becomes due exactly at its end", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T06:59:59+01:00" });
  const countBefore = countDueIntervals(testStore);

  await moveClock(testStore, "2027-01-12T07:00:00+01:00");

  expect([countBefore, countDueIntervals(testStore)]).toEqual([0, 1]);
});

test("the production day is the calendar date while no shift is running", async () => {
  const testStore = await startStoreWithMachine();

  await moveClock(testStore, "2027-01-13T03:00:00+01:00");

  expect(getProductionDay(testStore)).toBe("2027-01-13");
});

test("a machine created after midnight gets the night shift that is running", async () => {
  const now = "2027-01-12T01:55:00+01:00";

  const testStore = await startStoreWithMachine({ now, shifts: [NIGHT_SHIFT] });

  expect([getProductionDay(testStore), countDueIntervals(testStore)]).toEqual(["2027-01-11", 3]);
});

test("the production day changes when the night shift ends", async () => {
  const testStore = await startStoreWithMachine({ shifts: [NIGHT_SHIFT] });

  await moveClock(testStore, "2027-01-13T06:00:00+01:00");

  expect(getProductionDay(testStore)).toBe("2027-01-13");
});

test("a night shift counts in the month in which it starts", async () => {
  const now = "2027-01-31T12:00:00+01:00";
  const testStore = await startStoreWithMachine({ now, shifts: [NIGHT_SHIFT] });
  await moveClock(testStore, "2027-02-01T07:00:00+01:00");

  for (const hour of ["22", "23", "00", "01", "02", "03", "04", "05"]) {
    await captureInterval(testStore.store, `2027-01-31 ${hour}:00`, { goodPcs: 100 });
  }

  expect((await readMonthTotals(testStore, "2027-01")).goodPcs).toBe(800);
  expect((await readMonthTotals(testStore, "2027-02")).goodPcs).toBe(0);
});

test("a start generates at most 31 missed days", async () => {
  const { services } = await startStoreWithMachine();
  services.clock.setNow("2027-04-01T05:00:00+02:00");

  await startTestStore(services);

  const days = listStoredDays(services);
  expect([days.length, days[0], days[1]]).toEqual([33, "2027-01-12", "2027-03-01"]);
});

test("due intervals before the last 7 production days are counted separately", async () => {
  const testStore = await startStoreWithMachine();

  await moveClock(testStore, "2027-01-20T15:00:00+01:00");

  const machineState = testStore.store.state.getState().machineStateById[MACHINE_ID];
  expect([countDueIntervals(testStore), machineState?.olderDueCount]).toEqual([56, 16]);
});

test("a changed intervalMin fits new intervals around the captured ones", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T09:10:00+01:00" });
  for (const hour of ["06", "07", "08"]) {
    await captureInterval(testStore.store, `2027-01-12 ${hour}:00`);
  }

  await changeSetup(testStore, { intervalMin: 120 });

  expect(await listSpans(testStore, "2027-01-12")).toEqual([
    "06:00-07:00",
    "07:00-08:00",
    "08:00-09:00",
    "09:00-10:00",
    "10:00-12:00",
    "12:00-14:00",
  ]);
});

test("a changed intervalMin leaves an earlier day alone, even one that was missed", async () => {
  const testStore = await startStoreWithMachine();
  testStore.services.clock.setNow("2027-01-14T09:00:00+01:00");

  await changeSetup(testStore, { intervalMin: 480 });

  expect(await listSpans(testStore, "2027-01-13")).toHaveLength(8);
  expect(await listSpans(testStore, "2027-01-14")).toEqual(["06:00-14:00"]);
});

test("a changed shift keeps a captured interval that it no longer covers", async () => {
  const testStore = await startStoreWithMachine({ intervalMin: 240 });
  await captureInterval(testStore.store, "2027-01-12 06:00");

  await changeSetup(testStore, {
    intervalMin: 240,
    shifts: [buildShift({ start: "12:00", end: "16:00" })],
  });

  expect(await listSpans(testStore, "2027-01-12")).toEqual(["06:00-10:00", "12:00-16:00"]);
});
