import type { Services } from "@/platform/services";
import type { FileStorage } from "@/storage/file-storage";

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
