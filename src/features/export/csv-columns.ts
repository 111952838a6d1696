import type { CsvCell } from "./csv-format";

export const TABLE_NAMES = ["intervals", "losses", "breakdowns", "actions"] as const;
export type TableName = (typeof TABLE_NAMES)[number];

/** In file order. Each name is also the key of its header under `export.columns`. */
export const COLUMNS = {
  intervals: [
    "machine",
    "productionDay",
    "shift",
    "start",
    "startOffset",
    "end",
    "endOffset",
    "status",
    "product",
    "idealCycleSec",
    "goodPcs",
    "scrapPcs",
    "plannedMin",
    "downMin",
    "runtimeMin",
    "idealMin",
    "goodIdealMin",
    "unexplainedMin",
    "availability",
    "performance",
    "quality",
    "oee",
    "note",
  ],
  losses: [
    "machine",
    "productionDay",
    "shift",
    "intervalStart",
    "startOffset",
    "intervalStatus",
    "product",
    "reason",
    "category",
    "lossMin",
    "source",
  ],
  breakdowns: [
    "machine",
    "productionDay",
    "shift",
    "start",
    "startOffset",
    "end",
    "endOffset",
    "durationMin",
    "status",
    "product",
    "reason",
    "category",
    "comment",
    "author",
    "photoCount",
  ],
  actions: [
    "machine",
    "title",
    "description",
    "reason",
    "owner",
    "dueDate",
    "progress",
    "status",
    "createdAt",
    "createdAtOffset",
    "doneAt",
    "doneAtOffset",
    "baselineLossPerHour",
    "resultLossPerHour",
    "change",
  ],
} as const;

export type ColumnName<Name extends TableName> = (typeof COLUMNS)[Name][number];

/** An absent column is an empty cell. */
export type TableRow<Name extends TableName> = Partial<Record<ColumnName<Name>, CsvCell>>;
