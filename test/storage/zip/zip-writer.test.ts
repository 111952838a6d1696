import { strToU8 } from "fflate";

import { calculateCrc32 } from "@/storage/zip/crc32";
import { createZipWriter, type ZipWriter } from "@/storage/zip/zip-writer";

async function createZipWithEntries(entryCount: number): Promise<ZipWriter> {
  const zip = createZipWriter({ write: async () => undefined, close: async () => undefined });
  const content = new Uint8Array(1);
  for (let index = 0; index < entryCount; index += 1) await zip.addStored(`${index}`, content);
  return zip;
}

test("calculateCrc32 returns the standard check value", () => {
  expect(calculateCrc32(strToU8("123456789"))).toBe(0xcbf43926);
});

test("the writer refuses entry 65,536", async () => {
  const zip = await createZipWithEntries(65_535);

  const addition = zip.addStored("last", new Uint8Array(1));

  await expect(addition).rejects.toMatchObject({ failure: { code: "backupTooLarge" } });
});
