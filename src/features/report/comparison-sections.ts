import { calculateOee, getTargetGapPoints } from "@/domain/oee";
import { compareShifts, getLostMin, getMaxLostMin, rankByLostTime } from "@/domain/plant";
import type { Totals } from "@/domain/totals";
import type { DisplayContext } from "@/features/evaluation/display-context";
import { formatPeriod, formatShortDuration } from "@/features/evaluation/period-labels";
import { getOeeTone } from "@/features/oee/oee-display";
import { NO_VALUE } from "@/i18n/number-format";

import { renderBadge, renderBar, renderCard, renderTable, type TableColumn } from "./elements";
import { type Content, type Markup, markup } from "./markup";
import type { Report } from "./report";

interface ComparisonRow {
  readonly name: string;
  readonly totals: Totals;
  readonly targetOeePct: number;
}

function renderComparison(title: string, detail: string, table: Markup): Markup {
  return markup`<div class="comparison">${renderCard(title, detail, table)}</div>`;
}

function listColumns(nameTitle: string, { t }: DisplayContext): TableColumn[] {
  return [
    { title: nameTitle },
    { title: t("common.oee"), width: 50, isNumeric: true },
    { title: t("report.columns.target"), width: 46, isNumeric: true },
    { title: t("report.columns.gap"), width: 66, isNumeric: true },
    { title: t("common.short.availability"), width: 50, isNumeric: true },
    { title: t("common.short.performance"), width: 50, isNumeric: true },
    { title: t("common.short.quality"), width: 50, isNumeric: true },
    { title: t("report.columns.lost"), width: 66, isNumeric: true },
    { width: 64 },
  ];
}

function listCells(
  { name, totals, targetOeePct }: ComparisonRow,
  maxLostMin: number,
  { format, colors }: DisplayContext,
): Content[] {
  const { oee, availability, performance, quality } = calculateOee(totals);
  const lostMin = getLostMin(totals);
  const gap = oee === null ? null : getTargetGapPoints(oee, targetOeePct) / 100;
  return [
    markup`<p class="wrapping">${name}</p>`,
    markup`<span class="medium">${format.formatPercent(oee)}</span>`,
    format.formatTargetPct(targetOeePct),
    renderBadge({ label: format.formatSignedPoints(gap), tone: getOeeTone(oee, targetOeePct) }),
    format.formatPercent(availability),
    format.formatPercent(performance),
    format.formatPercent(quality),
    oee === null ? NO_VALUE : formatShortDuration(lostMin, format),
    renderBar([{ ratio: lostMin / maxLostMin, color: colors.textSecondary }]),
  ];
}

export function renderMachineRanking({ period, results }: Report, display: DisplayContext): Markup {
  const { t, format } = display;
  const maxLostMin = getMaxLostMin(results);
  const columns = [
    ...listColumns(t("common.machine"), display),
    { title: t("common.captured"), width: 88, isNumeric: true },
  ];
  const rows = rankByLostTime(results).map(({ machine, totals, dueCount }) => [
    ...listCells(
      { name: machine.name, totals, targetOeePct: machine.targetOeePct },
      maxLostMin,
      display,
    ),
    [totals.capturedCount, totals.capturedCount + dueCount].map(format.formatInteger).join(" / "),
  ]);
  // The table often starts a page, so it repeats the period.
  return renderComparison(
    t("plant.ranking"),
    formatPeriod(period, format),
    renderTable(columns, rows),
  );
}

/** Empty with a shift filter or a single shift, which leave nothing to compare. */
export function renderShiftComparison(report: Report, display: DisplayContext): Content {
  if (report.filter.shiftName !== undefined) return undefined;
  const { t } = display;
  const shifts = compareShifts(report.results, report.state.shifts);
  if (shifts.length < 2) return undefined;
  const maxLostMin = getMaxLostMin(shifts);
  const columns = [
    ...listColumns(t("common.shift"), display),
    { title: t("common.plannedTime"), width: 88, isNumeric: true },
  ];
  const rows = shifts.map((shift) => [
    ...listCells({ ...shift, name: shift.shiftName }, maxLostMin, display),
    formatShortDuration(shift.totals.plannedMin, display.format),
  ]);
  return renderComparison(t("plant.shifts"), "", renderTable(columns, rows));
}
