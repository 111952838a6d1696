import { getPeriod } from "@/domain/period";

import { requestReport } from "../../support/share-report";
import { captureInterval, startStoreWithMachine, type TestStore } from "../../support/test-store";

async function startCapturedMachine(name = "Press 1"): Promise<TestStore> {
  const testStore = await startStoreWithMachine({ name });
  await captureInterval(testStore.store, "2027-01-12 06:00");
  return testStore;
}

test("the PDF is shared under a safe file name", async () => {
  const testStore = await startCapturedMachine("../Presse Ü/1");

  await requestReport(testStore);

  const { cacheFiles, fileExchange } = testStore.services;
  const path = "exports/report/taktlog_oee-report_presse-ue-1_2027-01-01_2027-01-31.pdf";
  expect(fileExchange.sharedFiles).toMatchObject([
    { uri: cacheFiles.getUri(path), mimeType: "application/pdf" },
  ]);
});

test("a new report replaces the previous file", async () => {
  const testStore = await startCapturedMachine();
  await requestReport(testStore);

  await requestReport(testStore, { period: getPeriod("day", "2027-01-12") });

  expect(await testStore.services.cacheFiles.listDirectory("exports/report")).toMatchObject([
    { name: "taktlog_oee-report_press-1_2027-01-12.pdf" },
  ]);
});

test("an empty period prints nothing", async () => {
  const testStore = await startStoreWithMachine();

  expect(await requestReport(testStore)).toEqual({ ok: false, failure: { code: "emptyPeriod" } });
  expect(testStore.services.printer.jobs).toEqual([]);
});

test.each([
  ["An error occurred while writing the PDF", "printFailed"],
  ["ENOSPC (No space left on device)", "storageFull"],
])("the print error %j gives the failure %s", async (message, code) => {
  const testStore = await startCapturedMachine();
  jest.spyOn(testStore.services.printer, "printToPdf").mockRejectedValue(new Error(message));

  expect(await requestReport(testStore)).toEqual({ ok: false, failure: { code } });
});

test("an error of the share sheet gives the failure shareFailed", async () => {
  const testStore = await startCapturedMachine();
  jest.spyOn(testStore.services.fileExchange, "shareFile").mockRejectedValue(new Error("Busy"));

  expect(await requestReport(testStore)).toEqual({ ok: false, failure: { code: "shareFailed" } });
});

test("an aborted report opens no share sheet", async () => {
  const testStore = await startCapturedMachine();

  await requestReport(testStore, { signal: AbortSignal.abort() });

  expect(testStore.services.fileExchange.sharedFiles).toEqual([]);
});
