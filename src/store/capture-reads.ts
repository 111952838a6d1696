import { type CaptureContext, isFilledByBreakdowns } from "@/domain/capture";
import { listUncapturedDays } from "@/domain/day-index";
import type { DayRecord, Interval } from "@/domain/day-record";
import { MAX_BREAKDOWN_DAY_COUNT } from "@/domain/limits";
import { filterByMachine } from "@/domain/machine";
import { addDays, toLocalDay } from "@/domain/time";
import { readDay, readDayIndex, readDays } from "@/storage/day-records";

import type { StoreContext } from "./app-store";
import { readBreakdownsInIntervals } from "./breakdown-reads";
import { createNotFoundError, readMachine } from "./machine-reads";

/** An `Interval` is also its own reference. */
export type IntervalReference = Pick<Interval, "machineId" | "productionDay" | "id">;

interface DaySource {
  readonly record: DayRecord;
  readonly dayContext: Omit<CaptureContext, "interval">;
}

export interface CaptureSource {
  readonly record: DayRecord;
  readonly captureContext: CaptureContext;
}

/** Ends the command or query with the failure "notFound" if the interval does not exist. */
export function findInterval(record: DayRecord, intervalId: string): Interval {
  const interval = record.intervals.find(({ id }) => id === intervalId);
  if (interval === undefined) throw createNotFoundError("interval", intervalId);
  return interval;
}

/** A day record with everything that capturing its intervals depends on. */
export async function readDaySource(
  { repository, nowMs }: StoreContext,
  machineId: string,
  productionDay: string,
): Promise<DaySource> {
  const machine = await readMachine(repository, machineId);
  const record = await readDay(repository, machineId, productionDay);
  if (record === undefined) throw createNotFoundError("day record", productionDay);
  const dayContext = {
    machine,
    reasons: filterByMachine(await repository.lossReasons.read(), machineId),
    // An unreadable product list must not stop capture, so the machine's cycle time applies.
    products: (await repository.getProducts(machineId).readIfReadable()) ?? [],
    breakdowns: await readBreakdownsInIntervals(repository, machine, record.intervals),
    nowMs,
  };
  return { record, dayContext };
}

export async function readCaptureSource(
  context: StoreContext,
  { machineId, productionDay, id }: IntervalReference,
): Promise<CaptureSource> {
  const { record, dayContext } = await readDaySource(context, machineId, productionDay);
  return { record, captureContext: { ...dayContext, interval: findInterval(record, id) } };
}

/** The due intervals that breakdowns fill completely, as far back as one breakdown can reach. */
export async function readFilledIntervals(
  context: StoreContext,
  machineId: string,
): Promise<Interval[]> {
  const { repository, nowMs } = context;
  const machine = await readMachine(repository, machineId);
  const lastDay = toLocalDay(nowMs);
  const range = { firstDay: addDays(lastDay, -MAX_BREAKDOWN_DAY_COUNT - 1), lastDay };
  const days = listUncapturedDays(await readDayIndex(repository, machineId), range);
  const filledIntervals: Interval[] = [];
  for (const { intervals } of (await readDays(repository, machineId, days)).records) {
    const breakdowns = await readBreakdownsInIntervals(repository, machine, intervals);
    if (breakdowns.length === 0) continue;
    // Breakdown minutes depend on neither reasons nor products.
    const dayContext = { machine, breakdowns, nowMs, reasons: [], products: [] };
    filledIntervals.push(
      ...intervals.filter((interval) => isFilledByBreakdowns({ ...dayContext, interval })),
    );
  }
  return filledIntervals;
}
