import type { TFunction } from "i18next";

import { ALL_WEEKDAYS } from "@/domain/machine";
import type { ShiftPattern, TimeSpan } from "@/domain/schedule";
import { getNameKey } from "@/domain/typed-input";

const EARLY_SHIFT = { nameKey: "early", start: "06:00", end: "14:00" } as const;
const LATE_SHIFT = { nameKey: "late", start: "14:00", end: "22:00" } as const;
const NIGHT_SHIFT = { nameKey: "night", start: "22:00", end: "06:00" } as const;

const TEMPLATES_BY_PRESET = {
  one: [EARLY_SHIFT],
  two: [EARLY_SHIFT, LATE_SHIFT],
  three: [EARLY_SHIFT, LATE_SHIFT, NIGHT_SHIFT],
} as const;

export const SHIFT_PRESETS = ["one", "two", "three"] as const;
type ShiftPreset = (typeof SHIFT_PRESETS)[number];

export interface DefaultsContext {
  readonly t: TFunction;
  readonly createId: () => string;
}

function hasSameTimes(first: TimeSpan, second: TimeSpan): boolean {
  return first.start === second.start && first.end === second.end;
}

export function findShiftPreset(shifts: readonly ShiftPattern[]): ShiftPreset | undefined {
  return SHIFT_PRESETS.find((preset) => {
    const templates: readonly TimeSpan[] = TEMPLATES_BY_PRESET[preset];
    return (
      templates.length === shifts.length &&
      templates.every((template) => shifts.some((shift) => hasSameTimes(shift, template)))
    );
  });
}

/**
 * History is grouped by shift id, so a shift that remains keeps its id. One with the preset's times
 * stays unchanged. One with the preset's name takes the preset's times and loses its breaks.
 */
export function applyShiftPreset(
  preset: ShiftPreset,
  shifts: readonly ShiftPattern[],
  { t, createId }: DefaultsContext,
): ShiftPattern[] {
  const templates = [...TEMPLATES_BY_PRESET[preset]];
  const unmatchedShifts = shifts.filter(
    (shift) => !templates.some((template) => hasSameTimes(shift, template)),
  );
  return templates.map(({ nameKey, start, end }) => {
    const unchangedShift = shifts.find((shift) => hasSameTimes(shift, { start, end }));
    if (unchangedShift !== undefined) return unchangedShift;
    const name = t(`setup.shifts.defaultName.${nameKey}`);
    const sameNameShift = unmatchedShifts.find(
      (shift) => getNameKey(shift.name) === getNameKey(name),
    );
    const weekdays = (sameNameShift ?? shifts[0])?.weekdays ?? ALL_WEEKDAYS;
    return { id: sameNameShift?.id ?? createId(), name, start, end, weekdays, breaks: [] };
  });
}
