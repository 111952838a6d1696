import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/ui/screen";

import { FailureState } from "./failure-state";

/** For a link to an unknown route or to a deleted entity. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("shell.appName")} leading="back">
      <FailureState failure={{ code: "notFound" }} />
    </Screen>
  );
}
