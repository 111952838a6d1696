import { resetIntervalLosses } from "@/domain/breakdown-split";
import { applyClosures, EMPTY_CALENDAR, listExtraShifts } from "@/domain/calendar";
import { createInterval, insertIntervals } from "@/domain/day-plan";
import { createEmptyDayRecord, type DayRecord, type Interval } from "@/domain/day-record";
import { filterByMachine, type Machine } from "@/domain/machine";
import { buildIntervalWindows } from "@/domain/schedule";
import { addDays, listDays, toEpochMs } from "@/domain/time";
import { type TimeRange, toTimeRange } from "@/domain/time-range";
import { readDays } from "@/storage/day-records";

import type { StoreContext } from "./app-store";
import { readBreakdownsInIntervals } from "./breakdown-reads";

/** After a change of time zone, intervals can reach into a day two dates away. */
const NEIGHBOUR_DAY_COUNT = 2;

interface PlanOptions {
  /** Plans this shift alone. */
  readonly shiftId?: string;
  /** Leaves out intervals that end at or before this moment. */
  readonly afterMs?: number;
}

/** `day` and the days whose intervals can overlap one of its own. */
export function listSurroundingDays(day: string): string[] {
  return listDays(addDays(day, -NEIGHBOUR_DAY_COUNT), addDays(day, NEIGHBOUR_DAY_COUNT));
}

/** Gives `intervals` of `record` the minutes of the breakdowns that overlap them, and no others. */
export async function reallocateIntervals(
  { repository, nowMs }: StoreContext,
  machine: Machine,
  record: DayRecord,
  intervals: readonly Interval[],
): Promise<DayRecord> {
  const breakdowns = await readBreakdownsInIntervals(repository, machine, intervals);
  return resetIntervalLosses(record, intervals, breakdowns, nowMs);
}

/**
 * Returns a record for each readable day of `days`, with the scheduled intervals added around the
 * existing ones. It stages nothing.
 */
export async function planDays(
  context: StoreContext,
  machine: Machine,
  days: readonly string[],
  { shiftId, afterMs = -Infinity }: PlanOptions = {},
): Promise<DayRecord[]> {
  const { repository } = context;
  const regularShifts = filterByMachine(await repository.shifts.read(), machine.id);
  // An unreadable calendar is reported but must not stop capture, so its entries do not apply.
  const calendar = (await repository.calendar.readIfReadable()) ?? EMPTY_CALENDAR;
  const plannedRecords: DayRecord[] = [];
  let plannedRanges: TimeRange[] = [];

  for (const day of days) {
    const { records, unreadableDays } = await readDays(
      repository,
      machine.id,
      listSurroundingDays(day),
    );
    if (unreadableDays.includes(day)) continue;
    const record =
      records.find(({ productionDay }) => productionDay === day) ??
      createEmptyDayRecord(machine.id, day);
    const shifts = [...regularShifts, ...listExtraShifts(calendar, machine.id, day)];
    const storedRanges = records.flatMap(({ intervals }) => intervals.map(toTimeRange));
    const newIntervals = buildIntervalWindows({
      shifts: shifts.filter(({ id }) => shiftId === undefined || id === shiftId),
      intervalMin: machine.intervalMin,
      productionDay: day,
      occupiedRanges: [...storedRanges, ...plannedRanges],
    })
      .filter(({ end }) => toEpochMs(end) > afterMs)
      .map((intervalWindow) => applyClosures(createInterval(record, intervalWindow), calendar));
    plannedRanges = newIntervals.map(toTimeRange);
    const extendedRecord = insertIntervals(record, newIntervals);
    plannedRecords.push(await reallocateIntervals(context, machine, extendedRecord, newIntervals));
  }
  return plannedRecords;
}
