import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceFileExchange } from "@/platform/device/file-exchange";
import type { FileReader } from "@/storage/file-storage";

import { clearDeviceFiles, listFileUris, writeTextFile } from "../../support/device-files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CONTENT_URI = "content://downloads/document/17";

function selectFile(file: File | null): void {
  Object.assign(File, { pickFileAsync: async () => ({ canceled: file === null, result: file }) });
}

async function openSelectedFile(uri: string): Promise<FileReader> {
  selectFile(new File(writeTextFile(uri, "ABCD")));
  const pickedFile = await deviceFileExchange.pickFile();
  if (pickedFile === null) throw new Error(`pickFile returned null for "${uri}"`);
  return pickedFile.openReader();
}

afterEach(clearDeviceFiles);

test("shareFile passes the URI and the MIME type to the share sheet", async () => {
  await deviceFileExchange.shareFile("file:///cache/a.csv", "text/csv");

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/a.csv", { mimeType: "text/csv" });
});

test("pickFile resolves with null when the user cancels", async () => {
  selectFile(null);

  expect(await deviceFileExchange.pickFile()).toBeNull();
});

test.each([`${Paths.cache.uri}backup.zip`, CONTENT_URI])(
  "the file picked at %s can be read from an offset",
  async (uri) => {
    const reader = await openSelectedFile(uri);

    expect([...(await reader.read(1, 2))]).toEqual([66, 67]);
  },
);

test("closing the reader of a content URI removes its local copy", async () => {
  const reader = await openSelectedFile(CONTENT_URI);

  await reader.close();

  expect(listFileUris(Paths.cache)).toEqual([]);
});
