import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { deleteAction, reopenAction, saveAction } from "@/store/action-commands";
import { useAppStore, useNowMs } from "@/store/store-hooks";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useSubmit } from "@/ui/use-submit";

import {
  type ActionDraft,
  type ActionFormValues,
  isDraftDirty,
  parseActionForm,
} from "./action-form-values";

/** The screen holds the draft, so that it survives a rotation that replaces the form. */
export interface DraftProps {
  readonly draft: ActionDraft | null;
  readonly onDraftChange: (draft: ActionDraft | null) => void;
}

interface ActionFormOptions extends DraftProps {
  readonly savedValues: ActionFormValues;
  readonly isNew: boolean;
  readonly onSaved?: () => void;
  readonly onDeleted?: () => void;
}

export interface ActionForm {
  readonly values: ActionFormValues;
  readonly savedValues: ActionFormValues;
  readonly isNew: boolean;
  readonly isDirty: boolean;
  readonly isSaving: boolean;
  /** Empty until a save was refused, and current with every edit from then on. */
  readonly fieldFailures: readonly Failure[];
  /** Why the latest save, reopening or deletion failed. */
  readonly commandFailure: Failure | undefined;
  readonly changeValues: (changes: ActionDraft) => void;
  readonly discardDraft: () => void;
  readonly requestSave: () => void;
  readonly requestReopen: () => void;
  readonly requestDelete: () => void;
}

export function useActionForm(options: ActionFormOptions): ActionForm {
  const { savedValues, isNew, draft, onDraftChange, onSaved, onDeleted } = options;
  const { t } = useTranslation();
  const store = useAppStore();
  const nowMs = useNowMs();
  const showToast = useToast();
  const confirm = useConfirm();
  const [areFailuresVisible, setAreFailuresVisible] = useState(false);
  const { failure: commandFailure, clearFailure, reportResult } = useCommandFeedback();
  const values = { ...savedValues, ...draft };
  const parsed = parseActionForm(values, savedValues, nowMs);

  function discardDraft(): void {
    setAreFailuresVisible(false);
    clearFailure();
    onDraftChange(null);
  }

  async function handleSave(): Promise<void> {
    if (!parsed.ok) {
      setAreFailuresVisible(true);
      showToast(t("common.checkFields"), "danger");
      return;
    }
    const result = await saveAction(store, parsed.value, { isNew });
    reportResult(result, t("actions.form.saved"));
    if (!result.ok) return;
    // The form of a new action keeps its values while its screen closes.
    if (!isNew) discardDraft();
    onSaved?.();
  }

  async function handleReopen(): Promise<void> {
    const result = await reopenAction(store, savedValues);
    reportResult(result, t("actions.reopening.done"));
    if (!result.ok) return;
    onDraftChange(draft && { ...draft, status: "in_progress", doneDateTime: null });
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("actions.deletion.title"),
      message: t("actions.deletion.message", { title: savedValues.title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteAction(store, savedValues);
    reportResult(result, t("actions.deletion.done"));
    if (!result.ok) return;
    discardDraft();
    onDeleted?.();
  }

  const saving = useSubmit(handleSave);
  const reopening = useSubmit(handleReopen);
  const deletion = useSubmit(handleDelete);

  return {
    values,
    savedValues,
    isNew,
    isDirty: isDraftDirty(savedValues, draft),
    isSaving: saving.isSubmitting,
    fieldFailures: areFailuresVisible && !parsed.ok ? parsed.failure : [],
    commandFailure,
    changeValues: (changes) => onDraftChange({ ...draft, ...changes }),
    discardDraft,
    requestSave: saving.submit,
    requestReopen: reopening.submit,
    requestDelete: deletion.submit,
  };
}
