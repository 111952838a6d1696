import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { calculateOee, type OeeTotals } from "@/domain/oee";
import { getLostMin } from "@/domain/plant";
import { formatShortDuration } from "@/features/evaluation/period-labels";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { getOeeTone } from "@/features/oee/oee-display";
import { spacing, touchTargets } from "@/theme/tokens";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

/** Below 100 h, all rows keep hours and minutes, so that they compare at a glance. */
const MIN_SHORTENED_MIN = 100 * 60;

interface ComparisonRowProps {
  readonly name: string;
  readonly totals: OeeTotals;
  readonly targetOeePct: number;
  readonly hasDivider: boolean;
  readonly onPress: () => void;
  /** The bar below the figures. */
  readonly children: ReactNode;
}

/** A machine or shift with its lost time and its OEE. */
export function ComparisonRow({
  name,
  totals,
  targetOeePct,
  hasDivider,
  onPress,
  children,
}: ComparisonRowProps): ReactElement {
  const { t, format, colors } = useDisplayContext();
  const { oee } = calculateOee(totals);
  const oeeText = format.formatPercent(oee);
  const lostMin = getLostMin(totals);
  const duration =
    lostMin < MIN_SHORTENED_MIN
      ? format.formatDuration(lostMin)
      : formatShortDuration(lostMin, format);
  const lostText = oee === null ? t("evaluation.state.due") : t("plant.lostDuration", { duration });
  return (
    <Touchable
      label={`${name}, ${lostText}, ${t("common.oee")} ${oeeText}`}
      onPress={() => onPress()}
      style={[styles.row, hasDivider && { borderTopWidth: 1, borderColor: colors.border }]}
    >
      <Row gap="sm" align="baseline">
        <Text weight="medium" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="small" tone="secondary" isTabular>
          {lostText}
        </Text>
        <Text
          weight="medium"
          tone={getOeeTone(oee, targetOeePct)}
          align="right"
          isTabular
          style={styles.oee}
        >
          {oeeText}
        </Text>
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  oee: { minWidth: touchTargets.large },
});
