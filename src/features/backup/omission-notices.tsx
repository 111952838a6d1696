import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { BackupSummary } from "@/domain/backup-manifest";
import { getPeriodKey } from "@/domain/storage-keys";
import { describeStoredValue } from "@/features/failures/describe-failure";
import { useDescriptionContext } from "@/features/failures/use-failure-text";
import { Notice } from "@/ui/notice";

const COLLAPSED_NAME_COUNT = 5;
const KEYS_WITH_PLACEHOLDERS = ["machines", "lossReasons"];

interface NamesNoticeProps {
  readonly title: string;
  readonly names: readonly string[];
  readonly note?: string;
}

function NamesNotice({ title, names, note }: NamesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (names.length === 0) return null;
  const isCollapsed = !isExpanded && names.length > COLLAPSED_NAME_COUNT;
  const shownNames = isCollapsed ? [...names.slice(0, COLLAPSED_NAME_COUNT), "…"] : names;
  const showAll = { label: t("common.showAll"), onPress: () => setIsExpanded(true) };
  return (
    <Notice
      tone="warning"
      title={title}
      message={[shownNames.join("; "), note].filter(Boolean).join("\n")}
      action={isCollapsed ? showAll : undefined}
    />
  );
}

/** Names what a backup lacks. Renders nothing for a complete one. */
export function OmissionNotices({ backup }: { readonly backup: BackupSummary }): ReactElement {
  const context = { ...useDescriptionContext(), machines: backup.machines };
  const { t, format } = context;
  const { skippedCount, skippedKeys, missingPhotoCount, missingPhotos, firstPhotoDay } =
    backup.manifest;
  const hasPlaceholders = skippedKeys.some((key) => KEYS_WITH_PLACEHOLDERS.includes(key));
  const photoDayKeys = new Set(
    missingPhotos.map(({ machineId, productionDay }) =>
      getPeriodKey("day", machineId, productionDay),
    ),
  );
  return (
    <>
      <NamesNotice
        title={t("backup.contents.skipped", { count: skippedCount })}
        names={skippedKeys.map((key) => describeStoredValue(key, context))}
        note={hasPlaceholders ? t("backup.contents.placeholders") : undefined}
      />
      <NamesNotice
        title={t("backup.contents.missingPhotos", { count: missingPhotoCount })}
        names={[...photoDayKeys].map((key) => describeStoredValue(key, context))}
      />
      {firstPhotoDay !== undefined && (
        <Notice
          tone="warning"
          message={t("backup.contents.olderPhotos", { date: format.formatDate(firstPhotoDay) })}
        />
      )}
    </>
  );
}
