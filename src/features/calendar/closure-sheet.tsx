import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { validateClosure } from "@/domain/calendar";
import type { Machine } from "@/domain/machine";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { useDraft } from "@/features/forms/use-draft";
import { useValidation } from "@/features/forms/use-validation";
import { ALL_MACHINES, listMachineOptions, toMachineId } from "@/features/machines/machine-options";
import { LabelledProgress } from "@/features/setup/labelled-progress";
import { SheetButtons } from "@/features/setup/sheet-buttons";
import { addClosure, type ClosureInput } from "@/store/closure-commands";
import { useAppState, useAppStore } from "@/store/store-hooks";
import { DateField } from "@/ui/date-field";
import { Notice } from "@/ui/notice";
import { SelectField } from "@/ui/select-field";
import { Sheet } from "@/ui/sheet";
import { Row } from "@/ui/stack";
import { TextField } from "@/ui/text-field";
import { useSubmit } from "@/ui/use-submit";

import { listDistinctShiftNames } from "./calendar-days";

/** The option value that stands for a `shiftName` of `null`. A shift's name is never empty. */
const WHOLE_DAY = "";
const PAIRED_FIELD_STYLE = { flexGrow: 1, flexBasis: 200 };

interface ClosureSheetProps {
  readonly initialClosure: ClosureInput;
  readonly machines: readonly Machine[];
  readonly onSaved: (firstDay: string) => void;
  readonly onClose: () => void;
}

export function ClosureSheet({
  initialClosure,
  machines,
  onSaved,
  onClose,
}: ClosureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { describeField } = useFailureText();
  const store = useAppStore();
  const shifts = useAppState((state) => state.shifts);
  const { failureMessage, reportResult } = useCommandFeedback();
  const { draft, updateDraft, isDirty } = useDraft(initialClosure);
  const { visibleFailures, checkValidity } = useValidation(validateClosure(draft));
  const [progressRatio, setProgressRatio] = useState(0);
  const shiftOptions = [
    { value: WHOLE_DAY, label: t("calendar.closure.wholeDay") },
    ...listDistinctShiftNames(shifts, draft.machineId).map((name) => ({
      value: name,
      label: name,
    })),
  ];

  const { submit, isSubmitting } = useSubmit(async () => {
    if (!checkValidity()) return;
    const result = await addClosure(store, draft, setProgressRatio);
    if (reportResult(result, t("calendar.closure.saved"))) onSaved(draft.firstDay);
  });

  function changeFirstDay(firstDay: string): void {
    const isSingleDay = draft.firstDay === draft.lastDay;
    updateDraft({ firstDay, lastDay: isSingleDay ? firstDay : draft.lastDay });
  }

  function changeMachine(machineId: string | null): void {
    const shiftName = listDistinctShiftNames(shifts, machineId).find(
      (name) => name === draft.shiftName,
    );
    updateDraft({ machineId, shiftName: shiftName ?? null });
  }

  return (
    <Sheet
      isOpen
      isDirty={isDirty}
      onClose={onClose}
      title={t("common.noProductionPlanned")}
      subtitle={t("calendar.closure.hint")}
      header={
        isSubmitting ? (
          <LabelledProgress label={t("calendar.progress")} ratio={progressRatio} />
        ) : (
          failureMessage && <Notice tone="danger" message={failureMessage} />
        )
      }
      footer={
        <SheetButtons confirmLabel={t("common.save")} isBusy={isSubmitting} onConfirm={submit} />
      }
    >
      <Row gap="lg" align="flex-start" isWrapping>
        <DateField
          label={t("common.firstDay")}
          value={draft.firstDay}
          onChange={changeFirstDay}
          error={describeField(visibleFailures, "firstDay")}
          style={PAIRED_FIELD_STYLE}
        />
        <DateField
          label={t("common.lastDay")}
          value={draft.lastDay}
          onChange={(lastDay) => updateDraft({ lastDay })}
          error={describeField(visibleFailures, "lastDay")}
          style={PAIRED_FIELD_STYLE}
        />
      </Row>
      <Row gap="lg" align="flex-start" isWrapping>
        <SelectField
          label={t("common.machine")}
          options={listMachineOptions(machines, t)}
          value={draft.machineId ?? ALL_MACHINES}
          onChange={(value) => changeMachine(toMachineId(value))}
          style={PAIRED_FIELD_STYLE}
        />
        <SelectField
          label={t("common.shift")}
          options={shiftOptions}
          value={draft.shiftName ?? WHOLE_DAY}
          onChange={(value) => updateDraft({ shiftName: value === WHOLE_DAY ? null : value })}
          style={PAIRED_FIELD_STYLE}
        />
      </Row>
      <TextField
        label={t("calendar.closure.note")}
        placeholder={t("calendar.closure.notePlaceholder")}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        error={describeField(visibleFailures, "note")}
      />
    </Sheet>
  );
}
