import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { PeriodSums } from "@/domain/evaluation";
import { ReportButton } from "@/features/report/report-button";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { ChipBar } from "@/ui/chip";
import { OeeInfoButton } from "@/ui/oee-info-button";
import { Screen } from "@/ui/screen";
import { SegmentedControl } from "@/ui/segmented-control";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { PeriodControls } from "./period-controls";
import { formatCoverage, formatWeekNumber } from "./period-labels";
import type { Selection } from "./selection";
import { updateSelection } from "./update-selection";
import { useDisplayContext } from "./use-display-context";

/** From this window width, the filters fit the header and the other controls fit one row. */
const MIN_SINGLE_ROW_WIDTH = 1200;

interface EvaluationFrameProps {
  /** `null` for the plant. */
  readonly machineId: string | null;
  readonly selection: Selection;
  readonly today: string;
  /** The label of the view beside "Pareto". */
  readonly trendLabel: string;
  /** Absent while the period loads. */
  readonly sums: PeriodSums | undefined;
  /** Set on the tab. A screen without it has a back button and shows `machineName`. */
  readonly machineSelect?: ReactNode;
  readonly machineName?: string;
  readonly filters: ReactNode;
  readonly children: ReactNode;
}

/** The header and the controls that the evaluations of a machine and of the plant share. */
export function EvaluationFrame({
  machineId,
  selection,
  today,
  trendLabel,
  sums,
  machineSelect,
  machineName,
  filters,
  children,
}: EvaluationFrameProps): ReactElement {
  const display = useDisplayContext();
  const { t } = display;
  const { width, isPhone } = useLayout();
  const isWide = width >= MIN_SINGLE_ROW_WIDTH;
  const isTab = machineSelect !== undefined;
  const subject = isTab ? undefined : machineName;
  const coverage = sums && formatCoverage(sums, display);
  const weekNumber = formatWeekNumber(selection.period, display);
  const subtitle = [subject, weekNumber, !isPhone && coverage].filter(Boolean).join(" · ");
  const viewControl = (
    <SegmentedControl
      label={t("evaluation.view.label")}
      options={[
        { value: "trend", label: trendLabel },
        { value: "pareto", label: t("evaluation.view.pareto") },
      ]}
      value={selection.view}
      onChange={(view) => updateSelection({ view })}
      isContentSized
    />
  );
  const periodControls = (
    <PeriodControls selection={selection} today={today} isExpanded={!isWide} />
  );
  const reportButton = (
    <ReportButton
      request={{ machineId, period: selection.period, filter: selection.filter }}
      variant={isPhone ? "ghost" : "outline"}
      isDisabled={sums === undefined || sums.totals.capturedCount === 0}
    />
  );

  return (
    <Screen
      title={t("evaluation.title")}
      subtitle={subtitle || undefined}
      leading={isTab ? undefined : "back"}
      trailing={
        <>
          {machineSelect}
          {isWide && filters}
          {!isPhone && reportButton}
        </>
      }
    >
      {isWide ? (
        <Row gap="sm" justify="space-between" isWrapping>
          <Row gap="xs">
            {viewControl}
            <OeeInfoButton />
          </Row>
          {periodControls}
        </Row>
      ) : (
        <Column gap="sm">
          <ChipBar>
            {viewControl}
            {filters}
            {!isPhone && <OeeInfoButton />}
          </ChipBar>
          {periodControls}
          {isPhone && (
            <Row justify="space-between" style={styles.details}>
              <Text variant="caption" tone="secondary" style={styles.detailText}>
                {[selection.filter.shiftName, coverage].filter(Boolean).join(" · ")}
              </Text>
              <OeeInfoButton />
              {reportButton}
            </Row>
          )}
        </Column>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch areas provide part of the spacing around this row.
  details: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  detailText: { flex: 1 },
});
