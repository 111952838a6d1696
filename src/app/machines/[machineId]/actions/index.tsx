import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ActionListScreen } from "@/features/actions/action-list-screen";

export default function MachineActionsRoute(): ReactElement {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  return <ActionListScreen machineId={machineId} />;
}
