import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BreakdownLogEntry } from "@/domain/breakdown-log";
import { useFormat } from "@/i18n/use-format";
import { useMachine } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { Badge } from "@/ui/badge";
import { Dot } from "@/ui/dot";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { formatBreakdownTimes } from "./breakdown-display";
import { PhotoThumbnails } from "./photo-thumbnails";
import { useReasonLabel } from "./use-reason-label";

interface LogRowProps {
  readonly entry: BreakdownLogEntry;
  readonly hasMachineName: boolean;
  readonly hasDivider: boolean;
  readonly isSelected: boolean;
  readonly onPress: (entry: BreakdownLogEntry) => void;
}

export function LogRow(props: LogRowProps): ReactElement {
  const { entry, hasMachineName, hasDivider, isSelected, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { machineId, reasonId, start, durationMin, comment, authorInitials, photoUris } =
    entry.breakdown;
  const machine = useMachine(machineId);
  const reason = useReasonLabel(reasonId);

  function formatSpan(): string {
    if (entry.day !== entry.breakdown.productionDay) {
      return t("breakdowns.log.since", { start: format.formatDayTime(start) });
    }
    if (durationMin === null) return t("breakdowns.log.since", { start: format.formatTime(start) });
    return formatBreakdownTimes(format, start, durationMin);
  }

  const facts = [formatSpan(), hasMachineName && machine?.name, authorInitials].filter(Boolean);
  const duration =
    durationMin === null ? t("common.stillStopped") : format.formatDuration(durationMin);
  const photoCount =
    photoUris.length > 0 && t("breakdowns.log.photoCount", { count: photoUris.length });

  return (
    <Touchable
      label={[reason.name, duration, ...facts, comment, photoCount].filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() => onPress(entry)}
      style={[
        styles.row,
        hasDivider && { borderTopWidth: 1, borderTopColor: colors.border },
        isSelected && { backgroundColor: colors.surfaceMuted, borderLeftColor: colors.primary },
      ]}
    >
      <Column gap="xxs">
        <Row gap="sm">
          <Dot color={reason.colour} />
          <Text weight="medium" numberOfLines={1} style={styles.reason}>
            {reason.name}
          </Text>
          {durationMin === null ? (
            <Badge label={duration} tone="danger" />
          ) : (
            <Text weight="medium" isTabular>
              {duration}
            </Text>
          )}
        </Row>
        <Text variant="small" tone="secondary" numberOfLines={1} isTabular>
          {facts.join(" · ")}
        </Text>
      </Column>
      {comment !== "" && (
        <Text variant="small" numberOfLines={2}>
          {comment}
        </Text>
      )}
      <PhotoThumbnails photoUris={photoUris} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    paddingLeft: spacing.lg - spacing.xxs,
    borderLeftWidth: spacing.xxs,
    borderLeftColor: "transparent",
  },
  reason: { flex: 1 },
});
