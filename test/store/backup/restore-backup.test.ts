import { Buffer } from "node:buffer";

import { strToU8, unzipSync, Zip, ZipPassThrough } from "fflate";

import { createMachine } from "@/store/machine-commands";
import { savePin } from "@/store/pin-commands";
import { deleteAllData } from "@/store/restore-commands";
import { updateSettings } from "@/store/settings-commands";

import {
  type ArchiveEntries,
  createBackupBytes,
  DECEMBER_PHOTO_URI,
  editArchive,
  getStoredData,
  JANUARY_PHOTO_URI,
  restoreBytes,
  startStoreWithPlant,
} from "../../support/backup";
import { buildMachineSetup } from "../../support/builders";
import { startStoreWithMachine, startTestStore, unwrapResult } from "../../support/test-store";

function mapEntries(
  entries: ArchiveEntries,
  mapEntry: (path: string, bytes: Uint8Array) => [string, Uint8Array],
): ArchiveEntries {
  return Object.fromEntries(Object.entries(entries).map(([path, bytes]) => mapEntry(path, bytes)));
}

/** fflate's streaming writer gives every entry a data descriptor, as macOS does. */
function zipWithDataDescriptors(entries: ArchiveEntries): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(entries)) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

const DESKTOP_EDITS: Record<string, (entries: ArchiveEntries) => ArchiveEntries> = {
  "reversed entries": (entries) => Object.fromEntries(Object.entries(entries).reverse()),
  "a wrapping directory": (entries) => ({
    "Sicherung März/": new Uint8Array(),
    ...mapEntries(entries, (path, bytes) => [`Sicherung März/${path}`, bytes]),
  }),
  backslashes: (entries) =>
    mapEntries(entries, (path, bytes) => [path.replaceAll("/", "\\"), bytes]),
  "files added by macOS and Windows": (entries) => ({
    "__MACOSX/manifest.json": strToU8("resource fork"),
    "data/.DS_Store": strToU8("view options"),
    "photos/press-1/Thumbs.db": strToU8("thumbnails"),
    ...entries,
  }),
  "byte order marks": (entries) =>
    mapEntries(entries, (path, bytes) => [
      path,
      path.includes(".json") ? Buffer.concat([strToU8("\uFEFF"), bytes]) : bytes,
    ]),
  "a photo that no record refers to": (entries) => ({
    ...entries,
    "photos/press-1/extra.jpg": strToU8("photo"),
  }),
};

test("backup, delete all and restore gives identical records and photos", async () => {
  const plant = await startStoreWithPlant();
  const bytes = await createBackupBytes(plant);
  const expectedData = getStoredData(plant);
  unwrapResult(await deleteAllData(plant.store));

  unwrapResult(await restoreBytes(plant, bytes));

  expect(getStoredData(plant)).toEqual(expectedData);
});

test("a restore replaces the existing data and survives a restart", async () => {
  const source = await startStoreWithPlant();
  const bytes = await createBackupBytes(source);
  const target = await startStoreWithMachine({ id: "lathe-4" });

  unwrapResult(await restoreBytes(target, bytes));

  expect(getStoredData(await startTestStore(target.services))).toEqual(getStoredData(source));
});

test.each(Object.entries(DESKTOP_EDITS))("an archive with %s restores", async (_, edit) => {
  const source = await startStoreWithPlant();
  const bytes = editArchive(await createBackupBytes(source), edit);
  const target = await startTestStore();

  unwrapResult(await restoreBytes(target, bytes));

  expect(getStoredData(target)).toEqual(getStoredData(source));
});

test("a stored photo with zip signatures in it and a data descriptor restores whole", async () => {
  const source = await startStoreWithPlant();
  const signatures = ["PK\x07\x08", "PK\x03\x04", "PK\x01\x02", "PK\x05\x06"];
  const photo = strToU8(signatures.join("-".repeat(40)));
  source.services.documentFiles.contents.set(`taktlog-a/${DECEMBER_PHOTO_URI}`, photo);
  const bytes = zipWithDataDescriptors(unzipSync(await createBackupBytes(source)));
  const target = await startTestStore();

  unwrapResult(await restoreBytes(target, bytes));

  expect(getStoredData(target).files).toEqual(getStoredData(source).files);
});

test("a backup in which two breakdowns share a photo restores", async () => {
  const source = await startStoreWithPlant();
  const { values } = source.services.openStorage("taktlog-a");
  const key = "day:press-1:2027-01-12";
  values.set(key, values.get(key)?.replace(JANUARY_PHOTO_URI, DECEMBER_PHOTO_URI) ?? "");
  const target = await startTestStore();

  unwrapResult(await restoreBytes(target, await createBackupBytes(source)));

  expect(Object.keys(getStoredData(target).files)).toEqual([DECEMBER_PHOTO_URI]);
});

test("a restore keeps the PIN of the device", async () => {
  const bytes = await createBackupBytes(await startStoreWithPlant());
  const target = await startTestStore();
  unwrapResult(await savePin(target.store, "1234"));

  unwrapResult(await restoreBytes(target, bytes));

  expect(target.store.state.getState().pinStatus).toBe("set");
});

test("a cancelled restore changes nothing", async () => {
  const bytes = await createBackupBytes(await startStoreWithPlant());
  const target = await startStoreWithMachine({ id: "lathe-4" });
  const expectedData = getStoredData(target);
  const controller = new AbortController();
  const onProgress = (ratio: number): void => {
    if (ratio > 0.5) controller.abort();
  };

  const result = await restoreBytes(target, bytes, { signal: controller.signal, onProgress });

  expect(result).toEqual({ ok: false, failure: { code: "cancelled" } });
  expect(getStoredData(target)).toEqual(expectedData);
});

test("full storage during a restore is reported and leaves no partial data", async () => {
  const bytes = await createBackupBytes(await startStoreWithPlant());
  const target = await startStoreWithMachine({ id: "lathe-4" });
  const expectedData = getStoredData(target);
  target.services.io.failWhen(({ operation, keys }) => {
    const isJanuary = operation === "setMany" && keys.includes("day:press-1:2027-01-12");
    if (isJanuary) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    return false;
  });

  const result = await restoreBytes(target, bytes);

  expect(result).toEqual({ ok: false, failure: { code: "storageFull" } });
  expect(getStoredData(target)).toEqual(expectedData);
});

test("a command that waited during a restore does not write to the old database", async () => {
  const bytes = await createBackupBytes(await startStoreWithPlant());
  const target = await startStoreWithMachine({ id: "lathe-4" });
  const { io } = target.services;
  let command: Promise<unknown> | undefined;
  io.calls.length = 0;
  const onProgress = (): void => {
    command ??= updateSettings(target.store, { keepAwake: true });
  };

  await restoreBytes(target, bytes, { onProgress });
  await command;

  const oldDatabaseCalls = io.calls.filter(({ resource }) => resource === "taktlog-a");
  expect(oldDatabaseCalls.map(({ operation }) => operation)).not.toContain("setMany");
});

test.each([
  ["taktlog-control", "activeDatabaseName", "{"],
  ["taktlog-a", "machines", "{"],
  ["taktlog-a", "schemaVersion", "2"],
])("a restore succeeds when %s holds %s = %s", async (databaseName, key, text) => {
  const source = await startStoreWithPlant();
  const bytes = await createBackupBytes(source);
  const { services } = await startStoreWithMachine({ id: "lathe-4" });
  services.openStorage(databaseName).values.set(key, text);

  unwrapResult(await restoreBytes(await startTestStore(services), bytes));

  expect(getStoredData(await startTestStore(services))).toEqual(getStoredData(source));
});

test.each(["{", "null"])(
  "a start keeps the inactive database when activeDatabaseName is %s",
  async (text) => {
    const { services } = await startStoreWithMachine();
    services.openStorage("taktlog-b").values.set("schemaVersion", "1");
    services.openStorage("taktlog-control").values.set("activeDatabaseName", text);

    const restarted = await startTestStore(services);

    expect(getStoredData(restarted).inactiveKeys).toEqual(["schemaVersion"]);
  },
);

describe("deleteAllData", () => {
  test("removes all records, photos and temporary files", async () => {
    const plant = await startStoreWithPlant();
    await createBackupBytes(plant);
    plant.services.cacheFiles.contents.set("temporary/picked.jpg", strToU8("photo"));

    unwrapResult(await deleteAllData(plant.store));

    expect(getStoredData(plant)).toEqual({ values: {}, files: {}, inactiveKeys: [] });
    expect(plant.services.cacheFiles.contents.size).toBe(0);
  });

  test("clears the PIN", async () => {
    const { store, services } = await startStoreWithMachine();
    unwrapResult(await savePin(store, "1234"));

    unwrapResult(await deleteAllData(store));

    expect((await startTestStore(services)).store.state.getState().pinStatus).toBe("unset");
  });

  test("leaves a store that keeps new data across a restart", async () => {
    const { store, services } = await startStoreWithMachine();
    unwrapResult(await deleteAllData(store));

    unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe-4" })));

    const restarted = await startTestStore(services);
    expect(restarted.store.state.getState().machines).toMatchObject([{ id: "lathe-4" }]);
  });
});
