import * as Schema from "effect/Schema";

import { CycleSec, Day, Id, Instant, Percent, Time } from "./field-schemas";

export const INTERVAL_MIN_CHOICES = [15, 30, 60, 120, 240, 480] as const;
export const LOSS_CATEGORIES = ["availability", "performance", "quality"] as const;
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const DEFAULT_TARGET_OEE_PCT = 75;

export const Machine = Schema.Struct({
  id: Id,
  name: Schema.String,
  description: Schema.String,
  idealCycleSec: CycleSec,
  intervalMin: Schema.Literals(INTERVAL_MIN_CHOICES),
  targetOeePct: Percent,
  createdAt: Instant,
  archived: Schema.Boolean,
  /** The day of creation or of the last restore from the archive. Backfill stops there. */
  scheduleStartDay: Day,
  ongoingBreakdownId: Schema.optional(Schema.String),
  /** The product of the latest capture, which the next capture carries forward. */
  currentProductId: Schema.optional(Schema.String),
});
export type Machine = typeof Machine.Type;

export const Shift = Schema.Struct({
  id: Id,
  machineId: Id,
  name: Schema.String,
  start: Time,
  /** An `end` at or before `start` lies on the next calendar day. */
  end: Time,
  /** ISO weekdays on which the shift starts. */
  weekdays: Schema.Array(Schema.Int.check(Schema.isBetween({ minimum: 1, maximum: 7 }))),
  breaks: Schema.Array(Schema.Struct({ start: Time, end: Time })),
});
export type Shift = typeof Shift.Type;

export const LossCategory = Schema.Literals(LOSS_CATEGORIES);
export type LossCategory = typeof LossCategory.Type;

export const LossReason = Schema.Struct({
  id: Id,
  machineId: Id,
  name: Schema.String,
  category: LossCategory,
  colour: Schema.String.check(Schema.isPattern(/^#[0-9A-Fa-f]{6}$/)),
  active: Schema.Boolean,
});
export type LossReason = typeof LossReason.Type;

export const Product = Schema.Struct({
  id: Id,
  machineId: Id,
  name: Schema.String,
  idealCycleSec: CycleSec,
  active: Schema.Boolean,
});
export type Product = typeof Product.Type;

export function filterByMachine<Item extends { readonly machineId: string }>(
  items: readonly Item[],
  machineId: string,
): Item[] {
  return items.filter((item) => item.machineId === machineId);
}

/** The shift's present name, or the name copied at generation if the shift no longer exists. */
export function getShiftName(
  shifts: readonly Shift[],
  { shiftId, shiftName }: { readonly shiftId: string; readonly shiftName: string },
): string {
  return shifts.find((shift) => shift.id === shiftId)?.name ?? shiftName;
}
