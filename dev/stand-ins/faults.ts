import type { Services } from "@/platform/services";
import type { FileStorage, FileWriter } from "@/storage/file-storage";

const SUSPEND_AFTER_BYTES = 100_000;

function rejectWithDiskFull(): Promise<never> {
  return Promise.reject(new Error("database or disk is full (code 13 SQLITE_FULL)"));
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function rejectFileWrites(files: FileStorage): FileStorage {
  return { ...files, copyFrom: rejectWithDiskFull, openWriter: rejectWithDiskFull };
}

export function denyPhotoAccess(services: Services): Services {
  return {
    ...services,
    photoPicker: { ...services.photoPicker, pickPhotos: async () => ({ status: "denied" }) },
  };
}

export function rejectWrites(services: Services): Services {
  return {
    ...services,
    openStorage: (name) => ({ ...services.openStorage(name), setMany: rejectWithDiskFull }),
    documentFiles: rejectFileWrites(services.documentFiles),
    cacheFiles: rejectFileWrites(services.cacheFiles),
    printer: { printToPdf: rejectWithDiskFull },
  };
}

export function suspendReads(services: Services): Services {
  return {
    ...services,
    openStorage: (name) => ({
      ...services.openStorage(name),
      getMany: createPendingPromise,
      getAllKeys: createPendingPromise,
    }),
  };
}

/** A cache file stops at `SUSPEND_AFTER_BYTES`, so that an export stays in progress. */
export function suspendExports(services: Services): Services {
  async function openWriter(path: string): Promise<FileWriter> {
    const writer = await services.cacheFiles.openWriter(path);
    let byteCount = 0;
    return {
      ...writer,
      write(bytes) {
        byteCount += bytes.length;
        return byteCount > SUSPEND_AFTER_BYTES ? createPendingPromise() : writer.write(bytes);
      },
    };
  }
  return { ...services, cacheFiles: { ...services.cacheFiles, openWriter } };
}
