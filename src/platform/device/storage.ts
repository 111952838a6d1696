import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@/storage/key-value-storage";

/** Each `databaseName` is a separate SQLite file, so `clear` affects no other database. */
export function openStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}
