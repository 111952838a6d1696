import type { Href } from "expo-router";

import type { IntervalReference } from "@/store/capture-reads";

/** With `isPlantQueue`, "Save and next" continues with the due intervals of all machines. */
export function getCaptureHref(
  { machineId, productionDay, id }: IntervalReference,
  { isPlantQueue = false }: { readonly isPlantQueue?: boolean } = {},
): Href {
  const queue = isPlantQueue ? "plant" : "machine";
  return {
    pathname: "/machines/[machineId]/capture",
    params: { machineId, productionDay, intervalId: id, queue },
  };
}
