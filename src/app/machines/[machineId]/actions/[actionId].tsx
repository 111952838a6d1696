import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ActionDetailScreen } from "@/features/actions/action-detail-screen";

export default function ActionDetailRoute(): ReactElement {
  const { machineId, actionId } = useLocalSearchParams<{ machineId: string; actionId: string }>();
  return <ActionDetailScreen key={actionId} machineId={machineId} id={actionId} />;
}
