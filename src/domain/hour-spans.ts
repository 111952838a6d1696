import type { Interval } from "./day-record";
import { HOUR_MS, MINUTE_MS, toEpochMs } from "./time";

/** One or more whole hours of a production day, with the intervals that start in the first. */
export interface HourSpan {
  readonly startMs: number;
  readonly hourCount: number;
  /** Empty for an hour between two shifts. */
  readonly intervals: readonly Interval[];
}

/** Uses the wall-clock minute, because an offset from UTC need not be a whole hour. */
function getHourStartMs(instant: string): number {
  return toEpochMs(instant) - Number(instant.slice(14, 16)) * MINUTE_MS;
}

/** The hours that the intervals starting at `startMs` occupy, before the next span limits them. */
function countHours(startMs: number, intervals: readonly Interval[]): number {
  const last = intervals.at(-1);
  if (last === undefined || toEpochMs(last.end) - toEpochMs(last.start) <= HOUR_MS) return 1;
  return Math.ceil((toEpochMs(last.end) - startMs) / HOUR_MS);
}

/**
 * Covers the elapsed hours from the first to the last of `intervals`, which are in ascending order.
 * An interval belongs to the hour of its start. One longer than an hour spans its hours.
 */
export function listHourSpans(intervals: readonly Interval[]): HourSpan[] {
  const [first] = intervals;
  if (first === undefined) return [];
  const spans: HourSpan[] = [];
  let remaining = intervals.map((interval) => ({ interval, startMs: toEpochMs(interval.start) }));
  let startMs = getHourStartMs(first.start);
  while (remaining.length > 0) {
    const hourEndMs = startMs + HOUR_MS;
    const spanIntervals = remaining
      .filter((item) => item.startMs < hourEndMs)
      .map(({ interval }) => interval);
    remaining = remaining.slice(spanIntervals.length);
    const nextStartMs = remaining[0]?.startMs ?? Infinity;
    const freeHourCount = Math.floor((nextStartMs - startMs) / HOUR_MS);
    const hourCount = Math.min(countHours(startMs, spanIntervals), freeHourCount);
    spans.push({ startMs, hourCount, intervals: spanIntervals });
    startMs += hourCount * HOUR_MS;
  }
  return spans;
}
