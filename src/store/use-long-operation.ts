import { useEffect, useRef, useState } from "react";

import type { ProgressOptions } from "./progress-reporter";
import { useAppStore } from "./store-hooks";

export interface OperationProgress {
  /** `null` while no operation is running. */
  readonly percent: number | null;
  readonly cancelOperation: () => void;
}

interface LongOperation {
  readonly progress: OperationProgress;
  readonly runOperation: <Value>(
    operation: (options: ProgressOptions) => Promise<Value>,
  ) => Promise<Value>;
}

/** Keeps the screen on while an operation runs. Unmounting cancels it. */
export function useLongOperation(): LongOperation {
  const store = useAppStore();
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runOperation<Value>(
    operation: (options: ProgressOptions) => Promise<Value>,
  ): Promise<Value> {
    const { device } = store.services;
    const controller = new AbortController();
    controllerRef.current = controller;
    setPercent(0);
    device.setKeepAwake(true);
    const onProgress = (ratio: number): void => setPercent(Math.floor(ratio * 100));
    return operation({ signal: controller.signal, onProgress }).finally(() => {
      device.setKeepAwake(store.state.getState().settings.keepAwake);
      setPercent(null);
    });
  }

  return {
    progress: { percent, cancelOperation: () => controllerRef.current?.abort() },
    runOperation,
  };
}
