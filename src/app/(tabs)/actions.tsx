import type { ReactElement } from "react";

import { ActionListScreen } from "@/features/actions/action-list-screen";

export default function ActionsRoute(): ReactElement {
  return <ActionListScreen />;
}
