import { createUnreadableError } from "./storage-errors";
import type { Table } from "./table";

/** The value under one key. A missing value reads as the default; an unreadable one never does. */
export interface StoredValue<Value> {
  /** Rejects with a `StorageError` if the value is unreadable. */
  read(): Promise<Value>;
  readIfReadable(): Promise<Value | undefined>;
  /** Stages the result of `getNext`. It reads first, so it cannot replace an unreadable value. */
  update(getNext: (current: Value) => Value): Promise<void>;
}

export function createStoredValue<Value>(
  table: Table<Value>,
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  async function readIfReadable(): Promise<Value | undefined> {
    const result = await table.read(key);
    return result.status === "missing" ? defaultValue : result.value;
  }

  async function readValue(): Promise<Value> {
    const value = await readIfReadable();
    if (value === undefined) throw createUnreadableError(key);
    return value;
  }

  async function updateValue(getNext: (current: Value) => Value): Promise<void> {
    const current = await readValue();
    const next = getNext(current);
    if (next !== current) table.stage(key, next);
  }

  return { read: readValue, readIfReadable, update: updateValue };
}
