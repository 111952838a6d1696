import { getBreakdownRange } from "@/domain/breakdown-split";
import { groupBy } from "@/domain/collection";
import {
  type DayRecord,
  getIntervalPhase,
  type Interval,
  type LossEntry,
} from "@/domain/day-record";
import { calculateOee } from "@/domain/oee";
import { findStartInterval } from "@/domain/summary";
import { toInstant } from "@/domain/time";
import { sortByStart } from "@/domain/time-range";
import { getIntervalTotals } from "@/domain/totals";

import type { TableRow } from "./csv-columns";
import { getLocalTime, getOffsetHours, toPercent } from "./csv-format";
import type { CsvNames } from "./csv-names";

function groupLossesByIntervalId(record: DayRecord): Map<string, LossEntry[]> {
  return groupBy(record.lossEntries, (entry) => entry.intervalId);
}

/** Empty unless the interval is captured, so that a column's sum is the sum behind the OEE. */
function buildFigureCells(interval: Interval, losses: readonly LossEntry[]): TableRow<"intervals"> {
  if (interval.status !== "captured") return {};
  const totals = getIntervalTotals(interval, losses);
  const figures = calculateOee(totals);
  return {
    idealCycleSec: interval.idealCycleSec,
    goodPcs: totals.goodPcs,
    scrapPcs: totals.scrapPcs,
    plannedMin: totals.plannedMin,
    downMin: totals.downMin,
    runtimeMin: totals.plannedMin - totals.downMin,
    idealMin: totals.idealMin,
    goodIdealMin: totals.goodIdealMin,
    unexplainedMin: totals.unexplainedMin,
    availability: toPercent(figures.availability, 1),
    performance: toPercent(figures.performance, 1),
    quality: toPercent(figures.quality, 1),
    oee: toPercent(figures.oee, 1),
  };
}

export function buildIntervalRows(
  record: DayRecord,
  names: CsvNames,
  nowMs: number,
): TableRow<"intervals">[] {
  const lossesByIntervalId = groupLossesByIntervalId(record);
  return record.intervals.map((interval) => ({
    machine: names.machineName,
    productionDay: record.productionDay,
    shift: names.getShiftName(interval),
    start: getLocalTime(interval.start),
    startOffset: getOffsetHours(interval.start),
    end: getLocalTime(interval.end),
    endOffset: getOffsetHours(interval.end),
    status: names.phaseNames[getIntervalPhase(interval, nowMs)],
    product: names.getProductName(interval),
    note: interval.note,
    ...buildFigureCells(interval, lossesByIntervalId.get(interval.id) ?? []),
  }));
}

export function buildLossRows(
  record: DayRecord,
  names: CsvNames,
  nowMs: number,
): TableRow<"losses">[] {
  const lossesByIntervalId = groupLossesByIntervalId(record);
  return record.intervals.flatMap((interval) =>
    (lossesByIntervalId.get(interval.id) ?? []).map((entry) => ({
      machine: names.machineName,
      productionDay: record.productionDay,
      shift: names.getShiftName(interval),
      intervalStart: getLocalTime(interval.start),
      startOffset: getOffsetHours(interval.start),
      intervalStatus: names.phaseNames[getIntervalPhase(interval, nowMs)],
      product: names.getProductName(interval),
      reason: names.getReasonName(entry.reasonId),
      category: names.categoryNames[entry.category],
      lossMin: entry.minutes,
      source: entry.breakdownId === undefined ? names.labels.capture : names.labels.breakdown,
    })),
  );
}

/** Shift and product are those of the interval in which the breakdown starts. */
export function buildBreakdownRows(record: DayRecord, names: CsvNames): TableRow<"breakdowns">[] {
  return sortByStart(record.breakdowns).map((breakdown) => {
    const { endMs } = getBreakdownRange(breakdown);
    const isOngoing = breakdown.durationMin === null;
    const end = isOngoing ? undefined : toInstant(endMs);
    const interval = findStartInterval(record, breakdown);
    return {
      machine: names.machineName,
      productionDay: record.productionDay,
      shift: interval && names.getShiftName(interval),
      start: getLocalTime(breakdown.start),
      startOffset: getOffsetHours(breakdown.start),
      end: getLocalTime(end),
      endOffset: getOffsetHours(end),
      durationMin: breakdown.durationMin,
      status: isOngoing ? names.labels.ongoing : names.labels.ended,
      product: interval && names.getProductName(interval),
      reason: names.getReasonName(breakdown.reasonId),
      category: names.categoryNames[breakdown.category],
      comment: breakdown.comment,
      author: breakdown.authorInitials,
      photoCount: breakdown.photoUris.length,
    };
  });
}
