import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NO_BREAKDOWN_FILTER } from "@/domain/breakdown-log";
import { NotFoundScreen } from "@/features/failures/not-found-screen";
import { NoMachineState } from "@/features/machines/no-machine-state";
import { useAppState } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Screen } from "@/ui/screen";

import { LogContent } from "./log-content";
import { type LogParams, parseLogParams } from "./log-filter";
import { LogFilterBar } from "./log-filter-bar";
import { NewBreakdownButton } from "./new-breakdown-button";
import { OngoingBreakdownNotice } from "./ongoing-breakdown-notice";

export function BreakdownLogScreen(params: LogParams): ReactElement {
  const { t } = useTranslation();
  const { isPhone, hasTwoPanes } = useLayout();
  const machines = useAppState((state) => state.machines);
  const reasons = useAppState((state) => state.lossReasons);
  const [filter, setFilter] = useState(() => parseLogParams(params, reasons));
  const machineId = params.machineId ?? null;
  const machine = machines.find(({ id }) => id === machineId);

  if (machineId !== null && machine === undefined) return <NotFoundScreen />;
  if (machines.length === 0) {
    return (
      <Screen title={t("common.breakdowns")}>
        <NoMachineState message={t("breakdowns.log.noMachineMessage")} />
      </Screen>
    );
  }

  const baseFilter = { ...NO_BREAKDOWN_FILTER, machineId };
  const isFiltered = JSON.stringify(filter) !== JSON.stringify(baseFilter);
  const canAdd = (machine === undefined ? machines : [machine]).some(({ archived }) => !archived);
  const newButton = canAdd && <NewBreakdownButton machineId={machineId} />;
  return (
    <Screen
      title={t("common.breakdowns")}
      subtitle={machine?.name}
      leading={machine === undefined ? undefined : "back"}
      body={isPhone ? "list" : "fixed"}
      actions={!isPhone && newButton}
      floatingAction={isPhone && newButton}
    >
      {machineId !== null && !hasTwoPanes && (
        <OngoingBreakdownNotice machineId={machineId} hasLink={false} />
      )}
      <LogFilterBar filter={filter} baseFilter={baseFilter} onChange={setFilter} />
      <LogContent
        filter={filter}
        onClearFilter={isFiltered ? () => setFilter(baseFilter) : undefined}
      />
    </Screen>
  );
}
