import { calendarNames } from "./calendar-names";
import { getTranslator, type Language } from "./translator";

/**
 * A "YYYY-MM-DD" day, an ISO 8601 instant (read by its own wall-clock part, without zone
 * conversion), or milliseconds since the Unix epoch (read in the device's zone).
 */
type DateInput = string | number;

type NameWidth = "short" | "long";

export interface DateFormat {
  /** "06:00" */
  readonly formatTime: (instant: DateInput) => string;
  /** "06:00–07:00" */
  readonly formatTimeRange: (start: DateInput, end: DateInput) => string;
  /** "Tue 12 Jan" */
  readonly formatDay: (day: DateInput) => string;
  /** "Today", "Yesterday", "Tomorrow" or "Tue 12 Jan". */
  readonly formatRelativeDay: (day: DateInput, today: DateInput) => string;
  /** "12 Jan" */
  readonly formatDayMonth: (day: DateInput) => string;
  /** "12 Jan 2027" */
  readonly formatDate: (day: DateInput) => string;
  /** "Tue 12 Jan, 06:00" */
  readonly formatDayTime: (instant: DateInput) => string;
  /** "4–10 Jan 2027"; `lastDay` is inclusive. */
  readonly formatDateRange: (firstDay: DateInput, lastDay: DateInput) => string;
  /** "January 2027"; also accepts "YYYY-MM". */
  readonly formatMonth: (day: DateInput) => string;
  /** "Jan" for 1. */
  readonly formatMonthName: (month: number, width?: NameWidth) => string;
  /** "Tue" */
  readonly formatWeekday: (day: DateInput, width?: NameWidth) => string;
  /** "Mon" for ISO weekday 1. */
  readonly formatWeekdayName: (isoWeekday: number, width?: NameWidth) => string;
}

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

function getWallClockText(input: DateInput): string {
  if (typeof input === "string") return input;
  const offsetMs = new Date(input).getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(input - offsetMs).toISOString();
}

function parseDate(input: DateInput): { year: number; month: number; dayOfMonth: number } {
  const text = getWallClockText(input);
  return {
    year: Number(text.slice(0, 4)),
    month: Number(text.slice(5, 7)),
    dayOfMonth: Number(text.slice(8, 10)),
  };
}

function getEpochDay(input: DateInput): number {
  const { year, month, dayOfMonth } = parseDate(input);
  return Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;
}

function getIsoWeekday(input: DateInput): number {
  // Epoch day 0 is a Thursday.
  return ((getEpochDay(input) + 3) % 7) + 1;
}

function formatTime(instant: DateInput): string {
  return getWallClockText(instant).slice(11, 16);
}

export function createDateFormat(language: Language): DateFormat {
  const t = getTranslator(language);
  const { weekdays, months, dayOfMonthSuffix } = calendarNames[language];

  function formatMonthName(month: number, width: NameWidth = "short"): string {
    return months[width][month - 1] ?? "";
  }

  function formatWeekdayName(isoWeekday: number, width: NameWidth = "short"): string {
    return weekdays[width][isoWeekday - 1] ?? "";
  }

  function formatDayMonth(day: DateInput): string {
    const { month, dayOfMonth } = parseDate(day);
    return `${dayOfMonth}${dayOfMonthSuffix} ${formatMonthName(month)}`;
  }

  function formatDay(day: DateInput): string {
    return `${formatWeekdayName(getIsoWeekday(day))} ${formatDayMonth(day)}`;
  }

  function formatDate(day: DateInput): string {
    return `${formatDayMonth(day)} ${parseDate(day).year}`;
  }

  function formatRelativeDay(day: DateInput, today: DateInput): string {
    const dayOffset = getEpochDay(day) - getEpochDay(today);
    if (dayOffset === 0) return t("common.today");
    if (dayOffset === -1) return t("common.yesterday");
    if (dayOffset === 1) return t("common.tomorrow");
    return formatDay(day);
  }

  function formatDateRange(firstDay: DateInput, lastDay: DateInput): string {
    const first = parseDate(firstDay);
    const last = parseDate(lastDay);
    const lastText = formatDate(lastDay);
    if (first.year !== last.year) return `${formatDate(firstDay)} – ${lastText}`;
    if (first.month !== last.month) return `${formatDayMonth(firstDay)} – ${lastText}`;
    if (first.dayOfMonth === last.dayOfMonth) return lastText;
    return `${first.dayOfMonth}${dayOfMonthSuffix}–${lastText}`;
  }

  function formatMonth(day: DateInput): string {
    const { year, month } = parseDate(day);
    return `${formatMonthName(month, "long")} ${year}`;
  }

  return {
    formatTime,
    formatTimeRange: (start, end) => `${formatTime(start)}–${formatTime(end)}`,
    formatDay,
    formatRelativeDay,
    formatDayMonth,
    formatDate,
    formatDayTime: (instant) => `${formatDay(instant)}, ${formatTime(instant)}`,
    formatDateRange,
    formatMonth,
    formatMonthName,
    formatWeekday: (day, width) => formatWeekdayName(getIsoWeekday(day), width),
    formatWeekdayName,
  };
}
