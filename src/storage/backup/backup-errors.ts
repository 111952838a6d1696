import type { BackupEntryFailureCode } from "@/domain/failure";

import { StorageError } from "../storage-errors";

export function createEntryError(code: BackupEntryFailureCode, path: string): StorageError {
  return new StorageError(`Archive entry "${path}" was refused with code "${code}"`, {
    code,
    path,
  });
}
