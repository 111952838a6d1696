import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import type { Result } from "@/domain/failure";
import type { Period } from "@/domain/period";
import { loadPlantData, type PlantData } from "@/store/plant-reads";
import { useAppState, useAppStore } from "@/store/store-hooks";
import type { QueryState } from "@/store/use-query";

interface Answer {
  readonly period: Period;
  readonly result: Result<PlantData>;
}

/** Behaves like `useQuery` for `loadPlantData`, but pauses while the screen is covered. */
export function usePlantData({ kind, firstDay, lastDay }: Period): QueryState<PlantData> {
  const store = useAppStore();
  const dataVersion = useAppState((state) => state.dataVersion);
  const isFocused = useIsFocused();
  const [answer, setAnswer] = useState<Answer>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    const period = { kind, firstDay, lastDay };
    void loadPlantData(store, period, controller.signal).then((result) => {
      if (!controller.signal.aborted) setAnswer({ period, result });
    });
    return () => controller.abort();
  }, [store, kind, firstDay, lastDay, dataVersion, isFocused, retryCount]);

  if (answer?.period.kind !== kind || answer.period.firstDay !== firstDay)
    return { status: "loading" };
  if (answer.result.ok) return { status: "ready", value: answer.result.value };
  return {
    status: "failed",
    failure: answer.result.failure,
    retry: () => setRetryCount((count) => count + 1),
  };
}
