import * as Schema from "effect/Schema";

import { clearInterval, type Interval } from "./day-record";
import { collectFailures, type Failure } from "./failure";
import { Day, Id, Time } from "./field-schemas";
import { MAX_CLOSURE_DAY_COUNT, MAX_NAME_LENGTH } from "./limits";
import { ALL_WEEKDAYS } from "./machine";
import type { ShiftPattern } from "./schedule";
import { countDays, isValidDay, TIME_PATTERN } from "./time";
import { validateName, validateText } from "./typed-input";

/** Production days, or one shift of them, on which no production is planned. */
export const Closure = Schema.Struct({
  id: Id,
  /** `null` for all machines, including those added later. */
  machineId: Schema.NullOr(Id),
  firstDay: Day,
  lastDay: Day,
  /** `null` for whole days. `ids` holds that shift of each affected machine. */
  shift: Schema.NullOr(Schema.Struct({ name: Schema.String, ids: Schema.Array(Id) })),
  note: Schema.String,
});
export type Closure = typeof Closure.Type;

export const ExtraShift = Schema.Struct({
  id: Id,
  /** `null` for all machines. */
  machineId: Schema.NullOr(Id),
  productionDay: Day,
  name: Schema.String,
  start: Time,
  end: Time,
});
export type ExtraShift = typeof ExtraShift.Type;

export const Calendar = Schema.Struct({
  closures: Schema.Array(Closure),
  extraShifts: Schema.Array(ExtraShift),
});
export type Calendar = typeof Calendar.Type;

export const EMPTY_CALENDAR: Calendar = { closures: [], extraShifts: [] };

export function isForMachine(entry: Closure | ExtraShift, machineId: string): boolean {
  return entry.machineId === null || entry.machineId === machineId;
}

export function toShiftPattern({ id, name, start, end }: ExtraShift): ShiftPattern {
  return { id, name, start, end, weekdays: ALL_WEEKDAYS, breaks: [] };
}

export function listExtraShifts(
  calendar: Calendar,
  machineId: string,
  productionDay: string,
): ShiftPattern[] {
  return calendar.extraShifts
    .filter((extra) => extra.productionDay === productionDay && isForMachine(extra, machineId))
    .map(toShiftPattern);
}

/** An extra shift is planned on purpose, so no closure covers it. */
export function findClosure(
  calendar: Calendar,
  { machineId, productionDay, shiftId }: Pick<Interval, "machineId" | "productionDay" | "shiftId">,
): Closure | undefined {
  const closure = calendar.closures.find(
    (candidate) =>
      candidate.firstDay <= productionDay &&
      productionDay <= candidate.lastDay &&
      isForMachine(candidate, machineId) &&
      (candidate.shift === null || candidate.shift.ids.includes(shiftId)),
  );
  if (closure === undefined) return undefined;
  return calendar.extraShifts.some((extra) => extra.id === shiftId) ? undefined : closure;
}

/** Makes the status follow `calendar`. Returns `interval` itself if it holds a user's entry. */
export function applyClosures(interval: Interval, calendar: Calendar): Interval {
  const isEnteredByUser = interval.status !== "due" && interval.closureId === undefined;
  if (isEnteredByUser) return interval;
  const closureId = findClosure(calendar, interval)?.id;
  if (closureId === interval.closureId) return interval;
  if (closureId === undefined) return clearInterval(interval);
  return { ...interval, status: "planned_off", closureId };
}

export function validateDay(day: string): Failure | null {
  return isValidDay(day) ? null : { code: "invalidDate" };
}

export function validateTime(time: string): Failure | null {
  return TIME_PATTERN.test(time) ? null : { code: "invalidTime" };
}

function validateClosureLength(firstDay: string, lastDay: string): Failure | null {
  if (lastDay < firstDay) return { code: "reversedRange" };
  if (countDays(firstDay, lastDay) <= MAX_CLOSURE_DAY_COUNT || !isValidDay(firstDay)) return null;
  return { code: "rangeTooLong", maxDayCount: MAX_CLOSURE_DAY_COUNT };
}

export function validateClosure({
  firstDay,
  lastDay,
  note,
}: Pick<Closure, "firstDay" | "lastDay" | "note">): Failure[] {
  return collectFailures({
    firstDay: validateDay(firstDay),
    lastDay: validateDay(lastDay) ?? validateClosureLength(firstDay, lastDay),
    note: validateText(note, MAX_NAME_LENGTH),
  });
}

export function validateExtraShift(extraShift: Omit<ExtraShift, "id">): Failure[] {
  return collectFailures({
    name: validateName(extraShift.name),
    productionDay: validateDay(extraShift.productionDay),
    start: validateTime(extraShift.start),
    end: validateTime(extraShift.end),
  });
}
