import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { listShiftNames } from "@/domain/evaluation";
import { listMachineLosses, type MachineResult, type PlantSums, sumPlant } from "@/domain/plant";
import { floorUnexplainedMin } from "@/domain/totals";
import { EvaluationFrame } from "@/features/evaluation/evaluation-frame";
import { EmptyPeriod, EvaluationSkeleton } from "@/features/evaluation/evaluation-states";
import { FilterButtons } from "@/features/evaluation/filter-buttons";
import { parseSelection, type Selection } from "@/features/evaluation/selection";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { useEvaluationState } from "@/features/evaluation/use-evaluation-state";
import { FailureState } from "@/features/failures/failure-state";
import type { RawParams } from "@/features/shell/route-params";
import { useAppState } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import { DayReview } from "./day-review";
import { LastDayButton } from "./last-day-button";
import { PlantOverview } from "./plant-overview";
import { PlantPareto } from "./plant-pareto";
import { PlantProgress } from "./plant-progress";
import { evaluateMachines, getPlantDay } from "./plant-results";
import { listUnreadableMachines } from "./unreadable-machines";
import { usePlantData } from "./use-plant-data";

interface PlantEvaluationProps {
  readonly params: RawParams;
  readonly machineSelect: ReactNode;
}

export function PlantEvaluation({ params, machineSelect }: PlantEvaluationProps): ReactElement {
  const { t, format } = useDisplayContext();
  const state = useEvaluationState();
  const machines = useAppState((appState) => appState.machines);
  const today = getPlantDay(machines, state);
  const selection = parseSelection(params, today, []);
  const query = usePlantData(selection.period);
  const results =
    query.status === "ready"
      ? evaluateMachines(machines, query.value, state, selection.filter)
      : [];
  const sums = query.status === "ready" ? sumPlant(results) : undefined;
  const shiftNames = listShiftNames(
    state.shifts,
    results.flatMap(({ rows }) => rows),
  );
  const omittedNames = listUnreadableMachines(results, format);

  return (
    <EvaluationFrame
      machineId={null}
      selection={selection}
      today={today}
      trendLabel={t("evaluation.view.overview")}
      sums={sums}
      machineSelect={machineSelect}
      filters={
        <>
          <LastDayButton />
          <FilterButtons filter={selection.filter} shiftNames={shiftNames} />
        </>
      }
    >
      {query.status === "loading" && (
        <>
          <PlantProgress machineCount={machines.length} ratio={query.ratio} />
          <EvaluationSkeleton />
        </>
      )}
      {query.status === "failed" && <FailureState failure={query.failure} onRetry={query.retry} />}
      {omittedNames.length > 0 && (
        <Notice tone="warning" message={t("plant.leftOut", { names: omittedNames.join("; ") })} />
      )}
      {sums && <Figures selection={selection} results={results} sums={sums} />}
    </EvaluationFrame>
  );
}

interface FiguresProps {
  readonly selection: Selection;
  readonly results: readonly MachineResult[];
  readonly sums: PlantSums;
}

function Figures({ selection, results, sums }: FiguresProps): ReactElement {
  const { t } = useDisplayContext();
  const reasons = useAppState((state) => state.lossReasons);
  const machineLosses = listMachineLosses(results, reasons);
  const { capturedCount } = sums.totals;
  const { view, period, filter } = selection;
  if (view === "pareto" && (capturedCount > 0 || machineLosses.length > 0)) {
    return (
      <PlantPareto
        selection={selection}
        machineLosses={machineLosses}
        unexplainedMin={floorUnexplainedMin(sums.totals)}
      />
    );
  }
  if (capturedCount > 0) {
    return (
      <PlantOverview
        selection={selection}
        results={results}
        sums={sums}
        machineLosses={machineLosses}
      />
    );
  }
  // A day that nobody has captured can still have breakdowns and overdue actions to discuss.
  const hasReview = period.kind === "day" && filter.shiftName === undefined && sums.dueCount > 0;
  return (
    <>
      <EmptyPeriod filter={filter}>
        <Button label={t("plant.openMachines")} onPress={() => router.navigate("/")} />
      </EmptyPeriod>
      {hasReview && <DayReview selection={selection} machineLosses={machineLosses} />}
    </>
  );
}
