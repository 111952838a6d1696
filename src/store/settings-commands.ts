import { type Result, SUCCESS } from "@/domain/failure";
import type { Settings } from "@/domain/settings";

import type { AppStore } from "./app-store";
import { runCommand } from "./run-command";

export function updateSettings(store: AppStore, changes: Partial<Settings>): Promise<Result> {
  return runCommand(store, async ({ repository }) => {
    await repository.settings.update((settings) => ({ ...settings, ...changes }));
    return SUCCESS;
  });
}
