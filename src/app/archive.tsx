import type { ReactElement } from "react";

import { ArchiveScreen } from "@/features/machines/archive-screen";
import { PinGate } from "@/features/pin/pin-gate";

export default function ArchiveRoute(): ReactElement {
  return (
    <PinGate>
      <ArchiveScreen />
    </PinGate>
  );
}
