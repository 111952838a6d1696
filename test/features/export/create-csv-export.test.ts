import { createCsvExport } from "@/features/export/create-csv-export";
import { archiveMachine, createMachine } from "@/store/machine-commands";

import { createAction } from "../../support/action-builders";
import { buildMachineSetup, MACHINE_ID } from "../../support/builders";
import {
  moveClock,
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";
import { buildRequest, exportRows, runExport } from "./run-export";

/** 30 days with 8 intervals each, which is three chunks. */
async function startWithHistory(): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  await moveClock(testStore, "2027-02-10T11:00:00+01:00");
  return testStore;
}

async function startWithArchivedMachine(): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  unwrapResult(await createMachine(testStore.store, buildMachineSetup({ id: "mill" })));
  unwrapResult(await archiveMachine(testStore.store, "mill"));
  return testStore;
}

function listCachePaths({ services }: TestStore): string[] {
  return [...services.cacheFiles.contents.keys()].sort();
}

test("the export writes one file per table, named by table, machine and period", async () => {
  const testStore = await startStoreWithMachine();

  await runExport(testStore, { machineId: MACHINE_ID, language: "de", lastDay: "2027-01-12" });

  expect(listCachePaths(testStore)).toEqual([
    "exports/taktlog_intervalle_press-1_2027-01-01_2027-01-12.csv",
    "exports/taktlog_massnahmen_press-1_2027-01-01_2027-01-12.csv",
    "exports/taktlog_stoerungen_press-1_2027-01-01_2027-01-12.csv",
    "exports/taktlog_verluste_press-1_2027-01-01_2027-01-12.csv",
  ]);
});

test("the result counts the rows of each table", async () => {
  const testStore = await startWithHistory();
  await createAction(testStore.store);

  const { files } = await runExport(testStore);

  expect(files.map(({ rowCount }) => rowCount)).toEqual([240, 0, 0, 1]);
});

test.each([
  [null, ["Press 1", "mill"]],
  ["mill", ["mill"]],
])("machineId %s exports the machines %j, archived or not", async (machineId, expected) => {
  const rows = await exportRows(await startWithArchivedMachine(), "intervals", { machineId });

  expect([...new Set(rows.map((row) => row.Machine))]).toEqual(expected);
});

test("an unknown machine fails with notFound", async () => {
  const { store } = await startStoreWithMachine();

  const result = await createCsvExport(store, buildRequest({ machineId: "deleted" }));

  expect(result).toEqual({ ok: false, failure: { code: "notFound" } });
});

test("the export removes earlier exports and no other cache file", async () => {
  const testStore = await startStoreWithMachine();
  testStore.services.cacheFiles.contents.set("exports/old.csv", new Uint8Array(1));
  testStore.services.cacheFiles.contents.set("temporary/photo.jpg", new Uint8Array(1));

  await runExport(testStore);

  expect(listCachePaths(testStore)).not.toContain("exports/old.csv");
  expect(listCachePaths(testStore)).toContain("temporary/photo.jpg");
});

test("progress is reported after each chunk", async () => {
  const { store } = await startWithHistory();
  const ratios: number[] = [];

  await createCsvExport(store, buildRequest(), { onProgress: (ratio) => ratios.push(ratio) });

  expect(ratios).toEqual([1 / 3, 2 / 3, 1]);
});

test("no storage call reads more than 14 day records", async () => {
  const testStore = await startTestStore((await startWithHistory()).services);
  const { calls } = testStore.services.io;
  calls.length = 0;

  await runExport(testStore);

  expect(Math.max(...calls.map(({ keys }) => keys.length))).toBe(14);
});

test("a cancelled export leaves no file", async () => {
  const testStore = await startWithHistory();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const result = await createCsvExport(testStore.store, buildRequest(), options);

  expect(result).toEqual({ ok: false, failure: { code: "cancelled" } });
  expect(listCachePaths(testStore)).toEqual([]);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
  "a failure of file call %i is reported and leaves no file",
  async (failingIndex) => {
    const testStore = await startWithHistory();
    let writeIndex = -1;
    testStore.services.io.failWhen(({ operation }) => {
      if (operation !== "write" && operation !== "openWriter") return false;
      writeIndex += 1;
      return writeIndex >= failingIndex;
    });

    const result = await createCsvExport(testStore.store, buildRequest());

    expect(result.ok).toBe(false);
    expect(listCachePaths(testStore)).toEqual([]);
  },
);

test("a full disk fails with storageFull", async () => {
  const { store, services } = await startStoreWithMachine();
  jest.spyOn(services.cacheFiles, "openWriter").mockRejectedValue(new Error("ENOSPC"));

  const result = await createCsvExport(store, buildRequest());

  expect(result).toEqual({ ok: false, failure: { code: "storageFull" } });
});

test.each([
  ["day:press-1:2027-01-13", 232],
  ["products:press-1", 240],
  ["actions:press-1", 240],
])("the unreadable value %s is named, and %i intervals are written", async (key, rowCount) => {
  const { services } = await startWithHistory();
  services.openStorage("taktlog-a").values.set(key, "{");

  const { files, unreadableKeys } = await runExport(await startTestStore(services));

  expect(unreadableKeys).toEqual([key]);
  expect(files[0]?.rowCount).toBe(rowCount);
});
