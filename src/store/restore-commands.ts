import { createFailure, createSuccess, type Result, SUCCESS } from "@/domain/failure";
import type { PickedFile } from "@/platform/services";
import { importBackup } from "@/storage/backup/import-backup";
import { inspectBackup, type InspectedBackup } from "@/storage/backup/inspect-backup";
import {
  type DatabaseName,
  findActiveDatabaseName,
  getOtherDatabaseName,
  openControl,
} from "@/storage/control";
import {
  clearDatabase,
  clearInactiveDatabase,
  storeActiveDatabaseName,
} from "@/storage/database-switch";
import type { FileStorage } from "@/storage/file-storage";
import { createRepository } from "@/storage/repository";
import { toFailure } from "@/storage/storage-errors";

import type { AppStore } from "./app-store";
import { startStore } from "./lifecycle";
import { createProgressReporter, type ProgressOptions } from "./progress-reporter";

export interface OpenedBackup extends InspectedBackup {
  readonly fileName: string;
  /** Releases the file, which on Android is a temporary copy. It never rejects. */
  close(): Promise<void>;
}

/** Reads what `file` holds and changes nothing. The caller closes the result. */
export async function openBackup(file: PickedFile): Promise<Result<OpenedBackup>> {
  try {
    const reader = await file.openReader();
    const closeReader = async (): Promise<void> => {
      await Promise.allSettled([reader.close()]);
    };
    try {
      return createSuccess({
        ...(await inspectBackup(reader)),
        fileName: file.name,
        close: closeReader,
      });
    } catch (error) {
      await closeReader();
      throw error;
    }
  } catch (error) {
    return createFailure(toFailure(error));
  }
}

/**
 * Runs `activateOther` in the queue, which must end with the write that activates the other database,
 * and then starts the store on it. It needs no open database, so it also works after a failed start.
 */
async function switchDatabase(
  store: AppStore,
  activateOther: (activeName: DatabaseName) => Promise<void>,
): Promise<Result> {
  const { openStorage } = store.services;
  const result = await store.enqueue(async () => {
    try {
      await activateOther(await findActiveDatabaseName(openControl(openStorage), openStorage));
    } catch (error) {
      return createFailure(toFailure(error));
    }
    // The commands that are waiting in the queue now fail instead of writing to the old database.
    store.database = undefined;
    store.state.setState({ status: "loading", loadingRatio: 0 });
    return SUCCESS;
  });
  if (result.ok) await startStore(store);
  return result;
}

/** Replaces all data except the PIN. After a failure the existing data is unchanged. */
export function restoreBackup(
  store: AppStore,
  backup: InspectedBackup,
  options: ProgressOptions = {},
): Promise<Result> {
  const { services } = store;
  return switchDatabase(store, async (activeName) => {
    const databaseName = getOtherDatabaseName(activeName);
    // With the name stored, a later start can tell a half-written restore from the active data.
    await storeActiveDatabaseName(services, activeName);
    try {
      await clearDatabase(services, databaseName);
      const repository = createRepository(services.openStorage(databaseName));
      const target = { repository, databaseName, documentFiles: services.documentFiles };
      await importBackup(target, backup, createProgressReporter(services.clock, options));
      await storeActiveDatabaseName(services, databaseName);
    } catch (error) {
      // If this removal fails too, the next start repeats it.
      await Promise.allSettled([clearInactiveDatabase(services, activeName)]);
      throw error;
    }
  });
}

async function removeAllFiles(files: FileStorage): Promise<void> {
  for (const { name, isDirectory } of await files.listDirectory("")) {
    await (isDirectory ? files.removeDirectory(name) : files.removeFile(name));
  }
}

/** Activates an empty database and clears the PIN in the same write. */
export function deleteAllData(store: AppStore): Promise<Result> {
  const { services } = store;
  return switchDatabase(store, async (activeName) => {
    const databaseName = getOtherDatabaseName(activeName);
    // The removals come first: on a full device they make room for the write.
    await removeAllFiles(services.cacheFiles);
    await clearDatabase(services, databaseName);
    await storeActiveDatabaseName(services, databaseName, { clearsOtherValues: true });
  });
}
