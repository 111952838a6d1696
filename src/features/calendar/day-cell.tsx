import AddCircleIcon from "@hugeicons/core-free-icons/AddCircleIcon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import UnavailableIcon from "@hugeicons/core-free-icons/UnavailableIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import type { DayMark } from "./calendar-days";

export const MARK_STYLES = {
  noProduction: { icon: UnavailableIcon, tone: "warning" },
  partlyOff: { icon: Clock01Icon, tone: "warning" },
  extraShift: { icon: AddCircleIcon, tone: "info" },
} as const;

interface DayCellProps {
  readonly day: string;
  readonly marks: readonly DayMark[];
  readonly hasShift: boolean;
  readonly isToday: boolean;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function DayCell({
  day,
  marks,
  hasShift,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { colors } = useTheme();
  const { isPhone } = useLayout();
  const [firstMark] = marks;
  const regularBackground = hasShift ? colors.surfaceMuted : colors.surface;
  const surface = {
    backgroundColor: firstMark
      ? colors[MARK_STYLES[firstMark.kind].tone].background
      : regularBackground,
    borderColor: isSelected ? colors.primary : "transparent",
  };
  const labelParts = [formatDay(day), ...marks.map(({ kind }) => t(`calendar.${kind}`))];
  if (!hasShift) labelParts.push(t("calendar.noShift"));
  const dayNumberTone = hasShift ? "primary" : "secondary";

  return (
    <Touchable
      role="radio"
      label={labelParts.join(", ")}
      aria-checked={isSelected}
      feedback="fade"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, isPhone ? styles.phoneCell : styles.tabletCell, surface]}>
        <View style={isPhone ? styles.phoneHeading : styles.tabletHeading}>
          <View style={[styles.dayNumber, isToday && { backgroundColor: colors.primary }]}>
            <Text
              variant="small"
              weight="medium"
              align="center"
              tone={isToday ? "onPrimary" : dayNumberTone}
            >
              {Number(day.slice(8))}
            </Text>
          </View>
          <Row isWrapping>
            {marks.map(({ kind }) => (
              <Icon key={kind} size="small" {...MARK_STYLES[kind]} />
            ))}
          </Row>
        </View>
        {!isPhone && firstMark && (
          <Text variant="caption" tone={MARK_STYLES[firstMark.kind].tone} numberOfLines={2}>
            {firstMark.text || t(`calendar.${firstMark.kind}`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  cell: { flexGrow: 1, margin: spacing.xxs, borderWidth: 2, borderRadius: radii.control },
  phoneCell: { minHeight: touchTargets.regular, paddingTop: spacing.xxs },
  tabletCell: {
    minHeight: touchTargets.large + spacing.xl,
    justifyContent: "space-between",
    padding: spacing.xs,
  },
  phoneHeading: { alignItems: "center" },
  tabletHeading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  dayNumber: { minWidth: spacing.xl, padding: spacing.xxs, borderRadius: radii.full },
});
