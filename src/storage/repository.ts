import * as Schema from "effect/Schema";

import { Action } from "@/domain/action";
import { BreakdownFormValues } from "@/domain/breakdown-form-values";
import { Calendar, EMPTY_CALENDAR } from "@/domain/calendar";
import { DayIndex } from "@/domain/day-index";
import { DayRecord } from "@/domain/day-record";
import { MAX_MACHINE_COUNT, RECENT_DAY_COUNT } from "@/domain/limits";
import { LossReason, Machine, Product, Shift } from "@/domain/machine";
import { DEFAULT_SETTINGS, Settings } from "@/domain/settings";
import { getMachineKey, getPeriodKey } from "@/domain/storage-keys";

import type { KeyValueStorage } from "./key-value-storage";
import { MonthBreakdowns, MonthSummary, PendingCleanup } from "./stored-schemas";
import { createStoredValue, type StoredValue } from "./stored-value";
import { createTable, type Table, type TableContext } from "./table";
import { createTransaction } from "./transaction";

const PER_MACHINE = { cacheSize: MAX_MACHINE_COUNT };
const DAY_CACHE_SIZE = MAX_MACHINE_COUNT * (RECENT_DAY_COUNT + 1);
const NO_ITEMS = [] as const;

/**
 * Typed access to one database. It has one open transaction, so its callers run one at a time.
 * The tables that hold days and their derived values are written through `day-writes.ts`.
 */
export interface Repository extends TableContext {
  readonly schemaVersion: StoredValue<number>;
  readonly settings: StoredValue<Settings>;
  readonly machines: StoredValue<readonly Machine[]>;
  readonly shifts: StoredValue<readonly Shift[]>;
  readonly lossReasons: StoredValue<readonly LossReason[]>;
  readonly calendar: StoredValue<Calendar>;
  getProducts(machineId: string): StoredValue<readonly Product[]>;
  getActions(machineId: string): StoredValue<readonly Action[]>;
  readonly productTable: Table<readonly Product[]>;
  readonly actionTable: Table<readonly Action[]>;
  readonly dayTable: Table<DayRecord>;
  readonly dayIndexTable: Table<DayIndex>;
  readonly summaryTable: Table<MonthSummary>;
  readonly monthTotalsTable: Table<MonthSummary>;
  readonly breakdownLogTable: Table<MonthBreakdowns>;
  readonly cleanupTable: Table<PendingCleanup>;
  /** The breakdown form while the photo picker is open. It is no part of a backup. */
  readonly breakdownDraftTable: Table<BreakdownFormValues>;
}

export function createTableContext(storage: KeyValueStorage): TableContext {
  return { storage, transaction: createTransaction(storage), unreadableKeys: new Set() };
}

export function createSingleValue<Value>(
  context: TableContext,
  key: string,
  schema: Schema.Schema<Value>,
  defaultValue: Value,
): StoredValue<Value> {
  return createStoredValue(createTable(context, schema, { cacheSize: 1 }), key, defaultValue);
}

export function createRepository(storage: KeyValueStorage): Repository {
  const context = createTableContext(storage);
  const productTable = createTable(context, Schema.Array(Product), PER_MACHINE);
  const actionTable = createTable(context, Schema.Array(Action), PER_MACHINE);

  function createDerivedTable<Value>(
    schema: Schema.Schema<Value>,
    countPerMachine: number,
  ): Table<Value> {
    const cacheSize = countPerMachine * MAX_MACHINE_COUNT;
    return createTable(context, schema, { cacheSize, isDerived: true });
  }

  return {
    ...context,
    schemaVersion: createSingleValue(context, "schemaVersion", Schema.Int, 0),
    settings: createSingleValue(context, "settings", Settings, DEFAULT_SETTINGS),
    machines: createSingleValue(context, "machines", Schema.Array(Machine), NO_ITEMS),
    shifts: createSingleValue(context, "shifts", Schema.Array(Shift), NO_ITEMS),
    lossReasons: createSingleValue(context, "lossReasons", Schema.Array(LossReason), NO_ITEMS),
    calendar: createSingleValue(context, "calendar", Calendar, EMPTY_CALENDAR),
    getProducts: (machineId) =>
      createStoredValue(productTable, getMachineKey("products", machineId), NO_ITEMS),
    getActions: (machineId) =>
      createStoredValue(actionTable, getMachineKey("actions", machineId), NO_ITEMS),
    productTable,
    actionTable,
    dayTable: createTable(context, DayRecord, {
      cacheSize: DAY_CACHE_SIZE,
      getKey: ({ machineId, productionDay }) => getPeriodKey("day", machineId, productionDay),
    }),
    dayIndexTable: createDerivedTable(DayIndex, 1),
    summaryTable: createDerivedTable(MonthSummary, 2),
    monthTotalsTable: createDerivedTable(MonthSummary, 24),
    breakdownLogTable: createDerivedTable(MonthBreakdowns, 4),
    breakdownDraftTable: createTable(context, BreakdownFormValues, {
      cacheSize: 1,
      isDerived: true,
    }),
    cleanupTable: createTable(context, PendingCleanup, { cacheSize: 1, isDerived: true }),
  };
}
