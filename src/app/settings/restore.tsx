import type { ReactElement } from "react";

import { RestoreScreen } from "@/features/backup/restore-screen";
import { PinGate } from "@/features/pin/pin-gate";

export default function RestoreRoute(): ReactElement {
  return (
    <PinGate>
      <RestoreScreen />
    </PinGate>
  );
}
