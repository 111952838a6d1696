import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_CORRECTION_DAY_COUNT } from "@/domain/limits";
import { addDays, toLocalDay } from "@/domain/time";
import { useFormat } from "@/i18n/use-format";
import type { CorrectionOptions, CycleCorrection } from "@/store/cycle-correction";
import { useAppState, useMachineState } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { DateField } from "@/ui/date-field";
import { Dialog } from "@/ui/dialog";
import { SegmentedControl } from "@/ui/segmented-control";
import { Text } from "@/ui/text";
import { useSubmit } from "@/ui/use-submit";

import { CorrectionFigures } from "./correction-figures";
import { LabelledProgress } from "./labelled-progress";
import { useCorrectionPreview } from "./use-correction-preview";

const SCOPES = ["fromNow", "fromDate"] as const;

interface CorrectionDialogProps {
  readonly change: Omit<CycleCorrection, "firstDay">;
  readonly previousCycleSec: number;
  /** Runs the save command. The caller closes the dialog and reports the result. */
  readonly onSave: (options: CorrectionOptions) => Promise<void>;
  readonly onClose: () => void;
}

/** Asks whether a changed cycle time applies from now on or also to captured intervals. */
export function CorrectionDialog({
  change,
  previousCycleSec,
  onSave,
  onClose,
}: CorrectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const today = useAppState(({ nowMs }) => toLocalDay(nowMs));
  const machineState = useMachineState(change.machineId);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>("fromNow");
  const [firstDay, setFirstDay] = useState(machineState?.productionDay ?? today);
  const [progressRatio, setProgressRatio] = useState(0);
  const correctFromDay = scope === "fromDate" ? firstDay : undefined;
  const preview = useCorrectionPreview(change, correctFromDay);
  const { submit, isSubmitting } = useSubmit(() =>
    onSave({ correctFromDay, onProgress: setProgressRatio }),
  );
  const hasProducts = (machineState?.products.length ?? 0) > 0;

  function closeUnlessSaving(): void {
    if (!isSubmitting) onClose();
  }

  return (
    <Dialog
      isOpen
      onClose={closeUnlessSaving}
      title={t("products.correction.title", {
        previous: formatNumber(previousCycleSec, 3),
        next: formatNumber(change.idealCycleSec, 3),
      })}
      actions={
        <>
          <Button
            isExpanded
            label={t("common.cancel")}
            isDisabled={isSubmitting}
            onPress={onClose}
          />
          <Button
            isExpanded
            variant="filled"
            label={t("common.save")}
            isBusy={isSubmitting}
            isDisabled={correctFromDay !== undefined && preview.result?.ok !== true}
            onPress={submit}
          />
        </>
      }
    >
      {isSubmitting ? (
        <LabelledProgress label={t("products.correction.saving")} ratio={progressRatio} />
      ) : (
        <>
          <SegmentedControl
            label={t("products.correction.scope")}
            options={SCOPES.map((value) => ({ value, label: t(`products.correction.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
          <Text tone="secondary">{t(`products.correction.${scope}Hint`)}</Text>
          {scope === "fromDate" && (
            <>
              <DateField
                label={t("common.firstDay")}
                value={firstDay}
                minDay={addDays(today, 1 - MAX_CORRECTION_DAY_COUNT)}
                maxDay={today}
                onChange={setFirstDay}
                hint={
                  hasProducts && change.productId === undefined
                    ? t("products.correction.withoutProductHint")
                    : undefined
                }
              />
              <CorrectionFigures preview={preview} />
            </>
          )}
        </>
      )}
    </Dialog>
  );
}
