import type { Href } from "expo-router";

import type { PeriodKind } from "@/domain/period";

interface EvaluationParams {
  readonly view?: "trend" | "pareto";
  readonly periodKind?: PeriodKind;
  readonly day?: string;
  readonly shiftName?: string;
}

export function getEvaluationHref(machineId: string, params: EvaluationParams = {}): Href {
  return { pathname: "/machines/[machineId]/evaluation", params: { machineId, ...params } };
}
