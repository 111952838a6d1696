import type { BackupSummary } from "@/domain/backup-manifest";
import { createFailure, createSuccess, type Result, SUCCESS } from "@/domain/failure";
import { toInstant } from "@/domain/time";
import { exportBackup } from "@/storage/backup/export-backup";
import { toFailure } from "@/storage/storage-errors";

import type { AppStore, StoreContext } from "./app-store";
import { createProgressReporter, type ProgressOptions } from "./progress-reporter";
import { runTask } from "./run-command";
import { updateSettings } from "./settings-commands";
import { EXPORT_DIRECTORY } from "./stale-data";

const BACKUP_DIRECTORY = `${EXPORT_DIRECTORY}/backup`;

export interface BackupOptions extends ProgressOptions {
  /** Leaves out the photos of earlier days. The failure "backupTooLarge" proposes the value. */
  readonly firstPhotoDay?: string;
}

export interface CreatedBackup extends BackupSummary {
  readonly fileName: string;
}

function getBackupPath(fileName: string): string {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

async function writeBackupFile(
  { repository, databaseName, services, nowMs }: StoreContext,
  options: BackupOptions,
): Promise<CreatedBackup> {
  const { cacheFiles, documentFiles, clock, device } = services;
  const createdAt = toInstant(nowMs);
  const time = createdAt.slice(11, 16).replace(":", "");
  const fileName = `taktlog-backup-${createdAt.slice(0, 10)}-${time}.zip`;
  const file = await cacheFiles.openWriter(getBackupPath(fileName));
  try {
    const summary = await exportBackup({ repository, databaseName, documentFiles }, file, {
      appVersion: device.appVersion,
      createdAt,
      firstPhotoDay: options.firstPhotoDay,
      reportProgress: createProgressReporter(clock, options),
    });
    return { ...summary, fileName };
  } finally {
    await file.close();
  }
}

/** Writes a backup to the cache. It is one task of the queue, so it is a consistent snapshot. */
export function createBackup(
  store: AppStore,
  options: BackupOptions = {},
): Promise<Result<CreatedBackup>> {
  return runTask(store, async (context) => {
    const { cacheFiles } = context.services;
    try {
      // The previous file was kept because a receiving app may read it after the share sheet closes.
      await cacheFiles.removeDirectory(BACKUP_DIRECTORY);
      return createSuccess(await writeBackupFile(context, options));
    } catch (error) {
      // If this removal fails too, the next start repeats it.
      await Promise.allSettled([cacheFiles.removeDirectory(BACKUP_DIRECTORY)]);
      return createFailure(toFailure(error));
    }
  });
}

/** Opens the share sheet, and stores the time of the backup when it closes. */
export async function shareBackup(store: AppStore, backup: CreatedBackup): Promise<Result> {
  const { fileExchange, cacheFiles } = store.services;
  try {
    const uri = cacheFiles.getUri(getBackupPath(backup.fileName));
    await fileExchange.shareFile(uri, "application/zip");
  } catch (error) {
    return createFailure({ code: "backupShareFailed", detail: String(error) });
  }
  // Damaged data can refuse this write. The backup is valid without it.
  await updateSettings(store, { lastBackupAt: backup.manifest.createdAt });
  return SUCCESS;
}
