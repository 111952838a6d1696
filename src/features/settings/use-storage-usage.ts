import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import type { Result } from "@/domain/failure";
import { measureStorageUsage, type StorageUsage } from "@/store/storage-usage";
import { useAppStore } from "@/store/store-hooks";

interface StorageUsageQuery {
  /** Absent until the first measurement has finished. */
  readonly result: Result<StorageUsage> | undefined;
  readonly retry: () => void;
}

/** Measures on focus. The tab stays mounted, so `useQuery` would measure after every save. */
export function useStorageUsage(): StorageUsageQuery {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [result, setResult] = useState<Result<StorageUsage>>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    void measureStorageUsage(store).then((measured) => {
      if (!controller.signal.aborted) setResult(measured);
    });
    return () => controller.abort();
  }, [store, isFocused, retryCount]);

  return { result, retry: () => setRetryCount((count) => count + 1) };
}
