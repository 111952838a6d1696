import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CaptureContext } from "@/domain/capture";
import type { Failure } from "@/domain/failure";
import { getMachineKey } from "@/domain/storage-keys";
import { toEpochMs } from "@/domain/time";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { useAppState } from "@/store/store-hooks";
import { Notice } from "@/ui/notice";

interface FailureNoticeProps {
  readonly failures: readonly Failure[];
}

/** Belongs below the controls, so that none of them moves under a finger when it appears. */
export function FailureNotice({ failures }: FailureNoticeProps): ReactElement | null {
  const { describeFailure } = useFailureText();
  // The piece fields show their own failures.
  const failure = failures.find(({ field }) => field !== "goodPcs" && field !== "scrapPcs");
  return failure === undefined ? null : <Notice tone="danger" message={describeFailure(failure)} />;
}

interface ContextNoticeProps {
  readonly captureContext: CaptureContext;
}

export function EarlyCaptureNotice({ captureContext }: ContextNoticeProps): ReactElement | null {
  const { interval, nowMs } = captureContext;
  const { t } = useTranslation();
  const { formatTime, formatMinutes } = useFormat();
  if (toEpochMs(interval.end) <= nowMs) return null;
  const time = formatTime(interval.end);
  const minutes = formatMinutes(interval.plannedMin);
  return <Notice message={t("capture.early", { time, minutes })} />;
}

/** Names the cycle time that applies while the machine's product list is unreadable. */
export function UnreadableProductsNotice({
  captureContext,
}: ContextNoticeProps): ReactElement | null {
  const { interval, machine } = captureContext;
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const productsKey = getMachineKey("products", machine.id);
  const isUnreadable = useAppState((state) => state.unreadableKeys.includes(productsKey));
  if (!isUnreadable) return null;
  const seconds = formatNumber(interval.idealCycleSec ?? machine.idealCycleSec, 3);
  return <Notice tone="warning" message={t("capture.product.damaged", { seconds })} />;
}
