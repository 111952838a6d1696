import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { validateBreakdownDetails } from "@/domain/breakdown";
import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import type { Failure } from "@/domain/failure";
import type { LossReason, Machine } from "@/domain/machine";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { saveBreakdown } from "@/store/breakdown-commands";
import { type BreakdownFormSource, readBreakdownPreview } from "@/store/breakdown-form-reads";
import { useAppStore, useNowMs } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Screen } from "@/ui/screen";
import { ScrollPane } from "@/ui/scroll-pane";
import { useToast } from "@/ui/toast";
import { TwoPane } from "@/ui/two-pane";
import { useDiscardGuard } from "@/ui/use-discard-guard";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { BreakdownFailureNotice } from "./breakdown-failure-notice";
import {
  createEmptyValues,
  createStoredValues,
  getSpan,
  getStartMs,
  parseBreakdownForm,
} from "./breakdown-form";
import { CommentCard } from "./comment-card";
import { PhotosCard } from "./photos-card";
import { PreviewCard } from "./preview-card";
import { ReasonCard } from "./reason-card";
import { useLatestValue } from "./use-latest-value";
import { usePhotoPicking } from "./use-photo-picking";
import { useSameStopQuestion } from "./use-same-stop-question";
import { WhenCard } from "./when-card";

interface BreakdownEditorProps {
  readonly machine: Machine;
  readonly reasons: readonly LossReason[];
  /** The form takes its values from the first `source` only. */
  readonly source: BreakdownFormSource;
  readonly onSaved: () => void;
}

export function BreakdownEditor(props: BreakdownEditorProps): ReactElement {
  const { machine, reasons, source, onSaved } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { describeFailure, describeField } = useFailureText();
  const { isPhone, pageMargin } = useLayout();
  const store = useAppStore();
  const nowMs = useNowMs();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const runWithSameStopQuestion = useSameStopQuestion();

  const [savedValues] = useState(() =>
    source.stored === undefined
      ? createEmptyValues(store.services.crypto.createId(), machine.id, nowMs)
      : createStoredValues(source.stored, nowMs),
  );
  const [values, setValues] = useState(source.draft ?? savedValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveFailure, setSaveFailure] = useState<Failure>();
  const leave = useDiscardGuard(JSON.stringify(values) !== JSON.stringify(savedValues));
  const picking = usePhotoPicking(values, (getNext) =>
    setValues((current) => ({ ...current, photos: getNext(current.photos) })),
  );
  const preview = useLatestValue(useQuery(readBreakdownPreview, getSpan(values), nowMs));
  const parsed = parseBreakdownForm(values);

  function changeValues(changes: Partial<BreakdownFormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
    setSaveFailure(undefined);
  }

  const { submit, isSubmitting } = useSubmit(async () => {
    setHasSubmitted(true);
    if (!parsed.ok) {
      playHaptic("error");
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

  const failures = hasSubmitted && !parsed.ok ? parsed.failure : validateBreakdownDetails(values);
  const spanFailure = preview?.status === "refused" ? preview.failure : undefined;
  const isSpanFailureShown = spanFailure !== undefined && spanFailure.code !== saveFailure?.code;

  function describeRequiredField(field: string, requiredText: string): string | undefined {
    const failure = failures.find((candidate) => candidate.field === field);
    if (failure === undefined) return undefined;
    return failure.code === "required" ? requiredText : describeFailure(failure);
  }

  return (
    <Screen
      title={t(values.isNew ? "breakdowns.breakdown" : "breakdowns.form.editTitle")}
      subtitle={`${machine.name} · ${formatDay(getStartMs(values))}`}
      leading="close"
      body="list"
      actions={
        <Button
          label={t("common.save")}
          icon={Tick02Icon}
          variant="filled"
          size="large"
          isExpanded={isPhone}
          isBusy={isSubmitting}
          isDisabled={picking.isPicking}
          onPress={submit}
        />
      }
    >
      {saveFailure !== undefined && (
        <BreakdownFailureNotice
          machineId={machine.id}
          failure={saveFailure}
          title={t("breakdowns.form.notSaved")}
        />
      )}
      <ScrollPane contentStyle={{ paddingBottom: pageMargin }}>
        <TwoPane
          start={
            <>
              <WhenCard
                values={values}
                onChange={changeValues}
                durationError={describeRequiredField(
                  "durationMin",
                  t("breakdowns.form.durationRequired"),
                )}
                notice={
                  isSpanFailureShown ? (
                    <BreakdownFailureNotice machineId={machine.id} failure={spanFailure} />
                  ) : undefined
                }
              />
              <ReasonCard
                reasons={reasons}
                frequentReasonIds={source.frequentReasonIds}
                reasonId={values.reasonId}
                error={describeRequiredField("reasonId", t("breakdowns.form.reasonRequired"))}
                onChange={(reasonId) => changeValues({ reasonId })}
              />
              <PreviewCard preview={preview} />
            </>
          }
          end={
            <>
              <CommentCard
                values={values}
                onChange={changeValues}
                commentError={describeField(failures, "comment")}
              />
              <PhotosCard photos={values.photos} picking={picking} />
            </>
          }
        />
      </ScrollPane>
    </Screen>
  );
}
