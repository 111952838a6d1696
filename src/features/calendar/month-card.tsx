import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isDayInRange } from "@/domain/day-index";
import { ALL_WEEKDAYS } from "@/domain/machine";
import { getNextPeriod, getPeriod, getPreviousPeriod, type Period } from "@/domain/period";
import { useFormat } from "@/i18n/use-format";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { PeriodStepper } from "@/ui/period-stepper";
import { Column, Row } from "@/ui/stack";
import { StatusLabel } from "@/ui/status-label";
import { Text } from "@/ui/text";

import {
  type CalendarScope,
  DAY_MARK_KINDS,
  listDayMarks,
  listDayShifts,
  listMonthWeeks,
} from "./calendar-days";
import { DayCell, MARK_STYLES } from "./day-cell";

interface MonthCardProps {
  readonly scope: CalendarScope;
  readonly today: string;
  /** The card shows the month of this day. */
  readonly selectedDay: string;
  readonly onSelectDay: (day: string) => void;
}

export function MonthCard({
  scope,
  today,
  selectedDay,
  onSelectDay,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatWeekdayName } = useFormat();
  const { isPhone, hasTwoPanes } = useLayout();
  const month = getPeriod("month", selectedDay);

  function showMonth(period: Period): void {
    onSelectDay(isDayInRange(today, period) ? today : period.firstDay);
  }

  return (
    <Card isFlush style={hasTwoPanes && styles.growing}>
      <PeriodStepper
        variant="ghost"
        label={formatMonth(selectedDay)}
        previousLabel={t("calendar.previousMonth")}
        nextLabel={t("calendar.nextMonth")}
        onPrevious={() => showMonth(getPreviousPeriod(month))}
        onNext={() => showMonth(getNextPeriod(month))}
      />
      <Divider />
      <Column role="radiogroup" padding={isPhone ? "xs" : "md"} style={styles.growing}>
        <Row aria-hidden style={styles.weekdays}>
          {ALL_WEEKDAYS.map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              tone="secondary"
              align="center"
              style={styles.column}
            >
              {formatWeekdayName(weekday)}
            </Text>
          ))}
        </Row>
        {listMonthWeeks(month).map((week) => (
          <Row key={week[0]} align="stretch" style={styles.growing}>
            {week.map((day) =>
              isDayInRange(day, month) ? (
                <DayCell
                  key={day}
                  day={day}
                  marks={listDayMarks(scope, day)}
                  hasShift={listDayShifts(scope, day).length > 0}
                  isToday={day === today}
                  isSelected={day === selectedDay}
                  onPress={() => onSelectDay(day)}
                />
              ) : (
                <View key={day} style={styles.column} />
              ),
            )}
          </Row>
        ))}
      </Column>
      <Row aria-hidden isWrapping style={styles.legend}>
        {DAY_MARK_KINDS.map((kind) => (
          <StatusLabel key={kind} label={t(`calendar.${kind}`)} {...MARK_STYLES[kind]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  column: { flex: 1 },
  weekdays: { paddingVertical: spacing.xs },
  legend: { columnGap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
