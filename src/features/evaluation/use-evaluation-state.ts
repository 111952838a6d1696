import { useAppState, useNowMs } from "@/store/store-hooks";

import type { EvaluationState } from "./evaluation-options";

export function useEvaluationState(): EvaluationState {
  const shifts = useAppState((state) => state.shifts);
  const machineStateById = useAppState((state) => state.machineStateById);
  const nowMs = useNowMs();
  return { shifts, machineStateById, nowMs };
}
