import { createFailure, type Result, SUCCESS } from "@/domain/failure";
import { buildFileName } from "@/features/export/file-name";
import { createFormat } from "@/i18n/format";
import { getTranslator, type Language } from "@/i18n/translator";
import type { AppStore } from "@/store/app-store";
import { printReport, type ReportFailure, type ReportServices } from "@/store/report-commands";

import { getSubjectName } from "./header-section";
import { loadReport } from "./load-report";
import type { ReportRequest } from "./report";
import { renderReport } from "./report-html";
import { printColors } from "./report-styles";

interface ShareOptions {
  readonly services: ReportServices;
  readonly language: Language;
  /** After it aborts, the share sheet does not open. */
  readonly signal?: AbortSignal;
}

/** Resolves when the share sheet closes. The pages are light in either theme. */
export async function shareReport(
  store: AppStore,
  request: ReportRequest,
  { services, language, signal }: ShareOptions,
): Promise<Result<void, ReportFailure>> {
  const loaded = await loadReport(store, request);
  if (!loaded.ok) return loaded;
  const report = loaded.value;
  if (report.totals.capturedCount === 0) return { ok: false, failure: { code: "emptyPeriod" } };

  const t = getTranslator(language);
  const display = { t, format: createFormat(language), colors: printColors };
  const { firstDay, lastDay } = request.period;
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  const fileName = buildFileName([t("report.title"), getSubjectName(report, t), ...days], "pdf");
  const printed = await printReport(services, renderReport(report, display), fileName);
  if (signal?.aborted) return createFailure({ code: "cancelled" });
  if (!printed.ok) return printed;
  try {
    await services.fileExchange.shareFile(printed.value, "application/pdf");
    return SUCCESS;
  } catch {
    return { ok: false, failure: { code: "shareFailed" } };
  }
}
