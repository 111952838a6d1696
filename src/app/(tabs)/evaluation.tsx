import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EvaluationTabScreen } from "@/features/evaluation/evaluation-tab-screen";

export default function EvaluationTabRoute(): ReactElement {
  const params = useLocalSearchParams();
  return <EvaluationTabScreen params={params} />;
}
