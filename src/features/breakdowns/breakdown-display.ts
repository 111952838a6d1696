import { DAY_MIN, MINUTE_MS, toEpochMs, toLocalDay } from "@/domain/time";
import type { Format } from "@/i18n/format";

/** "13:20" on the day of `nowMs`, and "Mon 11 Jan, 13:20" on any other. */
export function formatMoment(format: Format, instant: string, nowMs: number): string {
  const isToday = instant.startsWith(toLocalDay(nowMs));
  return isToday ? format.formatTime(instant) : format.formatDayTime(instant);
}

/** "Today", "Yesterday" or "Tue 12 Jan", with the year if it is not that of `today`. */
export function formatLogDay(format: Format, day: string, today: string): string {
  if (day.slice(0, 4) === today.slice(0, 4)) return format.formatRelativeDay(day, today);
  return `${format.formatWeekday(day)} ${format.formatDate(day)}`;
}

/** "06:30–08:00", or "13:30 – Wed 13 Jan, 14:00" for a breakdown of a day or more. */
export function formatBreakdownTimes(format: Format, start: string, durationMin: number): string {
  const endMs = toEpochMs(start) + durationMin * MINUTE_MS;
  if (durationMin < DAY_MIN) return format.formatTimeRange(start, endMs);
  return `${format.formatTime(start)} – ${format.formatDayTime(endMs)}`;
}
