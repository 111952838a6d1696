import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { StatusTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Button } from "./button";
import { Icon, type IconSource } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";

const ICONS: Record<StatusTone, IconSource> = {
  neutral: InformationCircleIcon,
  info: InformationCircleIcon,
  success: CheckmarkCircle02Icon,
  warning: Alert02Icon,
  danger: Alert02Icon,
};

// Below this width the message takes the whole line and the action wraps.
const MIN_MESSAGE_WIDTH = 220;

interface NoticeProps {
  readonly message: string;
  readonly title?: string;
  readonly tone?: StatusTone;
  readonly icon?: IconSource;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly trailing?: ReactNode;
  /** Removes the corner radius, for use in a flush card. */
  readonly isFlush?: boolean;
}

export function Notice({
  message,
  title,
  tone = "info",
  icon,
  action,
  trailing,
  isFlush = false,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        !isFlush && styles.rounded,
        { backgroundColor: colors[tone].background },
      ]}
    >
      <View
        accessible
        role={tone === "danger" ? "alert" : undefined}
        aria-live="polite"
        style={styles.body}
      >
        <Icon icon={icon ?? ICONS[tone]} tone={tone} />
        <Column flex={1}>
          {title !== undefined && (
            <Text variant="small" weight="medium" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        </Column>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rounded: { borderRadius: radii.control },
  body: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    gap: spacing.sm,
  },
});
