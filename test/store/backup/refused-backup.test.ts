import { Buffer } from "node:buffer";

import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import type { Failure } from "@/domain/failure";

import {
  createBackupBytes,
  DECEMBER_PHOTO_URI,
  editArchive,
  getStoredData,
  JANUARY_PATH,
  replaceInEntry,
  restoreBytes,
  startStoreWithPlant,
  type StoredData,
} from "../../support/backup";
import { startStoreWithMachine } from "../../support/test-store";

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 150 };

// Field offsets in a central directory header.
const FLAGS_OFFSET = 8;
const METHOD_OFFSET = 10;
const UNCOMPRESSED_SIZE_OFFSET = 24;
const PATH_OFFSET = 46;

let backupBytes: Uint8Array;
let backupData: StoredData;

beforeAll(async () => {
  const plant = await startStoreWithPlant();
  backupBytes = await createBackupBytes(plant);
  backupData = getStoredData(plant);
});

function setDirectoryField(path: string, offset: number, value: number, byteCount: 2 | 4): Buffer {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUIntLE(value, bytes.lastIndexOf(path) - PATH_OFFSET + offset, byteCount);
  return bytes;
}

function addEntry(path: string): Uint8Array {
  return editArchive(backupBytes, (entries) => ({ ...entries, [path]: strToU8("content") }));
}

function removeEntry(path: string): Uint8Array {
  return editArchive(backupBytes, ({ [path]: _removed, ...entries }) => entries);
}

function changePhotoByte(): Buffer {
  const bytes = Buffer.from(backupBytes);
  bytes.write("X", bytes.indexOf("file:///picker/finished.jpg"));
  return bytes;
}

function editJanuary(searchText: string, replacement: string): () => Uint8Array {
  return () => replaceInEntry(backupBytes, JANUARY_PATH, searchText, replacement);
}

const INVALID_JANUARY: Failure = { code: "backupEntryInvalid", path: JANUARY_PATH };

const CASES: [string, () => Uint8Array, Failure][] = [
  ["an empty file", () => new Uint8Array(), { code: "notABackup" }],
  ["a PDF", () => strToU8("%PDF-1.7 ".repeat(20)), { code: "notABackup" }],
  ["another zip", () => zipSync({ "report.csv": strToU8("a,b") }), { code: "notABackup" }],
  [
    "a zip with another app's manifest",
    () => zipSync({ "manifest.json": strToU8('{"name":"extension"}') }),
    { code: "notABackup" },
  ],
  ["a truncated zip", () => backupBytes.slice(0, -200), { code: "backupIncomplete" }],
  [
    "a newer format version",
    () => replaceInEntry(backupBytes, "manifest.json", '"formatVersion":1', '"formatVersion":2'),
    { code: "backupNewerVersion" },
  ],
  [
    "an encrypted entry",
    () => setDirectoryField(JANUARY_PATH, FLAGS_OFFSET, 1, 2),
    { code: "backupUnsupportedZip" },
  ],
  [
    "an entry compressed with bzip2",
    () => setDirectoryField(JANUARY_PATH, METHOD_OFFSET, 12, 2),
    { code: "backupUnsupportedZip" },
  ],
  [
    "a changed photo byte",
    changePhotoByte,
    { code: "backupEntryDamaged", path: DECEMBER_PHOTO_URI },
  ],
  [
    "a missing month",
    () => removeEntry(JANUARY_PATH),
    { code: "backupEntryMissing", path: JANUARY_PATH },
  ],
  [
    "a missing photo",
    () => removeEntry(DECEMBER_PHOTO_URI),
    { code: "backupEntryMissing", path: DECEMBER_PHOTO_URI },
  ],
  ["invalid JSON", editJanuary("{", "{{"), INVALID_JANUARY],
  ["a negative piece count", editJanuary(",135,", ",-1,"), INVALID_JANUARY],
  ["an unknown reason", editJanuary('"changeover"', '"x"'), INVALID_JANUARY],
  ["an unknown interval", editJanuary('"intervalId":[0', '"intervalId":[8'), INVALID_JANUARY],
  ["a record of another machine", editJanuary('"press-1"', '"saw-2"'), INVALID_JANUARY],
  ["a photoUri outside the directory", editJanuary('"photos/', '"photos/../'), INVALID_JANUARY],
  [
    "a shift of an unknown machine",
    () => replaceInEntry(backupBytes, "data/shifts.json", '"press-1"', '"x"'),
    { code: "backupEntryInvalid", path: "data/shifts.json" },
  ],
  [
    "an unknown ongoing breakdown",
    () => replaceInEntry(backupBytes, "data/machines.json", '"ongoing"', '"x"'),
    { code: "backupEntryInvalid", path: "data/machines.json" },
  ],
  [
    "a path that leaves the photo directory",
    () => addEntry("photos/../../note.jpg"),
    { code: "backupEntryUnsafe", path: "photos/../../note.jpg" },
  ],
  [
    "such a path with backslashes",
    () => addEntry("photos\\..\\note.jpg"),
    { code: "backupEntryUnsafe", path: "photos/../note.jpg" },
  ],
  [
    "an absolute path",
    () => addEntry("/note.jpg"),
    { code: "backupEntryUnsafe", path: "/note.jpg" },
  ],
  [
    "an entry that states more than 50 MB",
    () => setDirectoryField(JANUARY_PATH, UNCOMPRESSED_SIZE_OFFSET, 50_000_001, 4),
    { code: "backupEntryTooLarge", path: JANUARY_PATH },
  ],
  [
    "an entry that expands past its stated size",
    () => setDirectoryField(JANUARY_PATH, UNCOMPRESSED_SIZE_OFFSET, 100, 4),
    { code: "backupEntryTooLarge", path: JANUARY_PATH },
  ],
];

test.each(CASES)(
  "%s is refused with its cause and changes nothing",
  async (_, getBytes, failure) => {
    const target = await startStoreWithMachine({ id: "lathe-4" });
    const expectedData = getStoredData(target);

    const result = await restoreBytes(target, getBytes());

    expect(result).toEqual({ ok: false, failure });
    expect(getStoredData(target)).toEqual(expectedData);
  },
);

async function expectOriginalOrRefusal(bytes: Uint8Array): Promise<void> {
  const target = await startStoreWithMachine({ id: "lathe-4" });
  const oldData = getStoredData(target);

  const result = await restoreBytes(target, bytes);

  expect(getStoredData(target)).toEqual(result.ok ? backupData : oldData);
  expect(result.ok ? "restored" : result.failure.code).toMatch(/^(restored$|notABackup$|backup)/);
}

describe("a damaged backup gives the original data or a refusal that names the backup", () => {
  const createIndex = (): fc.Arbitrary<number> => fc.noBias(fc.nat(backupBytes.length - 1));

  test("with changed bytes", async () => {
    const changes = fc.array(fc.tuple(createIndex(), fc.nat(255)), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(changes, (pairs) => {
      const bytes = Uint8Array.from(backupBytes);
      for (const [index, value] of pairs) bytes[index] = value;
      return expectOriginalOrRefusal(bytes);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test("with a range removed", async () => {
    const property = fc.asyncProperty(createIndex(), createIndex(), (start, length) =>
      expectOriginalOrRefusal(
        Buffer.concat([backupBytes.subarray(0, start), backupBytes.subarray(start + length)]),
      ),
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test("with entries removed", async () => {
    const entries = Object.entries(unzipSync(backupBytes));
    const keptEntries = fc.shuffledSubarray(entries, { minLength: entries.length - 2 });
    const property = fc.asyncProperty(keptEntries, (kept) =>
      expectOriginalOrRefusal(zipSync(Object.fromEntries(kept))),
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
