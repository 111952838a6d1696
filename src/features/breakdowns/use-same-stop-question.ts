import { useTranslation } from "react-i18next";

import type { Result } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import type { SameStopOptions } from "@/store/breakdown-commands";
import { useChoice } from "@/ui/choice-provider";

type RunWithSameStopQuestion = <Value>(
  command: (options: SameStopOptions) => Promise<Result<Value>>,
) => Promise<Result<Value> | null>;

/**
 * The returned function runs `command`, and after "sameStopUnanswered" asks the user and runs it
 * again with the answer. It resolves with `null` if the user cancels.
 */
export function useSameStopQuestion(): RunWithSameStopQuestion {
  const { t } = useTranslation();
  const { describeFailure } = useFailureText();
  const requestChoice = useChoice();

  return async (command) => {
    const result = await command({});
    if (result.ok || result.failure.code !== "sameStopUnanswered") return result;
    const answer = await requestChoice({
      title: t("breakdowns.sameStop.title"),
      message: describeFailure(result.failure),
      choices: [
        { value: "same", label: t("breakdowns.sameStop.same"), variant: "filled" },
        { value: "other", label: t("breakdowns.sameStop.other") },
      ],
    });
    return answer === null ? null : command({ isSameStop: answer === "same" });
  };
}
