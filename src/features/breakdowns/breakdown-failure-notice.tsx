import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { getCaptureHref } from "@/features/capture/capture-href";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { Notice } from "@/ui/notice";

import { getBreakdownHref } from "./breakdown-hrefs";

interface BreakdownFailureNoticeProps {
  readonly machineId: string;
  readonly failure: Failure;
  readonly title?: string;
  readonly isFlush?: boolean;
}

/** Describes `failure` and links to the interval or breakdown that it names. */
export function BreakdownFailureNotice({
  machineId,
  failure,
  title,
  isFlush,
}: BreakdownFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();
  const { describeFailure } = useFailureText();

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (failure.code === "lossesExceedPlanned") {
      const { start, end } = failure.interval;
      return {
        label: t("breakdowns.openInterval", { interval: formatTimeRange(start, end) }),
        onPress: () => router.push(getCaptureHref(failure.interval)),
      };
    }
    if (failure.code === "breakdownsOverlap") {
      return {
        label: t("breakdowns.openOther"),
        onPress: () => router.push(getBreakdownHref({ machineId, id: failure.breakdownId })),
      };
    }
    return undefined;
  }

  return (
    <Notice
      tone="danger"
      title={title}
      message={describeFailure(failure)}
      action={getAction()}
      isFlush={isFlush}
    />
  );
}
