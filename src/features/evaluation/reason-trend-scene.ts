import { countColumns, type Evaluation } from "@/domain/evaluation";
import { spacing } from "@/theme/tokens";
import {
  BAND_AXIS_HEIGHT,
  buildBandAxis,
  buildValueAxis,
  getValueAxisWidth,
} from "@/ui/charts/axes";
import { buildBar, buildTarget, getBarBox } from "@/ui/charts/bars";
import type { ChartScene, Size } from "@/ui/charts/chart-scene";
import { createValueScale, getBand, listRoundTicks } from "@/ui/charts/scales";

import type { DisplayContext } from "./display-context";
import type { ParetoEntry } from "./pareto-entries";
import { formatAxisLabel, formatBucket } from "./period-labels";

const TICK_COUNT = 3;

/** The loss minutes of one reason in each bucket of the evaluation. */
export function buildReasonTrendScene(
  { period, buckets }: Evaluation,
  entry: ParetoEntry,
  size: Size,
  { format, colors }: DisplayContext,
): ChartScene {
  const minutesList = buckets.map(({ totals }) => totals.lossMinByReasonId[entry.key] ?? 0);
  const tickValues = listRoundTicks(Math.max(TICK_COUNT, ...minutesList), TICK_COUNT);
  const ticks = tickValues.map((value) => ({ value, label: format.formatInteger(value) }));
  const x = getValueAxisWidth(ticks);
  const height = size.height - spacing.sm - BAND_AXIS_HEIGHT;
  const plot = { x, y: spacing.sm, width: size.width - x - spacing.xs, height };
  const scale = createValueScale(Math.max(...tickValues), plot);
  const columnCount = countColumns(buckets);
  const columns = buckets.map((bucket, index) => ({
    bucket,
    minutes: minutesList[index] ?? 0,
    band: getBand(plot, columnCount, bucket.columnIndex, bucket.columnSpan),
  }));
  const bars = columns
    .filter(({ minutes }) => minutes > 0)
    .map(({ bucket, minutes, band }) =>
      buildBar(getBarBox(band, scale(minutes), scale(0), bucket.columnSpan), entry.color),
    );
  const labels = buckets.map((bucket) => ({
    centerX: getBand(plot, columnCount, bucket.columnIndex).centerX,
    text: formatAxisLabel(bucket, period.kind, format),
  }));
  return {
    shapes: [
      ...buildValueAxis({ plot, scale, ticks, colors }),
      ...bars,
      ...buildBandAxis(plot, labels, colors),
    ],
    targets: columns.map(({ bucket, minutes, band }) => {
      const label = `${formatBucket(bucket, format)}, ${format.formatMinutes(minutes)}`;
      return buildTarget(band, size.height, bucket.key, label);
    }),
  };
}
