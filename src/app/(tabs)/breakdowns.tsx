import type { ReactElement } from "react";

import { BreakdownLogScreen } from "@/features/breakdowns/breakdown-log-screen";

export default function BreakdownsTabRoute(): ReactElement {
  return <BreakdownLogScreen />;
}
