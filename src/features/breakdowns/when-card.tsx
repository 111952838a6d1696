import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import { getProductionDayEndMs } from "@/domain/day-plan";
import type { Failure } from "@/domain/failure";
import { getLocalEpochMs, toLocalDay, toMinuteOfDay } from "@/domain/time";
import { useFormat } from "@/i18n/use-format";
import { useMachineState, useNowMs } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { Chip } from "@/ui/chip";
import { DateField } from "@/ui/date-field";
import { Row } from "@/ui/stack";
import { TextField } from "@/ui/text-field";
import { TimeField } from "@/ui/time-field";

import { BreakdownFailureNotice } from "./breakdown-failure-notice";
import { getStartMs } from "./breakdown-form";
import { resolveStartMs } from "./breakdown-times";

const QUICK_DURATIONS_MIN = [5, 15, 30, 60];
// More digits than the longest breakdown has, so that a typo is refused and not cut to a valid value.
const MAX_DURATION_DIGIT_COUNT = 7;
const MIN_FIELD_WIDTH = 132;

interface WhenCardProps {
  readonly values: BreakdownFormValues;
  readonly onChange: (changes: Partial<BreakdownFormValues>) => void;
  readonly durationError: string | undefined;
  /** A failure of start and duration together, such as an overlap. */
  readonly spanFailure: Failure | undefined;
}

export function WhenCard({
  values,
  onChange,
  durationError,
  spanFailure,
}: WhenCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNowMs();
  const machineState = useMachineState(values.machineId);
  const productionDay = machineState?.productionDay ?? toLocalDay(nowMs);
  const productionDayEndMs = getProductionDayEndMs(productionDay, machineState?.currentRecord);
  const startMs = getStartMs(values);
  const startDay = toLocalDay(startMs);
  const startTime = format.formatTime(startMs);
  const isCountedBack = values.pickedStartMs === null && !values.isOngoing;

  function pickDay(day: string): void {
    onChange({ pickedStartMs: getLocalEpochMs(day, toMinuteOfDay(startTime)), isDayPicked: true });
  }

  function pickTime(time: string): void {
    const pickedStartMs = values.isDayPicked
      ? getLocalEpochMs(startDay, toMinuteOfDay(time))
      : resolveStartMs(time, { productionDay, productionDayEndMs, nowMs });
    onChange({ pickedStartMs });
  }

  return (
    <Card
      title={t("breakdowns.form.when")}
      subtitle={isCountedBack ? t("breakdowns.form.countedBack") : undefined}
    >
      <Row gap="md" align="flex-start" isWrapping>
        <DateField
          label={t("breakdowns.form.date")}
          value={startDay}
          displayText={format.formatRelativeDay(startMs, nowMs)}
          maxDay={toLocalDay(productionDayEndMs - 1)}
          onChange={pickDay}
          style={styles.field}
        />
        <TimeField
          label={t("breakdowns.form.start")}
          value={startTime}
          onChange={pickTime}
          style={styles.field}
        />
        <TextField
          label={t("breakdowns.form.duration")}
          value={values.isOngoing ? "" : values.durationText}
          placeholder={values.isOngoing ? t("common.stillStopped") : undefined}
          suffix={values.isOngoing ? undefined : t("breakdowns.form.minuteUnit")}
          inputMode="numeric"
          maxLength={MAX_DURATION_DIGIT_COUNT}
          error={durationError}
          onChangeText={(durationText) => onChange({ durationText, isOngoing: false })}
          style={styles.field}
        />
      </Row>
      <Row gap="sm" isWrapping>
        {QUICK_DURATIONS_MIN.map((durationMin) => (
          <Chip
            key={durationMin}
            label={format.formatMinutes(durationMin)}
            isSelected={!values.isOngoing && values.durationText === String(durationMin)}
            onPress={() => onChange({ durationText: String(durationMin), isOngoing: false })}
          />
        ))}
        <Chip
          label={t("common.stillStopped")}
          isSelected={values.isOngoing}
          onPress={() => onChange({ isOngoing: !values.isOngoing })}
        />
      </Row>
      {spanFailure !== undefined && (
        <BreakdownFailureNotice machineId={values.machineId} failure={spanFailure} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH },
});
