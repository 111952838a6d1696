import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import Download04Icon from "@hugeicons/core-free-icons/Download04Icon";
import FolderOpenIcon from "@hugeicons/core-free-icons/FolderOpenIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { CardAction } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";

import { BackupContents } from "./backup-contents";
import { CurrentDataCard } from "./current-data-card";
import { OmissionNotices } from "./omission-notices";
import { ProgressDialog } from "./progress-dialog";
import { useHasData } from "./use-backup-status";
import { useRestore } from "./use-restore";

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { describeFailure } = useFailureText();
  const hasData = useHasData();
  const { backup, failure, progress, isChoosing, chooseFile, startRestore } = useRestore();
  const header = { title: t("backup.restore.title"), subtitle: t("backup.restore.subtitle") };

  if (backup === undefined) {
    const prompt =
      failure === undefined
        ? ({
            icon: Download04Icon,
            title: t("backup.restore.chooseTitle"),
            message: t("backup.restore.chooseMessage"),
          } as const)
        : ({
            icon: Alert02Icon,
            tone: "danger",
            title: t("backup.restore.failedTitle"),
            message: describeFailure(failure),
          } as const);
    return (
      <Screen {...header} leading="back">
        <EmptyState {...prompt}>
          <Button
            variant="filled"
            size="large"
            icon={FolderOpenIcon}
            label={t("backup.restore.choose")}
            isBusy={isChoosing}
            onPress={chooseFile}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      leading="back"
      isNarrow
      actions={
        <Button
          variant="filled"
          size="large"
          icon={Download04Icon}
          label={t("backup.restore.action")}
          isExpanded={isPhone}
          onPress={() => startRestore(backup)}
        />
      }
    >
      {failure !== undefined && (
        <Notice
          tone="danger"
          title={t("backup.restore.failedTitle")}
          message={describeFailure(failure)}
        />
      )}
      {hasData && failure === undefined && (
        <Notice tone="warning" message={t("backup.restore.warning")} />
      )}
      <OmissionNotices backup={backup} />
      <BackupContents
        backup={backup}
        trailing={<CardAction label={t("backup.restore.chooseAnother")} onPress={chooseFile} />}
      />
      <CurrentDataCard />
      <ProgressDialog title={t("backup.restore.progress")} progress={progress} />
    </Screen>
  );
}
