import { type ReactElement, useState } from "react";

import type { Evaluation } from "@/domain/evaluation";
import { floorUnexplainedMin } from "@/domain/totals";
import { useAppState } from "@/store/store-hooks";

import { listParetoEntries, sumEntryMinutes } from "./pareto-entries";
import { ParetoView } from "./pareto-view";
import { ReasonSheet } from "./reason-sheet";
import { useDisplayContext } from "./use-display-context";

interface MachineParetoProps {
  readonly machineId: string;
  readonly evaluation: Evaluation;
}

export function MachinePareto({ machineId, evaluation }: MachineParetoProps): ReactElement {
  const display = useDisplayContext();
  const reasons = useAppState((state) => state.lossReasons);
  const [selectedKey, setSelectedKey] = useState<string>();
  const entries = listParetoEntries(evaluation.totals, reasons, display);
  const selectedEntry = entries.find(({ key }) => key === selectedKey);
  return (
    <>
      <ParetoView
        entries={entries}
        unexplainedMin={floorUnexplainedMin(evaluation.totals)}
        hint={display.t("evaluation.pareto.hint")}
        onSelect={setSelectedKey}
      />
      {selectedEntry && (
        <ReasonSheet
          machineId={machineId}
          evaluation={evaluation}
          entry={selectedEntry}
          totalMin={sumEntryMinutes(entries)}
          onClose={() => setSelectedKey(undefined)}
        />
      )}
    </>
  );
}
