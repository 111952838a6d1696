import { applyClosures, type Closure, isForMachine, validateClosure } from "@/domain/calendar";
import { removeById, upsertById } from "@/domain/collection";
import { listIndexedDays, listUncapturedDays } from "@/domain/day-index";
import type { DayRecord } from "@/domain/day-record";
import { createFailure, type Result, SUCCESS } from "@/domain/failure";
import type { Machine } from "@/domain/machine";
import { getNameKey } from "@/domain/typed-input";
import { readDayIndex, readDays } from "@/storage/day-records";
import { stageDays } from "@/storage/day-writes";

import type { AppStore, StoreContext } from "./app-store";
import { reallocateIntervals } from "./day-planning";
import { readMachine } from "./machine-reads";
import { type ProgressListener, runCommand } from "./run-command";

export interface ClosureInput extends Omit<Closure, "shift"> {
  /** `null` for whole days. */
  readonly shiftName: string | null;
}

/** Makes the stored intervals of `days` follow the staged calendar. */
async function applyCalendar(
  context: StoreContext,
  machine: Machine,
  days: string[],
): Promise<void> {
  const { repository } = context;
  const calendar = await repository.calendar.read();
  const changedRecords: DayRecord[] = [];
  for (const record of (await readDays(repository, machine.id, days)).records) {
    const intervals = record.intervals.map((interval) => applyClosures(interval, calendar));
    const changed = intervals.filter((interval, index) => interval !== record.intervals[index]);
    if (changed.length === 0) continue;
    changedRecords.push(
      await reallocateIntervals(context, machine, { ...record, intervals }, changed),
    );
  }
  await stageDays(repository, machine.id, changedRecords);
}

async function applyClosureChange(
  context: StoreContext,
  closure: Closure,
  listAffectedDays: typeof listIndexedDays,
  onProgress: ProgressListener | undefined,
): Promise<Result> {
  const machines = (await context.repository.machines.read()).filter(({ id }) =>
    isForMachine(closure, id),
  );
  for (const [machineIndex, machine] of machines.entries()) {
    const dayIndex = await readDayIndex(context.repository, machine.id);
    await applyCalendar(context, machine, listAffectedDays(dayIndex, closure));
    onProgress?.((machineIndex + 1) / machines.length);
  }
  return SUCCESS;
}

/** Marks uncaptured intervals as planned off, now and when later days are generated. */
export function addClosure(
  store: AppStore,
  input: ClosureInput,
  onProgress?: ProgressListener,
): Promise<Result> {
  return runCommand(store, async (context) => {
    const { repository } = context;
    const [failure] = validateClosure(input);
    if (failure !== undefined) return createFailure(failure);
    const { shiftName, ...fields } = input;
    if (input.machineId !== null) await readMachine(repository, input.machineId);
    const shiftIds = (await repository.shifts.read())
      .filter(({ name }) => shiftName !== null && getNameKey(name) === getNameKey(shiftName))
      .filter(({ machineId }) => input.machineId === null || machineId === input.machineId)
      .map(({ id }) => id);
    if (shiftName !== null && shiftIds.length === 0) {
      return createFailure({ code: "notFound", field: "shiftName" });
    }
    const shift = shiftName === null ? null : { name: shiftName, ids: shiftIds };
    const closure = { ...fields, shift, note: input.note.trim() };
    await repository.calendar.update((calendar) => ({
      ...calendar,
      closures: upsertById(calendar.closures, closure),
    }));
    return applyClosureChange(context, closure, listUncapturedDays, onProgress);
  });
}

/** The intervals that the closure switched off become uncaptured, with their breakdown minutes. */
export function removeClosure(
  store: AppStore,
  closureId: string,
  onProgress?: ProgressListener,
): Promise<Result> {
  return runCommand(store, async (context) => {
    const { repository } = context;
    const closure = (await repository.calendar.read()).closures.find(({ id }) => id === closureId);
    if (closure === undefined) return createFailure({ code: "notFound" });
    await repository.calendar.update((calendar) => ({
      ...calendar,
      closures: removeById(calendar.closures, closureId),
    }));
    return applyClosureChange(context, closure, listIndexedDays, onProgress);
  });
}
