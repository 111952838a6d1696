import { EMPTY_CALENDAR, listExtraShifts } from "@/domain/calendar";
import { findIndexedDayAfter, findIndexedDayBefore } from "@/domain/day-index";
import { hasDayStarted } from "@/domain/day-plan";
import { type DayRecord, hasDayData } from "@/domain/day-record";
import type { Machine } from "@/domain/machine";
import { addDays, toLocalDay } from "@/domain/time";
import { readDayIndex, readDays } from "@/storage/day-records";
import { stageDayRemoval } from "@/storage/day-writes";
import type { Repository } from "@/storage/repository";

import type { StoreContext } from "./app-store";

// A misdated day is a record without entries that was generated while the clock was wrong.

/** A day this long before the machine's creation stems from a clock reset, such as to 2000-01-01. */
const CLOCK_RESET_DAY_COUNT = 366;

/** Resolves with `undefined` if the record holds an entry or is unreadable. */
async function readBlankRecord(
  repository: Repository,
  machineId: string,
  day: string,
): Promise<DayRecord | undefined> {
  const [record] = (await readDays(repository, machineId, [day])).records;
  return record === undefined || hasDayData(record) ? undefined : record;
}

async function removeTrailingDays(
  { repository, nowMs }: StoreContext,
  machineId: string,
): Promise<void> {
  const index = await readDayIndex(repository, machineId);
  const today = toLocalDay(nowMs);
  const lastDay = index.ranges.at(-1)?.lastDay;
  let firstDay: string | undefined;
  let day = lastDay;
  while (day !== undefined && day > today) {
    const record = await readBlankRecord(repository, machineId, day);
    // After a change to a time zone further west, a later date can be in progress.
    if (record === undefined || hasDayStarted(record, nowMs)) break;
    firstDay = day;
    day = findIndexedDayBefore(index, day);
  }
  if (firstDay === undefined || lastDay === undefined) return;
  await stageDayRemoval(repository, machineId, { firstDay, lastDay });
}

async function removeLeadingDays(
  { repository, nowMs }: StoreContext,
  { id: machineId, createdAt }: Machine,
): Promise<void> {
  const index = await readDayIndex(repository, machineId);
  const today = toLocalDay(nowMs);
  const createdDay = createdAt.slice(0, 10);
  const firstPlausibleDay = addDays(
    createdDay < today ? createdDay : today,
    -CLOCK_RESET_DAY_COUNT,
  );
  const firstDay = index.ranges[0]?.firstDay;
  let lastDay: string | undefined;
  let day = firstDay;
  while (day !== undefined && day < firstPlausibleDay) {
    const calendar = (await repository.calendar.readIfReadable()) ?? EMPTY_CALENDAR;
    if (listExtraShifts(calendar, machineId, day).length > 0) break;
    if ((await readBlankRecord(repository, machineId, day)) === undefined) break;
    lastDay = day;
    day = findIndexedDayAfter(index, day);
  }
  if (firstDay === undefined || lastDay === undefined) return;
  await stageDayRemoval(repository, machineId, { firstDay, lastDay });
}

/** Stages the removal of the misdated days at both ends of the machine's history. */
export async function removeMisdatedDays(context: StoreContext, machine: Machine): Promise<void> {
  await removeTrailingDays(context, machine.id);
  await removeLeadingDays(context, machine);
}
