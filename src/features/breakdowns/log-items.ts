import type { BreakdownLogEntry } from "@/domain/breakdown-log";
import { groupBy } from "@/domain/collection";

export type LogItem =
  | { readonly kind: "day"; readonly key: string; readonly day: string; readonly count: number }
  | {
      readonly kind: "entry";
      readonly key: string;
      readonly entry: BreakdownLogEntry;
      readonly isFirstOfDay: boolean;
    };

/** Tells the entries of a breakdown that touches several days apart. */
export function getEntryKey({ day, breakdown }: BreakdownLogEntry): string {
  return `${day}/${breakdown.machineId}/${breakdown.id}`;
}

/** Puts a header before the entries of each day. */
export function buildLogItems(entries: readonly BreakdownLogEntry[]): LogItem[] {
  return [...groupBy(entries, ({ day }) => day)].flatMap(([day, dayEntries]): LogItem[] => [
    { kind: "day", key: day, day, count: dayEntries.length },
    ...dayEntries.map((entry, index): LogItem => ({
      kind: "entry",
      key: getEntryKey(entry),
      entry,
      isFirstOfDay: index === 0,
    })),
  ]);
}
