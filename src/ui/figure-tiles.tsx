import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TextTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { Badge, type BadgeProps } from "./badge";
import { Card } from "./card";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

const MIN_INLINE_BADGE_WINDOW_WIDTH = 1200;

export interface FigureTile {
  readonly label: string;
  readonly value: string;
  readonly tone?: TextTone;
  readonly caption?: string;
  readonly badge?: BadgeProps;
  readonly onPress?: () => void;
}

interface FigureTilesProps {
  readonly tiles: readonly FigureTile[];
  /** Defaults to 2 on phones, at most 4 on a narrow tablet, and one row otherwise. */
  readonly columnCount?: number;
  /** Spans the card below the tiles. */
  readonly footer?: ReactNode;
}

export function FigureTiles({ tiles, columnCount, footer }: FigureTilesProps): ReactElement {
  const { colors } = useTheme();
  const { isPhone, hasTwoPanes } = useLayout();
  const tabletColumnCount = hasTwoPanes || tiles.length <= 4 ? tiles.length : 3;
  const rows = splitIntoRows(tiles, columnCount ?? (isPhone ? 2 : tabletColumnCount));
  return (
    <Card isFlush>
      {rows.map((rowTiles, rowIndex) => (
        <Row
          key={rowIndex}
          align="stretch"
          style={rowIndex > 0 && { borderTopWidth: 1, borderColor: colors.border }}
        >
          {rowTiles.map((tile, columnIndex) => (
            <Tile key={tile.label} tile={tile} hasDivider={columnIndex > 0} />
          ))}
        </Row>
      ))}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

/** The first row is the short one, which gives the leading figure the most width. */
function splitIntoRows(tiles: readonly FigureTile[], columnCount: number): FigureTile[][] {
  const rows: FigureTile[][] = [];
  for (let endIndex = tiles.length; endIndex > 0; endIndex -= columnCount) {
    rows.unshift(tiles.slice(Math.max(0, endIndex - columnCount), endIndex));
  }
  return rows;
}

/** In a narrow tile, a badge beside a text would wrap and misalign the lines below it. */
function useBadgePosition(): "label" | "value" | "bottom" {
  const { textWidth, hasTwoPanes } = useLayout();
  if (textWidth >= MIN_INLINE_BADGE_WINDOW_WIDTH) return "label";
  return hasTwoPanes ? "value" : "bottom";
}

function Tile({
  tile,
  hasDivider,
}: {
  readonly tile: FigureTile;
  readonly hasDivider: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const badgePosition = useBadgePosition();
  const { label, value, tone, caption, badge, onPress } = tile;
  const accessibilityLabel = [label, value, badge?.label, caption].filter(Boolean).join(", ");
  const tileStyle = [styles.tile, hasDivider && { borderLeftWidth: 1, borderColor: colors.border }];
  const content = (
    <>
      <Row justify="space-between" isWrapping style={styles.labelRow}>
        <Text variant="small" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {badge && badgePosition === "label" && <Badge {...badge} />}
      </Row>
      <Row isWrapping style={styles.labelRow}>
        <Text variant="title" tone={tone} isTabular style={styles.value}>
          {value}
        </Text>
        {badge && badgePosition === "value" && <Badge {...badge} />}
      </Row>
      {caption !== undefined && (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      )}
      {badge && badgePosition === "bottom" && (
        <Row style={styles.bottomBadge}>
          <Badge {...badge} />
        </Row>
      )}
    </>
  );

  if (onPress) {
    return (
      <Touchable label={accessibilityLabel} onPress={() => onPress()} style={tileStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={tileStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  labelRow: { columnGap: spacing.sm },
  label: { flexShrink: 1, paddingVertical: spacing.xxs },
  value: { flexShrink: 1 },
  bottomBadge: { paddingTop: spacing.xxs },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
