import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { isValidDay } from "@/domain/time";
import { DashboardScreen } from "@/features/dashboard/dashboard-screen";

type DashboardParams = Partial<Record<"machineId" | "productionDay" | "shiftId", string>>;

export default function DashboardRoute(): ReactElement {
  const { machineId = "", productionDay = "", shiftId } = useLocalSearchParams<DashboardParams>();
  const selection = isValidDay(productionDay) ? { productionDay, shiftId } : undefined;
  return <DashboardScreen machineId={machineId} selection={selection} />;
}
