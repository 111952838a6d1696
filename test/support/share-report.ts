import type { Result } from "@/domain/failure";
import { getPeriod } from "@/domain/period";
import type { ReportRequest } from "@/features/report/report";
import { shareReport } from "@/features/report/share-report";
import type { Language } from "@/i18n/translator";
import type { ReportFailure } from "@/store/report-commands";

import { MACHINE_ID } from "./builders";
import type { TestStore } from "./test-store";

type ReportOptions = Partial<ReportRequest> & {
  readonly language?: Language;
  readonly signal?: AbortSignal;
};

/** By default the English report of "press-1" for January 2027. */
export function requestReport(
  { store, services }: TestStore,
  { language = "en", signal, ...overrides }: ReportOptions = {},
): Promise<Result<void, ReportFailure>> {
  const period = getPeriod("month", "2027-01-12");
  const request = { machineId: MACHINE_ID, period, filter: {}, ...overrides };
  return shareReport(store, request, { services, language, signal });
}

export async function getReportHtml(
  testStore: TestStore,
  options?: ReportOptions,
): Promise<string> {
  const result = await requestReport(testStore, options);
  if (!result.ok) throw new Error(`Expected success, got ${JSON.stringify(result.failure)}`);
  return testStore.services.printer.jobs.at(-1)?.html ?? "";
}

/** The report without its styles and tags, with single spaces between its texts. */
export async function getReportText(
  testStore: TestStore,
  options?: ReportOptions,
): Promise<string> {
  const html = await getReportHtml(testStore, options);
  return html.replaceAll(/<style>[^]*<\/style>|<[^>]*>/g, " ").replaceAll(/\s+/g, " ");
}
