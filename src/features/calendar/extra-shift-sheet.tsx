import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ExtraShift, validateExtraShift } from "@/domain/calendar";
import type { Machine } from "@/domain/machine";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { useDraft } from "@/features/forms/use-draft";
import { useValidation } from "@/features/forms/use-validation";
import { ALL_MACHINES, listMachineOptions, toMachineId } from "@/features/machines/machine-options";
import { SheetButtons } from "@/features/setup/sheet-buttons";
import { ShiftTimeFields } from "@/features/setup/shift-time-fields";
import { addExtraShift } from "@/store/extra-shift-commands";
import { useAppStore } from "@/store/store-hooks";
import { DateField } from "@/ui/date-field";
import { Notice } from "@/ui/notice";
import { SelectField } from "@/ui/select-field";
import { Sheet } from "@/ui/sheet";
import { TextField } from "@/ui/text-field";
import { useSubmit } from "@/ui/use-submit";

interface ExtraShiftSheetProps {
  readonly initialShift: ExtraShift;
  readonly machines: readonly Machine[];
  readonly onSaved: (productionDay: string) => void;
  readonly onClose: () => void;
}

export function ExtraShiftSheet({
  initialShift,
  machines,
  onSaved,
  onClose,
}: ExtraShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const { describeField } = useFailureText();
  const store = useAppStore();
  const { failure, failureMessage, clearFailure, reportResult } = useCommandFeedback();
  const { draft, updateDraft, isDirty } = useDraft(initialShift);
  const { visibleFailures, checkValidity } = useValidation(validateExtraShift(draft));
  // Only the command can find an overlap, because it depends on the stored intervals.
  const isOverlapping = failure?.code === "extraShiftOverlaps";

  const { submit, isSubmitting } = useSubmit(async () => {
    if (!checkValidity()) return;
    const result = await addExtraShift(store, draft);
    if (reportResult(result, t("calendar.extra.saved"))) onSaved(draft.productionDay);
  });

  function updateSchedule(changes: Partial<ExtraShift>): void {
    clearFailure();
    updateDraft(changes);
  }

  return (
    <Sheet
      isOpen
      isDirty={isDirty}
      onClose={onClose}
      title={t("calendar.extraShift")}
      header={
        isOverlapping
          ? undefined
          : failureMessage && <Notice tone="danger" message={failureMessage} />
      }
      footer={
        <SheetButtons confirmLabel={t("common.save")} isBusy={isSubmitting} onConfirm={submit} />
      }
    >
      <DateField
        label={t("calendar.extra.day")}
        value={draft.productionDay}
        onChange={(productionDay) => updateSchedule({ productionDay })}
        error={describeField(visibleFailures, "productionDay")}
      />
      <ShiftTimeFields
        times={draft}
        onChange={updateSchedule}
        error={isOverlapping ? failureMessage : undefined}
      />
      <SelectField
        label={t("common.machine")}
        options={listMachineOptions(machines, t)}
        value={draft.machineId ?? ALL_MACHINES}
        onChange={(value) => updateSchedule({ machineId: toMachineId(value) })}
      />
      <TextField
        label={t("setup.name")}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        error={describeField(visibleFailures, "name")}
      />
    </Sheet>
  );
}
