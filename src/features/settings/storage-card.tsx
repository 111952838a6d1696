import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/i18n/use-format";
import type { StorageUsage } from "@/store/storage-usage";
import { useTheme } from "@/theme/theme-provider";
import { spacing, typography } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Dot } from "@/ui/dot";
import { Notice } from "@/ui/notice";
import { Skeleton, SkeletonGroup } from "@/ui/skeleton";
import { SplitBar } from "@/ui/split-bar";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { useStorageUsage } from "./use-storage-usage";

export function StorageCard(): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const { result, retry } = useStorageUsage();
  const usage = result?.ok ? result.value : undefined;
  const total = usage && (
    <Text tone="secondary" isTabular>
      {t("settings.storage.total", {
        size: formatFileSize(usage.recordBytes + usage.photoBytes + usage.exportBytes),
      })}
    </Text>
  );
  return (
    <Card title={t("settings.storage.title")} trailing={total}>
      {result === undefined && (
        <SkeletonGroup>
          <Skeleton height={spacing.md} />
          <Skeleton height={3 * typography.body.lineHeight + 2 * spacing.sm} />
        </SkeletonGroup>
      )}
      {result?.ok === false && (
        <Notice
          tone="warning"
          message={t("settings.storage.failed")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      )}
      {usage && <StorageParts usage={usage} />}
    </Card>
  );
}

function StorageParts({ usage }: { readonly usage: StorageUsage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFileSize, formatInteger } = useFormat();
  const parts = [
    { label: t("settings.storage.records"), value: usage.recordBytes, color: colors.primary },
    {
      label: t("settings.storage.photos", { photoCount: formatInteger(usage.photoCount) }),
      value: usage.photoBytes,
      color: colors.info.fill,
    },
    { label: t("settings.storage.exports"), value: usage.exportBytes, color: colors.controlBorder },
  ];
  return (
    <>
      <SplitBar segments={parts} />
      <Column gap="sm">
        {parts.map(({ label, value, color }) => (
          <Row key={label} accessible gap="sm">
            <Dot color={color} />
            <Column flex={1}>
              <Text>{label}</Text>
            </Column>
            <Text isTabular>{formatFileSize(value)}</Text>
          </Row>
        ))}
      </Column>
    </>
  );
}
