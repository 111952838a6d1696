import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { IntervalPhase } from "@/domain/day-record";
import { calculateOee } from "@/domain/oee";
import type { Totals } from "@/domain/totals";
import { getOeeTone } from "@/features/oee/oee-display";
import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Badge } from "@/ui/badge";
import { Dot } from "@/ui/dot";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";

/** Fits "100.0%" with its dot, so that the piece counts of all rows end at one edge. */
const OEE_WIDTH = 80;
/** Longer counts wrap, so that all bars keep one length. */
const PIECES_WIDTH = 96;

interface IntervalFiguresProps {
  readonly totals: Totals;
  readonly targetOeePct: number;
}

export function IntervalFigures({ totals, targetOeePct }: IntervalFiguresProps): ReactElement {
  const { colors } = useTheme();
  const { formatInteger, formatPercent } = useFormat();
  const { isPhone } = useLayout();
  const { oee } = calculateOee(totals);
  return (
    <>
      {!isPhone && (
        <Row align="baseline" justify="flex-end" isWrapping style={styles.pieces}>
          <Text weight="medium" isTabular>
            {formatInteger(totals.goodPcs)}
          </Text>
          <Text
            variant="small"
            tone="secondary"
            isTabular
          >{`/ ${formatInteger(totals.idealPcs)}`}</Text>
        </Row>
      )}
      <Row gap="sm" justify="flex-end" style={styles.oee}>
        <Dot color={colors[getOeeTone(oee, targetOeePct)].fill} />
        <Text weight="medium" isTabular>
          {formatPercent(oee)}
        </Text>
      </Row>
    </>
  );
}

interface IntervalStatusProps {
  readonly phase: IntervalPhase;
  readonly status: string;
}

/** A phone has room for the state only, without its duration. */
export function IntervalStatus({ phase, status }: IntervalStatusProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  if (phase === "due") return <Badge tone="warning" label={isPhone ? t("common.due") : status} />;
  if (phase === "running") return <Badge tone="info" label={isPhone ? t("common.open") : status} />;
  return (
    <Text variant="small" tone="secondary">
      {status}
    </Text>
  );
}

const styles = StyleSheet.create({
  pieces: { maxWidth: PIECES_WIDTH, columnGap: spacing.xs },
  oee: { minWidth: OEE_WIDTH },
});
