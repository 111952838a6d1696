import { splitIntoChunks } from "@/domain/collection";
import type { Interval } from "@/domain/day-record";
import type { PeriodData } from "@/domain/evaluation";
import { createFailure, createSuccess, type Result } from "@/domain/failure";
import type { Period } from "@/domain/period";
import { sumMachineTotals } from "@/domain/plant";
import { sumIntervals } from "@/domain/summary";
import { addDays, toEpochMs, toLocalDay } from "@/domain/time";
import type { Totals } from "@/domain/totals";
import { readDays } from "@/storage/day-records";

import type { AppStore, StoreContext } from "./app-store";
import { readPeriodData } from "./evaluation-reads";
import type { ProgressOptions } from "./progress-reporter";
import { runQuery } from "./run-command";
import { yieldToEventLoop } from "./yield-to-event-loop";

export const MACHINES_PER_QUERY = 8;
const MAX_SEARCHED_DAY_COUNT = 31;

/** By machine id. */
export type PlantData = ReadonlyMap<string, PeriodData>;

/**
 * Reads `period` of every machine, archived ones included, in several queries so that saves and
 * rendering proceed. `onProgress` is called between two queries.
 */
export async function loadPlantData(
  store: AppStore,
  period: Period,
  { signal, onProgress }: ProgressOptions = {},
): Promise<Result<PlantData>> {
  const dataByMachineId = new Map<string, PeriodData>();
  const allMachines = store.state.getState().machines;
  for (const machines of splitIntoChunks(allMachines, MACHINES_PER_QUERY)) {
    if (dataByMachineId.size > 0) {
      onProgress?.(dataByMachineId.size / allMachines.length);
      await yieldToEventLoop();
    }
    const result = await runQuery(store, async (context) => {
      for (const { id: machineId } of machines) {
        if (signal?.aborted) return;
        dataByMachineId.set(machineId, await readPeriodData(context, { machineId, period }));
      }
    });
    if (!result.ok) return result;
    if (signal?.aborted) return createFailure({ code: "cancelled" });
  }
  return createSuccess(dataByMachineId);
}

/** The plant totals of one production day per machine. */
export async function readPlantDayTotals(
  { repository }: StoreContext,
  machineDays: readonly { readonly machineId: string; readonly day: string }[],
): Promise<Totals> {
  const totalsByMachine: Totals[] = [];
  for (const { machineId, day } of machineDays) {
    const { records } = await readDays(repository, machineId, [day]);
    totalsByMachine.push(...records.map((record) => sumIntervals(record, record.intervals)));
  }
  return sumMachineTotals(totalsByMachine);
}

/** The latest recent day with planned production that has ended on every active machine. */
export async function readLastFinishedDay({
  repository,
  nowMs,
}: StoreContext): Promise<string | null> {
  const machines = (await repository.machines.read()).filter(({ archived }) => !archived);
  for (let dayOffset = 0; dayOffset <= MAX_SEARCHED_DAY_COUNT; dayOffset += 1) {
    const day = addDays(toLocalDay(nowMs), -dayOffset);
    const intervals: Interval[] = [];
    for (const { id } of machines) {
      const { records } = await readDays(repository, id, [day]);
      intervals.push(...records.flatMap((record) => record.intervals));
    }
    const planned = intervals.filter(({ status }) => status !== "planned_off");
    if (planned.length > 0 && planned.every(({ end }) => toEpochMs(end) <= nowMs)) return day;
  }
  return null;
}
