import type { PlantLoss } from "@/domain/plant";
import type { ParetoEntry } from "@/features/evaluation/pareto-entries";

/** A merged reason takes the name and color that it has on the machine that lost most to it. */
export function listPlantParetoEntries(losses: readonly PlantLoss[]): ParetoEntry[] {
  return losses.flatMap(({ key, minutes, cumulativeRatio, machineLosses }) => {
    const reason = machineLosses[0]?.reason;
    if (reason === undefined) return [];
    const breakdownCount = machineLosses.reduce((sum, loss) => sum + loss.breakdownCount, 0);
    return [
      { key, name: reason.name, color: reason.colour, minutes, cumulativeRatio, breakdownCount },
    ];
  });
}
