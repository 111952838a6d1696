import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getOeeTone, getTargetBadge } from "@/features/oee/oee-display";
import { useFormat } from "@/i18n/use-format";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { FigureTiles } from "@/ui/figure-tiles";
import { OeeInfoButton } from "@/ui/oee-info-button";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import type { CapturePreview } from "./capture-preview";
import { TimeSplitBar } from "./time-split-bar";

const FACTORS = ["availability", "performance", "quality"] as const;
/** In a narrower window the badge would add a line and move the keypad during typing. */
const MIN_BADGE_WIDTH = 1200;
/** A narrower phone has no room for four values of 100.0% at the body size. */
const MIN_BODY_TEXT_WIDTH = 390;

interface LiveFiguresProps {
  readonly preview: CapturePreview;
  readonly targetOeePct: number;
}

export function LiveFigures({ preview, targetOeePct }: LiveFiguresProps): ReactElement {
  const { figures, totals } = preview;
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, isLowTablet, textWidth } = useLayout();
  const oeeTile = {
    label: t("common.oee"),
    shortLabel: t("common.oee"),
    value: format.formatPercent(figures.oee),
    tone: getOeeTone(figures.oee, targetOeePct),
  };
  const factorTiles = FACTORS.map((factor) => ({
    label: t(`common.${factor}`),
    shortLabel: t(`common.short.${factor}`),
    value: format.formatPercent(figures[factor]),
    tone: undefined,
  }));

  if (!isPhone && !isLowTablet) {
    const badge =
      textWidth >= MIN_BADGE_WIDTH ? getTargetBadge(figures.oee, targetOeePct, format) : undefined;
    return (
      <View>
        <FigureTiles
          tiles={[{ ...oeeTile, badge }, ...factorTiles]}
          footer={<TimeSplitBar totals={totals} />}
        />
        <View style={styles.infoButton}>
          <OeeInfoButton />
        </View>
      </View>
    );
  }
  return (
    <Card isFlush>
      <Row gap="xs" style={styles.compactFigures}>
        {[oeeTile, ...factorTiles].map(({ label, shortLabel, value, tone }) => (
          <Column
            key={label}
            style={styles.compactFigure}
            accessible
            role="group"
            aria-label={`${label}, ${value}`}
          >
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {isPhone ? shortLabel : label}
            </Text>
            <Text
              variant={textWidth < MIN_BODY_TEXT_WIDTH ? "small" : "body"}
              weight="medium"
              tone={tone}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
          </Column>
        ))}
        <OeeInfoButton />
      </Row>
      <View style={styles.compactBar}>
        <TimeSplitBar totals={totals} height={spacing.sm} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  infoButton: { position: "absolute", top: spacing.xxs, right: spacing.xxs },
  compactFigures: { paddingLeft: spacing.md, paddingTop: spacing.xs },
  compactFigure: { flexGrow: 1, flexShrink: 1 },
  compactBar: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
