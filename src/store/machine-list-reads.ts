import { calculateOee } from "@/domain/oee";
import { getMonth } from "@/domain/time";
import { sumTotals } from "@/domain/totals";
import { readDayRows } from "@/storage/month-values";

import type { StoreContext } from "./app-store";

/** `null` if nothing was captured on `productionDay`. */
export async function readDayOee(
  { repository }: StoreContext,
  { machineId, productionDay }: { readonly machineId: string; readonly productionDay: string },
): Promise<number | null> {
  const { rows } = await readDayRows(repository, machineId, [getMonth(productionDay)]);
  const dayRows = rows.filter(({ period }) => period === productionDay);
  return calculateOee(sumTotals(dayRows.map(({ totals }) => totals))).oee;
}
