import { createSuccess, type Failure, type Result } from "@/domain/failure";
import type { Services } from "@/platform/services";
import { toFailure } from "@/storage/storage-errors";

import { EXPORT_DIRECTORY } from "./stale-data";

const REPORT_DIRECTORY = `${EXPORT_DIRECTORY}/report`;

export type ReportServices = Pick<Services, "printer" | "cacheFiles" | "fileExchange">;

export type ReportFailure =
  | Failure
  | { readonly code: "emptyPeriod" | "printFailed" | "shareFailed" };

/**
 * Replaces the previous report with a PDF of `html` and resolves with its URI. It runs outside the
 * store's queue, so that a slow print delays no save.
 */
export async function printReport(
  { printer, cacheFiles }: ReportServices,
  html: string,
  fileName: string,
): Promise<Result<string, ReportFailure>> {
  const path = `${REPORT_DIRECTORY}/${fileName}`;
  try {
    await cacheFiles.removeDirectory(REPORT_DIRECTORY);
    await printer.printToPdf(html, path);
    return createSuccess(cacheFiles.getUri(path));
  } catch (error) {
    const isStorageFull = toFailure(error).code === "storageFull";
    return { ok: false, failure: { code: isStorageFull ? "storageFull" : "printFailed" } };
  }
}
