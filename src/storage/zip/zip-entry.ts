import { Inflate } from "fflate";

import { MAX_BACKUP_ENTRY_BYTES } from "@/domain/backup-manifest";

import { createEntryError } from "../backup/backup-errors";
import type { FileReader } from "../file-storage";
import { StorageError } from "../storage-errors";
import { calculateCrc32 } from "./crc32";
import type { DirectoryEntry } from "./zip-directory";
import { createView, LOCAL_HEADER, METHOD_DEFLATED, METHOD_STORED } from "./zip-format";

/** Deflate expands at most 1,032-fold, so one chunk yields at most 8.5 MB beyond the stated size. */
const INFLATE_CHUNK_BYTES = 8192;

/** Throws a `StorageError` if the directory already shows that `entry` cannot be read. */
export function checkZipEntry(entry: DirectoryEntry): void {
  if (entry.isEncrypted || ![METHOD_STORED, METHOD_DEFLATED].includes(entry.method)) {
    const message = `Entry "${entry.path}" has method ${entry.method} and isEncrypted ${entry.isEncrypted}`;
    throw new StorageError(message, { code: "backupUnsupportedZip" });
  }
  if (Math.max(entry.uncompressedBytes, entry.compressedBytes) > MAX_BACKUP_ENTRY_BYTES) {
    throw createEntryError("backupEntryTooLarge", entry.path);
  }
}

/** Stops as soon as the output exceeds the size that the directory states. */
function inflateEntry(data: Uint8Array, entry: DirectoryEntry): Uint8Array {
  const content = new Uint8Array(entry.uncompressedBytes);
  let contentBytes = 0;
  const inflate = new Inflate((chunk) => {
    if (contentBytes + chunk.length > content.length) {
      throw createEntryError("backupEntryTooLarge", entry.path);
    }
    content.set(chunk, contentBytes);
    contentBytes += chunk.length;
  });
  try {
    for (let start = 0; start < data.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflate.push(data.subarray(start, end), end >= data.length);
    }
  } catch (error) {
    throw error instanceof StorageError
      ? error
      : createEntryError("backupEntryDamaged", entry.path);
  }
  return content.subarray(0, contentBytes);
}

async function readEntryData(file: FileReader, entry: DirectoryEntry): Promise<Uint8Array> {
  const pathOffset = entry.headerOffset + LOCAL_HEADER.sizeBytes;
  if (pathOffset > file.sizeBytes) throw createEntryError("backupEntryDamaged", entry.path);
  const header = createView(await file.read(entry.headerOffset, LOCAL_HEADER.sizeBytes));
  const dataOffset = pathOffset + header.getUint16(26, true) + header.getUint16(28, true);
  if (dataOffset + entry.compressedBytes > file.sizeBytes) {
    throw createEntryError("backupEntryDamaged", entry.path);
  }
  return file.read(dataOffset, entry.compressedBytes);
}

/** Rejects with a `StorageError` unless the content has the stated size and checksum. */
export async function readZipEntry(file: FileReader, entry: DirectoryEntry): Promise<Uint8Array> {
  checkZipEntry(entry);
  const data = await readEntryData(file, entry);
  const content = entry.method === METHOD_DEFLATED ? inflateEntry(data, entry) : data;
  if (content.length !== entry.uncompressedBytes || calculateCrc32(content) !== entry.crc32) {
    throw createEntryError("backupEntryDamaged", entry.path);
  }
  return content;
}
