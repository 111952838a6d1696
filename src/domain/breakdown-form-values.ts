import * as Schema from "effect/Schema";

import { Id } from "./field-schemas";

export const BreakdownPhoto = Schema.Struct({
  /**
   * With "stored", `uri` is one of the breakdown's `photoUris`. With "new", it is the absolute URI
   * of a temporary file, which saving copies and leaves to the caller.
   */
  kind: Schema.Literals(["stored", "new"]),
  uri: Schema.String,
});
export type BreakdownPhoto = typeof BreakdownPhoto.Type;

/** The unvalidated content of the breakdown form. */
export const BreakdownFormValues = Schema.Struct({
  id: Schema.String,
  machineId: Id,
  isNew: Schema.Boolean,
  openedAtMs: Schema.Finite,
  /** `null` until the user picks a date or time. The start then counts back from `openedAtMs`. */
  pickedStartMs: Schema.NullOr(Schema.Finite),
  /** While false, a picked time belongs to the current production day. */
  isDayPicked: Schema.Boolean,
  durationText: Schema.String,
  isOngoing: Schema.Boolean,
  reasonId: Schema.NullOr(Schema.String),
  comment: Schema.String,
  authorInitials: Schema.String,
  photos: Schema.Array(BreakdownPhoto),
});
export type BreakdownFormValues = typeof BreakdownFormValues.Type;

export function listNewPhotoUris(photos: readonly BreakdownPhoto[]): string[] {
  return photos.filter(({ kind }) => kind === "new").map(({ uri }) => uri);
}
