import { createFailure, createSuccess, type Failure, type Result } from "./failure";
import { MAX_CYCLE_SEC, MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MIN_CYCLE_SEC } from "./limits";

/** Accepts digits only, with surrounding spaces. */
export function parseCount(text: string): Result<number> {
  const trimmedText = text.trim();
  if (trimmedText === "") return createFailure({ code: "required" });
  if (!/^\d+$/.test(trimmedText)) return createFailure({ code: "notAnInteger" });
  return createSuccess(Number(trimmedText));
}

/** Accepts digits with at most one decimal comma or point, with surrounding spaces. */
export function parseDecimal(text: string): Result<number> {
  const trimmedText = text.trim();
  if (trimmedText === "") return createFailure({ code: "required" });
  if (!/^(\d+([.,]\d*)?|[.,]\d+)$/.test(trimmedText)) return createFailure({ code: "notANumber" });
  return createSuccess(Number(trimmedText.replace(",", ".")));
}

/** Zero-width space and word joiner, which pasted text can contain and `\s` does not match. */
const INVISIBLE_CHARACTERS = /[\u200b\u2060]/g;

export function normalizeName(name: string): string {
  return name.normalize("NFC").replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim();
}

/** Two names are the same if their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

export function validateText(text: string, maxLength: number = MAX_TEXT_LENGTH): Failure | null {
  return text.trim().length > maxLength ? { code: "textTooLong", maxLength } : null;
}

export function validateName(name: string, otherNames: readonly string[] = []): Failure | null {
  const normalizedName = normalizeName(name);
  if (normalizedName === "") return { code: "required" };
  if (normalizedName.length > MAX_NAME_LENGTH) {
    return { code: "textTooLong", maxLength: MAX_NAME_LENGTH };
  }
  const nameKey = getNameKey(name);
  const duplicateName = otherNames.find((otherName) => getNameKey(otherName) === nameKey);
  return duplicateName === undefined ? null : { code: "duplicateName", name: duplicateName };
}

export function validateRange(value: number, min: number, max: number): Failure | null {
  return value >= min && value <= max ? null : { code: "outOfRange", min, max };
}

export function validateInteger(value: number, min: number, max: number): Failure | null {
  return (
    validateRange(value, min, max) ?? (Number.isInteger(value) ? null : { code: "notAnInteger" })
  );
}

export function validateCycleSec(cycleSec: number): Failure | null {
  if (cycleSec <= 0) return { code: "notPositive" };
  return validateRange(cycleSec, MIN_CYCLE_SEC, MAX_CYCLE_SEC);
}
