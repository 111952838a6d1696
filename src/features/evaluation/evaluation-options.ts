import {
  type EvaluationFilter,
  type EvaluationOptions,
  listOpenIntervals,
} from "@/domain/evaluation";
import { filterByMachine } from "@/domain/machine";
import { toLocalDay } from "@/domain/time";
import type { AppState } from "@/store/app-state";

export type EvaluationState = Pick<AppState, "shifts" | "machineStateById" | "nowMs">;

export function getEvaluationOptions(
  { shifts, machineStateById, nowMs }: EvaluationState,
  machineId: string,
  filter: EvaluationFilter,
): EvaluationOptions {
  const machineState = machineStateById[machineId];
  return {
    filter,
    shifts: filterByMachine(shifts, machineId),
    openIntervals: listOpenIntervals(machineState?.uncapturedRecords ?? [], nowMs),
    today: machineState?.productionDay ?? toLocalDay(nowMs),
  };
}
