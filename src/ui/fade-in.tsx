import { type ReactElement, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { durationsMs } from "@/theme/tokens";

/** Fades in when it mounts. Reanimated skips the animation under reduced motion. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  // Starting above 0 keeps the content visible to screen readers and tests from the first frame.
  const opacity = useSharedValue(0.1);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.fast }));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
