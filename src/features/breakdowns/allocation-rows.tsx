import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MINUTE_MS, toEpochMs } from "@/domain/time";
import { toTimeRange } from "@/domain/time-range";
import { getCaptureHref } from "@/features/capture/capture-href";
import { useFormat } from "@/i18n/use-format";
import {
  type BreakdownAllocation,
  type IntervalShare,
  sumShareMin,
} from "@/store/breakdown-allocation-reads";
import { useTheme } from "@/theme/theme-provider";
import { spacing, touchTargets } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { Meter } from "@/ui/meter";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

const MAX_ROW_COUNT = 8;

interface AllocationRowsProps {
  readonly allocation: BreakdownAllocation;
  /** Links each row to its interval's capture form. */
  readonly hasLinks?: boolean;
}

/** The content of a flush card: the minutes per interval, and those that no interval receives. */
export function AllocationRows({
  allocation,
  hasLinks = false,
}: AllocationRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { shares, unallocatedMin, isOngoing, start } = allocation;
  const hiddenShares = shares.slice(MAX_ROW_COUNT);
  const hasOtherDay = shares.some(({ interval }) => !interval.start.startsWith(start.slice(0, 10)));
  return (
    <>
      {unallocatedMin > 0 && (
        <Notice
          isFlush
          tone="warning"
          message={t("breakdowns.allocation.unallocated", {
            duration: formatDuration(unallocatedMin),
          })}
        />
      )}
      {shares.slice(0, MAX_ROW_COUNT).map((share, index) => (
        <ShareRow
          key={share.interval.id}
          share={share}
          breakdownStart={start}
          hasDay={hasOtherDay}
          hasDivider={index > 0}
          hasLink={hasLinks}
        />
      ))}
      {hiddenShares.length > 0 && (
        <ListRow
          title={t("breakdowns.allocation.more", { count: hiddenShares.length })}
          value={formatDuration(sumShareMin(hiddenShares))}
          tone="secondary"
          hasDivider
        />
      )}
      {isOngoing && <Notice isFlush tone="neutral" message={t("breakdowns.allocation.ongoing")} />}
    </>
  );
}

interface ShareRowProps {
  readonly share: IntervalShare;
  readonly breakdownStart: string;
  readonly hasDay: boolean;
  readonly hasDivider: boolean;
  readonly hasLink: boolean;
}

function ShareRow(props: ShareRowProps): ReactElement {
  const { share, breakdownStart, hasDay, hasDivider, hasLink } = props;
  const { colors } = useTheme();
  const format = useFormat();
  const { interval, minutes } = share;
  const { startMs, endMs } = toTimeRange(interval);
  const timeRange = format.formatTimeRange(interval.start, interval.end);
  const minutesText = format.formatMinutes(minutes);
  const dayText = hasDay ? format.formatDay(interval.start) : undefined;
  const label = [dayText, timeRange, minutesText].filter(Boolean).join(", ");
  const rowStyle = [styles.row, hasDivider && { borderTopWidth: 1, borderColor: colors.border }];
  const content = (
    <>
      <View>
        <Text isTabular>{timeRange}</Text>
        {hasDay && (
          <Text variant="caption" tone="secondary">
            {dayText}
          </Text>
        )}
      </View>
      <View style={styles.meter}>
        <Meter
          ratio={(minutes * MINUTE_MS) / (endMs - startMs)}
          offsetRatio={(toEpochMs(breakdownStart) - startMs) / (endMs - startMs)}
          color={colors.danger.fill}
          height={spacing.md}
        />
      </View>
      <Text weight="medium" align="right" isTabular style={styles.minutes}>
        {minutesText}
      </Text>
    </>
  );

  if (!hasLink) {
    return (
      <View accessible role="group" aria-label={label} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={() => router.push(getCaptureHref(interval))} style={rowStyle}>
      {content}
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
    paddingVertical: spacing.xs,
  },
  meter: { flex: 1 },
  minutes: { minWidth: touchTargets.large },
});
