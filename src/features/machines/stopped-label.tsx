import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MINUTE_MS, toEpochMs } from "@/domain/time";
import { useFormat } from "@/i18n/use-format";
import { useNowMs } from "@/store/store-hooks";
import { StatusLabel } from "@/ui/status-label";

/** The only part of a machine card that renders every minute. */
export function StoppedLabel({ start }: { readonly start: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const stoppedMin = Math.max(0, (useNowMs() - toEpochMs(start)) / MINUTE_MS);
  const label = t("machines.card.stoppedFor", { duration: formatDuration(stoppedMin) });
  return <StatusLabel tone="danger" icon={Alert02Icon} label={label} />;
}
