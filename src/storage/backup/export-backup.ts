import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  type BackupSummary,
  MAX_NAMED_OMISSION_COUNT,
} from "@/domain/backup-manifest";
import { EMPTY_CALENDAR } from "@/domain/calendar";
import type { Machine } from "@/domain/machine";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { getMachineKey } from "@/domain/storage-keys";

import { readCleanup } from "../cleanup";
import type { FileWriter } from "../file-storage";
import { StorageError } from "../storage-errors";
import { createZipWriter } from "../zip/zip-writer";
import { type BackupJob, type PlantData, type ProgressReporter, readOrSkip } from "./backup-job";
import * as layout from "./backup-layout";
import { exportMonth } from "./export-month";
import {
  collectEvidence,
  createPlaceholderMachine,
  createPlaceholderReasons,
  type MachineEvidence,
} from "./machine-evidence";
import { findFirstPhotoDay } from "./photo-budget";
import * as guards from "./record-guards";
import { readStoredMonths, type StoredMonths } from "./stored-months";

export interface ExportOptions extends Pick<BackupManifest, "appVersion" | "createdAt"> {
  /** Leaves out the photos of earlier production days. */
  readonly firstPhotoDay: string | undefined;
  readonly reportProgress: ProgressReporter;
}

type EvidenceByMachineId = ReadonlyMap<string, MachineEvidence>;

function writeJson({ zip }: BackupJob, path: string, value: unknown): Promise<void> {
  return zip.addDeflated(path, JSON.stringify(value));
}

/** Without a machine list, every machine that has a key counts, unless it is being deleted. */
async function selectMonths(
  { repository, tally }: BackupJob,
  machines: readonly Machine[],
): Promise<StoredMonths> {
  const storedMonths = await readStoredMonths(repository.storage);
  if (!tally.skippedKeys.includes("machines")) {
    return new Map(machines.map(({ id }) => [id, storedMonths.get(id) ?? []]));
  }
  const deletedIds = (await readCleanup(repository)).machineIds;
  return new Map([...storedMonths].filter(([id]) => !deletedIds.includes(id)));
}

async function exportMachineLists(job: BackupJob, machineId: string): Promise<MachineEvidence> {
  const productsKey = getMachineKey("products", machineId);
  const products = await readOrSkip(job, productsKey, guards.createProductsGuard(machineId), []);
  await writeJson(job, layout.getProductsPath(machineId), products);
  const actionsKey = getMachineKey("actions", machineId);
  const actions = await readOrSkip(job, actionsKey, guards.createActionsGuard(machineId), []);
  await writeJson(job, layout.getActionsPath(machineId), actions);
  job.tally.actionCount += actions.length;
  // An action does not copy its reason's category. A loss entry of that reason corrects the guess.
  return { categoryByReasonId: new Map(actions.map(({ reasonId }) => [reasonId, "availability"])) };
}

async function exportHistory(
  job: BackupJob,
  storedMonths: StoredMonths,
  reportProgress: ProgressReporter,
): Promise<EvidenceByMachineId> {
  const monthCount = [...storedMonths.values()].flat().length;
  let finishedCount = 0;
  const reportCount = (): Promise<void> => reportProgress(finishedCount / monthCount);
  const evidenceByMachineId = new Map<string, MachineEvidence>();
  for (const [machineId, months] of storedMonths) {
    const evidence = await exportMachineLists(job, machineId);
    evidenceByMachineId.set(machineId, evidence);
    for (const month of months) {
      const records = await exportMonth(job, { machineId, month }, reportCount);
      for (const record of records) collectEvidence(evidence, record);
      finishedCount += 1;
      await reportCount();
    }
  }
  return evidenceByMachineId;
}

/** Writes the values that refer to machines, reduced to the machines of the backup. */
async function exportSetup(job: BackupJob, evidenceById: EvidenceByMachineId): Promise<void> {
  const hasMachine = ({ machineId }: { readonly machineId: string | null }): boolean =>
    machineId === null || evidenceById.has(machineId);

  const shifts = await readOrSkip(job, "shifts", guards.isShifts, []);
  await writeJson(job, layout.SHIFTS_PATH, shifts.filter(hasMachine));

  const reasons = await readOrSkip(job, "lossReasons", guards.isLossReasons, []);
  const placeholders = [...evidenceById].flatMap(([machineId, evidence]) =>
    createPlaceholderReasons(machineId, reasons, evidence),
  );
  await writeJson(job, layout.LOSS_REASONS_PATH, [...reasons.filter(hasMachine), ...placeholders]);

  const calendar = await readOrSkip(job, "calendar", guards.isCalendar, EMPTY_CALENDAR);
  await writeJson(job, layout.CALENDAR_PATH, {
    closures: calendar.closures.filter(hasMachine),
    extraShifts: calendar.extraShifts.filter(hasMachine),
  });
}

async function checkPhotoBudget(job: BackupJob, storedMonths: StoredMonths): Promise<void> {
  const firstPhotoDay = await findFirstPhotoDay(job, storedMonths);
  if (firstPhotoDay === undefined) return;
  if (job.firstPhotoDay !== undefined && job.firstPhotoDay >= firstPhotoDay) return;
  const message = `Photos from before ${firstPhotoDay} exceed the limits of the archive`;
  throw new StorageError(message, { code: "backupTooLarge", firstPhotoDay });
}

/**
 * Writes the primary data of `source` to `file`, one machine and month at a time. Every reference in
 * the archive resolves, also if values had to be skipped. The caller closes `file`.
 */
export async function exportBackup(
  source: PlantData,
  file: FileWriter,
  { appVersion, createdAt, firstPhotoDay, reportProgress }: ExportOptions,
): Promise<BackupSummary> {
  const counts = { capturedIntervalCount: 0, breakdownCount: 0, actionCount: 0, photoCount: 0 };
  const tally = { ...counts, skippedKeys: [], missingPhotos: [] };
  const job: BackupJob = { ...source, zip: createZipWriter(file), tally, firstPhotoDay };

  const storedMachines = await readOrSkip(job, "machines", guards.isMachines, []);
  const storedMonths = await selectMonths(job, storedMachines);
  await checkPhotoBudget(job, storedMonths);
  const evidenceByMachineId = await exportHistory(job, storedMonths, reportProgress);

  const machines = [...evidenceByMachineId].map(([id, evidence], index) => ({
    ...(storedMachines.find((machine) => machine.id === id) ??
      createPlaceholderMachine({ id, createdAt }, index, evidence)),
    // The record that holds the ongoing breakdown may have been skipped.
    ongoingBreakdownId: evidence.ongoingBreakdownId,
  }));
  await writeJson(job, layout.MACHINES_PATH, machines);
  await exportSetup(job, evidenceByMachineId);
  const settings = await readOrSkip(job, "settings", guards.isSettings, DEFAULT_SETTINGS);
  await writeJson(job, layout.SETTINGS_PATH, { ...settings, lastBackupAt: createdAt });

  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion,
    createdAt,
    firstPhotoDay,
    ...job.tally,
    skippedCount: job.tally.skippedKeys.length,
    missingPhotoCount: job.tally.missingPhotos.length,
    skippedKeys: job.tally.skippedKeys.slice(0, MAX_NAMED_OMISSION_COUNT),
    missingPhotos: job.tally.missingPhotos.slice(0, MAX_NAMED_OMISSION_COUNT),
    machineMonths: [...storedMonths].map(([machineId, months]) => ({ machineId, months })),
  };
  await writeJson(job, layout.MANIFEST_PATH, manifest);
  await reportProgress(1);
  return { manifest, machines, sizeBytes: await job.zip.finish() };
}
