import { groupBy } from "@/domain/collection";
import {
  ALL_DAYS,
  type DayIndex,
  findIndexedDayAfter,
  findIndexedDayBefore,
  listUncapturedDays,
} from "@/domain/day-index";
import type { DayRecord, Interval, LossEntry } from "@/domain/day-record";
import { toEpochMs, toLocalDay } from "@/domain/time";
import type { InstantRange } from "@/domain/time-range";
import { readDays } from "@/storage/day-records";

import type { StoreContext } from "./app-store";

export interface ShiftReference {
  readonly productionDay: string;
  /** Without it, the reference means the first shift of the day. */
  readonly shiftId?: string;
}

/** One shift on one production day. */
export interface ShiftOccurrence extends InstantRange {
  readonly productionDay: string;
  readonly shiftId: string;
  readonly shiftName: string;
  readonly intervals: readonly Interval[];
  readonly lossEntries: readonly LossEntry[];
}

export interface ShiftSearch {
  readonly context: StoreContext;
  readonly machineId: string;
  readonly index: DayIndex;
}

function listShiftOccurrences({ intervals, lossEntries }: DayRecord): ShiftOccurrence[] {
  return [...groupBy(intervals, ({ shiftId }) => shiftId).values()].flatMap((shiftIntervals) => {
    const first = shiftIntervals[0];
    const last = shiftIntervals.at(-1);
    if (first === undefined || last === undefined) return [];
    const intervalIds = new Set(shiftIntervals.map(({ id }) => id));
    return {
      productionDay: first.productionDay,
      shiftId: first.shiftId,
      shiftName: first.shiftName,
      start: first.start,
      end: last.end,
      intervals: shiftIntervals,
      lossEntries: lossEntries.filter(({ intervalId }) => intervalIds.has(intervalId)),
    };
  });
}

/** Searches `firstDay` and then the stored days in `direction`. It skips unreadable days. */
export async function findShift(
  { context, machineId, index }: ShiftSearch,
  firstDay: string,
  direction: "earlier" | "later",
  isMatch: (shift: ShiftOccurrence) => boolean = () => true,
): Promise<ShiftOccurrence | undefined> {
  const findNextDay = direction === "earlier" ? findIndexedDayBefore : findIndexedDayAfter;
  let day: string | undefined = firstDay;
  while (day !== undefined) {
    const { records } = await readDays(context.repository, machineId, [day]);
    const matches = records.flatMap(listShiftOccurrences).filter(isMatch);
    const match = direction === "earlier" ? matches.at(-1) : matches[0];
    if (match !== undefined) return match;
    day = findNextDay(index, day);
  }
  return undefined;
}

/** The running shift, else the last one, else the machine's first one. */
export async function findCurrentShift(search: ShiftSearch): Promise<ShiftOccurrence | undefined> {
  const { nowMs } = search.context;
  const today = toLocalDay(nowMs);
  const started = await findShift(search, today, "earlier", ({ start }) => {
    return toEpochMs(start) <= nowMs;
  });
  return started ?? findShift(search, today, "later");
}

/** A day without shifts resolves to the next shift after it. */
export function findSelectedShift(
  search: ShiftSearch,
  { productionDay, shiftId }: ShiftReference,
): Promise<ShiftOccurrence | undefined> {
  return findShift(search, productionDay, "later", (shift) => {
    if (shiftId === undefined) return true;
    return shift.productionDay > productionDay || shift.shiftId === shiftId;
  });
}

export function toShiftReference(shift: ShiftOccurrence | undefined): ShiftReference | undefined {
  return shift && { productionDay: shift.productionDay, shiftId: shift.shiftId };
}

export async function findNeighbours(
  search: ShiftSearch,
  { productionDay, start }: ShiftOccurrence,
): Promise<Record<"previous" | "next", ShiftReference | undefined>> {
  const startMs = toEpochMs(start);
  const isEarlier = (other: ShiftOccurrence): boolean => toEpochMs(other.start) < startMs;
  const isLater = (other: ShiftOccurrence): boolean => toEpochMs(other.start) > startMs;
  return {
    previous: toShiftReference(await findShift(search, productionDay, "earlier", isEarlier)),
    next: toShiftReference(await findShift(search, productionDay, "later", isLater)),
  };
}

export async function findOldestUncaptured(
  search: ShiftSearch,
): Promise<ShiftOccurrence | undefined> {
  const [oldestDay] = listUncapturedDays(search.index, ALL_DAYS);
  if (oldestDay === undefined) return undefined;
  return findShift(search, oldestDay, "later", ({ intervals }) =>
    intervals.some(({ status }) => status === "due"),
  );
}
