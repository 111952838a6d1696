import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { deleteAllData } from "@/store/restore-commands";
import { useAppStore } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useSubmit } from "@/ui/use-submit";

import { CurrentDataCard } from "./current-data-card";
import { DataScopeRows } from "./data-scope-rows";
import { useSwitchConfirmation } from "./use-switch-confirmation";

export function DeleteAllScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const confirmSwitch = useSwitchConfirmation();
  const { describeFailure } = useFailureText();
  const [failure, setFailure] = useState<Failure>();

  const { submit, isSubmitting } = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t("backup.deleteAll.confirmTitle"),
      message: t("backup.deleteAll.confirmMessage"),
      confirmLabel: t("backup.deleteAll.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteAllData(store);
    if (result.ok) {
      confirmSwitch("backup.deleteAll.done");
      return;
    }
    showToast(t("backup.deleteAll.failedTitle"), "danger");
    setFailure(result.failure);
  });

  return (
    <Screen
      title={t("backup.deleteAll.title")}
      subtitle={t("backup.deleteAll.subtitle")}
      leading="back"
      isNarrow
      actions={
        <Button
          variant="destructive"
          size="large"
          icon={Delete02Icon}
          label={t("backup.deleteAll.title")}
          isExpanded={isPhone}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      {failure === undefined ? (
        <Notice tone="warning" message={t("backup.deleteAll.warning")} />
      ) : (
        <Notice
          tone="danger"
          title={t("backup.deleteAll.failedTitle")}
          message={describeFailure(failure)}
        />
      )}
      <CurrentDataCard />
      <Card title={t("backup.deleteAll.scope")} isFlush>
        <DataScopeRows />
        <ListRow
          icon={SquareLock02Icon}
          title={t("backup.deleteAll.settings")}
          subtitle={t("backup.deleteAll.settingsDetail")}
          hasDivider
        />
      </Card>
    </Screen>
  );
}
