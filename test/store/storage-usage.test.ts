import { estimateDatabaseBytes } from "@/storage/database-size";
import { measureStorageUsage } from "@/store/storage-usage";

import { createIoMonitor } from "../support/io-monitor";
import { createMemoryStorage } from "../support/memory-storage";
import { startStoreWithMachine, unwrapResult } from "../support/test-store";

test("estimateDatabaseBytes is exact for a small database", async () => {
  const storage = createMemoryStorage();
  await storage.setMany({ machines: "x".repeat(70), "day:m:2027-01-12": "x".repeat(30) });

  expect(await estimateDatabaseBytes(storage)).toBe(100);
});

test("estimateDatabaseBytes extrapolates 5,000 values from 100", async () => {
  const io = createIoMonitor();
  const storage = createMemoryStorage(io);
  for (let index = 0; index < 5000; index += 1) storage.values.set(`day:m:${index}`, "0123456789");

  const byteCount = await estimateDatabaseBytes(storage);

  expect(byteCount).toBe(50_000);
  expect(io.calls.flatMap(({ keys }) => keys)).toHaveLength(100);
});

test("measureStorageUsage sums the photos and the exported files", async () => {
  const { store, services } = await startStoreWithMachine();
  services.documentFiles.contents.set("taktlog-a/photos/press-1/a.jpg", new Uint8Array(300));
  services.documentFiles.contents.set("taktlog-a/photos/press-1/b.jpg", new Uint8Array(200));
  services.cacheFiles.contents.set("exports/a.csv", new Uint8Array(7));
  services.cacheFiles.contents.set("exports/backup/a.zip", new Uint8Array(40));

  expect(unwrapResult(await measureStorageUsage(store))).toMatchObject({
    photoBytes: 500,
    photoCount: 2,
    exportBytes: 47,
  });
});

test("measureStorageUsage returns a read error as a failure", async () => {
  const { store, services } = await startStoreWithMachine();
  services.io.failWhen(({ operation }) => operation === "getAllKeys");

  expect(await measureStorageUsage(store)).toMatchObject({ failure: { code: "storageFailed" } });
});
