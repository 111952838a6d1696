import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { useFormat } from "@/i18n/use-format";
import { useAppState } from "@/store/store-hooks";

import { describeFailure, type DescriptionContext } from "./describe-failure";

interface FailureText {
  readonly describeFailure: (failure: Failure) => string;
  /** The message for the `error` prop of the input whose path is `field`. */
  readonly describeField: (failures: readonly Failure[], field: string) => string | undefined;
}

export function useDescriptionContext(): DescriptionContext {
  const { t } = useTranslation();
  const format = useFormat();
  const machines = useAppState((state) => state.machines);
  return { t, format, machines };
}

export function useFailureText(): FailureText {
  const context = useDescriptionContext();
  return {
    describeFailure: (failure) => describeFailure(failure, context),
    describeField: (failures, field) => {
      const failure = failures.find((candidate) => candidate.field === field);
      return failure === undefined ? undefined : describeFailure(failure, context);
    },
  };
}
