import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

const CARD_BORDER_WIDTH = 1;

/** On a phone, the size at which `phoneColumnCount` tiles fill the width of a card. */
export function usePhotoTileSize(phoneColumnCount: number, tabletSize: number): number {
  const { isPhone, width, pageMargin } = useLayout();
  if (!isPhone) return tabletSize;
  const contentWidth = width - 2 * (pageMargin + CARD_BORDER_WIDTH + spacing.lg);
  // The spare pixel keeps rounding from wrapping the last tile.
  return Math.floor((contentWidth - 1 - (phoneColumnCount - 1) * spacing.sm) / phoneColumnCount);
}
