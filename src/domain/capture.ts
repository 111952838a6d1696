import { createBreakdownEntries } from "./breakdown-split";
import { upsertById } from "./collection";
import {
  type Breakdown,
  clearInterval,
  type DayRecord,
  type Interval,
  type LossEntry,
  sumLossMin,
} from "./day-record";
import { collectFailures, type Failure } from "./failure";
import { MAX_PIECE_COUNT } from "./limits";
import type { LossCategory, LossReason, Machine, Product } from "./machine";
import { toEpochMs, toInstant } from "./time";
import { validateInteger, validateText } from "./typed-input";

/** Piece counts above this share of the possible count need a confirmation. */
const PLAUSIBLE_PIECE_RATIO = 1.05;
const ROUNDING_TOLERANCE = 1e-9;

export interface CaptureEntry {
  readonly isPlannedOff: boolean;
  readonly goodPcs: number;
  readonly scrapPcs: number;
  /** Minutes on top of the breakdown minutes. */
  readonly stepperMinByReasonId: Readonly<Record<string, number>>;
  readonly note: string;
  readonly productId?: string;
}

export interface CaptureContext {
  readonly interval: Interval;
  readonly machine: Machine;
  /** The machine's reasons and products, including inactive ones. */
  readonly reasons: readonly LossReason[];
  readonly products: readonly Product[];
  /** The machine's breakdowns that may touch `interval`. */
  readonly breakdowns: readonly Breakdown[];
  readonly nowMs: number;
}

/** An interval with all of its loss entries. */
export interface CapturedInterval {
  readonly interval: Interval;
  readonly losses: readonly LossEntry[];
}

/** A correction keeps the cycle time of the first capture, unless it changes the product. */
function resolveCycleSec(context: CaptureContext, productId: string | undefined): number {
  const { interval, machine, products } = context;
  if (interval.idealCycleSec !== undefined && interval.productId === productId) {
    return interval.idealCycleSec;
  }
  return products.find(({ id }) => id === productId)?.idealCycleSec ?? machine.idealCycleSec;
}

function createStepperEntry(
  intervalId: string,
  reason: { readonly id: string; readonly category: LossCategory },
  minutes: number,
): LossEntry {
  const id = `${intervalId}:${reason.id}`;
  return { id, intervalId, reasonId: reason.id, category: reason.category, minutes };
}

/** What saving `entry` stores. It does not validate, so the form uses it for its live figures. */
export function buildCapture(context: CaptureContext, entry: CaptureEntry): CapturedInterval {
  const blankInterval = { ...clearInterval(context.interval), note: entry.note.trim() };
  if (entry.isPlannedOff) {
    return { interval: { ...blankInterval, status: "planned_off" }, losses: [] };
  }
  const interval: Interval = {
    ...blankInterval,
    status: "captured",
    goodPcs: entry.goodPcs,
    scrapPcs: entry.scrapPcs,
    capturedAt: toInstant(context.nowMs),
    idealCycleSec: resolveCycleSec(context, entry.productId),
    productId: entry.productId,
  };
  const breakdownEntries = context.breakdowns.flatMap((breakdown) =>
    createBreakdownEntries(breakdown, [interval], context.nowMs),
  );
  const stepperEntries = context.reasons
    .map((reason) =>
      createStepperEntry(interval.id, reason, entry.stepperMinByReasonId[reason.id] ?? 0),
    )
    .filter(({ minutes }) => minutes > 0);
  return { interval, losses: [...breakdownEntries, ...stepperEntries] };
}

export function validateLossLimit({ interval, losses }: CapturedInterval): Failure | null {
  const lossMin = sumLossMin(losses);
  const { machineId, productionDay, id, start, end, plannedMin } = interval;
  if (lossMin <= plannedMin) return null;
  const location = { machineId, productionDay, id, start, end };
  return { code: "lossesExceedPlanned", interval: location, lossMin, plannedMin };
}

function getPieceCapacity({ interval, losses }: CapturedInterval): number {
  if (interval.idealCycleSec === undefined) return 0;
  const runtimeMin = Math.max(0, interval.plannedMin - sumLossMin(losses, "availability"));
  return (runtimeMin * 60) / interval.idealCycleSec + ROUNDING_TOLERANCE;
}

/** The whole pieces that fit into the runtime at the ideal cycle time. */
export function getPossiblePcs(capture: CapturedInterval): number {
  return Math.floor(getPieceCapacity(capture));
}

/** The cap on performance would hide a typing error in a count that fails this check. */
export function isPieceCountPlausible(capture: CapturedInterval): boolean {
  const pieceCount = capture.interval.goodPcs + capture.interval.scrapPcs;
  return pieceCount <= getPieceCapacity(capture) * PLAUSIBLE_PIECE_RATIO;
}

/** Returns why the interval cannot be captured now. An existing entry can always be corrected. */
export function findCaptureBlocker(context: CaptureContext): Failure | null {
  const { interval, reasons, breakdowns, nowMs } = context;
  if (interval.status === "captured") return null;
  if (!reasons.some(({ active }) => active)) return { code: "setupIncomplete" };
  if (toEpochMs(interval.start) > nowMs) return { code: "intervalNotStarted" };
  const isStopped = breakdowns.some(({ durationMin }) => durationMin === null);
  const isEarly = toEpochMs(interval.end) > nowMs;
  return isStopped && isEarly ? { code: "earlyCaptureWhileStopped" } : null;
}

function validateStepperMinutes(context: CaptureContext, entry: CaptureEntry): Failure | null {
  for (const [reasonId, minutes] of Object.entries(entry.stepperMinByReasonId)) {
    if (minutes === 0) continue;
    if (!Number.isInteger(minutes) || minutes < 0) return { code: "notAnInteger" };
    if (!context.reasons.some(({ id }) => id === reasonId)) return { code: "notFound" };
  }
  return validateLossLimit(buildCapture(context, entry));
}

export function validateCaptureEntry(context: CaptureContext, entry: CaptureEntry): Failure[] {
  const note = validateText(entry.note);
  if (entry.isPlannedOff) return collectFailures({ note });
  const isProductKnown =
    entry.productId === undefined ||
    entry.productId === context.interval.productId ||
    context.products.some(({ id }) => id === entry.productId);
  return collectFailures({
    losses: validateStepperMinutes(context, entry),
    goodPcs: validateInteger(entry.goodPcs, 0, MAX_PIECE_COUNT),
    scrapPcs: validateInteger(entry.scrapPcs, 0, MAX_PIECE_COUNT),
    productId: isProductKnown ? null : { code: "notFound" },
    note,
  });
}

export function applyCapture(record: DayRecord, { interval, losses }: CapturedInterval): DayRecord {
  return {
    ...record,
    intervals: upsertById(record.intervals, interval),
    lossEntries: [
      ...record.lossEntries.filter((entry) => entry.intervalId !== interval.id),
      ...losses,
    ],
  };
}

/** The product that the form for `interval` starts with: its own, or the last one before it. */
export function getDefaultProductId(
  record: DayRecord,
  { interval, machine, products }: Pick<CaptureContext, "interval" | "machine" | "products">,
): string | undefined {
  if (interval.status === "captured") return interval.productId;
  const index = record.intervals.findIndex(({ id }) => id === interval.id);
  const previous = record.intervals.slice(0, index).findLast(({ status }) => status === "captured");
  const productId = previous === undefined ? machine.currentProductId : previous.productId;
  return products.find(({ id, active }) => id === productId && active)?.id;
}

/** The entry that confirms an interval without production. */
export function createZeroEntry(productId: string | undefined): CaptureEntry {
  return {
    isPlannedOff: false,
    goodPcs: 0,
    scrapPcs: 0,
    stepperMinByReasonId: {},
    note: "",
    productId,
  };
}

/** Tells whether the interval is due and breakdowns cover all of its planned minutes. */
export function isFilledByBreakdowns(context: CaptureContext): boolean {
  const { interval, nowMs } = context;
  if (interval.status !== "due" || toEpochMs(interval.end) > nowMs) return false;
  const { losses } = buildCapture(context, createZeroEntry(undefined));
  return sumLossMin(losses) >= interval.plannedMin;
}
