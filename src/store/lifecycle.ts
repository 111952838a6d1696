import { isMeasurementOutdated } from "@/domain/action";
import { type Result, SUCCESS } from "@/domain/failure";
import { RECENT_DAY_COUNT } from "@/domain/limits";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { getMachineKey, getPeriodKey } from "@/domain/storage-keys";
import { addDays, floorToMinute, toLocalDay } from "@/domain/time";
import { evictHistory } from "@/storage/cache-eviction";
import { executeCleanup } from "@/storage/cleanup";
import { findActiveDatabaseName, openControl } from "@/storage/control";
import { loadPinState } from "@/storage/pin-values";
import { createRepository } from "@/storage/repository";
import { checkSchemaVersion } from "@/storage/schema-version";
import { toFailure } from "@/storage/storage-errors";

import { remeasureActions } from "./action-measurement";
import { createInitialState } from "./app-state";
import type { AppStore, StoreContext } from "./app-store";
import { loadState } from "./load-state";
import { readMachine } from "./machine-reads";
import { type ProgressListener, runCommand, runQuery, runTask } from "./run-command";
import { syncSchedule } from "./schedule-sync";
import { removeStaleData } from "./stale-data";

async function openDatabase(store: AppStore): Promise<void> {
  const { openStorage, clock } = store.services;
  store.database = undefined;
  const control = openControl(openStorage);
  // The PIN also guards the restore that is offered if the database below does not open.
  const pinState = await loadPinState(control, clock.getNowMs());
  store.state.setState(pinState);
  const databaseName = await findActiveDatabaseName(control, openStorage);
  const repository = createRepository(openStorage(databaseName));
  await checkSchemaVersion(repository);
  const settings = (await repository.settings.readIfReadable()) ?? DEFAULT_SETTINGS;
  store.database = { databaseName, repository, control };
  store.state.setState(({ dataVersion }) => ({
    ...createInitialState(floorToMinute(clock.getNowMs())),
    dataVersion: dataVersion + 1,
    databaseName,
    settings,
    ...pinState,
  }));
}

/** Fills the caches with one storage call per table instead of one per machine. */
async function prefetchMachines({ repository, nowMs }: StoreContext): Promise<string[]> {
  const machineIds = (await repository.machines.read()).map(({ id }) => id);
  const today = toLocalDay(nowMs);
  await repository.dayIndexTable.readMany(machineIds.map((id) => getMachineKey("dayIndex", id)));
  await repository.productTable.readMany(machineIds.map((id) => getMachineKey("products", id)));
  await repository.dayTable.readMany(machineIds.map((id) => getPeriodKey("day", id, today)));
  return machineIds;
}

/** Each machine has its own transaction. One that fails is tried again at the next refresh. */
async function syncSchedules(
  store: AppStore,
  machineIds: readonly string[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (const [index, machineId] of machineIds.entries()) {
    const result = await runCommand(store, async (context) => {
      await syncSchedule(context, await readMachine(context.repository, machineId));
      return SUCCESS;
    });
    if (!result.ok && result.failure.code === "storageFull") return;
    onProgress?.((index + 1) / machineIds.length);
  }
}

function reloadState(store: AppStore): Promise<Result> {
  return runQuery(store, async (context) => {
    store.state.setState(await loadState(context, store.state.getState(), () => true));
  });
}

/** Opens the active database, also after a switch, and resolves when the machine list has its data. */
export async function openStore(store: AppStore): Promise<void> {
  try {
    await store.enqueue(() => openDatabase(store));
  } catch (error) {
    store.state.setState({ status: "failed", startFailure: toFailure(error) });
    return;
  }
  const machineIds = await runQuery(store, prefetchMachines);
  if (machineIds.ok) {
    await syncSchedules(store, machineIds.value, (loadingRatio) =>
      store.state.setState({ loadingRatio }),
    );
  }
  const result = await reloadState(store);
  store.state.setState(
    result.ok ? { status: "ready" } : { status: "failed", startFailure: result.failure },
  );
}

/** A failed cleanup stays on its list and is tried again, so callers can ignore the result. */
export function resumeCleanup(store: AppStore): Promise<Result> {
  return runTask(store, async ({ repository, services, databaseName }) => {
    await executeCleanup(repository, services.documentFiles, databaseName);
    await repository.transaction.commit();
    return SUCCESS;
  });
}

function updateActionStatuses(store: AppStore): Promise<Result> {
  return runCommand(store, async (context) => {
    const machines = await context.repository.machines.read();
    await context.repository.actionTable.readMany(
      machines.map(({ id }) => getMachineKey("actions", id)),
    );
    for (const { id } of machines) {
      await remeasureActions(context, id, (action) => isMeasurementOutdated(action, context.nowMs));
    }
    return SUCCESS;
  });
}

/** Opens the store, then does the work that the first screen does not wait for. */
export async function startStore(store: AppStore): Promise<void> {
  await openStore(store);
  if (store.state.getState().status !== "ready") return;
  await updateActionStatuses(store);
  await resumeCleanup(store);
  await removeStaleData(store);
}

/** Without it, the caches of an app that stays open grow daily until they reach their limits. */
function evictOldValues(store: AppStore): Promise<Result> {
  return runQuery(store, async ({ repository, nowMs }) =>
    evictHistory(repository, addDays(toLocalDay(nowMs), -RECENT_DAY_COUNT)),
  );
}

/** Brings intervals, action statuses and `nowMs` up to the clock, and repeats a failed cleanup. */
export async function refreshStore(store: AppStore): Promise<void> {
  const { status, machines, nowMs } = store.state.getState();
  if (status !== "ready") return;
  const isNewDay = toLocalDay(store.services.clock.getNowMs()) !== toLocalDay(nowMs);
  await syncSchedules(
    store,
    machines.map(({ id }) => id),
  );
  await updateActionStatuses(store);
  await reloadState(store);
  await resumeCleanup(store);
  if (isNewDay) await evictOldValues(store);
}
