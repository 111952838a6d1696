import Upload04Icon from "@hugeicons/core-free-icons/Upload04Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/ui/badge";
import { ListRow } from "@/ui/list-row";

import { useIsBackupOverdue, useLastBackupText } from "./use-backup-status";

interface BackupStatusRowProps {
  readonly hasDivider?: boolean;
}

export function BackupStatusRow({ hasDivider }: BackupStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const isOverdue = useIsBackupOverdue();
  const lastBackupText = useLastBackupText();
  return (
    <ListRow
      icon={Upload04Icon}
      title={t("backup.title")}
      subtitle={lastBackupText}
      trailing={isOverdue && <Badge label={t("common.due")} tone="warning" />}
      hasDivider={hasDivider}
      onPress={() => router.push("/settings/backup")}
    />
  );
}
