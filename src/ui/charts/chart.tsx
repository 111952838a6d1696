import { type ReactElement, useState } from "react";
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useTheme } from "@/theme/theme-provider";
import { radii } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { useFocusGuard } from "../use-focus-guard";
import type { ChartScene, ChartTarget, Size } from "./chart-scene";
import { ChartShape } from "./chart-shape";

const PRESSED_OPACITY = 0.08;

interface ChartProps {
  /** Names the chart. The labels of the scene's targets give its values. */
  readonly label: string;
  /** The chart grows beyond it if its parent has spare height. */
  readonly minHeight: number;
  readonly buildScene: (size: Size) => ChartScene;
  readonly onTargetPress?: (key: string) => void;
}

export function Chart({ label, minHeight, buildScene, onTargetPress }: ChartProps): ReactElement {
  const { width: windowWidth } = useLayout();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const size = measuredSize ?? { width: windowWidth, height: minHeight };
  const { shapes, targets } = buildScene(size);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.chart, { minHeight }, measuredSize === undefined && styles.unmeasured]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          {shapes.map((shape, index) => (
            <ChartShape key={index} shape={shape} />
          ))}
        </Svg>
      </View>
      {targets.map((target) => (
        <TargetArea key={target.key} target={target} onPress={onTargetPress} />
      ))}
    </View>
  );
}

interface TargetAreaProps {
  readonly target: ChartTarget;
  readonly onPress?: (key: string) => void;
}

function TargetArea({ target, onPress }: TargetAreaProps): ReactElement {
  const { colors } = useTheme();
  const runIfFocused = useFocusGuard();
  const { key, label, x, y, width, height } = target;
  const areaStyle = [styles.target, { left: x, top: y, width, height }];
  if (onPress === undefined) {
    return <View accessible role="img" aria-label={label} style={areaStyle} />;
  }
  const pressedStyle = { backgroundColor: colors.primary, opacity: PRESSED_OPACITY };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => runIfFocused(() => onPress(key))}
      style={({ pressed }) => [areaStyle, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, overflow: "hidden" },
  unmeasured: { opacity: 0 },
  target: { position: "absolute", borderRadius: radii.bar },
});
