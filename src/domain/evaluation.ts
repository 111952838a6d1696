import { groupBy } from "./collection";
import { isDayInRange } from "./day-index";
import { type DayRecord, getIntervalPhase, type Interval } from "./day-record";
import { type HourSpan, listHourSpans } from "./hour-spans";
import { getShiftName, type Shift } from "./machine";
import { listSubPeriods, type Period } from "./period";
import { sumIntervals, type SummaryRow } from "./summary";
import { getMonth } from "./time";
import { sumTotals, type Totals } from "./totals";

/** What storage holds of one machine in one period. */
export interface PeriodData {
  readonly period: Period;
  /** Per month in a year, and per day otherwise. */
  readonly rows: readonly SummaryRow[];
  /** Present only for a day that has a record. */
  readonly record?: DayRecord;
  readonly unreadableDays: readonly string[];
}

export interface EvaluationFilter {
  readonly shiftName?: string;
  readonly productId?: string;
}

export interface EvaluationOptions {
  readonly filter: EvaluationFilter;
  readonly shifts: readonly Shift[];
  /** The machine's uncaptured intervals that have not ended. See `listOpenIntervals`. */
  readonly openIntervals: readonly Interval[];
  /** The machine's current production day. */
  readonly today: string;
}

export interface PeriodSums {
  readonly totals: Totals;
  /** The uncaptured intervals that have ended. */
  readonly dueCount: number;
}

/** Only "captured" has figures. "filteredOut" has intervals, but none that match the filter. */
export type BucketState =
  | "captured"
  | "due"
  | "open"
  | "plannedOff"
  | "noShift"
  | "filteredOut"
  | "unreadable";

/** One bar of a chart: a month of a year, a day of a week or month, or hours of a day. */
export interface Bucket extends PeriodSums {
  readonly key: string;
  readonly state: BucketState;
  readonly columnIndex: number;
  readonly columnSpan: number;
  readonly range: Period | ({ readonly kind: "hours" } & HourSpan);
}

export interface Evaluation extends PeriodSums {
  readonly period: Period;
  readonly buckets: readonly Bucket[];
  readonly unreadableDays: readonly string[];
}

type Filterable = Pick<SummaryRow, "shiftId" | "shiftName" | "productId">;

export function listOpenIntervals(records: readonly DayRecord[], nowMs: number): Interval[] {
  return records
    .flatMap(({ intervals }) => intervals)
    .filter((interval) => ["upcoming", "running"].includes(getIntervalPhase(interval, nowMs)));
}

/** Shifts whose names differ in case only count as one. Stored names are already normalized. */
export function getShiftKey(shiftName: string): string {
  return shiftName.toLowerCase();
}

export function applyFilter<Item extends Filterable>(
  items: readonly Item[],
  { filter: { shiftName, productId }, shifts }: Pick<EvaluationOptions, "filter" | "shifts">,
): Item[] {
  return items.filter(
    (item) =>
      (shiftName === undefined ||
        getShiftKey(getShiftName(shifts, item)) === getShiftKey(shiftName)) &&
      (productId === undefined || item.productId === productId),
  );
}

export function sumRows(
  rows: readonly SummaryRow[],
  options: Pick<EvaluationOptions, "filter" | "shifts">,
): Totals {
  return sumTotals(applyFilter(rows, options).map(({ totals }) => totals));
}

function sumPeriod(
  period: Period,
  rows: readonly SummaryRow[],
  options: EvaluationOptions,
): PeriodSums {
  const totals = sumRows(rows, options);
  const openCount = applyFilter(options.openIntervals, options).filter(({ productionDay }) =>
    isDayInRange(productionDay, period),
  ).length;
  return { totals, dueCount: Math.max(0, totals.uncapturedCount - openCount) };
}

/** `undefined` if no interval matches the filter. */
function getIntervalState({ totals, dueCount }: PeriodSums): BucketState | undefined {
  if (totals.capturedCount > 0) return "captured";
  if (dueCount > 0) return "due";
  if (totals.uncapturedCount > 0) return "open";
  return totals.plannedOffCount > 0 ? "plannedOff" : undefined;
}

function listPeriodBuckets(data: PeriodData, options: EvaluationOptions): Bucket[] {
  const rowsByKey = groupBy(data.rows, (row) => row.period);
  return listSubPeriods(data.period).map((range, columnIndex) => {
    const key = range.kind === "month" ? getMonth(range.firstDay) : range.firstDay;
    const rows = rowsByKey.get(key) ?? [];
    const sums = sumPeriod(range, rows, options);

    function getEmptyState(): BucketState {
      if (data.unreadableDays.some((day) => isDayInRange(day, range))) return "unreadable";
      if (range.firstDay > options.today) return "open";
      return rows.some(({ shiftId }) => shiftId !== "") ? "filteredOut" : "noShift";
    }

    const state = getIntervalState(sums) ?? getEmptyState();
    return { ...sums, key, state, columnIndex, columnSpan: 1, range };
  });
}

function listHourBuckets(record: DayRecord, options: EvaluationOptions): Bucket[] {
  const openIds = new Set(options.openIntervals.map(({ id }) => id));
  const buckets: Bucket[] = [];
  let columnIndex = 0;
  for (const span of listHourSpans(record.intervals)) {
    const intervals = applyFilter(span.intervals, options);
    const sums = {
      totals: sumIntervals(record, intervals),
      dueCount: intervals.filter(({ id, status }) => status === "due" && !openIds.has(id)).length,
    };
    const emptyState = span.intervals.length > 0 ? "filteredOut" : "noShift";
    buckets.push({
      ...sums,
      key: String(span.startMs),
      state: getIntervalState(sums) ?? emptyState,
      columnIndex,
      columnSpan: span.hourCount,
      range: { kind: "hours", ...span },
    });
    columnIndex += span.hourCount;
  }
  return buckets;
}

function listBuckets(data: PeriodData, options: EvaluationOptions): Bucket[] {
  if (data.period.kind !== "day") return listPeriodBuckets(data, options);
  return data.record === undefined ? [] : listHourBuckets(data.record, options);
}

export function evaluatePeriod(data: PeriodData, options: EvaluationOptions): Evaluation {
  return {
    ...sumPeriod(data.period, data.rows, options),
    period: data.period,
    buckets: listBuckets(data, options),
    unreadableDays: data.unreadableDays,
  };
}

export function countColumns(buckets: readonly Bucket[]): number {
  return buckets.reduce((sum, { columnSpan }) => sum + columnSpan, 0);
}

/** The names of `shifts`, then those of deleted and extra shifts that occur in `rows`. */
export function listShiftNames(shifts: readonly Shift[], rows: readonly SummaryRow[]): string[] {
  const names = [
    ...shifts.map(({ name }) => name),
    ...rows.map((row) => getShiftName(shifts, row)),
  ];
  const groups = groupBy(
    [...new Set(names)].filter((name) => name !== ""),
    getShiftKey,
  );
  return [...groups.values()].flatMap((spellings) => spellings.slice(0, 1));
}
