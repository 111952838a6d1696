import { getProductionDay, hasDayStarted } from "@/domain/day-plan";
import type { Machine } from "@/domain/machine";
import { addDays, toLocalDay } from "@/domain/time";
import { readDays } from "@/storage/day-records";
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
