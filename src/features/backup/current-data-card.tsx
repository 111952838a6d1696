import Upload04Icon from "@hugeicons/core-free-icons/Upload04Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { useAppState } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Notice } from "@/ui/notice";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { OmissionNotices } from "./omission-notices";
import { ProgressDialog } from "./progress-dialog";
import { listRecoveryOptions } from "./recovery-options";
import { useBackupCreation } from "./use-backup-creation";
import { useHasData, useLastBackupText } from "./use-backup-status";

/** Shows what is about to be replaced or deleted, and backs it up without leaving the screen. */
export function CurrentDataCard(): ReactElement {
  const { t } = useTranslation();
  const { describeFailure } = useFailureText();
  const hasData = useHasData();
  const machineCount = useAppState((state) => state.machines.length);
  const startFailure = useAppState((state) => state.startFailure);
  const lastBackupText = useLastBackupText();
  const { backup, failure, progress, isBusy, startBackup } = useBackupCreation();
  const canBackUp = listRecoveryOptions(startFailure).includes("backup");

  if (!hasData) {
    return (
      <Card title={t("backup.current.title")}>
        <Text tone="secondary">{t("backup.current.empty")}</Text>
      </Card>
    );
  }
  return (
    <Card title={t("backup.current.title")}>
      <Column gap="xs">
        <Text variant="title">
          {startFailure === undefined
            ? t("common.machineCount", { count: machineCount })
            : t("backup.current.damaged")}
        </Text>
        {canBackUp && <Text tone="secondary">{lastBackupText}</Text>}
      </Column>
      {failure !== undefined && <Notice tone="danger" message={describeFailure(failure)} />}
      {backup !== undefined && failure === undefined && (
        <Notice tone="success" title={backup.fileName} message={t("backup.create.checkCopy")} />
      )}
      {backup !== undefined && <OmissionNotices backup={backup} />}
      {canBackUp && (
        <Button
          size="large"
          icon={Upload04Icon}
          label={t("backup.current.backUpFirst")}
          isBusy={isBusy}
          onPress={startBackup}
        />
      )}
      <ProgressDialog title={t("backup.create.progress")} progress={progress} />
    </Card>
  );
}
