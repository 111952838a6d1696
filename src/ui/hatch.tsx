import { type ReactElement, useId } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import type { StatusTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii } from "@/theme/tokens";

interface HatchProps {
  readonly tone?: StatusTone;
  /** Sets the size. */
  readonly style: StyleProp<ViewStyle>;
}

/** A diagonally striped area, which marks missing data without relying on color. */
export function Hatch({ tone = "warning", style }: HatchProps): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[styles.hatch, { backgroundColor: colors[tone].background }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={10} height={10} patternUnits="userSpaceOnUse">
            <Path
              d="M-2 2L2 -2M0 10L10 0M8 12L12 8"
              stroke={colors[tone].fill}
              strokeOpacity={0.45}
              strokeWidth={2}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ hatch: { borderRadius: radii.bar, overflow: "hidden" } });
