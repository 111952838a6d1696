import { calculateOee } from "@/domain/oee";
import { addDays, listDays, listMonths } from "@/domain/time";
import { sumTotals } from "@/domain/totals";
import { readDayRows } from "@/storage/month-values";

import type { StoreContext } from "./app-store";

const SEARCHED_DAY_COUNT = 7;

interface DayOee {
  readonly day: string;
  readonly oee: number;
}

/** The latest day with a capture in the week before `productionDay`, or `null` without one. */
export async function readPreviousDayOee(
  { repository }: StoreContext,
  { machineId, productionDay }: { readonly machineId: string; readonly productionDay: string },
): Promise<DayOee | null> {
  const firstDay = addDays(productionDay, -SEARCHED_DAY_COUNT);
  const lastDay = addDays(productionDay, -1);
  const { rows } = await readDayRows(repository, machineId, listMonths(firstDay, lastDay));
  for (const day of listDays(firstDay, lastDay).reverse()) {
    const dayRows = rows.filter(({ period }) => period === day);
    const { oee } = calculateOee(sumTotals(dayRows.map(({ totals }) => totals)));
    if (oee !== null) return { day, oee };
  }
  return null;
}
