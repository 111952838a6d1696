import { getIntervalPhase, type Interval } from "@/domain/day-record";
import { sortByStart } from "@/domain/time-range";

import type { AppState, MachineState } from "./app-state";

/** The machine's due intervals of the last 7 production days, oldest first. */
export function listDueIntervals(
  machineState: MachineState | undefined,
  nowMs: number,
): Interval[] {
  return (machineState?.uncapturedRecords ?? []).flatMap(({ intervals }) =>
    intervals.filter((interval) => getIntervalPhase(interval, nowMs) === "due"),
  );
}

/** The due intervals of all machines outside the archive, oldest first. */
export function listPlantDueIntervals({
  machines,
  machineStateById,
  nowMs,
}: Pick<AppState, "machines" | "machineStateById" | "nowMs">): Interval[] {
  const activeMachines = machines.filter(({ archived }) => !archived);
  return sortByStart(
    activeMachines.flatMap(({ id }) => listDueIntervals(machineStateById[id], nowMs)),
  );
}
