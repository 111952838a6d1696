import type { TFunction } from "i18next";

import { getRepeatedHourOccurrence, MINUTE_MS } from "@/domain/time";
import { type InstantRange, toTimeRange } from "@/domain/time-range";
import type { Format } from "@/i18n/format";

const QUALIFIER_KEYS = { first: "capture.summerTime", second: "capture.winterTime" } as const;

export interface IntervalLabel {
  /** "02:00–03:00" */
  readonly range: string;
  /** "summer time" or "winter time", for a start in the hour that a clock change repeats. */
  readonly qualifier: string | undefined;
  /** `range` with `qualifier`. */
  readonly text: string;
}

/** An end at the clock change reads 03:00 in the offset of the start, and 02:00 in its own. */
function getDisplayedEnd(interval: InstantRange): string {
  const { startMs, endMs } = toTimeRange(interval);
  if (getRepeatedHourOccurrence(endMs - MINUTE_MS) !== "first") return interval.end;
  const wallClockStartMs = Date.parse(`${interval.start.slice(0, 19)}Z`);
  return new Date(wallClockStartMs + endMs - startMs).toISOString();
}

export function getIntervalLabel(
  interval: InstantRange,
  format: Format,
  t: TFunction,
): IntervalLabel {
  const range = format.formatTimeRange(interval.start, getDisplayedEnd(interval));
  const occurrence = getRepeatedHourOccurrence(toTimeRange(interval).startMs);
  const qualifier = occurrence && t(QUALIFIER_KEYS[occurrence]);
  return { range, qualifier, text: qualifier === undefined ? range : `${range} ${qualifier}` };
}
