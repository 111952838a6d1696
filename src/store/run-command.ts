import { createFailure, createSuccess, type Result } from "@/domain/failure";
import { parseKey } from "@/domain/storage-keys";
import { openControl } from "@/storage/control";
import { commitVersioned } from "@/storage/schema-version";
import { toFailure } from "@/storage/storage-errors";

import type { AppStore, StoreContext } from "./app-store";
import { loadState } from "./load-state";

/** Receives the finished share of a long operation, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

function publishUnreadableKeys(store: AppStore): void {
  if (store.database === undefined) return;
  const { repository, control } = store.database;
  const unreadableKeys = [...control.unreadableKeys, ...repository.unreadableKeys];
  if (unreadableKeys.length !== store.state.getState().unreadableKeys.length) {
    store.state.setState({ unreadableKeys });
  }
}

/** Runs `task` in the queue. An exception becomes a failure, and uncommitted writes are dropped. */
export function runTask<Value>(
  store: AppStore,
  task: (context: StoreContext) => Promise<Result<Value>>,
): Promise<Result<Value>> {
  return store.enqueue(async () => {
    const { database, services } = store;
    try {
      if (database === undefined)
        throw new Error("runTask requires a database opened by openStore");
      return await task({ ...database, services, nowMs: services.clock.getNowMs() });
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code === "storageFull") store.state.setState({ isStorageFull: true });
      return createFailure(failure);
    } finally {
      database?.repository.transaction.rollback();
      database?.control.transaction.rollback();
      publishUnreadableKeys(store);
    }
  });
}

/** Like `runTask`, for a task that needs only the control database and must work after a failed start. */
export function runControlTask<Value>(
  store: AppStore,
  task: (context: Pick<StoreContext, "control" | "services" | "nowMs">) => Promise<Result<Value>>,
): Promise<Result<Value>> {
  if (store.database !== undefined) return runTask(store, task);
  const { services } = store;
  return store.enqueue(async () => {
    try {
      const control = openControl(services.openStorage);
      return await task({ control, services, nowMs: services.clock.getNowMs() });
    } catch (error) {
      return createFailure(toFailure(error));
    }
  });
}

/** Commits what `command` staged in one transaction, and only then updates the state. */
export function runCommand<Value>(
  store: AppStore,
  command: (context: StoreContext) => Promise<Result<Value>>,
): Promise<Result<Value>> {
  return runTask(store, async (context) => {
    const result = await command(context);
    const stagedKeys = context.repository.transaction.listStagedKeys();
    if (!result.ok || stagedKeys.length === 0) return result;

    // The next state is loaded first, so that no read can fail after the commit.
    const previous = store.state.getState();
    const changedMachineIds = new Set(stagedKeys.map((key) => parseKey(key).machineId));
    const next = await loadState(context, previous, (id) => changedMachineIds.has(id));
    await commitVersioned(context.repository);
    store.state.setState({ ...next, dataVersion: previous.dataVersion + 1, isStorageFull: false });
    return result;
  });
}

/** Runs `query` between commands, so that it sees no half-finished change. */
export function runQuery<Value>(
  store: AppStore,
  query: (context: StoreContext) => Promise<Value>,
): Promise<Result<Value>> {
  return runTask(store, async (context) => {
    const value = await query(context);
    // A query stages only rebuilt derived values. If they cannot be stored, the next read rebuilds.
    await Promise.allSettled([commitVersioned(context.repository)]);
    return createSuccess(value);
  });
}
