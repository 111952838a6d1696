import type { DayRecord } from "@/domain/day-record";
import {
  calculateEffectiveness,
  getLossPerHour,
  measureWindows,
  sumWindowTotals,
} from "@/domain/effectiveness";
import { saveBreakdown } from "@/store/breakdown-commands";

import { buildBreakdownInput } from "../support/builders";
import {
  captureInterval,
  getDayRecord,
  startStoreWithMachine,
  unwrapResult,
} from "../support/test-store";

describe("calculateEffectiveness", () => {
  function compareLosses(baselineLossMin: number, resultLossMin: number) {
    return calculateEffectiveness({
      baselineTotals: { lossMin: baselineLossMin, plannedMin: 600 },
      resultTotals: { lossMin: resultLossMin, plannedMin: 600 },
    });
  }

  test.each([
    { rates: "6 to 4", before: 60, after: 40, changeRatio: -0.3333, status: "verified" },
    { rates: "5 to 4", before: 50, after: 40, changeRatio: -0.2, status: "verified" },
    { rates: "6 to 0", before: 60, after: 0, changeRatio: -1, status: "verified" },
    { rates: "10 to 8.2", before: 100, after: 82, changeRatio: -0.18, status: "ineffective" },
    { rates: "4 to 6", before: 40, after: 60, changeRatio: 0.5, status: "ineffective" },
  ])("returns $status for $rates min/h", ({ before, after, changeRatio, status }) => {
    expect(compareLosses(before, after)).toEqual({
      changeRatio: expect.closeTo(changeRatio, 4),
      status,
    });
  });

  test("verifies every reduction of exactly 20%", () => {
    const factors = Array.from({ length: 120 }, (_, index) => index + 1);

    const statuses = factors.map((factor) => compareLosses(5 * factor, 4 * factor).status);

    expect(new Set(statuses)).toEqual(new Set(["verified"]));
  });

  test("compares rates, so fewer captured hours are no improvement", () => {
    const effectiveness = calculateEffectiveness({
      baselineTotals: { lossMin: 96, plannedMin: 960 },
      resultTotals: { lossMin: 48, plannedMin: 480 },
    });

    expect(effectiveness).toEqual({ changeRatio: 0, status: "ineffective" });
  });

  test.each([
    { baselineMin: 420, resultMin: 480, status: "done" },
    { baselineMin: 480, resultMin: 420, status: "done" },
    { baselineMin: 480, resultMin: 0, status: "done" },
    { baselineMin: 480, resultMin: 480, status: "verified" },
  ])(
    "returns $status for $baselineMin and $resultMin captured minutes",
    ({ baselineMin, resultMin, status }) => {
      const effectiveness = calculateEffectiveness({
        baselineTotals: { lossMin: 48, plannedMin: baselineMin },
        resultTotals: { lossMin: 0, plannedMin: resultMin },
      });

      expect(effectiveness.status).toBe(status);
    },
  );

  test("returns done without changeRatio when baseline and result are 0", () => {
    expect(compareLosses(0, 0)).toEqual({ changeRatio: null, status: "done" });
  });

  test("returns ineffective without changeRatio when only the baseline is 0", () => {
    expect(compareLosses(0, 1)).toEqual({ changeRatio: null, status: "ineffective" });
  });
});

describe("getLossPerHour", () => {
  test("divides lossMin by the planned hours", () => {
    expect(getLossPerHour({ lossMin: 9, plannedMin: 90 })).toBe(6);
  });

  test("returns undefined when plannedMin is 0", () => {
    expect(getLossPerHour({ lossMin: 0, plannedMin: 0 })).toBeUndefined();
  });
});

describe("measureWindows", () => {
  const EMPTY = { lossMin: 0, plannedMin: 0 };
  const CAPTURED_HOUR = { lossMin: 6, plannedMin: 60 };

  /** 2027-01-12, with 6 min of "jam" and 10 min of "changeover" in the 07:00 interval. */
  async function createRecord(): Promise<DayRecord> {
    const { store } = await startStoreWithMachine();
    const stepperMinByReasonId = { jam: 6, changeover: 10 };
    await captureInterval(store, "2027-01-12 07:00", { goodPcs: 80, stepperMinByReasonId });
    return getDayRecord(store, "2027-01-12");
  }

  function sumWindows(record: DayRecord, doneAt: string) {
    const { baselineDays, resultDays } = measureWindows([record], "jam", doneAt);
    return { baseline: sumWindowTotals(baselineDays), result: sumWindowTotals(resultDays) };
  }

  test.each([
    ["before doneAt", "2027-01-12T07:30:00+01:00", CAPTURED_HOUR, EMPTY],
    ["at doneAt", "2027-01-12T07:00:00+01:00", EMPTY, CAPTURED_HOUR],
    ["exactly 14 days before doneAt", "2027-01-26T07:00:00+01:00", CAPTURED_HOUR, EMPTY],
    ["more than 14 days before doneAt", "2027-01-26T07:01:00+01:00", EMPTY, EMPTY],
    ["less than 14 days after doneAt", "2026-12-29T07:01:00+01:00", EMPTY, CAPTURED_HOUR],
    ["exactly 14 days after doneAt", "2026-12-29T07:00:00+01:00", EMPTY, EMPTY],
  ])("assigns an interval that starts %s", async (_description, doneAt, baseline, result) => {
    expect(sumWindows(await createRecord(), doneAt)).toEqual({ baseline, result });
  });

  test("puts an interval at the index of its day after doneAt", async () => {
    const { resultDays } = measureWindows(
      [await createRecord()],
      "jam",
      "2027-01-09T15:00:00+01:00",
    );

    expect(resultDays.findIndex(({ plannedMin }) => plannedMin > 0)).toBe(2);
  });

  test("ignores the breakdown minutes of an uncaptured interval", async () => {
    const { store } = await startStoreWithMachine();
    unwrapResult(await saveBreakdown(store, buildBreakdownInput(), { isNew: true }));

    const windows = sumWindows(
      await getDayRecord(store, "2027-01-12"),
      "2027-01-12T11:00:00+01:00",
    );

    expect(windows.baseline).toEqual(EMPTY);
  });

  test("ignores a planned-off interval", async () => {
    const { store } = await startStoreWithMachine();
    await captureInterval(store, "2027-01-12 07:00", { isPlannedOff: true });

    const windows = sumWindows(
      await getDayRecord(store, "2027-01-12"),
      "2027-01-12T11:00:00+01:00",
    );

    expect(windows.baseline).toEqual(EMPTY);
  });
});
