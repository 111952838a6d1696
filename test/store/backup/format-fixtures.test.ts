import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";
import path from "node:path";

import { createBackup } from "@/store/backup-commands";

import storageDump from "../../fixtures/v1/storage-dump.json";
import { getStoredData, restoreBytes } from "../../support/backup";
import { createFakeServices } from "../../support/fake-services";
import {
  getInterval,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

// Every later release must open these files. Never regenerate them: add a directory per version.

async function restoreFixture(fileName: string): Promise<TestStore> {
  const testStore = await startTestStore();
  const bytes = readFileSync(path.join(__dirname, "../../fixtures/v1", fileName));
  unwrapResult(await restoreBytes(testStore, bytes));
  return testStore;
}

function openStorageDump(): Promise<TestStore> {
  const services = createFakeServices();
  for (const [databaseName, values] of Object.entries(storageDump.databases)) {
    for (const [key, text] of Object.entries(values)) {
      services.openStorage(databaseName).values.set(key, text);
    }
  }
  for (const [filePath, base64] of Object.entries(storageDump.documentFiles)) {
    services.documentFiles.contents.set(filePath, Buffer.from(base64, "base64"));
  }
  return startTestStore(services);
}

describe.each([
  ["the storage dump", openStorageDump],
  ["the backup", () => restoreFixture("backup.zip")],
  ["the backup zipped again by Info-ZIP with Zip64", () => restoreFixture("backup-zip64.zip")],
])("%s of version 1", (_, openFixture) => {
  test("opens with its machines, product, settings and ongoing breakdown", async () => {
    const { store } = await openFixture();

    expect(store.state.getState()).toMatchObject({
      status: "ready",
      unreadableKeys: [],
      settings: { theme: "dark" },
      machines: [{ name: "Press 1" }, { name: "Saw 2", archived: true }],
      machineStateById: {
        "press-1": {
          products: [{ name: "Bracket", idealCycleSec: 20 }],
          ongoingBreakdown: { comment: "Öl läuft aus; „Ventil“ 🔧", durationMin: null },
        },
      },
    });
  });

  test("has its captured interval", async () => {
    const { store } = await openFixture();

    const interval = await getInterval(store, "2026-12-30 06:00");

    expect(interval).toMatchObject({ status: "captured", goodPcs: 70, scrapPcs: 2, note: "Größe" });
  });

  test("has its calendar and its action", async () => {
    const { values } = getStoredData(await openFixture());

    expect(values).toMatchObject({
      calendar: { closures: [{ note: "New Year" }], extraShifts: [{ name: "Overtime" }] },
      "actions:press-1": [{ title: "Replace the guide rail", status: "done" }],
    });
  });

  test("has no unreadable record and no missing photo", async () => {
    const { store } = await openFixture();

    const { manifest } = unwrapResult(await createBackup(store));

    expect(manifest).toMatchObject({ skippedKeys: [], breakdownCount: 2, photoCount: 2 });
  });
});

test("the storage dump of version 1 keeps its PIN", async () => {
  const { store } = await openStorageDump();

  expect(store.state.getState().pinStatus).toBe("set");
});
