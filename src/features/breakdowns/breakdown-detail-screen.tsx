import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/ui/screen";
import { navigateBack } from "@/ui/screen-header";
import { useFocusGuard } from "@/ui/use-focus-guard";

import { BreakdownDetail } from "./breakdown-detail";
import type { BreakdownReference } from "./breakdown-hrefs";

export function BreakdownDetailScreen(reference: BreakdownReference): ReactElement {
  const { t } = useTranslation();
  const runIfFocused = useFocusGuard();
  return (
    <Screen title={t("common.breakdown")} leading="back">
      <BreakdownDetail
        reference={reference}
        isFullWidth
        onDeleted={() => runIfFocused(navigateBack)}
      />
    </Screen>
  );
}
