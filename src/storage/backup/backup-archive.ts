import { strFromU8 } from "fflate";

import type { FileReader } from "../file-storage";
import { StorageError } from "../storage-errors";
import { type DirectoryEntry, readZipDirectory } from "../zip/zip-directory";
import { checkZipEntry, readZipEntry } from "../zip/zip-entry";
import { createEntryError } from "./backup-errors";
import { MANIFEST_PATH } from "./backup-layout";
import type { Guard } from "./record-guards";

/** Parsed JSON can take 50 times the memory of its text. A stored value has at most 1.5 MiB. */
export const MAX_JSON_LENGTH = 2_000_000;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;
const UNSAFE_PATH_PATTERN = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)/;
/** Directory entries, and the files that macOS and Windows add. */
const IGNORED_PATH_PATTERN =
  /\/$|(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

/** The entries of a backup, by their path relative to the manifest. */
export interface BackupArchive {
  hasEntry(path: string): boolean;
  /** Throws a `StorageError` for an unsafe path or an entry that cannot be read. */
  checkEntries(): void;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
}

export function createNotABackupError(): StorageError {
  return new StorageError(`Archive has no Taktlog "${MANIFEST_PATH}"`, { code: "notABackup" });
}

/** The prefix of the only manifest: empty, or the directories that a desktop tool wrapped it in. */
function findRootPrefix(entries: readonly DirectoryEntry[]): string {
  const [manifest, ...otherManifests] = entries.filter(
    ({ path }) => path === MANIFEST_PATH || path.endsWith(`/${MANIFEST_PATH}`),
  );
  if (manifest === undefined || otherManifests.length > 0) throw createNotABackupError();
  return manifest.path.slice(0, -MANIFEST_PATH.length);
}

/** Returns `undefined` if `text` is not JSON or is too long. */
export function parseJson(text: string): unknown {
  if (text.length > MAX_JSON_LENGTH) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function openArchive(file: FileReader): Promise<BackupArchive> {
  const entries = (await readZipDirectory(file))
    .map((entry) => ({ ...entry, path: entry.path.replaceAll("\\", "/") }))
    .filter(({ path }) => !IGNORED_PATH_PATTERN.test(path));
  const rootPrefix = findRootPrefix(entries);
  const entryByPath = new Map(entries.map((entry) => [entry.path, entry]));

  function checkEntries(): void {
    for (const entry of entries) {
      const { path } = entry;
      if (UNSAFE_PATH_PATTERN.test(path)) throw createEntryError("backupEntryUnsafe", path);
      // A path occurs twice, with the same content, if two breakdowns share a photo.
      const isAmbiguous = entryByPath.get(path)?.crc32 !== entry.crc32;
      if (isAmbiguous) throw createEntryError("backupEntryDamaged", path);
      checkZipEntry(entry);
    }
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    const entry = entryByPath.get(rootPrefix + path);
    if (entry === undefined) throw createEntryError("backupEntryMissing", path);
    return readZipEntry(file, entry);
  }

  return {
    hasEntry: (path) => entryByPath.has(rootPrefix + path),
    checkEntries,
    readBytes,
    readText: async (path) => strFromU8(await readBytes(path)).replace(BYTE_ORDER_MARK_PATTERN, ""),
  };
}

/** Rejects with a `StorageError` unless the entry passes `isValue` and then `isConsistent`. */
export async function readValidEntry<Value>(
  archive: BackupArchive,
  path: string,
  isValue: Guard<Value>,
  isConsistent: (value: Value) => boolean = () => true,
): Promise<Value> {
  const value = parseJson(await archive.readText(path));
  if (!isValue(value) || !isConsistent(value)) throw createEntryError("backupEntryInvalid", path);
  return value;
}
