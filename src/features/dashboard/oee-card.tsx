import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getTargetBadge } from "@/features/oee/oee-display";
import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Badge } from "@/ui/badge";
import { BigFigure } from "@/ui/big-figure";
import { Card } from "@/ui/card";
import { OeeInfoButton } from "@/ui/oee-info-button";
import { SplitBar } from "@/ui/split-bar";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import type { ShiftSummary } from "./shift-summary";

const FACTORS = ["availability", "performance", "quality"] as const;
/** With less room, as at a large font size, each factor has its own line. */
const MIN_INLINE_FACTORS_WIDTH = 330;

interface OeeCardProps {
  readonly summary: ShiftSummary;
  readonly targetOeePct: number;
}

export function OeeCard({ summary, targetOeePct }: OeeCardProps): ReactElement {
  const { figures, totals, dueIntervals } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, textWidth } = useLayout();
  const isInline = isPhone && textWidth >= MIN_INLINE_FACTORS_WIDTH;
  const badge = getTargetBadge(figures.oee, targetOeePct, format) ?? {
    label: t("common.target", { value: format.formatTargetPct(targetOeePct) }),
  };
  const captured = totals.capturedCount;
  const count = captured + dueIntervals.length;
  const FactorStack = isInline ? Row : Column;
  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="small" tone="secondary">
            {t("dashboard.oeeThisShift")}
          </Text>
          <Badge {...badge} />
        </Row>
        <Row justify="space-between">
          <BigFigure
            label={t("dashboard.oeeThisShift")}
            value={format.formatPercentValue(figures.oee)}
            unit="%"
          />
          <View style={styles.infoButton}>
            <OeeInfoButton />
          </View>
        </Row>
        <FactorStack gap="md">
          {FACTORS.map((factor) => (
            <Factor key={factor} factor={factor} ratio={figures[factor]} isInline={isInline} />
          ))}
        </FactorStack>
        {count > 0 && (
          <Text variant="caption" tone="secondary">
            {t("common.coverage", { captured, count })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

interface FactorProps {
  readonly factor: (typeof FACTORS)[number];
  readonly ratio: number | null;
  /** Whether the factor shares a row with the others. */
  readonly isInline: boolean;
}

function Factor({ factor, ratio, isInline }: FactorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const label = t(`common.${factor}`);
  const value = formatPercent(ratio);
  const lossColors = {
    availability: colors.danger.fill,
    performance: colors.warning.fill,
    quality: colors.scrap,
  };
  const segments = [
    { value: ratio ?? 0, color: colors.success.fill },
    { value: 1 - (ratio ?? 1), color: lossColors[factor] },
  ];
  const TextStack = isInline ? Column : Row;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      gap="xs"
      style={isInline && styles.inlineFactor}
    >
      <TextStack justify="space-between">
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {label}
        </Text>
        <Text variant={isInline ? "heading" : "body"} weight="medium" isTabular>
          {value}
        </Text>
      </TextStack>
      <SplitBar segments={segments} height={isInline ? spacing.xs : spacing.sm} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inlineFactor: { flexGrow: 1, flexShrink: 1 },
  infoButton: { marginRight: -spacing.md },
});
