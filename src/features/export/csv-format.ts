import Papa from "papaparse";

import { roundDecimal } from "@/i18n/number-format";
import type { Language } from "@/i18n/translator";

/** `null` and `undefined` are empty cells. */
export type CsvCell = string | number | null | undefined;
export type CsvRow = readonly CsvCell[];

const LINE_END = "\r\n";
const MAX_FRACTION_DIGITS = 6;

const DIALECTS = {
  en: { delimiter: ",", decimalSeparator: "." },
  de: { delimiter: ";", decimalSeparator: "," },
} as const;

// papaparse's escapeFormulae is not used: it would also escape "-0,5", which is a number here.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
const NUMBER_LIKE_PATTERN = /^\s*[\d.,]*\d[.,]?(e[+-]?\d+)?\s*$/i;
const EXACT_INTEGER_PATTERN = /^(0|[1-9]\d{0,14})$/;
const NUMBER_OR_DATE_PATTERN = /^[\d\-,.: ]*$/;

/** Prefixes an apostrophe if a spreadsheet would evaluate `text` or alter it, as with "0042". */
function escapeText(text: string): string {
  const isAlteredAsNumber = NUMBER_LIKE_PATTERN.test(text) && !EXACT_INTEGER_PATTERN.test(text);
  return FORMULA_PATTERN.test(text) || isAlteredAsNumber ? `'${text}` : text;
}

function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (cell === null || cell === undefined) return "";
  if (typeof cell === "string") return escapeText(cell);
  if (Number.isInteger(cell)) return String(cell);
  return String(roundDecimal(cell, MAX_FRACTION_DIGITS)).replace(".", decimalSeparator);
}

/** Every row ends with CRLF, so the results of several calls can be concatenated. */
export function formatCsvRows(rows: readonly CsvRow[], language: Language): string {
  if (rows.length === 0) return "";
  const { delimiter, decimalSeparator } = DIALECTS[language];
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  // All text is quoted, because import dialogs often split at commas, semicolons and tabs alike.
  const needsQuotes = (text: string): boolean => !NUMBER_OR_DATE_PATTERN.test(text);
  return Papa.unparse(textRows, { delimiter, newline: LINE_END, quotes: needsQuotes }) + LINE_END;
}

/** "2027-01-12 06:00:00" for "2027-01-12T06:00:00+01:00". */
export function getLocalTime(instant: string | undefined): CsvCell {
  return instant === undefined ? null : `${instant.slice(0, 10)} ${instant.slice(11, 19)}`;
}

/** Hours as a number, since a spreadsheet reads "+01:00" as a formula. */
export function getOffsetHours(instant: string | undefined): CsvCell {
  if (instant === undefined) return null;
  if (instant.endsWith("Z")) return 0;
  const hours = Number(instant.slice(-5, -3)) + Number(instant.slice(-2)) / 60;
  return instant.at(-6) === "-" ? -hours : hours;
}

/** Rounds as the screens do. */
export function toPercent(ratio: number | null, fractionDigits: 0 | 1): CsvCell {
  return ratio === null ? null : roundDecimal(ratio * 100, fractionDigits);
}
