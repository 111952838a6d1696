import type { Clock } from "@/platform/services";
import type { ProgressReporter } from "@/storage/backup/backup-job";
import { StorageError } from "@/storage/storage-errors";

import type { ProgressListener } from "./run-command";
import { yieldToEventLoop } from "./yield-to-event-loop";

const YIELD_INTERVAL_MS = 100;

export interface ProgressOptions {
  readonly onProgress?: ProgressListener;
  /** Ends the operation with the failure "cancelled". */
  readonly signal?: AbortSignal;
}

/** File calls on a device are synchronous, so only a timer lets the screen render and take a tap. */
export function createProgressReporter(
  clock: Clock,
  { onProgress, signal }: ProgressOptions,
): ProgressReporter {
  let lastYieldMs = clock.getNowMs();
  return async (ratio) => {
    onProgress?.(ratio);
    if (Math.abs(clock.getNowMs() - lastYieldMs) >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldMs = clock.getNowMs();
    }
    if (signal?.aborted === true) {
      throw new StorageError(`signal was aborted at ratio ${ratio}`, { code: "cancelled" });
    }
  };
}
