import { router } from "expo-router";

import type { ShiftReference } from "@/store/shift-search";

/** Without `reference`, the dashboard follows the clock. */
export function selectShift(reference: ShiftReference | undefined): void {
  router.setParams({ productionDay: reference?.productionDay, shiftId: reference?.shiftId });
}

export function openSetup(machineId: string): void {
  router.navigate({ pathname: "/machines/[machineId]/setup", params: { machineId } });
}
