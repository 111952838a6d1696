import { validateDay } from "@/domain/calendar";
import { splitIntoChunks } from "@/domain/collection";
import { ALL_DAYS, listIndexedDays } from "@/domain/day-index";
import type { DayRecord, Interval } from "@/domain/day-record";
import { createFailure, createSuccess, type Failure, type Result, SUCCESS } from "@/domain/failure";
import { MAX_CORRECTION_DAY_COUNT } from "@/domain/limits";
import { getPeriodKey } from "@/domain/storage-keys";
import { sumIntervals } from "@/domain/summary";
import { countDays, toLocalDay } from "@/domain/time";
import { sumTotals, type Totals } from "@/domain/totals";
import { readDayIndex, readDays } from "@/storage/day-records";
import { stageDays } from "@/storage/day-writes";
import { createUnreadableError } from "@/storage/storage-errors";

import type { AppStore, StoreContext } from "./app-store";
import { type ProgressListener, runTask } from "./run-command";

const CHUNK_DAY_COUNT = 31;

/** Sets the cycle time of the intervals captured with one product, or without any. */
export interface CycleCorrection {
  readonly machineId: string;
  readonly productId: string | undefined;
  readonly idealCycleSec: number;
  readonly firstDay: string;
}

/** How a command that changes a cycle time treats history. Without a day it leaves it alone. */
export interface CorrectionOptions {
  readonly correctFromDay?: string;
  readonly onProgress?: ProgressListener;
}

/** Totals of the affected intervals. `capturedCount` is their number. */
export interface CorrectionPreview {
  readonly before: Totals;
  readonly after: Totals;
}

function validateFirstDay(firstDay: string, nowMs: number): Failure | null {
  const dayCount = countDays(firstDay, toLocalDay(nowMs));
  if (dayCount < 1) return { code: "dateInFuture" };
  if (dayCount > MAX_CORRECTION_DAY_COUNT) {
    return { code: "rangeTooLong", maxDayCount: MAX_CORRECTION_DAY_COUNT };
  }
  return validateDay(firstDay);
}

function isAffected(interval: Interval, { productId, idealCycleSec }: CycleCorrection): boolean {
  return (
    interval.status === "captured" &&
    interval.productId === productId &&
    interval.idealCycleSec !== idealCycleSec
  );
}

/** Passes the affected records to `visitChunk`, about a month at a time. */
async function visitAffectedRecords(
  { repository, nowMs }: StoreContext,
  correction: CycleCorrection,
  onProgress: ProgressListener | undefined,
  visitChunk: (records: DayRecord[]) => Promise<void> | void,
): Promise<Result> {
  const { machineId, firstDay } = correction;
  const failure = validateFirstDay(firstDay, nowMs);
  if (failure !== null) return createFailure({ ...failure, field: "correctFromDay" });
  const days = listIndexedDays(await readDayIndex(repository, machineId), {
    ...ALL_DAYS,
    firstDay,
  });
  const chunks = splitIntoChunks(days, CHUNK_DAY_COUNT);
  for (const [index, chunk] of chunks.entries()) {
    const { records, unreadableDays } = await readDays(repository, machineId, chunk);
    const [unreadableDay] = unreadableDays;
    if (unreadableDay !== undefined) {
      throw createUnreadableError(getPeriodKey("day", machineId, unreadableDay));
    }
    await visitChunk(
      records.filter(({ intervals }) => intervals.some((item) => isAffected(item, correction))),
    );
    onProgress?.((index + 1) / chunks.length);
  }
  return SUCCESS;
}

/** Stages the whole correction in the open transaction, so that it cannot end half done. */
export function stageCycleCorrection(
  context: StoreContext,
  correction: CycleCorrection,
  onProgress: ProgressListener | undefined,
): Promise<Result> {
  const { machineId, idealCycleSec } = correction;
  return visitAffectedRecords(context, correction, onProgress, (records) => {
    const correctedRecords = records.map((record) => ({
      ...record,
      intervals: record.intervals.map((interval) =>
        isAffected(interval, correction) ? { ...interval, idealCycleSec } : interval,
      ),
    }));
    return stageDays(context.repository, machineId, correctedRecords);
  });
}

export function previewCycleCorrection(
  store: AppStore,
  correction: CycleCorrection,
  onProgress?: ProgressListener,
): Promise<Result<CorrectionPreview>> {
  const { idealCycleSec } = correction;
  return runTask(store, async (context) => {
    const totalsBefore: Totals[] = [];
    const totalsAfter: Totals[] = [];
    const result = await visitAffectedRecords(context, correction, onProgress, (records) => {
      for (const record of records) {
        const affected = record.intervals.filter((interval) => isAffected(interval, correction));
        const corrected = affected.map((interval) => ({ ...interval, idealCycleSec }));
        totalsBefore.push(sumIntervals(record, affected));
        totalsAfter.push(sumIntervals(record, corrected));
      }
    });
    if (!result.ok) return result;
    return createSuccess({ before: sumTotals(totalsBefore), after: sumTotals(totalsAfter) });
  });
}
