// A scene is plain data, so that the screen and the PDF report draw the same geometry.

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box extends Point, Size {}

export interface RectShape extends Box {
  readonly kind: "rect";
  readonly fill: string;
  readonly radius: number;
  readonly opacity?: number;
}

export interface LineShape {
  readonly kind: "line";
  readonly points: readonly Point[];
  readonly stroke: string;
  readonly strokeWidth: number;
  readonly isDashed?: boolean;
}

export interface CircleShape extends Point {
  readonly kind: "circle";
  readonly radius: number;
  readonly fill: string;
  readonly stroke: string;
  readonly strokeWidth: number;
}

/** `y` is the baseline. */
export interface TextShape extends Point {
  readonly kind: "text";
  readonly text: string;
  readonly fill: string;
  readonly anchor: "start" | "middle" | "end";
  readonly isMedium?: boolean;
}

export type Shape = RectShape | LineShape | CircleShape | TextShape;

/** The touch area and text equivalent of one bar. */
export interface ChartTarget extends Box {
  readonly key: string;
  readonly label: string;
}

export interface ChartScene {
  /** In drawing order. */
  readonly shapes: readonly Shape[];
  readonly targets: readonly ChartTarget[];
}
