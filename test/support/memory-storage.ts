import { Buffer } from "node:buffer";

import type { KeyValueStorage } from "@/storage/key-value-storage";

import type { IoMonitor, IoOperation } from "./io-monitor";

// Android cannot read a row larger than the 2 MiB CursorWindow.
const MAX_READ_BYTES = 2 * 1024 * 1024;
// SQLite before 3.32 binds at most 999 variables in one statement.
const MAX_KEY_COUNT = 999;

export interface MemoryStorage extends KeyValueStorage {
  /** Direct access that is not recorded and never fails. */
  readonly values: Map<string, string>;
}

function assertKeyCount(keys: readonly string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`The call has ${keys.length} keys; the limit is ${MAX_KEY_COUNT}`);
  }
}

function assertReadable(key: string, value: string): void {
  const sizeBytes = Buffer.byteLength(value);
  if (sizeBytes > MAX_READ_BYTES) {
    throw new Error(`Value for key "${key}" is ${sizeBytes} bytes; the limit is ${MAX_READ_BYTES}`);
  }
}

export function createMemoryStorage(io?: IoMonitor, databaseName = "memory"): MemoryStorage {
  const values = new Map<string, string>();

  function recordCall(operation: IoOperation, keys: readonly string[] = []): void {
    io?.recordCall({ operation, resource: databaseName, keys });
  }

  return {
    values,
    async getMany(keys) {
      recordCall("getMany", keys);
      assertKeyCount(keys);
      const result: Record<string, string | null> = {};
      for (const key of keys) {
        const value = values.get(key) ?? null;
        if (value !== null) assertReadable(key, value);
        result[key] = value;
      }
      return result;
    },
    async setMany(entries) {
      recordCall("setMany", Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys) {
      recordCall("removeMany", keys);
      assertKeyCount(keys);
      for (const key of keys) values.delete(key);
    },
    async getAllKeys() {
      recordCall("getAllKeys");
      return [...values.keys()];
    },
    async clear() {
      recordCall("clear");
      values.clear();
    },
  };
}

export interface MemoryDatabases {
  readonly databases: Map<string, MemoryStorage>;
  /** Returns the same instance for the same name, so data survives a simulated restart. */
  readonly openStorage: (databaseName: string) => MemoryStorage;
}

export function createMemoryDatabases(io?: IoMonitor): MemoryDatabases {
  const databases = new Map<string, MemoryStorage>();
  return {
    databases,
    openStorage(databaseName) {
      const storage = databases.get(databaseName) ?? createMemoryStorage(io, databaseName);
      databases.set(databaseName, storage);
      return storage;
    },
  };
}
