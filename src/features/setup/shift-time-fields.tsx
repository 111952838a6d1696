import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftPattern } from "@/domain/schedule";
import { useFormat } from "@/i18n/use-format";
import { Field } from "@/ui/field";
import { Row } from "@/ui/stack";
import { TimeField } from "@/ui/time-field";

import { describeShiftLength } from "./shift-display";

type ShiftTimes = Pick<ShiftPattern, "start" | "end">;

interface ShiftTimeFieldsProps {
  readonly times: ShiftTimes;
  readonly onChange: (changes: Partial<ShiftTimes>) => void;
  readonly error: string | undefined;
}

export function ShiftTimeFields({ times, onChange, error }: ShiftTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Field
      isLabelHidden
      label={t("common.shift")}
      hint={describeShiftLength(times, t, format)}
      error={error}
    >
      <Row gap="sm">
        <TimeField
          label={t("setup.shifts.start")}
          value={times.start}
          onChange={(start) => onChange({ start })}
          style={{ flex: 1 }}
        />
        <TimeField
          label={t("setup.shifts.end")}
          value={times.end}
          onChange={(end) => onChange({ end })}
          style={{ flex: 1 }}
        />
      </Row>
    </Field>
  );
}
