import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PinGate } from "@/features/pin/pin-gate";
import { EditMachineScreen } from "@/features/setup/edit-machine-screen";

export default function MachineSetupRoute(): ReactElement {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  return (
    <PinGate>
      <EditMachineScreen key={machineId} machineId={machineId} />
    </PinGate>
  );
}
