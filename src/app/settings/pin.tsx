import type { ReactElement } from "react";

import { PinGate } from "@/features/pin/pin-gate";
import { PinScreen } from "@/features/pin/pin-screen";

export default function PinRoute(): ReactElement {
  return (
    <PinGate>
      <PinScreen />
    </PinGate>
  );
}
