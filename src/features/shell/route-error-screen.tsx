import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";
import { ErrorState } from "@/ui/error-state";
import { Screen } from "@/ui/screen";

function openMachineList(): void {
  // Only a stack handles `dismissTo`, and the failed screen can be a tab.
  if (router.canDismiss()) router.dismissTo("/");
  else router.navigate("/");
}

/** Replaces one screen after a render error. The navigator and the other screens stay usable. */
export function RouteErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("shell.appName")}>
      <ErrorState
        title={t("shell.crash.title")}
        message={t("shell.crash.message", { detail: error.message })}
        onRetry={() => void retry()}
      >
        <Button variant="filled" label={t("shell.notFound.action")} onPress={openMachineList} />
      </ErrorState>
    </Screen>
  );
}
