import { type Bucket, countColumns, type Evaluation } from "@/domain/evaluation";
import { calculateOee } from "@/domain/oee";
import { getOeeTone } from "@/features/oee/oee-display";
import { spacing } from "@/theme/tokens";
import {
  BAND_AXIS_HEIGHT,
  buildBandAxis,
  buildReferenceLine,
  buildValueAxis,
  getValueAxisWidth,
} from "@/ui/charts/axes";
import {
  buildBar,
  buildBarLabel,
  buildHatchedBar,
  buildNoValueMarker,
  buildTarget,
  getBarBox,
} from "@/ui/charts/bars";
import type { Box, ChartScene, Shape, Size } from "@/ui/charts/chart-scene";
import { CHART_LINE_HEIGHT, estimateTextWidth, getMaxTextWidth } from "@/ui/charts/chart-text";
import { type Band, createValueScale, getBand } from "@/ui/charts/scales";

import type { DisplayContext } from "./display-context";
import { describeBucket, formatAxisLabel } from "./period-labels";

const OEE_TICKS = [0, 0.25, 0.5, 0.75, 1];
const PIECE_PLOT_RATIO = 0.18;
const PLOT_GAP = spacing.xxl;
const TOP_MARGIN = spacing.xl;
const MIN_WIDE_LABEL_WIDTH = 52;
const INNER_LABEL_HEIGHT = CHART_LINE_HEIGHT + spacing.xs;

interface Column {
  readonly bucket: Bucket;
  readonly band: Band;
}

/** The most precise text that fits `maxWidth` for a two-digit OEE, so that all bars read alike. */
function formatBarValue(oee: number, maxWidth: number, { format }: DisplayContext): string | null {
  const candidates = [
    (ratio: number) => format.formatPercent(ratio),
    (ratio: number) => format.formatPercentValue(ratio, 0),
  ];
  const fitting = candidates.find((toText) => estimateTextWidth(toText(0.88)) + 2 <= maxWidth);
  return fitting?.(oee) ?? null;
}

function buildOeeBar(
  { bucket, band }: Column,
  plot: Box,
  targetOeePct: number,
  display: DisplayContext,
): Shape[] {
  const { colors } = display;
  const oee = calculateOee(bucket.totals).oee ?? 0;
  const scale = createValueScale(1, plot);
  const box = getBarBox(band, scale(oee), scale(0), bucket.columnSpan);
  const bar = buildBar(box, colors[getOeeTone(oee, targetOeePct)].fill);
  const text = formatBarValue(oee, box.width, display);
  if (text === null) return [bar];
  if (box.height < INNER_LABEL_HEIGHT + spacing.sm || estimateTextWidth(text) > box.width) {
    return [bar, buildBarLabel(box, text, colors.textPrimary)];
  }
  const y = box.y + INNER_LABEL_HEIGHT;
  const fill = colors.onFill;
  return [bar, { kind: "text", text, x: band.centerX, y, anchor: "middle", fill, isMedium: true }];
}

function buildEmptyColumn({ bucket, band }: Column, plot: Box, display: DisplayContext): Shape[] {
  const { t, colors } = display;
  const { state, columnSpan } = bucket;
  if (state === "captured" || state === "open") return [];
  const bottomY = plot.y + plot.height;
  if (state === "due" || state === "unreadable") {
    const box = getBarBox(band, plot.y, bottomY, columnSpan);
    return buildHatchedBar(box, state === "due" ? colors.warning : colors.danger);
  }
  const text = t(`evaluation.state.${state}`);
  const position = { x: band.centerX, y: bottomY - spacing.sm };
  if (estimateTextWidth(text) + spacing.xs <= band.width) {
    return [{ kind: "text", text, ...position, anchor: "middle", fill: colors.textSecondary }];
  }
  return [buildNoValueMarker(position, colors.neutral.fill)];
}

function buildPieceBars(columns: readonly Column[], plot: Box, display: DisplayContext): Shape[] {
  const { t, format, colors } = display;
  const totalsList = columns.map(({ bucket }) => bucket.totals);
  const maxPcs = Math.max(0, ...totalsList.map(({ goodPcs, scrapPcs }) => goodPcs + scrapPcs));
  const scale = createValueScale(maxPcs, plot);
  const labelWidth = getMaxTextWidth(
    totalsList.map(({ goodPcs }) => format.formatInteger(goodPcs)),
  );
  const ticks = [{ value: 0, label: t("evaluation.trend.pieces") }];
  const shapes = buildValueAxis({ plot, scale, ticks, colors });
  for (const { bucket, band } of columns) {
    const { goodPcs, scrapPcs } = bucket.totals;
    const goodBox = getBarBox(band, scale(goodPcs), scale(0), bucket.columnSpan);
    const scrapBottomY = goodPcs > 0 ? goodBox.y - 1 : scale(0);
    const scrapBox = getBarBox(band, scale(goodPcs + scrapPcs), scrapBottomY, bucket.columnSpan);
    if (goodPcs > 0) shapes.push(buildBar(goodBox, colors.info.fill));
    if (scrapPcs > 0) shapes.push(buildBar(scrapBox, colors.scrap));
    if (labelWidth + spacing.xxs > band.width) continue;
    const topBox = scrapPcs > 0 ? scrapBox : goodBox;
    shapes.push(buildBarLabel(topBox, format.formatInteger(goodPcs), colors.textSecondary));
  }
  return shapes;
}

/** The key of the target line lies above the plot, where no bar can cover it. */
function buildTargetKey(plot: Box, targetOeePct: number, display: DisplayContext): Shape[] {
  const { t, format, colors } = display;
  const text = t("common.target", { value: format.formatTargetPct(targetOeePct) });
  const x = plot.x + plot.width - estimateTextWidth(text);
  const y = plot.y - spacing.md;
  const sample = {
    x: x - spacing.xl - spacing.xxs,
    y: 0,
    width: spacing.lg + spacing.xs,
    height: 0,
  };
  return [
    ...buildReferenceLine({ plot: sample, y: y - spacing.xs, colors }),
    { kind: "text", text, x, y, anchor: "start", fill: colors.textSecondary },
  ];
}

/** OEE bars with the target line above good and scrap pieces, on one shared band axis. */
export function buildTrendScene(
  { period, buckets }: Pick<Evaluation, "period" | "buckets">,
  targetOeePct: number,
  size: Size,
  display: DisplayContext,
): ChartScene {
  const { format, colors } = display;
  const ticks = OEE_TICKS.map((value) => ({ value, label: format.formatPercent(value, 0) }));
  const x = getValueAxisWidth(ticks);
  const width = size.width - x - spacing.xs;
  const pieceHeight = size.height * PIECE_PLOT_RATIO;
  const piecePlot = {
    x,
    width,
    y: size.height - BAND_AXIS_HEIGHT - pieceHeight,
    height: pieceHeight,
  };
  const oeePlot = { x, width, y: TOP_MARGIN, height: piecePlot.y - PLOT_GAP - TOP_MARGIN };
  const scale = createValueScale(1, oeePlot);

  const columnCount = countColumns(buckets);
  const columns = buckets.map((bucket) => ({
    bucket,
    band: getBand(oeePlot, columnCount, bucket.columnIndex, bucket.columnSpan),
  }));
  const capturedColumns = columns.filter(({ bucket }) => bucket.state === "captured");
  const isWide = width / columnCount >= MIN_WIDE_LABEL_WIDTH;
  const labels = buckets.map((bucket) => ({
    centerX: getBand(oeePlot, columnCount, bucket.columnIndex).centerX,
    text: formatAxisLabel(bucket, period.kind, format, isWide),
  }));

  return {
    shapes: [
      ...buildValueAxis({ plot: oeePlot, scale, ticks, colors }),
      ...columns.flatMap((column) => buildEmptyColumn(column, oeePlot, display)),
      ...buildReferenceLine({ plot: oeePlot, y: scale(targetOeePct / 100), colors }),
      ...buildTargetKey(oeePlot, targetOeePct, display),
      ...capturedColumns.flatMap((column) => buildOeeBar(column, oeePlot, targetOeePct, display)),
      ...buildPieceBars(capturedColumns, piecePlot, display),
      ...buildBandAxis(piecePlot, labels, colors),
    ],
    targets: columns.map(({ bucket, band }) =>
      buildTarget(band, size.height, bucket.key, describeBucket(bucket, display)),
    ),
  };
}
