import { Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { createFileStorage } from "@/platform/device/file-storage";
import { createPrinter } from "@/platform/device/printer";
import { getCacheRoot } from "@/platform/device/temporary-files";

import { clearDeviceFiles, listFileUris, writeTextFile } from "../../support/device-files";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const cacheFiles = createFileStorage(getCacheRoot());
const printer = createPrinter(cacheFiles);

beforeEach(() => {
  clearDeviceFiles();
  const uri = writeTextFile(`${Paths.cache.uri}Print/output.pdf`, "%PDF");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
});

test("printToPdf prints on A4", async () => {
  await printer.printToPdf("<p>OEE</p>", "report.pdf");

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>OEE</p>", width: 595, height: 842 }),
  );
});

test("printToPdf leaves only the file at cachePath", async () => {
  await printer.printToPdf("<p>OEE</p>", "exports/report.pdf");

  expect(listFileUris(Paths.cache)).toEqual([cacheFiles.getUri("exports/report.pdf")]);
});
