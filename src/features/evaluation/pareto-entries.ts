import type { LossReason } from "@/domain/machine";
import { rankLosses } from "@/domain/pareto";
import type { Totals } from "@/domain/totals";

import type { DisplayContext } from "./display-context";

export const PARETO_MARKER_RATIO = 0.8;

export interface ParetoEntry {
  readonly key: string;
  readonly name: string;
  readonly color: string;
  readonly minutes: number;
  readonly cumulativeRatio: number;
  readonly breakdownCount: number;
}

/** In descending order of minutes. An entry's `key` is its reason id. */
export function listParetoEntries(
  totals: Totals,
  reasons: readonly LossReason[],
  { t, colors }: DisplayContext,
): ParetoEntry[] {
  return rankLosses(totals.lossMinByReasonId).map(({ reasonId, minutes, cumulativeRatio }) => {
    const reason = reasons.find(({ id }) => id === reasonId);
    return {
      key: reasonId,
      name: reason?.name ?? t("common.unknownReason"),
      color: reason?.colour ?? colors.neutral.fill,
      minutes,
      cumulativeRatio,
      breakdownCount: totals.breakdownsByReasonId[reasonId]?.count ?? 0,
    };
  });
}

export function sumEntryMinutes(entries: readonly ParetoEntry[]): number {
  return entries.reduce((sum, { minutes }) => sum + minutes, 0);
}

/** The number of leading entries that reach the 80% marker together. */
export function countMainEntries(entries: readonly ParetoEntry[]): number {
  return entries.findIndex(({ cumulativeRatio }) => cumulativeRatio >= PARETO_MARKER_RATIO) + 1;
}

export function describeParetoEntry(entry: ParetoEntry, { t, format }: DisplayContext): string {
  return t("evaluation.pareto.entry", {
    name: entry.name,
    minutes: format.formatMinutes(entry.minutes),
    share: format.formatPercent(entry.cumulativeRatio, 0),
  });
}

export function summarizePareto(
  entries: readonly ParetoEntry[],
  { t, format }: DisplayContext,
): string {
  const count = countMainEntries(entries);
  return t("evaluation.pareto.summary", {
    count,
    share: format.formatPercent(entries[count - 1]?.cumulativeRatio ?? null, 0),
    duration: format.formatDuration(sumEntryMinutes(entries)),
  });
}
