import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { getTextColor, type TextTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { fontFamilies, typography, type TextVariant } from "@/theme/tokens";

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  /** Defaults to "medium" from the heading size upwards. */
  readonly weight?: keyof typeof fontFamilies;
  readonly tone?: TextTone;
  readonly align?: "left" | "center" | "right";
  readonly isTabular?: boolean;
}

// Figures are already large, and would leave their cards at the largest system font sizes.
const MAX_FIGURE_FONT_SCALE = 1.3;

export function Text({
  variant = "body",
  weight,
  tone = "primary",
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isFigure = variant === "figure" || variant === "display";
  const defaultWeight =
    typography[variant].fontSize > typography.body.fontSize ? "medium" : "regular";
  return (
    <NativeText
      maxFontSizeMultiplier={isFigure ? MAX_FIGURE_FONT_SCALE : undefined}
      {...textProps}
      style={[
        typography[variant],
        {
          color: getTextColor(colors, tone),
          fontFamily: fontFamilies[weight ?? defaultWeight],
          textAlign: align,
        },
        (isTabular ?? isFigure) && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
