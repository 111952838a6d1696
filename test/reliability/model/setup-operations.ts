import { type Calendar, EMPTY_CALENDAR } from "@/domain/calendar";
import type { MachineSetup } from "@/domain/machine-setup";
import type { ShiftPattern } from "@/domain/schedule";
import { addClosure, removeClosure } from "@/store/closure-commands";
import { addExtraShift, removeExtraShift } from "@/store/extra-shift-commands";
import {
  archiveMachine,
  createMachine,
  deleteMachine,
  saveMachineSetup,
  unarchiveMachine,
} from "@/store/machine-commands";
import { deleteProduct, saveProduct } from "@/store/product-commands";

import { buildMachineSetup, buildShift } from "../../support/builders";
import { parseStoredValue } from "../../support/stored-data";
import {
  type Choices,
  createId,
  getNearDay,
  type Operation,
  type Simulation,
  type Step,
} from "./simulation";

const MAX_SIMULATED_MACHINE_COUNT = 2;

const EARLY = buildShift({ breaks: [{ start: "09:00", end: "10:15" }] });
const LATE = buildShift({ id: "late", name: "Late", start: "14:00", end: "21:40" });
const NIGHT = buildShift({ id: "night", name: "Night", start: "22:00", end: "06:00" });
const SHIFT_PLANS: [ShiftPattern[], ...ShiftPattern[][]] = [
  [EARLY],
  [EARLY, LATE, NIGHT],
  [{ ...NIGHT, end: "08:30", breaks: [{ start: "01:45", end: "02:30" }] }],
  [{ ...EARLY, start: "02:30", weekdays: [1, 2, 3, 4, 5] }, LATE],
  [{ ...EARLY, end: "06:00" }],
];

function createSetup(id: string, choices: Choices): MachineSetup {
  const setup = buildMachineSetup({
    id,
    idealCycleSec: choices.getItem([2.5, 30, 48]),
    intervalMin: choices.getItem([60, 120, 240, 480] as const),
    shifts: choices.getItem(SHIFT_PLANS).map((shift) => ({ ...shift, id: `${id}-${shift.id}` })),
  });
  return { ...setup, reasons: setup.reasons.filter(() => choices.getBoolean(0.85)) };
}

export async function addMachine(simulation: Simulation, choices: Choices): ReturnType<Operation> {
  if (simulation.modelByMachineId.size >= MAX_SIMULATED_MACHINE_COUNT) return undefined;
  const setup = createSetup(simulation.services.crypto.createId(), choices);
  const result = await createMachine(simulation.store, setup);
  if (!result.ok) return result;
  simulation.modelByMachineId.set(setup.id, {
    idealCycleSec: setup.idealCycleSec,
    entryByIntervalId: new Map(),
    breakdownById: new Map(),
    productById: new Map(),
    actionTitleById: new Map(),
  });
  return result;
}

function getCorrectionDay(step: Step): string | undefined {
  return step.choices.getBoolean(0.4) ? getNearDay(step, -5, 0) : undefined;
}

function correctEntries(
  { model }: Step,
  productId: string | undefined,
  idealCycleSec: number,
  firstDay: string | undefined,
): void {
  if (firstDay === undefined) return;
  for (const [intervalId, entry] of model.entryByIntervalId) {
    if (entry.isPlannedOff || entry.productId !== productId) continue;
    if (entry.productionDay < firstDay) continue;
    model.entryByIntervalId.set(intervalId, { ...entry, idealCycleSec });
  }
}

function getCalendar({ simulation }: Step): Calendar {
  return parseStoredValue(simulation.services, "calendar", EMPTY_CALENDAR);
}

export const SETUP_OPERATIONS: Record<string, Operation> = {
  createMachine: ({ simulation, choices }) => addMachine(simulation, choices),

  async saveMachineSetup(step) {
    const setup = createSetup(step.machine.id, step.choices);
    const correctFromDay = getCorrectionDay(step);
    const result = await saveMachineSetup(step.store, setup, { correctFromDay });
    if (!result.ok) return result;
    step.model.idealCycleSec = setup.idealCycleSec;
    correctEntries(step, undefined, setup.idealCycleSec, correctFromDay);
    return result;
  },

  async deleteMachine({ simulation, store, machine }) {
    if (simulation.modelByMachineId.size === 1) return undefined;
    const result = await deleteMachine(store, machine.id);
    if (result.ok) simulation.modelByMachineId.delete(machine.id);
    return result;
  },

  archiveMachine: ({ store, machine }) => archiveMachine(store, machine.id),

  unarchiveMachine: ({ store, machine }) => unarchiveMachine(store, machine.id),

  async saveProduct(step) {
    const { choices, model } = step;
    const id = choices.getItem(["bracket", "housing", "lid"]);
    const idealCycleSec = choices.getItem([0.7, 12, 72]);
    const product = { id, machineId: step.machine.id, name: id, idealCycleSec, active: true };
    const correctFromDay = getCorrectionDay(step);
    const result = await saveProduct(step.store, product, { correctFromDay });
    if (!result.ok) return result;
    model.productById.set(id, product);
    correctEntries(step, id, idealCycleSec, correctFromDay);
    return result;
  },

  async deleteProduct({ store, choices, model }) {
    const product = choices.findItem([...model.productById.values()]);
    if (product === undefined) return undefined;
    const result = await deleteProduct(store, product);
    if (!result.ok) return result;
    const entries = [...model.entryByIntervalId.values()];
    const isUsed = entries.some(({ productId }) => productId === product.id);
    if (isUsed) model.productById.set(product.id, { ...product, active: false });
    else model.productById.delete(product.id);
    return result;
  },

  addClosure: (step) =>
    addClosure(step.store, {
      id: createId(step),
      machineId: step.choices.getItem([null, step.machine.id]),
      firstDay: getNearDay(step, -2, 1),
      lastDay: getNearDay(step, -1, 2),
      shiftName: step.choices.getItem([null, "Early shift", "Night"]),
      note: "",
    }),

  async removeClosure(step) {
    const closure = step.choices.findItem(getCalendar(step).closures);
    return closure === undefined ? undefined : removeClosure(step.store, closure.id);
  },

  addExtraShift: (step) =>
    addExtraShift(step.store, {
      id: createId(step),
      machineId: step.choices.getItem([null, step.machine.id]),
      productionDay: getNearDay(step, -2, 1),
      name: "Overtime",
      ...step.choices.getItem([
        { start: "14:00", end: "18:30" },
        { start: "22:00", end: "02:15" },
        { start: "09:00", end: "10:00" },
      ]),
    }),

  async removeExtraShift(step) {
    const { simulation, choices, store } = step;
    const extraShift = choices.findItem(getCalendar(step).extraShifts);
    if (extraShift === undefined) return undefined;
    const result = await removeExtraShift(store, extraShift.id);
    if (!result.ok) return result;
    // An interval that was switched off goes with its shift.
    for (const { entryByIntervalId } of simulation.modelByMachineId.values()) {
      for (const [intervalId, { isPlannedOff, shiftId }] of entryByIntervalId) {
        if (isPlannedOff && shiftId === extraShift.id) entryByIntervalId.delete(intervalId);
      }
    }
    return result;
  },
};
