import type { Action } from "@/domain/action";
import { getElapsedMin } from "@/domain/breakdown-split";
import { isDayInRange } from "@/domain/day-index";
import type { Breakdown } from "@/domain/day-record";
import { applyFilter, type EvaluationFilter } from "@/domain/evaluation";
import type { Period } from "@/domain/period";
import { findStartInterval } from "@/domain/summary";
import { listMonths } from "@/domain/time";
import { readDays } from "@/storage/day-records";
import { readBreakdownLog } from "@/storage/month-values";

import type { StoreContext } from "./app-store";

interface LongestBreakdownsInput {
  readonly machineId: string;
  readonly period: Period;
  readonly filter: EvaluationFilter;
  readonly maxCount: number;
}

export function sortByDuration(breakdowns: readonly Breakdown[], nowMs: number): Breakdown[] {
  return [...breakdowns].sort(
    (first, second) => getElapsedMin(second, nowMs) - getElapsedMin(first, nowMs),
  );
}

/** As in the summaries, a breakdown has the shift and product of the interval in which it starts. */
async function matchesFilter(
  { repository }: StoreContext,
  breakdown: Breakdown,
  filter: EvaluationFilter,
): Promise<boolean> {
  if (filter.shiftName === undefined && filter.productId === undefined) return true;
  const { records } = await readDays(repository, breakdown.machineId, [breakdown.productionDay]);
  const intervals = records.flatMap((record) => findStartInterval(record, breakdown) ?? []);
  return applyFilter(intervals, { filter, shifts: await repository.shifts.read() }).length > 0;
}

/** The longest breakdowns that start in `period` and match `filter`, the longest first. */
export async function readLongestBreakdowns(
  context: StoreContext,
  { machineId, period, filter, maxCount }: LongestBreakdownsInput,
): Promise<Breakdown[]> {
  if (maxCount === 0) return [];
  const months = listMonths(period.firstDay, period.lastDay);
  const log = await readBreakdownLog(context.repository, machineId, months);
  const candidates = log.breakdowns.filter((item) => isDayInRange(item.productionDay, period));
  const breakdowns: Breakdown[] = [];
  for (const breakdown of sortByDuration(candidates, context.nowMs)) {
    if (await matchesFilter(context, breakdown, filter)) breakdowns.push(breakdown);
    if (breakdowns.length === maxCount) break;
  }
  return breakdowns;
}

/** Resolves with `undefined` if the machine's actions are unreadable. */
export function readActionsIfReadable(
  { repository }: StoreContext,
  machineId: string,
): Promise<readonly Action[] | undefined> {
  return repository.getActions(machineId).readIfReadable();
}
