import type { BackupManifest } from "@/domain/backup-manifest";

import type { DatabaseName } from "../control";
import type { FileStorage } from "../file-storage";
import type { Repository } from "../repository";
import { decodeText } from "../table";
import type { ZipWriter } from "../zip/zip-writer";
import type { Guard } from "./record-guards";

/** Receives the finished share, from 0 to 1. It rejects to cancel the operation. */
export type ProgressReporter = (ratio: number) => Promise<void>;

/** One database with its photo directory. */
export interface PlantData {
  readonly repository: Repository;
  readonly documentFiles: FileStorage;
  readonly databaseName: DatabaseName;
}

/** The manifest's figures, accumulated while the entries are written. */
export interface BackupTally {
  firstDay?: string;
  lastDay?: string;
  capturedIntervalCount: number;
  breakdownCount: number;
  actionCount: number;
  photoCount: number;
  readonly skippedKeys: string[];
  readonly missingPhotos: BackupManifest["missingPhotos"][number][];
}

export interface BackupJob extends PlantData {
  readonly zip: ZipWriter;
  readonly tally: BackupTally;
  readonly firstPhotoDay: string | undefined;
}

/** Resolves with `fallback` for a missing value, and for an unreadable one, which it records. */
export async function readOrSkip<Value>(
  { repository, tally }: BackupJob,
  key: string,
  isValue: Guard<Value>,
  fallback: Value,
): Promise<Value> {
  const texts = await repository.storage.getMany([key]);
  const result = decodeText(texts[key] ?? null, isValue);
  if (result.status === "unreadable") tally.skippedKeys.push(key);
  return result.value ?? fallback;
}
