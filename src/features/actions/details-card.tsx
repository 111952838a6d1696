import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { filterByMachine } from "@/domain/machine";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useAppState } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { DateField } from "@/ui/date-field";
import { SelectField } from "@/ui/select-field";
import { Row } from "@/ui/stack";
import { TextField } from "@/ui/text-field";

import type { ActionForm } from "./use-action-form";

// Below this width a field cuts its value, so the row wraps.
const MIN_FIELD_WIDTH = 180;

export function DetailsCard({ form }: { readonly form: ActionForm }): ReactElement {
  const { values, savedValues, fieldFailures, changeValues } = form;
  const { t } = useTranslation();
  const { describeField } = useFailureText();
  const machines = useAppState((state) => state.machines);
  const lossReasons = useAppState((state) => state.lossReasons);
  const machineOptions = machines
    .filter(({ id, archived }) => !archived || id === savedValues.machineId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const reasonOptions = filterByMachine(lossReasons, values.machineId)
    .filter(({ id, active }) => active || id === savedValues.reasonId)
    .map(({ id, name, active, colour }) => ({
      value: id,
      label: active ? name : t("actions.form.inactiveReason", { name }),
      dotColor: colour,
    }));
  const lacksReasons = values.machineId !== "" && reasonOptions.length === 0;

  return (
    <Card title={t("actions.form.details")} style={styles.growing}>
      <TextField
        label={t("actions.form.title")}
        placeholder={t("actions.form.titlePlaceholder")}
        value={values.title}
        onChangeText={(title) => changeValues({ title })}
        error={describeField(fieldFailures, "title")}
      />
      {form.isNew && (
        <SelectField
          label={t("common.machine")}
          options={machineOptions}
          value={values.machineId}
          onChange={(machineId) => {
            if (machineId !== values.machineId) changeValues({ machineId, reasonId: "" });
          }}
          error={describeField(fieldFailures, "machineId")}
        />
      )}
      <Row gap="lg" align="flex-start" isWrapping>
        <SelectField
          label={t("common.lossReason")}
          options={reasonOptions}
          value={values.reasonId}
          onChange={(reasonId) => changeValues({ reasonId })}
          isDisabled={reasonOptions.length === 0}
          error={
            lacksReasons ? t("actions.form.noReasons") : describeField(fieldFailures, "reasonId")
          }
          style={styles.field}
        />
        <TextField
          label={t("actions.form.owner")}
          placeholder={t("actions.form.ownerPlaceholder")}
          value={values.owner}
          onChangeText={(owner) => changeValues({ owner })}
          error={describeField(fieldFailures, "owner")}
          style={styles.field}
        />
        <DateField
          label={t("actions.form.dueDate")}
          value={values.dueDate}
          onChange={(dueDate) => changeValues({ dueDate })}
          error={describeField(fieldFailures, "dueDate")}
          style={styles.field}
        />
      </Row>
      <TextField
        label={t("actions.form.description")}
        placeholder={t("actions.form.descriptionPlaceholder")}
        multiline
        counterLimit={MAX_TEXT_LENGTH}
        value={values.description}
        onChangeText={(description) => changeValues({ description })}
        error={describeField(fieldFailures, "description")}
        style={styles.growing}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH },
});
