import { ALL_DAYS, listIndexedMonths } from "@/domain/day-index";
import { getProductionDay, hasDayStarted } from "@/domain/day-plan";
import { filterByMachine, type Machine } from "@/domain/machine";
import { addDays, toLocalDay } from "@/domain/time";
import { readDayIndex, readDays } from "@/storage/day-records";
import { readMonthRows } from "@/storage/month-values";
import type { Repository } from "@/storage/repository";
import { StorageError } from "@/storage/storage-errors";

export function createNotFoundError(entityName: string, id: string): StorageError {
  return new StorageError(`No ${entityName} has the id "${id}"`, { code: "notFound" });
}

/** Ends the command or query with the failure "notFound" if the machine does not exist. */
export async function readMachine(repository: Repository, machineId: string): Promise<Machine> {
  const machine = (await repository.machines.read()).find(({ id }) => id === machineId);
  if (machine === undefined) throw createNotFoundError("machine", machineId);
  return machine;
}

export function updateMachine(
  repository: Repository,
  machineId: string,
  changes: Partial<Machine>,
): Promise<void> {
  return repository.machines.update((machines) =>
    machines.map((machine) => (machine.id === machineId ? { ...machine, ...changes } : machine)),
  );
}

/** The production day of `epochMs`, by the stored intervals. */
export async function readProductionDay(
  repository: Repository,
  machineId: string,
  epochMs: number,
): Promise<string> {
  const calendarDay = toLocalDay(epochMs);
  const sameDay = await readDays(repository, machineId, [calendarDay]);
  if (hasDayStarted(sameDay.records[0], epochMs)) return calendarDay;
  const previousDay = await readDays(repository, machineId, [addDays(calendarDay, -1)]);
  return getProductionDay(previousDay.records, epochMs);
}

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
