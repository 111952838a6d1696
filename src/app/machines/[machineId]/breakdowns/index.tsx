import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BreakdownLogScreen } from "@/features/breakdowns/breakdown-log-screen";

export default function BreakdownLogRoute(): ReactElement {
  const { machineId, reasonId, firstDay, lastDay } = useLocalSearchParams<{
    machineId: string;
    reasonId?: string;
    firstDay?: string;
    lastDay?: string;
  }>();
  const params = { machineId, reasonId, firstDay, lastDay };
  return <BreakdownLogScreen key={JSON.stringify(params)} {...params} />;
}
