import { groupBy } from "./collection";
import {
  type Evaluation,
  getShiftKey,
  listShiftNames,
  type PeriodSums,
  sumRows,
} from "./evaluation";
import {
  DEFAULT_TARGET_OEE_PCT,
  filterByMachine,
  type LossReason,
  type Machine,
  type Shift,
} from "./machine";
import { calculateTimeSplit, type OeeTotals, sumPlantTotals } from "./oee";
import { buildPareto, rankLosses } from "./pareto";
import type { SummaryRow } from "./summary";
import { getTargetPcs, sumTotals, type Totals } from "./totals";
import { getNameKey } from "./typed-input";

interface MachineTotals {
  readonly machine: Machine;
  readonly totals: Totals;
}

export interface MachineSums extends MachineTotals, PeriodSums {}

export interface MachineResult extends MachineSums, Evaluation {
  /** Not filtered. */
  readonly rows: readonly SummaryRow[];
}

export interface PlantSums extends PeriodSums {
  /** The machines' targets, weighted by their captured time. */
  readonly targetOeePct: number;
}

export interface ShiftResult extends Omit<PlantSums, "dueCount"> {
  readonly shiftName: string;
  /** In descending order of lost time. */
  readonly machineTotals: readonly MachineTotals[];
}

/** The minutes of one reason of one machine. */
export interface MachineLoss {
  readonly machine: Machine;
  readonly reason: LossReason;
  readonly minutes: number;
  readonly breakdownCount: number;
}

/** The reasons of all machines that share a name. */
export interface PlantLoss {
  readonly key: string;
  readonly minutes: number;
  readonly cumulativeRatio: number;
  /** In descending order of minutes. */
  readonly machineLosses: readonly MachineLoss[];
}

/** The target that the machines share, or else their weighted mean in whole percent. */
function getPlantTargetPct(sumsList: readonly MachineTotals[]): number {
  const capturedSums = sumsList.filter(({ totals }) => totals.plannedMin > 0);
  const includedSums = capturedSums.length > 0 ? capturedSums : sumsList;
  const firstTargetPct = includedSums[0]?.machine.targetOeePct ?? DEFAULT_TARGET_OEE_PCT;
  if (includedSums.every(({ machine }) => machine.targetOeePct === firstTargetPct)) {
    return firstTargetPct;
  }

  let weightedSum = 0;
  let totalWeight = 0;
  for (const { machine, totals } of includedSums) {
    const weight = capturedSums.length > 0 ? totals.plannedMin : 1;
    weightedSum += machine.targetOeePct * weight;
    totalWeight += weight;
  }
  return Math.round(weightedSum / totalWeight);
}

/** Sums `totalsByMachine` so that `calculateOee` of the result is the plant OEE. */
export function sumMachineTotals(totalsByMachine: readonly Totals[]): Totals {
  return { ...sumTotals(totalsByMachine), ...sumPlantTotals(totalsByMachine) };
}

export function sumPlant(sumsList: readonly MachineSums[]): PlantSums {
  return {
    totals: sumMachineTotals(sumsList.map(({ totals }) => totals)),
    dueCount: sumsList.reduce((sum, { dueCount }) => sum + dueCount, 0),
    targetOeePct: getPlantTargetPct(sumsList),
  };
}

/** The good pieces that each machine's captured time yields at its own target. */
export function sumTargetPcs(sumsList: readonly MachineTotals[]): number {
  return sumsList.reduce(
    (sum, { machine, totals }) => sum + getTargetPcs(totals, machine.targetOeePct),
    0,
  );
}

/** The captured time that did not go into good pieces. */
export function getLostMin(totals: OeeTotals): number {
  return totals.plannedMin - calculateTimeSplit(totals).productiveMin;
}

/** At least 1, so that it is a valid divisor for a plant without any loss. */
export function getMaxLostMin(items: readonly { readonly totals: OeeTotals }[]): number {
  return Math.max(1, ...items.map(({ totals }) => getLostMin(totals)));
}

export function rankByLostTime<Item extends MachineTotals>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => getLostMin(second.totals) - getLostMin(first.totals));
}

/** Shifts of the same name count as one across machines. Omits those without captured time. */
export function compareShifts(
  results: readonly MachineResult[],
  shifts: readonly Shift[],
): ShiftResult[] {
  const shiftSums = results.flatMap(({ machine, rows }) => {
    const machineShifts = filterByMachine(shifts, machine.id);
    return listShiftNames(machineShifts, rows).map((shiftName) => {
      const totals = sumRows(rows, { filter: { shiftName }, shifts: machineShifts });
      return { shiftName, machine, totals };
    });
  });
  const capturedSums = shiftSums.filter(({ totals }) => totals.capturedCount > 0);
  const groups = groupBy(capturedSums, ({ shiftName }) => getShiftKey(shiftName));
  return [...groups.values()].map((sumsList) => ({
    shiftName: sumsList[0]?.shiftName ?? "",
    totals: sumMachineTotals(sumsList.map(({ totals }) => totals)),
    targetOeePct: getPlantTargetPct(sumsList),
    machineTotals: rankByLostTime(sumsList),
  }));
}

/** In descending order of minutes. */
export function listMachineLosses(
  sumsList: readonly MachineSums[],
  reasons: readonly LossReason[],
): MachineLoss[] {
  const reasonById = new Map(reasons.map((reason) => [reason.id, reason]));
  return sumsList
    .flatMap(({ machine, totals }) =>
      rankLosses(totals.lossMinByReasonId).flatMap(({ reasonId, minutes }) => {
        const reason = reasonById.get(reasonId);
        const breakdownCount = totals.breakdownsByReasonId[reasonId]?.count ?? 0;
        return reason === undefined ? [] : [{ machine, reason, minutes, breakdownCount }];
      }),
    )
    .sort((first, second) => second.minutes - first.minutes);
}

/** Merges reasons whose names are equal without regard to case. */
export function buildPlantPareto(machineLosses: readonly MachineLoss[]): PlantLoss[] {
  const getKey = ({ reason }: MachineLoss): string => getNameKey(reason.name);
  const lossesByKey = groupBy(machineLosses, getKey);
  const losses = machineLosses.map((loss) => ({ reasonId: getKey(loss), minutes: loss.minutes }));
  return buildPareto(losses).map(({ reasonId: key, minutes, cumulativeRatio }) => ({
    key,
    minutes,
    cumulativeRatio,
    machineLosses: lossesByKey.get(key) ?? [],
  }));
}
