import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DashboardScreen } from "@/features/dashboard/dashboard-screen";
import { parseDayParam } from "@/features/shell/route-params";

type DashboardParams = Partial<Record<"machineId" | "productionDay" | "shiftId", string>>;

export default function DashboardRoute(): ReactElement {
  const { machineId = "", shiftId, ...params } = useLocalSearchParams<DashboardParams>();
  const productionDay = parseDayParam(params.productionDay);
  const selection = productionDay === undefined ? undefined : { productionDay, shiftId };
  return <DashboardScreen machineId={machineId} selection={selection} />;
}
