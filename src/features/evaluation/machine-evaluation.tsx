import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import {
  type Evaluation,
  type EvaluationOptions,
  evaluatePeriod,
  listShiftNames,
} from "@/domain/evaluation";
import type { Machine } from "@/domain/machine";
import { toLocalDay } from "@/domain/time";
import { FailureState } from "@/features/failures/failure-state";
import type { RawParams } from "@/features/shell/route-params";
import { readPeriodData } from "@/store/evaluation-reads";
import { useQuery } from "@/store/use-query";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import { EvaluationFrame } from "./evaluation-frame";
import { getEvaluationOptions } from "./evaluation-options";
import { EmptyPeriod, EvaluationSkeleton } from "./evaluation-states";
import { FilterButtons } from "./filter-buttons";
import { MachinePareto } from "./machine-pareto";
import { MachineTrend } from "./machine-trend";
import { formatDayList } from "./period-labels";
import { type EvaluationView, parseSelection } from "./selection";
import { useDisplayContext } from "./use-display-context";
import { useEvaluationState } from "./use-evaluation-state";

interface MachineEvaluationProps {
  readonly machine: Machine;
  readonly params: RawParams;
  readonly machineSelect?: ReactNode;
}

export function MachineEvaluation({
  machine,
  params,
  machineSelect,
}: MachineEvaluationProps): ReactElement {
  const { t, format } = useDisplayContext();
  const state = useEvaluationState();
  const machineState = state.machineStateById[machine.id];
  const today = machineState?.productionDay ?? toLocalDay(state.nowMs);
  const products = machineState?.products ?? [];
  const selection = parseSelection(
    params,
    today,
    products.map(({ id }) => id),
  );
  const options = getEvaluationOptions(state, machine.id, selection.filter);
  const query = useQuery(readPeriodData, { machineId: machine.id, period: selection.period });
  const data = query.status === "ready" ? query.value : undefined;
  const evaluation = data && evaluatePeriod(data, options);
  const unreadableDays = data?.unreadableDays ?? [];
  const stoppedDay = machineState?.ongoingBreakdown?.productionDay;
  const isStoppedInPeriod = stoppedDay !== undefined && stoppedDay <= selection.period.lastDay;

  return (
    <EvaluationFrame
      machineId={machine.id}
      selection={selection}
      today={today}
      trendLabel={t("evaluation.view.trend")}
      sums={evaluation}
      machineSelect={machineSelect}
      machineName={machine.name}
      filters={
        <FilterButtons
          filter={selection.filter}
          shiftNames={listShiftNames(options.shifts, data?.rows ?? [])}
          products={products}
        />
      }
    >
      {query.status === "loading" && <EvaluationSkeleton />}
      {query.status === "failed" && <FailureState failure={query.failure} onRetry={query.retry} />}
      {unreadableDays.length > 0 && (
        <Notice
          tone="warning"
          message={t("evaluation.unreadableDays", {
            count: unreadableDays.length,
            days: formatDayList(unreadableDays, format),
          })}
        />
      )}
      {evaluation && selection.view === "pareto" && isStoppedInPeriod && (
        <Notice message={t("evaluation.pareto.ongoing")} />
      )}
      {evaluation && (
        <Figures
          machine={machine}
          view={selection.view}
          evaluation={evaluation}
          options={options}
        />
      )}
    </EvaluationFrame>
  );
}

interface FiguresProps {
  readonly machine: Machine;
  readonly view: EvaluationView;
  readonly evaluation: Evaluation;
  readonly options: EvaluationOptions;
}

function Figures({ machine, view, evaluation, options }: FiguresProps): ReactElement {
  const { t } = useDisplayContext();
  const { capturedCount, lossMinByReasonId } = evaluation.totals;
  // Breakdown minutes are in the Pareto before their intervals are captured.
  const hasLosses = Object.keys(lossMinByReasonId).length > 0;
  if (view === "pareto" && (capturedCount > 0 || hasLosses)) {
    return <MachinePareto machineId={machine.id} evaluation={evaluation} />;
  }
  if (capturedCount > 0) {
    return <MachineTrend machine={machine} evaluation={evaluation} options={options} />;
  }
  return (
    <EmptyPeriod filter={options.filter}>
      <Button
        label={t("evaluation.empty.openMachine")}
        onPress={() =>
          router.push({ pathname: "/machines/[machineId]", params: { machineId: machine.id } })
        }
      />
    </EmptyPeriod>
  );
}
