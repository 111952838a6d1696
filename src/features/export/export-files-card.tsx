import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import Share08Icon from "@hugeicons/core-free-icons/Share08Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "@/i18n/use-format";
import { useServices } from "@/platform/services-context";
import { iconSizes, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { COLUMNS, TABLE_NAMES, type TableName } from "./csv-columns";
import type { ExportedFile } from "./csv-file";
import { ExportStatus } from "./export-status";
import type { ExportState } from "./use-csv-export";

const TABLE_ICONS = {
  intervals: Clock01Icon,
  losses: ChartColumnIcon,
  breakdowns: Wrench01Icon,
  actions: Task01Icon,
};

export function ExportFilesCard({ state }: { readonly state: ExportState }): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const files = state.status === "finished" ? state.result.files : [];
  return (
    <Card title={t("export.files")} isFlush style={hasTwoPanes && styles.growing}>
      <ExportStatus state={state} />
      {TABLE_NAMES.map((tableName, index) => (
        <FileRow
          hasDivider={index > 0}
          key={`${tableName}-${state.status}`}
          tableName={tableName}
          file={files.find((file) => file.tableName === tableName)}
        />
      ))}
    </Card>
  );
}

interface FileRowProps {
  readonly tableName: TableName;
  readonly hasDivider: boolean;
  /** Absent until the export has finished. */
  readonly file: ExportedFile | undefined;
}

function FileRow({ tableName, file, hasDivider }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatFileSize } = useFormat();
  const { cacheFiles, fileExchange } = useServices();
  const { isPhone } = useLayout();
  const playHaptic = useHaptic();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const title = t(`export.tables.${tableName}.title`);

  const headers = COLUMNS[tableName].map((column) => t(`export.columns.${column}`));

  const sharing = useSubmit(async (path: string) => {
    setHasShareFailed(false);
    try {
      await fileExchange.shareFile(cacheFiles.getUri(path), "text/csv");
    } catch {
      playHaptic("error");
      setHasShareFailed(true);
    }
  });

  function describeFile(): string {
    if (file === undefined) return t(`export.tables.${tableName}.description`);
    if (file.rowCount === 0) return t("export.noRows");
    const rows = formatInteger(file.rowCount);
    const size = formatFileSize(file.sizeBytes);
    return t("export.rowCount", { count: file.rowCount, rows, size });
  }

  const shareButton = file !== undefined && file.rowCount > 0 && (
    <Button
      icon={Share08Icon}
      label={t("export.share")}
      accessibilityLabel={t("export.shareTable", { table: title })}
      isBusy={sharing.isSubmitting}
      onPress={() => sharing.submit(file.path)}
    />
  );

  return (
    <>
      {hasDivider && <Divider />}
      <Column justify="center" style={[styles.growing, styles.row]}>
        <ListRow
          icon={TABLE_ICONS[tableName]}
          title={title}
          subtitle={describeFile()}
          trailing={shareButton}
        />
        {!isPhone && (
          <Text variant="caption" tone="secondary" style={styles.headers}>
            {headers.join(" · ")}
          </Text>
        )}
      </Column>
      {hasShareFailed && <Notice tone="danger" message={t("export.shareFailed")} isFlush />}
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  // A row keeps its height when its Share button appears.
  row: { minHeight: touchTargets.regular + 2 * spacing.md },
  // Aligned with the title of the ListRow above.
  headers: {
    paddingLeft: spacing.lg + iconSizes.regular + spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
