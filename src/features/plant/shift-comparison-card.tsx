import { type ReactElement, useState } from "react";

import type { OeeTotals } from "@/domain/oee";
import type { ShiftResult } from "@/domain/plant";
import { formatPeriod } from "@/features/evaluation/period-labels";
import type { Selection } from "@/features/evaluation/selection";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { getTimeSplitSegments } from "@/features/oee/oee-display";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Sheet } from "@/ui/sheet";
import { SplitBar } from "@/ui/split-bar";

import { ComparisonRow } from "./comparison-row";
import { openMachine } from "./open-machine";

interface ShiftComparisonCardProps {
  readonly selection: Selection;
  readonly shifts: readonly ShiftResult[];
}

/** A tap on a shift lists the machines behind it. */
export function ShiftComparisonCard({ selection, shifts }: ShiftComparisonCardProps): ReactElement {
  const { t, format } = useDisplayContext();
  const [selectedName, setSelectedName] = useState<string>();
  const selectedShift = shifts.find(({ shiftName }) => shiftName === selectedName);

  function selectMachine(machineId: string): void {
    setSelectedName(undefined);
    openMachine(machineId, { ...selection, filter: { shiftName: selectedName } });
  }

  return (
    <Card title={t("plant.shifts")} isFlush style={{ flexGrow: 1 }}>
      {shifts.map(({ shiftName, totals, targetOeePct }, index) => (
        <ComparisonRow
          key={shiftName}
          name={shiftName}
          totals={totals}
          targetOeePct={targetOeePct}
          hasDivider={index > 0}
          onPress={() => setSelectedName(shiftName)}
        >
          <TimeSplitBar totals={totals} />
        </ComparisonRow>
      ))}
      {selectedShift && (
        <Sheet
          isOpen
          isFlush
          onClose={() => setSelectedName(undefined)}
          title={selectedShift.shiftName}
          subtitle={formatPeriod(selection.period, format)}
        >
          {selectedShift.machineTotals.map(({ machine, totals }, index) => (
            <ComparisonRow
              key={machine.id}
              name={machine.name}
              totals={totals}
              targetOeePct={machine.targetOeePct}
              hasDivider={index > 0}
              onPress={() => selectMachine(machine.id)}
            >
              <TimeSplitBar totals={totals} />
            </ComparisonRow>
          ))}
        </Sheet>
      )}
    </Card>
  );
}

function TimeSplitBar({ totals }: { readonly totals: OeeTotals }): ReactElement {
  const { t, colors } = useDisplayContext();
  return <SplitBar segments={getTimeSplitSegments(totals, colors, t)} height={spacing.lg} />;
}
