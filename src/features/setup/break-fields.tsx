import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_BREAK_COUNT } from "@/domain/limits";
import type { ShiftPattern } from "@/domain/schedule";
import { Button } from "@/ui/button";
import { Field } from "@/ui/field";
import { IconButton } from "@/ui/icon-button";
import { Column, Row } from "@/ui/stack";
import { TimeField } from "@/ui/time-field";

import { appendBreak } from "./shift-drafts";

type Breaks = ShiftPattern["breaks"];

interface BreakFieldsProps {
  readonly shift: ShiftPattern;
  readonly onChange: (breaks: Breaks) => void;
  readonly error: string | undefined;
}

export function BreakFields({ shift, onChange, error }: BreakFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { breaks } = shift;

  function updateBreak(changedIndex: number, changes: Partial<Breaks[number]>): void {
    onChange(
      breaks.map((item, index) => (index === changedIndex ? { ...item, ...changes } : item)),
    );
  }

  return (
    <Field label={t("setup.shifts.breaks")} hint={t("setup.shifts.breaksHint")} error={error}>
      <Column gap="sm">
        {breaks.map((shiftBreak, index) => (
          <Row key={index} gap="sm">
            <TimeField
              isLabelHidden
              label={t("setup.shifts.breakStart", { number: index + 1 })}
              value={shiftBreak.start}
              onChange={(start) => updateBreak(index, { start })}
              style={{ flex: 1 }}
            />
            <TimeField
              isLabelHidden
              label={t("setup.shifts.breakEnd", { number: index + 1 })}
              value={shiftBreak.end}
              onChange={(end) => updateBreak(index, { end })}
              style={{ flex: 1 }}
            />
            <IconButton
              icon={Delete02Icon}
              label={t("setup.shifts.removeBreak", { number: index + 1 })}
              onPress={() => onChange(breaks.filter((item) => item !== shiftBreak))}
            />
          </Row>
        ))}
        {breaks.length < MAX_BREAK_COUNT && (
          <Button
            icon={Add01Icon}
            label={t("setup.shifts.addBreak")}
            onPress={() => onChange(appendBreak(shift).breaks)}
          />
        )}
      </Column>
    </Field>
  );
}
