import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewActionScreen } from "@/features/actions/new-action-screen";

export default function NewActionRoute(): ReactElement {
  const { machineId, reasonId } = useLocalSearchParams<{ machineId?: string; reasonId?: string }>();
  return <NewActionScreen machineId={machineId} reasonId={reasonId} />;
}
