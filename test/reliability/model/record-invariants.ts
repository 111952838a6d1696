import type { Action } from "@/domain/action";
import type { Breakdown, DayRecord, Interval } from "@/domain/day-record";
import type { Product } from "@/domain/machine";

import type { FakeServices } from "../../support/fake-services";
import { parseStoredValue } from "../../support/stored-data";
import type { ExpectedBreakdown, ExpectedEntry, MachineModel } from "./simulation";

// These checks read the stored JSON and use no function of the domain.

const MINUTE_MS = 60_000;

type Span = readonly [startMs: number, endMs: number];

function toSpan({ start, end }: { readonly start: string; readonly end: string }): Span {
  return [Date.parse(start), Date.parse(end)];
}

function toBreakdownSpan({ start, durationMin }: Breakdown): Span {
  const startMs = Date.parse(start);
  return [startMs, startMs + (durationMin ?? Infinity) * MINUTE_MS];
}

function getSharedMin(first: Span, second: Span): number {
  return Math.max(0, Math.min(first[1], second[1]) - Math.max(first[0], second[0])) / MINUTE_MS;
}

function getPlannedMinIn(interval: Interval, span: Span): number {
  const breakMin = interval.breaks.reduce((sum, item) => sum + getSharedMin(toSpan(item), span), 0);
  return getSharedMin(toSpan(interval), span) - breakMin;
}

function findOverlaps(spans: Span[]): Span[] {
  spans.sort((first, second) => first[0] - second[0]);
  return spans.filter((span, index) => span[0] < (spans[index - 1]?.[1] ?? -Infinity));
}

export function expectDisjointIntervals(records: readonly DayRecord[]): void {
  expect(findOverlaps(records.flatMap(({ intervals }) => intervals.map(toSpan)))).toEqual([]);
}

function listIntervalViolations(record: DayRecord, breakdowns: readonly Breakdown[]): string[] {
  const violations: string[] = [];
  for (const interval of record.intervals) {
    const label = `${record.productionDay} ${interval.start}`;
    const losses = record.lossEntries.filter(({ intervalId }) => intervalId === interval.id);
    const lossMin = losses.reduce((sum, { minutes }) => sum + minutes, 0);
    const limitMin = interval.status === "planned_off" ? 0 : interval.plannedMin;
    if (lossMin > limitMin) violations.push(`${label} has ${lossMin} loss minutes of ${limitMin}`);
    if (
      interval.plannedMin <= 0 ||
      interval.plannedMin !== getPlannedMinIn(interval, toSpan(interval))
    ) {
      violations.push(`${label} has plannedMin ${interval.plannedMin}`);
    }
    for (const breakdown of breakdowns) {
      const rows = losses.filter(({ breakdownId }) => breakdownId === breakdown.id);
      const rowMin = rows.reduce((sum, { minutes }) => sum + minutes, 0);
      const isOngoing = breakdown.durationMin === null;
      const takesRows = interval.status === "captured" || (interval.status === "due" && !isOngoing);
      const shareMin = takesRows ? getPlannedMinIn(interval, toBreakdownSpan(breakdown)) : 0;
      // The row of an ongoing breakdown counts up to the time at which it was written.
      if (isOngoing ? rowMin > shareMin : rowMin !== shareMin) {
        violations.push(`${label} has ${rowMin} min of ${breakdown.id}; expected ${shareMin}`);
      }
    }
  }
  return violations;
}

function listRowViolations(record: DayRecord, breakdowns: readonly Breakdown[]): string[] {
  return record.lossEntries.flatMap(({ id, intervalId, breakdownId, reasonId }) => {
    const interval = record.intervals.find((item) => item.id === intervalId);
    const breakdown = breakdowns.find((item) => item.id === breakdownId);
    const hasSource =
      breakdownId === undefined
        ? interval?.status === "captured"
        : breakdown?.reasonId === reasonId;
    return interval !== undefined && hasSource
      ? []
      : [`Loss entry ${id} has no interval or source`];
  });
}

/** No interval exceeds `plannedMin`, no minute counts twice, and rows equal a fresh split. */
export function expectConsistentAllocation(records: readonly DayRecord[]): void {
  const breakdowns = records.flatMap((record) => record.breakdowns);
  expect(findOverlaps(breakdowns.map(toBreakdownSpan))).toEqual([]);
  const violations = records.flatMap((record) => [
    ...listIntervalViolations(record, breakdowns),
    ...listRowViolations(record, breakdowns),
  ]);
  expect(violations).toEqual([]);
}

function toEntry(record: DayRecord, interval: Interval): ExpectedEntry {
  const { goodPcs, scrapPcs, note, productId, idealCycleSec, shiftId, plannedMin } = interval;
  const stepperRows = record.lossEntries.filter(
    ({ intervalId, breakdownId }) => intervalId === interval.id && breakdownId === undefined,
  );
  return {
    isPlannedOff: interval.status === "planned_off",
    stepperMinByReasonId: Object.fromEntries(stepperRows.map((row) => [row.reasonId, row.minutes])),
    productionDay: record.productionDay,
    goodPcs,
    scrapPcs,
    note,
    productId,
    idealCycleSec,
    shiftId,
    plannedMin,
  };
}

function toExpectedBreakdown(breakdown: Breakdown): ExpectedBreakdown {
  const { reasonId, durationMin, comment, start, photoUris } = breakdown;
  const startMs = Date.parse(start);
  return { reasonId, durationMin, comment, startMs, photoCount: photoUris.length };
}

/** Every accepted entry is stored, and nothing else is. */
export function expectAcceptedEntries(
  services: FakeServices,
  machineId: string,
  records: readonly DayRecord[],
  model: MachineModel,
): void {
  const entries = records.flatMap((record) =>
    record.intervals
      .filter(({ status, closureId }) => status !== "due" && closureId === undefined)
      .map((interval) => [interval.id, toEntry(record, interval)]),
  );
  const breakdowns = records.flatMap((record) => record.breakdowns);
  const products = parseStoredValue<Product[]>(services, `products:${machineId}`, []);
  const actions = parseStoredValue<Action[]>(services, `actions:${machineId}`, []);
  expect({
    entries: Object.fromEntries(entries),
    breakdowns: Object.fromEntries(breakdowns.map((item) => [item.id, toExpectedBreakdown(item)])),
    products,
    actionTitles: actions.map(({ title }) => title),
  }).toEqual({
    entries: Object.fromEntries(model.entryByIntervalId),
    breakdowns: Object.fromEntries(model.breakdownById),
    products: [...model.productById.values()],
    actionTitles: [...model.actionTitleById.values()],
  });
}
