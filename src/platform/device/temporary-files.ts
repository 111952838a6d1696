import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** Long enough for a draft with picked photos to survive a restart of the app. */
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** The root of `Services.cacheFiles`. The rest of the cache directory belongs to libraries. */
export function getCacheRoot(): Directory {
  return new Directory(Paths.cache, "files");
}

function getTemporaryDirectory(): Directory {
  return new Directory(getCacheRoot(), "temporary");
}

/** Returns a unique location whose directory exists. The file itself is not created. */
export function reserveTemporaryFile(extension: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, `${randomUUID()}.${extension}`);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function removeExpiredTemporaryFiles(nowMs: number): void {
  const directory = getTemporaryDirectory();
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    const modifiedAtMs = entry instanceof File ? entry.lastModified : null;
    if (modifiedAtMs !== null && nowMs - modifiedAtMs > MAX_AGE_MS) entry.delete();
  }
}
