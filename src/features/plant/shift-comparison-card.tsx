import type { ReactElement } from "react";

import type { ShiftResult } from "@/domain/plant";
import { updateSelection } from "@/features/evaluation/update-selection";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { getTimeSplitSegments } from "@/features/oee/oee-display";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { SplitBar } from "@/ui/split-bar";

import { ComparisonRow } from "./comparison-row";

/** A tap on a shift filters the evaluation, which then ranks the machines of that shift. */
export function ShiftComparisonCard({
  shifts,
}: {
  readonly shifts: readonly ShiftResult[];
}): ReactElement {
  const { t, colors } = useDisplayContext();
  return (
    <Card title={t("plant.shifts")} isFlush style={{ flexGrow: 1 }}>
      {shifts.map(({ shiftName, totals, targetOeePct }, index) => (
        <ComparisonRow
          key={shiftName}
          name={shiftName}
          totals={totals}
          targetOeePct={targetOeePct}
          hasDivider={index > 0}
          onPress={() => updateSelection({ shiftName })}
        >
          <SplitBar segments={getTimeSplitSegments(totals, colors, t)} height={spacing.lg} />
        </ComparisonRow>
      ))}
    </Card>
  );
}
