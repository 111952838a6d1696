import * as Schema from "effect/Schema";

import { Day, Id, Instant } from "./field-schemas";
import type { Machine } from "./machine";

export const BACKUP_FORMAT = "taktlog-backup";
/** A change to the archive layout or to a stored shape increments this. Old versions stay readable. */
export const BACKUP_FORMAT_VERSION = 1;

/** The limits of a zip file without the Zip64 extension. */
export const MAX_BACKUP_ENTRY_COUNT = 65_535;
export const MAX_BACKUP_BYTES = 4_000_000_000;
/** Fits a month of day records that each have the largest storable size. */
export const MAX_BACKUP_ENTRY_BYTES = 50_000_000;

/** Keeps the manifest small however much is damaged. The counts stay exact. */
export const MAX_NAMED_OMISSION_COUNT = 1000;

const SKIPPED_KEY_PATTERN =
  /^(settings|machines|shifts|lossReasons|calendar|(products|actions):[\w-]+|day:[\w-]+:\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01]))$/;

const Count = Schema.Int.check(Schema.isGreaterThanOrEqualTo(0));

/** The part of the manifest that every format version keeps. */
export const BackupHeader = Schema.Struct({
  format: Schema.Literal(BACKUP_FORMAT),
  formatVersion: Schema.Int,
});

export const BackupManifest = Schema.Struct({
  format: Schema.Literal(BACKUP_FORMAT),
  formatVersion: Schema.Literal(BACKUP_FORMAT_VERSION),
  appVersion: Schema.String,
  createdAt: Instant,
  /** One element per machine, with the months that have a file of day records. */
  machineMonths: Schema.Array(
    Schema.Struct({
      machineId: Id,
      months: Schema.Array(Schema.String.check(Schema.isPattern(/^\d{4}-(0[1-9]|1[0-2])$/))),
    }),
  ),
  firstDay: Schema.optional(Day),
  lastDay: Schema.optional(Day),
  capturedIntervalCount: Count,
  breakdownCount: Count,
  actionCount: Count,
  photoCount: Count,
  /** Present if the photos of earlier production days were left out to fit the limits. */
  firstPhotoDay: Schema.optional(Day),
  skippedCount: Count,
  missingPhotoCount: Count,
  /** The storage keys of the unreadable values that were left out. */
  skippedKeys: Schema.Array(Schema.String.check(Schema.isPattern(SKIPPED_KEY_PATTERN))),
  /** One element per photo whose file was missing or unreadable. */
  missingPhotos: Schema.Array(Schema.Struct({ machineId: Id, productionDay: Day })),
});
export type BackupManifest = typeof BackupManifest.Type;

/** What a screen shows about a backup. */
export interface BackupSummary {
  readonly manifest: BackupManifest;
  readonly machines: readonly Machine[];
  readonly sizeBytes: number;
}
