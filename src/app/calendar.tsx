import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CalendarScreen } from "@/features/calendar/calendar-screen";
import { PinGate } from "@/features/pin/pin-gate";

export default function CalendarRoute(): ReactElement {
  const { machineId } = useLocalSearchParams<{ machineId?: string }>();
  return (
    <PinGate>
      <CalendarScreen key={machineId} initialMachineId={machineId} />
    </PinGate>
  );
}
