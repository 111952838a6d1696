import { calculateOee } from "@/domain/oee";
import { sumTargetPcs } from "@/domain/plant";
import type { DisplayContext } from "@/features/evaluation/display-context";
import { getGoodPiecesTile, listOeeTiles } from "@/features/evaluation/evaluation-tiles";
import { type ParetoEntry, sumEntryMinutes } from "@/features/evaluation/pareto-entries";
import { listTimeSplitSteps } from "@/features/evaluation/time-split-steps";
import { getTargetBadge } from "@/features/oee/oee-display";
import type { FigureTile } from "@/ui/figure-tiles";

import { renderBadge, renderBar, renderCard } from "./elements";
import { type Markup, markup } from "./markup";
import type { Report } from "./report";

function renderTile({ label, value, badge, caption }: FigureTile): Markup {
  return markup`<div class="tile">
    <div class="row"><p class="secondary truncated">${label}</p>${renderBadge(badge)}</div>
    <p class="figure">${value}</p>
    <p class="detail">${caption}</p>
  </div>`;
}

function describeLargestLoss(
  entries: readonly ParetoEntry[],
  { t, format }: DisplayContext,
): string | undefined {
  const [largest] = entries;
  if (largest === undefined) return undefined;
  return t("report.largestLoss", {
    name: largest.name,
    duration: format.formatDuration(largest.minutes),
    share: format.formatPercent(largest.minutes / sumEntryMinutes(entries), 0),
  });
}

/** The result in two lines, above the tiles of the evaluation screen. */
export function renderKeyFigures(
  { period, totals, previousTotals, targetOeePct, results }: Report,
  entries: readonly ParetoEntry[],
  display: DisplayContext,
): Markup {
  const { t, format } = display;
  const { oee } = calculateOee(totals);
  const previous = { kind: period.kind, totals: previousTotals };
  const tiles = [
    ...listOeeTiles({ totals, targetOeePct, previous }, display),
    getGoodPiecesTile(totals.goodPcs, sumTargetPcs(results), display),
  ];
  const resultText = t("report.result", {
    oee: format.formatPercent(oee),
    target: format.formatTargetPct(targetOeePct),
  });
  return markup`<section class="card">
    <div class="result">
      <div class="row">
        <p class="medium">${resultText}</p>
        ${renderBadge(getTargetBadge(oee, targetOeePct, format))}
      </div>
      <p class="secondary">${describeLargestLoss(entries, display)}</p>
    </div>
    <div class="tiles">${tiles.map(renderTile)}</div>
  </section>`;
}

export function renderTimeSplit({ totals }: Report, display: DisplayContext): Markup {
  const steps = listTimeSplitSteps(totals, display).map(
    (step) => markup`<div class="step">
      <div class="row">
        <p class="${step.isLoss ? "secondary" : ""}">${step.label}</p>
        <p class="medium numeric">${step.signedDuration}</p>
      </div>
      ${renderBar([step], step.offsetRatio)}
    </div>`,
  );
  return renderCard(display.t("evaluation.timeSplit"), "", steps);
}
