import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { StatusTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";

import { Dot } from "./dot";
import { Icon, type IconSource } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

interface StatusLabelProps {
  readonly label: string;
  readonly tone?: StatusTone;
  /** Overrides the dot color of `tone`. */
  readonly color?: string;
  /** Replaces the dot; the text then takes the color of `tone` too. */
  readonly icon?: IconSource;
  readonly numberOfLines?: number;
}

export function StatusLabel({
  label,
  tone = "neutral",
  color,
  icon,
  numberOfLines,
}: StatusLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={styles.shrinking}>
      {icon ? (
        <Icon icon={icon} size="small" tone={tone} />
      ) : (
        <Dot color={color ?? colors[tone].fill} />
      )}
      <Text
        variant="small"
        tone={icon ? tone : "primary"}
        numberOfLines={numberOfLines}
        style={styles.shrinking}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
