import { listDays } from "@/domain/time";
import { createBackup } from "@/store/backup-commands";

import {
  createBackupBytes,
  DECEMBER_PHOTO_URI,
  getStoredData,
  restoreBytes,
  startStoreWithPlant,
} from "../../support/backup";
import { startTestStore, type TestStore, unwrapResult } from "../../support/test-store";

const PRIMARY_KEYS = [
  "settings",
  "machines",
  "shifts",
  "lossReasons",
  "calendar",
  "products:press-1",
  "actions:press-1",
  "day:press-1:2026-12-30",
  "day:press-1:2027-01-12",
];

async function startWithUnreadable(...keys: string[]): Promise<TestStore> {
  const { services } = await startStoreWithPlant();
  for (const key of keys) services.openStorage("taktlog-a").values.set(key, "{");
  return startTestStore(services);
}

async function restoreOnNewDevice(source: TestStore): Promise<TestStore> {
  const target = await startTestStore();
  unwrapResult(await restoreBytes(target, await createBackupBytes(source)));
  return target;
}

test.each(PRIMARY_KEYS)("a backup names the unreadable value %s", async (key) => {
  const { store } = await startWithUnreadable(key);

  const { manifest } = unwrapResult(await createBackup(store));

  expect(manifest.skippedKeys).toEqual([key]);
});

test.each(PRIMARY_KEYS)("a backup that skipped %s restores to a healthy state", async (key) => {
  const { store } = await restoreOnNewDevice(await startWithUnreadable(key));

  expect(store.state.getState()).toMatchObject({ status: "ready", unreadableKeys: [] });
});

test.each(PRIMARY_KEYS)("a backup leaves the unreadable value %s untouched", async (key) => {
  const source = await startWithUnreadable(key);

  await createBackupBytes(source);

  expect(source.services.openStorage("taktlog-a").values.get(key)).toBe("{");
});

test("without the machine list, machines are restored as placeholders with their setup guessed", async () => {
  const { store } = await restoreOnNewDevice(await startWithUnreadable("machines"));

  expect(store.state.getState().machines).toMatchObject([
    { id: "press-1", name: "#1", idealCycleSec: 30, ongoingBreakdownId: "ongoing" },
    { id: "saw-2", name: "#2" },
  ]);
});

test("without the loss reasons, the used ones are restored as placeholders", async () => {
  const { store } = await restoreOnNewDevice(await startWithUnreadable("lossReasons"));

  expect(store.state.getState().lossReasons).toMatchObject([
    { id: "jam", name: "#1", category: "availability" },
    { id: "changeover", name: "#2", category: "availability" },
  ]);
});

test("without machines and loss reasons, the day records are restored unchanged", async () => {
  const key = "day:press-1:2026-12-30";
  const source = await startWithUnreadable("machines", "lossReasons");

  const { services } = await restoreOnNewDevice(source);

  expect(services.openStorage("taktlog-b").values.get(key)).toBe(
    source.services.openStorage("taktlog-a").values.get(key),
  );
});

test("a machine whose ongoing breakdown was skipped is restored as running", async () => {
  const { store } = await restoreOnNewDevice(await startWithUnreadable("day:press-1:2027-01-12"));

  expect(store.state.getState().machines[0]?.ongoingBreakdownId).toBeUndefined();
});

test("a backup names at most 1,000 unreadable values and counts all of them", async () => {
  const keys = listDays("2020-01-01", "2022-12-31").map((day) => `day:press-1:${day}`);
  const { store } = await startWithUnreadable(...keys);

  const { manifest } = unwrapResult(await createBackup(store));

  expect([manifest.skippedKeys.length, manifest.skippedCount]).toEqual([1000, 1096]);
});

test("a backup names a missing photo by machine and day", async () => {
  const { store, services } = await startStoreWithPlant();
  services.documentFiles.contents.delete(`taktlog-a/${DECEMBER_PHOTO_URI}`);

  const { manifest } = unwrapResult(await createBackup(store));

  expect(manifest.missingPhotos).toEqual([{ machineId: "press-1", productionDay: "2026-12-30" }]);
});

test("a restored breakdown does not refer to a photo that was missing", async () => {
  const source = await startStoreWithPlant();
  source.services.documentFiles.contents.delete(`taktlog-a/${DECEMBER_PHOTO_URI}`);

  const target = await restoreOnNewDevice(source);

  expect(getStoredData(target).values["day:press-1:2026-12-30"]).toMatchObject({
    breakdowns: [{ id: "finished", photoUris: [] }],
  });
});
