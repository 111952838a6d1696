import {
  getLossPerHour,
  sumWindowTotals,
  WINDOW_DAY_COUNT,
  WINDOW_MS,
} from "@/domain/effectiveness";
import { DAY_MS, toEpochMs } from "@/domain/time";
import type { TextContext } from "@/i18n/format";
import type { ActionWindows } from "@/store/action-reads";
import type { Colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";
import {
  BAND_AXIS_HEIGHT,
  buildReferenceLine,
  buildValueAxis,
  getValueAxisWidth,
} from "@/ui/charts/axes";
import { buildBar, buildTarget, getBarBox } from "@/ui/charts/bars";
import type { Box, ChartScene, ChartTarget, Shape, Size } from "@/ui/charts/chart-scene";
import { CHART_FONT_SIZE, CHART_LINE_HEIGHT } from "@/ui/charts/chart-text";
import { createValueScale, getBand, listRoundTicks, type ValueScale } from "@/ui/charts/scales";

import { formatLossRate } from "./action-effect";

export const EFFECT_CHART_HEIGHT = 188;

const COLUMN_COUNT = 2 * WINDOW_DAY_COUNT;
const TICK_COUNT = 3;
const TOP_MARGIN = CHART_LINE_HEIGHT + spacing.sm;

interface EffectChartOptions extends TextContext {
  readonly windows: ActionWindows;
  /** The days of the result window that have started. The others are shaded. */
  readonly startedDayCount: number;
  readonly resultColor: string;
  /** Names the line between the two windows. */
  readonly markerLabel: string;
  /** Drawn as a dashed line across the result window. */
  readonly goalLossPerHour?: number;
  readonly colors: Colors;
}

function getColumnsBox(plot: Box, columnIndex: number, columnSpan: number): Box {
  const { x, width } = getBand(plot, COLUMN_COUNT, columnIndex, columnSpan);
  return { ...plot, x, width };
}

function buildAverageLines(plot: Box, scale: ValueScale, options: EffectChartOptions): Shape[] {
  const { windows, startedDayCount, colors } = options;
  const sides = [
    { days: windows.baselineDays, box: getColumnsBox(plot, 0, WINDOW_DAY_COUNT) },
    { days: windows.resultDays, box: getColumnsBox(plot, WINDOW_DAY_COUNT, startedDayCount) },
  ];
  return sides.flatMap(({ days, box }) => {
    const average = getLossPerHour(sumWindowTotals(days));
    return average === undefined
      ? []
      : buildReferenceLine({ plot: box, y: scale(average), colors });
  });
}

function buildGoalLine(plot: Box, scale: ValueScale, options: EffectChartOptions): Shape[] {
  const { goalLossPerHour, colors, t } = options;
  if (goalLossPerHour === undefined) return [];
  const resultBox = getColumnsBox(plot, WINDOW_DAY_COUNT, WINDOW_DAY_COUNT);
  const label = t("actions.baseline.goal");
  return buildReferenceLine({
    plot: resultBox,
    y: scale(goalLossPerHour),
    colors,
    label,
    anchor: "start",
  });
}

function buildTimeAxis(plot: Box, { markerLabel, colors, t }: EffectChartOptions): Shape[] {
  const centerX = plot.x + plot.width / 2;
  const bottomY = plot.y + plot.height;
  const dayCount = WINDOW_DAY_COUNT;
  const y = bottomY + CHART_LINE_HEIGHT + spacing.xs;
  const label = { kind: "text", y, fill: colors.textSecondary } as const;
  return [
    { ...label, text: t("actions.chart.start", { dayCount }), x: plot.x, anchor: "start" },
    { ...label, text: t("actions.chart.end", { dayCount }), x: plot.x + plot.width, anchor: "end" },
    {
      kind: "text",
      text: markerLabel,
      x: centerX,
      y: CHART_FONT_SIZE,
      anchor: "middle",
      fill: colors.textPrimary,
      isMedium: true,
    },
    {
      kind: "line",
      points: [
        { x: centerX, y: CHART_LINE_HEIGHT + spacing.xxs },
        { x: centerX, y: bottomY },
      ],
      stroke: colors.textSecondary,
      strokeWidth: 1,
    },
  ];
}

/** One bar per 24 hours on each side of `doneAt`, with each side's average as a dashed line. */
export function buildEffectChartScene(size: Size, options: EffectChartOptions): ChartScene {
  const { windows, startedDayCount, resultColor, colors, t, format } = options;
  const days = [...windows.baselineDays, ...windows.resultDays.slice(0, startedDayCount)];
  const maxRate = Math.max(...days.map((day) => getLossPerHour(day) ?? 0));
  const tickValues = listRoundTicks(maxRate, TICK_COUNT);
  const ticks = tickValues.map((value) => ({ value, label: format.formatNumber(value) }));
  const axisWidth = getValueAxisWidth(ticks);
  const plot: Box = {
    x: axisWidth,
    y: TOP_MARGIN,
    width: size.width - axisWidth,
    height: size.height - TOP_MARGIN - BAND_AXIS_HEIGHT,
  };
  const scale = createValueScale(Math.max(...tickValues), plot);
  const firstMs = toEpochMs(windows.doneAt) - WINDOW_MS;

  const bars: Shape[] = [];
  const targets: ChartTarget[] = [];
  for (const [index, day] of days.entries()) {
    const band = getBand(plot, COLUMN_COUNT, index);
    const rate = getLossPerHour(day);
    const label = t("actions.chart.bar", {
      start: format.formatDayTime(firstMs + index * DAY_MS),
      value: rate === undefined ? t("actions.chart.notCaptured") : formatLossRate(day, options),
    });
    targets.push(buildTarget(band, size.height, String(index), label));
    if (rate === undefined) continue;
    const fill = index < WINDOW_DAY_COUNT ? colors.neutral.fill : resultColor;
    bars.push(buildBar(getBarBox(band, scale(rate), scale(0)), fill));
  }

  const futureBox = getColumnsBox(plot, days.length, COLUMN_COUNT - days.length);
  const shapes: Shape[] = [
    { kind: "rect", ...futureBox, fill: colors.surfaceMuted, radius: radii.bar },
    ...buildValueAxis({ plot, scale, ticks, colors }),
    ...bars,
    ...buildAverageLines(plot, scale, options),
    ...buildGoalLine(plot, scale, options),
    ...buildTimeAxis(plot, options),
  ];
  return { shapes, targets };
}
