import * as Schema from "effect/Schema";

import { splitIntoChunks } from "@/domain/collection";

import { createBoundedCache } from "./bounded-cache";
import type { KeyValueStorage } from "./key-value-storage";
import { StorageError } from "./storage-errors";
import { MAX_KEYS_PER_CALL, TOMBSTONE, type Transaction } from "./transaction";

/** Android writes a row larger than its 2 MiB CursorWindow but cannot read it back. */
const MAX_VALUE_BYTES = 1.5 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export type ReadResult<Value> =
  | { readonly status: "found"; readonly value: Value }
  | { readonly status: "missing" | "unreadable"; readonly value?: undefined };

const MISSING = { status: "missing" } as const;
const UNREADABLE = { status: "unreadable" } as const;

/** The stored values of one schema. A read sees what the open transaction has staged. */
export interface Table<Value> {
  read(key: string): Promise<ReadResult<Value>>;
  readMany(keys: readonly string[]): Promise<ReadResult<Value>[]>;
  stage(key: string, value: Value): void;
  stageRemoval(key: string): void;
  /** Removes the matching keys from the cache only. */
  evictWhere(shouldEvict: (key: string) => boolean): void;
}

export interface TableContext {
  readonly storage: KeyValueStorage;
  readonly transaction: Transaction;
  /** Receives the key of each unreadable value that is not derived. */
  readonly unreadableKeys: Set<string>;
}

interface TableOptions<Value> {
  readonly cacheSize: number;
  /** A derived value can be rebuilt, so it is neither reported nor a reason to refuse a save. */
  readonly isDerived?: boolean;
  /** For a value that names its own key. Under any other key it is unreadable. */
  readonly getKey?: (value: Value) => string;
}

export function decodeText<Value>(
  text: string | null,
  isValue: (input: unknown) => input is Value,
): ReadResult<Value> {
  if (text === null || text === TOMBSTONE) return MISSING;
  try {
    const value: unknown = JSON.parse(text);
    return isValue(value) ? { status: "found", value } : UNREADABLE;
  } catch {
    return UNREADABLE;
  }
}

function findSizeError(key: string, text: string): StorageError | undefined {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return undefined;
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount <= MAX_VALUE_BYTES) return undefined;
  const message = `Value for key "${key}" is ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`;
  return new StorageError(message, { code: "valueTooLarge", key });
}

export function createTable<Value>(
  { storage, transaction, unreadableKeys }: TableContext,
  schema: Schema.Schema<Value>,
  { cacheSize, isDerived = false, getKey }: TableOptions<Value>,
): Table<Value> {
  const isValue = Schema.is(schema);
  const cache = createBoundedCache<ReadResult<Value>>(cacheSize);
  const staged = new Map<string, ReadResult<Value>>();

  function decodeEntry(key: string, text: string | null): ReadResult<Value> {
    const result = decodeText(text, isValue);
    if (result.status !== "found" || getKey === undefined) return result;
    return getKey(result.value) === key ? result : UNREADABLE;
  }

  async function readMany(keys: readonly string[]): Promise<ReadResult<Value>[]> {
    const results = new Map(keys.map((key) => [key, staged.get(key) ?? cache.get(key)]));
    const uncachedKeys = keys.filter((key) => results.get(key) === undefined);
    for (const chunk of splitIntoChunks(uncachedKeys, MAX_KEYS_PER_CALL)) {
      const texts = await storage.getMany(chunk);
      for (const key of chunk) {
        const result = decodeEntry(key, texts[key] ?? null);
        if (result.status === "unreadable" && !isDerived) unreadableKeys.add(key);
        cache.set(key, result);
        results.set(key, result);
      }
    }
    return keys.map((key) => results.get(key) ?? MISSING);
  }

  async function readOne(key: string): Promise<ReadResult<Value>> {
    return staged.get(key) ?? cache.get(key) ?? (await readMany([key]))[0] ?? MISSING;
  }

  function stageText(key: string, text: string, result: ReadResult<Value>): void {
    staged.set(key, result);
    transaction.stage(key, {
      text,
      onEnd: (isCommitted) => {
        staged.delete(key);
        if (isCommitted) cache.set(key, result);
      },
    });
  }

  function stageValue(key: string, value: Value): void {
    // Writing a value that fails its schema would make everything under the key unreadable.
    if (!isDerived && !isValue(value)) {
      throw new Error(`Value staged for key "${key}" does not match its schema`);
    }
    const text = JSON.stringify(value);
    const sizeError = findSizeError(key, text);
    if (sizeError !== undefined && !isDerived) throw sizeError;
    stageText(key, sizeError === undefined ? text : TOMBSTONE, { status: "found", value });
  }

  return {
    read: readOne,
    readMany,
    stage: stageValue,
    stageRemoval: (key) => stageText(key, TOMBSTONE, MISSING),
    evictWhere: (shouldEvict) => cache.evictWhere(shouldEvict),
  };
}
