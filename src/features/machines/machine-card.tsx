import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getShiftName, type Machine } from "@/domain/machine";
import { calculateOee } from "@/domain/oee";
import { sumIntervals } from "@/domain/summary";
import { EMPTY_TOTALS } from "@/domain/totals";
import { useFormat } from "@/i18n/use-format";
import { listDueIntervals } from "@/store/due-intervals";
import { useAppState, useMachineState } from "@/store/store-hooks";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Badge } from "@/ui/badge";
import { BigFigure } from "@/ui/big-figure";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { StatusLabel } from "@/ui/status-label";
import { Text } from "@/ui/text";

import {
  findCardShift,
  getCardSubtitle,
  getLatestBoundaryMs,
  listStripCells,
} from "./card-display";
import { CardNote } from "./card-note";
import { getFigureCaption, getShiftStatus } from "./card-texts";
import { IntervalStrip } from "./interval-strip";
import { StoppedLabel } from "./stopped-label";

/** Selects values derived from the clock instead of the clock, so most ticks do not render it. */
export function MachineCard({ machine }: { readonly machine: Machine }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const { id: machineId, name, targetOeePct } = machine;
  const machineState = useMachineState(machineId);
  const record = machineState?.currentRecord;
  const shifts = useAppState((state) => state.shifts);
  const boundaryMs = useAppState(({ nowMs }) => getLatestBoundaryMs(record, nowMs));
  const dueCount = useAppState(({ nowMs }) => listDueIntervals(machineState, nowMs).length);
  if (machineState === undefined) return null;

  const { ongoingBreakdown } = machineState;
  const dayTotals = record ? sumIntervals(record, record.intervals) : EMPTY_TOTALS;
  const { oee } = calculateOee(dayTotals);
  const shift = findCardShift(record, boundaryMs);
  const shiftName = shift ? getShiftName(shifts, shift.firstInterval) : "";
  const textSource = { shift, shiftName, dayTotals, targetOeePct };
  const shiftStatus = getShiftStatus(textSource, t);
  const subtitle = getCardSubtitle(machine, machineState);
  const dueText = dueCount > 0 ? t("machines.card.due", { dueCount }) : t("machines.card.upToDate");
  const label = [
    name,
    `${t("machines.card.oeeToday")} ${format.formatPercent(oee, 1)}`,
    ongoingBreakdown ? t("machines.card.stopped") : shiftStatus.label,
    dueText,
  ].join(", ");

  return (
    <Card
      isFlush
      isDanger={ongoingBreakdown !== undefined}
      label={label}
      onPress={() => router.push({ pathname: "/machines/[machineId]", params: { machineId } })}
      style={styles.growing}
    >
      <Column padding="lg" gap={isPhone ? "sm" : "md"} style={styles.growing}>
        <Column style={styles.growing}>
          <Row gap="md" align="flex-start">
            <Column flex={1}>
              <Text variant="heading" numberOfLines={2}>
                {name}
              </Text>
            </Column>
            <View style={styles.status}>
              {ongoingBreakdown ? (
                <StoppedLabel start={ongoingBreakdown.start} />
              ) : (
                <StatusLabel {...shiftStatus} numberOfLines={1} />
              )}
            </View>
          </Row>
          {subtitle !== "" && (
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Row gap="sm" align="flex-end">
          <BigFigure
            label={t("machines.card.oeeToday")}
            value={format.formatPercentValue(oee)}
            unit="%"
            variant={isPhone ? "figure" : "display"}
          />
          <Column flex={1} style={styles.pieces}>
            {dayTotals.capturedCount > 0 && (
              <Text variant="small" weight="medium" align="right" isTabular>
                {t("machines.card.goodPieces", { pieces: format.formatInteger(dayTotals.goodPcs) })}
              </Text>
            )}
            <Text variant="small" tone="secondary" align="right" numberOfLines={2}>
              {getFigureCaption(textSource, t, format)}
            </Text>
          </Column>
        </Row>
        <IntervalStrip
          cells={record && shift ? listStripCells(record, shift.intervals, boundaryMs) : []}
          targetOeePct={targetOeePct}
        />
        <Row gap="sm" style={styles.footer}>
          <CardNote machineId={machineId} machineState={machineState} dayTotals={dayTotals} />
          {dueCount > 0 && <Badge tone="warning" label={dueText} />}
          {dueCount === 0 && dayTotals.capturedCount > 0 && (
            <Row gap="xs">
              <Icon icon={Tick02Icon} size="small" tone="secondary" />
              <Text variant="small" tone="secondary">
                {dueText}
              </Text>
            </Row>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  status: { maxWidth: "50%", paddingTop: spacing.xxs },
  pieces: { paddingBottom: spacing.xs },
  footer: { minHeight: spacing.xl },
});
