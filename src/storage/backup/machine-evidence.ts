import type { DayRecord } from "@/domain/day-record";
import {
  DEFAULT_TARGET_OEE_PCT,
  type LossCategory,
  type LossReason,
  type Machine,
} from "@/domain/machine";

// History is useless without its machine and its loss reasons. If either list is unreadable, the
// backup holds placeholders named "#1", "#2" and so on, derived from the records that refer to them.

const PLACEHOLDER_CYCLE_SEC = 60;
const PLACEHOLDER_INTERVAL_MIN = 60;
const PLACEHOLDER_COLOUR = "#64748B";

/** What the exported records of one machine show about its setup. */
export interface MachineEvidence {
  readonly categoryByReasonId: Map<string, LossCategory>;
  latestCycleSec?: number;
  ongoingBreakdownId?: string;
}

/** Call it with the records in ascending order of days. */
export function collectEvidence(evidence: MachineEvidence, record: DayRecord): void {
  for (const { reasonId, category } of [...record.lossEntries, ...record.breakdowns]) {
    evidence.categoryByReasonId.set(reasonId, category);
  }
  for (const { idealCycleSec, productId } of record.intervals) {
    if (idealCycleSec !== undefined && productId === undefined) {
      evidence.latestCycleSec = idealCycleSec;
    }
  }
  for (const { id, durationMin } of record.breakdowns) {
    if (durationMin === null) evidence.ongoingBreakdownId = id;
  }
}

export function createPlaceholderMachine(
  { id, createdAt }: Pick<Machine, "id" | "createdAt">,
  index: number,
  evidence: MachineEvidence,
): Machine {
  return {
    id,
    name: `#${index + 1}`,
    description: "",
    idealCycleSec: evidence.latestCycleSec ?? PLACEHOLDER_CYCLE_SEC,
    intervalMin: PLACEHOLDER_INTERVAL_MIN,
    targetOeePct: DEFAULT_TARGET_OEE_PCT,
    createdAt,
    archived: false,
    scheduleStartDay: createdAt.slice(0, 10),
  };
}

/** One placeholder for each reason that the records refer to and `reasons` lacks. */
export function createPlaceholderReasons(
  machineId: string,
  reasons: readonly LossReason[],
  evidence: MachineEvidence,
): LossReason[] {
  return [...evidence.categoryByReasonId]
    .filter(([id]) => !reasons.some((reason) => reason.id === id && reason.machineId === machineId))
    .map(([id, category], index) => ({
      id,
      machineId,
      name: `#${index + 1}`,
      category,
      colour: PLACEHOLDER_COLOUR,
      active: true,
    }));
}
