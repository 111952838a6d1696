import * as Schema from "effect/Schema";

import { validateDay } from "./calendar";
import { type DayRange, isDayInRange } from "./day-index";
import {
  calculateEffectiveness,
  type DailyWindowTotals,
  getLossPerHour,
  sumWindowTotals,
  WINDOW_DAY_COUNT,
  WINDOW_MS,
  WindowTotals,
} from "./effectiveness";
import { collectFailures, type Failure } from "./failure";
import { Day, Id, Instant, Minutes, Percent } from "./field-schemas";
import { MAX_NAME_LENGTH } from "./limits";
import { DAY_MS, toEpochMs } from "./time";
import { validateInteger, validateName, validateText } from "./typed-input";

export const ACTION_STATUSES = ["open", "in_progress", "done", "verified", "ineffective"] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

/** The statuses that people set. Only `applyMeasurement` sets the other two. */
export const MANUAL_ACTION_STATUSES = ["open", "in_progress", "done"] as const;
export type ManualActionStatus = (typeof MANUAL_ACTION_STATUSES)[number];

const EarlierResult = Schema.Struct({
  doneAt: Instant,
  baselineTotals: WindowTotals,
  resultTotals: WindowTotals,
});
export type EarlierResult = typeof EarlierResult.Type;

export const Action = Schema.Struct({
  id: Id,
  machineId: Id,
  reasonId: Id,
  title: Schema.String,
  description: Schema.String,
  owner: Schema.String,
  dueDate: Day,
  progressPct: Percent,
  status: Schema.Literals(ACTION_STATUSES),
  createdAt: Instant,
  /** Present exactly while `status` is "done", "verified" or "ineffective". */
  doneAt: Schema.optional(Instant),
  baselineLossPerHour: Schema.optional(Minutes),
  resultLossPerHour: Schema.optional(Minutes),
  baselineTotals: Schema.optional(WindowTotals),
  /** Present once the result window has ended. */
  resultTotals: Schema.optional(WindowTotals),
  /** The finished measurements from before each reopening, oldest first. */
  earlierResults: Schema.Array(EarlierResult),
});
export type Action = typeof Action.Type;

export interface ActionFields extends Pick<
  Action,
  "reasonId" | "title" | "description" | "owner" | "dueDate" | "progressPct"
> {
  readonly status: ManualActionStatus;
  /** For the status "done". Defaults to the stored value, or else to now. */
  readonly doneAtMs?: number;
}

function validateDoneAt({ status, doneAtMs }: ActionFields, nowMs: number): Failure | null {
  if (status !== "done" || doneAtMs === undefined) return null;
  if (!(doneAtMs >= 0)) return { code: "invalidDate" };
  return doneAtMs > nowMs ? { code: "dateInFuture" } : null;
}

export function validateActionFields(fields: ActionFields, nowMs: number): Failure[] {
  return collectFailures({
    title: validateName(fields.title),
    reasonId: fields.reasonId === "" ? { code: "required" } : null,
    description: validateText(fields.description),
    owner: validateText(fields.owner, MAX_NAME_LENGTH),
    dueDate: validateDay(fields.dueDate),
    progressPct: validateInteger(fields.progressPct, 0, 100),
    doneAt: validateDoneAt(fields, nowMs),
  });
}

export function isActionOverdue(action: Action, today: string): boolean {
  return action.doneAt === undefined && action.dueDate < today;
}

/** Tells whether the action was created, still unfinished or completed within `range`. */
export function isActionInRange(action: Action, range: DayRange): boolean {
  const createdDay = action.createdAt.slice(0, 10);
  const doneDay = action.doneAt?.slice(0, 10);
  if (doneDay === undefined) return createdDay <= range.lastDay;
  // A backdated completion can lie before the creation.
  if (isDayInRange(createdDay, range) || isDayInRange(doneDay, range)) return true;
  return createdDay < range.firstDay && doneDay > range.lastDay;
}

const STATUS_RANKS: Record<ActionStatus, number> = {
  open: 0,
  in_progress: 0,
  ineffective: 1,
  done: 2,
  verified: 3,
};

/** Unfinished actions come first, by `dueDate`. The others follow by status, latest `doneAt` first. */
export function compareActions(first: Action, second: Action): number {
  const rankDifference = STATUS_RANKS[first.status] - STATUS_RANKS[second.status];
  if (rankDifference !== 0) return rankDifference;
  if (first.doneAt !== undefined && second.doneAt !== undefined) {
    return toEpochMs(second.doneAt) - toEpochMs(first.doneAt);
  }
  if (first.dueDate === second.dueDate) return 0;
  return first.dueDate < second.dueDate ? -1 : 1;
}

/** The running day of the result window, from 1 to `WINDOW_DAY_COUNT`. */
export function getMeasurementDay(doneAt: string, nowMs: number): number {
  const elapsedDayCount = Math.floor((nowMs - toEpochMs(doneAt)) / DAY_MS);
  return Math.min(Math.max(elapsedDayCount + 1, 1), WINDOW_DAY_COUNT);
}

function hasResultWindowEnded(doneAt: string, nowMs: number): boolean {
  return nowMs >= toEpochMs(doneAt) + WINDOW_MS;
}

export function isBeingMeasured(action: Action): boolean {
  return action.doneAt !== undefined && action.resultTotals === undefined;
}

/** Tells whether the clock has crossed day 14, in either direction, since the last measurement. */
export function isMeasurementOutdated(action: Action, nowMs: number): boolean {
  if (action.doneAt === undefined) return false;
  return hasResultWindowEnded(action.doneAt, nowMs) === isBeingMeasured(action);
}

export function applyMeasurement(
  action: Action & { readonly doneAt: string },
  { baselineDays, resultDays }: DailyWindowTotals,
  nowMs: number,
): Action {
  const baselineTotals = sumWindowTotals(baselineDays);
  const measuring: Action = {
    ...action,
    status: "done",
    baselineTotals,
    baselineLossPerHour: getLossPerHour(baselineTotals),
    resultTotals: undefined,
    resultLossPerHour: undefined,
  };
  if (!hasResultWindowEnded(action.doneAt, nowMs)) return measuring;
  const resultTotals = sumWindowTotals(resultDays);
  const { status } = calculateEffectiveness({ baselineTotals, resultTotals });
  return { ...measuring, status, resultTotals, resultLossPerHour: getLossPerHour(resultTotals) };
}

/** Removes the completion. A finished measurement moves to `earlierResults`. */
export function clearCompletion(action: Action): Action {
  const { doneAt, baselineTotals, resultTotals, earlierResults } = action;
  const isFinished =
    doneAt !== undefined && baselineTotals !== undefined && resultTotals !== undefined;
  return {
    ...action,
    doneAt: undefined,
    baselineTotals: undefined,
    baselineLossPerHour: undefined,
    resultTotals: undefined,
    resultLossPerHour: undefined,
    earlierResults: isFinished
      ? [...earlierResults, { doneAt, baselineTotals, resultTotals }]
      : earlierResults,
  };
}
