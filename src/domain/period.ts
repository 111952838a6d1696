import { getISOWeek } from "date-fns/getISOWeek";
import { parseISO } from "date-fns/parseISO";

import type { DayRange } from "./day-index";
import { addDays, getIsoWeekday, getMonth, listDays, listMonths } from "./time";

export const PERIOD_KINDS = ["day", "week", "month", "year"] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Production days. A week is an ISO week. */
export interface Period extends DayRange {
  readonly kind: PeriodKind;
}

/** The period of `kind` that contains `day`. */
export function getPeriod(kind: PeriodKind, day: string): Period {
  switch (kind) {
    case "day":
      return { kind, firstDay: day, lastDay: day };
    case "week": {
      const firstDay = addDays(day, 1 - getIsoWeekday(day));
      return { kind, firstDay, lastDay: addDays(firstDay, 6) };
    }
    case "month": {
      const firstDay = `${getMonth(day)}-01`;
      const nextMonth = getMonth(addDays(firstDay, 31));
      return { kind, firstDay, lastDay: addDays(`${nextMonth}-01`, -1) };
    }
    case "year": {
      const year = day.slice(0, 4);
      return { kind, firstDay: `${year}-01-01`, lastDay: `${year}-12-31` };
    }
  }
}

export function getPreviousPeriod({ kind, firstDay }: Period): Period {
  return getPeriod(kind, addDays(firstDay, -1));
}

export function getNextPeriod({ kind, lastDay }: Period): Period {
  return getPeriod(kind, addDays(lastDay, 1));
}

/** The months of a year, or the days of any other period. */
export function listSubPeriods({ kind, firstDay, lastDay }: Period): Period[] {
  if (kind !== "year") return listDays(firstDay, lastDay).map((day) => getPeriod("day", day));
  return listMonths(firstDay, lastDay).map((month) => getPeriod("month", `${month}-01`));
}

export function getIsoWeekNumber(day: string): number {
  return getISOWeek(parseISO(day));
}
