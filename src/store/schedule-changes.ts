import { ALL_DAYS, listIndexedDays } from "@/domain/day-index";
import { hasIntervalData, type Interval, removeIntervals } from "@/domain/day-record";
import { filterByMachine, type Machine } from "@/domain/machine";
import { getShiftRange, listShiftsOfDay } from "@/domain/schedule";
import { addDays, toEpochMs, toLocalDay } from "@/domain/time";
import { readDayIndex, readDayRange } from "@/storage/day-records";
import { stageDays } from "@/storage/day-writes";

import type { StoreContext } from "./app-store";
import { planDays } from "./day-planning";
import { readProductionDay } from "./machine-reads";
import { syncSchedule } from "./schedule-sync";

/** Stages the removal of the matching intervals without entries, from `firstDay` on. */
async function removeBlankIntervals(
  { repository }: StoreContext,
  machineId: string,
  firstDay: string,
  shouldRemove: (interval: Interval) => boolean,
): Promise<void> {
  const { records } = await readDayRange(repository, machineId, { ...ALL_DAYS, firstDay });
  const reducedRecords = records.map((record) =>
    removeIntervals(
      record,
      (interval) => shouldRemove(interval) && !hasIntervalData(record, interval),
    ),
  );
  await stageDays(repository, machineId, reducedRecords);
}

/** `firstDay` and the stored days after it. */
async function listDaysFrom(
  { repository }: StoreContext,
  machineId: string,
  firstDay: string,
): Promise<string[]> {
  const index = await readDayIndex(repository, machineId);
  return [...new Set([firstDay, ...listIndexedDays(index, { ...ALL_DAYS, firstDay })])];
}

/** The current production day under the stored intervals or the staged shifts, whichever is first. */
async function findFirstCurrentDay(context: StoreContext, machineId: string): Promise<string> {
  const { repository, nowMs } = context;
  const yesterday = addDays(toLocalDay(nowMs), -1);
  const shifts = filterByMachine(await repository.shifts.read(), machineId);
  const isNightShiftRunning = listShiftsOfDay(shifts, yesterday).some(
    (shift) => getShiftRange(shift, yesterday).endMs > nowMs,
  );
  return isNightShiftRunning ? yesterday : readProductionDay(repository, machineId, nowMs);
}

/** Applies a changed shift pattern or `intervalMin` from the current production day on. */
export async function replanSchedule(context: StoreContext, machine: Machine): Promise<void> {
  if (machine.archived) return;
  const firstDay = await findFirstCurrentDay(context, machine.id);
  await removeBlankIntervals(context, machine.id, firstDay, () => true);
  const days = await listDaysFrom(context, machine.id, firstDay);
  await stageDays(context.repository, machine.id, await planDays(context, machine, days));
  await syncSchedule(context, machine);
}

/** Removes the open intervals of a machine that is being archived. */
export async function suspendSchedule(context: StoreContext, machine: Machine): Promise<void> {
  const { repository, nowMs } = context;
  const firstDay = await readProductionDay(repository, machine.id, nowMs);
  await removeBlankIntervals(context, machine.id, firstDay, ({ end }) => toEpochMs(end) > nowMs);
}

/** Plans the rest of the current production day, so that nothing is due at once. */
export async function resumeSchedule(context: StoreContext, machine: Machine): Promise<void> {
  const days = await listDaysFrom(
    context,
    machine.id,
    await findFirstCurrentDay(context, machine.id),
  );
  const records = await planDays(context, machine, days, { afterMs: context.nowMs });
  await stageDays(context.repository, machine.id, records);
  await syncSchedule(context, machine);
}
