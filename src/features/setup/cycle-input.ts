import { createFailure, createSuccess, type Result } from "@/domain/failure";
import { parseCount, parseDecimal, validateCycleSec } from "@/domain/typed-input";
import type { Language } from "@/i18n/translator";

export const CYCLE_UNITS = ["secondsPerPiece", "piecesPerHour", "secondsPerCycle"] as const;

const HOUR_SEC = 3600;
/** Keeps a quotient such as 3600 / 7000 short enough to be edited as text later. */
const SIGNIFICANT_DIGIT_COUNT = 7;

export interface CycleInput {
  readonly unit: (typeof CYCLE_UNITS)[number];
  readonly valueText: string;
  /** Used with the unit "secondsPerCycle" only. */
  readonly piecesPerCycleText: string;
}

export const EMPTY_CYCLE_INPUT: CycleInput = {
  unit: "secondsPerPiece",
  valueText: "",
  piecesPerCycleText: "",
};

/** Has no group separator, which `parseDecimal` would read as a decimal separator. */
export function formatEditableNumber(value: number, language: Language): string {
  return language === "de" ? String(value).replace(".", ",") : String(value);
}

export function createCycleInput(idealCycleSec: number, language: Language): CycleInput {
  return { ...EMPTY_CYCLE_INPUT, valueText: formatEditableNumber(idealCycleSec, language) };
}

export function getPiecesPerHour(idealCycleSec: number): number {
  return HOUR_SEC / idealCycleSec;
}

function requirePositive(parsed: Result<number>, field: string): Result<number> {
  if (!parsed.ok) return createFailure({ ...parsed.failure, field });
  return parsed.value > 0 ? parsed : createFailure({ code: "notPositive", field });
}

function divideRounded(dividend: number, divisor: number): number {
  return Number((dividend / divisor).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function convertToCycleSec({ unit, valueText, piecesPerCycleText }: CycleInput): Result<number> {
  const amount = requirePositive(parseDecimal(valueText), "idealCycleSec");
  if (!amount.ok || unit === "secondsPerPiece") return amount;
  if (unit === "piecesPerHour") return createSuccess(divideRounded(HOUR_SEC, amount.value));
  const pieceCount = requirePositive(parseCount(piecesPerCycleText), "piecesPerCycle");
  return pieceCount.ok ? createSuccess(divideRounded(amount.value, pieceCount.value)) : pieceCount;
}

/** Returns seconds per piece. A failure's `field` is "idealCycleSec" or "piecesPerCycle". */
export function parseCycleInput(input: CycleInput): Result<number> {
  const cycleSec = convertToCycleSec(input);
  if (!cycleSec.ok) return cycleSec;
  const failure = validateCycleSec(cycleSec.value);
  return failure === null ? cycleSec : createFailure({ ...failure, field: "idealCycleSec" });
}
