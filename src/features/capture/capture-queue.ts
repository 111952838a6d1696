import { type DayRecord, getIntervalPhase, type Interval } from "@/domain/day-record";
import { toEpochMs } from "@/domain/time";
import { sortByStart } from "@/domain/time-range";

function getQueueKey({ machineId, id }: Interval): string {
  return `${machineId}:${id}`;
}

/**
 * The intervals that "Save and next" visits after `current`: the later ones first, then the earlier
 * ones. The due intervals of `record` join `dueIntervals`, which cover only the recent days.
 */
export function listRemainingIntervals(
  current: Interval,
  record: DayRecord,
  dueIntervals: readonly Interval[],
  nowMs: number,
): Interval[] {
  const isDayListed = dueIntervals.some(
    ({ machineId, productionDay }) =>
      machineId === record.machineId && productionDay === record.productionDay,
  );
  const unlistedIntervals = isDayListed
    ? []
    : record.intervals.filter((interval) => getIntervalPhase(interval, nowMs) === "due");
  const others = sortByStart([...unlistedIntervals, ...dueIntervals]).filter(
    (interval) => getQueueKey(interval) !== getQueueKey(current),
  );
  const startMs = toEpochMs(current.start);
  const firstLaterIndex = others.findIndex(({ start }) => toEpochMs(start) >= startMs);
  if (firstLaterIndex === -1) return others;
  return [...others.slice(firstLaterIndex), ...others.slice(0, firstLaterIndex)];
}
