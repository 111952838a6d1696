import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CaptureScreen } from "@/features/capture/capture-screen";

type CaptureParams = Partial<
  Record<"machineId" | "productionDay" | "intervalId" | "queue", string>
>;

export default function CaptureRoute(): ReactElement {
  const params = useLocalSearchParams<CaptureParams>();
  const { machineId = "", productionDay = "", intervalId = "", queue } = params;
  return (
    <CaptureScreen
      key={`${machineId}:${productionDay}:${intervalId}`}
      reference={{ machineId, productionDay, id: intervalId }}
      isPlantQueue={queue === "plant"}
    />
  );
}
