import type { TFunction } from "i18next";

import type { DisplayContext } from "@/features/evaluation/display-context";
import {
  formatCoverage,
  formatPeriod,
  formatWeekNumber,
} from "@/features/evaluation/period-labels";
import { getPlantDay } from "@/features/plant/plant-results";
import { listUnreadableMachines } from "@/features/plant/unreadable-machines";
import type { Colors } from "@/theme/colors";

import { joinTexts } from "./elements";
import { type Markup, markup } from "./markup";
import { getMachineName, isPlantReport, type Report } from "./report";

const MAX_LARGE_TITLE_LENGTH = 36;

export function getSubjectName(report: Report, t: TFunction): string {
  const { machineId } = report;
  return machineId === null ? t("common.allMachines") : getMachineName(report, machineId);
}

function getProductName({ machineId, filter, state }: Report): string | undefined {
  if (machineId === null) return undefined;
  return state.machineStateById[machineId]?.products.find(({ id }) => id === filter.productId)
    ?.name;
}

function renderLogo(colors: Colors): Markup {
  return markup`<svg class="fixed" width="36" height="36" viewBox="0 0 40 40">
    <rect width="40" height="40" rx="10" fill="${colors.primary}"/>
    <g stroke-width="4" stroke-linecap="round">
      <path d="M12 13H28M12 20H20M12 27H24" stroke="${colors.onPrimary}"/>
      <path d="M26 20H28" stroke="${colors.success.fill}"/>
    </g>
  </svg>`;
}

export function renderHeader(report: Report, display: DisplayContext): Markup {
  const { t, format, colors } = display;
  const { period, filter, results, state } = report;
  const subjectName = getSubjectName(report, t);
  const machines = results.map(({ machine }) => machine);
  const scope = joinTexts([
    t("report.title"),
    isPlantReport(report) && t("report.machineCount", { count: results.length }),
    formatCoverage(report, display),
  ]);
  const periodDetail = joinTexts([
    formatWeekNumber(period, display),
    period.lastDay >= getPlantDay(machines, state) && t("report.runningPeriod"),
  ]);
  const productName = getProductName(report);
  const filterText = joinTexts([
    filter.shiftName && `${t("common.shift")}: ${filter.shiftName}`,
    productName && `${t("common.product")}: ${productName}`,
  ]);
  const titleClassName = subjectName.length > MAX_LARGE_TITLE_LENGTH ? "long" : "";
  return markup`<header class="row">
      ${renderLogo(colors)}
      <div class="growing">
        <h1 class="truncated ${titleClassName}">${subjectName}</h1>
        <p class="secondary truncated">${scope}</p>
      </div>
      <div class="fixed numeric">
        <p class="period medium">${formatPeriod(period, format)}</p>
        <p class="secondary">${periodDetail}</p>
      </div>
    </header>
    ${filterText !== "" && markup`<p class="notice neutral medium">${filterText}</p>`}`;
}

/** Names the stored data that the figures and lists leave out. */
export function renderOmissions(report: Report, { t, format }: DisplayContext): Markup[] {
  const dayNames = listUnreadableMachines(report.results, format);
  const actionNames = report.unreadableActionMachineIds.map((id) => getMachineName(report, id));
  const messages: string[] = [];
  if (dayNames.length > 0) messages.push(t("report.leftOut", { names: dayNames.join("; ") }));
  if (actionNames.length > 0) {
    messages.push(t("report.actions.unreadable", { names: actionNames.join("; ") }));
  }
  return messages.map((message) => markup`<p class="notice warning">${message}</p>`);
}

export function renderFooter(report: Report, { t, format }: DisplayContext): Markup {
  const { period, state } = report;
  const date = format.formatDate(state.nowMs);
  const time = format.formatTime(state.nowMs);
  return markup`<footer class="secondary">
    <p>${t("report.method")} ${t(`report.changeNote.${period.kind}`)}</p>
    <div class="row">
      <p>${!isPlantReport(report) && t("report.reliabilityNote")}</p>
      <p class="fixed">Taktlog · ${t("report.createdAt", { date, time })}</p>
    </div>
  </footer>`;
}
