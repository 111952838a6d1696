import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileEntry, FileReader, FileStorage, FileWriter } from "@/storage/file-storage";

import { deleteIfExists, reserveTemporaryFile } from "./temporary-files";

const MIN_AVAILABLE_BYTES = 50_000_000;

/** iOS translates its file errors, so only the available space identifies a full disk. */
function toWriteError(error: unknown): unknown {
  const availableBytes = Paths.availableDiskSpace;
  if (availableBytes >= MIN_AVAILABLE_BYTES) return error;
  return new Error(`ENOSPC: availableDiskSpace is ${availableBytes} bytes`, { cause: error });
}

async function moveFile(source: File, target: File): Promise<void> {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

/** Writes are not atomic, so `target` only ever receives a complete temporary file. */
async function replaceFile(target: File, temporaryUri: string): Promise<void> {
  try {
    await moveFile(new File(temporaryUri), target);
  } catch (error) {
    deleteIfExists(new File(temporaryUri));
    throw error;
  }
}

export async function copyToTemporaryFile(source: File): Promise<File> {
  const temporaryFile = reserveTemporaryFile("tmp");
  try {
    await source.copy(temporaryFile);
    return temporaryFile;
  } catch (error) {
    const writeError = toWriteError(error);
    deleteIfExists(temporaryFile);
    throw writeError;
  }
}

function openFileWriter(target: File): FileWriter {
  const temporaryFile = reserveTemporaryFile("tmp");
  temporaryFile.create();
  const handle = temporaryFile.open(FileMode.WriteOnly);
  let isOpen = true;

  return {
    async write(bytes) {
      try {
        handle.writeBytes(bytes);
      } catch (error) {
        const writeError = toWriteError(error);
        if (isOpen) handle.close();
        isOpen = false;
        deleteIfExists(temporaryFile);
        throw writeError;
      }
    },
    async close() {
      if (!isOpen) return;
      isOpen = false;
      handle.close();
      await replaceFile(target, temporaryFile.uri);
    },
  };
}

export function openFileReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function describeEntry(entry: File | Directory): FileEntry {
  if (entry instanceof Directory) return { name: entry.name, isDirectory: true, sizeBytes: 0 };
  return { name: entry.name, isDirectory: false, sizeBytes: entry.size };
}

function splitPath(path: string): string[] {
  const segments = path.split("/");
  if (segments.includes("..")) throw new Error(`Path "${path}" leaves the root directory`);
  return segments;
}

export function createFileStorage(root: Directory): FileStorage {
  const getFile = (path: string): File => new File(root, ...splitPath(path));
  const getDirectory = (path: string): Directory => new Directory(root, ...splitPath(path));

  return {
    getUri: (path) => getFile(path).uri,
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map(describeEntry) : [];
    },
    async copyFrom(sourceUri, path) {
      const target = getFile(path);
      const temporaryFile = await copyToTemporaryFile(new File(sourceUri));
      await replaceFile(target, temporaryFile.uri);
    },
    move: async (sourcePath, targetPath) => moveFile(getFile(sourcePath), getFile(targetPath)),
    removeFile: async (path) => deleteIfExists(getFile(path)),
    removeDirectory: async (path) => deleteIfExists(getDirectory(path)),
    openWriter: async (path) => openFileWriter(getFile(path)),
    openReader: async (path) => openFileReader(getFile(path)),
  };
}
