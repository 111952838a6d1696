import { strFromU8, unzipSync } from "fflate";

import { createEmptyValues } from "@/features/breakdowns/breakdown-form";
import { createBackup, shareBackup } from "@/store/backup-commands";
import { storeBreakdownDraft } from "@/store/breakdown-draft";
import { savePin } from "@/store/pin-commands";

import {
  createBackupBytes,
  DECEMBER_PHOTO_URI,
  getStoredData,
  JANUARY_PHOTO_URI,
  restoreBytes,
  startStoreWithPlant,
} from "../../support/backup";
import {
  captureInterval,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

/** Makes the file storage report `sizeBytes` for every photo, without allocating it. */
function reportPhotoSize({ services }: TestStore, sizeBytes: number): void {
  jest.spyOn(services.documentFiles, "getSize").mockResolvedValue(sizeBytes);
  const photo = { name: "photo.jpg", isDirectory: false, sizeBytes };
  jest.spyOn(services.documentFiles, "listDirectory").mockResolvedValue([photo, photo]);
}

test("a backup holds the primary data and the photos, and no derived value", async () => {
  const bytes = await createBackupBytes(await startStoreWithPlant());

  expect(Object.keys(unzipSync(bytes)).sort()).toEqual([
    "data/calendar.json",
    "data/loss-reasons.json",
    "data/machines.json",
    "data/machines/press-1/2026-12.jsonl",
    "data/machines/press-1/2027-01.jsonl",
    "data/machines/press-1/actions.json",
    "data/machines/press-1/products.json",
    "data/machines/saw-2/2026-12.jsonl",
    "data/machines/saw-2/actions.json",
    "data/machines/saw-2/products.json",
    "data/settings.json",
    "data/shifts.json",
    "manifest.json",
    "photos/press-1/id-1.jpg",
    "photos/press-1/id-2.jpg",
  ]);
});

test("the manifest counts what the backup holds", async () => {
  const { store } = await startStoreWithPlant();

  const { manifest } = unwrapResult(await createBackup(store));

  expect(manifest).toMatchObject({
    formatVersion: 1,
    createdAt: "2027-01-12T11:20:00+01:00",
    firstDay: "2026-12-30",
    lastDay: "2027-01-12",
    capturedIntervalCount: 2,
    breakdownCount: 2,
    photoCount: 2,
    actionCount: 1,
    skippedKeys: [],
    missingPhotos: [],
  });
});

test("a backup contains no breakdown draft", async () => {
  const plant = await startStoreWithPlant();
  const draft = { ...createEmptyValues("draft-1", "press-1", 0), comment: "Unsaved comment" };
  unwrapResult(await storeBreakdownDraft(plant.store, draft));

  const entries = Object.values(unzipSync(await createBackupBytes(plant)));

  expect(entries.map((bytes) => strFromU8(bytes)).join()).not.toMatch(/draft-1|Unsaved comment/);
});

test("a backup contains no PIN", async () => {
  const plant = await startStoreWithPlant();
  unwrapResult(await savePin(plant.store, "1234"));

  const entries = Object.values(unzipSync(await createBackupBytes(plant)));

  expect(entries.map((bytes) => strFromU8(bytes)).join()).not.toMatch(/pinHash|salt/);
});

test("a capture that is saved during a backup is not in that backup", async () => {
  const { store } = await startStoreWithPlant();
  let capture: Promise<void> | undefined;
  const onProgress = (): void => {
    capture ??= captureInterval(store, "2027-01-12 07:00");
  };

  const { manifest } = unwrapResult(await createBackup(store, { onProgress }));
  await capture;

  expect(manifest.capturedIntervalCount).toBe(2);
});

test("a backup includes a day that the derived index does not list", async () => {
  const { services } = await startStoreWithPlant();
  const index = {
    ranges: [{ firstDay: "2027-01-11", lastDay: "2027-01-12" }],
    uncapturedCountByDay: {},
  };
  services.openStorage("taktlog-a").values.set("dayIndex:press-1", JSON.stringify(index));
  const { store } = await startTestStore(services);

  const { manifest } = unwrapResult(await createBackup(store));

  expect(manifest.capturedIntervalCount).toBe(2);
});

test("progress rises to 1", async () => {
  const { store } = await startStoreWithPlant();
  const ratios = new Set<number>();

  await createBackup(store, { onProgress: (ratio) => ratios.add(ratio) });

  expect([...ratios]).toEqual([0, 1 / 3, 2 / 3, 1]);
});

test("a cancelled backup leaves no file", async () => {
  const { store, services } = await startStoreWithPlant();
  const controller = new AbortController();

  const result = await createBackup(store, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toEqual({ ok: false, failure: { code: "cancelled" } });
  expect(services.cacheFiles.contents.size).toBe(0);
});

test("full storage is reported and leaves no partial file", async () => {
  const { store, services } = await startStoreWithPlant();
  services.io.failWhen(({ operation }, index) => {
    if (operation === "write" && index > 15) throw new Error("ENOSPC: no space left on device");
    return false;
  });

  const result = await createBackup(store);

  expect(result).toEqual({ ok: false, failure: { code: "storageFull" } });
  expect(services.cacheFiles.contents.size).toBe(0);
});

test("a new backup replaces the previous file in the cache", async () => {
  const { store, services } = await startStoreWithPlant();
  await createBackup(store);
  services.clock.setNow("2027-01-12T11:45:00+01:00");

  await createBackup(store);

  expect([...services.cacheFiles.contents.keys()]).toEqual([
    "exports/backup/taktlog-backup-2027-01-12-1145.zip",
  ]);
});

test("the next start removes the backup file from the cache", async () => {
  const { store, services } = await startStoreWithPlant();
  await createBackup(store);

  await startTestStore(services);

  expect(services.cacheFiles.contents.size).toBe(0);
});

test("sharing stores the time of the backup", async () => {
  const plant = await startStoreWithPlant();

  await createBackupBytes(plant);

  expect(plant.store.state.getState().settings.lastBackupAt).toBe("2027-01-12T11:20:00+01:00");
});

test("a backup that could not be shared does not count as the last backup", async () => {
  const { store, services } = await startStoreWithPlant();
  jest.spyOn(services.fileExchange, "shareFile").mockRejectedValue(new Error("No activity"));

  const result = await shareBackup(store, unwrapResult(await createBackup(store)));

  expect(result).toMatchObject({ ok: false, failure: { code: "backupShareFailed" } });
  expect(store.state.getState().settings.lastBackupAt).toBeUndefined();
});

test("photos beyond 4 GB are refused with the first day from which they fit", async () => {
  const plant = await startStoreWithPlant();
  reportPhotoSize(plant, 2_500_000_000);

  const result = await createBackup(plant.store);

  expect(result).toEqual({
    ok: false,
    failure: { code: "backupTooLarge", firstPhotoDay: "2026-12-31" },
  });
});

test("a backup without the older photos restores with the newer ones", async () => {
  const plant = await startStoreWithPlant();
  reportPhotoSize(plant, 2_500_000_000);
  const bytes = await createBackupBytes(plant, { firstPhotoDay: "2026-12-31" });
  const target = await startTestStore();

  unwrapResult(await restoreBytes(target, bytes));

  const { files, values } = getStoredData(target);
  expect(Object.keys(files)).toEqual([JANUARY_PHOTO_URI]);
  expect(JSON.stringify(values)).not.toContain(DECEMBER_PHOTO_URI);
});
