import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import type { Result } from "@/domain/failure";
import type { Period } from "@/domain/period";
import { loadPlantData, type PlantData } from "@/store/plant-reads";
import { useAppState, useAppStore } from "@/store/store-hooks";
import type { QueryState } from "@/store/use-query";

interface QueryResponse {
  readonly periodKey: string;
  readonly dataVersion: number;
  readonly result: Result<PlantData>;
}

interface Progress {
  readonly periodKey: string;
  readonly ratio: number;
}

type PlantQueryState =
  | { readonly status: "loading"; readonly ratio: number }
  | Exclude<QueryState<PlantData>, { readonly status: "loading" }>;

/**
 * Behaves like `useQuery` for `loadPlantData`, but pauses while the screen is covered. On return it
 * reads again only if the data has changed.
 */
export function usePlantData({ kind, firstDay, lastDay }: Period): PlantQueryState {
  const store = useAppStore();
  const dataVersion = useAppState((state) => state.dataVersion);
  const isFocused = useIsFocused();
  const [response, setResponse] = useState<QueryResponse>();
  const [progress, setProgress] = useState<Progress>();
  const periodKey = `${kind}/${firstDay}`;
  const result = response?.periodKey === periodKey ? response.result : undefined;
  const isLoading = result === undefined;
  const isCurrent = !isLoading && response?.dataVersion === dataVersion;

  useEffect(() => {
    if (!isFocused || isCurrent) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    // A refresh keeps the figures on screen, so its progress would only cause renders.
    const onProgress = isLoading ? (ratio: number) => setProgress({ periodKey, ratio }) : undefined;
    void loadPlantData(store, { kind, firstDay, lastDay }, { signal, onProgress }).then(
      (loaded) => {
        if (signal.aborted) return;
        setResponse({ periodKey, dataVersion, result: loaded });
        setProgress(undefined);
      },
    );
    return () => controller.abort();
  }, [store, kind, firstDay, lastDay, periodKey, dataVersion, isFocused, isLoading, isCurrent]);

  if (result === undefined) {
    return { status: "loading", ratio: progress?.periodKey === periodKey ? progress.ratio : 0 };
  }
  if (result.ok) return { status: "ready", value: result.value };
  return { status: "failed", failure: result.failure, retry: () => setResponse(undefined) };
}
