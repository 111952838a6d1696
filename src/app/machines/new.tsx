import type { ReactElement } from "react";

import { PinGate } from "@/features/pin/pin-gate";
import { NewMachineScreen } from "@/features/setup/new-machine-screen";

export default function NewMachineRoute(): ReactElement {
  return (
    <PinGate>
      <NewMachineScreen />
    </PinGate>
  );
}
