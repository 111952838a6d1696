import { MINUTE_MS, toEpochMs, toInstant } from "./time";

/** Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  readonly startMs: number;
  readonly endMs: number;
}

export interface InstantRange {
  readonly start: string;
  readonly end: string;
}

export function toTimeRange({ start, end }: InstantRange): TimeRange {
  return { startMs: toEpochMs(start), endMs: toEpochMs(end) };
}

export function toInstantRange({ startMs, endMs }: TimeRange): InstantRange {
  return { start: toInstant(startMs), end: toInstant(endMs) };
}

export function getOverlapMin(first: TimeRange, second: TimeRange): number {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  return Math.max(0, overlapMs / MINUTE_MS);
}

export function sumDurationMin(ranges: readonly TimeRange[]): number {
  return ranges.reduce((sum, range) => sum + (range.endMs - range.startMs) / MINUTE_MS, 0);
}

/** The parts of `range` that lie in none of `excludedRanges`, in ascending order. */
export function subtractRanges(
  range: TimeRange,
  excludedRanges: readonly TimeRange[],
): TimeRange[] {
  const overlappingRanges = excludedRanges
    .filter((excluded) => getOverlapMin(range, excluded) > 0)
    .sort((first, second) => first.startMs - second.startMs);
  const parts: TimeRange[] = [];
  let cursorMs = range.startMs;
  for (const excluded of overlappingRanges) {
    if (excluded.startMs > cursorMs) parts.push({ startMs: cursorMs, endMs: excluded.startMs });
    cursorMs = Math.max(cursorMs, excluded.endMs);
  }
  if (cursorMs < range.endMs) parts.push({ startMs: cursorMs, endMs: range.endMs });
  return parts;
}

/** Returns a copy in ascending order of `start`. Parses each instant once. */
export function sortByStart<Item extends { readonly start: string }>(
  items: readonly Item[],
): Item[] {
  return items
    .map((item) => ({ item, startMs: toEpochMs(item.start) }))
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ item }) => item);
}
