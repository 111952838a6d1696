import { parseKey } from "@/domain/storage-keys";
import { getMonth } from "@/domain/time";

import type { Repository } from "./repository";

function isKeyBefore(key: string, firstPeriod: string): boolean {
  const { period } = parseKey(key);
  return period !== undefined && period < firstPeriod;
}

/** Removes the days and months that end before `firstDay` from the caches. Storage is unchanged. */
export function evictHistory(repository: Repository, firstDay: string): void {
  const { dayTable, summaryTable, monthTotalsTable, breakdownLogTable } = repository;
  dayTable.evictWhere((key) => isKeyBefore(key, firstDay));
  for (const table of [summaryTable, monthTotalsTable, breakdownLogTable]) {
    table.evictWhere((key) => isKeyBefore(key, getMonth(firstDay)));
  }
}
