import { buildPlantPareto, listMachineLosses } from "@/domain/plant";
import type { DisplayContext } from "@/features/evaluation/display-context";
import { listParetoEntries, type ParetoEntry } from "@/features/evaluation/pareto-entries";
import { formatPeriod } from "@/features/evaluation/period-labels";
import { hasFilter } from "@/features/evaluation/selection";
import { listPlantParetoEntries } from "@/features/plant/plant-pareto-entries";

import { renderPareto, renderTrend } from "./chart-sections";
import { renderMachineRanking, renderShiftComparison } from "./comparison-sections";
import { joinTexts } from "./elements";
import { renderKeyFigures, renderTimeSplit } from "./figure-sections";
import { getSubjectName, renderFooter, renderHeader, renderOmissions } from "./header-section";
import { renderActions, renderBreakdowns } from "./list-sections";
import { markup } from "./markup";
import { isPlantReport, type Report } from "./report";
import { renderStyles } from "./report-styles";

function listEntries(report: Report, display: DisplayContext): ParetoEntry[] {
  const { totals, results, state } = report;
  if (!isPlantReport(report)) return listParetoEntries(totals, state.lossReasons, display);
  return listPlantParetoEntries(buildPlantPareto(listMachineLosses(results, state.lossReasons)));
}

/** A self-contained A4 document. The plant's tables continue over as many pages as they need. */
export function renderReport(report: Report, display: DisplayContext): string {
  const { t, format, colors } = display;
  const entries = listEntries(report, display);
  const title = joinTexts([
    t("report.title"),
    getSubjectName(report, t),
    formatPeriod(report.period, format),
  ]);
  const omissions = renderOmissions(report, display);
  const hasNotices = omissions.length > 0 || hasFilter(report.filter);
  const isPlant = isPlantReport(report);
  return markup`<!DOCTYPE html>
    <html lang="${format.language}">
      <head><meta charset="utf-8"><title>${title}</title>${renderStyles(colors)}</head>
      <body>
        ${renderHeader(report, display)}
        ${omissions}
        ${renderKeyFigures(report, entries, display)}
        ${renderTrend(report, hasNotices, display)}
        ${renderPareto(report, entries, display)}
        <div class="columns">
          ${renderTimeSplit(report, display)}
          ${renderBreakdowns(report, display)}
        </div>
        ${isPlant && renderShiftComparison(report, display)}
        ${renderActions(report, display)}
        ${isPlant && renderMachineRanking(report, display)}
        ${renderFooter(report, display)}
      </body>
    </html>`.source;
}
