import type { TFunction } from "i18next";

import { type Action, type ActionStatus, isActionOverdue, isBeingMeasured } from "@/domain/action";
import type { Machine } from "@/domain/machine";

/** `null` matches every value. */
export interface ActionFilter {
  readonly machineId: string | null;
  readonly status: ActionStatus | null;
}

export function omitArchivedActions(
  actions: readonly Action[],
  machines: readonly Machine[],
): Action[] {
  const activeIds = new Set(machines.filter(({ archived }) => !archived).map(({ id }) => id));
  return actions.filter((action) => activeIds.has(action.machineId));
}

export function filterActionsByStatus(
  actions: readonly Action[],
  status: ActionStatus | null,
): Action[] {
  return actions.filter((action) => status === null || action.status === status);
}

/** Such as "3 to do", "1 overdue" and "1 being measured". A count of 0 is left out. */
export function listActionCounts(
  actions: readonly Action[],
  today: string,
  t: TFunction,
): string[] {
  const counts = [
    { key: "openCount", count: actions.filter(({ doneAt }) => doneAt === undefined).length },
    { key: "overdueCount", count: actions.filter((item) => isActionOverdue(item, today)).length },
    { key: "measuredCount", count: actions.filter(isBeingMeasured).length },
  ] as const;
  return counts
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(`actions.list.${key}`, { count }));
}
