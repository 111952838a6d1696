import { formatISO } from "date-fns/formatISO";

// Vocabulary: a day is "YYYY-MM-DD", a month is "YYYY-MM", a time is "HH:mm", and an instant is
// ISO 8601 with the device's offset. Days and months compare as strings; instants do not.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MIN = 24 * 60;
export const DAY_MS = DAY_MIN * MINUTE_MS;

export const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function toEpochMs(instant: string): number {
  return Date.parse(instant);
}

export function toInstant(epochMs: number): string {
  return formatISO(epochMs);
}

export function toLocalDay(epochMs: number): string {
  return formatISO(epochMs, { representation: "date" });
}

export function floorToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

/** `Date.parse` reads a day as UTC midnight, so the result does not depend on the time zone. */
export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Number of days from `firstDay` to `lastDay`, both included. */
export function countDays(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS + 1;
}

/** The days from `firstDay` to `lastDay`, both included. */
export function listDays(firstDay: string, lastDay: string): string[] {
  const dayCount = Math.max(0, countDays(firstDay, lastDay));
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** The months that contain a day from `firstDay` to `lastDay`. */
export function listMonths(firstDay: string, lastDay: string): string[] {
  const months: string[] = [];
  const lastMonth = getMonth(lastDay);
  for (let month = getMonth(firstDay); month <= lastMonth;) {
    months.push(month);
    month = getMonth(addDays(`${month}-01`, 31));
  }
  return months;
}

export function isValidDay(day: string): boolean {
  return DAY_PATTERN.test(day) && !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day;
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(day: string): number {
  return new Date(Date.parse(day)).getUTCDay() || 7;
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The moment at which the local clock shows `minuteOfDay` on `day`. 1,440 and up is the next day. */
export function getLocalEpochMs(day: string, minuteOfDay: number): number {
  const year = Number(day.slice(0, 4));
  const monthIndex = Number(day.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(day.slice(8, 10)), 0, minuteOfDay).getTime();
}

function isRepeatedAnHourLater(epochMs: number): boolean {
  return toInstant(epochMs).slice(0, 19) === toInstant(epochMs + HOUR_MS).slice(0, 19);
}

/** `undefined` outside the wall-clock hour that occurs twice when daylight saving ends. */
export function getRepeatedHourOccurrence(epochMs: number): "first" | "second" | undefined {
  if (isRepeatedAnHourLater(epochMs)) return "first";
  return isRepeatedAnHourLater(epochMs - HOUR_MS) ? "second" : undefined;
}
