import { getIntervalPhase, type Interval } from "@/domain/day-record";
import type { MachineState } from "@/store/app-state";
import { listDueIntervals } from "@/store/due-intervals";

export interface CaptureTarget {
  readonly interval: Interval;
  /** Set if `interval` lies outside the displayed shift: the number of recent due intervals. */
  readonly dueCount?: number;
}

/** The first due interval of the displayed shift, else of the machine, else the running one. */
export function findCaptureTarget(
  shiftIntervals: readonly Interval[],
  machineState: MachineState | undefined,
  nowMs: number,
): CaptureTarget | undefined {
  const dueInShift = shiftIntervals.find((interval) => getIntervalPhase(interval, nowMs) === "due");
  if (dueInShift !== undefined) return { interval: dueInShift };
  const dueIntervals = listDueIntervals(machineState, nowMs);
  const [oldestDue] = dueIntervals;
  if (oldestDue !== undefined) return { interval: oldestDue, dueCount: dueIntervals.length };
  const running = machineState?.currentRecord?.intervals.find(
    (interval) => getIntervalPhase(interval, nowMs) === "running",
  );
  return running && { interval: running };
}
