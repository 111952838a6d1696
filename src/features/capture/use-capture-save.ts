import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { CaptureEntry } from "@/domain/capture";
import type { Interval } from "@/domain/day-record";
import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { saveCapture } from "@/store/capture-commands";
import { useAppStore } from "@/store/store-hooks";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { type CaptureDraft, toCaptureEntry } from "./capture-draft";
import type { CapturePreview } from "./capture-preview";
import { getIntervalLabel } from "./interval-label";

interface CaptureSaveOptions {
  readonly interval: Interval;
  readonly draft: CaptureDraft;
  readonly preview: CapturePreview;
  /** Called when the piece counts need the operator's attention. */
  readonly onPiecesRejected: () => void;
}

interface CaptureSave {
  readonly save: (onSaved: () => void) => void;
  readonly isSaving: boolean;
  /** The failures of the draft, and that of the last save until the draft changes. */
  readonly failures: readonly Failure[];
}

export function useCaptureSave(options: CaptureSaveOptions): CaptureSave {
  const { interval, draft, preview, onPiecesRejected } = options;
  const { t } = useTranslation();
  const format = useFormat();
  const { describeFailure } = useFailureText();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const [rejection, setRejection] = useState<{ draft: CaptureDraft; failure: Failure }>();

  function rejectSave(failure: Failure): void {
    playHaptic("error");
    setRejection({ draft, failure });
    if (failure.field === "goodPcs" || failure.field === "scrapPcs") onPiecesRejected();
  }

  function confirmPieceCount(entry: CaptureEntry, failure: Failure): Promise<boolean> {
    playHaptic("warning");
    return confirm({
      title: t("capture.pieces.confirmTitle"),
      message: t("capture.pieces.confirmMessage", {
        limit: describeFailure(failure),
        pieces: format.formatInteger(entry.goodPcs + entry.scrapPcs),
      }),
      confirmLabel: t("capture.pieces.confirm"),
      cancelLabel: t("capture.pieces.correct"),
    });
  }

  function getSavedMessage(): string {
    const label = getIntervalLabel(interval, format, t).text;
    if (draft.isPlannedOff) return t("capture.savedPlannedOff", { interval: label });
    return t("capture.saved", { interval: label, oee: format.formatPercent(preview.figures.oee) });
  }

  const { submit, isSubmitting } = useSubmit(async (onSaved: () => void) => {
    const [draftFailure] = preview.failures;
    if (draftFailure !== undefined) return rejectSave(draftFailure);
    if (!draft.isPlannedOff && draft.goodPcs === undefined) {
      return rejectSave({ code: "required", field: "goodPcs" });
    }
    const entry = toCaptureEntry(draft);
    let result = await saveCapture(store, interval, entry);
    if (!result.ok && result.failure.code === "pieceCountUnconfirmed") {
      if (!(await confirmPieceCount(entry, result.failure))) return onPiecesRejected();
      result = await saveCapture(store, interval, entry, { isPieceCountConfirmed: true });
    }
    if (!result.ok) return rejectSave(result.failure);
    showToast(getSavedMessage());
    onSaved();
  });

  const saveFailures = rejection?.draft === draft ? [rejection.failure] : [];
  return { save: submit, isSaving: isSubmitting, failures: [...preview.failures, ...saveFailures] };
}
