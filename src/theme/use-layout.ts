import { useWindowDimensions } from "react-native";

import { spacing } from "./tokens";
import { useSafeAreaHeight } from "./use-safe-area-height";

const RAIL_MIN_WIDTH = 600;
const TWO_PANE_MIN_WIDTH = 900;
const REGULAR_MIN_HEIGHT = 720;

interface Layout {
  readonly width: number;
  readonly height: number;
  /** `width` divided by the system font scale, for deciding whether texts fit beside each other. */
  readonly textWidth: number;
  readonly isPhone: boolean;
  readonly hasRail: boolean;
  readonly hasTwoPanes: boolean;
  /** A tablet with little height, such as 1024 × 600. */
  readonly isLowTablet: boolean;
  readonly pageMargin: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const safeAreaHeight = useSafeAreaHeight();
  const isPhone = width < RAIL_MIN_WIDTH;
  return {
    width,
    height,
    textWidth: width / fontScale,
    isPhone,
    hasRail: !isPhone,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    isLowTablet: !isPhone && safeAreaHeight < REGULAR_MIN_HEIGHT,
    pageMargin: isPhone ? spacing.lg : spacing.xl,
  };
}
