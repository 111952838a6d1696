import { router } from "expo-router";

import type { IntervalReference } from "@/store/capture-reads";

/** Shows another interval in the open capture screen, so that Back skips the finished ones. */
export function showInterval({ machineId, productionDay, id }: IntervalReference): void {
  router.setParams({ machineId, productionDay, intervalId: id });
}

/** Returns to the screen that opened the form, or to the dashboard after a deep link. */
export function closeCapture(machineId: string): void {
  if (router.canGoBack()) router.back();
  else router.replace({ pathname: "/machines/[machineId]", params: { machineId } });
}
