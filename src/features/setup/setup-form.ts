import { createSuccess, type Failure, type Result } from "@/domain/failure";
import { DEFAULT_TARGET_OEE_PCT, filterByMachine, type Machine } from "@/domain/machine";
import { type MachineSetup, validateMachineSetup } from "@/domain/machine-setup";
import { parseDecimal } from "@/domain/typed-input";
import type { Language } from "@/i18n/translator";
import type { AppState } from "@/store/app-state";
import { reasonColors } from "@/theme/colors";

import {
  createCycleInput,
  type CycleInput,
  EMPTY_CYCLE_INPUT,
  formatEditableNumber,
  parseCycleInput,
} from "./cycle-input";
import { applyShiftPreset, type DefaultsContext } from "./shift-presets";

const DEFAULT_INTERVAL_MIN = 60;
const DEFAULT_REASONS = [
  { nameKey: "jam", category: "availability", colour: reasonColors[0] },
  { nameKey: "changeover", category: "availability", colour: reasonColors[1] },
  { nameKey: "noMaterial", category: "availability", colour: reasonColors[2] },
  { nameKey: "toolBreakage", category: "availability", colour: reasonColors[3] },
  { nameKey: "maintenance", category: "availability", colour: reasonColors[4] },
  { nameKey: "minorStops", category: "performance", colour: reasonColors[5] },
  { nameKey: "slowRunning", category: "performance", colour: reasonColors[6] },
  { nameKey: "startupScrap", category: "quality", colour: reasonColors[7] },
] as const;

export interface SetupForm extends Omit<MachineSetup, "idealCycleSec" | "targetOeePct"> {
  readonly cycle: CycleInput;
  /** Empty means the default target. */
  readonly targetText: string;
}

export function createDefaultForm(context: DefaultsContext): SetupForm {
  const { t, createId } = context;
  return {
    id: createId(),
    name: "",
    description: "",
    cycle: EMPTY_CYCLE_INPUT,
    intervalMin: DEFAULT_INTERVAL_MIN,
    targetText: String(DEFAULT_TARGET_OEE_PCT),
    shifts: applyShiftPreset("one", [], context),
    reasons: DEFAULT_REASONS.map(({ nameKey, category, colour }) => ({
      id: createId(),
      name: t(`setup.reasons.defaultName.${nameKey}`),
      category,
      colour,
      active: true,
    })),
  };
}

export function createStoredForm(
  machine: Machine,
  { shifts, lossReasons }: Pick<AppState, "shifts" | "lossReasons">,
  language: Language,
): SetupForm {
  return {
    id: machine.id,
    name: machine.name,
    description: machine.description,
    cycle: createCycleInput(machine.idealCycleSec, language),
    intervalMin: machine.intervalMin,
    targetText: formatEditableNumber(machine.targetOeePct, language),
    shifts: filterByMachine(shifts, machine.id),
    reasons: filterByMachine(lossReasons, machine.id),
  };
}

/** Keeps the id, name and description of `form`. Shifts and active reasons get new ids. */
export function copyIntoForm(
  form: SetupForm,
  source: SetupForm,
  createId: () => string,
): SetupForm {
  return {
    ...source,
    id: form.id,
    name: form.name,
    description: form.description,
    shifts: source.shifts.map((shift) => ({ ...shift, id: createId() })),
    reasons: source.reasons
      .filter(({ active }) => active)
      .map((reason) => ({ ...reason, id: createId() })),
  };
}

/** Fails with every failure of the form, so that all of them can be shown at once. */
export function parseSetupForm(
  form: SetupForm,
  otherMachineNames: readonly string[],
): Result<MachineSetup, Failure[]> {
  const { cycle, targetText, ...fields } = form;
  const cycleSec = parseCycleInput(cycle);
  const target =
    targetText.trim() === "" ? createSuccess(DEFAULT_TARGET_OEE_PCT) : parseDecimal(targetText);
  // A valid value replaces one that does not parse, so that the other fields are still validated.
  const setup = {
    ...fields,
    idealCycleSec: cycleSec.ok ? cycleSec.value : 1,
    targetOeePct: target.ok ? target.value : DEFAULT_TARGET_OEE_PCT,
  };
  const failures = validateMachineSetup(setup, otherMachineNames);
  if (!cycleSec.ok) failures.push(cycleSec.failure);
  if (!target.ok) failures.push({ ...target.failure, field: "targetOeePct" });
  return failures.length === 0 ? createSuccess(setup) : { ok: false, failure: failures };
}
