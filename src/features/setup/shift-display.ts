import type { TFunction } from "i18next";

import { ALL_WEEKDAYS } from "@/domain/machine";
import { getShiftSpan, type MinuteSpan, type ShiftPattern, type TimeSpan } from "@/domain/schedule";
import { DAY_MIN } from "@/domain/time";
import type { Format } from "@/i18n/format";

const MIN_WEEKDAY_RANGE_LENGTH = 3;

export function formatShiftTimes({ start, end }: TimeSpan): string {
  return `${start}–${end}`;
}

/** "Every day", "Mon–Fri" or "Mon, Wed, Fri". */
export function describeWeekdays(
  weekdays: readonly number[],
  t: TFunction,
  { formatWeekdayName }: Format,
): string {
  if (weekdays.length === ALL_WEEKDAYS.length) return t("setup.shifts.everyDay");
  const firstWeekday = Math.min(...weekdays);
  const lastWeekday = Math.max(...weekdays);
  const isConsecutive = lastWeekday - firstWeekday + 1 === weekdays.length;
  if (isConsecutive && weekdays.length >= MIN_WEEKDAY_RANGE_LENGTH) {
    return `${formatWeekdayName(firstWeekday)}–${formatWeekdayName(lastWeekday)}`;
  }
  return weekdays.map((weekday) => formatWeekdayName(weekday)).join(", ");
}

export function describeBreaks({ breaks }: ShiftPattern, t: TFunction): string {
  if (breaks.length === 0) return t("setup.shifts.noBreak");
  const times = breaks.map(formatShiftTimes).join(", ");
  return t("setup.shifts.breakTimes", { count: breaks.length, times });
}

export function describeShiftLength(shift: TimeSpan, t: TFunction, format: Format): string {
  const { startMin, endMin } = getShiftSpan(shift);
  const duration = format.formatDuration(endMin - startMin);
  return endMin > DAY_MIN ? t("setup.shifts.endsNextDay", { duration }) : duration;
}

/** The number of intervals in each shift, or `undefined` if the shifts differ in it. */
export function countEntriesPerShift(
  shifts: readonly ShiftPattern[],
  intervalMin: number,
): number | undefined {
  const entryCounts = shifts
    .map(getShiftSpan)
    .map(({ startMin, endMin }) => Math.ceil((endMin - startMin) / intervalMin));
  return new Set(entryCounts).size === 1 ? entryCounts[0] : undefined;
}

/** The shift on a 24-hour scale: one span, or two if it crosses midnight. */
export function listTimelineSpans(shift: TimeSpan): MinuteSpan[] {
  const { startMin, endMin } = getShiftSpan(shift);
  if (endMin <= DAY_MIN) return [{ startMin, endMin }];
  return [
    { startMin: 0, endMin: endMin - DAY_MIN },
    { startMin, endMin: DAY_MIN },
  ];
}
