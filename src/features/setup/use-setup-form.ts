import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { removeById } from "@/domain/collection";
import type { Failure, Result } from "@/domain/failure";
import type { MachineSetup } from "@/domain/machine-setup";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { useDraft } from "@/features/forms/use-draft";
import { useValidation } from "@/features/forms/use-validation";
import { useAppState } from "@/store/store-hooks";
import { useDiscardGuard } from "@/ui/use-discard-guard";

import { parseSetupForm, type SetupForm } from "./setup-form";

export interface SetupFormState {
  readonly form: SetupForm;
  readonly updateForm: (changes: Partial<SetupForm>) => void;
  readonly isDirty: boolean;
  readonly failures: readonly Failure[];
  /** Why the last save, archiving or deletion did not happen. */
  readonly errorMessage: string | undefined;
  /** Returns the parsed form, or reveals its failures and returns `undefined`. */
  readonly validateForm: () => MachineSetup | undefined;
  /** Returns to the machine list after a success, and keeps the form after a failure. */
  readonly handleResult: (result: Result, successMessage: string) => void;
}

export function useSetupForm(initialForm: SetupForm): SetupFormState {
  const { t } = useTranslation();
  const { failureMessage, clearFailure, reportResult } = useCommandFeedback();
  const machines = useAppState((state) => state.machines);
  const { draft: form, updateDraft: updateForm, isDirty } = useDraft(initialForm);
  const leave = useDiscardGuard(isDirty);

  const otherNames = removeById(machines, form.id).map(({ name }) => name);
  const parsedForm = parseSetupForm(form, otherNames);
  const { visibleFailures, checkValidity } = useValidation(parsedForm.ok ? [] : parsedForm.failure);

  function validateForm(): MachineSetup | undefined {
    clearFailure();
    return checkValidity() && parsedForm.ok ? parsedForm.value : undefined;
  }

  function handleResult(result: Result, successMessage: string): void {
    if (reportResult(result, successMessage)) leave(() => router.dismissTo("/"));
  }

  return {
    form,
    updateForm,
    isDirty,
    failures: visibleFailures,
    errorMessage:
      failureMessage ?? (visibleFailures.length > 0 ? t("common.checkFields") : undefined),
    validateForm,
    handleResult,
  };
}
