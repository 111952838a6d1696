import type { Href } from "expo-router";

import type { EvaluationParams } from "./selection";

export function getEvaluationHref(machineId: string, params: EvaluationParams = {}): Href {
  return { pathname: "/machines/[machineId]/evaluation", params: { ...params, machineId } };
}
