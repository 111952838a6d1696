import type { TFunction } from "i18next";

import { MINUTE_MS, toInstant } from "@/domain/time";
import { type InstantRange, toTimeRange } from "@/domain/time-range";
import type { Format } from "@/i18n/format";

const CLOCK_CHANGE_MS = 60 * MINUTE_MS;

export interface IntervalLabel {
  /** "02:00–03:00" */
  readonly range: string;
  /** "summer time" or "winter time", for a start in the hour that a clock change repeats. */
  readonly qualifier: string | undefined;
  /** `range` with `qualifier`. */
  readonly text: string;
}

function getWallClock(instant: string): string {
  return instant.slice(0, 19);
}

function isSameWallClock(firstMs: number, secondMs: number): boolean {
  return getWallClock(toInstant(firstMs)) === getWallClock(toInstant(secondMs));
}

function isRepeatedLater(epochMs: number): boolean {
  return isSameWallClock(epochMs, epochMs + CLOCK_CHANGE_MS);
}

function getQualifier(startMs: number, t: TFunction): string | undefined {
  if (isRepeatedLater(startMs)) return t("capture.summerTime");
  return isRepeatedLater(startMs - CLOCK_CHANGE_MS) ? t("capture.winterTime") : undefined;
}

/** An end at the clock change reads 03:00 in the offset of the start, and 02:00 in its own. */
function getDisplayedEnd(interval: InstantRange): string {
  const { startMs, endMs } = toTimeRange(interval);
  if (!isRepeatedLater(endMs - MINUTE_MS)) return interval.end;
  const wallClockStartMs = Date.parse(`${getWallClock(interval.start)}Z`);
  return new Date(wallClockStartMs + endMs - startMs).toISOString();
}

export function getIntervalLabel(
  interval: InstantRange,
  format: Format,
  t: TFunction,
): IntervalLabel {
  const range = format.formatTimeRange(interval.start, getDisplayedEnd(interval));
  const qualifier = getQualifier(toTimeRange(interval).startMs, t);
  return { range, qualifier, text: qualifier === undefined ? range : `${range} ${qualifier}` };
}
