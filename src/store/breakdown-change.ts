import { allocateBreakdown, validateBreakdownTiming } from "@/domain/breakdown";
import { getBreakdownRange } from "@/domain/breakdown-split";
import { upsertById } from "@/domain/collection";
import { listIndexedDays } from "@/domain/day-index";
import { getProductionDayEndMs } from "@/domain/day-plan";
import { type Breakdown, createEmptyDayRecord, type DayRecord } from "@/domain/day-record";
import { createFailure, createSuccess, type Failure, type Result } from "@/domain/failure";
import type { Machine } from "@/domain/machine";
import { toEpochMs } from "@/domain/time";
import { readDay, readDayIndex, readDays } from "@/storage/day-records";

import type { StoreContext } from "./app-store";
import { getTouchedDays, readBreakdownsInRange } from "./breakdown-reads";
import { readProductionDay } from "./machine-reads";

type BreakdownDraft = Omit<Breakdown, "productionDay">;

interface BreakdownChangeOptions {
  readonly machine: Machine;
  readonly draft: BreakdownDraft;
  /** The version that `draft` replaces. */
  readonly stored: Breakdown | undefined;
  readonly isSameStop: boolean | undefined;
}

interface BreakdownChange {
  readonly breakdown: Breakdown;
  /** The records to stage. */
  readonly records: readonly DayRecord[];
}

/** Checks the time span against the clock and against the machine's other breakdowns. */
export async function validateBreakdownSpan(
  { repository, nowMs }: StoreContext,
  machine: Machine,
  draft: Pick<Breakdown, "id" | "start" | "durationMin">,
  isNew: boolean,
): Promise<Failure | null> {
  const currentDay = await readProductionDay(repository, machine.id, nowMs);
  const { records } = await readDays(repository, machine.id, [currentDay]);
  const dayEndMs = getProductionDayEndMs(currentDay, records[0]);
  const timingFailure = validateBreakdownTiming(draft, nowMs, dayEndMs);
  if (timingFailure !== null) return timingFailure;

  // A new breakdown that is submitted twice overlaps its own first copy and is refused.
  const overlapping = await readBreakdownsInRange(repository, machine, getBreakdownRange(draft));
  const other = overlapping.find(({ id }) => isNew || id !== draft.id);
  if (other === undefined) return null;
  const reason = (await repository.lossReasons.read()).find(({ id }) => id === other.reasonId);
  return {
    code: "breakdownsOverlap",
    breakdownId: other.id,
    reasonName: reason?.name ?? "",
    start: other.start,
    durationMin: other.durationMin,
    field: "start",
  };
}

/** The records that hold or receive one of `breakdowns` or its minutes. */
async function readTouchedRecords(
  { repository }: StoreContext,
  machineId: string,
  breakdowns: readonly Breakdown[],
): Promise<DayRecord[]> {
  const index = await readDayIndex(repository, machineId);
  const touchedDays = breakdowns.flatMap((breakdown) =>
    listIndexedDays(index, getTouchedDays(getBreakdownRange(breakdown))),
  );
  const { records } = await readDays(repository, machineId, [...new Set(touchedDays)].sort());
  for (const { productionDay } of breakdowns) {
    if (records.some((record) => record.productionDay === productionDay)) continue;
    const record = await readDay(repository, machineId, productionDay);
    records.push(record ?? createEmptyDayRecord(machineId, productionDay));
  }
  return records;
}

/**
 * Checks whether the minutes of `draft` fit into its intervals. Stepper minutes of the same reason
 * count as the same stop, so the failure holds for either answer to that question.
 */
export async function validateBreakdownMinutes(
  context: StoreContext,
  draft: Pick<Breakdown, "id" | "machineId" | "reasonId" | "category" | "start" | "durationMin">,
): Promise<Failure | null> {
  const { repository, nowMs } = context;
  const breakdown: Breakdown = {
    ...draft,
    productionDay: await readProductionDay(repository, draft.machineId, toEpochMs(draft.start)),
    comment: "",
    photoUris: [],
    createdAt: draft.start,
    updatedAt: draft.start,
  };
  const records = await readTouchedRecords(context, draft.machineId, [breakdown]);
  const allocation = allocateBreakdown({ records, breakdown, isSameStop: true, nowMs });
  return allocation.ok ? null : allocation.failure;
}

/** Works out what saving `draft` changes. It stages nothing. */
export async function planBreakdownChange(
  context: StoreContext,
  { machine, draft, stored, isSameStop }: BreakdownChangeOptions,
): Promise<Result<BreakdownChange>> {
  const { repository, nowMs } = context;
  const isSpanKept = stored?.start === draft.start && stored.durationMin === draft.durationMin;
  if (isSpanKept && stored.reasonId === draft.reasonId) {
    const breakdown = { ...draft, productionDay: stored.productionDay };
    const record = await readDay(repository, machine.id, stored.productionDay);
    if (record === undefined) return createFailure({ code: "notFound" });
    const breakdowns = upsertById(record.breakdowns, breakdown);
    return createSuccess({ breakdown, records: [{ ...record, breakdowns }] });
  }
  if (!isSpanKept) {
    const failure = await validateBreakdownSpan(context, machine, draft, stored === undefined);
    if (failure !== null) return createFailure(failure);
  }
  const productionDay =
    stored?.start === draft.start
      ? stored.productionDay
      : await readProductionDay(repository, machine.id, toEpochMs(draft.start));
  const breakdown = { ...draft, productionDay };
  const versions = stored === undefined ? [breakdown] : [stored, breakdown];
  const records = await readTouchedRecords(context, machine.id, versions);
  const allocation = allocateBreakdown({ records, breakdown, isSameStop, nowMs });
  return allocation.ok ? createSuccess({ breakdown, records: allocation.value }) : allocation;
}
