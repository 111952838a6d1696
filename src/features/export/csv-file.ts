import { getTranslator, type Language } from "@/i18n/translator";
import type { StoreServices } from "@/store/app-store";

import { type ColumnName, COLUMNS, type TableName, type TableRow } from "./csv-columns";
import { formatCsvRows } from "./csv-format";

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";

export interface ExportedFile {
  readonly tableName: TableName;
  /** In `Services.cacheFiles`. */
  readonly path: string;
  /** Excludes the header. */
  readonly rowCount: number;
  readonly sizeBytes: number;
}

export interface CsvFile<Name extends TableName> {
  /** The first call creates the file with its header. */
  readonly appendRows: (rows: readonly TableRow<Name>[]) => Promise<void>;
  readonly close: () => Promise<ExportedFile>;
  /** Removes whatever was written. Never rejects. */
  readonly discard: () => Promise<void>;
}

type FileWriter = Awaited<ReturnType<StoreServices["cacheFiles"]["openWriter"]>>;

export function createCsvFile<Name extends TableName>(
  { cacheFiles }: StoreServices,
  tableName: Name,
  path: string,
  language: Language,
): CsvFile<Name> {
  const columns: readonly ColumnName<Name>[] = COLUMNS[tableName];
  const encoder = new TextEncoder();
  let writer: FileWriter | undefined;
  let rowCount = 0;
  let sizeBytes = 0;

  function formatHeader(): string {
    const t = getTranslator(language);
    const header = columns.map((column: ColumnName<TableName>) => t(`export.columns.${column}`));
    return BYTE_ORDER_MARK + formatCsvRows([header], language);
  }

  async function appendRows(rows: readonly TableRow<Name>[]): Promise<void> {
    const header = writer === undefined ? formatHeader() : "";
    const cellRows = rows.map((row) => columns.map((column) => row[column]));
    const bytes = encoder.encode(header + formatCsvRows(cellRows, language));
    writer ??= await cacheFiles.openWriter(path);
    if (bytes.length > 0) await writer.write(bytes);
    rowCount += rows.length;
    sizeBytes += bytes.length;
  }

  async function closeFile(): Promise<ExportedFile> {
    await appendRows([]);
    await writer?.close();
    return { tableName, path, rowCount, sizeBytes };
  }

  async function discardFile(): Promise<void> {
    if (writer === undefined) return;
    await Promise.allSettled([writer.close()]);
    await Promise.allSettled([cacheFiles.removeFile(path)]);
  }

  return { appendRows, close: closeFile, discard: discardFile };
}
