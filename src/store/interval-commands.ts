import { resetIntervalLosses } from "@/domain/breakdown-split";
import { insertIntervals } from "@/domain/day-plan";
import { clearInterval, type DayRecord, type Interval, removeIntervals } from "@/domain/day-record";
import { createFailure, createSuccess, type Result } from "@/domain/failure";
import { divideInterval, findUndoableSplit, joinIntervals } from "@/domain/interval-structure";

import { stageCapturedDays } from "./action-measurement";
import type { AppStore } from "./app-store";
import { findInterval, type IntervalReference, readDaySource } from "./capture-reads";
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
  getReplacement: (record: DayRecord) => Result<Replacement>,
): Promise<Result<readonly Interval[]>> {
  return runCommand(store, async (context) => {
    const { record, dayContext } = await readDaySource(context, machineId, productionDay);
    const replacement = getReplacement(record);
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

function getJoinReplacement(
  record: DayRecord,
  intervalIds: readonly string[],
): Result<Replacement> {
  const joined = joinIntervals(record, intervalIds);
  return joined.ok ? createSuccess({ removedIds: intervalIds, intervals: [joined.value] }) : joined;
}

export function splitInterval(
  store: AppStore,
  reference: IntervalReference,
  splitAtMs: number,
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, reference, (record) => {
    const parts = divideInterval(findInterval(record, reference.id), splitAtMs);
    return parts.ok ? createSuccess({ removedIds: [reference.id], intervals: parts.value }) : parts;
  });
}

/** `reference` is either part of the split. */
export function undoSplit(
  store: AppStore,
  reference: IntervalReference,
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, reference, (record) => {
    const partIds = findUndoableSplit(record, findInterval(record, reference.id).id);
    if (partIds === undefined) return createFailure({ code: "intervalHasEntry" });
    return getJoinReplacement(record, partIds);
  });
}

export function mergeIntervals(
  store: AppStore,
  day: DayReference,
  intervalIds: readonly string[],
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, day, (record) => getJoinReplacement(record, intervalIds));
}

/** Discards the entry of a captured or planned-off interval, which becomes uncaptured again. */
export function clearIntervalEntry(
  store: AppStore,
  reference: IntervalReference,
): Promise<Result<readonly Interval[]>> {
  return replaceIntervals(store, reference, (record) => {
    const interval = clearInterval(findInterval(record, reference.id));
    return createSuccess({ removedIds: [interval.id], intervals: [interval] });
  });
}
