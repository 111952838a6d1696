import { groupBy, splitIntoChunks } from "@/domain/collection";
import { parseKey } from "@/domain/storage-keys";

import type { KeyValueStorage } from "./key-value-storage";

const MAX_SAMPLE_COUNT = 100;
const READ_CHUNK_KEY_COUNT = 20;

function selectSample(keys: readonly string[]): string[] {
  const step = Math.max(1, keys.length / MAX_SAMPLE_COUNT);
  const sampleCount = Math.min(keys.length, MAX_SAMPLE_COUNT);
  return Array.from({ length: sampleCount }).flatMap(
    (_, index) => keys[Math.floor(index * step)] ?? [],
  );
}

/** Counts a character as one byte, since the stored JSON is almost entirely ASCII. */
async function measureValues(storage: KeyValueStorage, keys: readonly string[]): Promise<number> {
  let byteCount = 0;
  for (const chunk of splitIntoChunks(keys, READ_CHUNK_KEY_COUNT)) {
    const values = await storage.getMany(chunk);
    for (const value of Object.values(values)) byteCount += value?.length ?? 0;
  }
  return byteCount;
}

/**
 * Extrapolates the size of all values from at most `MAX_SAMPLE_COUNT` evenly spaced values of each
 * key kind, so that the bytes read do not grow with the length of history.
 */
export async function estimateDatabaseBytes(storage: KeyValueStorage): Promise<number> {
  const keysByKind = groupBy(await storage.getAllKeys(), (key) => parseKey(key).kind);
  let byteCount = 0;
  for (const keys of keysByKind.values()) {
    const sample = selectSample(keys);
    byteCount += ((await measureValues(storage, sample)) * keys.length) / sample.length;
  }
  return Math.round(byteCount);
}
