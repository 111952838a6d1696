import { validateBreakdownDetails } from "@/domain/breakdown";
import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import type { Breakdown } from "@/domain/day-record";
import { collectFailures, createSuccess, type Failure, type Result } from "@/domain/failure";
import { MAX_BREAKDOWN_MIN } from "@/domain/limits";
import type { LossReason } from "@/domain/machine";
import { MINUTE_MS, toEpochMs, toInstant } from "@/domain/time";
import { parseCount } from "@/domain/typed-input";
import type { BreakdownInput } from "@/store/breakdown-commands";
import type { BreakdownSpan } from "@/store/breakdown-form-reads";

const REASON_CHIP_COUNT = 3;

export function createEmptyValues(
  id: string,
  machineId: string,
  nowMs: number,
): BreakdownFormValues {
  return {
    id,
    machineId,
    isNew: true,
    openedAtMs: nowMs,
    pickedStartMs: null,
    isDayPicked: false,
    durationText: "",
    isOngoing: false,
    reasonId: null,
    comment: "",
    authorInitials: "",
    photos: [],
  };
}

export function createStoredValues(breakdown: Breakdown, nowMs: number): BreakdownFormValues {
  return {
    ...createEmptyValues(breakdown.id, breakdown.machineId, nowMs),
    isNew: false,
    pickedStartMs: toEpochMs(breakdown.start),
    isDayPicked: true,
    durationText: String(breakdown.durationMin ?? ""),
    isOngoing: breakdown.durationMin === null,
    reasonId: breakdown.reasonId,
    comment: breakdown.comment,
    authorInitials: breakdown.authorInitials ?? "",
    photos: breakdown.photoUris.map((uri) => ({ kind: "stored", uri })),
  };
}

function parseDuration({ isOngoing, durationText }: BreakdownFormValues): Result<number | null> {
  return isOngoing ? createSuccess(null) : parseCount(durationText);
}

/** Without a picked start, the breakdown is taken to have ended when the form was opened. */
export function getStartMs(values: BreakdownFormValues): number {
  if (values.pickedStartMs !== null) return values.pickedStartMs;
  const duration = parseDuration(values);
  const durationMin = duration.ok ? (duration.value ?? 0) : 0;
  return values.openedAtMs - Math.min(durationMin, MAX_BREAKDOWN_MIN) * MINUTE_MS;
}

/** `null` while the duration is missing or not a whole number. */
export function getSpan(values: BreakdownFormValues): BreakdownSpan | null {
  const duration = parseDuration(values);
  if (!duration.ok) return null;
  const { id, machineId, reasonId } = values;
  return {
    id,
    machineId,
    reasonId,
    start: toInstant(getStartMs(values)),
    durationMin: duration.value,
  };
}

export function parseBreakdownForm(values: BreakdownFormValues): Result<BreakdownInput, Failure[]> {
  const { id, machineId, reasonId, comment, authorInitials, photos } = values;
  const duration = parseDuration(values);
  const failures = [
    ...collectFailures({
      durationMin: duration.ok ? null : duration.failure,
      reasonId: reasonId === null ? { code: "required" } : null,
    }),
    ...validateBreakdownDetails(values),
  ];
  if (!duration.ok || reasonId === null || failures.length > 0) {
    return { ok: false, failure: failures };
  }
  const timing = { startMs: getStartMs(values), durationMin: duration.value };
  return createSuccess({ id, machineId, reasonId, ...timing, comment, authorInitials, photos });
}

/** The most used of `reasons`, filled up with those that stop the machine. */
export function listChipReasons(
  reasons: readonly LossReason[],
  frequentReasonIds: readonly string[],
): LossReason[] {
  const frequentReasons = frequentReasonIds.flatMap((id) =>
    reasons.filter((reason) => reason.id === id),
  );
  const stopReasons = reasons.filter(({ category }) => category === "availability");
  const suggestedReasons = [...new Set([...frequentReasons, ...stopReasons])];
  return (suggestedReasons.length > 0 ? suggestedReasons : reasons).slice(0, REASON_CHIP_COUNT);
}
