import { useState } from "react";

import type { Interval } from "@/domain/day-record";
import type { Failure, Result } from "@/domain/failure";
import { useToast } from "@/ui/toast";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

type IntervalCommand = () => Promise<Result<readonly Interval[]>>;

interface IntervalChange {
  readonly applyChange: (command: IntervalCommand, successMessage: string) => void;
  readonly isApplying: boolean;
  readonly failure: Failure | undefined;
}

/** Runs a command that replaces intervals, and passes the first new one to `onChanged`. */
export function useIntervalChange(onChanged: (interval: Interval) => void): IntervalChange {
  const showToast = useToast();
  const playHaptic = useHaptic();
  const [failure, setFailure] = useState<Failure>();
  const { submit, isSubmitting } = useSubmit(
    async (command: IntervalCommand, successMessage: string) => {
      const result = await command();
      if (!result.ok) {
        playHaptic("error");
        setFailure(result.failure);
        return;
      }
      setFailure(undefined);
      showToast(successMessage);
      const [interval] = result.value;
      if (interval !== undefined) onChanged(interval);
    },
  );
  return { applyChange: submit, isApplying: isSubmitting, failure };
}
