import type { Bucket, PeriodSums } from "@/domain/evaluation";
import { calculateOee } from "@/domain/oee";
import { getIsoWeekNumber, type Period, type PeriodKind } from "@/domain/period";
import { getRepeatedHourOccurrence, HOUR_MS } from "@/domain/time";
import { type TimeRange, toTimeRange } from "@/domain/time-range";
import type { Format } from "@/i18n/format";

import type { DisplayContext } from "./display-context";

const MAX_NAMED_DAY_COUNT = 5;

/** "9 h 41 min", "28.2 h" or "172 h", so that it fits a tile on a small phone. */
export function formatShortDuration(minutes: number, format: Format): string {
  const hours = minutes / 60;
  if (hours < 10) return format.formatDuration(minutes);
  return `${format.formatNumber(hours, hours < 100 ? 1 : 0)} h`;
}

export function formatPeriod({ kind, firstDay, lastDay }: Period, format: Format): string {
  switch (kind) {
    case "day":
      return `${format.formatWeekday(firstDay)} ${format.formatDate(firstDay)}`;
    case "week":
      return format.formatDateRange(firstDay, lastDay);
    case "month":
      return format.formatMonth(firstDay);
    case "year":
      return firstDay.slice(0, 4);
  }
}

/** As `formatPeriod`, but a week across New Year names one year only, so that it fits the stepper. */
export function formatShortPeriod(period: Period, format: Format): string {
  const { firstDay, lastDay } = period;
  if (firstDay.slice(0, 4) === lastDay.slice(0, 4)) return formatPeriod(period, format);
  return `${format.formatDayMonth(firstDay)} – ${format.formatDate(lastDay)}`;
}

export function formatWeekNumber(period: Period, { t }: DisplayContext): string | undefined {
  if (period.kind !== "week") return undefined;
  return t("evaluation.weekNumber", { number: getIsoWeekNumber(period.firstDay) });
}

/** `undefined` while no interval is captured or due. */
export function formatCoverage(
  { totals, dueCount }: PeriodSums,
  { t, format }: DisplayContext,
): string | undefined {
  const count = totals.capturedCount + dueCount;
  if (count === 0) return undefined;
  const captured = format.formatInteger(totals.capturedCount);
  // `count` selects the plural form, and `replace` supplies the digits with their separators.
  const replace = { captured, count: format.formatInteger(count) };
  return t("common.coverage", { captured, count, replace });
}

/** Names the first days and ends with an ellipsis if there are more. */
export function formatDayList(days: readonly string[], format: Format): string {
  const names = days.slice(0, MAX_NAMED_DAY_COUNT).map((day) => format.formatDate(day));
  return [...names, ...(days.length > MAX_NAMED_DAY_COUNT ? ["…"] : [])].join(", ");
}

/** "A" and "B" mark the two occurrences of the hour that repeats when daylight saving ends. */
function getRepeatSuffix(epochMs: number): string {
  const occurrence = getRepeatedHourOccurrence(epochMs);
  if (occurrence === undefined) return "";
  return occurrence === "first" ? "A" : "B";
}

export function formatHour(epochMs: number, format: Format): string {
  return format.formatTime(epochMs).slice(0, 2) + getRepeatSuffix(epochMs);
}

export function formatClockRange({ startMs, endMs }: TimeRange, format: Format): string {
  return [startMs, endMs]
    .map((epochMs) => `${format.formatTime(epochMs)} ${getRepeatSuffix(epochMs)}`.trim())
    .join("–");
}

export function formatBucket({ range }: Bucket, format: Format): string {
  if (range.kind === "month") return format.formatMonth(range.firstDay);
  if (range.kind !== "hours") return format.formatDay(range.firstDay);
  const first = range.intervals[0];
  const last = range.intervals.at(-1);
  const timeRange =
    first && last
      ? toTimeRange({ start: first.start, end: last.end })
      : { startMs: range.startMs, endMs: range.startMs + range.hourCount * HOUR_MS };
  return formatClockRange(timeRange, format);
}

/** The short label of `bucket` in a chart of `periodKind`. `isWide` adds the day to a weekday. */
export function formatAxisLabel(
  { range }: Bucket,
  periodKind: PeriodKind,
  format: Format,
  isWide = false,
): string {
  if (range.kind === "hours") return formatHour(range.startMs, format);
  if (range.kind === "month") return format.formatMonthName(Number(range.firstDay.slice(5, 7)));
  const dayOfMonth = String(Number(range.firstDay.slice(8)));
  if (periodKind !== "week") return dayOfMonth;
  const weekday = format.formatWeekday(range.firstDay);
  return isWide ? `${weekday} ${dayOfMonth}` : weekday;
}

/** The text equivalent of the bars of `bucket`. */
export function describeBucket(bucket: Bucket, { t, format }: DisplayContext): string {
  const { state, totals } = bucket;
  const name = formatBucket(bucket, format);
  if (state !== "captured") return `${name}, ${t(`evaluation.state.${state}`)}`;
  return [
    name,
    `${t("common.oee")} ${format.formatPercent(calculateOee(totals).oee)}`,
    t("evaluation.goodCount", { pieces: format.formatInteger(totals.goodPcs) }),
    t("evaluation.scrapCount", { pieces: format.formatInteger(totals.scrapPcs) }),
  ].join(", ");
}
