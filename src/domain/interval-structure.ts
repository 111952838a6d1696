import { createInterval } from "./day-plan";
import type { DayRecord, Interval } from "./day-record";
import { createFailure, createSuccess, type Result } from "./failure";
import { createIntervalWindow } from "./schedule";
import { floorToMinute, toEpochMs } from "./time";
import { subtractRanges, toTimeRange } from "./time-range";

export function divideInterval(interval: Interval, splitAtMs: number): Result<Interval[]> {
  if (interval.status !== "due") return createFailure({ code: "intervalHasEntry" });
  const { startMs, endMs } = toTimeRange(interval);
  const boundaryMs = floorToMinute(splitAtMs);
  if (!(startMs < boundaryMs && boundaryMs < endMs)) {
    return createFailure({
      code: "splitOutsideInterval",
      start: interval.start,
      end: interval.end,
    });
  }
  const breakRanges = interval.breaks.map(toTimeRange);
  const first = createIntervalWindow(interval, { startMs, endMs: boundaryMs }, breakRanges);
  const second = createIntervalWindow(interval, { startMs: boundaryMs, endMs }, breakRanges);
  if (first.plannedMin === 0 || second.plannedMin === 0) {
    return createFailure({ code: "splitPartWithoutPlannedTime" });
  }
  return createSuccess([
    { ...createInterval(interval, first), startsAtSplit: interval.startsAtSplit },
    { ...createInterval(interval, second), startsAtSplit: true },
  ]);
}

/** Joins consecutive uncaptured intervals of one shift. A gap between them becomes a break. */
export function joinIntervals(record: DayRecord, intervalIds: readonly string[]): Result<Interval> {
  const intervals = record.intervals.filter(({ id }) => intervalIds.includes(id));
  const first = intervals[0];
  const last = intervals.at(-1);
  if (first === undefined || last === undefined || intervals.length !== intervalIds.length) {
    return createFailure({ code: "notFound" });
  }
  if (intervals.some(({ status }) => status !== "due")) {
    return createFailure({ code: "intervalHasEntry" });
  }
  const spannedCount = record.intervals.indexOf(last) - record.intervals.indexOf(first) + 1;
  const isOneShift = intervals.every(({ shiftId }) => shiftId === first.shiftId);
  if (intervals.length < 2 || spannedCount !== intervals.length || !isOneShift) {
    return createFailure({ code: "intervalsNotConsecutive" });
  }
  const range = { startMs: toEpochMs(first.start), endMs: toEpochMs(last.end) };
  const breakRanges = [
    ...subtractRanges(range, intervals.map(toTimeRange)),
    ...intervals.flatMap(({ breaks }) => breaks.map(toTimeRange)),
  ];
  const joined = createInterval(first, createIntervalWindow(first, range, breakRanges));
  return createSuccess({ ...joined, startsAtSplit: first.startsAtSplit });
}

/** The ids of both parts of the split that `intervalId` belongs to, if both are uncaptured. */
export function findUndoableSplit(record: DayRecord, intervalId: string): string[] | undefined {
  const index = record.intervals.findIndex(({ id }) => id === intervalId);
  if (index === -1) return undefined;
  for (const secondIndex of [index, index + 1]) {
    const first = record.intervals[secondIndex - 1];
    const second = record.intervals[secondIndex];
    if (first?.status === "due" && second?.status === "due" && second.startsAtSplit === true) {
      return [first.id, second.id];
    }
  }
  return undefined;
}
