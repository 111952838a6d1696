import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Breakdown } from "@/domain/day-record";
import { getLocalEpochMs, MINUTE_MS, toEpochMs, toLocalDay, toMinuteOfDay } from "@/domain/time";
import { useFormat } from "@/i18n/use-format";
import { useNowMs } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { DateField } from "@/ui/date-field";
import { Notice } from "@/ui/notice";
import { Sheet } from "@/ui/sheet";
import { Row } from "@/ui/stack";
import { TimeField } from "@/ui/time-field";

import { resolveEndMs } from "./breakdown-times";

interface EndTimeSheetProps {
  readonly breakdown: Breakdown;
  readonly onConfirm: (endMs: number) => void;
  readonly onClose: () => void;
}

/** The sheet is open while it is mounted. */
export function EndTimeSheet({ breakdown, onConfirm, onClose }: EndTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNowMs();
  const [time, setTime] = useState(format.formatTime(nowMs));
  const [pickedDay, setPickedDay] = useState<string>();
  const startMs = toEpochMs(breakdown.start);
  const endMs =
    pickedDay === undefined
      ? resolveEndMs(time, startMs, nowMs)
      : getLocalEpochMs(pickedDay, toMinuteOfDay(time));
  const isAfterStart = endMs > startMs;
  const duration = format.formatDuration(Math.max(0, (endMs - startMs) / MINUTE_MS));

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("breakdowns.ongoing.endTitle")}
      subtitle={`${t("breakdowns.form.start")}: ${format.formatDayTime(breakdown.start)}`}
      footer={
        <Button
          label={t("breakdowns.ongoing.runningAgain")}
          variant="filled"
          size="large"
          isExpanded
          isDisabled={!isAfterStart}
          onPress={() => onConfirm(endMs)}
        />
      }
    >
      <Row gap="md" align="flex-start">
        <DateField
          label={t("breakdowns.form.date")}
          value={toLocalDay(endMs)}
          displayText={format.formatRelativeDay(endMs, nowMs)}
          minDay={toLocalDay(startMs)}
          maxDay={toLocalDay(Math.max(startMs, nowMs))}
          onChange={setPickedDay}
          style={styles.field}
        />
        <TimeField
          label={t("breakdowns.ongoing.end")}
          value={time}
          onChange={setTime}
          style={styles.field}
        />
      </Row>
      {isAfterStart ? (
        <Notice tone="neutral" message={`${t("breakdowns.form.duration")}: ${duration}`} />
      ) : (
        <Notice tone="danger" message={t("failures.breakdownTooShort")} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
