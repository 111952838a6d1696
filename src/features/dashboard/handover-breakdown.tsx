import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Breakdown } from "@/domain/day-record";
import { PhotoThumbnails } from "@/features/breakdowns/photo-thumbnails";
import { useReasonLabel } from "@/features/breakdowns/use-reason-label";
import { useFormat } from "@/i18n/use-format";
import { Badge } from "@/ui/badge";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

interface HandoverBreakdownProps {
  readonly breakdown: Breakdown;
  readonly onPress: () => void;
}

export function HandoverBreakdown({ breakdown, onPress }: HandoverBreakdownProps): ReactElement {
  const { start, durationMin, comment, photoUris } = breakdown;
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormat();
  const title = `${formatTime(start)} · ${useReasonLabel(breakdown.reasonId).name}`;
  const isOngoing = durationMin === null;
  const status = isOngoing ? t("common.stillStopped") : formatDuration(durationMin);
  return (
    <Touchable label={[title, status, comment].filter(Boolean).join(", ")} onPress={onPress}>
      <Row gap="md" padding="lg">
        <Column flex={1} gap="xs">
          <Text weight="medium">{title}</Text>
          {comment !== "" && (
            <Text variant="small" tone="secondary" numberOfLines={3}>
              {comment}
            </Text>
          )}
          <PhotoThumbnails photoUris={photoUris} />
        </Column>
        <Badge label={status} tone={isOngoing ? "danger" : "neutral"} />
        <Icon icon={ArrowRight01Icon} size="small" tone="secondary" />
      </Row>
    </Touchable>
  );
}
