import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InfoButton } from "./info-button";

const FACTORS = ["availability", "performance", "quality"] as const;

export function OeeInfoButton(): ReactElement {
  const { t } = useTranslation();
  const terms = FACTORS.map((factor) => ({
    name: t(`common.${factor}`),
    explanation: t(`common.explanation.${factor}`),
  }));
  return <InfoButton title={t("common.oee")} message={t("common.explanation.oee")} terms={terms} />;
}
