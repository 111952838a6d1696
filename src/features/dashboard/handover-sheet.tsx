import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getBreakdownHref } from "@/features/breakdowns/breakdown-hrefs";
import { getCaptureHref } from "@/features/capture/capture-href";
import { getIntervalLabel } from "@/features/capture/interval-label";
import { TimeSplitBar } from "@/features/capture/time-split-bar";
import { getTargetBadge } from "@/features/oee/oee-display";
import { useFormat } from "@/i18n/use-format";
import type { ShiftDetail } from "@/store/dashboard-reads";
import { Badge } from "@/ui/badge";
import { BigFigure } from "@/ui/big-figure";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { SectionHeader } from "@/ui/section-header";
import { Sheet } from "@/ui/sheet";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { selectShift } from "./dashboard-navigation";
import { HandoverBreakdown } from "./handover-breakdown";
import type { ShiftSummary } from "./shift-summary";

interface HandoverSheetProps {
  readonly title: string;
  readonly shift: ShiftDetail;
  readonly summary: ShiftSummary;
  readonly targetOeePct: number;
  readonly onClose: () => void;
}

export function HandoverSheet(props: HandoverSheetProps): ReactElement {
  const { title, shift, summary, targetOeePct, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { dueIntervals } = summary;
  const [firstDueInterval] = dueIntervals;
  const notedIntervals = shift.intervals.filter(({ note }) => note !== "");
  const itemCount = notedIntervals.length + shift.breakdowns.length + dueIntervals.length;

  function openLink(href: Href): void {
    onClose();
    router.push(href);
  }

  function openShift(): void {
    onClose();
    selectShift(shift);
  }

  return (
    <Sheet
      isOpen
      isFlush
      onClose={onClose}
      title={title}
      subtitle={`${format.formatDay(shift.productionDay)} · ${format.formatTimeRange(shift.start, shift.end)}`}
      footer={<Button label={t("dashboard.handover.openShift")} isExpanded onPress={openShift} />}
    >
      <HandoverResult summary={summary} targetOeePct={targetOeePct} />
      {itemCount === 0 && (
        <Notice tone="success" message={t("dashboard.handover.nothingToReport")} isFlush />
      )}
      {firstDueInterval && (
        <Notice
          isFlush
          tone="warning"
          title={t("dashboard.handover.uncaptured")}
          message={dueIntervals.map(({ start }) => format.formatTime(start)).join(", ")}
          action={{
            label: t("dashboard.capture"),
            onPress: () => openLink(getCaptureHref(firstDueInterval)),
          }}
        />
      )}
      {notedIntervals.length > 0 && (
        <>
          <SectionHeader title={t("dashboard.handover.notes")} hasDivider />
          <Column gap="md" padding="lg">
            {notedIntervals.map((interval) => (
              <Column key={interval.id}>
                <Text variant="small" tone="secondary" isTabular>
                  {getIntervalLabel(interval, format, t).text}
                </Text>
                <Text>{interval.note}</Text>
              </Column>
            ))}
          </Column>
        </>
      )}
      {shift.breakdowns.length > 0 && <SectionHeader title={t("common.breakdowns")} hasDivider />}
      {shift.breakdowns.map((breakdown) => (
        <HandoverBreakdown
          key={breakdown.id}
          breakdown={breakdown}
          onPress={() => openLink(getBreakdownHref(breakdown))}
        />
      ))}
    </Sheet>
  );
}

function HandoverResult({
  summary: { figures, totals, dueIntervals },
  targetOeePct,
}: Pick<HandoverSheetProps, "summary" | "targetOeePct">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const badge = getTargetBadge(figures.oee, targetOeePct, format);
  const captured = totals.capturedCount;
  const facts = [
    `${t("common.good")} ${format.formatInteger(totals.goodPcs)}`,
    `${t("common.scrap")} ${format.formatInteger(totals.scrapPcs)}`,
    t("common.coverage", { captured, count: captured + dueIntervals.length }),
  ];
  return (
    <Column gap="sm" padding="lg">
      <Row gap="sm" justify="space-between" isWrapping>
        <BigFigure
          variant="figure"
          label={t("common.oee")}
          value={format.formatPercentValue(figures.oee)}
          unit="%"
        />
        {badge && <Badge {...badge} />}
      </Row>
      <TimeSplitBar totals={totals} />
      <Text variant="small" tone="secondary">
        {facts.join(" · ")}
      </Text>
    </Column>
  );
}
