import { splitIntoChunks } from "@/domain/collection";

import type { KeyValueStorage } from "./key-value-storage";

/** Each key binds one SQL variable, and older Android versions allow 999 per statement. */
export const MAX_KEYS_PER_CALL = 500;

/** `setMany` cannot remove a key, so a transaction writes this text, which reads as missing. */
export const TOMBSTONE = "null";

interface StagedWrite {
  readonly text: string;
  readonly onEnd: (isCommitted: boolean) => void;
}

/** Collects the writes of one command for one `setMany`. It is empty again after either end. */
export interface Transaction {
  stage(key: string, write: StagedWrite): void;
  listStagedKeys(): string[];
  listTombstoneKeys(): string[];
  /** Rejects, with nothing written, if the storage does. */
  commit(): Promise<void>;
  rollback(): void;
}

export function createTransaction(storage: KeyValueStorage): Transaction {
  const writes = new Map<string, StagedWrite>();

  function endTransaction(isCommitted: boolean): void {
    for (const write of writes.values()) write.onEnd(isCommitted);
    writes.clear();
  }

  async function commitWrites(): Promise<void> {
    if (writes.size === 0) return;
    try {
      await storage.setMany(Object.fromEntries([...writes].map(([key, { text }]) => [key, text])));
    } catch (error) {
      endTransaction(false);
      throw error;
    }
    endTransaction(true);
  }

  return {
    stage: (key, write) => writes.set(key, write),
    listStagedKeys: () => [...writes.keys()],
    listTombstoneKeys: () =>
      [...writes].flatMap(([key, { text }]) => (text === TOMBSTONE ? key : [])),
    commit: commitWrites,
    rollback: () => endTransaction(false),
  };
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(chunk);
}
