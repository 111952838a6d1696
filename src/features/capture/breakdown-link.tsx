import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getElapsedMin } from "@/domain/breakdown-split";
import type { Breakdown } from "@/domain/day-record";
import { getBreakdownHref } from "@/features/breakdowns/breakdown-hrefs";
import { useReasonLabel } from "@/features/breakdowns/use-reason-label";
import { useFormat } from "@/i18n/use-format";
import { useNowMs } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { spacing, touchTargets } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

interface BreakdownLinkProps {
  readonly breakdown: Breakdown;
  /** The breakdown's minutes in the interval or shift that the screen shows. */
  readonly minutes: number;
  readonly hasDivider: boolean;
}

export function BreakdownLink({
  breakdown,
  minutes,
  hasDivider,
}: BreakdownLinkProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatDuration } = useFormat();
  const reasonName = useReasonLabel(breakdown.reasonId).name;
  const time = formatTime(breakdown.start);
  const title =
    breakdown.durationMin === null
      ? t("capture.losses.ongoingBreakdown", { time })
      : t("capture.losses.breakdown", { time });
  const totalMin = getElapsedMin(breakdown, useNowMs());
  const share = { minutes: formatDuration(minutes), total: formatDuration(totalMin) };
  const duration = minutes < totalMin ? t("capture.losses.breakdownShare", share) : share.minutes;
  return (
    <Touchable
      label={[title, reasonName, duration].join(", ")}
      onPress={() => router.navigate(getBreakdownHref(breakdown))}
      style={[
        styles.row,
        { backgroundColor: colors.background },
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
      ]}
    >
      <Icon icon={Wrench01Icon} size="small" tone="danger" />
      <Row flex={1} isWrapping style={styles.texts}>
        <Text variant="small" weight="medium" tone="danger">
          {title}
        </Text>
        <Text variant="small" tone="secondary" style={styles.details}>
          {reasonName}
        </Text>
        <Text variant="small" isTabular>
          {duration}
        </Text>
      </Row>
      <Icon icon={ArrowRight01Icon} size="small" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.lg,
  },
  texts: { columnGap: spacing.sm, paddingVertical: spacing.xxs },
  details: { flexShrink: 1 },
});
