import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { OeeTotals } from "@/domain/oee";
import { getTimeSplitSegments } from "@/features/oee/oee-display";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Meter } from "@/ui/meter";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { useDisplayContext } from "./use-display-context";

/** A waterfall from the planned time down to the time that went into good pieces. */
export function TimeSplitCard({ totals }: { readonly totals: OeeTotals }): ReactElement {
  const { t, format, colors } = useDisplayContext();
  const { plannedMin } = totals;
  const segments = getTimeSplitSegments(totals, colors, t);
  const steps = segments.map((segment, index) => ({
    ...segment,
    offsetMin: segments.slice(0, index).reduce((sum, { value }) => sum + value, 0),
    isLoss: index > 0,
  }));
  const planned = { label: t("common.plannedTime"), color: colors.neutral.fill, value: plannedMin };
  const rows = [{ ...planned, offsetMin: 0, isLoss: false }, ...steps.reverse()];
  return (
    <Card title={t("evaluation.timeSplit")} style={styles.growing}>
      <Column gap="sm" justify="space-between" style={styles.growing}>
        {rows.map(({ label, color, value, offsetMin, isLoss }) => {
          const duration = format.formatDuration(value);
          return (
            <Column
              key={label}
              gap="xs"
              accessible
              role="group"
              aria-label={`${label}, ${duration}`}
            >
              <Row gap="sm" justify="space-between">
                <Text variant="small" tone={isLoss ? "secondary" : "primary"}>
                  {label}
                </Text>
                <Text variant="small" weight="medium" isTabular>
                  {isLoss && Math.round(value) > 0 ? `− ${duration}` : duration}
                </Text>
              </Row>
              <Meter
                ratio={value / plannedMin}
                offsetRatio={offsetMin / plannedMin}
                color={color}
                height={spacing.lg}
              />
            </Column>
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
