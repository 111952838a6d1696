import type { ChartScene, Shape, Size } from "@/ui/charts/chart-scene";
import { CHART_FONT_SIZE } from "@/ui/charts/chart-text";

import { type Markup, markup } from "./markup";

function renderShape(shape: Shape): Markup {
  switch (shape.kind) {
    case "rect":
      return markup`<rect x="${shape.x}" y="${shape.y}" width="${shape.width}"
        height="${shape.height}" rx="${shape.radius}" fill="${shape.fill}"
        opacity="${shape.opacity ?? 1}"/>`;
    case "line":
      return markup`<polyline points="${shape.points.map(({ x, y }) => markup`${x},${y} `)}"
        fill="none" stroke="${shape.stroke}" stroke-width="${shape.strokeWidth}"
        stroke-dasharray="${shape.isDashed ? "4 4" : "none"}"/>`;
    case "circle":
      return markup`<circle cx="${shape.x}" cy="${shape.y}" r="${shape.radius}"
        fill="${shape.fill}" stroke="${shape.stroke}" stroke-width="${shape.strokeWidth}"/>`;
    case "text":
      return markup`<text x="${shape.x}" y="${shape.y}" fill="${shape.fill}"
        text-anchor="${shape.anchor}" font-weight="${shape.isMedium ? 500 : 400}">${shape.text}</text>`;
  }
}

/** Scales `scene`, which was built for `size`, to the width of its parent. */
export function renderScene({ shapes }: ChartScene, size: Size, label: string): Markup {
  return markup`<svg class="chart" role="img" aria-label="${label}"
    viewBox="0 0 ${size.width} ${size.height}" font-size="${CHART_FONT_SIZE}"
    >${shapes.map(renderShape)}</svg>`;
}
