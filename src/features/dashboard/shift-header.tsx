import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { getShiftName } from "@/domain/machine";
import { toLocalDay } from "@/domain/time";
import { EMPTY_TOTALS } from "@/domain/totals";
import { getTimeSplitSegments } from "@/features/oee/oee-display";
import { useFormat } from "@/i18n/use-format";
import type { Dashboard, ShiftDetail } from "@/store/dashboard-reads";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { DayPicker } from "@/ui/day-picker";
import { Legend } from "@/ui/legend";
import { PeriodStepper } from "@/ui/period-stepper";
import { Column, Row } from "@/ui/stack";

import { MIN_FULL_HEADER_WIDTH } from "./dashboard-actions";
import { selectShift } from "./dashboard-navigation";

/** A fixed width keeps "Next shift" under the finger while the labels change. */
const TABLET_STEPPER_WIDTH = 400;
const MIN_STACKED_LEGEND_WIDTH = 760;

interface ShiftHeaderProps {
  readonly dashboard: Dashboard;
  readonly shift: ShiftDetail;
}

export function ShiftHeader({ dashboard, shift }: ShiftHeaderProps): ReactElement {
  const { previous, next, isCurrent } = dashboard;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatDate, formatTimeRange } = useFormat();
  const { isPhone, hasTwoPanes, textWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const today = toLocalDay(useNowMs());
  const shifts = useAppState((state) => state.shifts);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { productionDay } = shift;
  const isThisYear = productionDay.slice(0, 4) === today.slice(0, 4);
  const day = isThisYear ? formatDay(productionDay) : formatDate(productionDay);
  const hasLegendRoom =
    textWidth >= (hasTwoPanes ? MIN_FULL_HEADER_WIDTH : MIN_STACKED_LEGEND_WIDTH);
  const Stack = isPhone ? Column : Row;
  return (
    <Stack justify="space-between" style={!isPhone && styles.tabletHeader}>
      <PeriodStepper
        variant="ghost"
        label={getShiftName(shifts, shift)}
        detail={isPhone ? day : `${day} · ${formatTimeRange(shift.start, shift.end)}`}
        previousLabel={t("dashboard.shift.previous")}
        nextLabel={t("dashboard.shift.next")}
        isPreviousDisabled={previous === undefined}
        isNextDisabled={next === undefined}
        onPrevious={() => selectShift(previous)}
        onNext={() => selectShift(next)}
        onLabelPress={() => setIsPickerOpen(true)}
        style={!isPhone && { width: TABLET_STEPPER_WIDTH * fontScale, flexShrink: 1 }}
      />
      {!isCurrent && (
        <Button
          variant="ghost"
          icon={Clock01Icon}
          label={t("dashboard.shift.current")}
          onPress={() => selectShift(undefined)}
        />
      )}
      {isCurrent && hasLegendRoom && (
        <Legend items={getTimeSplitSegments(EMPTY_TOTALS, colors, t)} />
      )}
      <DayPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t("dashboard.shift.chooseDay")}
        value={productionDay}
        maxDay={today}
        onSelect={(selectedDay) => selectShift({ productionDay: selectedDay })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tabletHeader: { gap: spacing.sm, paddingRight: spacing.lg },
});
