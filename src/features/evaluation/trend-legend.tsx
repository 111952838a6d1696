import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { BucketState } from "@/domain/evaluation";
import { spacing } from "@/theme/tokens";
import { Hatch } from "@/ui/hatch";
import { Legend } from "@/ui/legend";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { useDisplayContext } from "./use-display-context";

interface TrendLegendProps {
  /** The legend explains only the states without figures that occur. */
  readonly states: readonly BucketState[];
  readonly hasPieces?: boolean;
}

export function TrendLegend({ states, hasPieces = false }: TrendLegendProps): ReactElement {
  const { t, colors } = useDisplayContext();
  const items: { label: string; color: string }[] = [
    { label: t("common.onTarget"), color: colors.success.fill },
    { label: t("evaluation.trend.near"), color: colors.warning.fill },
    { label: t("evaluation.trend.below"), color: colors.danger.fill },
  ];
  if (hasPieces) {
    items.push({ label: t("common.goodPieces"), color: colors.info.fill });
    items.push({ label: t("common.scrap"), color: colors.scrap });
  }
  if (states.some((state) => ["noShift", "plannedOff", "filteredOut"].includes(state))) {
    items.push({ label: t("common.noProduction"), color: colors.neutral.fill });
  }
  const hatchedStates = (["due", "unreadable"] as const).filter((state) => states.includes(state));
  return (
    <Row isWrapping style={styles.legend}>
      <Legend items={items} />
      {hatchedStates.map((state) => (
        <Row key={state} gap="xs">
          <Hatch tone={state === "due" ? "warning" : "danger"} style={styles.swatch} />
          <Text variant="caption" tone="secondary">
            {t(`evaluation.state.${state}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, columnGap: spacing.lg, rowGap: spacing.xs },
  swatch: { width: spacing.lg, height: spacing.lg },
});
