import * as Schema from "effect/Schema";

import { createBoundedCache } from "@/storage/bounded-cache";
import { createTableContext } from "@/storage/repository";
import { toFailure } from "@/storage/storage-errors";
import { createTable } from "@/storage/table";
import { removeKeys } from "@/storage/transaction";

import { createIoMonitor } from "../support/io-monitor";
import { createMemoryStorage } from "../support/memory-storage";

const LIMIT_BYTES = 1_572_864;
const QUOTE_BYTES = 2;
const MANY_KEYS = Array.from({ length: 1201 }, (_, index) => `key-${index}`);

function createTextTable({ isDerived = false } = {}) {
  const io = createIoMonitor();
  const storage = createMemoryStorage(io);
  const context = createTableContext(storage);
  const table = createTable(context, Schema.String, { cacheSize: 2, isDerived });
  return { io, storage, table, transaction: context.transaction };
}

test("a value of exactly 1.5 MiB is stored", async () => {
  const { storage, table, transaction } = createTextTable();

  table.stage("key", "x".repeat(LIMIT_BYTES - QUOTE_BYTES));
  await transaction.commit();

  expect(storage.values.get("key")).toHaveLength(LIMIT_BYTES);
});

test.each([
  ["one-byte", "x".repeat(LIMIT_BYTES - QUOTE_BYTES + 1)],
  ["three-byte", "€".repeat(LIMIT_BYTES / 3)],
])("a value of %s characters over 1.5 MiB is refused before writing", (_, value) => {
  const { table, transaction } = createTextTable();

  expect(() => table.stage("key", value)).toThrow("the limit is 1572864");
  expect(transaction.listStagedKeys()).toEqual([]);
});

test("a derived value over 1.5 MiB is stored as missing, so that it is rebuilt", async () => {
  const { storage, table, transaction } = createTextTable({ isDerived: true });

  table.stage("key", "x".repeat(LIMIT_BYTES));
  await transaction.commit();

  expect(storage.values.get("key")).toBe("null");
});

test("readMany passes at most 500 keys to each getMany", async () => {
  const { io, table } = createTextTable();

  await table.readMany(MANY_KEYS);

  expect(io.calls.map(({ keys }) => keys.length)).toEqual([500, 500, 201]);
});

test("removeKeys passes at most 500 keys to each removeMany", async () => {
  const { io, storage } = createTextTable();

  await removeKeys(storage, MANY_KEYS);

  expect(io.calls.map(({ keys }) => keys.length)).toEqual([500, 500, 201]);
});

test("a read after a failed commit returns the stored value", async () => {
  const { io, storage, table, transaction } = createTextTable();
  storage.values.set("key", '"old"');
  table.stage("key", "new");
  io.failWrites();

  await Promise.allSettled([transaction.commit()]);

  expect(await table.read("key")).toEqual({ status: "found", value: "old" });
});

test("a bounded cache evicts the least recently used entry", () => {
  const cache = createBoundedCache<number>(2);
  cache.set("first", 1);
  cache.set("second", 2);
  cache.get("first");

  cache.set("third", 3);

  expect(["first", "second", "third"].map((key) => cache.get(key))).toEqual([1, undefined, 3]);
});

test.each([
  ["database or disk is full (code 13 SQLITE_FULL)", "storageFull"],
  ["write failed: ENOSPC (No space left on device)", "storageFull"],
  ["The file couldn’t be saved because there isn’t enough space.", "storageFull"],
  ["You can’t save the file “a.tmp” because the volume “Data” is out of space.", "storageFull"],
  ["disk I/O error (code 4874 SQLITE_IOERR_SHMSIZE)", "storageFull"],
  ["disk I/O error (code 10 SQLITE_IOERR)", "storageFailed"],
])("toFailure maps %j to %s", (message, code) => {
  expect(toFailure(new Error(message))).toMatchObject({ code });
});
