import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BreakdownFormScreen } from "@/features/breakdowns/breakdown-form-screen";

export default function NewBreakdownRoute(): ReactElement {
  const { machineId, origin } = useLocalSearchParams<{ machineId: string; origin?: string }>();
  return (
    <BreakdownFormScreen
      key={machineId}
      machineId={machineId}
      breakdownId={null}
      opensLog={origin !== "log"}
    />
  );
}
