import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MachineEvaluationScreen } from "@/features/evaluation/machine-evaluation-screen";

export default function MachineEvaluationRoute(): ReactElement {
  const params = useLocalSearchParams();
  return <MachineEvaluationScreen params={params} />;
}
