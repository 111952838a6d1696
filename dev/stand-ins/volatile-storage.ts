import type { KeyValueStorage } from "@/storage/key-value-storage";

/** Reads through to `storage` and keeps every change in memory, so `storage` is never modified. */
export function createVolatileStorage(storage: KeyValueStorage): KeyValueStorage {
  /** `null` marks a removed key. */
  const changes = new Map<string, string | null>();

  async function getAllKeys(): Promise<string[]> {
    const keys = new Set([...(await storage.getAllKeys()), ...changes.keys()]);
    return [...keys].filter((key) => changes.get(key) !== null);
  }

  async function removeMany(keys: string[]): Promise<void> {
    for (const key of keys) changes.set(key, null);
  }

  return {
    async getMany(keys) {
      const values = await storage.getMany(keys.filter((key) => !changes.has(key)));
      return Object.fromEntries(keys.map((key) => [key, values[key] ?? changes.get(key) ?? null]));
    },
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) changes.set(key, value);
    },
    removeMany,
    getAllKeys,
    clear: async () => removeMany(await getAllKeys()),
  };
}
