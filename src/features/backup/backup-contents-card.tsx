import FileZipIcon from "@hugeicons/core-free-icons/FileZipIcon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { BackupSummary } from "@/domain/backup-manifest";
import { NO_VALUE } from "@/i18n/number-format";
import { useFormat } from "@/i18n/use-format";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

interface BackupContentsCardProps {
  readonly title: string;
  readonly backup: BackupSummary & { readonly fileName: string };
  readonly trailing?: ReactNode;
}

export function BackupContentsCard({
  title,
  backup,
  trailing,
}: BackupContentsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateRange, formatInteger, formatFileSize } = useFormat();
  const { manifest, machines, fileName, sizeBytes } = backup;
  const { createdAt, firstDay, lastDay } = manifest;
  const hasDays = firstDay !== undefined && lastDay !== undefined;
  const counts = [
    { title: t("backup.contents.intervals"), count: manifest.capturedIntervalCount },
    { title: t("backup.contents.breakdowns"), count: manifest.breakdownCount },
    { title: t("backup.contents.photos"), count: manifest.photoCount },
    { title: t("backup.contents.actions"), count: manifest.actionCount },
  ];
  return (
    <Card title={title} trailing={trailing} isFlush>
      <ListRow
        icon={FileZipIcon}
        title={fileName}
        subtitle={`${formatDate(createdAt)}, ${formatTime(createdAt)} · ${formatFileSize(sizeBytes)}`}
      />
      <ListRow
        title={t("backup.contents.machines")}
        subtitle={machines.map(({ name }) => name).join(", ") || undefined}
        value={formatInteger(machines.length)}
        hasDivider
      />
      <ListRow
        title={t("backup.contents.period")}
        subtitle={hasDays ? formatDateRange(firstDay, lastDay) : NO_VALUE}
        hasDivider
      />
      {counts.map((row) => (
        <ListRow key={row.title} title={row.title} value={formatInteger(row.count)} hasDivider />
      ))}
    </Card>
  );
}
