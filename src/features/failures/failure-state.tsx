import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ErrorState } from "@/ui/error-state";

import { useFailureText } from "./use-failure-text";

interface FailureStateProps {
  readonly failure: Failure;
  readonly onRetry?: () => void;
}

/** Fills a screen or pane whose data could not be loaded or does not exist. */
export function FailureState({ failure, onRetry }: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  const { describeFailure } = useFailureText();
  if (failure.code !== "notFound") {
    return <ErrorState message={describeFailure(failure)} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={Search01Icon}
      title={t("shell.notFound.title")}
      message={t("shell.notFound.message")}
    >
      <Button
        variant="filled"
        label={t("shell.notFound.action")}
        onPress={() => router.dismissTo("/")}
      />
    </EmptyState>
  );
}
