import { useWindowDimensions } from "react-native";

import { spacing } from "./tokens";

const RAIL_MIN_WIDTH = 600;
const TWO_PANE_MIN_WIDTH = 900;

interface Layout {
  readonly width: number;
  readonly height: number;
  readonly isPhone: boolean;
  readonly hasRail: boolean;
  readonly hasTwoPanes: boolean;
  readonly pageMargin: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isPhone = width < RAIL_MIN_WIDTH;
  return {
    width,
    height,
    isPhone,
    hasRail: !isPhone,
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    pageMargin: isPhone ? spacing.lg : spacing.xl,
  };
}
