import {
  applyCapture,
  buildCapture,
  type CaptureEntry,
  createZeroEntry,
  findCaptureBlocker,
  getDefaultProductId,
  getPossiblePcs,
  isFilledByBreakdowns,
  isPieceCountPlausible,
  validateCaptureEntry,
} from "@/domain/capture";
import { groupBy } from "@/domain/collection";
import { findIndexedDayAfter } from "@/domain/day-index";
import type { DayRecord, Interval } from "@/domain/day-record";
import { createFailure, type Result, SUCCESS } from "@/domain/failure";
import type { Machine } from "@/domain/machine";
import { toLocalDay } from "@/domain/time";
import { readDayIndex, readDays } from "@/storage/day-records";

import { stageCapturedDays } from "./action-measurement";
import type { AppStore, StoreContext } from "./app-store";
import {
  findInterval,
  type IntervalReference,
  readCaptureSource,
  readDaySource,
} from "./capture-reads";
import { updateMachine } from "./machine-reads";
import { runCommand } from "./run-command";

/** Makes the product of `captured` the machine's current one, unless a later capture exists. */
async function updateCurrentProduct(
  { repository, nowMs }: StoreContext,
  machine: Machine,
  record: DayRecord,
  captured: Interval,
): Promise<void> {
  if (captured.status !== "captured" || captured.productId === machine.currentProductId) return;
  const isCaptured = ({ status }: Interval): boolean => status === "captured";
  if (record.intervals.findLast(isCaptured)?.id !== captured.id) return;
  const index = await readDayIndex(repository, machine.id);
  const today = toLocalDay(nowMs);
  let laterDay = findIndexedDayAfter(index, record.productionDay);
  // A capture after today was made under a wrong clock and does not count as later.
  while (laterDay !== undefined && laterDay <= today) {
    const { records } = await readDays(repository, machine.id, [laterDay]);
    if (records.some(({ intervals }) => intervals.some(isCaptured))) return;
    laterDay = findIndexedDayAfter(index, laterDay);
  }
  await updateMachine(repository, machine.id, { currentProductId: captured.productId });
}

/** Captures an interval or corrects its entry. */
export function saveCapture(
  store: AppStore,
  reference: IntervalReference,
  entry: CaptureEntry,
  { isPieceCountConfirmed = false }: { readonly isPieceCountConfirmed?: boolean } = {},
): Promise<Result> {
  return runCommand(store, async (context) => {
    const { record, captureContext } = await readCaptureSource(context, reference);
    const failure =
      findCaptureBlocker(captureContext) ?? validateCaptureEntry(captureContext, entry)[0];
    if (failure !== undefined) return createFailure(failure);
    const capture = buildCapture(captureContext, entry);
    if (!isPieceCountConfirmed && !isPieceCountPlausible(capture)) {
      return createFailure({ code: "pieceCountUnconfirmed", possiblePcs: getPossiblePcs(capture) });
    }
    const nextRecord = applyCapture(record, capture);
    await stageCapturedDays(context, reference.machineId, [nextRecord]);
    await updateCurrentProduct(context, captureContext.machine, nextRecord, capture.interval);
    return SUCCESS;
  });
}

/** Captures, with 0 pieces, due intervals of one machine that breakdowns fill completely. */
export function confirmFilledIntervals(
  store: AppStore,
  machineId: string,
  references: readonly IntervalReference[],
): Promise<Result> {
  return runCommand(store, async (context) => {
    const nextRecords: DayRecord[] = [];
    for (const [productionDay, dayReferences] of groupBy(
      references,
      (item) => item.productionDay,
    )) {
      const source = await readDaySource(context, machineId, productionDay);
      let { record } = source;
      for (const { id } of dayReferences) {
        const captureContext = { ...source.dayContext, interval: findInterval(record, id) };
        if (!isFilledByBreakdowns(captureContext))
          return createFailure({ code: "intervalNotFilled" });
        const entry = createZeroEntry(getDefaultProductId(record, captureContext));
        record = applyCapture(record, buildCapture(captureContext, entry));
      }
      nextRecords.push(record);
    }
    await stageCapturedDays(context, machineId, nextRecords);
    return SUCCESS;
  });
}
