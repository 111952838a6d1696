/** The subset of AsyncStorage 3 that the app uses. Every method rejects on an I/O error. */
export interface KeyValueStorage {
  /** Resolves with `null` for each key that has no value. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}
