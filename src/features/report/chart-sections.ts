import type { Bucket } from "@/domain/evaluation";
import { listPlantBuckets } from "@/domain/plant-trend";
import { floorUnexplainedMin } from "@/domain/totals";
import type { DisplayContext } from "@/features/evaluation/display-context";
import {
  type ParetoEntry,
  sumEntryMinutes,
  summarizePareto,
} from "@/features/evaluation/pareto-entries";
import {
  buildParetoScene,
  limitEntries,
  OTHER_ENTRY_KEY,
} from "@/features/evaluation/pareto-scene";
import { buildTrendScene } from "@/features/evaluation/trend-scene";
import type { StatusColors } from "@/theme/colors";

import { joinTexts, renderCard, renderEmptyText, renderTable } from "./elements";
import { type Markup, markup } from "./markup";
import type { Report } from "./report";
import { renderScene } from "./scene-svg";

// Both scenes are printed at about three quarters of their size.
const TREND_SIZE = { width: 900, height: 290 };
/** Leaves room on the first page for a filter line and for notices. */
const COMPACT_TREND_SIZE = { width: 900, height: 212 };
/** Narrow enough for numbered bars, which the ranking beside them names in full. */
const PARETO_SIZE = { width: 420, height: 196 };

function renderSwatch(background: string, isOutlined = false): Markup {
  return markup`<i class="swatch ${isOutlined && "outlined"}" style="background:${background}"></i>`;
}

function getHatchGradient({ fill, background }: StatusColors): string {
  return `repeating-linear-gradient(135deg, ${fill} 0 1px, ${background} 1px 3px)`;
}

/** The labels give positions, so that they hold on a black-and-white print. */
function renderTrendLegend(buckets: readonly Bucket[], { t, colors }: DisplayContext): Markup {
  const states = new Set(buckets.map(({ state }) => state));
  const items: { label: string; background: string; isOutlined?: boolean }[] = [
    { label: t("report.legend.onTarget"), background: colors.success.fill },
    { label: t("report.legend.near"), background: colors.warning.fill },
    { label: t("report.legend.below"), background: colors.danger.fill, isOutlined: true },
    { label: t("common.goodPieces"), background: colors.info.fill },
    { label: t("report.legend.scrap"), background: colors.scrap },
  ];
  if (states.has("noShift") || states.has("plannedOff") || states.has("filteredOut")) {
    items.push({ label: t("common.noProduction"), background: colors.neutral.fill });
  }
  for (const state of ["due", "unreadable"] as const) {
    const background = getHatchGradient(state === "due" ? colors.warning : colors.danger);
    if (states.has(state)) items.push({ label: t(`evaluation.state.${state}`), background });
  }
  const entries = items.map(
    ({ label, background, isOutlined }) =>
      markup`<span>${renderSwatch(background, isOutlined)}${label}</span>`,
  );
  return markup`<p class="legend">${entries}</p>`;
}

export function renderTrend(report: Report, isCompact: boolean, display: DisplayContext): Markup {
  const { period, results, targetOeePct } = report;
  const buckets = listPlantBuckets(results);
  const title = display.t(`evaluation.trend.title.${period.kind}`);
  const size = isCompact ? COMPACT_TREND_SIZE : TREND_SIZE;
  const scene = buildTrendScene({ period, buckets }, targetOeePct, size, display);
  return renderCard(title, "", [
    renderScene(scene, size, title),
    renderTrendLegend(buckets, display),
  ]);
}

function renderRanking(entries: readonly ParetoEntry[], { t, format }: DisplayContext): Markup {
  const totalMin = sumEntryMinutes(entries);
  const columns = [
    { width: 10 },
    { title: t("common.lossReason") },
    { title: t("report.columns.lost"), width: 88, isNumeric: true },
    { title: t("report.columns.share"), width: 40, isNumeric: true },
  ];
  const rows = entries.map(({ key, name, color, minutes }, index) => [
    key !== OTHER_ENTRY_KEY && index + 1,
    [renderSwatch(color), name],
    format.formatDuration(minutes),
    format.formatPercent(minutes / totalMin, 0),
  ]);
  return renderTable(columns, rows);
}

export function renderPareto(
  { totals }: Report,
  entries: readonly ParetoEntry[],
  display: DisplayContext,
): Markup {
  const { t, format } = display;
  const title = t("evaluation.pareto.title");
  const unexplainedMin = floorUnexplainedMin(totals);
  const detail = joinTexts([
    entries.length > 0 && summarizePareto(entries, display),
    unexplainedMin > 0 &&
      t("evaluation.pareto.unexplained", {
        duration: format.formatDuration(unexplainedMin),
      }),
  ]);
  if (entries.length === 0) {
    return renderCard(title, detail, renderEmptyText(t("evaluation.pareto.emptyTitle")));
  }
  const scene = buildParetoScene(entries, PARETO_SIZE, display);
  const ranking = renderRanking(limitEntries(entries, scene.targets.length, display), display);
  const chart = renderScene(scene, PARETO_SIZE, title);
  return renderCard(title, detail, markup`<div class="halves">${chart}${ranking}</div>`);
}
