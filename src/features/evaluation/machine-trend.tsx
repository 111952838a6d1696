import type { ReactElement } from "react";

import { type Evaluation, type EvaluationOptions, sumRows } from "@/domain/evaluation";
import type { Machine } from "@/domain/machine";
import { getPreviousPeriod } from "@/domain/period";
import { calculateReliability } from "@/domain/reliability";
import { getTargetPcs } from "@/domain/totals";
import { readPeriodData } from "@/store/evaluation-reads";
import { useAppState } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { FigureTiles } from "@/ui/figure-tiles";
import { TwoPane } from "@/ui/two-pane";

import { arrangeTiles, getGoodPiecesTile, getLostTimeTile, listOeeTiles } from "./evaluation-tiles";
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
  const layout = useLayout();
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
  const oeeTiles = listOeeTiles({ totals, targetOeePct, previous }, display);
  const [, ...factorTiles] = oeeTiles;
  const piecesTile = getGoodPiecesTile(totals.goodPcs, getTargetPcs(totals, targetOeePct), display);
  return (
    <>
      <FigureTiles tiles={arrangeTiles(oeeTiles, piecesTile, layout)} />
      <TwoPane
        startRatio={CHART_PANE_RATIO}
        start={<TrendCard machine={machine} evaluation={evaluation} />}
        end={
          <>
            {layout.isPhone && (
              <FigureTiles tiles={[...factorTiles, getLostTimeTile(totals, display)]} />
            )}
            <TimeSplitCard totals={totals} />
            <ReliabilityCard reliability={calculateReliability(totals, reasons)} />
          </>
        }
      />
    </>
  );
}
