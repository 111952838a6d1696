import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DayRange } from "@/domain/day-index";
import { ALL_MACHINES, toMachineId } from "@/features/machines/machine-options";
import { useAppState } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Chip } from "@/ui/chip";
import { DateField } from "@/ui/date-field";
import { Field } from "@/ui/field";
import { SelectField } from "@/ui/select-field";
import { Column, Row } from "@/ui/stack";

import { RANGE_PRESETS, type RangePreset } from "./export-range";

export interface ExportSelection {
  readonly machineId: string | null;
  readonly period: RangePreset | DayRange;
}

interface ExportFormProps {
  readonly selection: ExportSelection;
  /** The days that `selection.period` stands for. */
  readonly range: DayRange;
  readonly rangeError: string | undefined;
  readonly isDisabled: boolean;
  readonly onChange: (selection: ExportSelection) => void;
}

export function ExportForm({
  selection,
  range,
  rangeError,
  isDisabled,
  onChange,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const machines = useAppState((state) => state.machines);
  const machineOptions = [
    { value: ALL_MACHINES, label: t("common.allMachines") },
    ...machines.map(({ id, name, archived }) => ({
      value: id,
      label: archived ? t("export.archivedMachine", { name }) : name,
    })),
  ];
  const DateFields = isPhone ? Column : Row;
  const dateFieldStyle = isPhone ? undefined : { flex: 1 };

  return (
    <Card title={t("export.selection")}>
      <SelectField
        label={t("common.machine")}
        options={machineOptions}
        value={selection.machineId ?? ALL_MACHINES}
        isDisabled={isDisabled}
        onChange={(value) => onChange({ ...selection, machineId: toMachineId(value) })}
      />
      <Field label={t("common.period")}>
        <Row gap="sm" isWrapping>
          {RANGE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`export.presets.${preset}`)}
              isSelected={selection.period === preset}
              isDisabled={isDisabled}
              onPress={() => onChange({ ...selection, period: preset })}
            />
          ))}
        </Row>
      </Field>
      <DateFields gap="lg" align="stretch">
        <DateField
          label={t("common.firstDay")}
          value={range.firstDay}
          isDisabled={isDisabled}
          style={dateFieldStyle}
          onChange={(firstDay) => onChange({ ...selection, period: { ...range, firstDay } })}
        />
        <DateField
          label={t("common.lastDay")}
          value={range.lastDay}
          error={rangeError}
          isDisabled={isDisabled}
          style={dateFieldStyle}
          onChange={(lastDay) => onChange({ ...selection, period: { ...range, lastDay } })}
        />
      </DateFields>
    </Card>
  );
}
