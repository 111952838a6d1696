import { validateTime } from "./calendar";
import { collectFailures, type Failure } from "./failure";
import { MAX_ACTIVE_REASON_COUNT, MAX_BREAK_COUNT, MAX_SHIFT_COUNT } from "./limits";
import { INTERVAL_MIN_CHOICES, type LossReason, type Machine } from "./machine";
import { getBreakSpan, getShiftSpan, type MinuteSpan, type ShiftPattern } from "./schedule";
import { DAY_MIN } from "./time";
import { validateCycleSec, validateName, validateRange, validateText } from "./typed-input";

const WEEK_MIN = 7 * DAY_MIN;

export type ReasonSetup = Omit<LossReason, "machineId">;

/** Everything that the setup form saves. The form creates the ids of new entities. */
export interface MachineSetup extends Pick<
  Machine,
  "id" | "name" | "description" | "idealCycleSec" | "intervalMin" | "targetOeePct"
> {
  readonly shifts: readonly ShiftPattern[];
  readonly reasons: readonly ReasonSetup[];
}

function areSpansOverlapping(first: MinuteSpan, second: MinuteSpan): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

function listWeekSpans(shift: ShiftPattern, offsetMin: number): MinuteSpan[] {
  const { startMin, endMin } = getShiftSpan(shift);
  return shift.weekdays.map((weekday) => {
    const dayStartMin = offsetMin + (weekday - 1) * DAY_MIN;
    return { startMin: dayStartMin + startMin, endMin: dayStartMin + endMin };
  });
}

function areShiftsOverlapping(first: ShiftPattern, second: ShiftPattern): boolean {
  // The neighbouring weeks cover a Sunday night shift that runs into Monday.
  const secondSpans = [-WEEK_MIN, 0, WEEK_MIN].flatMap((offset) => listWeekSpans(second, offset));
  return listWeekSpans(first, 0).some((firstSpan) =>
    secondSpans.some((secondSpan) => areSpansOverlapping(firstSpan, secondSpan)),
  );
}

function validateOverlap(shift: ShiftPattern, others: readonly ShiftPattern[]): Failure | null {
  const other = others.find((candidate) => areShiftsOverlapping(shift, candidate));
  if (other === undefined) return null;
  return { code: "shiftsOverlap", firstName: other.name, secondName: shift.name };
}

function validateBreaks(shift: ShiftPattern): Failure | null {
  if (shift.breaks.length > MAX_BREAK_COUNT) {
    return { code: "tooMany", entity: "breaks", maxCount: MAX_BREAK_COUNT };
  }
  const shiftSpan = getShiftSpan(shift);
  const checkedSpans: MinuteSpan[] = [];
  for (const shiftBreak of shift.breaks) {
    const timeFailure = validateTime(shiftBreak.start) ?? validateTime(shiftBreak.end);
    if (timeFailure !== null) return timeFailure;
    const span = getBreakSpan(shift, shiftBreak);
    if (span.endMin === span.startMin || span.endMin > shiftSpan.endMin) {
      return { code: "breakOutsideShift" };
    }
    if (checkedSpans.some((checked) => areSpansOverlapping(checked, span))) {
      return { code: "breaksOverlap" };
    }
    checkedSpans.push(span);
  }
  return null;
}

export function validateShift(shift: ShiftPattern, others: readonly ShiftPattern[]): Failure[] {
  const otherNames = others.map(({ name }) => name);
  return collectFailures({
    name: validateName(shift.name, otherNames),
    start: validateTime(shift.start),
    end: validateTime(shift.end) ?? validateOverlap(shift, others),
    weekdays: shift.weekdays.length === 0 ? { code: "noWeekday" } : null,
    breaks: validateBreaks(shift),
  });
}

export function validateReason(reason: ReasonSetup, others: readonly ReasonSetup[]): Failure[] {
  const otherNames = others.map(({ name }) => name);
  return collectFailures({ name: validateName(reason.name, otherNames) });
}

/** Checks each item against the ones before it. A failure's `field` is "<listName>.<item id>". */
function validateItems<Item extends { readonly id: string }>(
  listName: string,
  items: readonly Item[],
  validateItem: (item: Item, others: readonly Item[]) => Failure[],
): Failure[] {
  return items.flatMap((item, index) =>
    validateItem(item, items.slice(0, index)).map((failure) => ({
      ...failure,
      field: `${listName}.${item.id}`,
    })),
  );
}

export function validateMachineSetup(
  setup: MachineSetup,
  otherMachineNames: readonly string[],
): Failure[] {
  const hasTooManyShifts = setup.shifts.length > MAX_SHIFT_COUNT;
  const activeReasonCount = setup.reasons.filter(({ active }) => active).length;
  const hasTooManyReasons = activeReasonCount > MAX_ACTIVE_REASON_COUNT;
  const machineFailures = collectFailures({
    name: validateName(setup.name, otherMachineNames),
    description: validateText(setup.description),
    idealCycleSec: validateCycleSec(setup.idealCycleSec),
    intervalMin: INTERVAL_MIN_CHOICES.includes(setup.intervalMin)
      ? null
      : { code: "invalidIntervalMin" },
    targetOeePct: validateRange(setup.targetOeePct, 1, 100),
    shifts: hasTooManyShifts
      ? { code: "tooMany", entity: "shifts", maxCount: MAX_SHIFT_COUNT }
      : null,
    reasons: hasTooManyReasons
      ? { code: "tooMany", entity: "reasons", maxCount: MAX_ACTIVE_REASON_COUNT }
      : null,
  });
  if (hasTooManyShifts || hasTooManyReasons) return machineFailures;
  return [
    ...machineFailures,
    ...validateItems("shifts", setup.shifts, validateShift),
    ...validateItems("reasons", setup.reasons, validateReason),
  ];
}
