import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { getI18n, type Language } from "./translator";
import { LanguageContext } from "./use-format";

interface I18nProviderProps {
  readonly language: Language;
  readonly children: ReactNode;
}

export function I18nProvider({ language, children }: I18nProviderProps): ReactElement {
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
