import { type Action, applyMeasurement, isBeingMeasured } from "@/domain/action";
import type { DayRange } from "@/domain/day-index";
import type { DayRecord } from "@/domain/day-record";
import {
  type DailyWindowTotals,
  measureWindows,
  WINDOW_DAY_COUNT,
  WINDOW_MS,
} from "@/domain/effectiveness";
import { addDays, toEpochMs } from "@/domain/time";
import { readDayRange } from "@/storage/day-records";
import { stageDays } from "@/storage/day-writes";
import type { Repository } from "@/storage/repository";

import type { StoreContext } from "./app-store";
import { getTouchedDays } from "./breakdown-reads";

export async function readActionWindows(
  repository: Repository,
  { machineId, reasonId }: Pick<Action, "machineId" | "reasonId">,
  doneAt: string,
): Promise<DailyWindowTotals> {
  const doneAtMs = toEpochMs(doneAt);
  const days = getTouchedDays({ startMs: doneAtMs - WINDOW_MS, endMs: doneAtMs + WINDOW_MS });
  const { records } = await readDayRange(repository, machineId, days);
  return measureWindows(records, reasonId, doneAt);
}

export async function measureAction(context: StoreContext, action: Action): Promise<Action> {
  const { doneAt } = action;
  if (doneAt === undefined) return action;
  const windows = await readActionWindows(context.repository, action, doneAt);
  return applyMeasurement({ ...action, doneAt }, windows, context.nowMs);
}

/** Measures the machine's matching actions again. Unreadable actions stay as they are. */
export async function remeasureActions(
  context: StoreContext,
  machineId: string,
  shouldMeasure: (action: Action) => boolean,
): Promise<void> {
  const storedActions = context.repository.getActions(machineId);
  const actions = await storedActions.readIfReadable();
  if (actions === undefined || !actions.some(shouldMeasure)) return;
  const nextActions: Action[] = [];
  for (const action of actions) {
    nextActions.push(shouldMeasure(action) ? await measureAction(context, action) : action);
  }
  await storedActions.update(() => nextActions);
}

/** Selects the actions whose stored figures can depend on a day in `changedDays`. */
function createWindowFilter(changedDays: DayRange): (action: Action) => boolean {
  // The margin covers night shifts and time zones, as in `getTouchedDays`.
  const marginDayCount = 2;
  const lastDoneDay = addDays(changedDays.lastDay, WINDOW_DAY_COUNT + marginDayCount);
  const firstDoneDayForBaseline = addDays(changedDays.firstDay, -marginDayCount);
  const firstDoneDayForResult = addDays(firstDoneDayForBaseline, -WINDOW_DAY_COUNT);
  return (action) => {
    if (action.doneAt === undefined) return false;
    const doneDay = action.doneAt.slice(0, 10);
    // A running result window stores nothing yet.
    const firstDoneDay = isBeingMeasured(action) ? firstDoneDayForBaseline : firstDoneDayForResult;
    return firstDoneDay <= doneDay && doneDay <= lastDoneDay;
  };
}

/** Stages `records`, whose captured data changed, and the actions that measure those days. */
export async function stageCapturedDays(
  context: StoreContext,
  machineId: string,
  records: readonly DayRecord[],
): Promise<void> {
  const days = records.map(({ productionDay }) => productionDay).sort();
  const firstDay = days[0];
  const lastDay = days.at(-1);
  if (firstDay === undefined || lastDay === undefined) return;
  await stageDays(context.repository, machineId, records);
  await remeasureActions(context, machineId, createWindowFilter({ firstDay, lastDay }));
}
