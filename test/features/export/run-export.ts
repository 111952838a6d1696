import { Buffer } from "node:buffer";

import Papa from "papaparse";

import {
  createCsvExport,
  type CsvExport,
  type CsvExportRequest,
} from "@/features/export/create-csv-export";
import type { TableName } from "@/features/export/csv-columns";

import { type TestStore, unwrapResult } from "../../support/test-store";

export function buildRequest(overrides: Partial<CsvExportRequest> = {}): CsvExportRequest {
  return {
    machineId: null,
    firstDay: "2027-01-01",
    lastDay: "2027-12-31",
    language: "en",
    ...overrides,
  };
}

export async function runExport(
  { store }: TestStore,
  overrides?: Partial<CsvExportRequest>,
): Promise<CsvExport> {
  return unwrapResult(await createCsvExport(store, buildRequest(overrides)));
}

/** The text includes the byte order mark. */
export async function exportText(
  testStore: TestStore,
  tableName: TableName,
  overrides?: Partial<CsvExportRequest>,
): Promise<string> {
  const { files } = await runExport(testStore, overrides);
  const path = files.find((file) => file.tableName === tableName)?.path ?? "";
  return Buffer.from(testStore.services.cacheFiles.contents.get(path) ?? []).toString("utf8");
}

/** One object per row, keyed by header. */
export async function exportRows(
  testStore: TestStore,
  tableName: TableName,
  overrides?: Partial<CsvExportRequest>,
): Promise<Record<string, string>[]> {
  const text = await exportText(testStore, tableName, overrides);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
