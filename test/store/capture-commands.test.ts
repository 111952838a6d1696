import type { CaptureEntry } from "@/domain/capture";
import type { Result } from "@/domain/failure";
import { saveCapture } from "@/store/capture-commands";
import { saveMachineSetup } from "@/store/machine-commands";

import { buildCaptureEntry, buildMachineSetup, buildReason, buildShift } from "../support/builders";
import { getLossMinByStart } from "../support/stored-data";
import { readMonthPercents, readMonthTotals } from "../support/stored-figures";
import {
  captureInterval,
  getInterval,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

const SIX = "2027-01-12 06:00";
const SEVEN = "2027-01-12 07:00";

async function tryCapture(
  { store }: TestStore,
  entry: Partial<CaptureEntry>,
  start = SIX,
): Promise<Result> {
  return saveCapture(store, await getInterval(store, start), buildCaptureEntry(entry));
}

async function changeCycleSec({ store }: TestStore, idealCycleSec: number): Promise<void> {
  unwrapResult(await saveMachineSetup(store, buildMachineSetup({ idealCycleSec })));
}

describe("figures", () => {
  test.each([
    ["availability", "jam", [83.3, 100, 100, 83.3]],
    ["performance", "slow", [100, 83.3, 100, 83.3]],
    ["quality", "startup", [100, 83.3, 100, 83.3]],
  ])("100 pieces with 10 %s minutes", async (_, reasonId, expected) => {
    const testStore = await startStoreWithMachine();

    await tryCapture(testStore, { goodPcs: 100, stepperMinByReasonId: { [reasonId]: 10 } });

    expect(await readMonthPercents(testStore)).toEqual(expected);
  });

  test.each([
    [10, { goodPcs: 90, scrapPcs: 10 }],
    [5, { goodPcs: 78, scrapPcs: 4, stepperMinByReasonId: { jam: 12, slow: 2 } }],
    [0, { goodPcs: 120, stepperMinByReasonId: { slow: 5 } }],
  ])("unexplainedMin is %d for %j", async (unexplainedMin, entry) => {
    const testStore = await startStoreWithMachine();

    await tryCapture(testStore, entry);

    expect(await readMonthTotals(testStore)).toMatchObject({ unexplainedMin });
  });

  test("a machine without a capture has no figures", async () => {
    expect(await readMonthPercents(await startStoreWithMachine())).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  test("a break does not count as planned time", async () => {
    const shifts = [buildShift({ breaks: [{ start: "09:00", end: "09:30" }] })];
    const testStore = await startStoreWithMachine({ shifts });

    await tryCapture(testStore, { goodPcs: 60 }, "2027-01-12 09:00");

    expect(await readMonthPercents(testStore)).toEqual([100, 100, 100, 100]);
  });

  test("a planned-off interval is excluded", async () => {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, SIX, { goodPcs: 90 });

    await tryCapture(testStore, { isPlannedOff: true, stepperMinByReasonId: { jam: 5 } }, SEVEN);

    expect(await readMonthPercents(testStore)).toEqual([100, 75, 100, 75]);
  });

  test("performance is capped after summing, not per interval", async () => {
    const testStore = await startStoreWithMachine();

    await captureInterval(testStore.store, SIX, { goodPcs: 150 });
    await captureInterval(testStore.store, SEVEN, { goodPcs: 90 });

    expect(await readMonthPercents(testStore)).toEqual([100, 100, 100, 100]);
  });

  test("quality weights each piece by its cycle time", async () => {
    const testStore = await startStoreWithMachine({ idealCycleSec: 1 });
    await captureInterval(testStore.store, SIX, { goodPcs: 3600 });
    await changeCycleSec(testStore, 600);

    await tryCapture(testStore, { goodPcs: 3, scrapPcs: 3 }, SEVEN);

    expect(await readMonthPercents(testStore)).toEqual([100, 100, 75, 75]);
  });

  test("a correction keeps the cycle time of the first capture", async () => {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, SIX, { goodPcs: 80 });
    await changeCycleSec(testStore, 20);

    await tryCapture(testStore, { goodPcs: 90 });

    expect(await readMonthPercents(testStore)).toEqual([100, 75, 100, 75]);
  });

  test("a correction replaces the loss entries", async () => {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, SIX, { stepperMinByReasonId: { jam: 10 } });

    await tryCapture(testStore, { stepperMinByReasonId: { slow: 4 } });

    expect(await getLossMinByStart(testStore, "2027-01-12")).toEqual({ "06:00": 4 });
  });
});

describe("validation", () => {
  test.each([
    [{ goodPcs: -1 }, { field: "goodPcs", code: "outOfRange" }],
    [{ goodPcs: 1_000_001 }, { field: "goodPcs", code: "outOfRange", max: 1_000_000 }],
    [{ scrapPcs: 1.5 }, { field: "scrapPcs", code: "notAnInteger" }],
    [{ scrapPcs: Number.NaN }, { field: "scrapPcs", code: "outOfRange" }],
    [{ stepperMinByReasonId: { jam: -5 } }, { field: "losses", code: "notAnInteger" }],
    [{ stepperMinByReasonId: { unknown: 5 } }, { field: "losses", code: "notFound" }],
    [{ stepperMinByReasonId: { jam: 40, slow: 30 } }, { lossMin: 70, plannedMin: 60 }],
    [{ productId: "unknown" }, { field: "productId", code: "notFound" }],
    [{ note: "x".repeat(1001) }, { field: "note", code: "textTooLong" }],
    [{ goodPcs: 900 }, { code: "pieceCountUnconfirmed", possiblePcs: 120 }],
    [{ goodPcs: 127 }, { code: "pieceCountUnconfirmed", possiblePcs: 120 }],
  ])("saveCapture refuses entry %# with its failure", async (entry, failure) => {
    const testStore = await startStoreWithMachine();

    expect(await tryCapture(testStore, entry)).toMatchObject({ ok: false, failure });
    expect(await getInterval(testStore.store, SIX)).toMatchObject({ status: "due" });
  });

  test.each([
    ["105% of the possible pieces", { goodPcs: 126 }, SIX],
    ["losses equal to plannedMin", { goodPcs: 0, stepperMinByReasonId: { jam: 60 } }, SIX],
    ["an interval that is running", {}, "2027-01-12 11:00"],
  ])("saveCapture accepts %s", async (_, entry, start) => {
    expect(await tryCapture(await startStoreWithMachine(), entry, start)).toMatchObject({
      ok: true,
    });
  });

  test("saveCapture accepts 1,000,000 pieces once they are confirmed", async () => {
    const { store } = await startStoreWithMachine();

    await captureInterval(store, SIX, { goodPcs: 1_000_000 });

    expect(await getInterval(store, SIX)).toMatchObject({ goodPcs: 1_000_000 });
  });

  test("saveCapture refuses an interval that has not started", async () => {
    const result = await tryCapture(await startStoreWithMachine(), {}, "2027-01-12 12:00");

    expect(result).toMatchObject({ failure: { code: "intervalNotStarted" } });
  });

  test("saveCapture refuses a machine without an active reason", async () => {
    const testStore = await startStoreWithMachine({ reasons: [buildReason({ active: false })] });

    expect(await tryCapture(testStore, {})).toMatchObject({ failure: { code: "setupIncomplete" } });
  });

  test("saveCapture refuses an interval whose length has changed since it was read", async () => {
    const { store } = await startStoreWithMachine();
    const interval = await getInterval(store, SIX);
    unwrapResult(await saveMachineSetup(store, buildMachineSetup({ intervalMin: 120 })));

    const result = await saveCapture(store, interval, buildCaptureEntry());

    expect(result).toMatchObject({ failure: { code: "notFound" } });
  });
});
