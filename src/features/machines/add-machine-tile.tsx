import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

export function AddMachineTile(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t("machines.addAnother");
  return (
    <Touchable
      label={label}
      onPress={() => router.push("/machines/new")}
      style={[styles.tile, { borderColor: colors.controlBorder }]}
    >
      <Icon icon={Add01Icon} size="large" tone="secondary" />
      <Text tone="secondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radii.card,
  },
});
