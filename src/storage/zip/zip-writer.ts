import { deflateSync, strToU8 } from "fflate";

import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRY_COUNT } from "@/domain/backup-manifest";

import type { FileWriter } from "../file-storage";
import { StorageError } from "../storage-errors";
import { calculateCrc32 } from "./crc32";
import {
  createView,
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  METHOD_DEFLATED,
  METHOD_STORED,
  type ZipEntry,
} from "./zip-format";

// fflate compresses, and this module writes the headers. fflate's `Zip` retains a stream object per
// entry (1.1 kB), and gives stored entries a data descriptor, which streaming readers can misread.

/** Without a JIT, level 1 is no faster and 16% larger, and level 6 is slower and 13% smaller. */
const DEFLATE_OPTIONS = { level: 3 } as const;
const ZIP_VERSION = 20;
/** The MS-DOS date 1980-01-01. The manifest holds the time of the backup. */
const ENTRY_DATE = 0x21;

export interface ZipWriter {
  addStored(path: string, bytes: Uint8Array): Promise<void>;
  addDeflated(path: string, text: string): Promise<void>;
  /** Writes the central directory and resolves with the size of the archive in bytes. */
  finish(): Promise<number>;
}

/** Sets the fields that a local header and a directory header share, from index `start`. */
function setSharedFields(view: DataView, start: number, entry: ZipEntry): void {
  view.setUint16(start, ZIP_VERSION, true);
  view.setUint16(start + 4, entry.method, true);
  view.setUint16(start + 8, ENTRY_DATE, true);
  view.setUint32(start + 10, entry.crc32, true);
  view.setUint32(start + 14, entry.compressedBytes, true);
  view.setUint32(start + 18, entry.uncompressedBytes, true);
  view.setUint16(start + 22, entry.path.length, true);
}

function encodeLocalHeader(entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(LOCAL_HEADER.sizeBytes + entry.path.length);
  const view = createView(bytes);
  view.setUint32(0, LOCAL_HEADER.signature, true);
  setSharedFields(view, 4, entry);
  bytes.set(strToU8(entry.path), LOCAL_HEADER.sizeBytes);
  return bytes;
}

function encodeDirectoryHeader(entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(DIRECTORY_HEADER.sizeBytes + entry.path.length);
  const view = createView(bytes);
  view.setUint32(0, DIRECTORY_HEADER.signature, true);
  view.setUint16(4, ZIP_VERSION, true);
  setSharedFields(view, 6, entry);
  view.setUint32(42, entry.headerOffset, true);
  bytes.set(strToU8(entry.path), DIRECTORY_HEADER.sizeBytes);
  return bytes;
}

function encodeEndRecord(
  entryCount: number,
  directoryBytes: number,
  directoryOffset: number,
): Uint8Array {
  const bytes = new Uint8Array(END_RECORD.sizeBytes);
  const view = createView(bytes);
  view.setUint32(0, END_RECORD.signature, true);
  view.setUint16(8, entryCount, true);
  view.setUint16(10, entryCount, true);
  view.setUint32(12, directoryBytes, true);
  view.setUint32(16, directoryOffset, true);
  return bytes;
}

/** Writes each entry to `file` at once. Paths must be ASCII. The caller closes `file`. */
export function createZipWriter(file: FileWriter): ZipWriter {
  // The encoded directory is all that grows with the archive: about 130 bytes per entry.
  let directory = new Uint8Array(0);
  let directoryBytes = 0;
  let entryCount = 0;
  let sizeBytes = 0;

  function appendToDirectory(header: Uint8Array): void {
    if (directoryBytes + header.length > directory.length) {
      const grownDirectory = new Uint8Array(2 * (directoryBytes + header.length));
      grownDirectory.set(directory);
      directory = grownDirectory;
    }
    directory.set(header, directoryBytes);
    directoryBytes += header.length;
    entryCount += 1;
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    sizeBytes += bytes.length;
    if (sizeBytes > MAX_BACKUP_BYTES || entryCount > MAX_BACKUP_ENTRY_COUNT) {
      const message = `Archive exceeds its limits at ${sizeBytes} bytes and ${entryCount} entries`;
      throw new StorageError(message, { code: "backupTooLarge" });
    }
    await file.write(bytes);
  }

  async function addEntry(path: string, method: number, content: Uint8Array): Promise<void> {
    const data = method === METHOD_DEFLATED ? deflateSync(content, DEFLATE_OPTIONS) : content;
    const entry: ZipEntry = {
      path,
      method,
      crc32: calculateCrc32(content),
      compressedBytes: data.length,
      uncompressedBytes: content.length,
      headerOffset: sizeBytes,
    };
    appendToDirectory(encodeDirectoryHeader(entry));
    await writeBytes(encodeLocalHeader(entry));
    await writeBytes(data);
  }

  return {
    addStored: (path, bytes) => addEntry(path, METHOD_STORED, bytes),
    addDeflated: (path, text) => addEntry(path, METHOD_DEFLATED, strToU8(text)),
    async finish() {
      const directoryOffset = sizeBytes;
      await writeBytes(directory.subarray(0, directoryBytes));
      await writeBytes(encodeEndRecord(entryCount, directoryBytes, directoryOffset));
      return sizeBytes;
    },
  };
}
