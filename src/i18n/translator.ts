import { createInstance, type i18n, type TFunction } from "i18next";

import { englishTexts } from "./english-texts";
import { germanTexts } from "./german-texts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts };
  }
}

export type Language = "en" | "de";

// Hermes has no Intl.PluralRules. For a language code without a region, i18next then selects
// "_one" for a count of 1 and "_other" otherwise, which is the rule of both languages.
function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources and initAsync off, init completes before it returns.
  void instance.init({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    resources: { en: { translation: englishTexts }, de: { translation: germanTexts } },
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instances: Record<Language, i18n> = { en: createI18n("en"), de: createI18n("de") };

export function getI18n(language: Language): i18n {
  return instances[language];
}

/** Returns `t` for use outside React. It does not escape HTML in interpolated values. */
export function getTranslator(language: Language): TFunction {
  return instances[language].t;
}
