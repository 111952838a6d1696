import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { confirmFilledIntervals } from "@/store/capture-commands";
import { readFilledIntervals } from "@/store/capture-reads";
import { useAppStore, useNowMs } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { Notice } from "@/ui/notice";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

/** Offers to capture the due intervals that breakdowns fill. Renders nothing without any. */
export function FilledIntervalsNotice(props: { readonly machineId: string }): ReactElement | null {
  const { machineId } = props;
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const { describeFailure } = useFailureText();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const query = useQuery(readFilledIntervals, machineId, useNowMs());
  const [failure, setFailure] = useState<Failure>();
  const intervals = query.status === "ready" ? query.value : [];
  const count = intervals.length;

  const { submit } = useSubmit(async (start: string, end: string) => {
    const isConfirmed = await confirm({
      title: t("dashboard.filled.title", { count }),
      message: t("dashboard.filled.range", {
        start: formatDayTime(start),
        end: formatDayTime(end),
      }),
      confirmLabel: t("dashboard.filled.confirm"),
    });
    if (!isConfirmed) return;
    const result = await confirmFilledIntervals(store, machineId, intervals);
    setFailure(result.ok ? undefined : result.failure);
    if (result.ok) showToast(t("dashboard.filled.done", { count }));
    else playHaptic("error");
  });

  const first = intervals[0];
  const last = intervals.at(-1);
  if (first === undefined || last === undefined) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={Wrench01Icon}
        message={t("dashboard.filled.message", { count })}
        action={{
          label: t("dashboard.filled.action"),
          onPress: () => submit(first.start, last.end),
        }}
      />
      {failure && <Notice tone="danger" message={describeFailure(failure)} />}
    </>
  );
}
