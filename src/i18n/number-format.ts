import { getTranslator, type Language } from "./translator";

export const NO_VALUE = "–";

const MINUS_SIGN = "−";
const PERCENT_SUFFIXES: Record<Language, string> = { en: "%", de: "\u00A0%" };

export interface NumberFormat {
  /** "11,455" */
  readonly formatInteger: (value: number) => string;
  /** "6.0": exactly `fractionDigits` decimals, 1 by default. */
  readonly formatDecimal: (value: number, fractionDigits?: number) => string;
  /** "2.5" and "30": at most `maxFractionDigits` decimals, 2 by default. */
  readonly formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** "74.6%" for 0.746. */
  readonly formatPercent: (ratio: number | null, fractionDigits?: 0 | 1) => string;
  /** "74.6" for 0.746, for a figure whose unit is drawn separately. */
  readonly formatPercentValue: (ratio: number | null, fractionDigits?: 0 | 1) => string;
  /** "75%" for 75 and "72.5%" for 72.5. */
  readonly formatTargetPct: (targetPct: number) => string;
  /** "−33%" for -0.333. */
  readonly formatSignedPercent: (ratio: number | null, fractionDigits?: 0 | 1) => string;
  /** "+1.8 pts" for 0.018. */
  readonly formatSignedPoints: (ratioDifference: number | null) => string;
  /** "4.4 pts below target" for -0.044. */
  readonly formatTargetGap: (ratioDifference: number) => string;
  /** "341 min" */
  readonly formatMinutes: (minutes: number) => string;
  /** "5 h 41 min", "2 h" or "41 min". */
  readonly formatDuration: (minutes: number) => string;
  /** "12 kB", "3.4 MB" or "1.2 GB", in decimal units as Android and iOS show them. */
  readonly formatFileSize: (sizeBytes: number) => string;
}

/** Rounds half away from zero, also where the binary value lies just below the tie. */
export function roundDecimal(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // 1.005 * 100 is 100.49999999999999; 13 significant digits restore 100.5.
  const magnitude = Math.round(Number((Math.abs(value) * factor).toPrecision(13))) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function createNumberFormat(language: Language): NumberFormat {
  const t = getTranslator(language);
  const percentSuffix = PERCENT_SUFFIXES[language];
  const formatters = new Map<string, Intl.NumberFormat>();

  function getFormatter(
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): Intl.NumberFormat {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    formatters.set(key, formatter);
    return formatter;
  }

  function formatDigits(
    value: number,
    minFractionDigits: number,
    maxFractionDigits: number,
  ): string {
    const rounded = roundDecimal(value, maxFractionDigits);
    const digits = getFormatter(minFractionDigits, maxFractionDigits).format(Math.abs(rounded));
    return rounded < 0 ? MINUS_SIGN + digits : digits;
  }

  function formatDecimal(value: number, fractionDigits = 1): string {
    return formatDigits(value, fractionDigits, fractionDigits);
  }

  function formatSigned(value: number, fractionDigits: number): string {
    const text = formatDecimal(value, fractionDigits);
    return roundDecimal(value, fractionDigits) > 0 ? `+${text}` : text;
  }

  function formatMinutes(minutes: number): string {
    return `${formatDecimal(minutes, 0)} min`;
  }

  function formatDuration(minutes: number): string {
    const totalMinutes = roundDecimal(minutes, 0);
    if (Math.abs(totalMinutes) < 60) return formatMinutes(totalMinutes);
    const hoursText = `${formatDecimal(Math.trunc(totalMinutes / 60), 0)} h`;
    const remainder = Math.abs(totalMinutes) % 60;
    return remainder === 0 ? hoursText : `${hoursText} ${formatMinutes(remainder)}`;
  }

  function formatFileSize(sizeBytes: number): string {
    const kilobytes = Math.ceil(sizeBytes / 1e3);
    if (kilobytes < 1000) return `${formatDecimal(kilobytes, 0)} kB`;
    const megabytes = roundDecimal(sizeBytes / 1e6, 1);
    if (megabytes < 1000) return `${formatDecimal(megabytes)} MB`;
    return `${formatDecimal(sizeBytes / 1e9)} GB`;
  }

  function formatTargetGap(ratioDifference: number): string {
    const difference = roundDecimal(ratioDifference * 100, 1);
    if (difference === 0) return t("common.onTarget");
    const count = Math.abs(difference);
    const key = difference > 0 ? "common.pointsAboveTarget" : "common.pointsBelowTarget";
    return t(key, { count, points: formatDigits(count, 0, 1) });
  }

  return {
    formatInteger: (value) => formatDecimal(value, 0),
    formatDecimal,
    formatNumber: (value, maxFractionDigits = 2) => formatDigits(value, 0, maxFractionDigits),
    formatPercent: (ratio, fractionDigits = 1) =>
      ratio === null ? NO_VALUE : formatDecimal(ratio * 100, fractionDigits) + percentSuffix,
    formatPercentValue: (ratio, fractionDigits = 1) =>
      ratio === null ? NO_VALUE : formatDecimal(ratio * 100, fractionDigits),
    formatTargetPct: (targetPct) => formatDigits(targetPct, 0, 1) + percentSuffix,
    formatSignedPercent: (ratio, fractionDigits = 0) =>
      ratio === null ? NO_VALUE : formatSigned(ratio * 100, fractionDigits) + percentSuffix,
    formatSignedPoints: (ratioDifference) =>
      ratioDifference === null
        ? NO_VALUE
        : t("common.points", { points: formatSigned(ratioDifference * 100, 1) }),
    formatTargetGap,
    formatMinutes,
    formatDuration,
    formatFileSize,
  };
}
