import { RECENT_DAY_COUNT } from "@/domain/limits";
import { parseKey } from "@/domain/storage-keys";
import { addDays, toLocalDay } from "@/domain/time";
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

/** Start-up reads the setup and the last days. Screens and background work read the other keys. */
function isHistoryKey(key: string, today: string): boolean {
  const { kind, period } = parseKey(key);
  if (kind === "day" && period !== undefined) return period < addDays(today, -RECENT_DAY_COUNT);
  // Start-up finds an ongoing breakdown in the log of the current month.
  if (kind === "breakdownLog") return period !== today.slice(0, 7);
  return kind === "actions" || period !== undefined;
}

function overrideHistoryReads(services: Services, readHistory: () => Promise<never>): Services {
  return {
    ...services,
    openStorage(name) {
      const storage = services.openStorage(name);
      const today = toLocalDay(services.clock.getNowMs());
      return {
        ...storage,
        getMany: (keys) =>
          keys.some((key) => isHistoryKey(key, today)) ? readHistory() : storage.getMany(keys),
      };
    },
  };
}

/** The app starts. Its first read of actions then blocks the queue, so every query stays pending. */
export function suspendHistoryReads(services: Services): Services {
  return overrideHistoryReads(services, createPendingPromise);
}

/** The app starts, and every query that needs actions, summaries or an older day fails. */
export function rejectHistoryReads(services: Services): Services {
  return overrideHistoryReads(services, () =>
    Promise.reject(new Error("disk I/O error (code 10 SQLITE_IOERR)")),
  );
}

/** Every product list reads as truncated JSON. */
export function damageProductLists(services: Services): Services {
  return {
    ...services,
    openStorage(name) {
      const storage = services.openStorage(name);
      return {
        ...storage,
        async getMany(keys) {
          const productKeys = keys.filter((key) => parseKey(key).kind === "products");
          const damagedValues = Object.fromEntries(productKeys.map((key) => [key, "[{"]));
          return { ...(await storage.getMany(keys)), ...damagedValues };
        },
      };
    },
  };
}

/** An effect of the root layout throws, which shows the crash screen. */
export function crashRendering(services: Services): Services {
  function setColorScheme(): never {
    throw new Error('Exception from the scenario "crash"');
  }
  return { ...services, device: { ...services.device, setColorScheme } };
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

/** Every stored photo resolves to a URI without image data. */
export function hidePhotoFiles(services: Services): Services {
  return { ...services, documentFiles: { ...services.documentFiles, getUri: () => "data:," } };
}
