import {
  type DayRecord,
  getIntervalPhase,
  type Interval,
  type IntervalPhase,
} from "@/domain/day-record";
import { getShiftName, type Machine } from "@/domain/machine";
import { calculateOee } from "@/domain/oee";
import { sumIntervals } from "@/domain/summary";
import { toEpochMs } from "@/domain/time";
import type { AppState, MachineState } from "@/store/app-state";

export interface CardShift {
  readonly state: "upcoming" | "running" | "ended";
  /** In ascending order. */
  readonly intervals: readonly Interval[];
  readonly firstInterval: Interval;
  /** Whether no production is planned in any interval of the shift. */
  readonly isPlannedOff: boolean;
}

export interface StripCell {
  readonly id: string;
  readonly phase: IntervalPhase;
  readonly plannedMin: number;
  readonly oee: number | null;
}

/**
 * The latest interval start or end at or before `nowMs`, or 0 if there is none. Every interval of
 * `record` has the same phase then as at `nowMs`, but the value changes far less often.
 */
export function getLatestBoundaryMs(record: DayRecord | undefined, nowMs: number): number {
  const interval = record?.intervals.findLast(({ start }) => toEpochMs(start) <= nowMs);
  if (interval === undefined) return 0;
  const endMs = toEpochMs(interval.end);
  return endMs <= nowMs ? endMs : toEpochMs(interval.start);
}

/** The running shift of `record`, or else the next one, or else the last one. */
export function findCardShift(record: DayRecord | undefined, nowMs: number): CardShift | undefined {
  const dayIntervals = record?.intervals ?? [];
  const unfinishedInterval = dayIntervals.find(({ end }) => toEpochMs(end) > nowMs);
  const shiftId = (unfinishedInterval ?? dayIntervals.at(-1))?.shiftId;
  const intervals = dayIntervals.filter((interval) => interval.shiftId === shiftId);
  const [firstInterval] = intervals;
  if (firstInterval === undefined) return undefined;

  const isPlannedOff = intervals.every(({ status }) => status === "planned_off");
  const shift = { intervals, firstInterval, isPlannedOff };
  if (unfinishedInterval === undefined) return { ...shift, state: "ended" };
  return { ...shift, state: toEpochMs(firstInterval.start) <= nowMs ? "running" : "upcoming" };
}

export function listStripCells(
  record: DayRecord,
  intervals: readonly Interval[],
  nowMs: number,
): StripCell[] {
  return intervals.map((interval) => ({
    id: interval.id,
    phase: getIntervalPhase(interval, nowMs),
    plannedMin: interval.plannedMin,
    oee: calculateOee(sumIntervals(record, [interval])).oee,
  }));
}

/** The current product, or the description for a machine without one. */
export function getCardSubtitle(machine: Machine, machineState: MachineState): string {
  const product = machineState.products.find(
    ({ id, active }) => active && id === machine.currentProductId,
  );
  return product?.name ?? machine.description;
}

/** The name of the running shift, if all machines that are in a shift use the same name. */
export function findPlantShiftName({
  machines,
  machineStateById,
  shifts,
  nowMs,
}: AppState): string | undefined {
  const names = new Set<string>();
  for (const { id, archived } of machines) {
    const shift = findCardShift(machineStateById[id]?.currentRecord, nowMs);
    if (archived || shift?.state !== "running" || shift.isPlannedOff) continue;
    names.add(getShiftName(shifts, shift.firstInterval));
  }
  return names.size === 1 ? [...names][0] : undefined;
}
