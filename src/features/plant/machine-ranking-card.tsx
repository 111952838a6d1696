import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { getLostMin, getMaxLostMin, type MachineResult } from "@/domain/plant";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { getTimeSplitSegments } from "@/features/oee/oee-display";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { Legend } from "@/ui/legend";
import { SplitBar } from "@/ui/split-bar";
import { Row } from "@/ui/stack";

import { ComparisonRow } from "./comparison-row";

interface MachineRankingCardProps {
  /** In descending order of lost time. */
  readonly results: readonly MachineResult[];
  readonly footer: ReactNode;
  readonly onSelect: (machineId: string) => void;
}

export function MachineRankingCard({
  results,
  footer,
  onSelect,
}: MachineRankingCardProps): ReactElement {
  const { t, colors } = useDisplayContext();
  const maxLostMin = getMaxLostMin(results);
  const legendItems = [
    { label: t("common.stopped"), color: colors.danger.fill },
    { label: t("common.slow"), color: colors.warning.fill },
    { label: t("common.scrap"), color: colors.scrap },
  ];

  function renderRow({ machine, totals }: MachineResult, index: number): ReactElement {
    const [, ...lossSegments] = getTimeSplitSegments(totals, colors, t);
    return (
      <ComparisonRow
        key={machine.id}
        name={machine.name}
        totals={totals}
        targetOeePct={machine.targetOeePct}
        hasDivider={index > 0}
        onPress={() => onSelect(machine.id)}
      >
        <View style={{ width: `${(getLostMin(totals) / maxLostMin) * 100}%` }}>
          <SplitBar segments={lossSegments.reverse()} height={spacing.sm} />
        </View>
      </ComparisonRow>
    );
  }

  return (
    <Card title={t("plant.ranking")} isFlush style={{ flexGrow: 1 }}>
      {results.map(renderRow)}
      {footer}
      <Divider />
      <Row padding="lg">
        <Legend items={legendItems} />
      </Row>
    </Card>
  );
}
