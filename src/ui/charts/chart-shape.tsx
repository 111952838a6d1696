import type { ReactElement } from "react";
import { Circle, Polyline, Rect, Text } from "react-native-svg";

import { fontFamilies } from "@/theme/tokens";

import type { Shape } from "./chart-scene";
import { CHART_FONT_SIZE } from "./chart-text";

const DASH_PATTERN = [4, 4];

export function ChartShape({ shape }: { readonly shape: Shape }): ReactElement {
  switch (shape.kind) {
    case "rect":
      return (
        <Rect
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          rx={shape.radius}
          fill={shape.fill}
          opacity={shape.opacity}
        />
      );
    case "line":
      return (
        <Polyline
          points={shape.points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={shape.stroke}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.isDashed ? DASH_PATTERN : undefined}
        />
      );
    case "circle":
      return (
        <Circle
          cx={shape.x}
          cy={shape.y}
          r={shape.radius}
          fill={shape.fill}
          stroke={shape.stroke}
          strokeWidth={shape.strokeWidth}
        />
      );
    case "text":
      return (
        <Text
          x={shape.x}
          y={shape.y}
          fill={shape.fill}
          textAnchor={shape.anchor}
          fontSize={CHART_FONT_SIZE}
          fontFamily={shape.isMedium ? fontFamilies.medium : fontFamilies.regular}
        >
          {shape.text}
        </Text>
      );
  }
}
