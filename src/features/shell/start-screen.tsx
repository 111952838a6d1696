import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppState } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { Logo } from "@/ui/logo";
import { Meter } from "@/ui/meter";

const LOGO_SIZE = 96;
const METER_WIDTH = 160;

/** Continues the splash screen while the store opens. */
export function StartScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const loadingRatio = useAppState((state) => state.loadingRatio);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Logo size={LOGO_SIZE} />
      <View style={styles.meter}>
        <Meter ratio={loadingRatio} label={t("common.loading")} color={colors.primary} hasTrack />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xl },
  meter: { width: METER_WIDTH },
});
