import {
  type Calendar,
  type Closure,
  findClosure,
  isForMachine,
  listExtraShifts,
} from "@/domain/calendar";
import { groupBy, splitIntoChunks } from "@/domain/collection";
import { isDayInRange } from "@/domain/day-index";
import { filterByMachine, type Machine, type Shift } from "@/domain/machine";
import { getPeriod, type Period } from "@/domain/period";
import { listShiftsOfDay, type ShiftPattern } from "@/domain/schedule";
import { listDays } from "@/domain/time";
import { getNameKey } from "@/domain/typed-input";

/** The calendar as seen by the machines that the screen is filtered to. */
export interface CalendarScope {
  readonly calendar: Calendar;
  readonly machines: readonly Machine[];
  readonly shifts: readonly Shift[];
}

export const DAY_MARK_KINDS = ["noProduction", "partlyOff", "extraShift"] as const;

export interface DayMark {
  readonly kind: (typeof DAY_MARK_KINDS)[number];
  /** The closure's note or the extra shift's name. May be empty. */
  readonly text: string;
}

/** The shifts of one day that share a name and times, across machines. */
export interface DayShift extends Pick<ShiftPattern, "name" | "start" | "end"> {
  readonly key: string;
  readonly isExtra: boolean;
  readonly machineCount: number;
  readonly closedCount: number;
}

/** Whole weeks from Monday to Sunday, so the first and last may reach into other months. */
export function listMonthWeeks({ firstDay, lastDay }: Period): string[][] {
  const days = listDays(getPeriod("week", firstDay).firstDay, getPeriod("week", lastDay).lastDay);
  return splitIntoChunks(days, 7);
}

/** The entries that concern a machine of `scope` and a day of `period`. */
export function filterCalendar({ calendar, machines }: CalendarScope, period: Period): Calendar {
  const { firstDay, lastDay } = period;
  return {
    closures: calendar.closures
      .filter((closure) => closure.firstDay <= lastDay && firstDay <= closure.lastDay)
      .filter((closure) => machines.some(({ id }) => isForMachine(closure, id))),
    extraShifts: calendar.extraShifts
      .filter(({ productionDay }) => isDayInRange(productionDay, period))
      .filter((extraShift) => machines.some(({ id }) => isForMachine(extraShift, id))),
  };
}

export function listDayShifts(
  { calendar, machines, shifts }: CalendarScope,
  productionDay: string,
): DayShift[] {
  const machineShifts = machines.flatMap(({ id: machineId }) => {
    const regularShifts = listShiftsOfDay(filterByMachine(shifts, machineId), productionDay);
    const extraShifts = listExtraShifts(calendar, machineId, productionDay);
    return [...regularShifts, ...extraShifts].map((shift) => ({
      shift,
      isExtra: extraShifts.includes(shift),
      closure: findClosure(calendar, { machineId, productionDay, shiftId: shift.id }),
    }));
  });
  const groups = groupBy(
    machineShifts,
    ({ shift }) => `${shift.start} ${shift.end} ${getNameKey(shift.name)}`,
  );
  const dayShifts: DayShift[] = [];
  for (const [key, group] of groups) {
    const [first] = group;
    if (first === undefined) continue;
    const { name, start, end } = first.shift;
    const closedCount = group.filter(({ closure }) => closure !== undefined).length;
    const { isExtra } = first;
    dayShifts.push({ key, name, start, end, isExtra, machineCount: group.length, closedCount });
  }
  return dayShifts.sort((first, second) => first.start.localeCompare(second.start));
}

function isEveryMachineClosed(machines: readonly Machine[], closures: readonly Closure[]): boolean {
  return machines.every(({ id }) =>
    closures.some((closure) => closure.shift === null && isForMachine(closure, id)),
  );
}

/** At most one mark for the day's closures and one for its extra shifts. */
export function listDayMarks(scope: CalendarScope, day: string): DayMark[] {
  const { closures, extraShifts } = filterCalendar(scope, getPeriod("day", day));
  const [closure] = closures;
  const [extraShift] = extraShifts;
  const marks: DayMark[] = [];
  if (closure !== undefined) {
    const kind = isEveryMachineClosed(scope.machines, closures) ? "noProduction" : "partlyOff";
    marks.push({ kind, text: closure.note });
  }
  if (extraShift !== undefined) marks.push({ kind: "extraShift", text: extraShift.name });
  return marks;
}

/** The distinct shift names of one machine, or of all for a `machineId` of `null`. */
export function listDistinctShiftNames(
  shifts: readonly Shift[],
  machineId: string | null,
): string[] {
  const scopedShifts = machineId === null ? shifts : filterByMachine(shifts, machineId);
  return [...new Map(scopedShifts.map(({ name }) => [getNameKey(name), name])).values()];
}
