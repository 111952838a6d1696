import { type Action, compareActions, isBeingMeasured } from "@/domain/action";
import { getElapsedMin } from "@/domain/breakdown-split";
import { calculateReliability } from "@/domain/reliability";
import { toLocalDay } from "@/domain/time";
import { describeActionEffect } from "@/features/actions/action-effect";
import { listActionCounts } from "@/features/actions/action-filter";
import { getStatusDisplay } from "@/features/actions/action-status";
import type { DisplayContext } from "@/features/evaluation/display-context";

import {
  joinTexts,
  renderBadge,
  renderCard,
  renderEmptyText,
  renderTable,
  renderTwoLines,
} from "./elements";
import type { Content, Markup } from "./markup";
import { getMachineName, getReasonName, isPlantReport, type Report } from "./report";

/** A machine's report has one page. The plant's list continues on further pages. */
const MAX_MACHINE_ACTION_COUNT = 4;
const MAX_PLANT_ACTION_COUNT = 30;

/** MTTR and MTBF are defined per machine, so the plant has only the count. */
function describeReliability(report: Report, { t, format }: DisplayContext): string {
  const reliability = calculateReliability(report.totals, report.state.lossReasons);
  const { breakdownCount, mttrMin, mtbfMin } = reliability;
  const countText = t("common.breakdownCount", { count: breakdownCount });
  if (isPlantReport(report)) return countText;
  return joinTexts([
    countText,
    mttrMin !== null && `${t("evaluation.reliability.mttr")} ${format.formatDuration(mttrMin)}`,
    mtbfMin !== null && `${t("evaluation.reliability.mtbf")} ${format.formatDuration(mtbfMin)}`,
  ]);
}

export function renderBreakdowns(report: Report, display: DisplayContext): Markup {
  const { t, format } = display;
  const title = t("report.breakdowns.title");
  if (report.breakdowns.length === 0) {
    return renderCard(title, "", renderEmptyText(t("report.breakdowns.empty")));
  }
  const rows = report.breakdowns.map((breakdown) => {
    const { machineId, reasonId, start, durationMin, comment } = breakdown;
    const name = joinTexts([
      durationMin === null && t("report.breakdowns.ongoing"),
      isPlantReport(report) && getMachineName(report, machineId),
      getReasonName(report, reasonId),
    ]);
    const duration = format.formatDuration(getElapsedMin(breakdown, report.state.nowMs));
    return [renderTwoLines(name, comment), renderTwoLines(duration, format.formatDayTime(start))];
  });
  const table = renderTable([{}, { width: 100, isNumeric: true }], rows);
  return renderCard(title, describeReliability(report, display), table);
}

/** Finished measurements come first, then the order of the action list. */
function sortActions(actions: readonly Action[]): Action[] {
  const getRank = ({ resultTotals }: Action): number => (resultTotals === undefined ? 1 : 0);
  return [...actions].sort(
    (first, second) => getRank(first) - getRank(second) || compareActions(first, second),
  );
}

function listActionCells(action: Action, report: Report, display: DisplayContext): Content[] {
  const { t, format } = display;
  const { nowMs } = report.state;
  const detail = joinTexts([
    isPlantReport(report) && getMachineName(report, action.machineId),
    getReasonName(report, action.reasonId),
    action.owner,
  ]);
  const outcome =
    describeActionEffect(action, nowMs, display) ??
    joinTexts([
      t("actions.row.due", { date: format.formatDate(action.dueDate) }),
      format.formatPercent(action.progressPct / 100, 0),
    ]);
  // The outcome already names the day of a running measurement.
  const status = isBeingMeasured(action)
    ? { label: t("actions.status.done") }
    : getStatusDisplay(action, nowMs, t);
  return [renderTwoLines(action.title, detail), outcome, renderBadge(status)];
}

export function renderActions(report: Report, display: DisplayContext): Markup {
  const { t } = display;
  const { actions, state } = report;
  const title = t("report.actions.title");
  if (actions.length === 0)
    return renderCard(title, "", renderEmptyText(t("report.actions.empty")));
  const maxCount = isPlantReport(report) ? MAX_PLANT_ACTION_COUNT : MAX_MACHINE_ACTION_COUNT;
  const detail = joinTexts([
    ...listActionCounts(actions, toLocalDay(state.nowMs), t),
    actions.length > maxCount &&
      t("report.actions.shownCount", { shownCount: maxCount, totalCount: actions.length }),
  ]);
  const rows = sortActions(actions)
    .slice(0, maxCount)
    .map((action) => listActionCells(action, report, display));
  const columns = [{}, { width: 252 }, { width: 136, isNumeric: true }];
  return renderCard(title, detail, renderTable(columns, rows));
}
