import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Machine } from "@/domain/machine";
import { OngoingBreakdownNotice } from "@/features/breakdowns/ongoing-breakdown-notice";
import { StorageNotices } from "@/features/failures/storage-notices";
import { useFormat } from "@/i18n/use-format";
import type { Dashboard } from "@/store/dashboard-reads";
import { useAppState, useMachineState, useNowMs } from "@/store/store-hooks";
import { Notice } from "@/ui/notice";

import { openSetup, selectShift } from "./dashboard-navigation";
import { FilledIntervalsNotice } from "./filled-intervals-notice";

interface DashboardNoticesProps {
  readonly machine: Machine;
  readonly dashboard: Dashboard;
}

export function DashboardNotices({ machine, dashboard }: DashboardNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { id, archived } = machine;
  const machineState = useMachineState(id);
  const olderDueCount = machineState?.olderDueCount ?? 0;
  // While today's record is unreadable, it is unknown whether a shift is running.
  const nextShift = machineState?.currentRecord && dashboard.nextShift;
  const hasShift = useAppState(({ shifts }) => shifts.some(({ machineId }) => machineId === id));
  const hasActiveReason = useAppState(({ lossReasons }) =>
    lossReasons.some(({ machineId, active }) => active && machineId === id),
  );
  // Without any interval, the empty state reports the missing shift.
  const isShiftMissing = !hasShift && dashboard.shift !== undefined;
  return (
    <>
      <StorageNotices />
      {archived && (
        <Notice
          tone="neutral"
          icon={Archive02Icon}
          title={t("dashboard.archived.title")}
          message={t("dashboard.archived.message")}
          action={{
            label: t("common.openArchive"),
            onPress: () => router.navigate("/archive"),
          }}
        />
      )}
      <OngoingBreakdownNotice machineId={id} />
      {!archived && (isShiftMissing || !hasActiveReason) && (
        <Notice
          tone="warning"
          message={t("failures.setupIncomplete")}
          action={{ label: t("common.openSetup"), onPress: () => openSetup(id) }}
        />
      )}
      <FilledIntervalsNotice machineId={id} />
      {olderDueCount > 0 && (
        <Notice
          tone="warning"
          message={t("dashboard.older.message", { count: olderDueCount })}
          action={{
            label: t("dashboard.older.action"),
            onPress: () => selectShift(dashboard.oldestUncaptured),
          }}
        />
      )}
      {hasShift && nextShift && <NextShiftNotice start={nextShift.start} />}
    </>
  );
}

function NextShiftNotice({ start }: { readonly start: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormat();
  const nowMs = useNowMs();
  const message =
    start === undefined
      ? t("dashboard.nextShift.none")
      : t("dashboard.nextShift.starts", {
          day: formatRelativeDay(start, nowMs),
          time: formatTime(start),
        });
  return <Notice icon={Clock01Icon} title={t("dashboard.nextShift.title")} message={message} />;
}
