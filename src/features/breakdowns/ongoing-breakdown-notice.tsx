import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getElapsedMin } from "@/domain/breakdown-split";
import type { Breakdown } from "@/domain/day-record";
import type { Failure } from "@/domain/failure";
import { useFormat } from "@/i18n/use-format";
import { endBreakdown } from "@/store/breakdown-commands";
import { useAppStore, useMachineState, useNowMs } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";
import { Column, Row } from "@/ui/stack";
import { useToast } from "@/ui/toast";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { formatMoment } from "./breakdown-display";
import { BreakdownFailureNotice } from "./breakdown-failure-notice";
import { getBreakdownHref } from "./breakdown-hrefs";
import { EndTimeSheet } from "./end-time-sheet";
import { useReasonLabel } from "./use-reason-label";
import { useSameStopQuestion } from "./use-same-stop-question";

interface OngoingBreakdownNoticeProps {
  readonly machineId: string;
  /** Whether the notice links to the breakdown's detail. */
  readonly hasLink?: boolean;
}

/** Renders nothing while the machine has no ongoing breakdown. */
export function OngoingBreakdownNotice({
  machineId,
  hasLink = true,
}: OngoingBreakdownNoticeProps): ReactElement | null {
  const breakdown = useMachineState(machineId)?.ongoingBreakdown;
  if (breakdown === undefined) return null;
  return <StoppedNotice key={breakdown.id} breakdown={breakdown} hasLink={hasLink} />;
}

interface StoppedNoticeProps {
  readonly breakdown: Breakdown;
  readonly hasLink: boolean;
}

function StoppedNotice({ breakdown, hasLink }: StoppedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const nowMs = useNowMs();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const runWithSameStopQuestion = useSameStopQuestion();
  const reason = useReasonLabel(breakdown.reasonId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const { machineId } = breakdown;

  const { submit, isSubmitting } = useSubmit(async (endMs: number | undefined) => {
    setIsSheetOpen(false);
    setFailure(undefined);
    const result = await runWithSameStopQuestion((options) =>
      endBreakdown(store, machineId, { ...options, endMs }),
    );
    if (result === null) return;
    if (!result.ok) {
      setFailure(result.failure);
      playHaptic("error");
      return;
    }
    const duration = format.formatDuration(getElapsedMin(result.value, nowMs));
    showToast(t("breakdowns.ongoing.ended", { duration }));
  });

  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        title={t("breakdowns.ongoing.title", {
          duration: format.formatDuration(getElapsedMin(breakdown, nowMs)),
        })}
        message={t("breakdowns.ongoing.message", {
          reasonName: reason.name,
          start: formatMoment(format, breakdown.start, nowMs),
        })}
        trailing={
          <Row gap="sm" justify="flex-end" isWrapping style={{ flexShrink: 1 }}>
            {hasLink && (
              <Button
                label={t("breakdowns.ongoing.details")}
                variant="ghost"
                onPress={() => router.push(getBreakdownHref(breakdown))}
              />
            )}
            <Button
              label={t("breakdowns.ongoing.runningAgain")}
              isBusy={isSubmitting}
              onPress={() => submit(undefined)}
            />
            <IconButton
              label={t("breakdowns.ongoing.chooseEnd")}
              icon={Clock01Icon}
              variant="outline"
              onPress={() => setIsSheetOpen(true)}
            />
          </Row>
        }
      />
      {failure !== undefined && (
        <BreakdownFailureNotice
          machineId={machineId}
          failure={failure}
          title={t("breakdowns.form.notSaved")}
        />
      )}
      {isSheetOpen && (
        <EndTimeSheet
          breakdown={breakdown}
          onConfirm={submit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
