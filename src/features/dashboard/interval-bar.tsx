import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { toTimeRange } from "@/domain/time-range";
import { TimeSplitBar } from "@/features/capture/time-split-bar";
import { useTheme } from "@/theme/theme-provider";
import { radii } from "@/theme/tokens";
import { Hatch } from "@/ui/hatch";
import { Meter } from "@/ui/meter";

import type { IntervalSummary } from "./shift-summary";

/** The alpha channel of the elapsed part, in hexadecimal. */
const ELAPSED_ALPHA = "4D";

interface IntervalBarProps {
  readonly row: IntervalSummary;
  readonly nowMs: number;
  readonly height: number;
}

/** An uncaptured interval shows its breakdown minutes as a solid part at the end. */
export function IntervalBar({ row, nowMs, height }: IntervalBarProps): ReactElement {
  const { interval, phase, totals } = row;
  const { colors } = useTheme();
  if (phase === "captured") return <TimeSplitBar totals={totals} height={height} />;
  if (phase === "plannedOff") return <Hatch tone="neutral" style={{ height }} />;

  const { startMs, endMs } = toTimeRange(interval);
  const elapsedRatio = Math.min(1, Math.max(0, (nowMs - startMs) / (endMs - startMs)));
  const stoppedMin = Object.values(totals.lossMinByReasonId).reduce((sum, min) => sum + min, 0);
  const stoppedRatio = Math.min(1, stoppedMin / interval.plannedMin);
  return (
    <View style={styles.bar}>
      {phase === "due" ? (
        <Hatch style={{ height }} />
      ) : (
        <Meter ratio={elapsedRatio} color={`${colors.info.fill}${ELAPSED_ALPHA}`} height={height} />
      )}
      <View style={StyleSheet.absoluteFill}>
        <Meter
          ratio={stoppedRatio}
          offsetRatio={elapsedRatio - stoppedRatio}
          color={colors.danger.fill}
          height={height}
          hasTrack={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radii.bar, overflow: "hidden" } });
