import type { Repository } from "./repository";
import { StorageError } from "./storage-errors";
import { removeKeys } from "./transaction";

/** A change to a stored shape increments this and adds a migration to `checkSchemaVersion`. */
export const SCHEMA_VERSION = 1;

/** Rejects with a `StorageError` if a newer release wrote the database. */
export async function checkSchemaVersion(repository: Repository): Promise<void> {
  const version = await repository.schemaVersion.readIfReadable();
  if (version !== undefined && version > SCHEMA_VERSION) {
    const message = `schemaVersion is ${version}; this release reads up to ${SCHEMA_VERSION}`;
    throw new StorageError(message, { code: "newerDataVersion" });
  }
}

/** Commits the open transaction. The first write to a database also stores `schemaVersion`. */
export async function commitVersioned(repository: Repository): Promise<void> {
  if (repository.transaction.listStagedKeys().length === 0) return;
  if ((await repository.schemaVersion.readIfReadable()) === 0) {
    await repository.schemaVersion.update(() => SCHEMA_VERSION);
  }
  const tombstoneKeys = repository.transaction.listTombstoneKeys();
  await repository.transaction.commit();
  // A tombstone reads as missing, so it is harmless if this removal fails.
  await Promise.allSettled([removeKeys(repository.storage, tombstoneKeys)]);
}
