import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CaptureContext } from "@/domain/capture";
import type { Failure } from "@/domain/failure";
import { toEpochMs } from "@/domain/time";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { Notice } from "@/ui/notice";

interface CaptureNoticeProps {
  readonly captureContext: CaptureContext;
  readonly failures: readonly Failure[];
  readonly isPlannedOff?: boolean;
}

/** Sits below the controls, so that none of them moves under a finger when it appears. */
export function CaptureNotice({
  captureContext: { interval, nowMs },
  failures,
  isPlannedOff = false,
}: CaptureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatMinutes } = useFormat();
  const { describeFailure } = useFailureText();
  const failure = failures.find(({ field }) => field !== "goodPcs" && field !== "scrapPcs");
  if (failure !== undefined) return <Notice tone="danger" message={describeFailure(failure)} />;
  if (isPlannedOff || toEpochMs(interval.end) <= nowMs) return null;
  const time = formatTime(interval.end);
  return (
    <Notice message={t("capture.early", { time, minutes: formatMinutes(interval.plannedMin) })} />
  );
}
