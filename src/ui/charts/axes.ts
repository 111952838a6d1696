import type { Colors } from "@/theme/colors";
import { spacing } from "@/theme/tokens";

import type { Box, LineShape, Shape, TextShape } from "./chart-scene";
import { CHART_FONT_SIZE, CHART_LINE_HEIGHT, getMaxTextWidth } from "./chart-text";
import type { ValueScale } from "./scales";

/** The space that one line of labels needs below a plot. */
export const BAND_AXIS_HEIGHT = CHART_LINE_HEIGHT + spacing.sm;

const BASELINE_OFFSET = CHART_FONT_SIZE / 3;

export interface Tick {
  readonly value: number;
  readonly label: string;
}

/** The space that the labels of `ticks` need beside a plot. */
export function getValueAxisWidth(ticks: readonly Tick[]): number {
  return getMaxTextWidth(ticks.map(({ label }) => label)) + spacing.sm;
}

export function buildHorizontalLine(plot: Box, y: number, stroke: string): LineShape {
  const points = [
    { x: plot.x, y },
    { x: plot.x + plot.width, y },
  ];
  return { kind: "line", points, stroke, strokeWidth: 1 };
}

interface ValueAxisOptions {
  readonly plot: Box;
  readonly scale: ValueScale;
  readonly ticks: readonly Tick[];
  readonly colors: Colors;
  /** The left axis also draws the grid lines. */
  readonly side?: "left" | "right";
}

export function buildValueAxis(options: ValueAxisOptions): Shape[] {
  const { plot, scale, ticks, colors, side = "left" } = options;
  const isLeft = side === "left";
  return ticks.flatMap(({ value, label }): Shape[] => {
    const text: TextShape = {
      kind: "text",
      text: label,
      x: isLeft ? plot.x - spacing.sm : plot.x + plot.width + spacing.sm,
      y: scale(value) + BASELINE_OFFSET,
      anchor: isLeft ? "end" : "start",
      fill: colors.textSecondary,
    };
    return isLeft ? [buildHorizontalLine(plot, scale(value), colors.border), text] : [text];
  });
}

interface ReferenceLineOptions {
  readonly plot: Box;
  readonly y: number;
  readonly colors: Colors;
  readonly label?: string;
  readonly anchor?: "start" | "end";
}

/** A dashed line across `plot`, such as a target, with its label above one end. */
export function buildReferenceLine(options: ReferenceLineOptions): Shape[] {
  const { plot, y, colors, label, anchor = "end" } = options;
  const line = { ...buildHorizontalLine(plot, y, colors.textPrimary), isDashed: true };
  if (label === undefined) return [line];
  const x = anchor === "end" ? plot.x + plot.width : plot.x + spacing.xs;
  const fill = colors.textSecondary;
  return [line, { kind: "text", text: label, x, y: y - spacing.sm, anchor, fill }];
}

export interface BandLabel {
  readonly centerX: number;
  readonly text: string;
}

/** Labels below `plot`. Where they would touch, only every n-th one is drawn. */
export function buildBandAxis(plot: Box, labels: readonly BandLabel[], colors: Colors): Shape[] {
  const minDistance = getMaxTextWidth(labels.map(({ text }) => text)) + spacing.xs;
  const y = plot.y + plot.height + CHART_LINE_HEIGHT + spacing.xs;
  const shapes: Shape[] = [];
  let previousX = -Infinity;
  for (const { centerX, text } of labels) {
    if (centerX - previousX < minDistance) continue;
    shapes.push({
      kind: "text",
      text,
      x: centerX,
      y,
      anchor: "middle",
      fill: colors.textSecondary,
    });
    previousX = centerX;
  }
  return shapes;
}
