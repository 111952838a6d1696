import type { HapticKind } from "@/platform/services";
import { useServices } from "@/platform/services-context";

export function useHaptic(): (kind: HapticKind) => void {
  const { device } = useServices();
  return (kind) => device.playHaptic(kind);
}
