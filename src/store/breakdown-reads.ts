import { getBreakdownRange } from "@/domain/breakdown-split";
import { ALL_DAYS, type DayRange, listIndexedMonths } from "@/domain/day-index";
import type { Breakdown, Interval } from "@/domain/day-record";
import { MAX_BREAKDOWN_DAY_COUNT } from "@/domain/limits";
import type { Machine } from "@/domain/machine";
import { addDays, toEpochMs, toLocalDay } from "@/domain/time";
import { getOverlapMin, type TimeRange } from "@/domain/time-range";
import { readDayIndex, readDays } from "@/storage/day-records";
import { readBreakdownLog } from "@/storage/month-values";
import type { Repository } from "@/storage/repository";

import { createNotFoundError, readMachine } from "./machine-reads";

/**
 * The production days whose intervals can overlap `range`. A night shift belongs to the day before,
 * and one more day on each side covers records written in another time zone.
 */
export function getTouchedDays({ startMs, endMs }: TimeRange): DayRange {
  return {
    firstDay: addDays(toLocalDay(startMs), -2),
    lastDay: Number.isFinite(endMs) ? addDays(toLocalDay(endMs), 1) : ALL_DAYS.lastDay,
  };
}

/** Searches the newest month first. */
export async function findBreakdown(
  repository: Repository,
  machineId: string,
  breakdownId: string,
): Promise<Breakdown | undefined> {
  const months = listIndexedMonths(await readDayIndex(repository, machineId), ALL_DAYS);
  for (const month of months.reverse()) {
    const { breakdowns } = await readBreakdownLog(repository, machineId, [month]);
    const breakdown = breakdowns.find(({ id }) => id === breakdownId);
    if (breakdown !== undefined) return breakdown;
  }
  return undefined;
}

/** Ends the command or query with the failure "notFound" if the breakdown does not exist. */
export async function readBreakdown(
  repository: Repository,
  machineId: string,
  breakdownId: string,
): Promise<Breakdown> {
  await readMachine(repository, machineId);
  const breakdown = await findBreakdown(repository, machineId, breakdownId);
  if (breakdown === undefined) throw createNotFoundError("breakdown", breakdownId);
  return breakdown;
}

/** A breakdown in an unreadable day record cannot be ended, so it does not count as ongoing. */
export async function readOngoingBreakdown(
  repository: Repository,
  { id, ongoingBreakdownId }: Machine,
): Promise<Breakdown | undefined> {
  if (ongoingBreakdownId === undefined) return undefined;
  const breakdown = await findBreakdown(repository, id, ongoingBreakdownId);
  if (breakdown === undefined) return undefined;
  const { records } = await readDays(repository, id, [breakdown.productionDay]);
  return records.length > 0 ? breakdown : undefined;
}

/** The ended and ongoing breakdowns that overlap `range`. */
export async function readBreakdownsInRange(
  repository: Repository,
  machine: Machine,
  range: TimeRange,
): Promise<Breakdown[]> {
  const { firstDay, lastDay } = getTouchedDays(range);
  const startDays = { firstDay: addDays(firstDay, -MAX_BREAKDOWN_DAY_COUNT), lastDay };
  const months = listIndexedMonths(await readDayIndex(repository, machine.id), startDays);
  const { breakdowns } = await readBreakdownLog(repository, machine.id, months);
  const candidates = breakdowns.filter(({ durationMin }) => durationMin !== null);
  const ongoingBreakdown = await readOngoingBreakdown(repository, machine);
  if (ongoingBreakdown !== undefined) candidates.push(ongoingBreakdown);
  return candidates.filter((breakdown) => getOverlapMin(range, getBreakdownRange(breakdown)) > 0);
}

/** The breakdowns that overlap the span of `intervals`, which are in ascending order. */
export async function readBreakdownsInIntervals(
  repository: Repository,
  machine: Machine,
  intervals: readonly Interval[],
): Promise<Breakdown[]> {
  const first = intervals[0];
  const last = intervals.at(-1);
  if (first === undefined || last === undefined) return [];
  const range = { startMs: toEpochMs(first.start), endMs: toEpochMs(last.end) };
  return readBreakdownsInRange(repository, machine, range);
}
