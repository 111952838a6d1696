export interface BoundedCache<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  evictWhere(shouldEvict: (key: string) => boolean): void;
}

/** Evicts the least recently used entry beyond `maxSize`. A Map iterates in insertion order. */
export function createBoundedCache<Value>(maxSize: number): BoundedCache<Value> {
  const entries = new Map<string, Value>();

  function setEntry(key: string, value: Value): void {
    entries.delete(key);
    entries.set(key, value);
    for (const oldestKey of entries.keys()) {
      if (entries.size <= maxSize) break;
      entries.delete(oldestKey);
    }
  }

  function getEntry(key: string): Value | undefined {
    const value = entries.get(key);
    if (value !== undefined) setEntry(key, value);
    return value;
  }

  function evictWhere(shouldEvict: (key: string) => boolean): void {
    for (const key of entries.keys()) {
      if (shouldEvict(key)) entries.delete(key);
    }
  }

  return { get: getEntry, set: setEntry, evictWhere };
}
