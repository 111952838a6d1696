import type { Interval } from "@/domain/day-record";
import type { Failure, Result } from "@/domain/failure";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { useSubmit } from "@/ui/use-submit";

type IntervalCommand = () => Promise<Result<readonly Interval[]>>;

interface IntervalChange {
  readonly applyChange: (command: IntervalCommand, successMessage: string) => void;
  readonly isApplying: boolean;
  readonly failure: Failure | undefined;
}

/** Runs a command that replaces intervals, and passes the first new one to `onChanged`. */
export function useIntervalChange(onChanged: (interval: Interval) => void): IntervalChange {
  const { failure, reportResult } = useCommandFeedback();
  const { submit, isSubmitting } = useSubmit(
    async (command: IntervalCommand, successMessage: string) => {
      const result = await command();
      reportResult(result, successMessage);
      if (!result.ok) return;
      const [interval] = result.value;
      if (interval !== undefined) onChanged(interval);
    },
  );
  return { applyChange: submit, isApplying: isSubmitting, failure };
}
