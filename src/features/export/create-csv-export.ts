import { isActionInRange } from "@/domain/action";
import { splitIntoChunks } from "@/domain/collection";
import type { DayRange } from "@/domain/day-index";
import { createFailure, type Result } from "@/domain/failure";
import { getTranslator, type Language } from "@/i18n/translator";
import type { AppStore, StoreContext } from "@/store/app-store";
import { readExportDays, readMachineExportSource } from "@/store/export-reads";
import type { ProgressOptions } from "@/store/progress-reporter";
import { runQuery } from "@/store/run-command";
import { EXPORT_DIRECTORY } from "@/store/stale-data";
import { yieldToEventLoop } from "@/store/yield-to-event-loop";

import { buildActionRow } from "./action-rows";
import { TABLE_NAMES, type TableName } from "./csv-columns";
import { createCsvFile, type CsvFile, type ExportedFile } from "./csv-file";
import { createCsvNames, type CsvNames } from "./csv-names";
import { buildBreakdownRows, buildIntervalRows, buildLossRows } from "./day-rows";
import { buildFileName } from "./file-name";

const CHUNK_DAY_COUNT = 14;

export interface CsvExportRequest extends DayRange {
  /** `null` exports every machine, archived ones included. */
  readonly machineId: string | null;
  readonly language: Language;
}

export interface CsvExport {
  /** One per table, in the order of `TABLE_NAMES`. */
  readonly files: readonly ExportedFile[];
  /** The stored values that were left out. */
  readonly unreadableKeys: readonly string[];
}

type CsvFiles = { readonly [Name in TableName]: CsvFile<Name> };

interface DayChunk {
  readonly machineId: string;
  readonly names: CsvNames;
  readonly days: readonly string[];
}

interface ExportPlan {
  readonly chunks: readonly DayChunk[];
  readonly unreadableKeys: readonly string[];
}

function createCsvFiles(store: AppStore, request: CsvExportRequest): CsvFiles {
  const { machineId, firstDay, lastDay, language } = request;
  const t = getTranslator(language);
  const machine = store.state.getState().machines.find(({ id }) => id === machineId);
  const scopeName = machine?.name ?? t("common.allMachines");

  function getPath(tableName: TableName): string {
    const title = t(`export.tables.${tableName}.title`);
    return `${EXPORT_DIRECTORY}/${buildFileName([title, scopeName, firstDay, lastDay], "csv")}`;
  }

  function createFile<Name extends TableName>(tableName: Name): CsvFile<Name> {
    return createCsvFile(store.services, tableName, getPath(tableName), language);
  }

  return {
    intervals: createFile("intervals"),
    losses: createFile("losses"),
    breakdowns: createFile("breakdowns"),
    actions: createFile("actions"),
  };
}

/** Removes earlier exports, writes the actions and lists the days that remain to be written. */
async function startExport(
  store: AppStore,
  context: StoreContext,
  request: CsvExportRequest,
  files: CsvFiles,
): Promise<ExportPlan> {
  const t = getTranslator(request.language);
  const state = store.state.getState();
  const machineIds =
    request.machineId === null ? state.machines.map(({ id }) => id) : [request.machineId];
  const chunks: DayChunk[] = [];
  const unreadableKeys: string[] = [];
  await context.services.cacheFiles.removeDirectory(EXPORT_DIRECTORY);
  for (const machineId of machineIds) {
    const source = await readMachineExportSource(context, machineId, request);
    const names = createCsvNames(t, state, source.machineName, source.products);
    const actions = source.actions.filter((action) => isActionInRange(action, request));
    await files.actions.appendRows(actions.map((action) => buildActionRow(action, names, t)));
    for (const days of splitIntoChunks(source.days, CHUNK_DAY_COUNT)) {
      chunks.push({ machineId, names, days });
    }
    unreadableKeys.push(...source.unreadableKeys);
  }
  return { chunks, unreadableKeys };
}

/** Resolves with the keys of the chunk's unreadable days. */
async function writeChunk(
  context: StoreContext,
  { machineId, names, days }: DayChunk,
  files: CsvFiles,
): Promise<readonly string[]> {
  const { nowMs } = context;
  const { records, unreadableKeys } = await readExportDays(context, machineId, days);
  await files.intervals.appendRows(records.flatMap((day) => buildIntervalRows(day, names, nowMs)));
  await files.losses.appendRows(records.flatMap((day) => buildLossRows(day, names, nowMs)));
  await files.breakdowns.appendRows(records.flatMap((day) => buildBreakdownRows(day, names)));
  return unreadableKeys;
}

async function closeFiles(files: CsvFiles): Promise<ExportedFile[]> {
  const exportedFiles: ExportedFile[] = [];
  for (const tableName of TABLE_NAMES) exportedFiles.push(await files[tableName].close());
  return exportedFiles;
}

async function writeFiles(
  store: AppStore,
  request: CsvExportRequest,
  files: CsvFiles,
  { signal, onProgress }: ProgressOptions,
): Promise<Result<CsvExport>> {
  const plan = await runQuery(store, (context) => startExport(store, context, request, files));
  if (!plan.ok) return plan;
  const { chunks } = plan.value;
  const unreadableKeys = [...plan.value.unreadableKeys];
  for (const [index, chunk] of chunks.entries()) {
    const written = await runQuery(store, (context) => writeChunk(context, chunk, files));
    if (!written.ok) return written;
    unreadableKeys.push(...written.value);
    onProgress?.((index + 1) / chunks.length);
    await yieldToEventLoop();
    if (signal?.aborted) return createFailure({ code: "cancelled" });
  }
  return runQuery(store, async () => ({ files: await closeFiles(files), unreadableKeys }));
}

/**
 * Writes one CSV file per table, holding one chunk of days in memory at a time. Other commands run
 * between two chunks. A failure or a cancellation leaves no file.
 */
export async function createCsvExport(
  store: AppStore,
  request: CsvExportRequest,
  options: ProgressOptions = {},
): Promise<Result<CsvExport>> {
  const files = createCsvFiles(store, request);
  const result = await writeFiles(store, request, files, options);
  if (!result.ok) {
    for (const tableName of TABLE_NAMES) await files[tableName].discard();
  }
  return result;
}
