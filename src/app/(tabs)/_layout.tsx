import type { ReactElement } from "react";

import { TabNavigator } from "@/features/shell/tab-navigator";

export const unstable_settings = { anchor: "index" };

export default function TabsLayout(): ReactElement {
  return <TabNavigator />;
}
