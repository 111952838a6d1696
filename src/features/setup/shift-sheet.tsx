import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { removeById } from "@/domain/collection";
import { ALL_WEEKDAYS } from "@/domain/machine";
import { validateShift } from "@/domain/machine-setup";
import type { ShiftPattern } from "@/domain/schedule";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useDraft } from "@/features/forms/use-draft";
import { useValidation } from "@/features/forms/use-validation";
import { useFormat } from "@/i18n/use-format";
import { Chip } from "@/ui/chip";
import { Field } from "@/ui/field";
import { Sheet } from "@/ui/sheet";
import { Row } from "@/ui/stack";
import { TextField } from "@/ui/text-field";

import { BreakFields } from "./break-fields";
import { SheetButtons } from "./sheet-buttons";
import { toggleWeekday } from "./shift-drafts";
import { ShiftTimeFields } from "./shift-time-fields";

interface ShiftSheetProps {
  readonly shift: ShiftPattern;
  /** The form's shifts, which include `shift` unless it is new. */
  readonly shifts: readonly ShiftPattern[];
  readonly onApply: (shift: ShiftPattern) => void;
  readonly onDelete: () => void;
  readonly onClose: () => void;
}

export function ShiftSheet({
  shift,
  shifts,
  onApply,
  onDelete,
  onClose,
}: ShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayName } = useFormat();
  const { describeField } = useFailureText();
  const { draft, updateDraft, isDirty } = useDraft(shift);
  const failures = validateShift(draft, removeById(shifts, shift.id));
  const { visibleFailures, checkValidity } = useValidation(failures);
  const isNew = !shifts.includes(shift);

  function applyIfValid(): void {
    if (checkValidity()) onApply(draft);
  }

  return (
    <Sheet
      isOpen
      isDirty={isDirty}
      onClose={onClose}
      title={t(isNew ? "setup.shifts.add" : "setup.shifts.edit")}
      footer={
        <SheetButtons
          confirmLabel={t("common.done")}
          onConfirm={applyIfValid}
          onDelete={isNew ? undefined : onDelete}
        />
      }
    >
      <TextField
        label={t("setup.name")}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        error={describeField(visibleFailures, "name")}
      />
      <ShiftTimeFields
        times={draft}
        onChange={updateDraft}
        error={describeField(visibleFailures, "end")}
      />
      <Field label={t("setup.shifts.weekdays")} error={describeField(visibleFailures, "weekdays")}>
        <Row gap="sm" isWrapping>
          {ALL_WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekdayName(weekday)}
              isSelected={draft.weekdays.includes(weekday)}
              onPress={() => updateDraft({ weekdays: toggleWeekday(draft.weekdays, weekday) })}
            />
          ))}
        </Row>
      </Field>
      <BreakFields
        shift={draft}
        onChange={(breaks) => updateDraft({ breaks })}
        error={describeField(visibleFailures, "breaks")}
      />
    </Sheet>
  );
}
