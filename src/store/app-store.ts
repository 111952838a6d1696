import { createStore, type StoreApi } from "zustand/vanilla";

import { floorToMinute } from "@/domain/time";
import type { Services } from "@/platform/services";
import type { Control, DatabaseName } from "@/storage/control";
import type { Repository } from "@/storage/repository";

import { type AppState, createInitialState } from "./app-state";

export type StoreServices = Omit<Services, "DateTimePicker" | "PhotoViewer">;

export interface Database {
  readonly databaseName: DatabaseName;
  readonly repository: Repository;
  readonly control: Control;
}

/** What a command or query works with. */
export interface StoreContext extends Database {
  readonly services: StoreServices;
  /** Read once when the command starts. */
  readonly nowMs: number;
}

export interface AppStore {
  readonly services: StoreServices;
  readonly state: StoreApi<AppState>;
  /** Set by `openStore`. */
  database: Database | undefined;
  /** Runs `task` after every earlier task has settled. A task must not wait for a later one. */
  enqueue<Value>(task: () => Promise<Value>): Promise<Value>;
}

export function createAppStore(services: StoreServices): AppStore {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  }

  const initialState = createInitialState(floorToMinute(services.clock.getNowMs()));
  return {
    services,
    state: createStore(() => initialState),
    database: undefined,
    enqueue: enqueueTask,
  };
}
