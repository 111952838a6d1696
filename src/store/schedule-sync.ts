import { ALL_DAYS, findIndexedDayBefore, listIndexedDays } from "@/domain/day-index";
import { isDayRunning } from "@/domain/day-plan";
import { hasDayData, hasIntervalData, type Interval, removeIntervals } from "@/domain/day-record";
import { MAX_BACKFILL_DAY_COUNT } from "@/domain/limits";
import { filterByMachine, type Machine } from "@/domain/machine";
import { getShiftRange, listShiftsOfDay } from "@/domain/schedule";
import { addDays, listDays, toEpochMs, toLocalDay } from "@/domain/time";
import { readDayIndex, readDayRange, readDays } from "@/storage/day-records";
import { stageDays, stageDayTruncation } from "@/storage/day-writes";

import type { StoreContext } from "./app-store";
import { planDays } from "./day-planning";
import { readProductionDay } from "./machine-reads";

/** Removes the trailing days without entries that a clock running ahead left behind. */
async function removeBlankFutureDays(
  { repository }: StoreContext,
  machineId: string,
  today: string,
): Promise<void> {
  const index = await readDayIndex(repository, machineId);
  let firstBlankDay: string | undefined;
  let day = index.ranges.at(-1)?.lastDay;
  while (day !== undefined && day > today) {
    const { records, unreadableDays } = await readDays(repository, machineId, [day]);
    if (unreadableDays.length > 0 || records.some(hasDayData)) break;
    firstBlankDay = day;
    day = findIndexedDayBefore(index, day);
  }
  if (firstBlankDay !== undefined) await stageDayTruncation(repository, machineId, firstBlankDay);
}

async function findFirstMissedDay(
  { repository }: StoreContext,
  machine: Machine,
  today: string,
): Promise<string> {
  const lastStoredDay = findIndexedDayBefore(await readDayIndex(repository, machine.id), today);
  // `scheduleStartDay` lies ahead only if the clock was or is wrong, and then limits nothing.
  const startDay = machine.scheduleStartDay <= today ? machine.scheduleStartDay : undefined;
  const lowerBounds = [
    addDays(today, -MAX_BACKFILL_DAY_COUNT),
    lastStoredDay === undefined ? (startDay ?? today) : addDays(lastStoredDay, 1),
    startDay ?? ALL_DAYS.firstDay,
  ];
  return lowerBounds.reduce((latest, day) => (day > latest ? day : latest));
}

async function hasStoredDay(
  context: StoreContext,
  machineId: string,
  day: string,
): Promise<boolean> {
  const { records, unreadableDays } = await readDays(context.repository, machineId, [day]);
  return records.length + unreadableDays.length > 0;
}

/** Stages the current production day and the days missed before it, if they do not exist yet. */
export async function syncSchedule(context: StoreContext, machine: Machine): Promise<void> {
  if (machine.archived) return;
  const { repository, nowMs } = context;
  const today = toLocalDay(nowMs);
  await removeBlankFutureDays(context, machine.id, today);
  if (await hasStoredDay(context, machine.id, today)) return;

  const yesterday = addDays(today, -1);
  if (!(await hasStoredDay(context, machine.id, yesterday))) {
    const firstMissedDay = await findFirstMissedDay(context, machine, today);
    const days = firstMissedDay < today ? listDays(firstMissedDay, yesterday) : [yesterday];
    // A night shift that is running counts even if it began before `firstMissedDay`.
    const records = (await planDays(context, machine, days)).filter(
      (record) => record.productionDay >= firstMissedDay || isDayRunning(record, nowMs),
    );
    await stageDays(repository, machine.id, records);
  }
  if ((await readProductionDay(repository, machine.id, nowMs)) === today) {
    await stageDays(repository, machine.id, await planDays(context, machine, [today]));
  }
}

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
