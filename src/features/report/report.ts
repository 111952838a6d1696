import type { Action } from "@/domain/action";
import type { Breakdown } from "@/domain/day-record";
import type { EvaluationFilter } from "@/domain/evaluation";
import type { Period } from "@/domain/period";
import type { MachineResult, PlantSums } from "@/domain/plant";
import type { Totals } from "@/domain/totals";
import type { AppState } from "@/store/app-state";

export interface ReportRequest {
  /** `null` reports on the plant. */
  readonly machineId: string | null;
  readonly period: Period;
  readonly filter: EvaluationFilter;
}

/** Everything that the pages show, before it is translated and formatted. */
export interface Report extends ReportRequest, PlantSums {
  /** The app's state at the time of loading, which supplies the names and the clock. */
  readonly state: AppState;
  /** The one result of a machine's report, or those of all machines. */
  readonly results: readonly MachineResult[];
  readonly previousTotals: Totals;
  /** The longest first. */
  readonly breakdowns: readonly Breakdown[];
  readonly actions: readonly Action[];
  readonly unreadableActionMachineIds: readonly string[];
}

export function isPlantReport({ machineId }: ReportRequest): boolean {
  return machineId === null;
}

export function getMachineName({ state }: Report, machineId: string): string {
  return state.machines.find(({ id }) => id === machineId)?.name ?? "";
}

export function getReasonName({ state }: Report, reasonId: string): string {
  return state.lossReasons.find(({ id }) => id === reasonId)?.name ?? "";
}
