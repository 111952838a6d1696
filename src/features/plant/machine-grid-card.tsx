import type { ReactElement, ReactNode } from "react";

import { splitIntoChunks } from "@/domain/collection";
import type { Period } from "@/domain/period";
import type { MachineResult } from "@/domain/plant";
import { TrendLegend } from "@/features/evaluation/trend-legend";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { Card } from "@/ui/card";
import { Chart } from "@/ui/charts/chart";
import { Divider } from "@/ui/divider";
import { Column, Row } from "@/ui/stack";

import { buildGridScene, getGridColumns, getGridHeight, getGridKey } from "./grid-scene";

// Android draws each SVG into one bitmap, so a long grid is split. Each part repeats the axis.
const ROWS_PER_CHART = 10;

interface MachineGridCardProps {
  readonly period: Period;
  readonly results: readonly MachineResult[];
  readonly footer: ReactNode;
  /** Receives the day or month of the tapped cell, or else `period`. */
  readonly onSelect: (machineId: string, period: Period) => void;
}

export function MachineGridCard({
  period,
  results,
  footer,
  onSelect,
}: MachineGridCardProps): ReactElement {
  const display = useDisplayContext();
  const { t, format } = display;
  const title = t(`plant.grid.${period.kind}`);
  const columns = getGridColumns(results, format);

  function selectTarget(key: string): void {
    const result = results.find(({ machine }) => key.startsWith(getGridKey(machine.id)));
    if (result === undefined) return;
    const machineId = result.machine.id;
    const range = result.buckets.find((bucket) => getGridKey(machineId, bucket) === key)?.range;
    onSelect(machineId, range === undefined || range.kind === "hours" ? period : range);
  }

  return (
    <Card title={title} subtitle={t("plant.grid.subtitle")} isFlush style={{ flexGrow: 1 }}>
      <Column gap="lg" padding="lg" style={{ flexGrow: 1 }}>
        {splitIntoChunks(results, ROWS_PER_CHART).map((chunk, index) => (
          <Chart
            key={index}
            label={title}
            minHeight={getGridHeight(chunk.length)}
            buildScene={(size) => buildGridScene(chunk, columns, size, display)}
            onTargetPress={selectTarget}
          />
        ))}
      </Column>
      {footer}
      <Divider />
      <Row padding="lg">
        <TrendLegend states={results.flatMap(({ buckets }) => buckets.map(({ state }) => state))} />
      </Row>
    </Card>
  );
}
