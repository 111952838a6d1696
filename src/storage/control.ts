import * as Schema from "effect/Schema";

import { PinAttempts, PinCredential } from "@/domain/pin";

import type { KeyValueStorage } from "./key-value-storage";
import { createSingleValue, createTableContext } from "./repository";
import type { StoredValue } from "./stored-value";
import { createTable, type Table, type TableContext } from "./table";

const CONTROL_DATABASE_NAME = "taktlog-control";

// A restore fills the inactive database and then activates it with one write. Each name is also
// the directory, below the document directory, that holds the database's photos.
const DatabaseName = Schema.Literals(["taktlog-a", "taktlog-b"]);
export type DatabaseName = typeof DatabaseName.Type;

type OpenStorage = (databaseName: string) => KeyValueStorage;

/** The small database that outlives a restore. */
export interface Control extends TableContext {
  /** `null` until the first switch. */
  readonly activeDatabaseName: StoredValue<DatabaseName | null>;
  /** Both PIN tables are read and written through `pin-values.ts`. */
  readonly pinCredentialTable: Table<PinCredential>;
  readonly pinAttemptsTable: Table<PinAttempts>;
}

export function openControl(openStorage: OpenStorage): Control {
  const context = createTableContext(openStorage(CONTROL_DATABASE_NAME));
  const schema = Schema.NullOr(DatabaseName);
  return {
    ...context,
    activeDatabaseName: createSingleValue(context, "activeDatabaseName", schema, null),
    pinCredentialTable: createTable(context, PinCredential, { cacheSize: 1 }),
    // An unreadable failure count restarts at 0 without a report.
    pinAttemptsTable: createTable(context, PinAttempts, { cacheSize: 1, isDerived: true }),
  };
}

export function getOtherDatabaseName(name: DatabaseName): DatabaseName {
  return name === "taktlog-a" ? "taktlog-b" : "taktlog-a";
}

async function hasSchemaVersion(storage: KeyValueStorage): Promise<boolean> {
  const { schemaVersion } = await storage.getMany(["schemaVersion"]);
  return typeof schemaVersion === "string";
}

/** Without a readable name, the database that has data is the active one. */
export async function findActiveDatabaseName(
  control: Control,
  openStorage: OpenStorage,
): Promise<DatabaseName> {
  const storedName = await control.activeDatabaseName.readIfReadable();
  if (typeof storedName === "string") return storedName;
  if (await hasSchemaVersion(openStorage("taktlog-a"))) return "taktlog-a";
  return (await hasSchemaVersion(openStorage("taktlog-b"))) ? "taktlog-b" : "taktlog-a";
}
