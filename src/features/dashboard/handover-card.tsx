import UserSwitchIcon from "@hugeicons/core-free-icons/UserSwitchIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getShiftName, type Machine } from "@/domain/machine";
import { toLocalDay } from "@/domain/time";
import { useFormat } from "@/i18n/use-format";
import type { ShiftDetail } from "@/store/dashboard-reads";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

import { HandoverSheet } from "./handover-sheet";
import { summarizeShift } from "./shift-summary";

interface HandoverCardProps {
  readonly machine: Machine;
  readonly shift: ShiftDetail;
}

export function HandoverCard({ machine, shift }: HandoverCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatPercent } = useFormat();
  const shifts = useAppState((state) => state.shifts);
  const nowMs = useNowMs();
  const summary = summarizeShift(shift, nowMs);
  const { oee } = summary.figures;
  const hasEndedToday = shift.end.startsWith(toLocalDay(nowMs));
  const [isOpen, setIsOpen] = useState(false);
  const title = t("dashboard.handover.title", { shiftName: getShiftName(shifts, shift) });
  const noteCount = shift.intervals.filter(({ note }) => note !== "").length;
  const breakdownCount = shift.breakdowns.length;
  const uncapturedCount = summary.dueIntervals.length;
  const isStillStopped = shift.breakdowns.some(({ durationMin }) => durationMin === null);
  const facts = [
    !hasEndedToday && formatDay(shift.productionDay),
    oee !== null && t("dashboard.handover.oee", { value: formatPercent(oee) }),
    noteCount > 0 && t("dashboard.handover.noteCount", { count: noteCount }),
    breakdownCount > 0 && t("common.breakdownCount", { count: breakdownCount }),
    uncapturedCount > 0 && t("dashboard.handover.uncapturedCount", { uncapturedCount }),
    isStillStopped && t("common.stillStopped"),
  ];
  return (
    <Card isFlush isDanger={isStillStopped}>
      <ListRow
        icon={UserSwitchIcon}
        title={title}
        subtitle={facts.filter(Boolean).join(" · ")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HandoverSheet
          title={title}
          shift={shift}
          summary={summary}
          targetOeePct={machine.targetOeePct}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
