import { strFromU8 } from "fflate";

import type { FileReader } from "../file-storage";
import { StorageError } from "../storage-errors";
import {
  createView,
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  type ZipEntry,
} from "./zip-format";

// fflate's streaming `Unzip` verifies no checksum, and ends an entry that has a data descriptor at
// the first bytes that look like a signature, which a photo can contain. Its `unzipSync` needs the
// whole archive in memory. Entries are therefore located through the central directory.

const MAX_COMMENT_BYTES = 0xffff;
/** Fits a full backup with a wrapping directory and a __MACOSX entry for each file. */
const MAX_DIRECTORY_BYTES = 48_000_000;
const ENCRYPTED_FLAG = 1;
/** With this fflate option, each byte is one character. A backup's own paths are ASCII. */
const LATIN1 = true;

// Desktop tools may use Zip64 when they zip a backup again.
const ZIP64_END_RECORD = { signature: 0x06064b50, sizeBytes: 56 } as const;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;

export interface DirectoryEntry extends ZipEntry {
  readonly isEncrypted: boolean;
}

interface DirectoryRange {
  readonly offset: number;
  readonly sizeBytes: number;
}

function createIncompleteError(reason: string): StorageError {
  return new StorageError(`Central directory is ${reason}`, { code: "backupIncomplete" });
}

function getUint64(view: DataView, index: number): number {
  return view.getUint32(index, true) + view.getUint32(index + 4, true) * 2 ** 32;
}

/** The range that the end record at `index` states, if the directory ends where the record starts. */
function getDirectoryRange(
  tail: DataView,
  tailOffset: number,
  index: number,
): DirectoryRange | undefined {
  const zip64Index = index - ZIP64_LOCATOR_BYTES - ZIP64_END_RECORD.sizeBytes;
  const isZip64 =
    zip64Index >= 0 && tail.getUint32(zip64Index, true) === ZIP64_END_RECORD.signature;
  const range = isZip64
    ? { sizeBytes: getUint64(tail, zip64Index + 40), offset: getUint64(tail, zip64Index + 48) }
    : { sizeBytes: tail.getUint32(index + 12, true), offset: tail.getUint32(index + 16, true) };
  const recordOffset = tailOffset + (isZip64 ? zip64Index : index);
  return range.offset + range.sizeBytes === recordOffset ? range : undefined;
}

async function findDirectoryRange(file: FileReader): Promise<DirectoryRange | undefined> {
  const maxTailBytes =
    ZIP64_END_RECORD.sizeBytes + ZIP64_LOCATOR_BYTES + END_RECORD.sizeBytes + MAX_COMMENT_BYTES;
  const tailOffset = Math.max(0, file.sizeBytes - maxTailBytes);
  const tail = createView(await file.read(tailOffset, file.sizeBytes - tailOffset));
  for (let index = tail.byteLength - END_RECORD.sizeBytes; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) !== END_RECORD.signature) continue;
    const range = getDirectoryRange(tail, tailOffset, index);
    if (range !== undefined) return range;
  }
  return undefined;
}

/** The 64-bit values that replace, in order, the header fields that hold `ZIP64_MARKER`. */
function listZip64Values(extra: DataView): number[] {
  for (let start = 0; start + 4 <= extra.byteLength;) {
    const dataStart = start + 4;
    const end = Math.min(dataStart + extra.getUint16(start + 2, true), extra.byteLength);
    if (extra.getUint16(start, true) === ZIP64_EXTRA_ID) {
      const length = Math.floor((end - dataStart) / 8);
      return Array.from({ length }, (_, index) => getUint64(extra, dataStart + index * 8));
    }
    start = end;
  }
  return [];
}

function decodeEntry(header: DataView, path: string, extra: DataView): DirectoryEntry {
  const zip64Values = listZip64Values(extra);
  function takeSize(index: number): number {
    const value = header.getUint32(index, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  }
  return {
    path,
    isEncrypted: (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
    method: header.getUint16(10, true),
    crc32: header.getUint32(16, true),
    uncompressedBytes: takeSize(24),
    compressedBytes: takeSize(20),
    headerOffset: takeSize(42),
  };
}

function decodeDirectory(bytes: Uint8Array): DirectoryEntry[] {
  const entries: DirectoryEntry[] = [];
  for (let start = 0; start < bytes.length;) {
    const pathStart = start + DIRECTORY_HEADER.sizeBytes;
    const header = createView(bytes.subarray(start, pathStart));
    if (pathStart > bytes.length || header.getUint32(0, true) !== DIRECTORY_HEADER.signature) {
      throw createIncompleteError(`invalid at index ${start}`);
    }
    const extraStart = pathStart + header.getUint16(28, true);
    const commentStart = extraStart + header.getUint16(30, true);
    const path = strFromU8(bytes.subarray(pathStart, extraStart), LATIN1);
    entries.push(decodeEntry(header, path, createView(bytes.subarray(extraStart, commentStart))));
    start = commentStart + header.getUint16(32, true);
  }
  return entries;
}

async function startsLikeZip(file: FileReader): Promise<boolean> {
  const start = await file.read(0, 4);
  return start.length === 4 && createView(start).getUint32(0, true) === LOCAL_HEADER.signature;
}

/** Rejects with a `StorageError` unless `file` is a complete zip file. */
export async function readZipDirectory(file: FileReader): Promise<DirectoryEntry[]> {
  const range = await findDirectoryRange(file);
  if (range === undefined && (await startsLikeZip(file))) throw createIncompleteError("missing");
  if (range === undefined || range.sizeBytes > MAX_DIRECTORY_BYTES) {
    const message = `File has no central directory of at most ${MAX_DIRECTORY_BYTES} bytes`;
    throw new StorageError(message, { code: "notABackup" });
  }
  return decodeDirectory(await file.read(range.offset, range.sizeBytes));
}
