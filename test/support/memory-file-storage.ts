import type { FileStorage } from "@/storage/file-storage";

import { createMapFileStorage } from "../../dev/stand-ins/map-file-storage";
import type { IoMonitor, IoOperation } from "./io-monitor";

export interface MemoryFileStorage extends FileStorage {
  /** Direct access by path that is not recorded and never fails. */
  readonly contents: Map<string, Uint8Array>;
  readUri(uri: string): Uint8Array;
}

export interface MemoryFileStorageOptions {
  readonly name?: string;
  readonly io?: IoMonitor;
  /** Resolves a `copyFrom` source outside this storage. By default its content is the URI text. */
  readonly readExternalUri?: (uri: string) => Uint8Array;
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function createMemoryFileStorage(options: MemoryFileStorageOptions = {}): MemoryFileStorage {
  const { name = "memory", io, readExternalUri = encodeText } = options;
  const rootUri = `file:///${name}/`;
  const contents = new Map<string, Uint8Array>();

  function readUri(uri: string): Uint8Array {
    if (!uri.startsWith(rootUri)) return readExternalUri(uri);
    const bytes = contents.get(uri.slice(rootUri.length));
    if (bytes === undefined) throw new Error(`File "${uri}" does not exist`);
    return bytes;
  }

  const files = createMapFileStorage({
    contents,
    async setFile(path, bytes) {
      contents.set(path, bytes);
    },
    async deleteFile(path) {
      contents.delete(path);
    },
    getUri: (path) => rootUri + path,
    readUri: async (uri) => readUri(uri),
  });

  async function runOperation<Result>(
    operation: IoOperation,
    paths: readonly string[],
    run: () => Promise<Result>,
  ): Promise<Result> {
    io?.recordCall({ operation, resource: name, keys: paths });
    return run();
  }

  return {
    contents,
    readUri,
    getUri: (path) => files.getUri(path),
    getSize: (path) => runOperation("getSize", [path], () => files.getSize(path)),
    listDirectory: (path) => runOperation("listDirectory", [path], () => files.listDirectory(path)),
    copyFrom: (uri, path) => runOperation("copyFrom", [path], () => files.copyFrom(uri, path)),
    move: (from, to) => runOperation("move", [from, to], () => files.move(from, to)),
    removeFile: (path) => runOperation("removeFile", [path], () => files.removeFile(path)),
    removeDirectory: (path) =>
      runOperation("removeDirectory", [path], () => files.removeDirectory(path)),
    async openWriter(path) {
      const writer = await runOperation("openWriter", [path], () => files.openWriter(path));
      return {
        ...writer,
        write: (bytes) => runOperation("write", [path], () => writer.write(bytes)),
      };
    },
    async openReader(path) {
      const reader = await runOperation("openReader", [path], () => files.openReader(path));
      return {
        ...reader,
        read: (offset, length) => runOperation("read", [path], () => reader.read(offset, length)),
      };
    },
  };
}
