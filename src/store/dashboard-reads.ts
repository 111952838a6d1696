import { createBreakdownEntries, getElapsedMin } from "@/domain/breakdown-split";
import type { Breakdown } from "@/domain/day-record";
import type { Machine } from "@/domain/machine";
import { addDays, listDays, toEpochMs, toLocalDay } from "@/domain/time";
import { sortByStart, toTimeRange } from "@/domain/time-range";
import { readDayIndex } from "@/storage/day-records";

import type { StoreContext } from "./app-store";
import { readBreakdownsInRange } from "./breakdown-reads";
import { planDays } from "./day-planning";
import { readMachine } from "./machine-reads";
import {
  findCurrentShift,
  findNeighbours,
  findOldestUncaptured,
  findSelectedShift,
  findShift,
  type ShiftOccurrence,
  type ShiftReference,
  type ShiftSearch,
  toShiftReference,
} from "./shift-search";

/** How far ahead the start of the next shift is searched. */
const LOOKAHEAD_DAY_COUNT = 31;

/** Its `lossEntries` include an ongoing breakdown's minutes in uncaptured intervals. */
export interface ShiftDetail extends ShiftOccurrence {
  readonly breakdowns: readonly Breakdown[];
}

export interface Dashboard {
  /** Absent if the machine has no readable interval. */
  readonly shift: ShiftDetail | undefined;
  /** Whether `shift` is the one that the dashboard shows without a selection. */
  readonly isCurrent: boolean;
  readonly previous: ShiftReference | undefined;
  readonly next: ShiftReference | undefined;
  /** The last finished shift with planned production, which the present or coming crew inherits. */
  readonly handover: ShiftDetail | undefined;
  /** Absent while a shift runs. `start` is absent if no shift is planned. */
  readonly nextShift: { readonly start?: string } | undefined;
  readonly oldestUncaptured: ShiftReference | undefined;
}

/** `endMs` extends the search for breakdowns beyond the end of `shift`. */
async function readShiftDetail(
  { repository, nowMs }: StoreContext,
  machine: Machine,
  shift: ShiftOccurrence,
  endMs: number = toEpochMs(shift.end),
): Promise<ShiftDetail> {
  const range = { startMs: toEpochMs(shift.start), endMs };
  const breakdowns = sortByStart(await readBreakdownsInRange(repository, machine, range));
  const uncapturedIntervals = shift.intervals.filter(({ status }) => status === "due");
  const pendingEntries = breakdowns
    .filter(({ durationMin }) => durationMin === null)
    .flatMap((breakdown) => {
      const elapsed = { ...breakdown, durationMin: getElapsedMin(breakdown, nowMs) };
      return createBreakdownEntries(elapsed, uncapturedIntervals, nowMs);
    });
  return { ...shift, breakdowns, lossEntries: [...shift.lossEntries, ...pendingEntries] };
}

async function readHandover(
  search: ShiftSearch,
  machine: Machine,
  current: ShiftOccurrence,
): Promise<ShiftDetail | undefined> {
  const { context } = search;
  const shift = await findShift(search, current.productionDay, "earlier", ({ end, intervals }) => {
    const hasProduction = intervals.some(({ status }) => status !== "planned_off");
    return hasProduction && toEpochMs(end) <= context.nowMs;
  });
  if (shift === undefined) return undefined;
  // A breakdown between two shifts belongs to the handover too.
  const hasEnded = toEpochMs(current.end) <= context.nowMs;
  return readShiftDetail(
    context,
    machine,
    shift,
    hasEnded ? context.nowMs : toEpochMs(current.start),
  );
}

async function readNextShift(
  context: StoreContext,
  machine: Machine,
  current: ShiftOccurrence | undefined,
): Promise<Dashboard["nextShift"]> {
  const { nowMs } = context;
  const range = current && toTimeRange(current);
  const isRunning = range !== undefined && range.startMs <= nowMs && nowMs < range.endMs;
  if (isRunning || machine.archived) return undefined;
  const today = toLocalDay(nowMs);
  for (const day of listDays(today, addDays(today, LOOKAHEAD_DAY_COUNT))) {
    const interval = (await planDays(context, machine, [day]))
      .flatMap(({ intervals }) => intervals)
      .find(({ status, start }) => status !== "planned_off" && toEpochMs(start) > nowMs);
    if (interval !== undefined) return { start: interval.start };
  }
  return {};
}

/** Shows the current shift if `selection` is absent or matches no shift. */
export async function readDashboard(
  context: StoreContext,
  { machineId, selection }: { readonly machineId: string; readonly selection?: ShiftReference },
): Promise<Dashboard> {
  const machine = await readMachine(context.repository, machineId);
  const search = { context, machineId, index: await readDayIndex(context.repository, machineId) };
  const current = await findCurrentShift(search);
  const shift = (selection && (await findSelectedShift(search, selection))) ?? current;
  const isCurrent = shift?.start === current?.start;
  const neighbours = shift && (await findNeighbours(search, shift));
  const hasHandover = current !== undefined && isCurrent && !machine.archived;
  return {
    shift: shift && (await readShiftDetail(context, machine, shift)),
    isCurrent,
    previous: neighbours?.previous,
    next: neighbours?.next,
    handover: hasHandover ? await readHandover(search, machine, current) : undefined,
    nextShift: await readNextShift(context, machine, current),
    oldestUncaptured: toShiftReference(await findOldestUncaptured(search)),
  };
}
