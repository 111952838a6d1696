import { getElapsedMin } from "./breakdown-split";
import { type DayRange, isDayInRange } from "./day-index";
import type { Breakdown } from "./day-record";
import type { LossReason, Machine, Shift } from "./machine";
import { getShiftSpan } from "./schedule";
import { DAY_MIN, getLocalEpochMs, listDays, MINUTE_MS, toEpochMs, toLocalDay } from "./time";
import { getNameKey } from "./typed-input";

/** `null` and empty text mean no restriction. */
export interface BreakdownFilter {
  readonly machineId: string | null;
  /** A name and not an id, so that one choice covers the same reason on every machine. */
  readonly reasonName: string | null;
  readonly firstDay: string | null;
  readonly lastDay: string | null;
  readonly searchText: string;
}

export const NO_BREAKDOWN_FILTER: BreakdownFilter = {
  machineId: null,
  reasonName: null,
  firstDay: null,
  lastDay: null,
  searchText: "",
};

/** A breakdown on one of the production days that it touches. */
export interface BreakdownLogEntry {
  readonly day: string;
  readonly startMs: number;
  readonly breakdown: Breakdown;
}

/** Each word of the search text has to occur in the comment, reason, machine name or initials. */
export function createBreakdownMatcher(
  filter: Pick<BreakdownFilter, "reasonName" | "searchText">,
  machine: Machine,
  reasons: readonly LossReason[],
): (breakdown: Breakdown) => boolean {
  const searchWords = getNameKey(filter.searchText).split(" ").filter(Boolean);
  const expectedReasonKey = filter.reasonName === null ? null : getNameKey(filter.reasonName);
  const reasonKeyById = new Map(reasons.map(({ id, name }) => [id, getNameKey(name)]));

  return ({ reasonId, comment, authorInitials = "" }) => {
    const reasonKey = reasonKeyById.get(reasonId) ?? "";
    if (expectedReasonKey !== null && reasonKey !== expectedReasonKey) return false;
    if (searchWords.length === 0) return true;
    const text = `${comment} ${reasonKey} ${machine.name} ${authorInitials}`;
    const searchableText = text.normalize("NFC").toLowerCase();
    return searchWords.every((word) => searchableText.includes(word));
  };
}

/** The minutes by which the production day of `shifts` runs past midnight. */
export function getOvernightMin(shifts: readonly Pick<Shift, "start" | "end">[]): number {
  return Math.max(0, ...shifts.map((shift) => getShiftSpan(shift).endMin - DAY_MIN));
}

interface EntryOptions {
  readonly range: DayRange;
  readonly overnightMin: number;
  readonly nowMs: number;
}

/** One entry for each production day in `range` that `breakdown` touches. */
export function listLogEntries(
  breakdown: Breakdown,
  { range, overnightMin, nowMs }: EntryOptions,
): BreakdownLogEntry[] {
  const { productionDay } = breakdown;
  const startMs = toEpochMs(breakdown.start);
  const endMs = startMs + getElapsedMin(breakdown, nowMs) * MINUTE_MS;
  const endsOnFirstDay = endMs <= getLocalEpochMs(productionDay, DAY_MIN + overnightMin);
  const days = endsOnFirstDay
    ? [productionDay]
    : listDays(productionDay, toLocalDay(endMs - 1 - overnightMin * MINUTE_MS));
  return days.filter((day) => isDayInRange(day, range)).map((day) => ({ day, startMs, breakdown }));
}

/** Orders by day and then by start, the newest first. */
export function compareLogEntries(first: BreakdownLogEntry, second: BreakdownLogEntry): number {
  if (first.day !== second.day) return first.day < second.day ? 1 : -1;
  return second.startMs - first.startMs;
}
