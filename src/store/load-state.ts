import { shallow } from "zustand/vanilla/shallow";

import { listUncapturedDays } from "@/domain/day-index";
import { MAX_BACKFILL_DAY_COUNT, RECENT_DAY_COUNT } from "@/domain/limits";
import type { Machine } from "@/domain/machine";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { addDays, floorToMinute } from "@/domain/time";
import { readDayIndex, readDays } from "@/storage/day-records";

import type { AppState, MachineState } from "./app-state";
import type { StoreContext } from "./app-store";
import { readOngoingBreakdown } from "./breakdown-reads";
import { readProductionDay } from "./machine-reads";

const NO_ITEMS = [] as const;

type LoadedState = Pick<
  AppState,
  "nowMs" | "settings" | "machines" | "shifts" | "lossReasons" | "machineStateById"
>;

function keepIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

async function loadMachineState(
  context: StoreContext,
  machine: Machine,
  previous: MachineState | undefined,
): Promise<MachineState> {
  const { repository, nowMs } = context;
  const index = await readDayIndex(repository, machine.id);
  const productionDay = await readProductionDay(repository, machine.id, nowMs);
  const firstDay = addDays(productionDay, 1 - RECENT_DAY_COUNT);
  // Later days have records only after the clock was set back.
  const lastDay = addDays(productionDay, MAX_BACKFILL_DAY_COUNT);
  const uncapturedDays = listUncapturedDays(index, { firstDay, lastDay });
  const current = await readDays(repository, machine.id, [productionDay]);
  const uncaptured = await readDays(repository, machine.id, uncapturedDays);
  let olderDueCount = 0;
  for (const [day, uncapturedCount] of Object.entries(index.uncapturedCountByDay)) {
    if (day < firstDay) olderDueCount += uncapturedCount;
  }
  return keepIfEqual(previous, {
    productionDay,
    currentRecord: current.records[0],
    uncapturedRecords: keepIfEqual(previous?.uncapturedRecords, uncaptured.records),
    olderDueCount,
    ongoingBreakdown: await readOngoingBreakdown(repository, machine),
    products: (await repository.getProducts(machine.id).readIfReadable()) ?? NO_ITEMS,
  });
}

/**
 * Reads the state from the repository. Without readable machines and loss reasons no figure can be
 * named, so those reject. Any other unreadable value is reported through `unreadableKeys`.
 */
export async function loadState(
  context: StoreContext,
  previous: AppState,
  isMachineOutdated: (machineId: string) => boolean,
): Promise<LoadedState> {
  const { repository } = context;
  const machines = await repository.machines.read();
  const machineStateById: Record<string, MachineState> = {};
  for (const machine of machines) {
    const previousState = previous.machineStateById[machine.id];
    const isCurrent = previous.machines.includes(machine) && !isMachineOutdated(machine.id);
    machineStateById[machine.id] =
      previousState !== undefined && isCurrent
        ? previousState
        : await loadMachineState(context, machine, previousState);
  }
  return {
    nowMs: floorToMinute(context.nowMs),
    settings: (await repository.settings.readIfReadable()) ?? DEFAULT_SETTINGS,
    machines,
    shifts: (await repository.shifts.readIfReadable()) ?? NO_ITEMS,
    lossReasons: await repository.lossReasons.read(),
    machineStateById: keepIfEqual(previous.machineStateById, machineStateById),
  };
}
