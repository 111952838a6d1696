import { type DatabaseName, getOtherDatabaseName, openControl } from "./control";
import type { FileStorage } from "./file-storage";
import type { KeyValueStorage } from "./key-value-storage";
import { TOMBSTONE } from "./transaction";

export interface DatabaseServices {
  readonly openStorage: (databaseName: string) => KeyValueStorage;
  readonly documentFiles: FileStorage;
}

/** Clears the values first, so that no record outlives its photos. */
export async function clearDatabase(
  { openStorage, documentFiles }: DatabaseServices,
  databaseName: DatabaseName,
): Promise<void> {
  await openStorage(databaseName).clear();
  await documentFiles.removeDirectory(databaseName);
}

/** Writes past the table, which would refuse to replace an unreadable name. */
export async function storeActiveDatabaseName(
  { openStorage }: DatabaseServices,
  databaseName: DatabaseName,
  { clearsOtherValues = false } = {},
): Promise<void> {
  const { storage } = openControl(openStorage);
  const clearedKeys = clearsOtherValues ? await storage.getAllKeys() : [];
  await storage.setMany({
    ...Object.fromEntries(clearedKeys.map((key) => [key, TOMBSTONE])),
    activeDatabaseName: JSON.stringify(databaseName),
  });
}

/**
 * Removes replaced data or a half-written restore. It does nothing unless the stored name confirms
 * `activeName`, because the other database could otherwise be the only copy.
 */
export async function clearInactiveDatabase(
  services: DatabaseServices,
  activeName: DatabaseName,
): Promise<void> {
  const storedName = await openControl(services.openStorage).activeDatabaseName.readIfReadable();
  if (storedName === activeName) await clearDatabase(services, getOtherDatabaseName(activeName));
}
