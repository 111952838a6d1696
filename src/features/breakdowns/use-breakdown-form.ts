import { useState } from "react";
import { useTranslation } from "react-i18next";

import { validateBreakdownDetails } from "@/domain/breakdown";
import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import type { Failure } from "@/domain/failure";
import { saveBreakdown } from "@/store/breakdown-commands";
import type { BreakdownFormSource } from "@/store/breakdown-form-reads";
import { useAppStore, useNowMs } from "@/store/store-hooks";
import { useToast } from "@/ui/toast";
import { useDiscardGuard } from "@/ui/use-discard-guard";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { createEmptyValues, createStoredValues, parseBreakdownForm } from "./breakdown-form";
import { type PhotoPicking, usePhotoPicking } from "./use-photo-picking";
import { useSameStopQuestion } from "./use-same-stop-question";

interface BreakdownForm {
  readonly values: BreakdownFormValues;
  readonly changeValues: (changes: Partial<BreakdownFormValues>) => void;
  /** Missing input is a failure only after the first attempt to save. */
  readonly fieldFailures: readonly Failure[];
  /** Why the store refused the latest save. */
  readonly saveFailure: Failure | undefined;
  readonly picking: PhotoPicking;
  readonly save: () => void;
  readonly isSaving: boolean;
}

/** The values come from the first `source` only. */
export function useBreakdownForm(
  machineId: string,
  source: BreakdownFormSource,
  onSaved: () => void,
): BreakdownForm {
  const { t } = useTranslation();
  const store = useAppStore();
  const nowMs = useNowMs();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const runWithSameStopQuestion = useSameStopQuestion();

  const [unchangedValues] = useState(() =>
    source.stored === undefined
      ? createEmptyValues(store.services.crypto.createId(), machineId, nowMs)
      : createStoredValues(source.stored, nowMs),
  );
  const [values, setValues] = useState(source.draft ?? unchangedValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveFailure, setSaveFailure] = useState<Failure>();
  const leave = useDiscardGuard(JSON.stringify(values) !== JSON.stringify(unchangedValues));
  const picking = usePhotoPicking(values, (getNext) =>
    setValues((current) => ({ ...current, photos: getNext(current.photos) })),
  );
  const parsed = parseBreakdownForm(values);

  function changeValues(changes: Partial<BreakdownFormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
    setSaveFailure(undefined);
  }

  const { submit: save, isSubmitting: isSaving } = useSubmit(async () => {
    setHasSubmitted(true);
    if (!parsed.ok) {
      // The field with the error may be scrolled out of view.
      showToast(t("common.checkFields"), "danger");
      return;
    }
    const result = await runWithSameStopQuestion((options) =>
      saveBreakdown(store, parsed.value, { ...options, isNew: values.isNew }),
    );
    if (result === null) return;
    if (!result.ok) {
      setSaveFailure(result.failure);
      playHaptic("error");
      return;
    }
    showToast(t("breakdowns.form.saved"));
    leave(onSaved);
  });

  const fieldFailures =
    hasSubmitted && !parsed.ok ? parsed.failure : validateBreakdownDetails(values);
  return { values, changeValues, fieldFailures, saveFailure, picking, save, isSaving };
}
