import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { OeeTotals } from "@/domain/oee";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Meter } from "@/ui/meter";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { listTimeSplitSteps } from "./time-split-steps";
import { useDisplayContext } from "./use-display-context";

export function TimeSplitCard({ totals }: { readonly totals: OeeTotals }): ReactElement {
  const display = useDisplayContext();
  return (
    <Card title={display.t("evaluation.timeSplit")} style={styles.growing}>
      <Column gap="sm" justify="space-between" style={styles.growing}>
        {listTimeSplitSteps(totals, display).map(
          ({ label, color, isLoss, duration, signedDuration, ratio, offsetRatio }) => (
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
                  {signedDuration}
                </Text>
              </Row>
              <Meter ratio={ratio} offsetRatio={offsetRatio} color={color} height={spacing.lg} />
            </Column>
          ),
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
