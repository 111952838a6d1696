import type { Calendar, Closure, ExtraShift } from "@/domain/calendar";
import type { DescriptionContext } from "@/features/failures/describe-failure";
import { formatShiftTimes } from "@/features/setup/shift-display";

export interface CalendarEntry {
  readonly id: string;
  readonly kind: "closure" | "extra";
  readonly firstDay: string;
  readonly title: string;
  readonly daysText: string;
  /** The affected machines and, for part of a day, the shift or the times. */
  readonly scopeText: string;
}

function getMachineName(machineId: string | null, { t, machines }: DescriptionContext): string {
  return machines.find(({ id }) => id === machineId)?.name ?? t("common.allMachines");
}

function describeClosure(closure: Closure, context: DescriptionContext): CalendarEntry {
  const { t, format } = context;
  const { id, machineId, firstDay, lastDay, shift, note } = closure;
  const machineName = getMachineName(machineId, context);
  return {
    id,
    kind: "closure",
    firstDay,
    title: note === "" ? t("calendar.noProduction") : note,
    daysText:
      firstDay === lastDay ? format.formatDay(firstDay) : format.formatDateRange(firstDay, lastDay),
    scopeText: shift === null ? machineName : `${shift.name} · ${machineName}`,
  };
}

function describeExtraShift(extraShift: ExtraShift, context: DescriptionContext): CalendarEntry {
  const { id, machineId, productionDay, name } = extraShift;
  return {
    id,
    kind: "extra",
    firstDay: productionDay,
    title: name,
    daysText: context.format.formatDay(productionDay),
    scopeText: `${formatShiftTimes(extraShift)} · ${getMachineName(machineId, context)}`,
  };
}

/** Closures and extra shifts in one list, in ascending order of their first day. */
export function listCalendarEntries(
  { closures, extraShifts }: Calendar,
  context: DescriptionContext,
): CalendarEntry[] {
  return [
    ...closures.map((closure) => describeClosure(closure, context)),
    ...extraShifts.map((extraShift) => describeExtraShift(extraShift, context)),
  ].sort((first, second) => first.firstDay.localeCompare(second.firstDay));
}
