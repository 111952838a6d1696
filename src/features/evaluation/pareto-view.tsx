import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import { type ReactElement, useState } from "react";

import { Card } from "@/ui/card";
import { Chart } from "@/ui/charts/chart";
import { EmptyState } from "@/ui/empty-state";
import { OptionSheet } from "@/ui/option-sheet";
import { Text } from "@/ui/text";
import { TwoPane } from "@/ui/two-pane";

import { type ParetoEntry, summarizePareto } from "./pareto-entries";
import { ParetoRanking } from "./pareto-ranking";
import { buildParetoScene, OTHER_ENTRY_KEY } from "./pareto-scene";
import { useDisplayContext } from "./use-display-context";

const MIN_CHART_HEIGHT = 300;
const CHART_PANE_RATIO = 0.66;

interface ParetoViewProps {
  readonly entries: readonly ParetoEntry[];
  readonly unexplainedMin: number;
  /** Says what a tap on a bar does. */
  readonly hint: string;
  readonly onSelect: (key: string) => void;
}

export function ParetoView({
  entries,
  unexplainedMin,
  hint,
  onSelect,
}: ParetoViewProps): ReactElement {
  const display = useDisplayContext();
  const { t, format } = display;
  const [isListOpen, setIsListOpen] = useState(false);

  if (entries.length === 0) {
    const duration = format.formatDuration(unexplainedMin);
    const hasUnexplainedLoss = unexplainedMin > 0;
    const unexplained = hasUnexplainedLoss
      ? `${t("evaluation.pareto.unexplained", { duration })}. `
      : "";
    return (
      <EmptyState
        icon={ChartColumnIcon}
        title={t("evaluation.pareto.emptyTitle")}
        message={unexplained + t("evaluation.pareto.emptyMessage")}
      />
    );
  }

  const title = t("evaluation.pareto.title");
  const chartCard = (
    <Card title={title} subtitle={summarizePareto(entries, display)} style={{ flexGrow: 1 }}>
      <Chart
        label={title}
        minHeight={MIN_CHART_HEIGHT}
        buildScene={(size) => buildParetoScene(entries, size, display)}
        onTargetPress={(key) => (key === OTHER_ENTRY_KEY ? setIsListOpen(true) : onSelect(key))}
      />
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    </Card>
  );
  return (
    <>
      <TwoPane
        startRatio={CHART_PANE_RATIO}
        start={chartCard}
        end={
          <ParetoRanking entries={entries} unexplainedMin={unexplainedMin} onSelect={onSelect} />
        }
      />
      <OptionSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t("evaluation.pareto.ranking")}
        options={entries.map(({ key, name, color, minutes }) => ({
          value: key,
          label: name,
          description: format.formatMinutes(minutes),
          dotColor: color,
        }))}
        onSelect={onSelect}
      />
    </>
  );
}
