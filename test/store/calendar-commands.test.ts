import type { ExtraShift } from "@/domain/calendar";
import { addClosure, type ClosureInput, removeClosure } from "@/store/closure-commands";
import { addExtraShift, removeExtraShift } from "@/store/extra-shift-commands";
import { clearIntervalEntry } from "@/store/interval-commands";
import { createMachine } from "@/store/machine-commands";

import { buildMachineSetup, buildShift, MACHINE_ID } from "../support/builders";
import { getLossMinByStart, listSpans, listStoredKeys } from "../support/stored-data";
import { addBreakdown } from "../support/test-breakdowns";
import {
  captureInterval,
  getDayRecord,
  getInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
} from "../support/test-store";

const DAY = "2027-01-12";
const SIX = "2027-01-12 06:00";

/** Two intervals a day: 06:00–10:00 and 10:00–14:00. */
function startStore(): Promise<TestStore> {
  return startStoreWithMachine({ intervalMin: 240 });
}

async function listStatuses(
  { store }: TestStore,
  day = DAY,
  machineId?: string,
): Promise<string[]> {
  return (await getDayRecord(store, day, machineId)).intervals.map(({ status }) => status);
}

describe("closures", () => {
  const HOLIDAY: ClosureInput = {
    id: "holiday",
    machineId: MACHINE_ID,
    firstDay: DAY,
    lastDay: DAY,
    shiftName: null,
    note: "",
  };

  test("a closure switches off uncaptured intervals and keeps captured ones", async () => {
    const testStore = await startStore();
    await captureInterval(testStore.store, SIX);

    await addClosure(testStore.store, HOLIDAY);

    expect(await listStatuses(testStore)).toEqual(["captured", "planned_off"]);
  });

  test("a closure applies to the days of its range when they are generated", async () => {
    const testStore = await startStore();
    await addClosure(testStore.store, { ...HOLIDAY, lastDay: "2027-01-14" });

    await moveClock(testStore, "2027-01-15T05:00:00+01:00");

    expect(await listStatuses(testStore, "2027-01-14")).toEqual(["planned_off", "planned_off"]);
    expect(await listStatuses(testStore, "2027-01-15")).toEqual(["due", "due"]);
  });

  test("a closure of one shift leaves the other shift alone", async () => {
    const late = buildShift({ id: "late", name: "Late shift", start: "14:00", end: "22:00" });
    const shifts = [buildShift(), late];
    const testStore = await startStoreWithMachine({ intervalMin: 480, shifts });

    await addClosure(testStore.store, { ...HOLIDAY, shiftName: "Late shift" });

    expect(await listStatuses(testStore)).toEqual(["due", "planned_off"]);
  });

  test.each([
    [MACHINE_ID, "due"],
    [null, "planned_off"],
  ])("a closure with machineId %s makes another machine %s", async (machineId, status) => {
    const testStore = await startStore();
    await createMachine(testStore.store, buildMachineSetup({ id: "mill", intervalMin: 480 }));

    await addClosure(testStore.store, { ...HOLIDAY, machineId });

    expect(await listStatuses(testStore, DAY, "mill")).toEqual([status]);
  });

  test.each([
    ["reversedRange", { lastDay: "2027-01-11" }],
    ["rangeTooLong", { lastDay: "2027-12-31" }],
    ["invalidDate", { firstDay: "2026-02-30" }],
    ["notFound", { shiftName: "Unknown" }],
    ["notFound", { machineId: "unknown" }],
  ])("addClosure returns %s for %j and stores nothing", async (code, overrides) => {
    const { store, services } = await startStore();

    const result = await addClosure(store, { ...HOLIDAY, ...overrides });

    expect(result).toMatchObject({ failure: { code } });
    expect(listStoredKeys(services, "calendar")).toEqual([]);
  });

  test("removeClosure restores the breakdown minutes", async () => {
    const testStore = await startStore();
    await addBreakdown(testStore, SIX, 20);
    await addClosure(testStore.store, HOLIDAY);

    await removeClosure(testStore.store, "holiday");

    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 20 });
  });

  test("removeClosure keeps an interval that the operator switched off", async () => {
    const testStore = await startStore();
    await captureInterval(testStore.store, SIX, { isPlannedOff: true });
    await addClosure(testStore.store, HOLIDAY);

    await removeClosure(testStore.store, "holiday");

    expect(await listStatuses(testStore)).toEqual(["planned_off", "due"]);
  });

  test("removeClosure keeps the intervals that a second closure covers", async () => {
    const testStore = await startStore();
    await addClosure(testStore.store, HOLIDAY);
    await addClosure(testStore.store, { ...HOLIDAY, id: "second" });

    await removeClosure(testStore.store, "holiday");

    expect(await listStatuses(testStore)).toEqual(["planned_off", "planned_off"]);
  });

  test("an interval whose entry is discarded follows the closure of its day", async () => {
    const testStore = await startStore();
    await captureInterval(testStore.store, SIX);
    await addClosure(testStore.store, HOLIDAY);

    await clearIntervalEntry(testStore.store, await getInterval(testStore.store, SIX));

    expect(await listStatuses(testStore)).toEqual(["planned_off", "planned_off"]);
  });
});

describe("extra shifts", () => {
  const OVERTIME: ExtraShift = {
    id: "overtime",
    machineId: MACHINE_ID,
    productionDay: DAY,
    name: "Overtime",
    start: "14:00",
    end: "20:00",
  };

  test.each([
    ["today", DAY],
    ["a later day", "2027-01-16"],
  ])("an extra shift adds intervals to %s", async (_, productionDay) => {
    const testStore = await startStore();

    await addExtraShift(testStore.store, { ...OVERTIME, productionDay });
    await moveClock(testStore, "2027-01-17T05:00:00+01:00");

    const spans = await listSpans(testStore, productionDay);
    expect(spans.slice(2)).toEqual(["14:00-18:00", "18:00-20:00"]);
  });

  test("an extra shift gets the minutes of an earlier breakdown", async () => {
    const testStore = await startStore();
    await addBreakdown(testStore, "2027-01-12 13:50", 30);

    await addExtraShift(testStore.store, OVERTIME);

    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "10:00": 10, "14:00": 20 });
  });

  test.each([
    ["today's shift", { start: "13:00" }],
    ["tomorrow's shift", { start: "22:00", end: "06:30" }],
    ["the shift of a later day", { productionDay: "2027-02-01", start: "13:00" }],
  ])("addExtraShift refuses an overlap with %s", async (_, overrides) => {
    const { store } = await startStore();

    const result = await addExtraShift(store, { ...OVERTIME, ...overrides });

    expect(result).toMatchObject({
      failure: { code: "extraShiftOverlaps", machineName: "Press 1", shiftName: "Early shift" },
    });
  });

  test.each([
    ["name", { name: " " }],
    ["start", { start: "25:00" }],
    ["productionDay", { productionDay: "2027-02-30" }],
  ])("addExtraShift refuses an invalid %s", async (field, overrides) => {
    const { store } = await startStore();

    expect(await addExtraShift(store, { ...OVERTIME, ...overrides })).toMatchObject({
      failure: { field },
    });
  });

  test("removeExtraShift keeps the captured intervals", async () => {
    const testStore = await startStore();
    await addExtraShift(testStore.store, OVERTIME);
    await moveClock(testStore, "2027-01-12T21:00:00+01:00");
    await captureInterval(testStore.store, "2027-01-12 14:00");

    await removeExtraShift(testStore.store, "overtime");

    expect(await listStatuses(testStore)).toEqual(["due", "due", "captured"]);
  });

  test("removing the night shift that is running starts the next production day", async () => {
    const testStore = await startStore();
    await addExtraShift(testStore.store, { ...OVERTIME, start: "22:00", end: "04:00" });
    await moveClock(testStore, "2027-01-13T01:00:00+01:00");

    await removeExtraShift(testStore.store, "overtime");

    const machineState = testStore.store.state.getState().machineStateById[MACHINE_ID];
    expect(machineState?.currentRecord?.productionDay).toBe("2027-01-13");
  });
});
