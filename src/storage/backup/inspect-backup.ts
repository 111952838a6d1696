import * as Schema from "effect/Schema";

import {
  BACKUP_FORMAT_VERSION,
  BackupHeader,
  BackupManifest,
  type BackupSummary,
} from "@/domain/backup-manifest";
import type { Machine } from "@/domain/machine";

import type { FileReader } from "../file-storage";
import { StorageError } from "../storage-errors";
import {
  type BackupArchive,
  createNotABackupError,
  openArchive,
  parseJson,
  readValidEntry,
} from "./backup-archive";
import { createEntryError } from "./backup-errors";
import { listDataPaths, MACHINES_PATH, MANIFEST_PATH } from "./backup-layout";
import { isMachines } from "./record-guards";

const isHeader = Schema.is(BackupHeader);
const isManifest = Schema.is(BackupManifest);

export interface InspectedBackup extends BackupSummary {
  readonly archive: BackupArchive;
}

async function readManifest(archive: BackupArchive): Promise<BackupManifest> {
  const manifest = parseJson(await archive.readText(MANIFEST_PATH));
  if (!isHeader(manifest)) throw createNotABackupError();
  if (manifest.formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `formatVersion is ${manifest.formatVersion}; this release reads up to ${BACKUP_FORMAT_VERSION}`;
    throw new StorageError(message, { code: "backupNewerVersion" });
  }
  if (!isManifest(manifest)) throw createEntryError("backupEntryInvalid", MANIFEST_PATH);
  return manifest;
}

function matchesManifest(machines: readonly Machine[], manifest: BackupManifest): boolean {
  const manifestIds = manifest.machineMonths.map(({ machineId }) => machineId);
  return machines.map(({ id }) => id).join() === manifestIds.join();
}

/** Runs the checks that need only the directory, the manifest and the machine list. */
export async function inspectBackup(file: FileReader): Promise<InspectedBackup> {
  const archive = await openArchive(file);
  const manifest = await readManifest(archive);
  archive.checkEntries();
  const missingPath = listDataPaths(manifest.machineMonths).find((path) => !archive.hasEntry(path));
  if (missingPath !== undefined) throw createEntryError("backupEntryMissing", missingPath);
  const machines = await readValidEntry(archive, MACHINES_PATH, isMachines, (value) =>
    matchesManifest(value, manifest),
  );
  return { archive, manifest, machines, sizeBytes: file.sizeBytes };
}
