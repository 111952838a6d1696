import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import type { BreakdownFilter } from "@/domain/breakdown-log";
import type { Failure } from "@/domain/failure";
import { toLocalDay } from "@/domain/time";
import {
  type BreakdownLog,
  loadBreakdownLog,
  LOG_PAGE_ENTRY_COUNT,
} from "@/store/breakdown-log-reads";
import { useAppState, useAppStore } from "@/store/store-hooks";

interface LoadedLog {
  readonly filterKey: string;
  readonly dataKey: string;
  readonly log: BreakdownLog;
}

export interface BreakdownLogState {
  /** `undefined` before the first month is read. It lags one read behind a changed filter. */
  readonly log: BreakdownLog | undefined;
  /** Identifies the filter that `log` belongs to. */
  readonly filterKey: string | undefined;
  readonly failure: Failure | undefined;
  /** Loads another page, or repeats the read that failed. */
  readonly loadMore: () => void;
}

/** Loads the log page by page, and again after a change. It pauses while the screen is covered. */
export function useBreakdownLog(filter: BreakdownFilter): BreakdownLogState {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const dataKey = useAppState((state) => `${state.dataVersion}/${toLocalDay(state.nowMs)}`);
  const filterKey = JSON.stringify(filter);
  const [loaded, setLoaded] = useState<LoadedLog>();
  const [failure, setFailure] = useState<Failure>();
  const [request, setRequest] = useState({ filterKey, minEntryCount: LOG_PAGE_ENTRY_COUNT });

  const loadLog = useEffectEvent((signal: AbortSignal) => {
    const isSameFilter = loaded?.filterKey === filterKey;
    const isRefresh = isSameFilter && loaded.dataKey !== dataKey;
    const publishLog = (log: BreakdownLog): void => {
      if (signal.aborted) return;
      setLoaded({ filterKey, dataKey, log });
      setFailure(undefined);
    };
    void loadBreakdownLog(store, {
      filter,
      loadedLog: isSameFilter && !isRefresh ? loaded.log : undefined,
      minEntryCount: request.filterKey === filterKey ? request.minEntryCount : undefined,
      signal,
      // A refresh keeps the old entries until it is complete, so the scroll position stays.
      onProgress: isRefresh ? undefined : publishLog,
    }).then((result) => {
      if (result.ok) publishLog(result.value);
      else if (!signal.aborted) setFailure(result.failure);
    });
  });

  useEffect(() => {
    const controller = new AbortController();
    if (isFocused) loadLog(controller.signal);
    return () => controller.abort();
  }, [filterKey, dataKey, request, isFocused]);

  function loadMore(): void {
    const loadedCount = loaded?.filterKey === filterKey ? loaded.log.entries.length : 0;
    setRequest({ filterKey, minEntryCount: loadedCount + LOG_PAGE_ENTRY_COUNT });
  }

  return { log: loaded?.log, filterKey: loaded?.filterKey, failure, loadMore };
}
