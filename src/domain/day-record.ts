import * as Schema from "effect/Schema";

import { CycleSec, Day, Instant, Minutes, PieceCount } from "./field-schemas";
import { LossCategory } from "./machine";
import { toEpochMs } from "./time";

export const Interval = Schema.Struct({
  /** Derived from `start` and `end`, and unique within the machine. */
  id: Schema.String,
  machineId: Schema.String,
  productionDay: Schema.String,
  shiftId: Schema.String,
  /** Names the shift after it is deleted. See `getShiftName`. */
  shiftName: Schema.String,
  start: Instant,
  end: Instant,
  breaks: Schema.Array(Schema.Struct({ start: Instant, end: Instant })),
  plannedMin: Minutes,
  /** "due" means uncaptured. `getIntervalPhase` tells whether the interval has ended. */
  status: Schema.Literals(["due", "captured", "planned_off"]),
  goodPcs: PieceCount,
  scrapPcs: PieceCount,
  note: Schema.String,
  capturedAt: Schema.optional(Instant),
  /** Copied at capture, so a later change of the setup leaves history alone. */
  idealCycleSec: Schema.optional(CycleSec),
  productId: Schema.optional(Schema.String),
  /** The calendar closure that set the status to "planned_off". */
  closureId: Schema.optional(Schema.String),
  /** Set on the second part of a split. */
  startsAtSplit: Schema.optional(Schema.Boolean),
});
export type Interval = typeof Interval.Type;

// A reason's category is locked once the reason has data. LossEntry and Breakdown therefore copy
// it, and every figure follows from a day record alone.

export const LossEntry = Schema.Struct({
  id: Schema.String,
  intervalId: Schema.String,
  reasonId: Schema.String,
  category: LossCategory,
  minutes: Minutes,
  /** Absent for minutes entered with the stepper. */
  breakdownId: Schema.optional(Schema.String),
});
export type LossEntry = typeof LossEntry.Type;

export const PHOTO_URI_PATTERN = /^photos\/[A-Za-z0-9-]{1,64}\/[A-Za-z0-9-]{1,64}\.jpg$/;

export const Breakdown = Schema.Struct({
  id: Schema.String,
  machineId: Schema.String,
  /** The production day of `start`, whose record holds the breakdown. */
  productionDay: Day,
  reasonId: Schema.String,
  category: LossCategory,
  start: Instant,
  /** `null` while the breakdown is ongoing. */
  durationMin: Schema.NullOr(Minutes),
  comment: Schema.String,
  authorInitials: Schema.optional(Schema.String),
  /** Relative to the database's directory in the document directory, whose path can change. */
  photoUris: Schema.Array(Schema.String.check(Schema.isPattern(PHOTO_URI_PATTERN))),
  createdAt: Instant,
  updatedAt: Instant,
});
export type Breakdown = typeof Breakdown.Type;

/** One production day of one machine. `intervals` are in ascending order and do not overlap. */
export const DayRecord = Schema.Struct({
  machineId: Schema.String,
  productionDay: Day,
  intervals: Schema.Array(Interval),
  lossEntries: Schema.Array(LossEntry),
  breakdowns: Schema.Array(Breakdown),
});
export type DayRecord = typeof DayRecord.Type;

export type IntervalPhase = "upcoming" | "running" | "due" | "captured" | "plannedOff";

export function createEmptyDayRecord(machineId: string, productionDay: string): DayRecord {
  return { machineId, productionDay, intervals: [], lossEntries: [], breakdowns: [] };
}

/** The screens show "upcoming" and "running" as open. */
export function getIntervalPhase(interval: Interval, nowMs: number): IntervalPhase {
  if (interval.status === "captured") return "captured";
  if (interval.status === "planned_off") return "plannedOff";
  if (toEpochMs(interval.end) <= nowMs) return "due";
  return toEpochMs(interval.start) <= nowMs ? "running" : "upcoming";
}

export function listIntervalLosses(record: DayRecord, intervalId: string): LossEntry[] {
  return record.lossEntries.filter((entry) => entry.intervalId === intervalId);
}

export function sumLossMin(
  entries: readonly Pick<LossEntry, "category" | "minutes">[],
  category?: LossCategory,
): number {
  let lossMin = 0;
  for (const entry of entries) {
    if (category === undefined || entry.category === category) lossMin += entry.minutes;
  }
  return lossMin;
}

/** Tells whether a user's entry lives in `interval`, as opposed to schedule and calendar data. */
export function hasIntervalData(record: DayRecord, interval: Interval): boolean {
  if (interval.status === "captured") return true;
  if (interval.status === "planned_off") return interval.closureId === undefined;
  return record.lossEntries.some((entry) => entry.intervalId === interval.id);
}

export function hasDayData(record: DayRecord): boolean {
  return (
    record.breakdowns.length > 0 ||
    record.intervals.some((interval) => hasIntervalData(record, interval))
  );
}

/** Removes the matching intervals with their loss entries. */
export function removeIntervals(
  record: DayRecord,
  shouldRemove: (interval: Interval) => boolean,
): DayRecord {
  const intervals = record.intervals.filter((interval) => !shouldRemove(interval));
  const intervalIds = new Set(intervals.map((interval) => interval.id));
  const lossEntries = record.lossEntries.filter((entry) => intervalIds.has(entry.intervalId));
  return { ...record, intervals, lossEntries };
}

/** Returns `interval` as it was before any capture or closure. */
export function clearInterval(interval: Interval): Interval {
  const { id, machineId, productionDay, shiftId, shiftName, start, end } = interval;
  return {
    id,
    machineId,
    productionDay,
    shiftId,
    shiftName,
    start,
    end,
    breaks: interval.breaks,
    plannedMin: interval.plannedMin,
    startsAtSplit: interval.startsAtSplit,
    status: "due",
    goodPcs: 0,
    scrapPcs: 0,
    note: "",
    capturedAt: undefined,
    idealCycleSec: undefined,
    productId: undefined,
    closureId: undefined,
  };
}
