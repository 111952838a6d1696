import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Machine } from "@/domain/machine";
import type { Dashboard } from "@/store/dashboard-reads";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ScrollPane } from "@/ui/scroll-pane";
import { Column, Row } from "@/ui/stack";
import { TwoPane } from "@/ui/two-pane";

import { AnalysisButtons, MIN_FULL_HEADER_WIDTH } from "./dashboard-actions";
import { openSetup } from "./dashboard-navigation";
import { DashboardNotices } from "./dashboard-notices";
import { HandoverCard } from "./handover-card";
import { OeeCard } from "./oee-card";
import { PieceTiles } from "./piece-tiles";
import { ShiftCard } from "./shift-card";
import { summarizeShift } from "./shift-summary";
import { TopLossesCard } from "./top-losses-card";

interface DashboardBodyProps {
  readonly machine: Machine;
  readonly dashboard: Dashboard;
  /** Whether the two panes fill the screen and scroll on their own. */
  readonly isFixed: boolean;
}

export function DashboardBody({ machine, dashboard, isFixed }: DashboardBodyProps): ReactElement {
  const { isPhone, hasTwoPanes, textWidth } = useLayout();
  const nowMs = useNowMs();
  const { shift, handover } = dashboard;
  const notices = <DashboardNotices machine={machine} dashboard={dashboard} />;
  const analysisButtons = (textWidth < MIN_FULL_HEADER_WIDTH || machine.archived) && (
    <Row gap="sm">
      <AnalysisButtons machineId={machine.id} />
    </Row>
  );
  if (shift === undefined) {
    return (
      <>
        {notices}
        <NoIntervalsState machine={machine} />
        {analysisButtons}
      </>
    );
  }

  const summary = summarizeShift(shift, nowMs);
  const oeeCard = <OeeCard summary={summary} targetOeePct={machine.targetOeePct} />;
  const pieceTiles = <PieceTiles totals={summary.totals} targetOeePct={machine.targetOeePct} />;
  const topLosses = <TopLossesCard machineId={machine.id} shift={shift} totals={summary.totals} />;
  const handoverCard = handover && <HandoverCard machine={machine} shift={handover} />;
  const shiftCard = (
    <ShiftCard
      machine={machine}
      dashboard={dashboard}
      shift={shift}
      rows={summary.rows}
      isScrollable={isFixed}
    />
  );

  if (hasTwoPanes) {
    const figures = (
      <>
        {oeeCard}
        {analysisButtons}
        {pieceTiles}
        {topLosses}
      </>
    );
    return (
      <TwoPane
        startRatio={textWidth < MIN_FULL_HEADER_WIDTH ? 0.36 : 0.3}
        start={isFixed ? <ScrollPane>{figures}</ScrollPane> : figures}
        end={
          <>
            {notices}
            {shiftCard}
            {handoverCard}
          </>
        }
      />
    );
  }
  if (isPhone) {
    return (
      <>
        {notices}
        {oeeCard}
        {analysisButtons}
        {shiftCard}
        {handoverCard}
        {pieceTiles}
        {topLosses}
      </>
    );
  }
  return (
    <>
      {notices}
      <Row gap="lg" align="stretch">
        <Column flex={1} gap="lg">
          {oeeCard}
          {analysisButtons}
        </Column>
        <Column flex={1} gap="lg">
          {pieceTiles}
          {topLosses}
        </Column>
      </Row>
      {shiftCard}
      {handoverCard}
    </>
  );
}

function NoIntervalsState({ machine }: { readonly machine: Machine }): ReactElement {
  const { t } = useTranslation();
  const hasShift = useAppState(({ shifts }) =>
    shifts.some(({ machineId }) => machineId === machine.id),
  );
  if (hasShift || machine.archived) {
    return (
      <EmptyState
        icon={Clock01Icon}
        title={t("dashboard.empty.title")}
        message={t(`dashboard.empty.${machine.archived ? "archivedMessage" : "message"}`)}
      />
    );
  }
  return (
    <EmptyState
      icon={Clock01Icon}
      title={t("dashboard.empty.noShiftTitle")}
      message={t("dashboard.empty.noShiftMessage")}
    >
      <Button
        variant="filled"
        label={t("common.openSetup")}
        onPress={() => openSetup(machine.id)}
      />
    </EmptyState>
  );
}
