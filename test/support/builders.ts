import type { CaptureEntry } from "@/domain/capture";
import type { MachineSetup, ReasonSetup } from "@/domain/machine-setup";
import type { ShiftPattern } from "@/domain/schedule";
import type { BreakdownInput } from "@/store/breakdown-commands";

export const MACHINE_ID = "press-1";

export function buildShift(overrides: Partial<ShiftPattern> = {}): ShiftPattern {
  return {
    id: "early",
    name: "Early shift",
    start: "06:00",
    end: "14:00",
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    breaks: [],
    ...overrides,
  };
}

export function buildReason(overrides: Partial<ReasonSetup> = {}): ReasonSetup {
  return {
    id: "jam",
    name: "Material jam",
    category: "availability",
    colour: "#E11D48",
    active: true,
    ...overrides,
  };
}

/**
 * 30 s cycle, hourly intervals, 06:00–14:00 daily, and the reasons "jam", "changeover", "slow" and
 * "startup". For another `id`, the ids of shifts and reasons start with "<id>-".
 */
export function buildMachineSetup(overrides: Partial<MachineSetup> = {}): MachineSetup {
  const { id = MACHINE_ID } = overrides;
  const prefix = id === MACHINE_ID ? "" : `${id}-`;
  return {
    id,
    name: id === MACHINE_ID ? "Press 1" : id,
    description: "",
    idealCycleSec: 30,
    intervalMin: 60,
    targetOeePct: 75,
    shifts: [buildShift({ id: `${prefix}early` })],
    reasons: [
      buildReason({ id: `${prefix}jam` }),
      buildReason({ id: `${prefix}changeover`, name: "Changeover" }),
      buildReason({ id: `${prefix}slow`, name: "Slow running", category: "performance" }),
      buildReason({ id: `${prefix}startup`, name: "Start-up scrap", category: "quality" }),
    ],
    ...overrides,
  };
}

export function buildCaptureEntry(overrides: Partial<CaptureEntry> = {}): CaptureEntry {
  return {
    isPlannedOff: false,
    goodPcs: 90,
    scrapPcs: 0,
    stepperMinByReasonId: {},
    note: "",
    ...overrides,
  };
}

export function buildBreakdownInput(overrides: Partial<BreakdownInput> = {}): BreakdownInput {
  return {
    id: "breakdown-1",
    machineId: MACHINE_ID,
    reasonId: "jam",
    startMs: Date.parse("2027-01-12T06:30:00+01:00"),
    durationMin: 20,
    comment: "",
    authorInitials: "",
    photos: [],
    ...overrides,
  };
}
