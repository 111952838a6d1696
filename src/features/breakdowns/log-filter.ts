import { type BreakdownFilter, NO_BREAKDOWN_FILTER } from "@/domain/breakdown-log";
import type { LossReason } from "@/domain/machine";
import { getNameKey } from "@/domain/typed-input";
import { parseDayParam } from "@/features/shell/route-params";

export interface LogParams {
  /** Absent on the tab, which lists all machines. */
  readonly machineId?: string;
  readonly reasonId?: string;
  readonly firstDay?: string;
  readonly lastDay?: string;
}

/** An unknown reason, an invalid day and a reversed range each restrict nothing. */
export function parseLogParams(params: LogParams, reasons: readonly LossReason[]): BreakdownFilter {
  const firstDay = parseDayParam(params.firstDay) ?? null;
  const lastDay = parseDayParam(params.lastDay) ?? null;
  const isReversed = firstDay !== null && lastDay !== null && lastDay < firstDay;
  const reason = reasons.find(
    ({ id, machineId }) => id === params.reasonId && machineId === params.machineId,
  );
  return {
    ...NO_BREAKDOWN_FILTER,
    machineId: params.machineId ?? null,
    reasonName: reason?.name ?? null,
    ...(isReversed ? {} : { firstDay, lastDay }),
  };
}

/** One reason per name, in alphabetical order. Inactive reasons stay, because history uses them. */
export function listFilterReasons(
  reasons: readonly LossReason[],
  machineId: string | null,
): LossReason[] {
  const machineReasons = reasons.filter(
    (reason) => machineId === null || reason.machineId === machineId,
  );
  const reasonByNameKey = new Map(
    machineReasons.map((reason) => [getNameKey(reason.name), reason]),
  );
  return [...reasonByNameKey.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

/** Keeps the reason filter only if the machine has a reason of that name. */
export function selectFilterMachine(
  filter: BreakdownFilter,
  machineId: string | null,
  reasons: readonly LossReason[],
): BreakdownFilter {
  const nameKey = getNameKey(filter.reasonName ?? "");
  const reason = listFilterReasons(reasons, machineId).find(
    ({ name }) => getNameKey(name) === nameKey,
  );
  return { ...filter, machineId, reasonName: reason?.name ?? null };
}
