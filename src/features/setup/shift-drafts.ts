import { ALL_WEEKDAYS } from "@/domain/machine";
import { getBreakSpan, getShiftSpan, type ShiftPattern } from "@/domain/schedule";
import { DAY_MIN, toMinuteOfDay } from "@/domain/time";

const DEFAULT_SHIFT_START = "06:00";
const DEFAULT_SHIFT_MIN = 480;
const DEFAULT_BREAK_MIN = 30;

function toTime(minuteOfDay: number): string {
  const hours = Math.floor((minuteOfDay % DAY_MIN) / 60);
  return [hours, minuteOfDay % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Eight hours from the end of the last shift, on the same weekdays. */
export function createShiftDraft(id: string, shifts: readonly ShiftPattern[]): ShiftPattern {
  const lastShift = shifts.at(-1);
  const start = lastShift?.end ?? DEFAULT_SHIFT_START;
  const end = toTime(toMinuteOfDay(start) + DEFAULT_SHIFT_MIN);
  return { id, name: "", start, end, weekdays: lastShift?.weekdays ?? ALL_WEEKDAYS, breaks: [] };
}

/** Adds a break in the middle of the time after the last break, on a half hour of that time. */
export function appendBreak(shift: ShiftPattern): ShiftPattern {
  const shiftSpan = getShiftSpan(shift);
  const lastBreak = shift.breaks.at(-1);
  const freeStartMin = lastBreak ? getBreakSpan(shift, lastBreak).endMin : shiftSpan.startMin;
  const halfFreeMin = (shiftSpan.endMin - freeStartMin) / 2;
  const startMin = freeStartMin + Math.floor(halfFreeMin / DEFAULT_BREAK_MIN) * DEFAULT_BREAK_MIN;
  const newBreak = { start: toTime(startMin), end: toTime(startMin + DEFAULT_BREAK_MIN) };
  return { ...shift, breaks: [...shift.breaks, newBreak] };
}

export function toggleWeekday(weekdays: readonly number[], toggledWeekday: number): number[] {
  if (weekdays.includes(toggledWeekday)) {
    return weekdays.filter((weekday) => weekday !== toggledWeekday);
  }
  return [...weekdays, toggledWeekday].sort((first, second) => first - second);
}
