import type { TFunction } from "i18next";

import { createDateFormat, type DateFormat } from "./date-format";
import { createNumberFormat, type NumberFormat } from "./number-format";
import type { Language } from "./translator";

export interface Format extends NumberFormat, DateFormat {
  readonly language: Language;
}

/** What a React-free function needs to build a text. */
export interface TextContext {
  readonly t: TFunction;
  readonly format: Format;
}

const formats = new Map<Language, Format>();

/** Returns the same object for each call with the same `language`. */
export function createFormat(language: Language): Format {
  const cachedFormat = formats.get(language);
  if (cachedFormat !== undefined) return cachedFormat;

  const format = { language, ...createNumberFormat(language), ...createDateFormat(language) };
  formats.set(language, format);
  return format;
}
