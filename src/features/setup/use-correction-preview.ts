import { useEffect, useState } from "react";

import type { Result } from "@/domain/failure";
import {
  type CorrectionPreview,
  type CycleCorrection,
  previewCycleCorrection,
} from "@/store/cycle-correction";
import { useAppStore } from "@/store/store-hooks";

export interface PreviewState {
  readonly progressRatio: number;
  /** Absent while the preview is calculated. */
  readonly result?: Result<CorrectionPreview>;
}

/** Calculates nothing while `firstDay` is `undefined`. */
export function useCorrectionPreview(
  { machineId, productId, idealCycleSec }: Omit<CycleCorrection, "firstDay">,
  firstDay: string | undefined,
): PreviewState {
  const store = useAppStore();
  const [state, setState] = useState<PreviewState & { readonly firstDay: string }>();

  useEffect(() => {
    if (firstDay === undefined) return undefined;
    const controller = new AbortController();
    const publishState = (nextState: PreviewState): void => {
      if (!controller.signal.aborted) setState({ ...nextState, firstDay });
    };
    const correction = { machineId, productId, idealCycleSec, firstDay };
    void previewCycleCorrection(store, correction, (progressRatio) =>
      publishState({ progressRatio }),
    ).then((result) => publishState({ progressRatio: 1, result }));
    return () => controller.abort();
  }, [store, machineId, productId, idealCycleSec, firstDay]);

  return state !== undefined && state.firstDay === firstDay ? state : { progressRatio: 0 };
}
