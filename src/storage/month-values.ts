import { hasIndexedMonth } from "@/domain/day-index";
import type { DayRecord } from "@/domain/day-record";
import { getPeriod } from "@/domain/period";
import { getPeriodKey, type PeriodKeyKind } from "@/domain/storage-keys";
import { mergeIntoMonthRows, summarizeDay } from "@/domain/summary";

import { readDayIndex, readDayRange } from "./day-records";
import type { Repository } from "./repository";
import type { MonthBreakdowns, MonthSummary } from "./stored-schemas";
import type { Table } from "./table";

// Three values per machine and month are derived from its day records: `summary` has rows per day,
// `monthTotals` has the same rows merged over the month, and `breakdownLog` has the breakdowns.

const EMPTY_SUMMARY: MonthSummary = { rows: [], unreadableDays: [] };
const EMPTY_BREAKDOWNS: MonthBreakdowns = { breakdowns: [], unreadableDays: [] };

export interface MachineMonth {
  readonly machineId: string;
  readonly month: string;
}

function stageSummary(
  repository: Repository,
  { machineId, month }: MachineMonth,
  summary: MonthSummary,
): void {
  repository.summaryTable.stage(getPeriodKey("summary", machineId, month), summary);
  repository.monthTotalsTable.stage(getPeriodKey("monthTotals", machineId, month), {
    ...summary,
    rows: mergeIntoMonthRows(summary.rows, month),
  });
}

function stageBreakdownLog(
  repository: Repository,
  { machineId, month }: MachineMonth,
  log: MonthBreakdowns,
): void {
  repository.breakdownLogTable.stage(getPeriodKey("breakdownLog", machineId, month), log);
}

export async function rebuildMonth(repository: Repository, target: MachineMonth): Promise<void> {
  const range = getPeriod("month", `${target.month}-01`);
  const { records, unreadableDays } = await readDayRange(repository, target.machineId, range);
  const breakdowns = records.flatMap((record) => record.breakdowns);
  stageSummary(repository, target, { rows: records.flatMap(summarizeDay), unreadableDays });
  stageBreakdownLog(repository, target, { breakdowns, unreadableDays });
}

/** Reads one kind of derived value, and rebuilds each one that is missing or unreadable. */
async function readMonthValues<Value>(
  repository: Repository,
  source: { readonly table: Table<Value>; readonly kind: PeriodKeyKind; readonly empty: Value },
  machineId: string,
  months: readonly string[],
): Promise<Value[]> {
  const index = await readDayIndex(repository, machineId);
  const getKey = (month: string): string => getPeriodKey(source.kind, machineId, month);
  const storedMonths = months.filter((month) => hasIndexedMonth(index, month));
  const results = await source.table.readMany(storedMonths.map(getKey));
  const valueByMonth = new Map(storedMonths.map((month, index) => [month, results[index]?.value]));
  for (const [month, value] of valueByMonth) {
    if (value !== undefined) continue;
    await rebuildMonth(repository, { machineId, month });
    valueByMonth.set(month, (await source.table.read(getKey(month))).value);
  }
  return months.map((month) => valueByMonth.get(month) ?? source.empty);
}

function concatSummaries(summaries: readonly MonthSummary[]): MonthSummary {
  return {
    rows: summaries.flatMap(({ rows }) => rows),
    unreadableDays: summaries.flatMap(({ unreadableDays }) => unreadableDays),
  };
}

/** Rows per production day, shift and product. */
export async function readDayRows(
  repository: Repository,
  machineId: string,
  months: readonly string[],
): Promise<MonthSummary> {
  const source = { table: repository.summaryTable, kind: "summary", empty: EMPTY_SUMMARY } as const;
  return concatSummaries(await readMonthValues(repository, source, machineId, months));
}

/** Rows per month, shift and product. */
export async function readMonthRows(
  repository: Repository,
  machineId: string,
  months: readonly string[],
): Promise<MonthSummary> {
  const table = repository.monthTotalsTable;
  const source = { table, kind: "monthTotals", empty: EMPTY_SUMMARY } as const;
  return concatSummaries(await readMonthValues(repository, source, machineId, months));
}

/** The breakdowns whose `productionDay` lies in one of `months`. */
export async function readBreakdownLog(
  repository: Repository,
  machineId: string,
  months: readonly string[],
): Promise<MonthBreakdowns> {
  const table = repository.breakdownLogTable;
  const source = { table, kind: "breakdownLog", empty: EMPTY_BREAKDOWNS } as const;
  const logs = await readMonthValues(repository, source, machineId, months);
  return {
    breakdowns: logs.flatMap(({ breakdowns }) => breakdowns),
    unreadableDays: logs.flatMap(({ unreadableDays }) => unreadableDays),
  };
}

/** Replaces the items of `changedDays` with `newItems`, keeping the order by day. */
function replaceDayItems<Item>(
  items: readonly Item[],
  newItems: readonly Item[],
  changedDays: ReadonlySet<string>,
  getDay: (item: Item) => string,
): Item[] {
  const keptItems = items.filter((item) => !changedDays.has(getDay(item)));
  return [...keptItems, ...newItems].sort((first, second) => {
    if (getDay(first) === getDay(second)) return 0;
    return getDay(first) < getDay(second) ? -1 : 1;
  });
}

/** Call it before the index lists `records`, so that a new month starts empty without a rebuild. */
export async function updateMonthValues(
  repository: Repository,
  target: MachineMonth,
  records: readonly DayRecord[],
): Promise<void> {
  const { machineId, month } = target;
  const isNewMonth = !hasIndexedMonth(await readDayIndex(repository, machineId), month);
  const summary = await readDayRows(repository, machineId, [month]);
  const log = await readBreakdownLog(repository, machineId, [month]);
  const days = new Set(records.map(({ productionDay }) => productionDay));

  const rows = replaceDayItems(
    summary.rows,
    records.flatMap(summarizeDay),
    days,
    (row) => row.period,
  );
  stageSummary(repository, target, { ...summary, rows });

  const newBreakdowns = records.flatMap((record) => record.breakdowns);
  const oldBreakdowns = log.breakdowns.filter(({ productionDay }) => days.has(productionDay));
  if (isNewMonth || JSON.stringify(newBreakdowns) !== JSON.stringify(oldBreakdowns)) {
    const breakdowns = replaceDayItems(
      log.breakdowns,
      newBreakdowns,
      days,
      (item) => item.productionDay,
    );
    stageBreakdownLog(repository, target, { ...log, breakdowns });
  }
}

export function stageMonthRemoval(
  repository: Repository,
  { machineId, month }: MachineMonth,
): void {
  repository.summaryTable.stageRemoval(getPeriodKey("summary", machineId, month));
  repository.monthTotalsTable.stageRemoval(getPeriodKey("monthTotals", machineId, month));
  repository.breakdownLogTable.stageRemoval(getPeriodKey("breakdownLog", machineId, month));
}
