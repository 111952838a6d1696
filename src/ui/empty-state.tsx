import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { StatusTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface EmptyStateProps {
  readonly icon: IconSource;
  readonly title: string;
  readonly message: string;
  readonly tone?: StatusTone;
  /** The buttons of the next step. */
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "neutral",
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.iconTile,
          { backgroundColor: colors[tone].background, borderColor: colors.border },
        ]}
      >
        <Icon icon={icon} size="hero" tone={tone} />
      </View>
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      {Boolean(children) && (
        <Row gap="sm" justify="center" isWrapping style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconTile: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
  texts: { maxWidth: 400 },
  actions: { alignSelf: "stretch", marginTop: spacing.sm },
});
