import { TabNavigator } from "@/features/shell/tab-navigator";

export const unstable_settings = { anchor: "index" };

export default function TabsLayout() {
  return <TabNavigator />;
}
