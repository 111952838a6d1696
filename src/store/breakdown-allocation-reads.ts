import { getBreakdownRange, getElapsedMin, splitBreakdown } from "@/domain/breakdown-split";
import type { Breakdown, Interval } from "@/domain/day-record";
import { readDayRange } from "@/storage/day-records";

import type { StoreContext } from "./app-store";
import { getTouchedDays, readBreakdown } from "./breakdown-reads";

export interface IntervalShare {
  readonly interval: Interval;
  readonly minutes: number;
}

export interface BreakdownAllocation {
  readonly start: string;
  readonly isOngoing: boolean;
  /** The duration, or the minutes up to now if the breakdown is ongoing. */
  readonly elapsedMin: number;
  /** In ascending order. */
  readonly shares: readonly IntervalShare[];
  readonly unallocatedMin: number;
}

export async function readBreakdownAllocation(
  { repository, nowMs }: StoreContext,
  breakdown: Pick<Breakdown, "machineId" | "start" | "durationMin">,
): Promise<BreakdownAllocation> {
  const timing = { start: breakdown.start, durationMin: getElapsedMin(breakdown, nowMs) };
  const touchedDays = getTouchedDays(getBreakdownRange(timing));
  const { records } = await readDayRange(repository, breakdown.machineId, touchedDays);
  const shares = records
    .flatMap(({ intervals }) => intervals)
    .flatMap((interval) =>
      splitBreakdown(timing, [interval]).map(({ minutes }) => ({ interval, minutes })),
    );
  return {
    start: breakdown.start,
    isOngoing: breakdown.durationMin === null,
    elapsedMin: timing.durationMin,
    shares,
    unallocatedMin: timing.durationMin - sumShareMin(shares),
  };
}

export function sumShareMin(shares: readonly IntervalShare[]): number {
  return shares.reduce((sum, { minutes }) => sum + minutes, 0);
}

export interface BreakdownDetail {
  readonly breakdown: Breakdown;
  readonly allocation: BreakdownAllocation;
}

export async function readBreakdownDetail(
  context: StoreContext,
  { machineId, id }: Pick<Breakdown, "machineId" | "id">,
): Promise<BreakdownDetail> {
  const breakdown = await readBreakdown(context.repository, machineId, id);
  return { breakdown, allocation: await readBreakdownAllocation(context, breakdown) };
}
