import type { ReactElement } from "react";

import { sumRows } from "@/domain/evaluation";
import { getPreviousPeriod } from "@/domain/period";
import {
  compareShifts,
  type MachineLoss,
  type MachineResult,
  type PlantSums,
  sumMachineTotals,
  sumTargetPcs,
} from "@/domain/plant";
import {
  arrangeTiles,
  getGoodPiecesTile,
  getLostTimeTile,
  listOeeTiles,
} from "@/features/evaluation/evaluation-tiles";
import type { Selection } from "@/features/evaluation/selection";
import { TimeSplitCard } from "@/features/evaluation/time-split-card";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { useAppState } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { FigureTiles } from "@/ui/figure-tiles";
import { TwoPane } from "@/ui/two-pane";

import { DayReview } from "./day-review";
import { MachineComparison } from "./machine-comparison";
import { START_PANE_RATIO } from "./pane-ratio";
import { ShiftComparisonCard } from "./shift-comparison-card";
import { usePlantData } from "./use-plant-data";

interface PlantOverviewProps {
  readonly selection: Selection;
  readonly results: readonly MachineResult[];
  readonly sums: PlantSums;
  readonly machineLosses: readonly MachineLoss[];
}

export function PlantOverview({
  selection,
  results,
  sums,
  machineLosses,
}: PlantOverviewProps): ReactElement {
  const display = useDisplayContext();
  const layout = useLayout();
  const shifts = useAppState((state) => state.shifts);
  const { period, filter } = selection;
  const { totals, targetOeePct } = sums;

  // The comparison is optional, so the tiles neither wait for it nor fail with it.
  const previousQuery = usePlantData(getPreviousPeriod(period));
  const previousData = previousQuery.status === "ready" ? [...previousQuery.value.values()] : [];
  const previousTotals = sumMachineTotals(
    previousData.map(({ rows }) => sumRows(rows, { filter, shifts })),
  );
  const previous = { kind: period.kind, totals: previousTotals };
  const oeeTiles = listOeeTiles({ totals, targetOeePct, previous }, display);
  const [, ...factorTiles] = oeeTiles;
  const lostTimeTile = getLostTimeTile(totals, display);
  const targetPcs = sumTargetPcs(results);

  const isFiltered = filter.shiftName !== undefined;
  const shiftResults = isFiltered ? [] : compareShifts(results, shifts);
  return (
    <>
      <FigureTiles tiles={arrangeTiles(oeeTiles, lostTimeTile, layout)} />
      {period.kind === "day" && !isFiltered && (
        <DayReview selection={selection} machineLosses={machineLosses} />
      )}
      <MachineComparison selection={selection} results={results} />
      {layout.isPhone && (
        <FigureTiles
          tiles={[...factorTiles, getGoodPiecesTile(totals.goodPcs, targetPcs, display)]}
        />
      )}
      {shiftResults.length > 0 ? (
        <TwoPane
          startRatio={START_PANE_RATIO}
          start={<TimeSplitCard totals={totals} />}
          end={<ShiftComparisonCard selection={selection} shifts={shiftResults} />}
        />
      ) : (
        <TimeSplitCard totals={totals} />
      )}
    </>
  );
}
