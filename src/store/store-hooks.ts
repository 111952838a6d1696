import { createContext, use } from "react";
import { useStore } from "zustand";

import type { Machine } from "@/domain/machine";

import type { AppState, MachineState } from "./app-state";
import type { AppStore } from "./app-store";

export const AppStoreContext = createContext<AppStore | null>(null);

/** The store to pass to commands. */
export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (store === null) throw new Error("useAppStore requires an AppStoreContext provider");
  return store;
}

/** `selector` must return a stored reference or a primitive. Filter and map after the call. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, selector);
}

/** The clock, floored to the minute. The caller renders again every minute. */
export function useNowMs(): number {
  return useAppState((state) => state.nowMs);
}

export function useMachine(machineId: string): Machine | undefined {
  return useAppState((state) => state.machines.find(({ id }) => id === machineId));
}

export function useMachineState(machineId: string): MachineState | undefined {
  return useAppState((state) => state.machineStateById[machineId]);
}
