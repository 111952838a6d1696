import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Logo } from "@/ui/logo";

import { TabItem } from "./tab-item";
import { tabs } from "./tabs";

export const RAIL_WIDTH = 96;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasRail } = useLayout();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };

  const items = tabs.map(({ routeName, labelKey, icon }) => {
    const route = state.routes.find((candidate) => candidate.name === routeName);
    if (route === undefined) return null;
    const isSelected = route === state.routes[state.index];

    const selectTab = (): void => {
      const event = navigation.emit({
        type: "tabPress",
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };

    return (
      <TabItem
        key={routeName}
        label={t(labelKey)}
        icon={icon}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });

  if (!hasRail) {
    return (
      <View role="tablist" style={[styles.bottomBar, surface, { paddingBottom: insets.bottom }]}>
        {items}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.rail,
        surface,
        {
          width: RAIL_WIDTH + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView showsVerticalScrollIndicator={false}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <View role="tablist">{items}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { flexDirection: "row", borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  logo: { alignItems: "center", paddingTop: spacing.xl, paddingBottom: spacing.md },
});
