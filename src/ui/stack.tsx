import type { ReactElement } from "react";
import { View, type FlexStyle, type ViewProps, type ViewStyle } from "react-native";

import { spacing, type Spacing } from "@/theme/tokens";

interface StackProps extends ViewProps {
  readonly gap?: Spacing;
  readonly padding?: Spacing;
  readonly align?: FlexStyle["alignItems"];
  readonly justify?: FlexStyle["justifyContent"];
  readonly flex?: number;
  readonly isWrapping?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  flex,
  isWrapping = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
    flexWrap: isWrapping ? "wrap" : "nowrap",
  };
  return <View {...viewProps} style={[layoutStyle, style]} />;
}

export function Row({ align = "center", style, ...stackProps }: StackProps): ReactElement {
  return <Column {...stackProps} align={align} style={[{ flexDirection: "row" }, style]} />;
}
