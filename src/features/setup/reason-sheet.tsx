import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { removeById } from "@/domain/collection";
import { LOSS_CATEGORIES } from "@/domain/machine";
import { type ReasonSetup, validateReason } from "@/domain/machine-setup";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useDraft } from "@/features/forms/use-draft";
import { useValidation } from "@/features/forms/use-validation";
import { SelectField } from "@/ui/select-field";
import { Sheet } from "@/ui/sheet";
import { TextField } from "@/ui/text-field";

import { ColourField } from "./colour-field";
import { SheetButtons } from "./sheet-buttons";

interface ReasonSheetProps {
  readonly reason: ReasonSetup;
  /** The form's reasons, which include `reason` unless it is new. */
  readonly reasons: readonly ReasonSetup[];
  /** Whether history or an action refers to the reason. */
  readonly isUsed: boolean;
  readonly onApply: (reason: ReasonSetup) => void;
  readonly onDelete: () => void;
  readonly onClose: () => void;
}

export function ReasonSheet({
  reason,
  reasons,
  isUsed,
  onApply,
  onDelete,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { describeField } = useFailureText();
  const { draft, updateDraft, isDirty } = useDraft(reason);
  const failures = validateReason(draft, removeById(reasons, reason.id));
  const { visibleFailures, checkValidity } = useValidation(failures);
  const isNew = !reasons.includes(reason);
  const categoryHint = t(`setup.reasons.categoryHint.${draft.category}`);

  function applyIfValid(active: boolean): void {
    if (checkValidity()) onApply({ ...draft, active });
  }

  return (
    <Sheet
      isOpen
      isDirty={isDirty}
      onClose={onClose}
      title={t(isNew ? "setup.reasons.add" : "setup.reasons.edit")}
      subtitle={reason.active ? undefined : t("common.inactive")}
      footer={
        <SheetButtons
          confirmLabel={t("common.done")}
          onConfirm={() => applyIfValid(reason.active)}
          onDelete={reason.active && !isNew ? onDelete : undefined}
          onReactivate={reason.active ? undefined : () => applyIfValid(true)}
        />
      }
    >
      <TextField
        label={t("setup.name")}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        error={describeField(visibleFailures, "name")}
      />
      <SelectField
        label={t("setup.reasons.category")}
        options={LOSS_CATEGORIES.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={draft.category}
        onChange={(category) => updateDraft({ category })}
        isDisabled={isUsed}
        hint={isUsed ? t("setup.reasons.categoryLocked") : categoryHint}
      />
      <ColourField value={draft.colour} onChange={(colour) => updateDraft({ colour })} />
    </Sheet>
  );
}
