import { type EvaluationFilter, evaluatePeriod } from "@/domain/evaluation";
import type { Machine } from "@/domain/machine";
import type { MachineResult } from "@/domain/plant";
import { toLocalDay } from "@/domain/time";
import {
  type EvaluationState,
  getEvaluationOptions,
} from "@/features/evaluation/evaluation-options";
import type { PlantData } from "@/store/plant-reads";

/** The earliest production day that an active machine is in, so a night shift keeps its day. */
export function getPlantDay(machines: readonly Machine[], state: EvaluationState): string {
  const days = machines
    .filter(({ archived }) => !archived)
    .flatMap(({ id }) => state.machineStateById[id]?.productionDay ?? []);
  return days.sort()[0] ?? toLocalDay(state.nowMs);
}

/** An archived machine is included only in a period in which it has history. */
export function evaluateMachines(
  machines: readonly Machine[],
  plantData: PlantData,
  state: EvaluationState,
  filter: EvaluationFilter,
): MachineResult[] {
  return machines.flatMap((machine) => {
    const data = plantData.get(machine.id);
    if (data === undefined) return [];
    if (machine.archived && data.rows.length + data.unreadableDays.length === 0) return [];
    const evaluation = evaluatePeriod(data, getEvaluationOptions(state, machine.id, filter));
    return [{ ...evaluation, machine, rows: data.rows }];
  });
}
