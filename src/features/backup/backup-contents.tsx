import FileZipIcon from "@hugeicons/core-free-icons/FileZipIcon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { BackupSummary } from "@/domain/backup-manifest";
import { NO_VALUE } from "@/i18n/number-format";
import { useFormat } from "@/i18n/use-format";
import { Card } from "@/ui/card";
import { FigureTiles } from "@/ui/figure-tiles";
import { ListRow } from "@/ui/list-row";

interface BackupContentsProps {
  readonly backup: BackupSummary & { readonly fileName: string };
  readonly trailing?: ReactNode;
}

export function BackupContents({ backup, trailing }: BackupContentsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateRange, formatInteger, formatFileSize } = useFormat();
  const { manifest, machines, fileName, sizeBytes } = backup;
  const { createdAt, firstDay, lastDay } = manifest;
  const hasDays = firstDay !== undefined && lastDay !== undefined;
  const counts = [
    { label: t("common.intervals"), count: manifest.capturedIntervalCount },
    { label: t("common.breakdowns"), count: manifest.breakdownCount },
    { label: t("backup.contents.photos"), count: manifest.photoCount },
    { label: t("common.actions"), count: manifest.actionCount },
  ];
  return (
    <>
      <Card title={t("backup.contents.title")} trailing={trailing} isFlush>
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
          title={t("common.period")}
          subtitle={hasDays ? formatDateRange(firstDay, lastDay) : NO_VALUE}
          hasDivider
        />
      </Card>
      <FigureTiles
        tiles={counts.map(({ label, count }) => ({ label, value: formatInteger(count) }))}
      />
    </>
  );
}
