import { removeById, upsertById } from "@/domain/collection";
import { EMPTY_DAY_INDEX } from "@/domain/day-index";
import { createFailure, createSuccess, type Result, SUCCESS } from "@/domain/failure";
import { MAX_MACHINE_COUNT } from "@/domain/limits";
import { filterByMachine, type Machine } from "@/domain/machine";
import { type MachineSetup, type ReasonSetup, validateMachineSetup } from "@/domain/machine-setup";
import type { ShiftPattern } from "@/domain/schedule";
import { toInstant, toLocalDay } from "@/domain/time";
import { normalizeName } from "@/domain/typed-input";
import { stageCleanup } from "@/storage/cleanup";
import { stageDayIndex } from "@/storage/day-records";
import type { Repository } from "@/storage/repository";

import type { AppStore, StoreContext } from "./app-store";
import { readOngoingBreakdown } from "./breakdown-reads";
import { type CorrectionOptions, stageCycleCorrection } from "./cycle-correction";
import { resumeCleanup } from "./lifecycle";
import { readMachine, updateMachine } from "./machine-reads";
import { readMachineUsage } from "./machine-usage";
import { runCommand } from "./run-command";
import { replanSchedule, resumeSchedule, suspendSchedule } from "./schedule-changes";
import { syncSchedule } from "./schedule-sync";

type MachineLifecycle = Pick<Machine, "createdAt" | "archived" | "scheduleStartDay">;

function omitMachine<Item extends { readonly machineId: string | null }>(
  items: readonly Item[],
  machineId: string,
): Item[] {
  return items.filter((item) => item.machineId !== machineId);
}

/** Validates and stages the machine with its shifts and reasons. */
async function stageSetup(
  repository: Repository,
  setup: MachineSetup,
  base: MachineLifecycle,
): Promise<Result<Machine>> {
  const otherMachines = removeById(await repository.machines.read(), setup.id);
  const [failure] = validateMachineSetup(
    setup,
    otherMachines.map(({ name }) => name),
  );
  if (failure !== undefined) return createFailure(failure);

  const { id: machineId, idealCycleSec, intervalMin, targetOeePct, shifts, reasons } = setup;
  const machine = {
    ...base,
    id: machineId,
    name: normalizeName(setup.name),
    description: setup.description.trim(),
    idealCycleSec,
    intervalMin,
    targetOeePct,
  };
  await repository.machines.update((machines) => upsertById(machines, machine));
  await repository.shifts.update((allShifts) => [
    ...omitMachine(allShifts, machineId),
    ...shifts.map((shift) => ({ ...shift, machineId, name: normalizeName(shift.name) })),
  ]);
  await repository.lossReasons.update((allReasons) => [
    ...omitMachine(allReasons, machineId),
    ...reasons.map((reason) => ({ ...reason, machineId, name: normalizeName(reason.name) })),
  ]);
  return createSuccess(machine);
}

/** A second call with the same `setup.id` changes nothing. */
export function createMachine(store: AppStore, setup: MachineSetup): Promise<Result> {
  return runCommand(store, async (context) => {
    const { repository, nowMs } = context;
    const machines = await repository.machines.read();
    if (machines.some(({ id }) => id === setup.id)) return SUCCESS;
    if (machines.length >= MAX_MACHINE_COUNT) {
      return createFailure({ code: "tooMany", entity: "machines", maxCount: MAX_MACHINE_COUNT });
    }
    const machine = await stageSetup(repository, setup, {
      createdAt: toInstant(nowMs),
      archived: false,
      scheduleStartDay: toLocalDay(nowMs),
    });
    if (!machine.ok) return machine;
    stageDayIndex(repository, setup.id, EMPTY_DAY_INDEX);
    await syncSchedule(context, machine.value);
    return SUCCESS;
  });
}

/** Keeps each removed reason that has data as inactive, and refuses a change of its category. */
async function protectUsedReasons(
  { repository }: StoreContext,
  setup: MachineSetup,
): Promise<Result<ReasonSetup[]>> {
  const { reasonIds } = await readMachineUsage(repository, setup.id);
  const storedReasons = filterByMachine(await repository.lossReasons.read(), setup.id);
  const retainedReasons: ReasonSetup[] = [];
  for (const stored of storedReasons.filter(({ id }) => reasonIds.has(id))) {
    const edited = setup.reasons.find(({ id }) => id === stored.id);
    if (edited === undefined) retainedReasons.push({ ...stored, active: false });
    else if (edited.category !== stored.category) {
      return createFailure({
        code: "categoryLocked",
        name: stored.name,
        field: `reasons.${stored.id}`,
      });
    }
  }
  return createSuccess([...setup.reasons, ...retainedReasons]);
}

function getScheduleKey(intervalMin: number, shifts: readonly ShiftPattern[]): string {
  const patterns = shifts.map(({ id, start, end, weekdays, breaks }) =>
    JSON.stringify([id, start, end, [...weekdays].sort((first, second) => first - second), breaks]),
  );
  return [intervalMin, ...patterns.sort()].join();
}

export function saveMachineSetup(
  store: AppStore,
  setup: MachineSetup,
  { correctFromDay, onProgress }: CorrectionOptions = {},
): Promise<Result> {
  return runCommand(store, async (context) => {
    const { repository } = context;
    const stored = await readMachine(repository, setup.id);
    const storedShifts = filterByMachine(await repository.shifts.read(), setup.id);
    // Missed days belong to the old schedule.
    await syncSchedule(context, stored);
    const reasons = await protectUsedReasons(context, setup);
    if (!reasons.ok) return reasons;
    const machine = await stageSetup(repository, { ...setup, reasons: reasons.value }, stored);
    if (!machine.ok) return machine;

    const storedScheduleKey = getScheduleKey(stored.intervalMin, storedShifts);
    if (storedScheduleKey !== getScheduleKey(setup.intervalMin, setup.shifts)) {
      await replanSchedule(context, machine.value);
    }
    if (correctFromDay === undefined) return SUCCESS;
    const { id: machineId, idealCycleSec } = setup;
    const correction = { machineId, productId: undefined, idealCycleSec, firstDay: correctFromDay };
    return stageCycleCorrection(context, correction, onProgress);
  });
}

export async function deleteMachine(store: AppStore, machineId: string): Promise<Result> {
  const result = await runCommand(store, async ({ repository }) => {
    await readMachine(repository, machineId);
    await repository.machines.update((machines) => removeById(machines, machineId));
    await repository.shifts.update((shifts) => omitMachine(shifts, machineId));
    await repository.lossReasons.update((reasons) => omitMachine(reasons, machineId));
    if ((await repository.calendar.readIfReadable()) !== undefined) {
      await repository.calendar.update(({ closures, extraShifts }) => ({
        closures: omitMachine(closures, machineId),
        extraShifts: omitMachine(extraShifts, machineId),
      }));
    }
    await stageCleanup(repository, { machineIds: [machineId] });
    return SUCCESS;
  });
  await resumeCleanup(store);
  return result;
}

export function archiveMachine(store: AppStore, machineId: string): Promise<Result> {
  return runCommand(store, async (context) => {
    const machine = await readMachine(context.repository, machineId);
    if (machine.archived) return SUCCESS;
    if ((await readOngoingBreakdown(context.repository, machine)) !== undefined) {
      return createFailure({ code: "machineStopped" });
    }
    await syncSchedule(context, machine);
    await suspendSchedule(context, machine);
    await updateMachine(context.repository, machineId, { archived: true });
    return SUCCESS;
  });
}

export function unarchiveMachine(store: AppStore, machineId: string): Promise<Result> {
  return runCommand(store, async (context) => {
    const machine = await readMachine(context.repository, machineId);
    if (!machine.archived) return SUCCESS;
    const changes = { archived: false, scheduleStartDay: toLocalDay(context.nowMs) };
    await updateMachine(context.repository, machineId, changes);
    await resumeSchedule(context, { ...machine, ...changes });
    return SUCCESS;
  });
}
