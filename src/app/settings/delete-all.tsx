import type { ReactElement } from "react";

import { DeleteAllScreen } from "@/features/backup/delete-all-screen";
import { PinGate } from "@/features/pin/pin-gate";

export default function DeleteAllRoute(): ReactElement {
  return (
    <PinGate>
      <DeleteAllScreen />
    </PinGate>
  );
}
