import Upload04Icon from "@hugeicons/core-free-icons/Upload04Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/ui/notice";

import { useIsBackupOverdue, useLastBackupText } from "./use-backup-status";

/** Renders nothing until a week of data is in no backup. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const isOverdue = useIsBackupOverdue();
  const lastBackupText = useLastBackupText();
  if (!isOverdue) return null;
  return (
    <Notice
      tone="neutral"
      icon={Upload04Icon}
      title={lastBackupText}
      message={t("backup.status.reminder")}
      action={{ label: t("backup.status.action"), onPress: () => router.push("/settings/backup") }}
    />
  );
}
