import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BreakdownFormScreen } from "@/features/breakdowns/breakdown-form-screen";

export default function EditBreakdownRoute(): ReactElement {
  const { machineId, breakdownId } = useLocalSearchParams<{
    machineId: string;
    breakdownId: string;
  }>();
  return (
    <BreakdownFormScreen
      key={breakdownId}
      machineId={machineId}
      breakdownId={breakdownId}
      opensLog={false}
    />
  );
}
