import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { isDayInRange } from "@/domain/day-index";
import { getNextPeriod, getPreviousPeriod, type Period, PERIOD_KINDS } from "@/domain/period";
import { Button } from "@/ui/button";
import { DayPicker } from "@/ui/day-picker";
import { PeriodStepper } from "@/ui/period-stepper";
import { SegmentedControl } from "@/ui/segmented-control";
import { Row } from "@/ui/stack";

import { formatShortPeriod } from "./period-labels";
import { MIN_DAY, type Selection } from "./selection";
import { updateSelection } from "./update-selection";
import { useDisplayContext } from "./use-display-context";

// Keeps the arrows in place while the label changes.
const STEPPER_WIDTH = 288;
// Without a flexBasis, Yoga gives each growing half the whole width and always wraps the row.
const KIND_CONTROL_BASIS = 280;
const NAVIGATION_BASIS = 328;

interface PeriodControlsProps {
  readonly selection: Selection;
  readonly today: string;
  /** Fills the width, on two lines if necessary. */
  readonly isExpanded: boolean;
}

export function PeriodControls({
  selection,
  today,
  isExpanded,
}: PeriodControlsProps): ReactElement {
  const { t, format } = useDisplayContext();
  const { fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { period, day } = selection;
  const isCurrent = isDayInRange(today, period);

  // Without a `day`, the selection follows today across midnight.
  function selectPeriod(next: Period): void {
    updateSelection({ day: isDayInRange(today, next) ? undefined : next.firstDay });
  }

  return (
    <Row gap="sm" isWrapping style={styles.controls}>
      <SegmentedControl
        label={t("common.period")}
        options={PERIOD_KINDS.map((value) => ({
          value,
          label: t(`evaluation.periodKind.${value}`),
        }))}
        value={period.kind}
        onChange={(periodKind) => updateSelection({ periodKind })}
        isContentSized={!isExpanded}
        style={isExpanded && [styles.growing, { flexBasis: KIND_CONTROL_BASIS * fontScale }]}
      />
      <Row
        gap="sm"
        style={isExpanded && [styles.growing, { flexBasis: NAVIGATION_BASIS * fontScale }]}
      >
        <PeriodStepper
          label={formatShortPeriod(period, format)}
          previousLabel={t("evaluation.previousPeriod")}
          nextLabel={t("evaluation.nextPeriod")}
          isPreviousDisabled={period.firstDay <= MIN_DAY}
          isNextDisabled={isCurrent}
          onPrevious={() => selectPeriod(getPreviousPeriod(period))}
          onNext={() => selectPeriod(getNextPeriod(period))}
          onLabelPress={() => setIsPickerOpen(true)}
          style={isExpanded ? styles.expandedStepper : { width: STEPPER_WIDTH }}
        />
        <Button
          label={t("common.today")}
          isDisabled={isCurrent}
          onPress={() => updateSelection({ day: undefined })}
        />
      </Row>
      <DayPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t("evaluation.chooseDate")}
        value={day}
        minDay={MIN_DAY}
        maxDay={today}
        onSelect={(selectedDay) => updateSelection({ day: selectedDay })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { flexShrink: 1 },
  growing: { flexGrow: 1, flexShrink: 1 },
  expandedStepper: { flex: 1 },
});
