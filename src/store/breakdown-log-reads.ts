import {
  type BreakdownFilter,
  type BreakdownLogEntry,
  compareLogEntries,
  createBreakdownMatcher,
  getOvernightMin,
  listLogEntries,
} from "@/domain/breakdown-log";
import { ALL_DAYS, type DayRange, intersectDayRanges, isDayInRange } from "@/domain/day-index";
import type { Breakdown } from "@/domain/day-record";
import { createSuccess, type Result } from "@/domain/failure";
import { MAX_BREAKDOWN_DAY_COUNT } from "@/domain/limits";
import { filterByMachine, type Machine } from "@/domain/machine";
import { getPeriod } from "@/domain/period";
import { addDays, DAY_MIN, getMonth, listMonths, toLocalDay } from "@/domain/time";
import { readDayIndex } from "@/storage/day-records";
import { readBreakdownLog } from "@/storage/month-values";

import type { AppStore, StoreContext } from "./app-store";
import { readOngoingBreakdown } from "./breakdown-reads";
import { runQuery } from "./run-command";
import { yieldToEventLoop } from "./yield-to-event-loop";

export const LOG_PAGE_ENTRY_COUNT = 30;

/** The months of the log that have been read so far. */
export interface BreakdownLog {
  /** The newest first. */
  readonly entries: readonly BreakdownLogEntry[];
  /** The month to read next, or `null` at the end of the history. */
  readonly nextMonth: string | null;
  readonly hasUnreadableDays: boolean;
}

const EMPTY_LOG: BreakdownLog = { entries: [], nextMonth: null, hasUnreadableDays: false };

/** The days of `filter` from the oldest record up to today or, if that is later, the newest one. */
async function readLogRange(
  { repository, nowMs }: StoreContext,
  machines: readonly Machine[],
  filter: BreakdownFilter,
): Promise<DayRange> {
  const today = toLocalDay(nowMs);
  const days = [today];
  for (const { id } of machines) {
    const { ranges } = await readDayIndex(repository, id);
    days.push(ranges[0]?.firstDay ?? today, ranges.at(-1)?.lastDay ?? today);
  }
  days.sort();
  return intersectDayRanges(
    { firstDay: days[0] ?? today, lastDay: days.at(-1) ?? today },
    { firstDay: filter.firstDay ?? ALL_DAYS.firstDay, lastDay: filter.lastDay ?? ALL_DAYS.lastDay },
  );
}

/** The machine's breakdowns that may touch `range`, including those that started before it. */
async function readCandidates(
  { repository }: StoreContext,
  machine: Machine,
  range: DayRange,
): Promise<{ breakdowns: Breakdown[]; hasUnreadableDays: boolean }> {
  // A production day can last until the end of the next calendar day.
  const getEarliestStartDay = (dayCount: number): string => addDays(range.firstDay, -dayCount - 1);
  const months = listMonths(getEarliestStartDay(MAX_BREAKDOWN_DAY_COUNT), range.lastDay);
  const log = await readBreakdownLog(repository, machine.id, months);
  const earliestShortStartDay = getEarliestStartDay(1);
  const breakdowns = log.breakdowns.filter(
    ({ productionDay, durationMin }) =>
      durationMin !== null && (durationMin > DAY_MIN || productionDay >= earliestShortStartDay),
  );
  const ongoingBreakdown = await readOngoingBreakdown(repository, machine);
  if (ongoingBreakdown !== undefined) breakdowns.push(ongoingBreakdown);
  const hasUnreadableDays = log.unreadableDays.some((day) => isDayInRange(day, range));
  return { breakdowns, hasUnreadableDays };
}

/** Reads `month`, by default the newest one that `filter` allows. */
async function readLogMonth(
  context: StoreContext,
  filter: BreakdownFilter,
  month: string | undefined,
): Promise<BreakdownLog> {
  const { repository, nowMs } = context;
  const machines = (await repository.machines.read()).filter(
    ({ id }) => filter.machineId === null || id === filter.machineId,
  );
  const shifts = (await repository.shifts.readIfReadable()) ?? [];
  const reasons = await repository.lossReasons.read();
  const logRange = await readLogRange(context, machines, filter);
  if (logRange.firstDay > logRange.lastDay) return EMPTY_LOG;
  const period = getPeriod("month", month === undefined ? logRange.lastDay : `${month}-01`);
  const range = intersectDayRanges(logRange, period);

  const entries: BreakdownLogEntry[] = [];
  let hasUnreadableDays = false;
  for (const machine of machines) {
    const candidates = await readCandidates(context, machine, range);
    const isMatch = createBreakdownMatcher(filter, machine, filterByMachine(reasons, machine.id));
    const overnightMin = getOvernightMin(filterByMachine(shifts, machine.id));
    for (const breakdown of candidates.breakdowns.filter(isMatch)) {
      entries.push(...listLogEntries(breakdown, { range, overnightMin, nowMs }));
    }
    hasUnreadableDays ||= candidates.hasUnreadableDays;
  }
  const previousDay = addDays(period.firstDay, -1);
  return {
    entries: entries.sort(compareLogEntries),
    nextMonth: previousDay >= logRange.firstDay ? getMonth(previousDay) : null,
    hasUnreadableDays,
  };
}

interface LoadOptions {
  readonly filter: BreakdownFilter;
  /** An earlier result for the same filter and data, which is extended. */
  readonly loadedLog?: BreakdownLog;
  readonly minEntryCount?: number;
  readonly signal?: AbortSignal;
  /** Receives the log after each month but the last. */
  readonly onProgress?: (log: BreakdownLog) => void;
}

/**
 * Reads whole months, the newest first, until the log has `minEntryCount` entries or ends. Each
 * month is its own query and macrotask, so saves and rendering proceed during a long search.
 */
export async function loadBreakdownLog(
  store: AppStore,
  { filter, loadedLog, minEntryCount = LOG_PAGE_ENTRY_COUNT, signal, onProgress }: LoadOptions,
): Promise<Result<BreakdownLog>> {
  const isFinished = (log: BreakdownLog): boolean =>
    log.nextMonth === null || log.entries.length >= minEntryCount || signal?.aborted === true;

  let log = loadedLog;
  while (log === undefined || !isFinished(log)) {
    if (log !== undefined) {
      onProgress?.(log);
      await yieldToEventLoop();
    }
    const month = log?.nextMonth ?? undefined;
    const page = await runQuery(store, (context) => readLogMonth(context, filter, month));
    if (!page.ok) return page;
    log = appendPage(log, page.value);
  }
  return createSuccess(log);
}

function appendPage(log: BreakdownLog | undefined, page: BreakdownLog): BreakdownLog {
  if (log === undefined) return page;
  return {
    entries: page.entries.length === 0 ? log.entries : [...log.entries, ...page.entries],
    nextMonth: page.nextMonth,
    hasUnreadableDays: log.hasUnreadableDays || page.hasUnreadableDays,
  };
}
