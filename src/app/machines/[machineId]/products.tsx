import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PinGate } from "@/features/pin/pin-gate";
import { ProductsScreen } from "@/features/products/products-screen";

export default function ProductsRoute(): ReactElement {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  return (
    <PinGate>
      <ProductsScreen key={machineId} machineId={machineId} />
    </PinGate>
  );
}
