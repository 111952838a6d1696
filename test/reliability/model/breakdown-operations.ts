import type { BreakdownPhoto } from "@/domain/breakdown-form-values";
import type { Breakdown, LossEntry } from "@/domain/day-record";
import type { Result } from "@/domain/failure";
import { deleteBreakdown, endBreakdown, saveBreakdown } from "@/store/breakdown-commands";

import { NEW_PHOTO } from "../../support/test-breakdowns";
import { createId, findReasonId, listRecords, type Operation, type Step } from "./simulation";

const MINUTE_MS = 60_000;

function listRows(step: Step, breakdownId: string): LossEntry[] {
  return listRecords(step)
    .flatMap((record) => record.lossEntries)
    .filter((entry) => entry.breakdownId === breakdownId);
}

function findBreakdown(step: Step): Breakdown | undefined {
  return step.choices.findItem(listRecords(step).flatMap((record) => record.breakdowns));
}

/** The minutes that a breakdown gained in an interval replace stepper minutes of its reason. */
function replaceStepperMinutes(step: Step, breakdownId: string, oldRows: LossEntry[]): void {
  for (const { intervalId, reasonId, minutes } of listRows(step, breakdownId)) {
    const entry = step.model.entryByIntervalId.get(intervalId);
    if (entry === undefined) continue;
    const oldRow = oldRows.find(
      (row) => row.intervalId === intervalId && row.reasonId === reasonId,
    );
    const gainedMin = Math.max(0, minutes - (oldRow?.minutes ?? 0));
    const { [reasonId]: stepperMin = 0, ...otherMinutes } = entry.stepperMinByReasonId;
    const stepperMinByReasonId =
      stepperMin > gainedMin
        ? { ...otherMinutes, [reasonId]: stepperMin - gainedMin }
        : otherMinutes;
    step.model.entryByIntervalId.set(intervalId, { ...entry, stepperMinByReasonId });
  }
}

function createTiming({ choices, nowMs }: Step): { startMs: number; durationMin: number | null } {
  const maxAgeMin = choices.getItem([120, 600, 600, 5000]);
  const startMin = Math.floor(nowMs / MINUTE_MS) - choices.getInteger(-30, maxAgeMin);
  const durationMin = choices.getInteger(1, choices.getItem([20, 90, maxAgeMin]));
  return {
    startMs: startMin * MINUTE_MS,
    durationMin: choices.getBoolean(0.2) ? null : durationMin,
  };
}

async function submitBreakdown(step: Step, stored?: Breakdown): Promise<Result<unknown>> {
  const { choices } = step;
  const photos: BreakdownPhoto[] = (stored?.photoUris ?? [])
    .filter(() => choices.getBoolean())
    .map((uri) => ({ kind: "stored", uri }));
  if (choices.getBoolean(0.4)) photos.push(NEW_PHOTO);
  const timing =
    stored !== undefined && choices.getBoolean(0.4)
      ? { startMs: Date.parse(stored.start), durationMin: stored.durationMin }
      : createTiming(step);
  const id = stored?.id ?? createId(step);
  const fields = { ...timing, reasonId: findReasonId(step), comment: createId(step) };
  const input = { ...fields, id, machineId: step.machine.id, authorInitials: "", photos };
  const isSameStop = choices.getItem([true, true, false, undefined]);
  const oldRows = listRows(step, id);

  const result = await saveBreakdown(step.store, input, {
    isNew: stored === undefined,
    isSameStop,
  });
  if (!result.ok) return result;
  step.model.breakdownById.set(id, { ...fields, photoCount: photos.length });
  if (isSameStop === true) replaceStepperMinutes(step, id, oldRows);
  return result;
}

export const BREAKDOWN_OPERATIONS: Record<string, Operation> = {
  createBreakdown: (step) => submitBreakdown(step),

  async editBreakdown(step) {
    const stored = findBreakdown(step);
    return stored === undefined ? undefined : submitBreakdown(step, stored);
  },

  async endBreakdown(step) {
    const { store, machine, model, nowMs } = step;
    const ongoing = [...model.breakdownById].find(([, { durationMin }]) => durationMin === null);
    if (ongoing === undefined) return undefined;
    const [id, expected] = ongoing;
    const isSameStop = step.choices.getBoolean();
    const oldRows = listRows(step, id);
    const result = await endBreakdown(store, machine.id, { isSameStop });
    if (!result.ok) return result;
    const durationMin = Math.max(1, Math.floor((nowMs - expected.startMs) / MINUTE_MS));
    model.breakdownById.set(id, { ...expected, durationMin });
    if (isSameStop) replaceStepperMinutes(step, id, oldRows);
    return result;
  },

  async deleteBreakdown(step) {
    const stored = findBreakdown(step);
    if (stored === undefined) return undefined;
    const result = await deleteBreakdown(step.store, step.machine.id, stored.id);
    if (result.ok) step.model.breakdownById.delete(stored.id);
    return result;
  },
};
