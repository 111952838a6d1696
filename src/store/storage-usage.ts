import { createFailure, createSuccess, type Result } from "@/domain/failure";
import { estimateDatabaseBytes } from "@/storage/database-size";
import type { FileStorage } from "@/storage/file-storage";
import { getMachinePhotoDirectory } from "@/storage/photo-paths";
import { toFailure } from "@/storage/storage-errors";

import type { AppStore } from "./app-store";
import { EXPORT_DIRECTORY } from "./stale-data";
import { yieldToEventLoop } from "./yield-to-event-loop";

export interface StorageUsage {
  /** An estimate. */
  readonly recordBytes: number;
  readonly photoBytes: number;
  readonly photoCount: number;
  /** The latest export, backup or report, which stays in the cache until the next one. */
  readonly exportBytes: number;
}

async function measureDirectory(files: FileStorage, path: string): Promise<number> {
  let byteCount = 0;
  for (const { name, isDirectory, sizeBytes } of await files.listDirectory(path)) {
    byteCount += isDirectory ? await measureDirectory(files, `${path}/${name}`) : sizeBytes;
  }
  return byteCount;
}

/** Runs outside the command queue, so a save never waits for it. */
export async function measureStorageUsage(store: AppStore): Promise<Result<StorageUsage>> {
  const { openStorage, documentFiles, cacheFiles } = store.services;
  const { databaseName, machines } = store.state.getState();
  try {
    const recordBytes = await estimateDatabaseBytes(openStorage(databaseName));
    const exportBytes = await measureDirectory(cacheFiles, EXPORT_DIRECTORY);
    let photoBytes = 0;
    let photoCount = 0;
    for (const { id } of machines) {
      await yieldToEventLoop();
      const photos = await documentFiles.listDirectory(getMachinePhotoDirectory(databaseName, id));
      for (const { sizeBytes } of photos) photoBytes += sizeBytes;
      photoCount += photos.length;
    }
    return createSuccess({ recordBytes, photoBytes, photoCount, exportBytes });
  } catch (error) {
    return createFailure(toFailure(error));
  }
}
