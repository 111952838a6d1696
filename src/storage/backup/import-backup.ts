import { EMPTY_DAY_INDEX } from "@/domain/day-index";
import type { DayRecord } from "@/domain/day-record";
import { filterByMachine } from "@/domain/machine";
import { getMonth } from "@/domain/time";

import { stageDayIndex } from "../day-records";
import { stageDays } from "../day-writes";
import type { MachineMonth } from "../month-values";
import { getPhotoPath } from "../photo-paths";
import type { Repository } from "../repository";
import { SCHEMA_VERSION } from "../schema-version";
import { type BackupArchive, parseJson, readValidEntry } from "./backup-archive";
import { createEntryError } from "./backup-errors";
import type { PlantData, ProgressReporter } from "./backup-job";
import * as layout from "./backup-layout";
import type { InspectedBackup } from "./inspect-backup";
import { unpackDayRecord } from "./packed-day";
import * as guards from "./record-guards";

// Shift, product and closure ids in history are not checked: a record outlives what they name.

const MAX_MONTH_DAY_COUNT = 31;

async function stagePlant(repository: Repository, backup: InspectedBackup): Promise<void> {
  const { archive, machines } = backup;
  const haveMachines = (items: readonly { readonly machineId: string | null }[]): boolean =>
    items.every(
      ({ machineId }) => machineId === null || machines.some(({ id }) => id === machineId),
    );

  const settings = await readValidEntry(archive, layout.SETTINGS_PATH, guards.isSettings);
  const shifts = await readValidEntry(archive, layout.SHIFTS_PATH, guards.isShifts, haveMachines);
  const reasonsPath = layout.LOSS_REASONS_PATH;
  const reasons = await readValidEntry(archive, reasonsPath, guards.isLossReasons, haveMachines);
  const calendar = await readValidEntry(archive, layout.CALENDAR_PATH, guards.isCalendar, (value) =>
    haveMachines([...value.closures, ...value.extraShifts]),
  );
  await repository.settings.update(() => settings);
  await repository.machines.update(() => machines);
  await repository.shifts.update(() => shifts);
  await repository.lossReasons.update(() => reasons);
  await repository.calendar.update(() => calendar);
}

async function stageMachineLists(
  repository: Repository,
  archive: BackupArchive,
  machineId: string,
  reasonIds: ReadonlySet<string>,
): Promise<void> {
  const products = await readValidEntry(
    archive,
    layout.getProductsPath(machineId),
    guards.createProductsGuard(machineId),
  );
  const actions = await readValidEntry(
    archive,
    layout.getActionsPath(machineId),
    guards.createActionsGuard(machineId),
    (value) => value.every(({ reasonId }) => reasonIds.has(reasonId)),
  );
  if (products.length > 0) await repository.getProducts(machineId).update(() => products);
  if (actions.length > 0) await repository.getActions(machineId).update(() => actions);
  stageDayIndex(repository, machineId, EMPTY_DAY_INDEX);
}

function hasValidReferences(record: DayRecord, reasonIds: ReadonlySet<string>): boolean {
  const intervalIds = new Set(record.intervals.map(({ id }) => id));
  return (
    record.lossEntries.every(({ intervalId }) => intervalIds.has(intervalId)) &&
    [...record.lossEntries, ...record.breakdowns].every(({ reasonId }) => reasonIds.has(reasonId))
  );
}

async function readMonth(
  archive: BackupArchive,
  { machineId, month }: MachineMonth,
  reasonIds: ReadonlySet<string>,
): Promise<DayRecord[]> {
  const path = layout.getMonthPath(machineId, month);
  const isDayRecord = guards.createDayRecordGuard(machineId);
  const text = (await archive.readText(path)).trim();
  const lines = text === "" ? [] : text.split("\n", MAX_MONTH_DAY_COUNT + 1);
  const records: DayRecord[] = [];
  for (const line of lines) {
    const record = unpackDayRecord(parseJson(line));
    const isValid =
      isDayRecord(record) &&
      getMonth(record.productionDay) === month &&
      records.every(({ productionDay }) => productionDay < record.productionDay) &&
      hasValidReferences(record, reasonIds);
    if (!isValid) throw createEntryError("backupEntryInvalid", path);
    records.push(record);
  }
  return records;
}

/** The target path comes from the validated `photoUri` of a record, never from an entry's name. */
async function importPhoto(
  { documentFiles, databaseName }: PlantData,
  archive: BackupArchive,
  photoUri: string,
): Promise<void> {
  const bytes = await archive.readBytes(photoUri);
  const writer = await documentFiles.openWriter(getPhotoPath(databaseName, photoUri));
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
}

/**
 * Fills the empty, inactive database `target`, one transaction per machine and month. It writes
 * `schemaVersion` last, because `findActiveDatabaseName` takes that key as the sign of whole data.
 */
export async function importBackup(
  target: PlantData,
  backup: InspectedBackup,
  reportProgress: ProgressReporter,
): Promise<void> {
  const { repository } = target;
  const { archive, manifest, machines } = backup;
  const monthCount = manifest.machineMonths.flatMap(({ months }) => months).length;
  let finishedCount = 0;

  await stagePlant(repository, backup);
  for (const { machineId, months } of manifest.machineMonths) {
    const reasons = filterByMachine(await repository.lossReasons.read(), machineId);
    const reasonIds = new Set(reasons.map(({ id }) => id));
    const ongoingBreakdownIds = new Set<string>();
    await stageMachineLists(repository, archive, machineId, reasonIds);
    for (const month of months) {
      const records = await readMonth(archive, { machineId, month }, reasonIds);
      for (const breakdown of records.flatMap(({ breakdowns }) => breakdowns)) {
        if (breakdown.durationMin === null) ongoingBreakdownIds.add(breakdown.id);
        for (const photoUri of breakdown.photoUris) await importPhoto(target, archive, photoUri);
        await reportProgress(finishedCount / monthCount);
      }
      await stageDays(repository, machineId, records);
      await repository.transaction.commit();
      finishedCount += 1;
      await reportProgress(finishedCount / monthCount);
    }
    const ongoingId = machines.find(({ id }) => id === machineId)?.ongoingBreakdownId;
    if (ongoingId !== undefined && !ongoingBreakdownIds.has(ongoingId)) {
      throw createEntryError("backupEntryInvalid", layout.MACHINES_PATH);
    }
  }
  await reportProgress(1);
  await repository.schemaVersion.update(() => SCHEMA_VERSION);
  await repository.transaction.commit();
}
