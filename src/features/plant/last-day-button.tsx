import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { updateSelection } from "@/features/evaluation/update-selection";
import { useFailureText } from "@/features/failures/use-failure-text";
import { readLastFinishedDay } from "@/store/plant-reads";
import { runQuery } from "@/store/run-command";
import { useAppStore } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { useToast } from "@/ui/toast";
import { useSubmit } from "@/ui/use-submit";

export function LastDayButton(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const store = useAppStore();
  const showToast = useToast();
  const { describeFailure } = useFailureText();
  const { submit, isSubmitting } = useSubmit(async () => {
    const result = await runQuery(store, readLastFinishedDay);
    if (!result.ok) showToast(describeFailure(result.failure), "danger");
    else if (result.value === null) showToast(t("plant.noLastDay"), "info");
    else
      updateSelection({
        view: "trend",
        periodKind: "day",
        day: result.value,
        shiftName: undefined,
      });
  });
  return (
    <Button
      icon={Calendar03Icon}
      label={t(isPhone ? "common.lastDay" : "plant.lastDay")}
      accessibilityLabel={t("plant.lastDay")}
      isBusy={isSubmitting}
      onPress={submit}
    />
  );
}
