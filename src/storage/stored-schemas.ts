import * as Schema from "effect/Schema";

import { Breakdown, PHOTO_URI_PATTERN } from "@/domain/day-record";
import { Id } from "@/domain/field-schemas";
import { SummaryRow } from "@/domain/summary";

/** The days that the rebuild of a derived value had to leave out. */
const UnreadableDays = Schema.Array(Schema.String);

export const MonthSummary = Schema.Struct({
  rows: Schema.Array(SummaryRow),
  unreadableDays: UnreadableDays,
});
export type MonthSummary = typeof MonthSummary.Type;

/** Copies of a month's breakdowns, so that the log and its search read no day record. */
export const MonthBreakdowns = Schema.Struct({
  breakdowns: Schema.Array(Breakdown),
  unreadableDays: UnreadableDays,
});
export type MonthBreakdowns = typeof MonthBreakdowns.Type;

/** What no committed record refers to and is still to be removed. */
export const PendingCleanup = Schema.Struct({
  machineIds: Schema.Array(Id),
  photoUris: Schema.Array(Schema.String.check(Schema.isPattern(PHOTO_URI_PATTERN))),
});
export type PendingCleanup = typeof PendingCleanup.Type;
