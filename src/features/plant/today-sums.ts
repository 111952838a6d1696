import { getIntervalPhase } from "@/domain/day-record";
import type { Machine } from "@/domain/machine";
import { type PlantSums, sumPlant } from "@/domain/plant";
import { sumIntervals } from "@/domain/summary";
import type { AppState } from "@/store/app-state";

/** Sums the current production day of each of `machines`, which is what their cards show. */
export function sumPlantToday(
  machines: readonly Machine[],
  { machineStateById, nowMs }: Pick<AppState, "machineStateById" | "nowMs">,
): PlantSums {
  return sumPlant(
    machines.flatMap((machine) => {
      const record = machineStateById[machine.id]?.currentRecord;
      if (record === undefined) return [];
      const dueIntervals = record.intervals.filter(
        (item) => getIntervalPhase(item, nowMs) === "due",
      );
      const totals = sumIntervals(record, record.intervals);
      return [{ machine, totals, dueCount: dueIntervals.length }];
    }),
  );
}
