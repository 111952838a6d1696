import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import Note01Icon from "@hugeicons/core-free-icons/Note01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { calculateOee } from "@/domain/oee";
import { toEpochMs } from "@/domain/time";
import { getCaptureHref } from "@/features/capture/capture-href";
import { getIntervalLabel } from "@/features/capture/interval-label";
import { useFormat } from "@/i18n/use-format";
import { useAppState, useMachineState, useNowMs } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { IntervalBar } from "./interval-bar";
import { IntervalFigures, IntervalStatus } from "./interval-result";
import { getStatusText, listLossTexts } from "./interval-texts";
import type { IntervalSummary } from "./shift-summary";

// Fixed column widths align the bars of all rows. They grow with the system font size.
const PHONE_WIDTHS = { time: 48, result: 80 };
const TABLET_WIDTHS = { time: 112, result: 184 };

interface IntervalRowProps {
  readonly row: IntervalSummary;
  readonly targetOeePct: number;
  readonly isProductShown: boolean;
  readonly minHeight: number;
}

export function IntervalRow(props: IntervalRowProps): ReactElement {
  const { row, targetOeePct, isProductShown, minHeight } = props;
  const { interval, phase, totals } = row;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  const nowMs = useNowMs();
  const lossReasons = useAppState((state) => state.lossReasons);
  const products = useMachineState(interval.machineId)?.products ?? [];

  const label = getIntervalLabel(interval, format, t);
  const product = isProductShown ? products.find(({ id }) => id === interval.productId) : undefined;
  const lossTexts = listLossTexts(row, lossReasons, { t, format });
  const visibleLossTexts = lossTexts.slice(0, isPhone ? 1 : 2);
  const caption = [product?.name, ...visibleLossTexts, interval.note].filter(Boolean).join(" · ");
  const pieces = t("dashboard.interval.pieces", {
    good: format.formatInteger(totals.goodPcs),
    possible: format.formatInteger(totals.idealPcs),
  });
  const status = getStatusText(row, nowMs, { t, format });
  const result =
    phase === "captured" ? [format.formatPercent(calculateOee(totals).oee), pieces] : [status];
  const accessibilityLabel = [label.text, ...result, product?.name, ...lossTexts, interval.note]
    .filter(Boolean)
    .join(", ");
  const hasStarted = toEpochMs(interval.start) <= nowMs || phase === "captured";
  const widths = isPhone ? PHONE_WIDTHS : TABLET_WIDTHS;
  const rowStyle = [
    styles.row,
    isPhone && styles.phoneRow,
    { minHeight, borderColor: colors.border },
  ];

  const content = (
    <>
      <Column style={{ minWidth: widths.time * fontScale }}>
        <Text
          weight={hasStarted ? "medium" : "regular"}
          tone={hasStarted ? "primary" : "secondary"}
          isTabular
        >
          {isPhone ? format.formatTime(interval.start) : label.range}
        </Text>
        {label.qualifier !== undefined && (
          <Text variant="caption" tone="secondary">
            {label.qualifier}
          </Text>
        )}
      </Column>
      <Column flex={1} gap="xs">
        <IntervalBar
          row={row}
          nowMs={nowMs}
          height={isPhone ? spacing.md : spacing.lg + spacing.xs}
        />
        {caption !== "" && (
          <Row gap="xs">
            {interval.note !== "" && <Icon icon={Note01Icon} size="small" tone="info" />}
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.caption}>
              {caption}
            </Text>
          </Row>
        )}
      </Column>
      <Row gap="sm" justify="flex-end" style={{ minWidth: widths.result * fontScale }}>
        {phase === "captured" ? (
          <IntervalFigures totals={totals} targetOeePct={targetOeePct} />
        ) : (
          <IntervalStatus phase={phase} status={status} />
        )}
      </Row>
      <View style={!hasStarted && styles.hidden}>
        <Icon icon={ArrowRight01Icon} size="small" tone="secondary" />
      </View>
    </>
  );

  if (!hasStarted) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => router.navigate(getCaptureHref(interval))}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
  phoneRow: { gap: spacing.sm, paddingRight: spacing.sm },
  caption: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
