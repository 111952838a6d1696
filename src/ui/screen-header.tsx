import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { IconButton } from "./icon-button";
import { Row } from "./stack";
import { Text } from "./text";

export interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Truncates both texts after one line, for a screen whose body needs a constant height. */
  readonly isSingleLine?: boolean;
  readonly leading?: "back" | "close";
  /** Defaults to `navigateBack`. */
  readonly onLeadingPress?: () => void;
  readonly trailing?: ReactNode;
}

/** Opens the first tab if there is no earlier screen, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function ScreenHeader({
  title,
  subtitle,
  isSingleLine = false,
  leading,
  onLeadingPress = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { pageMargin, isPhone, isLowTablet } = useLayout();
  const isCompact = isPhone || isLowTablet;
  const lineCount = isSingleLine ? 1 : 2;
  return (
    <Row
      gap="sm"
      style={{
        paddingHorizontal: pageMargin,
        paddingTop: isCompact ? spacing.sm : spacing.xl,
        paddingBottom: isCompact ? spacing.md : spacing.lg,
      }}
    >
      {leading && (
        <View style={styles.leading}>
          <IconButton
            icon={leading === "back" ? ArrowLeft01Icon : Cancel01Icon}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress}
          />
        </View>
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="secondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      <Row gap="sm" justify="flex-end" isWrapping style={styles.trailing}>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  leading: { marginLeft: -spacing.sm },
  titles: { flex: 1, justifyContent: "center", minHeight: touchTargets.large },
  trailing: { maxWidth: "68%" },
});
