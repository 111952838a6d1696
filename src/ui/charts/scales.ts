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
  const topValue = maxValue > 0 ? maxValue : 1;
  return (value) => plot.y + plot.height * (1 - Math.min(1, Math.max(0, value / topValue)));
}

/** The step of 1, 2 or 5 times a power of ten that is closest to `idealStep`. */
function getRoundStep(idealStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(idealStep));
  const getError = (step: number): number => Math.abs(Math.log(step / idealStep));
  return [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .reduce((best, step) => (getError(step) < getError(best) ? step : best));
}

/** About `tickCount` round values from 0. The last one is at least `maxValue`. */
export function listRoundTicks(maxValue: number, tickCount = 4): number[] {
  const topValue = maxValue > 0 ? maxValue : 1;
  const step = getRoundStep(topValue / tickCount);
  // `toPrecision` removes the binary error of a product such as 3 × 0.1.
  return Array.from({ length: Math.ceil(topValue / step) + 1 }, (_, index) =>
    Number((index * step).toPrecision(12)),
  );
}

/** Divides `plot` into `columnCount` columns and returns `columnSpan` of them from `columnIndex`. */
export function getBand(plot: Box, columnCount: number, columnIndex: number, columnSpan = 1): Band {
  const columnWidth = plot.width / columnCount;
  const x = plot.x + columnIndex * columnWidth;
  const width = columnSpan * columnWidth;
  return { x, width, centerX: x + width / 2 };
}
