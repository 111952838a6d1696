import { type ReactElement, useState } from "react";

import type { Evaluation } from "@/domain/evaluation";
import type { Machine } from "@/domain/machine";
import { Card } from "@/ui/card";
import { Chart } from "@/ui/charts/chart";

import { BucketSheet } from "./bucket-sheet";
import { TrendLegend } from "./trend-legend";
import { buildTrendScene } from "./trend-scene";
import { useDisplayContext } from "./use-display-context";

const MIN_CHART_HEIGHT = 320;

interface TrendCardProps {
  readonly evaluation: Evaluation;
  readonly machine: Machine;
}

export function TrendCard({ evaluation, machine }: TrendCardProps): ReactElement {
  const display = useDisplayContext();
  const [selectedKey, setSelectedKey] = useState<string>();
  const { period, buckets } = evaluation;
  const { targetOeePct } = machine;
  const title = display.t(`evaluation.trend.title.${period.kind}`);
  return (
    <Card title={title} style={{ flexGrow: 1 }}>
      <Chart
        label={title}
        minHeight={MIN_CHART_HEIGHT}
        buildScene={(size) => buildTrendScene(evaluation, targetOeePct, size, display)}
        onTargetPress={setSelectedKey}
      />
      <TrendLegend states={buckets.map(({ state }) => state)} hasPieces />
      <BucketSheet
        machineId={machine.id}
        buckets={buckets}
        selectedKey={selectedKey}
        targetOeePct={targetOeePct}
        onSelect={setSelectedKey}
      />
    </Card>
  );
}
