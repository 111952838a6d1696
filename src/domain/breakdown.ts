import { type BreakdownTiming, createBreakdownEntries, getBreakdownRange } from "./breakdown-split";
import { validateLossLimit } from "./capture";
import { removeById } from "./collection";
import { type Breakdown, type DayRecord, listIntervalLosses, type LossEntry } from "./day-record";
import {
  collectFailures,
  createFailure,
  createSuccess,
  type Failure,
  type Result,
} from "./failure";
import {
  MAX_BREAKDOWN_DAY_COUNT,
  MAX_BREAKDOWN_MIN,
  MAX_INITIALS_LENGTH,
  MAX_PHOTO_COUNT,
} from "./limits";
import { validateText } from "./typed-input";

export function validateBreakdownDetails(details: {
  readonly comment: string;
  readonly authorInitials: string;
  readonly photos: readonly unknown[];
}): Failure[] {
  const hasTooManyPhotos = details.photos.length > MAX_PHOTO_COUNT;
  return collectFailures({
    comment: validateText(details.comment),
    authorInitials: validateText(details.authorInitials, MAX_INITIALS_LENGTH),
    photos: hasTooManyPhotos
      ? { code: "tooMany", entity: "photos", maxCount: MAX_PHOTO_COUNT }
      : null,
  });
}

export function validateBreakdownTiming(
  timing: BreakdownTiming,
  nowMs: number,
  productionDayEndMs: number,
): Failure | null {
  const { startMs, endMs } = getBreakdownRange(timing);
  if (timing.durationMin === null) {
    return startMs > nowMs ? { code: "ongoingStartInFuture", field: "start" } : null;
  }
  const field = "durationMin";
  if (timing.durationMin < 1) return { code: "breakdownTooShort", field };
  if (timing.durationMin > MAX_BREAKDOWN_MIN) {
    return { code: "breakdownTooLong", maxDayCount: MAX_BREAKDOWN_DAY_COUNT, field };
  }
  if (!Number.isInteger(timing.durationMin)) return { code: "notAnInteger", field };
  return endMs > productionDayEndMs ? { code: "breakdownEndsAfterToday", field } : null;
}

/** Removes the breakdown and its loss entries. Returns `record` itself if it has neither. */
export function removeBreakdown(record: DayRecord, breakdownId: string): DayRecord {
  const breakdowns = removeById(record.breakdowns, breakdownId);
  const lossEntries = record.lossEntries.filter((entry) => entry.breakdownId !== breakdownId);
  const isUnchanged =
    breakdowns.length === record.breakdowns.length &&
    lossEntries.length === record.lossEntries.length;
  return isUnchanged ? record : { ...record, breakdowns, lossEntries };
}

function findMinutes(entries: readonly LossEntry[], { id, reasonId }: LossEntry): number {
  return entries.find((entry) => entry.id === id && entry.reasonId === reasonId)?.minutes ?? 0;
}

/**
 * Maps the id of each stepper entry to the minutes that may describe the same stop as
 * `newEntries`. Minutes that the breakdown already had there were asked about before.
 */
function findSameStopMinutes(
  record: DayRecord,
  newEntries: readonly LossEntry[],
): Map<string, number> {
  const minutesByEntryId = new Map<string, number>();
  for (const newEntry of newEntries) {
    const addedMin = newEntry.minutes - findMinutes(record.lossEntries, newEntry);
    const stepperEntry = listIntervalLosses(record, newEntry.intervalId).find(
      (entry) => entry.breakdownId === undefined && entry.reasonId === newEntry.reasonId,
    );
    if (stepperEntry !== undefined && addedMin > 0) {
      minutesByEntryId.set(stepperEntry.id, Math.min(addedMin, stepperEntry.minutes));
    }
  }
  return minutesByEntryId;
}

function subtractMinutes(
  entries: readonly LossEntry[],
  minutesByEntryId: ReadonlyMap<string, number>,
): LossEntry[] {
  return entries
    .map((entry) => ({ ...entry, minutes: entry.minutes - (minutesByEntryId.get(entry.id) ?? 0) }))
    .filter(({ minutes }) => minutes > 0);
}

function findLimitFailure(record: DayRecord): Failure | null {
  for (const interval of record.intervals) {
    const failure = validateLossLimit({
      interval,
      losses: listIntervalLosses(record, interval.id),
    });
    if (failure !== null) return failure;
  }
  return null;
}

interface AllocationOptions {
  /** Every record that the breakdown touches or touched, and the one for its `productionDay`. */
  readonly records: readonly DayRecord[];
  readonly breakdown: Breakdown;
  readonly isSameStop: boolean | undefined;
  readonly nowMs: number;
}

/** Replaces the breakdown and its loss entries in `records`, and returns the changed records. */
export function allocateBreakdown(options: AllocationOptions): Result<DayRecord[]> {
  const { breakdown, isSameStop, nowMs } = options;
  const changedRecords: DayRecord[] = [];
  let stepperMin = 0;
  for (const record of options.records) {
    const newEntries = createBreakdownEntries(breakdown, record.intervals, nowMs);
    const isOwner = record.productionDay === breakdown.productionDay;
    const remainder = removeBreakdown(record, breakdown.id);
    if (remainder === record && newEntries.length === 0 && !isOwner) continue;

    const sameStopMinutes = findSameStopMinutes(record, newEntries);
    for (const minutes of sameStopMinutes.values()) stepperMin += minutes;
    const keptEntries = isSameStop
      ? subtractMinutes(remainder.lossEntries, sameStopMinutes)
      : remainder.lossEntries;
    changedRecords.push({
      ...record,
      breakdowns: isOwner ? [...remainder.breakdowns, breakdown] : remainder.breakdowns,
      lossEntries: [...keptEntries, ...newEntries],
    });
  }
  if (stepperMin > 0 && isSameStop === undefined) {
    return createFailure({ code: "sameStopUnanswered", stepperMin });
  }
  for (const record of changedRecords) {
    const failure = findLimitFailure(record);
    if (failure !== null) return createFailure(failure);
  }
  return createSuccess(changedRecords);
}
