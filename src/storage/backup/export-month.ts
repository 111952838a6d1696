import { MAX_BACKUP_ENTRY_BYTES } from "@/domain/backup-manifest";
import type { Breakdown, DayRecord } from "@/domain/day-record";
import { getPeriodKey } from "@/domain/storage-keys";
import { addDays, listDays } from "@/domain/time";

import type { FileStorage } from "../file-storage";
import type { MachineMonth } from "../month-values";
import { getPhotoPath } from "../photo-paths";
import { decodeText } from "../table";
import type { BackupJob, BackupTally } from "./backup-job";
import { getMonthPath } from "./backup-layout";
import { packDayRecord } from "./packed-day";
import { createDayRecordGuard } from "./record-guards";

/** Bypasses the repository's cache, which would otherwise fill up with old records. */
async function readMonthRecords(
  { repository, tally }: BackupJob,
  { machineId, month }: MachineMonth,
): Promise<DayRecord[]> {
  const firstDay = `${month}-01`;
  const days = listDays(firstDay, addDays(firstDay, 30)).filter((day) => day.startsWith(month));
  const getKey = (day: string): string => getPeriodKey("day", machineId, day);
  const texts = await repository.storage.getMany(days.map(getKey));
  const isDayRecord = createDayRecordGuard(machineId);
  const records: DayRecord[] = [];
  for (const day of days) {
    const { status, value } = decodeText(texts[getKey(day)] ?? null, isDayRecord);
    if (value?.productionDay === day) records.push(value);
    else if (status !== "missing") tally.skippedKeys.push(getKey(day));
  }
  return records;
}

/** Resolves with `undefined` on any failure, so that one bad file cannot prevent every backup. */
async function readPhoto(files: FileStorage, path: string): Promise<Uint8Array | undefined> {
  try {
    const reader = await files.openReader(path);
    try {
      if (reader.sizeBytes > MAX_BACKUP_ENTRY_BYTES) return undefined;
      return await reader.read(0, reader.sizeBytes);
    } finally {
      await reader.close();
    }
  } catch {
    return undefined;
  }
}

/** Resolves with the breakdown, reduced to the photos that the archive holds. */
async function exportPhotos(job: BackupJob, breakdown: Breakdown): Promise<Breakdown> {
  const { zip, tally, firstPhotoDay } = job;
  const { machineId, productionDay } = breakdown;
  if (firstPhotoDay !== undefined && productionDay < firstPhotoDay) {
    return { ...breakdown, photoUris: [] };
  }
  const photoUris: string[] = [];
  for (const photoUri of breakdown.photoUris) {
    const bytes = await readPhoto(job.documentFiles, getPhotoPath(job.databaseName, photoUri));
    if (bytes === undefined) {
      tally.missingPhotos.push({ machineId, productionDay });
    } else {
      await zip.addStored(photoUri, bytes);
      tally.photoCount += 1;
      photoUris.push(photoUri);
    }
  }
  return { ...breakdown, photoUris };
}

function tallyRecord(tally: BackupTally, record: DayRecord): void {
  const day = record.productionDay;
  if (tally.firstDay === undefined || day < tally.firstDay) tally.firstDay = day;
  if (tally.lastDay === undefined || day > tally.lastDay) tally.lastDay = day;
  const capturedIntervals = record.intervals.filter(({ status }) => status === "captured");
  tally.capturedIntervalCount += capturedIntervals.length;
  tally.breakdownCount += record.breakdowns.length;
}

/** Writes the month's photos and day records, and resolves with the records as written. */
export async function exportMonth(
  job: BackupJob,
  target: MachineMonth,
  yieldControl: () => Promise<void>,
): Promise<DayRecord[]> {
  const records: DayRecord[] = [];
  for (const record of await readMonthRecords(job, target)) {
    const breakdowns: Breakdown[] = [];
    for (const breakdown of record.breakdowns) {
      breakdowns.push(await exportPhotos(job, breakdown));
      await yieldControl();
    }
    // An entry without its interval enters no figure, and a restore would refuse it.
    const intervalIds = new Set(record.intervals.map(({ id }) => id));
    const lossEntries = record.lossEntries.filter(({ intervalId }) => intervalIds.has(intervalId));
    records.push({ ...record, lossEntries, breakdowns });
    tallyRecord(job.tally, record);
  }
  const text = records.map((record) => `${packDayRecord(record)}\n`).join("");
  await job.zip.addDeflated(getMonthPath(target.machineId, target.month), text);
  return records;
}
