import { resetIntervalLosses } from "@/domain/breakdown-split";
import { applyClosures, EMPTY_CALENDAR } from "@/domain/calendar";
import { insertIntervals } from "@/domain/day-plan";
import { clearInterval, type DayRecord, type Interval, removeIntervals } from "@/domain/day-record";
import { createFailure, createSuccess, type Result } from "@/domain/failure";
import { divideInterval, findUndoableSplit, joinIntervals } from "@/domain/interval-structure";
import { getOverlapMin, toTimeRange } from "@/domain/time-range";
import { readDays } from "@/storage/day-records";

import { stageCapturedDays } from "./action-measurement";
import type { AppStore, StoreContext } from "./app-store";
import { findInterval, type IntervalReference, readDaySource } from "./capture-reads";
import { listSurroundingDays } from "./day-planning";
import { runCommand } from "./run-command";

type DayReference = Omit<IntervalReference, "id">;

interface Replacement {
  readonly removedIds: readonly string[];
  readonly intervals: readonly Interval[];
}

/** Replaces intervals of one day. Breakdown minutes follow. Resolves with the new intervals. */
function replaceIntervals(
  store: AppStore,
  { machineId, productionDay }: DayReference,
  getReplacement: (record: DayRecord, context: StoreContext) => Promise<Result<Replacement>>,
): Promise<Result<readonly Interval[]>> {
  return runCommand(store, async (context) => {
    const { record, dayContext } = await readDaySource(context, machineId, productionDay);
    const replacement = await getReplacement(record, context);
    if (!replacement.ok) return replacement;
    const { removedIds, intervals } = replacement.value;
    const remainder = removeIntervals(record, ({ id }) => removedIds.includes(id));
    const nextRecord = resetIntervalLosses(
      insertIntervals(remainder, intervals),
      intervals,
      dayContext.breakdowns,
      context.nowMs,
    );
    await stageCapturedDays(context, machineId, [nextRecord]);
    return createSuccess(intervals);
  });
}

async function planJoin(
  { repository }: StoreContext,
  record: DayRecord,
  intervalIds: readonly string[],
): Promise<Result<Replacement>> {
  const joined = joinIntervals(record, intervalIds);
  if (!joined.ok) return joined;
  // After a change of shifts or time zone, a gap can hold an interval of another production day.
  const otherDays = listSurroundingDays(record.productionDay).filter(
    (day) => day !== record.productionDay,
  );
  const { records } = await readDays(repository, record.machineId, otherDays);
  const joinedRange = toTimeRange(joined.value);
  const isGapOccupied = records
    .flatMap(({ intervals }) => intervals)
    .some((interval) => getOverlapMin(joinedRange, toTimeRange(interval)) > 0);
  if (isGapOccupied) return createFailure({ code: "intervalsNotConsecutive" });
  return createSuccess({ removedIds: intervalIds, intervals: [joined.value] });
}

export function splitInterval(
  store: AppStore,
  reference: IntervalReference,
  splitAtMs: number,
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, reference, async (record) => {
    const parts = divideInterval(findInterval(record, reference.id), splitAtMs);
    return parts.ok ? createSuccess({ removedIds: [reference.id], intervals: parts.value }) : parts;
  });
}

/** `reference` is either part of the split. */
export function undoSplit(
  store: AppStore,
  reference: IntervalReference,
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, reference, async (record, context) => {
    const partIds = findUndoableSplit(record, findInterval(record, reference.id).id);
    if (partIds === undefined) return createFailure({ code: "intervalHasEntry" });
    return planJoin(context, record, partIds);
  });
}

export function mergeIntervals(
  store: AppStore,
  day: DayReference,
  intervalIds: readonly string[],
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, day, (record, context) => planJoin(context, record, intervalIds));
}

/**
 * Discards a user's entry, after which the interval follows the calendar again. An interval that a
 * closure switched off becomes uncaptured.
 */
export function clearIntervalEntry(
  store: AppStore,
  reference: IntervalReference,
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, reference, async (record, { repository }) => {
    const stored = findInterval(record, reference.id);
    const calendar = (await repository.calendar.readIfReadable()) ?? EMPTY_CALENDAR;
    const cleared = clearInterval(stored);
    const interval = stored.closureId === undefined ? applyClosures(cleared, calendar) : cleared;
    return createSuccess({ removedIds: [interval.id], intervals: [interval] });
  });
}
