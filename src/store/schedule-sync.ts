import { ALL_DAYS, findIndexedDayBefore } from "@/domain/day-index";
import { isDayRunning } from "@/domain/day-plan";
import { MAX_BACKFILL_DAY_COUNT } from "@/domain/limits";
import type { Machine } from "@/domain/machine";
import { addDays, listDays, toLocalDay } from "@/domain/time";
import { readDayIndex, readDays } from "@/storage/day-records";
import { stageDays } from "@/storage/day-writes";

import type { StoreContext } from "./app-store";
import { planDays } from "./day-planning";
import { readProductionDay } from "./machine-reads";
import { removeMisdatedDays } from "./misdated-days";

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
  await removeMisdatedDays(context, machine);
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
