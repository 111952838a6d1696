import type { MachineResult } from "@/domain/plant";
import { formatDayList } from "@/features/evaluation/period-labels";
import type { Format } from "@/i18n/format";

/** Such as "Press 2 (11 Jan 2027)", for each machine with an unreadable day. */
export function listUnreadableMachines(
  results: readonly MachineResult[],
  format: Format,
): string[] {
  return results
    .filter(({ unreadableDays }) => unreadableDays.length > 0)
    .map(
      ({ machine, unreadableDays }) => `${machine.name} (${formatDayList(unreadableDays, format)})`,
    );
}
