import { ALL_DAYS, listIndexedMonths } from "@/domain/day-index";
import { filterByMachine } from "@/domain/machine";
import { readDayIndex } from "@/storage/day-records";
import { readMonthRows } from "@/storage/month-values";
import type { Repository } from "@/storage/repository";

/** The reasons and products that history or an action refers to. */
export interface MachineUsage {
  readonly reasonIds: ReadonlySet<string>;
  readonly productIds: ReadonlySet<string>;
}

/** An unreadable value may refer to anything, so with one present every id counts as used. */
export async function readMachineUsage(
  repository: Repository,
  machineId: string,
): Promise<MachineUsage> {
  const months = listIndexedMonths(await readDayIndex(repository, machineId), ALL_DAYS);
  const { rows, unreadableDays } = await readMonthRows(repository, machineId, months);
  const actions = await repository.getActions(machineId).readIfReadable();
  if (actions === undefined || unreadableDays.length > 0) {
    const reasons = filterByMachine(await repository.lossReasons.read(), machineId);
    const products = (await repository.getProducts(machineId).readIfReadable()) ?? [];
    return {
      reasonIds: new Set(reasons.map(({ id }) => id)),
      productIds: new Set(products.map(({ id }) => id)),
    };
  }
  const historyReasonIds = rows.flatMap(({ totals }) => [
    ...Object.keys(totals.lossMinByReasonId),
    ...Object.keys(totals.breakdownsByReasonId),
  ]);
  return {
    reasonIds: new Set([...historyReasonIds, ...actions.map(({ reasonId }) => reasonId)]),
    productIds: new Set(rows.flatMap(({ productId }) => productId ?? [])),
  };
}
