import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BreakdownDetailScreen } from "@/features/breakdowns/breakdown-detail-screen";

export default function BreakdownDetailRoute(): ReactElement {
  const { machineId, breakdownId } = useLocalSearchParams<{
    machineId: string;
    breakdownId: string;
  }>();
  return <BreakdownDetailScreen machineId={machineId} id={breakdownId} />;
}
