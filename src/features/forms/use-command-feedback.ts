import { useState } from "react";

import type { Failure, Result } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useToast } from "@/ui/toast";
import { useHaptic } from "@/ui/use-haptic";

interface CommandFeedback {
  /** The failure of the last command, until the next result or `clearFailure`. */
  readonly failure: Failure | undefined;
  readonly failureMessage: string | undefined;
  readonly clearFailure: () => void;
  /** Shows a toast for a success, or keeps the failure. Returns `result.ok`. */
  readonly reportResult: (result: Result<unknown>, successMessage: string) => boolean;
}

export function useCommandFeedback(): CommandFeedback {
  const { describeFailure } = useFailureText();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const [failure, setFailure] = useState<Failure>();
  return {
    failure,
    failureMessage: failure && describeFailure(failure),
    clearFailure: () => setFailure(undefined),
    reportResult: (result, successMessage) => {
      setFailure(result.ok ? undefined : result.failure);
      if (result.ok) showToast(successMessage);
      else playHaptic("error");
      return result.ok;
    },
  };
}
