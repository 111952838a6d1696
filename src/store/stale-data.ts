import { type Result, SUCCESS } from "@/domain/failure";
import { clearInactiveDatabase } from "@/storage/database-switch";

import type { AppStore } from "./app-store";
import { runTask } from "./run-command";

/** The directory in `cacheFiles` for files that were handed to the share sheet. */
export const EXPORT_DIRECTORY = "exports";

/** Removes the inactive database and old exports. Every start does, so callers can ignore the result. */
export function removeStaleData(store: AppStore): Promise<Result> {
  return runTask(store, async ({ services, databaseName }) => {
    await clearInactiveDatabase(services, databaseName);
    await services.cacheFiles.removeDirectory(EXPORT_DIRECTORY);
    return SUCCESS;
  });
}
