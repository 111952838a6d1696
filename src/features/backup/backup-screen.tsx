import Share08Icon from "@hugeicons/core-free-icons/Share08Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import Upload04Icon from "@hugeicons/core-free-icons/Upload04Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { NoMachineState } from "@/features/machines/no-machine-state";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";

import { BackupContents } from "./backup-contents";
import { DataScopeRows } from "./data-scope-rows";
import { OmissionNotices } from "./omission-notices";
import { ProgressDialog } from "./progress-dialog";
import { useBackupCreation } from "./use-backup-creation";
import { useHasData, useIsBackupOverdue, useLastBackupText } from "./use-backup-status";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { describeFailure } = useFailureText();
  const hasData = useHasData();
  const isOverdue = useIsBackupOverdue();
  const lastBackupText = useLastBackupText();
  const { backup, failure, progress, isBusy, startBackup, shareAgain } = useBackupCreation();
  const header = { title: t("backup.title"), subtitle: t("backup.subtitle") };

  if (!hasData) {
    return (
      <Screen {...header} leading="back">
        <NoMachineState
          title={t("backup.create.nothingTitle")}
          message={t("backup.create.nothingMessage")}
        />
      </Screen>
    );
  }

  const statusState =
    backup === undefined ? (
      <EmptyState
        icon={Upload04Icon}
        tone={isOverdue ? "warning" : "neutral"}
        title={lastBackupText}
        message={t("backup.create.explanation")}
      />
    ) : (
      <EmptyState
        icon={Upload04Icon}
        tone="success"
        title={t("backup.create.created")}
        message={t("backup.create.checkCopy")}
      >
        <Button
          icon={Share08Icon}
          label={t("backup.create.shareAgain")}
          isDisabled={isBusy}
          onPress={() => shareAgain(backup)}
        />
      </EmptyState>
    );

  return (
    <Screen
      {...header}
      leading="back"
      isNarrow
      actions={
        <Button
          variant="filled"
          size="large"
          icon={Upload04Icon}
          label={t("backup.create.action")}
          isExpanded={isPhone}
          isBusy={isBusy}
          onPress={startBackup}
        />
      }
    >
      {failure !== undefined && <Notice tone="danger" message={describeFailure(failure)} />}
      {backup !== undefined && <OmissionNotices backup={backup} />}
      <Card isFlush>{statusState}</Card>
      {backup === undefined ? <BackupScope /> : <BackupContents backup={backup} />}
      <ProgressDialog title={t("backup.create.progress")} progress={progress} />
    </Screen>
  );
}

function BackupScope(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t("backup.scope.title")} isFlush>
        <DataScopeRows />
        <ListRow
          icon={SquareLock02Icon}
          title={t("backup.scope.pin")}
          subtitle={t("backup.scope.pinDetail")}
          hasDivider
        />
      </Card>
      <Notice tone="neutral" message={t("backup.scope.limit")} />
    </>
  );
}
