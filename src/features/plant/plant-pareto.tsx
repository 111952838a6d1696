import { type ReactElement, useState } from "react";

import { buildPlantPareto, type MachineLoss } from "@/domain/plant";
import { ParetoView } from "@/features/evaluation/pareto-view";
import { formatPeriod } from "@/features/evaluation/period-labels";
import type { Selection } from "@/features/evaluation/selection";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { Sheet } from "@/ui/sheet";

import { MachineLossRow } from "./machine-loss-row";
import { openMachine } from "./open-machine";
import { listPlantParetoEntries } from "./plant-pareto-entries";

interface PlantParetoProps {
  readonly selection: Selection;
  readonly machineLosses: readonly MachineLoss[];
  readonly unexplainedMin: number;
}

export function PlantPareto({
  selection,
  machineLosses,
  unexplainedMin,
}: PlantParetoProps): ReactElement {
  const { t, format } = useDisplayContext();
  const [selectedKey, setSelectedKey] = useState<string>();
  const losses = buildPlantPareto(machineLosses);
  const entries = listPlantParetoEntries(losses);
  const selectedEntry = entries.find(({ key }) => key === selectedKey);
  const selectedLosses = losses.find(({ key }) => key === selectedKey)?.machineLosses ?? [];

  function selectMachine(machineId: string): void {
    setSelectedKey(undefined);
    openMachine(machineId, selection);
  }

  return (
    <>
      <ParetoView
        entries={entries}
        unexplainedMin={unexplainedMin}
        hint={t("plant.paretoHint")}
        onSelect={setSelectedKey}
      />
      {selectedEntry && (
        <Sheet
          isOpen
          isFlush
          onClose={() => setSelectedKey(undefined)}
          title={selectedEntry.name}
          subtitle={`${format.formatDuration(selectedEntry.minutes)} · ${formatPeriod(selection.period, format)}`}
        >
          {selectedLosses.map((loss, index) => (
            <MachineLossRow
              key={loss.reason.id}
              loss={loss}
              isReasonHidden
              hasDivider={index > 0}
              onPress={() => selectMachine(loss.machine.id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
