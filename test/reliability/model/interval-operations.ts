import type { CaptureEntry } from "@/domain/capture";
import type { Interval } from "@/domain/day-record";
import { confirmFilledIntervals, saveCapture } from "@/store/capture-commands";
import { readFilledIntervals } from "@/store/capture-reads";
import {
  clearIntervalEntry,
  mergeIntervals,
  splitInterval,
  undoSplit,
} from "@/store/interval-commands";
import { runQuery } from "@/store/run-command";

import { buildCaptureEntry } from "../../support/builders";
import { unwrapResult } from "../../support/test-store";
import {
  createId,
  findInterval,
  findReasonId,
  listRecords,
  type Operation,
  type Step,
} from "./simulation";

function getExpectedCycleSec({ model }: Step, intervalId: string, productId?: string): number {
  const previous = model.entryByIntervalId.get(intervalId);
  if (previous?.idealCycleSec !== undefined && previous.productId === productId) {
    return previous.idealCycleSec;
  }
  return model.productById.get(productId ?? "")?.idealCycleSec ?? model.idealCycleSec;
}

function recordEntry(step: Step, interval: Interval, entry: CaptureEntry): void {
  const { id, productionDay, shiftId, plannedMin } = interval;
  const expected = entry.isPlannedOff
    ? { ...entry, goodPcs: 0, scrapPcs: 0, stepperMinByReasonId: {}, productId: undefined }
    : entry;
  step.model.entryByIntervalId.set(id, {
    ...expected,
    productionDay,
    shiftId,
    plannedMin,
    idealCycleSec: entry.isPlannedOff ? undefined : getExpectedCycleSec(step, id, entry.productId),
  });
}

export const INTERVAL_OPERATIONS: Record<string, Operation> = {
  async saveCapture(step) {
    const { choices, model } = step;
    const interval = findInterval(step);
    if (interval === undefined) return undefined;
    const entry: CaptureEntry = {
      isPlannedOff: choices.getBoolean(0.15),
      goodPcs: choices.getInteger(0, 200),
      scrapPcs: choices.getInteger(0, 9),
      stepperMinByReasonId: {
        [findReasonId(step)]: choices.getInteger(1, 45),
        [findReasonId(step)]: choices.getInteger(1, 20),
      },
      note: createId(step),
      productId: choices.findItem([undefined, ...model.productById.keys()]),
    };
    const options = { isPieceCountConfirmed: choices.getBoolean(0.9) };
    const result = await saveCapture(step.store, interval, entry, options);
    if (result.ok) recordEntry(step, interval, entry);
    return result;
  },

  async confirmFilledIntervals(step) {
    const { store, machine } = step;
    const filled = unwrapResult(
      await runQuery(store, (context) => readFilledIntervals(context, machine.id)),
    );
    if (filled.length === 0) return undefined;
    unwrapResult(await confirmFilledIntervals(store, machine.id, filled));
    // The command chooses the product, so the model has to take it from the record.
    for (const stored of listRecords(step).flatMap((record) => record.intervals)) {
      if (!filled.some(({ id }) => id === stored.id)) continue;
      recordEntry(step, stored, buildCaptureEntry({ goodPcs: 0, productId: stored.productId }));
    }
    return { ok: true, value: undefined };
  },

  async clearIntervalEntry(step) {
    const interval = findInterval(step, ({ status }) => status !== "due");
    if (interval === undefined) return undefined;
    const result = await clearIntervalEntry(step.store, interval);
    if (result.ok) step.model.entryByIntervalId.delete(interval.id);
    return result;
  },

  async splitInterval(step) {
    const interval = findInterval(step);
    if (interval === undefined) return undefined;
    const splitAtMs = Date.parse(interval.start) + step.choices.getInteger(0, 4000) * 1000;
    return splitInterval(step.store, interval, splitAtMs);
  },

  async undoSplit(step) {
    const interval = findInterval(step, ({ startsAtSplit }) => startsAtSplit === true);
    return interval === undefined ? undefined : undoSplit(step.store, interval);
  },

  async mergeIntervals(step) {
    const first = findInterval(step);
    if (first === undefined) return undefined;
    const record = listRecords(step).find((item) => item.productionDay === first.productionDay);
    const ids = (record?.intervals ?? []).map(({ id }) => id);
    const mergedIds = ids.slice(ids.indexOf(first.id)).slice(0, step.choices.getInteger(2, 3));
    return mergeIntervals(step.store, first, mergedIds);
  },
};
