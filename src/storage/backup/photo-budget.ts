import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRY_COUNT } from "@/domain/backup-manifest";
import { addDays } from "@/domain/time";

import { readBreakdownLog } from "../month-values";
import { getMachinePhotoDirectory, getPhotoPath } from "../photo-paths";
import type { PlantData } from "./backup-job";
import { listDataPaths } from "./backup-layout";
import type { StoredMonths } from "./stored-months";

/** The compressed size of a month is unknown in advance. Hourly intervals need about 40 kB. */
const RESERVED_BYTES_PER_DATA_ENTRY = 300_000;
const MAX_RESERVED_BYTES = MAX_BACKUP_BYTES / 2;
/** A photo's local header and directory header, with the longest path. */
const PHOTO_HEADER_BYTES = 360;

interface Usage {
  entryCount: number;
  sizeBytes: number;
}

function getDataUsage(storedMonths: StoredMonths): Usage {
  const machineMonths = [...storedMonths].map(([machineId, months]) => ({ machineId, months }));
  const entryCount = listDataPaths(machineMonths).length + 1;
  const sizeBytes = Math.min(entryCount * RESERVED_BYTES_PER_DATA_ENTRY, MAX_RESERVED_BYTES);
  return { entryCount, sizeBytes };
}

function addPhoto(usage: Usage, sizeBytes: number): void {
  usage.entryCount += 1;
  usage.sizeBytes += sizeBytes + PHOTO_HEADER_BYTES;
}

function isWithinLimits({ entryCount, sizeBytes }: Usage): boolean {
  return entryCount <= MAX_BACKUP_ENTRY_COUNT && sizeBytes <= MAX_BACKUP_BYTES;
}

/** Sums the directory listings, which is quick and reads no record. */
async function canFitAllPhotos(source: PlantData, storedMonths: StoredMonths): Promise<boolean> {
  const usage = getDataUsage(storedMonths);
  for (const machineId of storedMonths.keys()) {
    const directory = getMachinePhotoDirectory(source.databaseName, machineId);
    for (const { sizeBytes } of await source.documentFiles.listDirectory(directory)) {
      addPhoto(usage, sizeBytes);
    }
  }
  return isWithinLimits(usage);
}

async function readPhotoSizesByDay(
  { repository, documentFiles, databaseName }: PlantData,
  storedMonths: StoredMonths,
): Promise<Map<string, number[]>> {
  const sizesByDay = new Map<string, number[]>();
  for (const [machineId, months] of storedMonths) {
    const { breakdowns } = await readBreakdownLog(repository, machineId, months);
    for (const { productionDay, photoUris } of breakdowns) {
      const sizes = sizesByDay.get(productionDay) ?? [];
      sizesByDay.set(productionDay, sizes);
      for (const photoUri of photoUris) {
        sizes.push((await documentFiles.getSize(getPhotoPath(databaseName, photoUri))) ?? 0);
      }
    }
  }
  return sizesByDay;
}

/** The earliest production day from which all photos fit, or `undefined` if every photo fits. */
export async function findFirstPhotoDay(
  source: PlantData,
  storedMonths: StoredMonths,
): Promise<string | undefined> {
  if (await canFitAllPhotos(source, storedMonths)) return undefined;
  const sizesByDay = await readPhotoSizesByDay(source, storedMonths);
  const usage = getDataUsage(storedMonths);
  for (const day of [...sizesByDay.keys()].sort().reverse()) {
    for (const sizeBytes of sizesByDay.get(day) ?? []) addPhoto(usage, sizeBytes);
    if (!isWithinLimits(usage)) return addDays(day, 1);
  }
  return undefined;
}
