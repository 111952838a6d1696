import type { Interval } from "@/domain/day-record";
import type { Result } from "@/domain/failure";
import { mergeIntervals, splitInterval, undoSplit } from "@/store/interval-commands";
import { saveMachineSetup } from "@/store/machine-commands";

import { buildMachineSetup, buildShift, MACHINE_ID } from "../support/builders";
import { getLossMinByStart, listSpans } from "../support/stored-data";
import { addBreakdown, toLocalMs } from "../support/test-breakdowns";
import {
  captureInterval,
  getDayRecord,
  getInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

const DAY = "2027-01-12";
const SIX = "2027-01-12 06:00";

type Replacement = Result<readonly Interval[]>;

async function splitFirstInterval({ store }: TestStore, time: string): Promise<Replacement> {
  return splitInterval(store, await getInterval(store, SIX), toLocalMs(`${DAY} ${time}`));
}

async function mergeByStart({ store }: TestStore, times: string[]): Promise<Replacement> {
  const intervals = await Promise.all(times.map((time) => getInterval(store, `${DAY} ${time}`)));
  const ids = intervals.map(({ id }) => id);
  return mergeIntervals(store, { machineId: MACHINE_ID, productionDay: DAY }, ids);
}

describe("splitInterval", () => {
  test("divides plannedMin and the breakdown minutes", async () => {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2027-01-12 06:10", 30);

    const result = await splitFirstInterval(testStore, "06:25");

    expect(result).toMatchObject({ value: [{ plannedMin: 25 }, { plannedMin: 35 }] });
    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 15, "06:25": 15 });
  });

  test.each(["05:30", "06:00", "07:00", "invalid"])("refuses the time %s", async (time) => {
    const result = await splitFirstInterval(await startStoreWithMachine(), time);

    expect(result).toMatchObject({ failure: { code: "splitOutsideInterval" } });
  });

  test("refuses a part that lies wholly in a break", async () => {
    const shifts = [buildShift({ breaks: [{ start: "06:30", end: "07:00" }] })];

    const result = await splitFirstInterval(await startStoreWithMachine({ shifts }), "06:40");

    expect(result).toMatchObject({ failure: { code: "splitPartWithoutPlannedTime" } });
  });

  test("refuses a captured interval", async () => {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, SIX);

    const result = await splitFirstInterval(testStore, "06:30");

    expect(result).toMatchObject({ failure: { code: "intervalHasEntry" } });
  });
});

describe("undoSplit", () => {
  test.each(["06:00", "06:25"])("restores the record from the part at %s", async (time) => {
    const testStore = await startStoreWithMachine();
    const { store } = testStore;
    await addBreakdown(testStore, "2027-01-12 06:10", 30);
    const original = await getDayRecord(store, DAY);
    await splitFirstInterval(testStore, "06:25");

    await undoSplit(store, await getInterval(store, `${DAY} ${time}`));

    expect(await getDayRecord(store, DAY)).toEqual(original);
  });

  test("refuses a split with a captured part", async () => {
    const testStore = await startStoreWithMachine();
    const { store } = testStore;
    await splitFirstInterval(testStore, "06:25");
    await captureInterval(store, "2027-01-12 06:25");

    const result = await undoSplit(store, await getInterval(store, SIX));

    expect(result).toMatchObject({ failure: { code: "intervalHasEntry" } });
  });
});

describe("mergeIntervals", () => {
  test("joins the breakdown minutes", async () => {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2027-01-12 06:30", 100);

    await mergeByStart(testStore, ["06:00", "07:00", "08:00"]);

    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 100 });
  });

  test("keeps a break between two intervals out of plannedMin", async () => {
    const shifts = [buildShift({ breaks: [{ start: "07:00", end: "08:15" }] })];

    const result = await mergeByStart(await startStoreWithMachine({ shifts }), ["06:00", "08:00"]);

    expect(result).toMatchObject({
      value: [{ end: "2027-01-12T09:00:00+01:00", plannedMin: 105 }],
    });
  });

  test.each([
    ["a single interval", ["06:00"]],
    ["intervals with another between them", ["06:00", "08:00"]],
    ["intervals of two shifts", ["08:00", "09:00"]],
  ])("refuses %s", async (_, times) => {
    const shifts = [
      buildShift({ end: "09:00" }),
      buildShift({ id: "day", name: "Day shift", start: "09:00" }),
    ];

    const result = await mergeByStart(await startStoreWithMachine({ shifts }), times);

    expect(result).toMatchObject({ failure: { code: "intervalsNotConsecutive" } });
  });

  test("refuses a captured interval", async () => {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, "2027-01-12 07:00");

    const result = await mergeByStart(testStore, ["06:00", "07:00"]);

    expect(result).toMatchObject({ failure: { code: "intervalHasEntry" } });
  });

  test("refuses intervals that enclose an interval of another production day", async () => {
    const shifts = [buildShift({ start: "23:00", end: "08:00" })];
    const testStore = await startStoreWithMachine({ now: "2027-01-11T12:00:00+01:00", shifts });
    await moveClock(testStore, "2027-01-12T07:10:00+01:00");
    await captureInterval(testStore.store, "2027-01-11 07:00");
    const setup = buildMachineSetup({ shifts: [buildShift({ end: "09:00", weekdays: [2] })] });
    unwrapResult(await saveMachineSetup(testStore.store, setup));
    await moveClock(testStore, "2027-01-12T09:10:00+01:00");

    const result = await mergeByStart(testStore, ["06:00", "08:00"]);

    expect(result).toMatchObject({ failure: { code: "intervalsNotConsecutive" } });
    expect(await listSpans(testStore, DAY)).toEqual(["06:00-07:00", "08:00-09:00"]);
  });
});
