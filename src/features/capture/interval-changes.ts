import { type DayRecord, getIntervalPhase, type Interval } from "@/domain/day-record";
import { floorToMinute, MINUTE_MS, toInstant } from "@/domain/time";
import { toTimeRange } from "@/domain/time-range";

/** The consecutive due intervals of one shift that include `interval`. Empty unless it is due. */
export function listMergeCandidates(
  record: DayRecord,
  interval: Interval,
  nowMs: number,
): Interval[] {
  const isCandidate = (other: Interval | undefined): boolean =>
    other?.shiftId === interval.shiftId && getIntervalPhase(other, nowMs) === "due";
  if (!isCandidate(interval)) return [];
  let firstIndex = record.intervals.findIndex(({ id }) => id === interval.id);
  let lastIndex = firstIndex;
  while (isCandidate(record.intervals[firstIndex - 1])) firstIndex -= 1;
  while (isCandidate(record.intervals[lastIndex + 1])) lastIndex += 1;
  return record.intervals.slice(firstIndex, lastIndex + 1);
}

/** Now, while the interval runs, and its middle otherwise. */
export function getDefaultSplitMs(interval: Interval, nowMs: number): number {
  const { startMs, endMs } = toTimeRange(interval);
  const minuteMs = floorToMinute(nowMs);
  return startMs < minuteMs && minuteMs < endMs ? minuteMs : floorToMinute((startMs + endMs) / 2);
}

/**
 * The first moment in `interval` at which the clock shows `time` ("HH:mm"), or the interval's end if
 * there is none. The search handles midnight and a clock change alike.
 */
export function resolveSplitMs(interval: Interval, time: string): number {
  const { startMs, endMs } = toTimeRange(interval);
  for (let epochMs = startMs + MINUTE_MS; epochMs < endMs; epochMs += MINUTE_MS) {
    if (toInstant(epochMs).slice(11, 16) === time) return epochMs;
  }
  return endMs;
}
