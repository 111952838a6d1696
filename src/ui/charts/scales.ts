import { scaleLinear } from "d3-scale";

import type { Box } from "./chart-scene";

/** Maps a value to a y coordinate. */
export type ValueScale = (value: number) => number;

/** The horizontal space of one bar. */
export interface Band {
  readonly x: number;
  readonly width: number;
  readonly centerX: number;
}

/** Maps 0 to the bottom of `plot` and `maxValue` to its top. */
export function createValueScale(maxValue: number, plot: Box): ValueScale {
  return scaleLinear([0, maxValue > 0 ? maxValue : 1], [plot.y + plot.height, plot.y]).clamp(true);
}

/** About `tickCount` round values from 0. The last one is at least `maxValue`. */
export function listRoundTicks(maxValue: number, tickCount = 4): number[] {
  const ticks = scaleLinear([0, maxValue > 0 ? maxValue : 1], [0, 1])
    .nice(tickCount)
    .ticks(tickCount);
  const [, step = 1] = ticks;
  const lastTick = ticks.at(-1) ?? 0;
  return lastTick < maxValue ? [...ticks, lastTick + step] : ticks;
}

/** Divides `plot` into `columnCount` columns and returns `columnSpan` of them from `columnIndex`. */
export function getBand(plot: Box, columnCount: number, columnIndex: number, columnSpan = 1): Band {
  const columnWidth = plot.width / columnCount;
  const x = plot.x + columnIndex * columnWidth;
  const width = columnSpan * columnWidth;
  return { x, width, centerX: x + width / 2 };
}
