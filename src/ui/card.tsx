import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** For a list card that runs to the bottom edge of a phone, below the floating button. */
export const OPEN_ENDED_CARD_STYLE: ViewStyle = {
  borderBottomWidth: 0,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
};

interface CardContentProps {
  readonly title?: string;
  readonly subtitle?: string;
  readonly trailing?: ReactNode;
  /** Removes the body's padding and gap, for rows that reach the border. */
  readonly isFlush?: boolean;
  readonly isDanger?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

type CardProps = CardContentProps &
  (
    | { readonly onPress: () => void; readonly label: string }
    | { readonly onPress?: undefined; readonly label?: undefined }
  );

export function Card({
  title,
  subtitle,
  trailing,
  isFlush = false,
  isDanger = false,
  style,
  children,
  onPress,
  label,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isDanger ? colors.danger.fill : colors.border;
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor }, style];
  const content = (
    <>
      {title !== undefined && (
        <View style={[styles.header, { borderColor: colors.border }]}>
          <View style={styles.titles}>
            <Text role="heading" weight="medium" style={styles.shrinking}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" tone="secondary" style={styles.shrinking}>
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </View>
      )}
      <View style={[styles.body, !isFlush && styles.paddedBody]}>{children}</View>
    </>
  );

  if (onPress === undefined) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable label={label} feedback="fade" onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  );
}

interface CardActionProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconSource;
  readonly trailingIcon?: IconSource;
  readonly accessibilityLabel?: string;
}

/** A text button for `Card.trailing`, aligned with the card's padding. */
export function CardAction({
  label,
  onPress,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: CardActionProps): ReactElement {
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.action}>
      {icon && <Icon icon={icon} size="small" />}
      <Text variant="small" weight="medium" numberOfLines={1} style={styles.shrinking}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="small" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: "hidden" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.regular + 1,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
  },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  body: { flexGrow: 1, flexShrink: 1 },
  paddedBody: { padding: spacing.lg, gap: spacing.lg },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: touchTargets.regular,
    maxWidth: "72%",
    paddingHorizontal: spacing.lg,
    marginRight: -spacing.lg,
  },
});
