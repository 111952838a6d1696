import { useEffect, useEffectEvent, useState } from "react";

import type { Failure, Result } from "@/domain/failure";

import type { StoreContext } from "./app-store";
import { runQuery } from "./run-command";
import { useAppState, useAppStore } from "./store-hooks";

export type QueryState<Value> =
  | { readonly status: "loading" }
  | { readonly status: "ready"; readonly value: Value }
  | { readonly status: "failed"; readonly failure: Failure; readonly retry: () => void };

interface QueryResponse<Value> {
  readonly inputKey: string;
  readonly result: Result<Value>;
}

/**
 * Runs `query` with `input`, which must be JSON data, and again after every committed change and
 * every change of `refreshKey`. A refresh keeps the last value on screen. A new `input` never
 * shows the value of an earlier one.
 */
export function useQuery<Input, Value>(
  query: (context: StoreContext, input: Input) => Promise<Value>,
  input: Input,
  refreshKey?: number | string,
): QueryState<Value> {
  const store = useAppStore();
  const dataVersion = useAppState((state) => state.dataVersion);
  const [response, setResponse] = useState<QueryResponse<Value>>();
  const [retryCount, setRetryCount] = useState(0);
  const inputKey = JSON.stringify([input]);

  const startQuery = useEffectEvent((signal: AbortSignal) => {
    // A query that was superseded while it waited in the queue reads nothing.
    const runUnlessAborted = (context: StoreContext): Promise<Value> =>
      signal.aborted ? Promise.reject(new Error("Query was superseded")) : query(context, input);
    void runQuery(store, runUnlessAborted).then((result) => {
      if (!signal.aborted) setResponse({ inputKey, result });
    });
  });

  useEffect(() => {
    const controller = new AbortController();
    startQuery(controller.signal);
    return () => controller.abort();
  }, [inputKey, dataVersion, refreshKey, retryCount]);

  if (response?.inputKey !== inputKey) return { status: "loading" };
  if (response.result.ok) return { status: "ready", value: response.result.value };
  return {
    status: "failed",
    failure: response.result.failure,
    retry: () => setRetryCount((count) => count + 1),
  };
}
