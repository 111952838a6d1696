import { type Action, isActionInRange } from "@/domain/action";
import type { Breakdown } from "@/domain/day-record";
import { WINDOW_DAY_COUNT } from "@/domain/effectiveness";
import { sumRows } from "@/domain/evaluation";
import { createSuccess, type Result } from "@/domain/failure";
import { getPreviousPeriod, type Period } from "@/domain/period";
import { type MachineResult, sumMachineTotals, sumPlant } from "@/domain/plant";
import { addDays } from "@/domain/time";
import { sumBreakdownTotals } from "@/domain/totals";
import { evaluateMachines } from "@/features/plant/plant-results";
import type { AppStore } from "@/store/app-store";
import { readPeriodData } from "@/store/evaluation-reads";
import { loadPlantData, type PlantData } from "@/store/plant-reads";
import { readActionsIfReadable, readLongestBreakdowns, sortByDuration } from "@/store/report-reads";
import { runQuery } from "@/store/run-command";
import { yieldToEventLoop } from "@/store/yield-to-event-loop";

import type { Report, ReportRequest } from "./report";

const MAX_BREAKDOWN_COUNT = 5;

type ReportLists = Pick<Report, "breakdowns" | "actions" | "unreadableActionMachineIds">;

function loadPeriod(
  store: AppStore,
  machineId: string | null,
  period: Period,
): Promise<Result<PlantData>> {
  if (machineId === null) return loadPlantData(store, period);
  return runQuery(store, async (context) => {
    const data = await readPeriodData(context, { machineId, period });
    return new Map([[machineId, data]]);
  });
}

/** The margin adds the actions that are still measured in `period` and those that respond to it. */
function isActionInPeriod(action: Action, { firstDay, lastDay }: Period): boolean {
  return isActionInRange(action, {
    firstDay: addDays(firstDay, -WINDOW_DAY_COUNT),
    lastDay: addDays(lastDay, WINDOW_DAY_COUNT),
  });
}

/** One query per machine, so that saves and rendering proceed. */
async function loadLists(
  store: AppStore,
  { period, filter }: ReportRequest,
  results: readonly MachineResult[],
): Promise<Result<ReportLists>> {
  const breakdowns: Breakdown[] = [];
  const actions: Action[] = [];
  const unreadableActionMachineIds: string[] = [];
  for (const [index, { machine, totals }] of results.entries()) {
    if (index > 0) await yieldToEventLoop();
    // The known count ends the search for filtered breakdowns early.
    const { count } = sumBreakdownTotals(Object.values(totals.breakdownsByReasonId));
    const maxCount = Math.min(count, MAX_BREAKDOWN_COUNT);
    const input = { machineId: machine.id, period, filter, maxCount };
    const result = await runQuery(store, async (context) => {
      breakdowns.push(...(await readLongestBreakdowns(context, input)));
      const machineActions = await readActionsIfReadable(context, machine.id);
      if (machineActions === undefined) unreadableActionMachineIds.push(machine.id);
      else actions.push(...machineActions.filter((action) => isActionInPeriod(action, period)));
    });
    if (!result.ok) return result;
  }
  const { nowMs } = store.state.getState();
  return createSuccess({
    breakdowns: sortByDuration(breakdowns, nowMs).slice(0, MAX_BREAKDOWN_COUNT),
    actions,
    unreadableActionMachineIds,
  });
}

/** A machine is reported as a plant of one machine, which has the same figures. */
export async function loadReport(store: AppStore, request: ReportRequest): Promise<Result<Report>> {
  const { machineId, period, filter } = request;
  const data = await loadPeriod(store, machineId, period);
  if (!data.ok) return data;
  const previousData = await loadPeriod(store, machineId, getPreviousPeriod(period));
  if (!previousData.ok) return previousData;

  const state = store.state.getState();
  const results = evaluateMachines(state.machines, data.value, state, filter);
  const lists = await loadLists(store, request, results);
  if (!lists.ok) return lists;
  const previousTotals = sumMachineTotals(
    [...previousData.value.values()].map(({ rows }) =>
      sumRows(rows, { filter, shifts: state.shifts }),
    ),
  );
  const figures = { ...sumPlant(results), results, previousTotals };
  return createSuccess({ ...request, ...figures, ...lists.value, state });
}
