import * as Schema from "effect/Schema";

import { type DayRecord, Interval, LossEntry } from "@/domain/day-record";

import { MAX_JSON_LENGTH } from "./backup-archive";

// Without a JIT, deflate and CRC-32 dominate backup and restore, and their cost is per byte. A day
// record is therefore written with dictionary encoding, which has less than a third of the bytes.

const INTERVAL_FIELDS = Object.keys(Interval.fields);
const LOSS_ENTRY_FIELDS = Object.keys(LossEntry.fields);

/** Per field, one index into `PackedDay.values` for each row. A field that no row has is absent. */
const Columns = Schema.Record(Schema.String, Schema.Array(Schema.Number));
type Columns = typeof Columns.Type;

const PackedDay = Schema.Struct({
  machineId: Schema.Unknown,
  productionDay: Schema.Unknown,
  /** The dictionary. `null` stands for an absent field. */
  values: Schema.Array(
    Schema.Union([
      Schema.String,
      Schema.Number,
      Schema.Boolean,
      Schema.Null,
      Interval.fields.breaks,
    ]),
  ),
  intervals: Columns,
  lossEntries: Columns,
  breakdowns: Schema.Unknown,
});
type PackedDay = typeof PackedDay.Type;

const isPackedDay = Schema.is(PackedDay);

type Row = Record<string, unknown>;

/** The `id` of a loss entry that is packed without one. This rule is part of the file format. */
function getDefaultLossId({ intervalId, breakdownId, reasonId }: Row): string {
  return [intervalId, breakdownId ?? reasonId].join(":");
}

/** Adds the values of `rows` to `indexByValue`. */
function packRows(
  rows: readonly Row[],
  fields: readonly string[],
  indexByValue: Map<unknown, number>,
): Columns {
  function getIndex(value: unknown): number {
    const index = indexByValue.get(value) ?? indexByValue.size;
    indexByValue.set(value, index);
    return index;
  }

  const usedFields = fields.filter((field) => rows.some((row) => row[field] !== undefined));
  return Object.fromEntries(
    usedFields.map((field) => [field, rows.map((row) => getIndex(row[field] ?? null))]),
  );
}

/** Returns one line of a month's entry, without the line break. */
export function packDayRecord(record: DayRecord): string {
  const indexByValue = new Map<unknown, number>();
  const lossRows = record.lossEntries.map((entry) =>
    entry.id === getDefaultLossId(entry) ? { ...entry, id: undefined } : entry,
  );
  const intervals = packRows(record.intervals, INTERVAL_FIELDS, indexByValue);
  const lossEntries = packRows(lossRows, LOSS_ENTRY_FIELDS, indexByValue);
  return JSON.stringify({ ...record, intervals, lossEntries, values: [...indexByValue.keys()] });
}

/** A short line can refer to a long value many times. An index outside `values` gives `Infinity`. */
function getUnpackedLength({ values, intervals, lossEntries }: PackedDay): number {
  const valueLengths = values.map((value) => JSON.stringify(value).length);
  let length = 0;
  for (const column of [...Object.values(intervals), ...Object.values(lossEntries)]) {
    for (const index of column) length += valueLengths[index] ?? Infinity;
  }
  return length;
}

function unpackRows(
  columns: Columns,
  fields: readonly string[],
  values: PackedDay["values"],
): Row[] {
  const rows: Row[] = [];
  for (const field of fields) {
    columns[field]?.forEach((valueIndex, rowIndex) => {
      const row = (rows[rowIndex] ??= {});
      const value = values[valueIndex];
      if (value !== null) row[field] = value;
    });
  }
  return rows;
}

function haveEqualLengths(columns: Columns): boolean {
  return new Set(Object.values(columns).map(({ length }) => length)).size <= 1;
}

/** Returns `undefined` unless `input` is a packed day. The caller validates the record. */
export function unpackDayRecord(input: unknown): unknown {
  const isValid =
    isPackedDay(input) &&
    haveEqualLengths(input.intervals) &&
    haveEqualLengths(input.lossEntries) &&
    getUnpackedLength(input) <= MAX_JSON_LENGTH;
  if (!isValid) return undefined;
  const { machineId, productionDay, values, breakdowns } = input;
  const intervals = unpackRows(input.intervals, INTERVAL_FIELDS, values);
  const lossEntries = unpackRows(input.lossEntries, LOSS_ENTRY_FIELDS, values).map((row) => ({
    id: getDefaultLossId(row),
    ...row,
  }));
  return { machineId, productionDay, intervals, lossEntries, breakdowns };
}
