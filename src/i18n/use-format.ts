import { createContext, use } from "react";

import { createFormat, type Format } from "./format";
import type { Language } from "./translator";

export const LanguageContext = createContext<Language>("en");

export function useFormat(): Format {
  return createFormat(use(LanguageContext));
}
