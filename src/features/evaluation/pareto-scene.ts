import { opacities, spacing } from "@/theme/tokens";
import {
  BAND_AXIS_HEIGHT,
  buildBandAxis,
  buildReferenceLine,
  buildValueAxis,
  getValueAxisWidth,
} from "@/ui/charts/axes";
import { buildBar, buildBarLabel, buildTarget, getBarBox } from "@/ui/charts/bars";
import type { Box, ChartScene, Point, Shape, Size } from "@/ui/charts/chart-scene";
import {
  CHART_LINE_HEIGHT,
  estimateTextWidth,
  getMaxTextWidth,
  wrapText,
} from "@/ui/charts/chart-text";
import { type Band, createValueScale, getBand } from "@/ui/charts/scales";

import type { DisplayContext } from "./display-context";
import {
  countMainEntries,
  describeParetoEntry,
  PARETO_MARKER_RATIO,
  type ParetoEntry,
  sumEntryMinutes,
} from "./pareto-entries";

/** The key of the bar that sums the reasons for which the chart has no room. */
export const OTHER_ENTRY_KEY = "/other";

const RATIO_TICKS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const MIN_NAMED_BAND_WIDTH = 76;
const MIN_NUMBERED_BAND_WIDTH = 40;
/** Below this plot width, bars carry their rank instead of their name. */
const MIN_NAMED_PLOT_WIDTH = 5 * MIN_NAMED_BAND_WIDTH;
const POINT_RADIUS = 4;

interface Column {
  readonly entry: ParetoEntry;
  readonly band: Band;
}

/** Sums the entries beyond `maxCount` into a last one. */
export function limitEntries(
  entries: readonly ParetoEntry[],
  maxCount: number,
  { t, colors }: DisplayContext,
): readonly ParetoEntry[] {
  if (entries.length <= maxCount) return entries;
  const others = entries.slice(maxCount - 1);
  const otherEntry = {
    key: OTHER_ENTRY_KEY,
    name: t("evaluation.pareto.otherReasons", { count: others.length }),
    color: colors.textSecondary,
    minutes: sumEntryMinutes(others),
    cumulativeRatio: 1,
    breakdownCount: 0,
  };
  return [...entries.slice(0, maxCount - 1), otherEntry];
}

/** A single word cannot wrap, so it may use the gap between two names. */
function getNameWidth(name: string, band: Band): number {
  return name.includes(" ") ? band.width - spacing.xs : band.width;
}

function buildNames(columns: readonly Column[], plot: Box, { colors }: DisplayContext): Shape[] {
  return columns.flatMap(({ entry, band }) =>
    wrapText(entry.name, getNameWidth(entry.name, band)).flatMap((text, lineIndex) => {
      const linePlot = { ...plot, height: plot.height + lineIndex * CHART_LINE_HEIGHT };
      return buildBandAxis(linePlot, [{ centerX: band.centerX, text }], colors);
    }),
  );
}

function buildRanks(columns: readonly Column[], plot: Box, { t, colors }: DisplayContext): Shape[] {
  return columns.flatMap(({ entry, band }, index) => {
    const text = entry.key === OTHER_ENTRY_KEY ? t("evaluation.pareto.other") : String(index + 1);
    return buildBandAxis(plot, [{ centerX: band.centerX, text }], colors);
  });
}

function buildCumulativeLine(points: readonly Point[], { colors }: DisplayContext): Shape[] {
  const outline = { stroke: colors.textPrimary, strokeWidth: 2 };
  const circle = {
    kind: "circle",
    radius: POINT_RADIUS,
    fill: colors.surface,
    ...outline,
  } as const;
  return [
    { kind: "line", points, ...outline },
    ...points.map((point) => ({ ...circle, ...point })),
  ];
}

function buildBars(
  columns: readonly Column[],
  plot: Box,
  mainCount: number,
  { format, colors }: DisplayContext,
): Shape[] {
  const entries = columns.map(({ entry }) => entry);
  const scale = createValueScale(sumEntryMinutes(entries), plot);
  const unitLabelWidth = getMaxTextWidth(
    entries.map(({ minutes }) => format.formatMinutes(minutes)),
  );
  return columns.flatMap(({ entry, band }, index) => {
    const box = getBarBox(band, scale(entry.minutes), scale(0));
    const isMain = index < mainCount && entry.key !== OTHER_ENTRY_KEY;
    const bar = { ...buildBar(box, entry.color), opacity: isMain ? 1 : opacities.disabled };
    const hasRoomForUnit = unitLabelWidth + spacing.xs <= band.width;
    const text = (hasRoomForUnit ? format.formatMinutes : format.formatInteger)(entry.minutes);
    if (estimateTextWidth(text) > band.width + spacing.xs) return [bar];
    // The cumulative line starts on top of the first bar, so its label moves aside, at most up to
    // the axis labels.
    const textWidth = estimateTextWidth(text);
    const offsetX = Math.min(
      textWidth / 2,
      (band.width - textWidth) / 2 + spacing.sm - spacing.xxs,
    );
    const labelBox = index === 0 ? { ...box, x: box.x - offsetX, y: box.y - spacing.xs } : box;
    return [bar, buildBarLabel(labelBox, text, colors.textPrimary)];
  });
}

/** Bars on the scale of the total, so that the cumulative line starts at the first bar's top. */
export function buildParetoScene(
  entries: readonly ParetoEntry[],
  size: Size,
  display: DisplayContext,
): ChartScene {
  const { t, format, colors } = display;
  const totalMin = sumEntryMinutes(entries);
  const ratioTicks = RATIO_TICKS.map((value) => ({ value, label: format.formatPercent(value, 0) }));
  const minuteTicks = RATIO_TICKS.map((value) => ({
    value,
    label: format.formatNumber(value * totalMin, totalMin < 10 ? 1 : 0),
  }));
  const x = getValueAxisWidth(minuteTicks);
  const width = size.width - x - getValueAxisWidth(ratioTicks);
  const hasNames = width >= Math.min(MIN_NAMED_PLOT_WIDTH, entries.length * MIN_NAMED_BAND_WIDTH);
  const axisHeight = BAND_AXIS_HEIGHT + (hasNames ? CHART_LINE_HEIGHT : 0);
  const plot = { x, width, y: spacing.xl, height: size.height - spacing.xl - axisHeight };
  const scale = createValueScale(1, plot);

  const minBandWidth = hasNames ? MIN_NAMED_BAND_WIDTH : MIN_NUMBERED_BAND_WIDTH;
  const shownEntries = limitEntries(
    entries,
    Math.max(2, Math.floor(width / minBandWidth)),
    display,
  );
  const columns = shownEntries.map((entry, index) => ({
    entry,
    band: getBand(plot, shownEntries.length, index),
  }));
  const points = columns.map(({ entry, band }) => ({
    x: band.centerX,
    y: scale(entry.cumulativeRatio),
  }));
  // The label takes the end of the marker that is farther from where the line crosses it.
  const mainCount = countMainEntries(entries);
  const anchor = mainCount > columns.length / 2 ? "start" : "end";
  const label = width >= MIN_NAMED_PLOT_WIDTH ? t("evaluation.pareto.marker") : undefined;

  return {
    shapes: [
      ...buildValueAxis({ plot, scale, ticks: minuteTicks, colors }),
      ...buildValueAxis({ plot, scale, ticks: ratioTicks, colors, side: "right" }),
      ...buildBars(columns, plot, mainCount, display),
      ...buildReferenceLine({ plot, y: scale(PARETO_MARKER_RATIO), colors, label, anchor }),
      ...buildCumulativeLine(points, display),
      ...(hasNames ? buildNames : buildRanks)(columns, plot, display),
    ],
    targets: columns.map(({ entry, band }) =>
      buildTarget(band, size.height, entry.key, describeParetoEntry(entry, display)),
    ),
  };
}
