import { isDayInRange } from "@/domain/day-index";
import type { PeriodData } from "@/domain/evaluation";
import type { Period } from "@/domain/period";
import { summarizeDay } from "@/domain/summary";
import { listMonths } from "@/domain/time";
import { readDays } from "@/storage/day-records";
import { readDayRows, readMonthRows } from "@/storage/month-values";

import type { StoreContext } from "./app-store";

interface PeriodInput {
  readonly machineId: string;
  readonly period: Period;
}

/** Only a day reads a day record. Longer periods read the summaries of their months. */
export async function readPeriodData(
  { repository }: StoreContext,
  { machineId, period }: PeriodInput,
): Promise<PeriodData> {
  if (period.kind === "day") {
    const { records, unreadableDays } = await readDays(repository, machineId, [period.firstDay]);
    return { period, rows: records.flatMap(summarizeDay), record: records[0], unreadableDays };
  }
  const months = listMonths(period.firstDay, period.lastDay);
  if (period.kind === "year") {
    return { period, ...(await readMonthRows(repository, machineId, months)) };
  }
  const { rows, unreadableDays } = await readDayRows(repository, machineId, months);
  return {
    period,
    rows: rows.filter((row) => isDayInRange(row.period, period)),
    unreadableDays: unreadableDays.filter((day) => isDayInRange(day, period)),
  };
}
