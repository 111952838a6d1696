import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import Download04Icon from "@hugeicons/core-free-icons/Download04Icon";
import FileExportIcon from "@hugeicons/core-free-icons/FileExportIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackupStatusRow } from "@/features/backup/backup-status-row";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t("settings.data")} isFlush>
      <ListRow
        icon={FileExportIcon}
        title={t("export.title")}
        subtitle={t("settings.exportDescription")}
        onPress={() => router.push("/settings/export")}
      />
      <BackupStatusRow hasDivider />
      <ListRow
        icon={Download04Icon}
        title={t("settings.restore.title")}
        subtitle={t("settings.restore.description")}
        hasDivider
        onPress={() => router.push("/settings/restore")}
      />
      <ListRow
        icon={Delete02Icon}
        tone="danger"
        title={t("settings.deleteAll.title")}
        subtitle={t("settings.deleteAll.description")}
        hasDivider
        onPress={() => router.push("/settings/delete-all")}
      />
    </Card>
  );
}
