import { calculateOee, type OeeFigures } from "@/domain/oee";
import { sumTotals, type Totals } from "@/domain/totals";
import { readMonthRows } from "@/storage/month-values";
import { runQuery } from "@/store/run-command";

import { MACHINE_ID } from "./builders";
import { type TestStore, unwrapResult } from "./test-store";

export async function readMonthTotals({ store }: TestStore, month = "2027-01"): Promise<Totals> {
  const { rows } = unwrapResult(
    await runQuery(store, ({ repository }) => readMonthRows(repository, MACHINE_ID, [month])),
  );
  return sumTotals(rows.map(({ totals }) => totals));
}

/** A, P, Q and OEE in percent. */
export function toPercents(figures: OeeFigures, digitCount = 1): (number | null)[] {
  return [figures.availability, figures.performance, figures.quality, figures.oee].map((ratio) =>
    ratio === null ? null : Number((ratio * 100).toFixed(digitCount)),
  );
}

export async function readMonthPercents(testStore: TestStore): Promise<(number | null)[]> {
  return toPercents(calculateOee(await readMonthTotals(testStore)));
}
