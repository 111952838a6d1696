import type { Failure } from "@/domain/failure";

/**
 * SQLite, POSIX, Foundation and IndexedDB each report a full disk in their own words. SQLite's
 * code 4874 (SQLITE_IOERR_SHMSIZE) means that the index of the write-ahead log could not grow.
 */
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|code:? 4874|ENOSPC|no space|enough space|out of space|quota/i;

/** Ends a command from inside the storage layer with a failure that the screen can name. */
export class StorageError extends Error {
  readonly failure: Failure;

  constructor(message: string, failure: Failure) {
    super(message);
    this.name = "StorageError";
    this.failure = failure;
  }
}

export function createUnreadableError(key: string): StorageError {
  return new StorageError(`Value for key "${key}" does not match its schema`, {
    code: "valueUnreadable",
    key,
  });
}

export function toFailure(error: unknown): Failure {
  if (error instanceof StorageError) return error.failure;
  const detail = String(error);
  return STORAGE_FULL_PATTERN.test(detail)
    ? { code: "storageFull" }
    : { code: "storageFailed", detail };
}
