import {
  type ExtraShift,
  isForMachine,
  listExtraShifts,
  validateExtraShift,
} from "@/domain/calendar";
import { removeById } from "@/domain/collection";
import { removeIntervals } from "@/domain/day-record";
import { createFailure, type Result, SUCCESS } from "@/domain/failure";
import { filterByMachine, getShiftName, type Machine } from "@/domain/machine";
import { buildIntervalWindows, getShiftRange, type IntervalWindow } from "@/domain/schedule";
import { addDays, listDays } from "@/domain/time";
import { getOverlapMin, toTimeRange } from "@/domain/time-range";
import { normalizeName } from "@/domain/typed-input";
import { readDays } from "@/storage/day-records";
import { stageDays } from "@/storage/day-writes";

import type { AppStore, StoreContext } from "./app-store";
import { planDays } from "./day-planning";
import { readMachine, readProductionDay } from "./machine-reads";
import { runCommand } from "./run-command";
import { syncSchedule } from "./schedule-sync";

/** The stored intervals of `day`, or the scheduled ones if the day is still to be generated. */
async function listDayWindows(
  { repository, nowMs }: StoreContext,
  machine: Machine,
  productionDay: string,
): Promise<readonly IntervalWindow[]> {
  const [record] = (await readDays(repository, machine.id, [productionDay])).records;
  if (record !== undefined) return record.intervals;
  if (productionDay < (await readProductionDay(repository, machine.id, nowMs))) return [];
  const shifts = [
    ...filterByMachine(await repository.shifts.read(), machine.id),
    ...listExtraShifts(await repository.calendar.read(), machine.id, productionDay),
  ];
  return buildIntervalWindows({ shifts, intervalMin: machine.intervalMin, productionDay });
}

async function findOverlappingShiftName(
  context: StoreContext,
  machine: Machine,
  extraShift: ExtraShift,
): Promise<string | undefined> {
  const { productionDay } = extraShift;
  const range = getShiftRange(extraShift, productionDay);
  for (const day of listDays(addDays(productionDay, -1), addDays(productionDay, 1))) {
    const windows = await listDayWindows(context, machine, day);
    const overlapping = windows.find((item) => getOverlapMin(range, toTimeRange(item)) > 0);
    if (overlapping !== undefined) {
      return getShiftName(await context.repository.shifts.read(), overlapping);
    }
  }
  return undefined;
}

/** A later day gets the shift when it is generated. */
async function planExtraShift(
  context: StoreContext,
  machine: Machine,
  { id, machineId, productionDay }: ExtraShift,
): Promise<void> {
  const { repository, nowMs } = context;
  const { records } = await readDays(repository, machine.id, [productionDay]);
  const isPast = productionDay < (await readProductionDay(repository, machine.id, nowMs));
  // A past day without a record predates the machine, which only an explicit choice overrides.
  if (records.length === 0 && !(isPast && machineId === machine.id)) return;
  const plannedRecords = await planDays(context, machine, [productionDay], { shiftId: id });
  await stageDays(repository, machine.id, plannedRecords);
}

/** A second call with the same `input.id` changes nothing. */
export function addExtraShift(store: AppStore, input: ExtraShift): Promise<Result> {
  return runCommand(store, async (context) => {
    const { repository } = context;
    const { extraShifts } = await repository.calendar.read();
    if (extraShifts.some(({ id }) => id === input.id)) return SUCCESS;
    const [failure] = validateExtraShift(input);
    if (failure !== undefined) return createFailure(failure);
    if (input.machineId !== null && (await readMachine(repository, input.machineId)).archived) {
      return createFailure({ code: "machineArchived" });
    }
    const extraShift = { ...input, name: normalizeName(input.name) };
    const machines = (await repository.machines.read()).filter(
      ({ id, archived }) => !archived && isForMachine(extraShift, id),
    );
    for (const machine of machines) {
      await syncSchedule(context, machine);
      const shiftName = await findOverlappingShiftName(context, machine, extraShift);
      if (shiftName !== undefined) {
        const machineName = machine.name;
        return createFailure({ code: "extraShiftOverlaps", machineName, shiftName, field: "end" });
      }
    }
    await repository.calendar.update((calendar) => ({
      ...calendar,
      extraShifts: [...calendar.extraShifts, extraShift],
    }));
    for (const machine of machines) await planExtraShift(context, machine, extraShift);
    return SUCCESS;
  });
}

/** Removes the shift's intervals, except the captured ones. */
export function removeExtraShift(store: AppStore, extraShiftId: string): Promise<Result> {
  return runCommand(store, async (context) => {
    const { repository } = context;
    const { extraShifts } = await repository.calendar.read();
    const extraShift = extraShifts.find(({ id }) => id === extraShiftId);
    if (extraShift === undefined) return createFailure({ code: "notFound" });
    await repository.calendar.update((calendar) => ({
      ...calendar,
      extraShifts: removeById(extraShifts, extraShiftId),
    }));
    for (const machine of await repository.machines.read()) {
      if (!isForMachine(extraShift, machine.id)) continue;
      const { records } = await readDays(repository, machine.id, [extraShift.productionDay]);
      const reducedRecords = records.map((record) =>
        removeIntervals(
          record,
          ({ shiftId, status }) => shiftId === extraShiftId && status !== "captured",
        ),
      );
      await stageDays(repository, machine.id, reducedRecords);
      // Removing a running night shift ends its production day.
      await syncSchedule(context, machine);
    }
    return SUCCESS;
  });
}
