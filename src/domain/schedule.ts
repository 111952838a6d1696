import type { Interval } from "./day-record";
import type { Shift } from "./machine";
import { DAY_MIN, getIsoWeekday, getLocalEpochMs, MINUTE_MS, toMinuteOfDay } from "./time";
import {
  getOverlapMin,
  sortByStart,
  subtractRanges,
  sumDurationMin,
  type TimeRange,
  toInstantRange,
} from "./time-range";

export type ShiftPattern = Omit<Shift, "machineId">;

export type IntervalWindow = Pick<
  Interval,
  "shiftId" | "shiftName" | "start" | "end" | "breaks" | "plannedMin"
>;

/** Wall-clock minutes from the midnight that begins the production day. */
export interface MinuteSpan {
  readonly startMin: number;
  readonly endMin: number;
}

export type TimeSpan = Pick<Shift, "start" | "end">;

function getMinutesUntil(fromTime: string, toTime: string): number {
  return (toMinuteOfDay(toTime) - toMinuteOfDay(fromTime) + DAY_MIN) % DAY_MIN;
}

/** Equal `start` and `end` mean 24 hours. */
export function getShiftSpan({ start, end }: TimeSpan): MinuteSpan {
  const startMin = toMinuteOfDay(start);
  return { startMin, endMin: startMin + (getMinutesUntil(start, end) || DAY_MIN) };
}

/** The first occurrence of `shiftBreak` at or after the start of `shift`. */
export function getBreakSpan(shift: TimeSpan, shiftBreak: TimeSpan): MinuteSpan {
  const startMin = toMinuteOfDay(shift.start) + getMinutesUntil(shift.start, shiftBreak.start);
  return { startMin, endMin: startMin + getMinutesUntil(shiftBreak.start, shiftBreak.end) };
}

function resolveSpan({ startMin, endMin }: MinuteSpan, productionDay: string): TimeRange {
  return {
    startMs: getLocalEpochMs(productionDay, startMin),
    endMs: getLocalEpochMs(productionDay, endMin),
  };
}

export function getShiftRange(shift: TimeSpan, productionDay: string): TimeRange {
  return resolveSpan(getShiftSpan(shift), productionDay);
}

export function listShiftsOfDay<Item extends ShiftPattern>(
  shifts: readonly Item[],
  productionDay: string,
): Item[] {
  const weekday = getIsoWeekday(productionDay);
  return shifts.filter((shift) => shift.weekdays.includes(weekday));
}

/** Builds the window for `range`. Its `plannedMin` is 0 if `breakRanges` cover it. */
export function createIntervalWindow(
  { shiftId, shiftName }: Pick<Interval, "shiftId" | "shiftName">,
  range: TimeRange,
  breakRanges: readonly TimeRange[],
): IntervalWindow {
  const plannedRanges = subtractRanges(range, breakRanges);
  return {
    shiftId,
    shiftName,
    ...toInstantRange(range),
    breaks: subtractRanges(range, plannedRanges).map(toInstantRange),
    plannedMin: sumDurationMin(plannedRanges),
  };
}

function divideRange({ startMs, endMs }: TimeRange, stepMin: number): TimeRange[] {
  const steps: TimeRange[] = [];
  for (let stepStartMs = startMs; stepStartMs < endMs; stepStartMs += stepMin * MINUTE_MS) {
    steps.push({ startMs: stepStartMs, endMs: Math.min(endMs, stepStartMs + stepMin * MINUTE_MS) });
  }
  return steps;
}

interface IntervalWindowOptions {
  readonly shifts: readonly ShiftPattern[];
  readonly intervalMin: number;
  readonly productionDay: string;
  /** Existing intervals, which the windows fit around. */
  readonly occupiedRanges?: readonly TimeRange[];
}

/** Steps through each shift in elapsed time, so a daylight-saving change alters the window count. */
export function buildIntervalWindows({
  shifts,
  intervalMin,
  productionDay,
  occupiedRanges = [],
}: IntervalWindowOptions): IntervalWindow[] {
  const windows: IntervalWindow[] = [];
  const unavailableRanges = [...occupiedRanges];
  for (const shift of listShiftsOfDay(shifts, productionDay)) {
    const shiftRange = getShiftRange(shift, productionDay);
    const shiftLabel = { shiftId: shift.id, shiftName: shift.name };
    const breakRanges = shift.breaks.map((shiftBreak) =>
      resolveSpan(getBreakSpan(shift, shiftBreak), productionDay),
    );
    const blockedRanges = unavailableRanges.filter((range) => getOverlapMin(range, shiftRange) > 0);
    const shiftWindows = divideRange(shiftRange, intervalMin)
      .flatMap((step) => subtractRanges(step, blockedRanges))
      .map((range) => createIntervalWindow(shiftLabel, range, breakRanges));
    windows.push(...shiftWindows.filter(({ plannedMin }) => plannedMin > 0));
    // A shift boundary inside the hour that daylight saving skips can make valid shifts overlap.
    unavailableRanges.push(shiftRange);
  }
  return sortByStart(windows);
}
