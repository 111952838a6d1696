import type { FileEntry, FileReader, FileStorage } from "@/storage/file-storage";

/** File contents by path. Directories exist only as prefixes of these paths. */
export interface FileMap {
  readonly contents: ReadonlyMap<string, Uint8Array>;
  setFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  getUri(path: string): string;
  readUri(uri: string): Promise<Uint8Array>;
}

export function createBytesReader(bytes: Uint8Array): FileReader {
  return {
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => undefined,
  };
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getDirectoryPrefix(path: string): string {
  return path === "" ? "" : `${path}/`;
}

export function createMapFileStorage(fileMap: FileMap): FileStorage {
  function getContent(path: string): Uint8Array {
    const bytes = fileMap.contents.get(path);
    if (bytes === undefined) throw new Error(`File "${path}" does not exist`);
    return bytes;
  }

  return {
    getUri: (path) => fileMap.getUri(path),
    getSize: async (path) => fileMap.contents.get(path)?.length ?? null,
    async listDirectory(path) {
      const prefix = getDirectoryPrefix(path);
      const entriesByName = new Map<string, FileEntry>();
      for (const [filePath, bytes] of fileMap.contents) {
        if (!filePath.startsWith(prefix)) continue;
        const [name = "", ...remainingSegments] = filePath.slice(prefix.length).split("/");
        const isDirectory = remainingSegments.length > 0;
        entriesByName.set(name, { name, isDirectory, sizeBytes: isDirectory ? 0 : bytes.length });
      }
      return [...entriesByName.values()];
    },
    async copyFrom(sourceUri, path) {
      await fileMap.setFile(path, await fileMap.readUri(sourceUri));
    },
    async move(sourcePath, targetPath) {
      await fileMap.setFile(targetPath, getContent(sourcePath));
      await fileMap.deleteFile(sourcePath);
    },
    removeFile: (path) => fileMap.deleteFile(path),
    async removeDirectory(path) {
      const prefix = getDirectoryPrefix(path);
      const filePaths = [...fileMap.contents.keys()].filter((key) => key.startsWith(prefix));
      await Promise.all(filePaths.map((filePath) => fileMap.deleteFile(filePath)));
    },
    async openWriter(path) {
      // As on a device, the file appears at `path` when the writer is closed.
      const chunks: Uint8Array[] = [];
      return {
        async write(bytes) {
          chunks.push(bytes.slice());
        },
        close: () => fileMap.setFile(path, concatenateChunks(chunks)),
      };
    },
    openReader: async (path) => createBytesReader(getContent(path)),
  };
}
