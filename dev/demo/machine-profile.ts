import { ALL_WEEKDAYS, type LossCategory, type Product } from "@/domain/machine";
import type { MachineSetup, ReasonSetup } from "@/domain/machine-setup";
import type { ShiftPattern } from "@/domain/schedule";
import { reasonColors } from "@/theme/colors";

/** How often and how long a reason costs time, per planned hour. */
export interface LossPattern {
  readonly reasonId: string;
  readonly probability: number;
  readonly maxMinutes: number;
  /** Breakdowns of this reason take one of these comments. Without any, it has no breakdowns. */
  readonly comments: readonly string[];
}

/** Multiplies a reason's losses from `startMs` on, as a completed action would. */
export interface LossChange {
  readonly reasonId: string;
  readonly startMs: number;
  readonly factor: number;
}

/** A machine and the behaviour from which its history is simulated. */
export interface MachineProfile {
  readonly setup: MachineSetup;
  readonly products: readonly Product[];
  readonly lossPatterns: readonly LossPattern[];
  readonly lossChanges: readonly LossChange[];
  /** The mean performance before explained losses. */
  readonly speedRatio: number;
  /** The chance of a breakdown in one interval of an hour. */
  readonly breakdownProbability: number;
  /** Intervals that ended less than this long ago stay due. */
  readonly captureDelayMin: number;
}

interface ReasonTemplate extends Omit<LossPattern, "reasonId"> {
  readonly key: string;
  readonly name: string;
  readonly category: LossCategory;
}

const REASON_TEMPLATES: readonly ReasonTemplate[] = [
  {
    key: "jam",
    name: "Material jam",
    category: "availability",
    probability: 0.45,
    maxMinutes: 11,
    comments: [
      "Blanks jam at the feeder exit. Cleared it twice, then took the cover off and found a bent guide. Spare is ordered; run at normal speed and watch the exit.",
      "Two parts stuck together in the chute. Too much oil on this batch.",
      "Conveyor backed up, light barrier tripped.",
    ],
  },
  {
    key: "changeover",
    name: "Changeover",
    category: "availability",
    probability: 0.12,
    maxMinutes: 24,
    comments: [],
  },
  {
    key: "material",
    name: "No material",
    category: "availability",
    probability: 0.12,
    maxMinutes: 12,
    comments: [
      "Waited for the forklift.",
      "Wrong batch delivered to the line. Logistics swapped it.",
    ],
  },
  {
    key: "tool",
    name: "Tool breakage",
    category: "availability",
    probability: 0.06,
    maxMinutes: 14,
    comments: [
      "Cutting edge chipped. Replaced it and checked the last 20 parts, all within tolerance.",
      "Clamping screw sheared off. Drilled it out and fitted a new one.",
    ],
  },
  {
    key: "maintenance",
    name: "Maintenance",
    category: "availability",
    probability: 0.03,
    maxMinutes: 15,
    comments: [
      "Hydraulic hose leaking at the rear coupling. Replaced the seal and topped up 2 l.",
      "Door switch fault. Maintenance realigned the actuator.",
    ],
  },
  {
    key: "minor-stops",
    name: "Minor stops",
    category: "performance",
    probability: 0.55,
    maxMinutes: 4,
    comments: [],
  },
  {
    key: "slow",
    name: "Slow running",
    category: "performance",
    probability: 0.15,
    maxMinutes: 6,
    comments: [],
  },
  {
    key: "startup",
    name: "Start-up scrap",
    category: "quality",
    probability: 0.1,
    maxMinutes: 4,
    comments: [],
  },
];

const SHIFT_TEMPLATES = {
  early: {
    name: "Early shift",
    start: "06:00",
    end: "14:00",
    shiftBreak: { start: "09:00", end: "09:15" },
  },
  late: {
    name: "Late shift",
    start: "14:00",
    end: "22:00",
    shiftBreak: { start: "18:00", end: "18:30" },
  },
  night: {
    name: "Night shift",
    start: "22:00",
    end: "06:00",
    shiftBreak: { start: "02:00", end: "02:30" },
  },
};

export function getReasonColour(index: number): string {
  return reasonColors[index % reasonColors.length] ?? reasonColors[0];
}

export interface ProfileOptions
  extends
    Pick<MachineSetup, "id" | "name" | "idealCycleSec">,
    Partial<Pick<MachineSetup, "description" | "intervalMin" | "targetOeePct">>,
    Partial<Pick<MachineProfile, "speedRatio" | "captureDelayMin" | "lossChanges">> {
  readonly shiftKeys?: readonly (keyof typeof SHIFT_TEMPLATES)[];
  readonly weekdays?: readonly number[];
  readonly hasBreaks?: boolean;
  /** Scales the chance of every loss. */
  readonly lossFactor?: number;
  readonly cycleSecByProductName?: Readonly<Record<string, number>>;
}

function buildShifts({
  id,
  shiftKeys = ["early", "late", "night"],
  weekdays = ALL_WEEKDAYS,
  hasBreaks = false,
}: ProfileOptions): ShiftPattern[] {
  return shiftKeys.map((key) => {
    const { shiftBreak, ...shift } = SHIFT_TEMPLATES[key];
    return { ...shift, id: `${id}-${key}`, weekdays, breaks: hasBreaks ? [shiftBreak] : [] };
  });
}

/** Ids of shifts, reasons and products start with the machine's id, as in "press-1-jam". */
export function buildProfile(options: ProfileOptions): MachineProfile {
  const { id, name, idealCycleSec, lossFactor = 1, cycleSecByProductName = {} } = options;
  const { description = "", intervalMin = 60, targetOeePct = 75 } = options;
  const reasons = REASON_TEMPLATES.map((template, index): ReasonSetup => ({
    id: `${id}-${template.key}`,
    name: template.name,
    category: template.category,
    colour: getReasonColour(index),
    active: true,
  }));
  const shifts = buildShifts(options);
  return {
    setup: { id, name, description, idealCycleSec, intervalMin, targetOeePct, shifts, reasons },
    products: Object.entries(cycleSecByProductName).map(([productName, cycleSec], index) => ({
      id: `${id}-product-${index + 1}`,
      machineId: id,
      name: productName,
      idealCycleSec: cycleSec,
      active: true,
    })),
    lossPatterns: REASON_TEMPLATES.map(({ key, probability, maxMinutes, comments }) => ({
      reasonId: `${id}-${key}`,
      probability: probability * lossFactor,
      maxMinutes,
      comments,
    })),
    lossChanges: options.lossChanges ?? [],
    speedRatio: options.speedRatio ?? 0.93,
    breakdownProbability: 0.025 * lossFactor,
    captureDelayMin: options.captureDelayMin ?? 0,
  };
}
