import FileExportIcon from "@hugeicons/core-free-icons/FileExportIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { toLocalDay } from "@/domain/time";
import { FailureState } from "@/features/failures/failure-state";
import { NoMachineState } from "@/features/machines/no-machine-state";
import { useFormat } from "@/i18n/use-format";
import { readEarliestDay } from "@/store/export-reads";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Screen } from "@/ui/screen";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { TwoPane } from "@/ui/two-pane";

import { ExportFilesCard } from "./export-files-card";
import { ExportForm, type ExportSelection } from "./export-form";
import { ExportHintsCard } from "./export-hints-card";
import { getCurrentDays, getPresetRange } from "./export-range";
import { useCsvExport } from "./use-csv-export";

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const hasMachines = useAppState((state) => state.machines.length > 0);
  const earliestDay = useQuery(readEarliestDay, null);
  if (hasMachines && earliestDay.status === "ready") {
    return <LoadedExportScreen earliestDay={earliestDay.value} />;
  }
  return (
    <Screen title={t("export.title")} subtitle={t("export.subtitle")} leading="back">
      {!hasMachines && (
        <NoMachineState title={t("export.empty.title")} message={t("export.empty.message")} />
      )}
      {hasMachines && earliestDay.status === "loading" && (
        <SkeletonGroup>
          <TwoPane start={<SkeletonCard rowCount={5} />} end={<SkeletonCard rowCount={5} />} />
        </SkeletonGroup>
      )}
      {hasMachines && earliestDay.status === "failed" && (
        <FailureState failure={earliestDay.failure} onRetry={earliestDay.retry} />
      )}
    </Screen>
  );
}

function LoadedExportScreen({ earliestDay }: { readonly earliestDay: string }): ReactElement {
  const { t } = useTranslation();
  const { language, formatDateRange } = useFormat();
  const { isPhone, hasTwoPanes } = useLayout();
  const machines = useAppState((state) => state.machines);
  const machineStateById = useAppState((state) => state.machineStateById);
  const nowMs = useNowMs();
  const { state, startExport, cancelExport, clearResult } = useCsvExport();
  const [selection, setSelection] = useState<ExportSelection>({
    machineId: null,
    period: "thisMonth",
  });

  const { machineId, period } = selection;
  const currentDays = getCurrentDays(machineStateById, machineId, toLocalDay(nowMs));
  const range =
    typeof period === "string" ? getPresetRange(period, currentDays, earliestDay) : period;
  const isReversed = range.lastDay < range.firstDay;
  // A phone has no room for both cards, and the outcome must not appear below the fold.
  const isFormHidden = isPhone && state.status !== "idle";
  const machineName = machines.find(({ id }) => id === machineId)?.name ?? t("common.allMachines");
  const subtitle = isFormHidden
    ? `${machineName} · ${formatDateRange(range.firstDay, range.lastDay)}`
    : t("export.subtitle");

  function changeSelection(nextSelection: ExportSelection): void {
    setSelection(nextSelection);
    clearResult();
  }

  const buttonProps = { size: "large", isExpanded: isPhone } as const;
  const isStartVisible = state.status !== "running" && !(isPhone && state.status === "finished");
  const actions = (
    <>
      {state.status === "running" && (
        <Button {...buttonProps} label={t("common.cancel")} onPress={cancelExport} />
      )}
      {isFormHidden && state.status !== "running" && (
        <Button {...buttonProps} label={t("export.changeSelection")} onPress={clearResult} />
      )}
      {isStartVisible && (
        <Button
          {...buttonProps}
          variant={state.status === "finished" ? "outline" : "filled"}
          icon={isFormHidden ? undefined : FileExportIcon}
          label={t(state.status === "failed" ? "common.retry" : "export.start")}
          isDisabled={isReversed}
          onPress={() => startExport({ ...range, machineId, language })}
        />
      )}
    </>
  );
  const startPane = (
    <>
      <ExportForm
        selection={selection}
        range={range}
        rangeError={isReversed ? t("failures.reversedRange") : undefined}
        isDisabled={state.status === "running"}
        onChange={changeSelection}
      />
      {hasTwoPanes && <ExportHintsCard />}
    </>
  );
  const filesCard = <ExportFilesCard state={state} />;

  return (
    <Screen title={t("export.title")} subtitle={subtitle} leading="back" actions={actions}>
      {isFormHidden ? filesCard : <TwoPane start={startPane} end={filesCard} />}
      {!hasTwoPanes && <ExportHintsCard />}
    </Screen>
  );
}
