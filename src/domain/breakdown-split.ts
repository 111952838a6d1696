import type { Breakdown, DayRecord, Interval, LossEntry } from "./day-record";
import { floorToMinute, MINUTE_MS, toEpochMs } from "./time";
import { getOverlapMin, type TimeRange, toTimeRange } from "./time-range";

export interface BreakdownShare {
  readonly intervalId: string;
  readonly minutes: number;
}

type SplitTarget = Pick<Interval, "id" | "start" | "end"> &
  Partial<Pick<Interval, "breaks" | "status">>;

export type BreakdownTiming = Pick<Breakdown, "start" | "durationMin">;

/** `endMs` is infinite for an ongoing breakdown. */
export function getBreakdownRange({ start, durationMin }: BreakdownTiming): TimeRange {
  const startMs = toEpochMs(start);
  return { startMs, endMs: startMs + (durationMin ?? Infinity) * MINUTE_MS };
}

/** The duration of an ended breakdown, or the whole minutes of an ongoing one up to `nowMs`. */
export function getElapsedMin({ start, durationMin }: BreakdownTiming, nowMs: number): number {
  return durationMin ?? Math.max(0, (floorToMinute(nowMs) - toEpochMs(start)) / MINUTE_MS);
}

/** Minutes outside `intervals`, in breaks and in planned-off intervals get no share. */
export function splitBreakdown(
  breakdown: { readonly start: string; readonly durationMin: number },
  intervals: readonly SplitTarget[],
): BreakdownShare[] {
  const range = getBreakdownRange(breakdown);
  const shares: BreakdownShare[] = [];
  for (const interval of intervals) {
    if (interval.status === "planned_off") continue;
    let minutes = getOverlapMin(range, toTimeRange(interval));
    for (const intervalBreak of interval.breaks ?? []) {
      minutes -= getOverlapMin(range, toTimeRange(intervalBreak));
    }
    if (minutes > 0) shares.push({ intervalId: interval.id, minutes });
  }
  return shares;
}

/** An ongoing breakdown has loss entries in captured intervals only. */
export function createBreakdownEntries(
  breakdown: Breakdown,
  intervals: readonly Interval[],
  nowMs: number,
): LossEntry[] {
  const isOngoing = breakdown.durationMin === null;
  const targets = isOngoing ? intervals.filter(({ status }) => status === "captured") : intervals;
  const timing = { start: breakdown.start, durationMin: getElapsedMin(breakdown, nowMs) };
  return splitBreakdown(timing, targets).map(({ intervalId, minutes }) => ({
    id: `${intervalId}:${breakdown.id}`,
    intervalId,
    reasonId: breakdown.reasonId,
    category: breakdown.category,
    minutes,
    breakdownId: breakdown.id,
  }));
}

/** Replaces all loss entries of `intervals`, which belong to `record`, with breakdown minutes. */
export function resetIntervalLosses(
  record: DayRecord,
  intervals: readonly Interval[],
  breakdowns: readonly Breakdown[],
  nowMs: number,
): DayRecord {
  const intervalIds = new Set(intervals.map((interval) => interval.id));
  const lossEntries = [
    ...record.lossEntries.filter((entry) => !intervalIds.has(entry.intervalId)),
    ...breakdowns.flatMap((breakdown) => createBreakdownEntries(breakdown, intervals, nowMs)),
  ];
  return { ...record, lossEntries };
}
