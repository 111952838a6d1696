import { router } from "expo-router";

import { getEvaluationHref } from "@/features/evaluation/evaluation-href";
import type { Selection } from "@/features/evaluation/selection";

/** Opens the machine's evaluation over the plant's, with the same view, period and shift. */
export function openMachine(machineId: string, { view, period, day, filter }: Selection): void {
  const params = { view, periodKind: period.kind, day, shiftName: filter.shiftName };
  router.push(getEvaluationHref(machineId, params));
}
