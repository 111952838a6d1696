import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MANUAL_ACTION_STATUSES } from "@/domain/action";
import { WINDOW_DAY_COUNT } from "@/domain/effectiveness";
import { toLocalDay } from "@/domain/time";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { useNowMs } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { DateField } from "@/ui/date-field";
import { Field } from "@/ui/field";
import { SegmentedControl } from "@/ui/segmented-control";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { TextField } from "@/ui/text-field";
import { TimeField } from "@/ui/time-field";

import type { ActionForm } from "./use-action-form";

const PROGRESS_CHOICES = ["0", "25", "50", "75", "100"];

interface FormProps {
  readonly form: ActionForm;
}

export function StatusCard({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const isDone = form.values.status === "done";
  return (
    <Card title={t("actions.form.statusAndProgress")}>
      <SegmentedControl
        label={t("actions.form.status")}
        options={MANUAL_ACTION_STATUSES.map((value) => ({
          value,
          label: t(`actions.status.${value}`),
        }))}
        value={form.values.status}
        onChange={(status) => form.changeValues({ status })}
      />
      {isDone ? <CompletionFields form={form} /> : <ProgressFields form={form} />}
      <Text variant="small" tone="secondary">
        {t(isDone ? "actions.form.doneHint" : "actions.form.pendingHint", {
          dayCount: WINDOW_DAY_COUNT,
        })}
      </Text>
    </Card>
  );
}

function ProgressFields({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { describeField } = useFailureText();
  const { progressText } = form.values;
  return (
    <Row gap="lg" align="flex-start" isWrapping>
      <TextField
        label={t("actions.form.progress")}
        inputMode="numeric"
        selectTextOnFocus
        suffix="%"
        value={progressText}
        onChangeText={(text) => form.changeValues({ progressText: text })}
        error={describeField(form.fieldFailures, "progressPct")}
        style={styles.narrowField}
      />
      <Field label={t("actions.form.progressChoices")} style={styles.choices}>
        <SegmentedControl
          label={t("actions.form.progressChoices")}
          options={PROGRESS_CHOICES.map((value) => ({ value, label: value }))}
          value={progressText}
          onChange={(text) => form.changeValues({ progressText: text })}
        />
      </Field>
    </Row>
  );
}

function CompletionFields({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { describeField } = useFailureText();
  const { formatTime } = useFormat();
  const nowMs = useNowMs();
  const today = toLocalDay(nowMs);
  const day = form.values.doneDateTime?.slice(0, 10) ?? today;
  const time = formatTime(form.values.doneDateTime ?? nowMs);
  return (
    <Row gap="lg" align="flex-start" isWrapping>
      <DateField
        label={t("actions.form.doneDate")}
        value={day}
        maxDay={today}
        onChange={(nextDay) => form.changeValues({ doneDateTime: `${nextDay}T${time}` })}
        error={describeField(form.fieldFailures, "doneAt")}
        style={styles.dateField}
      />
      <TimeField
        label={t("actions.form.doneTime")}
        value={time}
        onChange={(nextTime) => form.changeValues({ doneDateTime: `${day}T${nextTime}` })}
        style={styles.narrowField}
      />
    </Row>
  );
}

// A row wraps where its fields would be narrower than their flexBasis.
const styles = StyleSheet.create({
  narrowField: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
  dateField: { flexGrow: 1, flexShrink: 1, flexBasis: 168 },
  choices: { flexGrow: 3, flexShrink: 1, flexBasis: 280 },
});
