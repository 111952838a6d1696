import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LossReason, Machine } from "@/domain/machine";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { type BreakdownFormSource, readBreakdownPreview } from "@/store/breakdown-form-reads";
import { useNowMs } from "@/store/store-hooks";
import { useLatestValue } from "@/store/use-latest-value";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Screen } from "@/ui/screen";
import { ScrollPane } from "@/ui/scroll-pane";
import { TwoPane } from "@/ui/two-pane";

import { BreakdownFailureNotice } from "./breakdown-failure-notice";
import { getSpan, getStartMs } from "./breakdown-form";
import { CommentCard } from "./comment-card";
import { PhotosCard } from "./photos-card";
import { PreviewCard } from "./preview-card";
import { ReasonCard } from "./reason-card";
import { useBreakdownForm } from "./use-breakdown-form";
import { WhenCard } from "./when-card";

interface BreakdownEditorProps {
  readonly machine: Machine;
  readonly reasons: readonly LossReason[];
  readonly source: BreakdownFormSource;
  readonly onSaved: () => void;
}

export function BreakdownEditor(props: BreakdownEditorProps): ReactElement {
  const { machine, reasons, source, onSaved } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { describeFailure, describeField } = useFailureText();
  const { isPhone, hasTwoPanes, pageMargin } = useLayout();
  const nowMs = useNowMs();
  const { values, changeValues, fieldFailures, saveFailure, picking, save, isSaving } =
    useBreakdownForm(machine.id, source, onSaved);
  const preview = useLatestValue(useQuery(readBreakdownPreview, getSpan(values), nowMs));
  const spanFailure = preview?.status === "refused" ? preview.failure : undefined;
  const limitFailure = preview?.status === "allocated" ? preview.limitFailure : null;
  // React Compiler skips a component whose ternary test compares two optional chains.
  const isSpanFailureInNotice = spanFailure?.code === saveFailure?.code;
  const isLimitFailureInNotice = limitFailure?.code === saveFailure?.code;

  function describeRequiredField(field: string, requiredText: string): string | undefined {
    const failure = fieldFailures.find((candidate) => candidate.field === field);
    if (failure === undefined) return undefined;
    return failure.code === "required" ? requiredText : describeFailure(failure);
  }

  const stopCards = (
    <>
      <WhenCard
        values={values}
        onChange={changeValues}
        durationError={describeRequiredField("durationMin", t("breakdowns.form.durationRequired"))}
        spanFailure={isSpanFailureInNotice ? undefined : spanFailure}
      />
      <ReasonCard
        reasons={reasons}
        frequentReasonIds={source.frequentReasonIds}
        reasonId={values.reasonId}
        error={describeRequiredField("reasonId", t("breakdowns.form.reasonRequired"))}
        onChange={(reasonId) => changeValues({ reasonId })}
      />
      <PreviewCard
        machineId={machine.id}
        preview={preview}
        limitFailure={isLimitFailureInNotice ? null : limitFailure}
      />
    </>
  );
  const reportCards = (
    <>
      <CommentCard
        values={values}
        onChange={changeValues}
        commentError={describeField(fieldFailures, "comment")}
      />
      <PhotosCard photos={values.photos} picking={picking} />
    </>
  );

  return (
    <Screen
      title={t(values.isNew ? "common.breakdown" : "breakdowns.form.editTitle")}
      subtitle={`${machine.name} · ${formatDay(getStartMs(values))}`}
      leading="close"
      body={hasTwoPanes ? "fixed" : "list"}
      actions={
        <Button
          label={t("common.save")}
          icon={Tick02Icon}
          variant="filled"
          size="large"
          isExpanded={isPhone}
          isBusy={isSaving}
          isDisabled={picking.isPicking}
          onPress={save}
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
      {hasTwoPanes ? (
        <TwoPane
          start={<ScrollPane>{stopCards}</ScrollPane>}
          end={<ScrollPane>{reportCards}</ScrollPane>}
        />
      ) : (
        <ScrollPane contentStyle={{ paddingBottom: pageMargin }}>
          {stopCards}
          {reportCards}
        </ScrollPane>
      )}
    </Screen>
  );
}
