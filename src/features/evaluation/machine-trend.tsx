import type { ReactElement } from "react";

import { type Evaluation, type EvaluationOptions, sumRows } from "@/domain/evaluation";
import type { Machine } from "@/domain/machine";
import { getPreviousPeriod } from "@/domain/period";
import { calculateReliability } from "@/domain/reliability";
import { getTargetPcs } from "@/domain/totals";
import { readPeriodData } from "@/store/evaluation-reads";
import { useAppState } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { FigureTiles } from "@/ui/figure-tiles";
import { TwoPane } from "@/ui/two-pane";

import { getGoodPiecesTile, listOeeTiles } from "./evaluation-tiles";
import { ReliabilityCard } from "./reliability-card";
import { TimeSplitCard } from "./time-split-card";
import { TrendCard } from "./trend-card";
import { useDisplayContext } from "./use-display-context";

const CHART_PANE_RATIO = 0.7;

interface MachineTrendProps {
  readonly machine: Machine;
  readonly evaluation: Evaluation;
  readonly options: EvaluationOptions;
}

export function MachineTrend({ machine, evaluation, options }: MachineTrendProps): ReactElement {
  const display = useDisplayContext();
  const reasons = useAppState((state) => state.lossReasons);
  const { period, totals } = evaluation;
  const { targetOeePct } = machine;
  // The comparison is optional, so the tiles neither wait for it nor fail with it.
  const previousQuery = useQuery(readPeriodData, {
    machineId: machine.id,
    period: getPreviousPeriod(period),
  });
  const previous =
    previousQuery.status === "ready"
      ? { kind: period.kind, totals: sumRows(previousQuery.value.rows, options) }
      : undefined;
  return (
    <>
      <FigureTiles
        tiles={[
          ...listOeeTiles({ totals, targetOeePct, previous }, display),
          getGoodPiecesTile(totals.goodPcs, getTargetPcs(totals, targetOeePct), display),
        ]}
      />
      <TwoPane
        startRatio={CHART_PANE_RATIO}
        start={<TrendCard machine={machine} evaluation={evaluation} />}
        end={
          <>
            <TimeSplitCard totals={totals} />
            <ReliabilityCard reliability={calculateReliability(totals, reasons)} />
          </>
        }
      />
    </>
  );
}
