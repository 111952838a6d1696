import { Directory, File, Paths } from "expo-file-system";

import { createFileStorage } from "@/platform/device/file-storage";
import {
  removeExpiredTemporaryFiles,
  reserveTemporaryFile,
} from "@/platform/device/temporary-files";

import { clearDeviceFiles, listFileUris, writeTextFile } from "../../support/device-files";

const HOUR_MS = 3_600_000;
const files = createFileStorage(new Directory(Paths.document, "files"));

function readText(path: string): string {
  return new File(files.getUri(path)).textSync();
}

function throwDiskFull(): never {
  throw new Error("ENOSPC");
}

afterEach(() => {
  jest.restoreAllMocks();
  clearDeviceFiles();
});

test("openWriter stores the chunks in order and creates the parent directories", async () => {
  const writer = await files.openWriter("exports/2027/a.csv");
  await writer.write(Uint8Array.of(65, 66));
  await writer.write(Uint8Array.of(67));
  await writer.close();

  expect(readText("exports/2027/a.csv")).toBe("ABC");
});

test("openWriter keeps the previous content until the writer is closed", async () => {
  writeTextFile(files.getUri("a.csv"), "previous");

  const writer = await files.openWriter("a.csv");
  await writer.write(Uint8Array.of(65));

  expect(readText("a.csv")).toBe("previous");
});

test("a failed write leaves no file, even if the writer is closed afterwards", async () => {
  jest.spyOn(File.prototype, "open").mockReturnValue({
    writeBytes: throwDiskFull,
    readBytes: throwDiskFull,
    close: () => undefined,
    offset: 0,
    size: 0,
  });
  const writer = await files.openWriter("a.csv");

  await expect(writer.write(Uint8Array.of(65))).rejects.toThrow("ENOSPC");
  await writer.close();

  expect([...listFileUris(Paths.document), ...listFileUris(Paths.cache)]).toEqual([]);
});

test("copyFrom replaces an existing file", async () => {
  writeTextFile(files.getUri("photos/a.jpg"), "previous");

  await files.copyFrom(writeTextFile(`${Paths.cache.uri}source.jpg`, "next"), "photos/a.jpg");

  expect(readText("photos/a.jpg")).toBe("next");
});

test("copyFrom removes its temporary file if the move fails", async () => {
  const sourceUri = writeTextFile(`${Paths.cache.uri}source.jpg`, "photo");
  jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("ENOSPC"));

  await expect(files.copyFrom(sourceUri, "a.jpg")).rejects.toThrow("ENOSPC");

  expect(listFileUris(Paths.cache)).toEqual([sourceUri]);
});

test.each([
  { availableBytes: 4096, expectedMessage: "ENOSPC" },
  { availableBytes: 500_000_000, expectedMessage: "Fehler beim Kopieren" },
])(
  "copyFrom with $availableBytes available bytes reports a translated error as $expectedMessage",
  async ({ availableBytes, expectedMessage }) => {
    const sourceUri = writeTextFile(`${Paths.cache.uri}source.jpg`, "photo");
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(availableBytes);
    jest.spyOn(File.prototype, "copy").mockRejectedValue(new Error("Fehler beim Kopieren"));

    await expect(files.copyFrom(sourceUri, "a.jpg")).rejects.toThrow(expectedMessage);
  },
);

test("move creates the target directory and removes the source", async () => {
  writeTextFile(files.getUri("a.jpg"), "photo");

  await files.move("a.jpg", "photos/b.jpg");

  expect(listFileUris(Paths.document)).toEqual([files.getUri("photos/b.jpg")]);
});

test("openReader returns fewer bytes than requested at the end of the file", async () => {
  writeTextFile(files.getUri("a.txt"), "ABCD");
  const reader = await files.openReader("a.txt");

  expect([...(await reader.read(2, 10))]).toEqual([67, 68]);
});

test("listDirectory describes files and directories", async () => {
  writeTextFile(files.getUri("a.txt"), "ABC");
  writeTextFile(files.getUri("photos/b.jpg"), "photo");

  expect(await files.listDirectory("")).toEqual([
    { name: "a.txt", isDirectory: false, sizeBytes: 3 },
    { name: "photos", isDirectory: true, sizeBytes: 0 },
  ]);
});

test.each([
  ["getSize", null],
  ["listDirectory", []],
  ["removeFile", undefined],
  ["removeDirectory", undefined],
] as const)("%s resolves with %j for a missing path", async (method, expected) => {
  expect(await files[method]("missing")).toEqual(expected);
});

test("a path that leaves the root directory is rejected", async () => {
  await expect(files.openWriter("photos/../../a.jpg")).rejects.toThrow("leaves the root directory");
});

test.each([
  { ageHours: 23, exists: true },
  { ageHours: 25, exists: false },
])("a temporary file aged $ageHours h exists after cleanup: $exists", ({ ageHours, exists }) => {
  const file = reserveTemporaryFile("jpg");
  file.create();

  removeExpiredTemporaryFiles((file.lastModified ?? 0) + ageHours * HOUR_MS);

  expect(file.exists).toBe(exists);
});
