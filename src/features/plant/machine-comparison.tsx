import { type ReactElement, useState } from "react";

import { type MachineResult, rankByLostTime } from "@/domain/plant";
import type { Selection } from "@/features/evaluation/selection";
import { TwoPane } from "@/ui/two-pane";

import { MachineGridCard } from "./machine-grid-card";
import { MachineRankingCard } from "./machine-ranking-card";
import { openMachine } from "./open-machine";
import { START_PANE_RATIO } from "./pane-ratio";
import { ShowAllButton } from "./show-all-button";

const COLLAPSED_MACHINE_COUNT = 8;

interface MachineComparisonProps {
  readonly selection: Selection;
  readonly results: readonly MachineResult[];
}

/** The ranking and the grid list the same machines in the same order, and expand together. */
export function MachineComparison({ selection, results }: MachineComparisonProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const ranking = rankByLostTime(results);
  const visibleResults = isExpanded ? ranking : ranking.slice(0, COLLAPSED_MACHINE_COUNT);
  const footer = results.length > COLLAPSED_MACHINE_COUNT && (
    <ShowAllButton count={results.length} isExpanded={isExpanded} onChange={setIsExpanded} />
  );
  return (
    <TwoPane
      startRatio={START_PANE_RATIO}
      start={
        <MachineRankingCard
          results={visibleResults}
          footer={footer}
          onSelect={(machineId) => openMachine(machineId, selection)}
        />
      }
      end={
        <MachineGridCard
          period={selection.period}
          results={visibleResults}
          footer={footer}
          onSelect={(machineId, period) =>
            openMachine(machineId, { ...selection, period, day: period.firstDay })
          }
        />
      }
    />
  );
}
