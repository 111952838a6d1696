import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/theme-provider";
import { useLayout } from "@/theme/use-layout";

import { TabBar } from "./tab-bar";

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { hasRail } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasRail ? "left" : "bottom",
        sceneStyle: { backgroundColor: colors.background },
      }}
    />
  );
}

/** Removes the safe area inset that the tab bar already covers. */
function TabScene({ children }: { readonly children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  const sceneInsets = hasRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
  return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}
