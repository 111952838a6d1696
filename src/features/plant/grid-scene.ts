import type { Bucket } from "@/domain/evaluation";
import { calculateOee } from "@/domain/oee";
import type { MachineResult } from "@/domain/plant";
import { HOUR_MS } from "@/domain/time";
import type { DisplayContext } from "@/features/evaluation/display-context";
import { describeBucket, formatAxisLabel, formatHour } from "@/features/evaluation/period-labels";
import { getOeeTone } from "@/features/oee/oee-display";
import type { Format } from "@/i18n/format";
import { spacing, touchTargets } from "@/theme/tokens";
import { BAND_AXIS_HEIGHT, buildBandAxis } from "@/ui/charts/axes";
import { buildBar, buildHatchedBar, buildNoValueMarker } from "@/ui/charts/bars";
import type { Box, ChartScene, ChartTarget, Shape, Size } from "@/ui/charts/chart-scene";
import {
  CHART_LINE_HEIGHT,
  estimateTextWidth,
  truncateText,
  wrapText,
} from "@/ui/charts/chart-text";
import { getBand } from "@/ui/charts/scales";

const MIN_ROW_HEIGHT = touchTargets.regular;
const NAME_WIDTH = 104;
/** In a narrower grid, each name lies above its cells. */
const MIN_SIDE_NAME_GRID_WIDTH = 480;
const MIN_CELL_TARGET_WIDTH = 44;
const MIN_FILL_HEIGHT = 3;
const BASELINE_OFFSET = spacing.xs;

/** The columns that all machines share. */
export interface GridColumns {
  readonly labels: readonly string[];
  readonly getColumnIndex: (bucket: Bucket) => number;
}

/** In a day, the columns cover the hours of all machines, whose shifts can differ. */
export function getGridColumns(results: readonly MachineResult[], format: Format): GridColumns {
  const [first] = results;
  if (first !== undefined && first.period.kind !== "day") {
    const labels = first.buckets.map((bucket) =>
      formatAxisLabel(bucket, first.period.kind, format),
    );
    return { labels, getColumnIndex: ({ columnIndex }) => columnIndex };
  }
  const spans = results.flatMap(({ buckets }) =>
    buckets.flatMap(({ range }) => (range.kind === "hours" ? [range] : [])),
  );
  const startMs = Math.min(...spans.map((span) => span.startMs));
  const endMs = Math.max(...spans.map((span) => span.startMs + span.hourCount * HOUR_MS));
  const length = spans.length === 0 ? 0 : Math.ceil((endMs - startMs) / HOUR_MS);
  return {
    labels: Array.from({ length }, (_, index) => formatHour(startMs + index * HOUR_MS, format)),
    getColumnIndex: ({ range }) =>
      range.kind === "hours" ? (range.startMs - startMs) / HOUR_MS : 0,
  };
}

export function getGridHeight(rowCount: number): number {
  return BAND_AXIS_HEIGHT + rowCount * MIN_ROW_HEIGHT;
}

/** The key of a machine's row, or with `bucket` of one of its cells. */
export function getGridKey(machineId: string, bucket?: Bucket): string {
  return `${machineId}/${bucket?.key ?? ""}`;
}

function buildCell(
  bucket: Bucket,
  box: Box,
  targetOeePct: number,
  display: DisplayContext,
): Shape[] {
  const { format, colors } = display;
  if (bucket.state === "due") return buildHatchedBar(box, colors.warning);
  if (bucket.state === "unreadable") return buildHatchedBar(box, colors.danger);
  const track = buildBar(box, colors.surfaceMuted);
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  if (bucket.state === "open") return [track];
  if (bucket.state !== "captured") return [buildNoValueMarker(center, colors.neutral.fill)];

  const oee = calculateOee(bucket.totals).oee ?? 0;
  const { fill } = colors[getOeeTone(oee, targetOeePct)];
  if (box.width < estimateTextWidth("00") + spacing.xs) {
    // Without room for the number, the height shows the value.
    const height = Math.max(MIN_FILL_HEIGHT, box.height * oee);
    return [track, buildBar({ ...box, y: box.y + box.height - height, height }, fill)];
  }
  const isWide = box.width >= estimateTextWidth(format.formatPercent(1)) + spacing.xs;
  const text = isWide ? format.formatPercent(oee) : format.formatPercentValue(oee, 0);
  const position = { x: center.x, y: center.y + BASELINE_OFFSET };
  return [
    buildBar(box, fill),
    { kind: "text", text, ...position, anchor: "middle", fill: colors.onFill, isMedium: true },
  ];
}

function buildName(name: string, row: Box, isBeside: boolean, { colors }: DisplayContext): Shape[] {
  const lines = isBeside
    ? wrapText(name, NAME_WIDTH - spacing.sm)
    : [truncateText(name, row.width)];
  const centeredY = row.y + (row.height - (lines.length - 1) * CHART_LINE_HEIGHT) / 2;
  const firstY = (isBeside ? centeredY : row.y + CHART_LINE_HEIGHT / 2) + BASELINE_OFFSET;
  return lines.map((text, index) => ({
    kind: "text",
    text,
    x: 0,
    y: firstY + index * CHART_LINE_HEIGHT,
    anchor: "start",
    fill: colors.textPrimary,
    isMedium: true,
  }));
}

/** One row per machine. Cells that are too narrow to tap share the target of their row. */
export function buildGridScene(
  results: readonly MachineResult[],
  { labels, getColumnIndex }: GridColumns,
  size: Size,
  display: DisplayContext,
): ChartScene {
  const isNameBeside = size.width >= MIN_SIDE_NAME_GRID_WIDTH;
  const x = isNameBeside ? NAME_WIDTH : 0;
  const plot = { x, y: -spacing.sm, width: size.width - x - spacing.xxs, height: 0 };
  const columnWidth = plot.width / labels.length;
  const gap = columnWidth >= MIN_CELL_TARGET_WIDTH ? spacing.xs : spacing.xxs;
  const rowHeight = (size.height - BAND_AXIS_HEIGHT) / results.length;
  const cellTop = isNameBeside ? gap / 2 : CHART_LINE_HEIGHT + spacing.xxs;
  const cellHeight = rowHeight - cellTop - (isNameBeside ? gap / 2 : spacing.sm);
  const axisLabels = labels.map((text, index) => ({
    text,
    ...getBand(plot, labels.length, index),
  }));
  const shapes = buildBandAxis(plot, axisLabels, display.colors);
  const targets: ChartTarget[] = [];

  for (const [rowIndex, { machine, buckets }] of results.entries()) {
    const row = {
      x: 0,
      y: BAND_AXIS_HEIGHT + rowIndex * rowHeight,
      width: size.width,
      height: rowHeight,
    };
    shapes.push(...buildName(machine.name, row, isNameBeside, display));
    const hasCellTargets = columnWidth >= MIN_CELL_TARGET_WIDTH;
    const descriptions = hasCellTargets
      ? []
      : buckets.map((bucket) => describeBucket(bucket, display));
    targets.push({
      ...row,
      key: getGridKey(machine.id),
      label: [machine.name, ...descriptions].join("; "),
    });
    for (const bucket of buckets) {
      const band = getBand(plot, labels.length, getColumnIndex(bucket), bucket.columnSpan);
      const box = {
        x: band.x + gap / 2,
        y: row.y + cellTop,
        width: band.width - gap,
        height: cellHeight,
      };
      shapes.push(...buildCell(bucket, box, machine.targetOeePct, display));
      if (!hasCellTargets) continue;
      const label = `${machine.name}, ${describeBucket(bucket, display)}`;
      targets.push({
        ...row,
        x: band.x,
        width: band.width,
        key: getGridKey(machine.id, bucket),
        label,
      });
    }
  }
  return { shapes, targets };
}
