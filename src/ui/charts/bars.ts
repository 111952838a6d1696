import type { StatusColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";

import type { Box, ChartTarget, Point, RectShape, Shape } from "./chart-scene";
import type { Band } from "./scales";

/** A value of 0 keeps this height, so that it differs from a missing value. */
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 72;
const BAR_WIDTH_RATIO = 0.72;
const HATCH_STEP = 10;
const MARKER_RADIUS = 3;

/** The box of a bar from `bottomY` up to `topY`. A bar over `columnSpan` columns keeps one gap. */
export function getBarBox(band: Band, topY: number, bottomY: number, columnSpan = 1): Box {
  const columnWidth = band.width / columnSpan;
  const gap = columnWidth - Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const height = Math.max(MIN_BAR_HEIGHT, bottomY - topY);
  return { x: band.x + gap / 2, y: bottomY - height, width: band.width - gap, height };
}

export function buildBar(box: Box, fill: string): RectShape {
  return { kind: "rect", ...box, fill, radius: Math.min(radii.bar, box.width / 4, box.height / 2) };
}

/** A diagonally striped bar, which marks missing data without relying on color. */
export function buildHatchedBar(box: Box, colors: StatusColors): Shape[] {
  const shapes: Shape[] = [buildBar(box, colors.background)];
  for (let offset = HATCH_STEP; offset < box.width + box.height; offset += HATCH_STEP) {
    const points = [
      { x: box.x + Math.max(0, offset - box.height), y: box.y + Math.min(offset, box.height) },
      { x: box.x + Math.min(offset, box.width), y: box.y + Math.max(0, offset - box.width) },
    ];
    shapes.push({ kind: "line", points, stroke: colors.fill, strokeWidth: 1 });
  }
  return shapes;
}

/** A dot that holds the position of a column for which no value is expected. */
export function buildNoValueMarker(center: Point, fill: string): Shape {
  return { kind: "circle", ...center, radius: MARKER_RADIUS, fill, stroke: fill, strokeWidth: 0 };
}

/** A value above the bar `box`. */
export function buildBarLabel(box: Box, text: string, fill: string): Shape {
  const x = box.x + box.width / 2;
  return { kind: "text", text, x, y: box.y - spacing.xs - spacing.xxs, anchor: "middle", fill };
}

/** The whole column of `band`, so that a short bar is as easy to tap as a tall one. */
export function buildTarget(band: Band, height: number, key: string, label: string): ChartTarget {
  return { key, label, x: band.x, y: 0, width: band.width, height };
}
