import * as Schema from "effect/Schema";

import { Action } from "@/domain/action";
import { Calendar } from "@/domain/calendar";
import { DayRecord } from "@/domain/day-record";
import { ID_PATTERN } from "@/domain/field-schemas";
import { LossReason, Machine, Product, Shift } from "@/domain/machine";
import { Settings } from "@/domain/settings";
import { isValidDay } from "@/domain/time";

// Backup and restore share these guards, so a backup holds nothing that a restore would refuse.

export type Guard<Value> = (input: unknown) => input is Value;

export const isSettings = Schema.is(Settings);
export const isShifts = Schema.is(Schema.Array(Shift));
export const isLossReasons = Schema.is(Schema.Array(LossReason));
export const isCalendar = Schema.is(Calendar);

const matchesMachines = Schema.is(Schema.Array(Machine));
const matchesProducts = Schema.is(Schema.Array(Product));
const matchesActions = Schema.is(Schema.Array(Action));
const matchesDayRecord = Schema.is(DayRecord);

export function isMachines(input: unknown): input is readonly Machine[] {
  return matchesMachines(input) && new Set(input.map(({ id }) => id)).size === input.length;
}

export function createProductsGuard(machineId: string): Guard<readonly Product[]> {
  return (input): input is readonly Product[] =>
    matchesProducts(input) && input.every((product) => product.machineId === machineId);
}

export function createActionsGuard(machineId: string): Guard<readonly Action[]> {
  return (input): input is readonly Action[] =>
    matchesActions(input) && input.every((action) => action.machineId === machineId);
}

/** Accepts a record of `machineId` whose intervals and breakdowns all name that record. */
export function createDayRecordGuard(machineId: string): Guard<DayRecord> {
  return (input): input is DayRecord =>
    matchesDayRecord(input) &&
    isValidDay(input.productionDay) &&
    [input, ...input.intervals, ...input.breakdowns].every(
      (item) => item.machineId === machineId && item.productionDay === input.productionDay,
    ) &&
    [...input.lossEntries, ...input.breakdowns].every(({ reasonId }) => ID_PATTERN.test(reasonId));
}
