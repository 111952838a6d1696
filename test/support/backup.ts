import { Buffer } from "node:buffer";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import type { Result } from "@/domain/failure";
import { TOMBSTONE } from "@/storage/transaction";
import { saveAction } from "@/store/action-commands";
import { type BackupOptions, createBackup, shareBackup } from "@/store/backup-commands";
import { saveBreakdown } from "@/store/breakdown-commands";
import { addClosure } from "@/store/closure-commands";
import { addExtraShift } from "@/store/extra-shift-commands";
import { archiveMachine, createMachine } from "@/store/machine-commands";
import { saveProduct } from "@/store/product-commands";
import type { ProgressOptions } from "@/store/progress-reporter";
import { openBackup, restoreBackup } from "@/store/restore-commands";
import { updateSettings } from "@/store/settings-commands";

import { createBytesReader } from "../../dev/stand-ins/map-file-storage";
import { buildBreakdownInput, buildMachineSetup, MACHINE_ID } from "./builders";
import { DEFAULT_NOW } from "./fake-clock";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "./test-store";

export const JANUARY_PATH = "data/machines/press-1/2027-01.jsonl";
export const DECEMBER_PHOTO_URI = "photos/press-1/id-1.jpg";
export const JANUARY_PHOTO_URI = "photos/press-1/id-2.jpg";

async function addBreakdown(
  { store }: TestStore,
  id: string,
  start: string,
  durationMin: number | null,
): Promise<void> {
  const input = buildBreakdownInput({
    id,
    startMs: Date.parse(start),
    durationMin,
    comment: "Öl läuft aus; „Ventil“ 🔧",
    authorInitials: "AB",
    photos: [{ kind: "new", uri: `file:///picker/${id}.jpg` }],
  });
  unwrapResult(await saveBreakdown(store, input, { isNew: true }));
}

async function addCalendarEntries({ store }: TestStore): Promise<void> {
  const days = { firstDay: "2027-01-01", lastDay: "2027-01-01" };
  const closure = { id: "new-year", machineId: null, shiftName: null, note: "New Year", ...days };
  unwrapResult(await addClosure(store, closure));
  const times = { productionDay: "2027-01-09", start: "14:00", end: "16:00" };
  const extraShift = { id: "overtime", machineId: MACHINE_ID, name: "Overtime", ...times };
  unwrapResult(await addExtraShift(store, extraShift));
}

async function addAction({ store }: TestStore): Promise<void> {
  const action = {
    id: "action-1",
    machineId: MACHINE_ID,
    reasonId: "jam",
    title: "Replace the guide rail",
    description: "Worn on the left",
    owner: "Meier",
    dueDate: "2027-01-20",
    progressPct: 100,
    status: "done",
  } as const;
  unwrapResult(await saveAction(store, action, { isNew: true }));
}

/**
 * Every kind of record, from 2026-12-30 to 2027-01-12 11:20: "Press 1" with 2 captured intervals, a
 * finished and an ongoing breakdown with a photo each, a product and an action; an archived machine.
 */
export async function startStoreWithPlant(): Promise<TestStore> {
  const testStore = await startStoreWithMachine({ now: "2026-12-30T12:00:00+01:00" });
  const { store } = testStore;
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "saw-2", name: "Saw 2" })));
  unwrapResult(await archiveMachine(store, "saw-2"));
  const product = { id: "bracket", machineId: MACHINE_ID, name: "Bracket", idealCycleSec: 20 };
  unwrapResult(await saveProduct(store, { ...product, active: true }));
  await addBreakdown(testStore, "finished", "2026-12-30T06:30:00+01:00", 20);
  await captureInterval(store, "2026-12-30 06:00", { goodPcs: 70, scrapPcs: 2, note: "Größe" });
  await addCalendarEntries(testStore);
  await moveClock(testStore, DEFAULT_NOW);
  const entry = { productId: "bracket", goodPcs: 135, stepperMinByReasonId: { changeover: 10 } };
  await captureInterval(store, "2027-01-12 06:00", entry);
  await addBreakdown(testStore, "ongoing", "2027-01-12T11:00:00+01:00", null);
  await addAction(testStore);
  unwrapResult(await updateSettings(store, { theme: "dark" }));
  return testStore;
}

export async function createBackupBytes(
  { store, services }: TestStore,
  options?: BackupOptions,
): Promise<Uint8Array> {
  unwrapResult(await shareBackup(store, unwrapResult(await createBackup(store, options))));
  const sharedFile = services.fileExchange.sharedFiles.at(-1);
  if (sharedFile === undefined) throw new Error("shareBackup shared no file");
  return sharedFile.bytes;
}

export async function restoreBytes(
  { store }: TestStore,
  bytes: Uint8Array,
  options?: ProgressOptions,
): Promise<Result> {
  const file = { name: "backup.zip", openReader: async () => createBytesReader(bytes) };
  const backup = await openBackup(file);
  return backup.ok ? restoreBackup(store, backup.value, options) : backup;
}

export interface StoredData {
  readonly values: Record<string, unknown>;
  /** Hexadecimal content by path below the active directory. Other files keep their full path. */
  readonly files: Record<string, string>;
  readonly inactiveKeys: readonly string[];
}

/** All records, derived values and files, whichever database is active. */
export function getStoredData({ store, services }: TestStore): StoredData {
  const { databaseName } = store.state.getState();
  const inactiveName = databaseName === "taktlog-a" ? "taktlog-b" : "taktlog-a";
  const values = [...services.openStorage(databaseName).values]
    .filter(([key, text]) => text !== TOMBSTONE && key !== "pendingCleanup")
    .map(([key, text]): [string, unknown] => [key, JSON.parse(text)]);
  const files = [...services.documentFiles.contents].map(([path, bytes]): [string, string] => [
    path.replace(`${databaseName}/`, ""),
    Buffer.from(bytes).toString("hex"),
  ]);
  return {
    values: Object.fromEntries(values),
    files: Object.fromEntries(files),
    inactiveKeys: [...services.openStorage(inactiveName).values.keys()],
  };
}

export type ArchiveEntries = Record<string, Uint8Array>;

/** Unzips `bytes` and zips the result of `edit`, both with fflate's own container code. */
export function editArchive(
  bytes: Uint8Array,
  edit: (entries: ArchiveEntries) => ArchiveEntries,
): Uint8Array {
  return zipSync(edit(unzipSync(bytes)));
}

export function replaceInEntry(
  bytes: Uint8Array,
  path: string,
  searchText: string,
  replacement: string,
): Uint8Array {
  return editArchive(bytes, (entries) => {
    const text = strFromU8(entries[path] ?? new Uint8Array());
    if (!text.includes(searchText)) throw new Error(`Entry "${path}" lacks "${searchText}"`);
    return { ...entries, [path]: strToU8(text.replace(searchText, replacement)) };
  });
}
