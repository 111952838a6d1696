import { type Evaluation, type EvaluationFilter, evaluatePeriod } from "@/domain/evaluation";
import { getPeriod, type PeriodKind } from "@/domain/period";
import { getEvaluationOptions } from "@/features/evaluation/evaluation-options";
import type { AppStore } from "@/store/app-store";
import { readPeriodData } from "@/store/evaluation-reads";
import { runQuery } from "@/store/run-command";

import { MACHINE_ID } from "./builders";
import { unwrapResult } from "./test-store";

/** Reads and evaluates the period of `kind` that contains `day`, as the screen does. */
export async function evaluateMachine(
  store: AppStore,
  kind: PeriodKind,
  day: string,
  { machineId = MACHINE_ID, ...filter }: EvaluationFilter & { readonly machineId?: string } = {},
): Promise<Evaluation> {
  const input = { machineId, period: getPeriod(kind, day) };
  const data = unwrapResult(await runQuery(store, (context) => readPeriodData(context, input)));
  return evaluatePeriod(data, getEvaluationOptions(store.state.getState(), machineId, filter));
}
