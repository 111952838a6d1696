import { removeBreakdown, validateBreakdownDetails } from "@/domain/breakdown";
import type { BreakdownPhoto } from "@/domain/breakdown-form-values";
import { getBreakdownRange } from "@/domain/breakdown-split";
import type { Breakdown } from "@/domain/day-record";
import { createFailure, createSuccess, type Result, SUCCESS } from "@/domain/failure";
import { MAX_BREAKDOWN_MIN } from "@/domain/limits";
import type { Machine } from "@/domain/machine";
import { floorToMinute, MINUTE_MS, toEpochMs, toInstant } from "@/domain/time";
import { stageCleanup } from "@/storage/cleanup";
import { readDay, readDayRange } from "@/storage/day-records";

import { stageCapturedDays } from "./action-measurement";
import type { AppStore, StoreContext } from "./app-store";
import { planBreakdownChange } from "./breakdown-change";
import { assignPhotoUris, copyPhotos } from "./breakdown-photos";
import { getTouchedDays, readBreakdown, readOngoingBreakdown } from "./breakdown-reads";
import { resumeCleanup } from "./lifecycle";
import { readMachine, updateMachine } from "./machine-reads";
import { runCommand } from "./run-command";
import { syncSchedule } from "./schedule-sync";

export interface BreakdownInput {
  /** The form creates the id of a new breakdown. */
  readonly id: string;
  readonly machineId: string;
  readonly reasonId: string;
  readonly startMs: number;
  /** `null` for an ongoing breakdown. */
  readonly durationMin: number | null;
  readonly comment: string;
  readonly authorInitials: string;
  readonly photos: readonly BreakdownPhoto[];
}

/** The user's answer to the failure "sameStopUnanswered". */
export interface SameStopOptions {
  readonly isSameStop?: boolean;
}

/** Keeps `ongoingBreakdownId` in step with the breakdown `id`. */
async function stageOngoingState(
  { repository }: StoreContext,
  machine: Machine,
  id: string,
  isOngoing: boolean,
): Promise<void> {
  if (isOngoing === (machine.ongoingBreakdownId === id)) return;
  await updateMachine(repository, machine.id, { ongoingBreakdownId: isOngoing ? id : undefined });
}

async function stageBreakdown(
  context: StoreContext,
  input: BreakdownInput,
  stored: Breakdown | undefined,
  { isSameStop }: SameStopOptions,
): Promise<Result<Breakdown>> {
  const { repository, nowMs } = context;
  const [detailFailure] = validateBreakdownDetails(input);
  if (detailFailure !== undefined) return createFailure(detailFailure);
  if (!(input.startMs >= 0)) return createFailure({ code: "invalidDate", field: "start" });
  const { id, machineId, reasonId, durationMin } = input;
  const machine = await readMachine(repository, machineId);
  const reason = (await repository.lossReasons.read()).find(
    (candidate) => candidate.id === reasonId && candidate.machineId === machineId,
  );
  if (reason === undefined) return createFailure({ code: "required", field: "reasonId" });
  if (machine.archived && (stored === undefined || durationMin === null)) {
    return createFailure({ code: "machineArchived" });
  }
  await syncSchedule(context, machine);

  const { photoUris, copies } = assignPhotoUris(context, input, stored);
  const startMs = floorToMinute(input.startMs);
  const isStartKept = stored !== undefined && toEpochMs(stored.start) === startMs;
  const draft = {
    id,
    machineId,
    reasonId,
    category: reason.category,
    start: isStartKept ? stored.start : toInstant(startMs),
    durationMin,
    comment: input.comment.trim(),
    authorInitials: input.authorInitials.trim() || undefined,
    photoUris,
    createdAt: stored?.createdAt ?? toInstant(nowMs),
    updatedAt: toInstant(nowMs),
  };
  const change = await planBreakdownChange(context, { machine, draft, stored, isSameStop });
  if (!change.ok) return change;

  await copyPhotos(context, copies);
  await stageCapturedDays(context, machineId, change.value.records);
  await stageOngoingState(context, machine, id, durationMin === null);
  const removedPhotoUris = stored?.photoUris.filter((uri) => !photoUris.includes(uri));
  await stageCleanup(repository, { photoUris: removedPhotoUris });
  return createSuccess(change.value.breakdown);
}

async function runWithCleanup<Value>(
  store: AppStore,
  command: (context: StoreContext) => Promise<Result<Value>>,
): Promise<Result<Value>> {
  const result = await runCommand(store, command);
  await resumeCleanup(store);
  return result;
}

/** Creates the breakdown, or replaces the one with `input.id`, and allocates its minutes. */
export function saveBreakdown(
  store: AppStore,
  input: BreakdownInput,
  options: SameStopOptions & { readonly isNew: boolean },
): Promise<Result<Breakdown>> {
  return runWithCleanup(store, async (context) => {
    const stored = options.isNew
      ? undefined
      : await readBreakdown(context.repository, input.machineId, input.id);
    return stageBreakdown(context, input, stored, options);
  });
}

/** Stores a stop that is longer than `MAX_BREAKDOWN_MIN` as consecutive breakdowns. */
async function stageBreakdownSeries(
  context: StoreContext,
  input: BreakdownInput & { readonly durationMin: number },
  stored: Breakdown | undefined,
  options: SameStopOptions,
): Promise<Result<Breakdown>> {
  const durationMin = Math.min(input.durationMin, MAX_BREAKDOWN_MIN);
  const first = await stageBreakdown(context, { ...input, durationMin }, stored, options);
  if (!first.ok || durationMin === input.durationMin) return first;

  const remainder = {
    ...input,
    id: context.services.crypto.createId(),
    startMs: input.startMs + durationMin * MINUTE_MS,
    durationMin: input.durationMin - durationMin,
    photos: [],
  };
  return stageBreakdownSeries(context, remainder, undefined, options);
}

/** Ends the machine's ongoing breakdown at `endMs`, by default now and after at least one minute. */
export function endBreakdown(
  store: AppStore,
  machineId: string,
  options: SameStopOptions & { readonly endMs?: number } = {},
): Promise<Result<Breakdown>> {
  return runCommand(store, async (context) => {
    const machine = await readMachine(context.repository, machineId);
    const stored = await readOngoingBreakdown(context.repository, machine);
    if (stored === undefined) return createFailure({ code: "notFound" });
    const startMs = toEpochMs(stored.start);
    const endMs = options.endMs ?? Math.max(context.nowMs, startMs + MINUTE_MS);
    const input = {
      ...stored,
      startMs,
      durationMin: (floorToMinute(endMs) - startMs) / MINUTE_MS,
      authorInitials: stored.authorInitials ?? "",
      photos: stored.photoUris.map((uri): BreakdownPhoto => ({ kind: "stored", uri })),
    };
    return stageBreakdownSeries(context, input, stored, options);
  });
}

export function deleteBreakdown(store: AppStore, machineId: string, id: string): Promise<Result> {
  return runWithCleanup(store, async (context) => {
    const { repository } = context;
    const breakdown = await readBreakdown(repository, machineId, id);
    // Rejects if the record that holds the breakdown is unreadable.
    await readDay(repository, machineId, breakdown.productionDay);
    const touchedDays = getTouchedDays(getBreakdownRange(breakdown));
    const { records } = await readDayRange(repository, machineId, touchedDays);
    const changedRecords = records
      .map((record) => removeBreakdown(record, id))
      .filter((record) => !records.includes(record));
    await stageCapturedDays(context, machineId, changedRecords);
    await stageOngoingState(context, await readMachine(repository, machineId), id, false);
    await stageCleanup(repository, { photoUris: breakdown.photoUris });
    return SUCCESS;
  });
}
