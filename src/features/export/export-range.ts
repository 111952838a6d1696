import type { DayRange } from "@/domain/day-index";
import { getPeriod, getPreviousPeriod } from "@/domain/period";
import type { AppState } from "@/store/app-state";

export const RANGE_PRESETS = [
  "today",
  "thisWeek",
  "lastWeek",
  "thisMonth",
  "lastMonth",
  "thisYear",
  "everything",
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/**
 * The current production days of one machine or, for `null`, of all. They differ while a night
 * shift is running after midnight on only some machines.
 */
export function getCurrentDays(
  machineStateById: AppState["machineStateById"],
  machineId: string | null,
  calendarDay: string,
): DayRange {
  const days = Object.entries(machineStateById)
    .filter(([id]) => machineId === null || id === machineId)
    .map(([, { productionDay }]) => productionDay)
    .sort();
  return { firstDay: days[0] ?? calendarDay, lastDay: days.at(-1) ?? calendarDay };
}

/** `earliestDay` is the first production day that has a record. */
export function getPresetRange(
  preset: RangePreset,
  { firstDay: today, lastDay }: DayRange,
  earliestDay: string,
): DayRange {
  switch (preset) {
    case "today":
      return { firstDay: today, lastDay };
    case "thisWeek":
      return { firstDay: getPeriod("week", today).firstDay, lastDay };
    case "lastWeek":
      return getPreviousPeriod(getPeriod("week", today));
    case "thisMonth":
      return { firstDay: getPeriod("month", today).firstDay, lastDay };
    case "lastMonth":
      return getPreviousPeriod(getPeriod("month", today));
    case "thisYear":
      return { firstDay: getPeriod("year", today).firstDay, lastDay };
    case "everything":
      return { firstDay: earliestDay < today ? earliestDay : today, lastDay };
  }
}
