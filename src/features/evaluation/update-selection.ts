import { router } from "expo-router";

import type { EvaluationParams } from "./selection";

/** The selection lives in the route params, so that a link can set any part of it. */
export function updateSelection(changes: EvaluationParams): void {
  router.setParams({ ...changes });
}
