import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Dot } from "./dot";
import { Row } from "./stack";
import { Text } from "./text";

interface LegendProps {
  readonly items: readonly { readonly label: string; readonly color: string }[];
}

export function Legend({ items }: LegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <Dot color={color} />
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
});
