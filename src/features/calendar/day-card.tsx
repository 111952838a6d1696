import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatShiftTimes } from "@/features/setup/shift-display";
import { useFormat } from "@/i18n/use-format";
import { Badge, type BadgeProps } from "@/ui/badge";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

import { type CalendarScope, type DayShift, listDayShifts } from "./calendar-days";

interface DayCardProps {
  readonly scope: CalendarScope;
  readonly day: string;
}

function getShiftBadge(
  { isExtra, machineCount, closedCount }: DayShift,
  t: TFunction,
): BadgeProps | undefined {
  if (isExtra) return { tone: "info", label: t("calendar.extraShift") };
  if (closedCount === 0) return undefined;
  const label =
    closedCount === machineCount
      ? t("calendar.noProduction")
      : t("calendar.closedMachineCount", { closedCount });
  return { tone: "warning", label };
}

/** The shifts of `day` under the present shift patterns, with the calendar applied. */
export function DayCard({ scope, day }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const dayShifts = listDayShifts(scope, day);
  return (
    <Card isFlush title={formatDay(day)}>
      {dayShifts.length === 0 && <ListRow tone="secondary" title={t("calendar.noShiftOnDay")} />}
      {dayShifts.map((shift, index) => {
        const badge = getShiftBadge(shift, t);
        const details = [formatShiftTimes(shift)];
        if (scope.machines.length > 1) {
          details.push(t("common.machineCount", { count: shift.machineCount }));
        }
        return (
          <ListRow
            key={shift.key}
            title={shift.name}
            subtitle={details.join(" · ")}
            hasDivider={index > 0}
            trailing={badge && <Badge {...badge} />}
          />
        );
      })}
    </Card>
  );
}
