import { parseKey } from "@/domain/storage-keys";

import type { DatabaseName } from "./control";
import type { FileStorage } from "./file-storage";
import { getMachinePhotoDirectory, getPhotoPath } from "./photo-paths";
import type { Repository } from "./repository";
import type { PendingCleanup } from "./stored-schemas";
import { removeKeys } from "./transaction";

// Keys and files cannot be removed inside a transaction. A delete therefore commits a list of them,
// and `executeCleanup` processes it afterwards or, after an interruption, at the next start.

const CLEANUP_KEY = "pendingCleanup";
const NO_CLEANUP: PendingCleanup = { machineIds: [], photoUris: [] };

export async function readCleanup(repository: Repository): Promise<PendingCleanup> {
  return (await repository.cleanupTable.read(CLEANUP_KEY)).value ?? NO_CLEANUP;
}

export async function stageCleanup(
  repository: Repository,
  { machineIds = [], photoUris = [] }: Partial<PendingCleanup>,
): Promise<void> {
  if (machineIds.length === 0 && photoUris.length === 0) return;
  const pending = await readCleanup(repository);
  repository.cleanupTable.stage(CLEANUP_KEY, {
    machineIds: [...pending.machineIds, ...machineIds],
    photoUris: [...pending.photoUris, ...photoUris],
  });
}

/** Takes `photoUris` off the list, in the transaction that makes a record refer to them. */
export async function stagePhotoRetention(
  repository: Repository,
  photoUris: readonly string[],
): Promise<void> {
  const pending = await readCleanup(repository);
  repository.cleanupTable.stage(CLEANUP_KEY, {
    ...pending,
    photoUris: pending.photoUris.filter((photoUri) => !photoUris.includes(photoUri)),
  });
}

export async function executeCleanup(
  repository: Repository,
  documentFiles: FileStorage,
  databaseName: DatabaseName,
): Promise<void> {
  const { machineIds, photoUris } = await readCleanup(repository);
  if (machineIds.length === 0 && photoUris.length === 0) return;
  for (const photoUri of photoUris) {
    await documentFiles.removeFile(getPhotoPath(databaseName, photoUri));
  }
  for (const machineId of machineIds) {
    await documentFiles.removeDirectory(getMachinePhotoDirectory(databaseName, machineId));
    const allKeys = await repository.storage.getAllKeys();
    const machineKeys = allKeys.filter((key) => parseKey(key).machineId === machineId);
    await removeKeys(repository.storage, machineKeys);
  }
  repository.cleanupTable.stageRemoval(CLEANUP_KEY);
}
