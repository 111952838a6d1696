import { useState } from "react";

import type { Failure } from "@/domain/failure";
import { useHaptic } from "@/ui/use-haptic";

interface Validation {
  /** Empty until the first call of `checkValidity`; from then on it follows the input. */
  readonly visibleFailures: readonly Failure[];
  /** Reveals the failures, with the error haptic if there are any. */
  readonly checkValidity: () => boolean;
}

export function useValidation(failures: readonly Failure[]): Validation {
  const playHaptic = useHaptic();
  const [isRevealed, setIsRevealed] = useState(false);
  return {
    visibleFailures: isRevealed ? failures : [],
    checkValidity: () => {
      setIsRevealed(true);
      if (failures.length > 0) playHaptic("error");
      return failures.length === 0;
    },
  };
}
