import { resetIntervalLosses } from "@/domain/breakdown-split";
import {
  applyCapture,
  buildCapture,
  type CaptureContext,
  type CaptureEntry,
  createZeroEntry,
} from "@/domain/capture";
import { type Breakdown, type DayRecord, type Interval, sumLossMin } from "@/domain/day-record";
import { MAX_PIECE_COUNT } from "@/domain/limits";
import { MINUTE_MS, toEpochMs, toInstant } from "@/domain/time";

import type { MachineProfile } from "./machine-profile";
import { createRandom, type Random } from "./random";

const NOTES = [
  "New coil loaded, runs better now.",
  "Guide rail is loose again. Check it at the start of the shift.",
  "Raw material for two more hours only.",
];
const NOTE_PROBABILITY = 0.05;
const INITIALS = ["MK", "AS", "JB", "TW"];

export type SimulationContext = Omit<CaptureContext, "interval" | "breakdowns"> & {
  readonly profile: MachineProfile;
};

function getLossFactor({ lossChanges }: MachineProfile, reasonId: string, startMs: number): number {
  const change = lossChanges.find((item) => item.reasonId === reasonId && item.startMs <= startMs);
  return change?.factor ?? 1;
}

/** Breakdowns end within the day and well before now, so that no other record is involved. */
function simulateBreakdowns(
  context: SimulationContext,
  record: DayRecord,
  random: Random,
): Breakdown[] {
  const { profile, reasons, nowMs } = context;
  const patterns = profile.lossPatterns.filter(({ comments }) => comments.length > 0);
  const dayEndMs = toEpochMs(record.intervals.at(-1)?.end ?? record.productionDay);
  const latestEndMs = Math.min(dayEndMs, nowMs - 60 * MINUTE_MS);
  const breakdowns: Breakdown[] = [];
  let earliestStartMs = 0;
  for (const interval of record.intervals) {
    if (random.drawRatio() >= (profile.breakdownProbability * interval.plannedMin) / 60) continue;
    const pattern = random.pickItem(patterns);
    const reason = reasons.find(({ id }) => id === pattern?.reasonId);
    const startMs = toEpochMs(interval.start) + random.drawInteger(0, 14) * MINUTE_MS;
    const durationMin = random.drawInteger(12, 55);
    const endMs = startMs + durationMin * MINUTE_MS;
    const isPossible =
      interval.status === "due" && startMs >= earliestStartMs && endMs <= latestEndMs;
    if (pattern === undefined || reason === undefined || !isPossible) continue;
    earliestStartMs = endMs;
    breakdowns.push({
      id: `${record.machineId}-${startMs / MINUTE_MS}`,
      machineId: record.machineId,
      productionDay: record.productionDay,
      reasonId: reason.id,
      category: reason.category,
      start: toInstant(startMs),
      durationMin,
      comment: random.pickItem(pattern.comments) ?? "",
      authorInitials: random.pickItem(INITIALS),
      photoUris: [],
      createdAt: toInstant(endMs),
      updatedAt: toInstant(endMs),
    });
  }
  return breakdowns;
}

function simulateStepperMinutes(
  profile: MachineProfile,
  interval: Interval,
  freeMin: number,
  random: Random,
): Record<string, number> {
  const startMs = toEpochMs(interval.start);
  const minutesByReasonId: Record<string, number> = {};
  let remainingMin = freeMin;
  for (const { reasonId, probability, maxMinutes } of profile.lossPatterns) {
    const factor = (getLossFactor(profile, reasonId, startMs) * interval.plannedMin) / 60;
    if (random.drawRatio() >= probability * factor) continue;
    const minutes = Math.min(remainingMin, random.drawInteger(1, maxMinutes));
    minutesByReasonId[reasonId] = minutes;
    remainingMin -= minutes;
  }
  return minutesByReasonId;
}

function simulateEntry(
  context: SimulationContext & CaptureContext,
  productId: string | undefined,
  speedRatio: number,
  random: Random,
): CaptureEntry {
  const { profile, interval } = context;
  const zeroEntry = createZeroEntry(productId);
  const freeMin = interval.plannedMin - sumLossMin(buildCapture(context, zeroEntry).losses);
  const stepperMinByReasonId = simulateStepperMinutes(profile, interval, freeMin, random);
  const capture = buildCapture(context, { ...zeroEntry, stepperMinByReasonId });
  const scrapMin = sumLossMin(capture.losses, "quality");
  const producingMin = interval.plannedMin - sumLossMin(capture.losses) + scrapMin;
  const pcsPerMin = 60 / (capture.interval.idealCycleSec ?? context.machine.idealCycleSec);
  const speed = Math.min(1, speedRatio + (random.drawRatio() - 0.5) * 0.1);
  const pieceCount = Math.min(MAX_PIECE_COUNT, Math.floor(producingMin * pcsPerMin * speed));
  const scrapPcs = Math.min(
    pieceCount,
    Math.round(scrapMin * pcsPerMin + pieceCount * random.drawRatio() * 0.04),
  );
  const note = random.drawRatio() < NOTE_PROBABILITY ? (random.pickItem(NOTES) ?? "") : "";
  return { ...zeroEntry, stepperMinByReasonId, goodPcs: pieceCount - scrapPcs, scrapPcs, note };
}

/** Fills a freshly planned record as operators would have up to `context.nowMs`. */
export function simulateDay(context: SimulationContext, plannedRecord: DayRecord): DayRecord {
  const { profile, products, nowMs } = context;
  const random = createRandom(`${plannedRecord.machineId}/${plannedRecord.productionDay}`);
  const breakdowns = simulateBreakdowns(context, plannedRecord, random);
  const speedRatio = profile.speedRatio + (random.drawRatio() - 0.5) * 0.14;
  const { intervals } = plannedRecord;
  let record = resetIntervalLosses({ ...plannedRecord, breakdowns }, intervals, breakdowns, nowMs);
  let productId = random.pickItem(products)?.id;
  for (const interval of intervals) {
    const endMs = toEpochMs(interval.end);
    if (interval.status !== "due" || endMs > nowMs - profile.captureDelayMin * MINUTE_MS) continue;
    const captureContext = { ...context, interval, breakdowns, nowMs: endMs };
    const entry = simulateEntry(captureContext, productId, speedRatio, random);
    record = applyCapture(record, buildCapture(captureContext, entry));
    const hasChangeover = `${record.machineId}-changeover` in entry.stepperMinByReasonId;
    if (hasChangeover) productId = random.pickItem(products)?.id;
  }
  return record;
}
