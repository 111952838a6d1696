import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DEFAULT_TARGET_OEE_PCT, INTERVAL_MIN_CHOICES } from "@/domain/machine";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { Card } from "@/ui/card";
import { SelectField } from "@/ui/select-field";
import { Row } from "@/ui/stack";
import { TextField } from "@/ui/text-field";

import { CycleField } from "./cycle-field";
import { countEntriesPerShift } from "./shift-display";
import type { SetupFormState } from "./use-setup-form";

interface MachineFieldsCardProps {
  readonly state: SetupFormState;
  readonly trailing?: ReactNode;
}

export function MachineFieldsCard({ state, trailing }: MachineFieldsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const { describeField } = useFailureText();
  const { form, updateForm, failures } = state;
  const entryCount = countEntriesPerShift(form.shifts, form.intervalMin);
  return (
    <Card title={t("common.machine")} trailing={trailing}>
      <Row gap="lg" align="flex-start" isWrapping>
        <TextField
          label={t("setup.name")}
          value={form.name}
          onChangeText={(name) => updateForm({ name })}
          error={describeField(failures, "name")}
          style={styles.textField}
        />
        <TextField
          label={t("setup.description")}
          placeholder={t("common.optional")}
          value={form.description}
          onChangeText={(description) => updateForm({ description })}
          error={describeField(failures, "description")}
          style={styles.textField}
        />
      </Row>
      <Row gap="lg" align="flex-start" isWrapping>
        <CycleField
          value={form.cycle}
          onChange={(cycle) => updateForm({ cycle })}
          failures={failures}
          style={styles.textField}
        />
        <Row gap="lg" align="flex-start" style={styles.textField}>
          <SelectField
            label={t("setup.interval")}
            options={INTERVAL_MIN_CHOICES.map((value) => ({ value, label: formatMinutes(value) }))}
            value={form.intervalMin}
            onChange={(intervalMin) => updateForm({ intervalMin })}
            hint={
              entryCount === undefined
                ? undefined
                : t("setup.entriesPerShift", { count: entryCount })
            }
            style={styles.intervalField}
          />
          <TextField
            label={t("setup.target")}
            inputMode="decimal"
            suffix="%"
            placeholder={String(DEFAULT_TARGET_OEE_PCT)}
            value={form.targetText}
            onChangeText={(targetText) => updateForm({ targetText })}
            hint={t("common.optional")}
            error={describeField(failures, "targetOeePct")}
            style={styles.targetField}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  textField: { flexGrow: 1, flexShrink: 1, flexBasis: 264 },
  intervalField: { flex: 3 },
  targetField: { flex: 2 },
});
