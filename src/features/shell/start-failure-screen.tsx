import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { startStore } from "@/store/lifecycle";
import { useAppState, useAppStore } from "@/store/store-hooks";
import { ErrorState } from "@/ui/error-state";
import { Screen } from "@/ui/screen";

export function StartFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { describeFailure } = useFailureText();
  const failure = useAppState((state) => state.startFailure);
  return (
    <Screen title={t("shell.appName")}>
      <ErrorState
        title={t("shell.startFailed")}
        message={failure === undefined ? "" : describeFailure(failure)}
        onRetry={() => void startStore(store)}
      />
    </Screen>
  );
}
