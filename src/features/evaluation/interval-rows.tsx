import type { ReactElement } from "react";

import { getIntervalPhase, type Interval } from "@/domain/day-record";
import { toTimeRange } from "@/domain/time-range";
import { useNowMs } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

import { formatClockRange } from "./period-labels";
import { useDisplayContext } from "./use-display-context";

const PHASE_TEXT_KEYS = {
  upcoming: "common.open",
  running: "common.open",
  due: "common.due",
  captured: "common.captured",
  plannedOff: "common.noProductionPlanned",
} as const;

interface IntervalRowsProps {
  readonly intervals: readonly Interval[];
  readonly onPress: (interval: Interval) => void;
}

export function IntervalRows({ intervals, onPress }: IntervalRowsProps): ReactElement {
  const { t, format } = useDisplayContext();
  const nowMs = useNowMs();
  return (
    <Card isFlush>
      {intervals.map((interval, index) => {
        const phase = getIntervalPhase(interval, nowMs);
        const pieces = format.formatInteger(interval.goodPcs);
        return (
          <ListRow
            key={interval.id}
            title={formatClockRange(toTimeRange(interval), format)}
            subtitle={[t(PHASE_TEXT_KEYS[phase]), interval.note].filter(Boolean).join(" · ")}
            value={phase === "captured" ? t("evaluation.goodCount", { pieces }) : undefined}
            hasDivider={index > 0}
            onPress={phase === "upcoming" ? undefined : () => onPress(interval)}
          />
        );
      })}
    </Card>
  );
}
