import fc from "fast-check";

import type { DayRecord, Interval } from "@/domain/day-record";
import { calculateOee } from "@/domain/oee";
import { sumIntervals } from "@/domain/summary";
import { sumTotals, type Totals } from "@/domain/totals";
import type { AppStore } from "@/store/app-store";
import { saveCapture } from "@/store/capture-commands";

import { buildCaptureEntry, buildShift, MACHINE_ID } from "../../support/builders";
import { evaluateMachine } from "../../support/evaluate-machine";
import {
  getDayRecord,
  moveClock,
  startStoreWithMachine,
  unwrapResult,
} from "../../support/test-store";

const CYCLE_SEC = 30;
const SHIFTS = [
  buildShift({ start: "06:00", end: "22:00" }),
  buildShift({ id: "night", name: "Night shift", start: "22:00", end: "06:00" }),
];

/** Each case lists consecutive production days, and `weeks` groups them by ISO week. */
const CASES = [
  {
    name: "a month end",
    weeks: [["2027-01-30", "2027-01-31"], ["2027-02-01"]],
    end: "2027-02-02T05:59:00+01:00",
  },
  {
    name: "ISO week 53",
    weeks: [["2026-12-31", "2027-01-01", "2027-01-02", "2027-01-03"], ["2027-01-04"]],
    end: "2027-01-05T05:59:00+01:00",
  },
  {
    name: "the start of daylight saving",
    weeks: [["2027-03-27", "2027-03-28"], ["2027-03-29"]],
    end: "2027-03-30T05:59:00+02:00",
  },
  {
    name: "the end of daylight saving",
    weeks: [["2026-10-24", "2026-10-25"], ["2026-10-26"]],
    end: "2026-10-27T05:59:00+01:00",
  },
];

const entryArbitrary = fc.record({
  status: fc.constantFrom("captured", "captured", "captured", "due", "plannedOff"),
  goodPcs: fc.integer({ min: 0, max: 140 }),
  scrapPcs: fc.integer({ min: 0, max: 20 }),
  downMin: fc.integer({ min: 0, max: 30 }),
});

interface Entry {
  readonly status: string;
  readonly goodPcs: number;
  readonly scrapPcs: number;
  readonly downMin: number;
}

interface CapturedEntry extends Entry {
  readonly interval: Interval;
}

/** The specification's formulas on the raw entries, independent of the code under test. */
function sumDirectly(entries: readonly CapturedEntry[]): object {
  const sumBy = (getValue: (entry: CapturedEntry) => number): number =>
    entries.reduce((sum, entry) => sum + getValue(entry), 0);
  const plannedMin = sumBy(
    ({ interval }) => (Date.parse(interval.end) - Date.parse(interval.start)) / 60_000,
  );
  const downMin = sumBy((entry) => entry.downMin);
  const goodPcs = sumBy((entry) => entry.goodPcs);
  const scrapPcs = sumBy((entry) => entry.scrapPcs);
  const runtimeMin = plannedMin - downMin;
  const totalPcs = goodPcs + scrapPcs;
  const performance = Math.min(1, (CYCLE_SEC * totalPcs) / 60 / runtimeMin);
  const oee = totalPcs === 0 ? 0 : (runtimeMin / plannedMin) * performance * (goodPcs / totalPcs);
  return { plannedMin, downMin, goodPcs, scrapPcs, oee: expect.closeTo(oee, 10) };
}

function getFigures(totals: Totals): object {
  const { plannedMin, downMin, goodPcs, scrapPcs } = totals;
  return { plannedMin, downMin, goodPcs, scrapPcs, oee: calculateOee(totals).oee ?? 0 };
}

/** Saves `entries` in a cycle over the intervals of `days`. */
async function captureDays(
  store: AppStore,
  days: readonly string[],
  entries: readonly Entry[],
): Promise<CapturedEntry[]> {
  const records = await Promise.all(days.map((day) => getDayRecord(store, day)));
  const captured: CapturedEntry[] = [];
  for (const [index, interval] of records.flatMap(({ intervals }) => intervals).entries()) {
    const entry = entries[index % entries.length];
    if (entry === undefined || entry.status === "due") continue;
    const { goodPcs, scrapPcs, downMin } = entry;
    const isPlannedOff = entry.status === "plannedOff";
    const input = { isPlannedOff, goodPcs, scrapPcs, stepperMinByReasonId: { jam: downMin } };
    const options = { isPieceCountConfirmed: true };
    unwrapResult(await saveCapture(store, interval, buildCaptureEntry(input), options));
    if (!isPlannedOff) captured.push({ ...entry, interval });
  }
  return captured;
}

function getCurrentRecord(store: AppStore): DayRecord {
  const record = store.state.getState().machineStateById[MACHINE_ID]?.currentRecord;
  if (record === undefined) throw new Error(`Machine "${MACHINE_ID}" has no current record`);
  return record;
}

test.each(CASES)("every figure equals the direct sum across $name", async ({ weeks, end }) => {
  const days = weeks.flat();
  const property = fc.asyncProperty(
    fc.constantFrom(30, 60, 120, 480),
    fc.array(entryArbitrary, { minLength: 7, maxLength: 40 }),
    async (intervalMin, entries) => {
      const now = `${days[0]}T12:00:00Z`;
      const testStore = await startStoreWithMachine({ now, intervalMin, shifts: SHIFTS });
      const { store } = testStore;
      await moveClock(testStore, end);
      const captured = await captureDays(store, days, entries);
      const sumDays = (periodDays: readonly string[]): object =>
        sumDirectly(captured.filter(({ interval }) => periodDays.includes(interval.productionDay)));

      for (const day of days) {
        const daysByKind = [
          ["day", [day]],
          ["week", weeks.find((week) => week.includes(day)) ?? []],
          ["month", days.filter((other) => other.slice(0, 7) === day.slice(0, 7))],
          ["year", days.filter((other) => other.slice(0, 4) === day.slice(0, 4))],
        ] as const;
        for (const [kind, periodDays] of daysByKind) {
          const { totals, buckets } = await evaluateMachine(store, kind, day);
          const bucketTotals = sumTotals(buckets.map((bucket) => bucket.totals));
          expect(getFigures(totals)).toEqual(sumDays(periodDays));
          expect(getFigures(bucketTotals)).toEqual(sumDays(periodDays));
        }
      }

      // The card sums the current record, and the dashboard sums one shift of it.
      const record = getCurrentRecord(store);
      const nightIntervals = record.intervals.filter(({ shiftId }) => shiftId === "night");
      const nightEntries = captured.filter(
        ({ interval }) => interval.productionDay === days.at(-1) && interval.shiftId === "night",
      );
      expect(getFigures(sumIntervals(record, record.intervals))).toEqual(sumDays(days.slice(-1)));
      expect(getFigures(sumIntervals(record, nightIntervals))).toEqual(sumDirectly(nightEntries));
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 6 });
});
