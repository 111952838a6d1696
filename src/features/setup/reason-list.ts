import type { TFunction } from "i18next";

import { LOSS_CATEGORIES } from "@/domain/machine";
import type { ReasonSetup } from "@/domain/machine-setup";
import { reasonColors } from "@/theme/colors";

interface ReasonSection {
  readonly title: string;
  readonly subtitle: string;
  readonly reasons: readonly ReasonSetup[];
}

/** The active reasons by category, then the inactive ones. No section is empty. */
export function listReasonSections(reasons: readonly ReasonSetup[], t: TFunction): ReasonSection[] {
  const categorySections = LOSS_CATEGORIES.map((category) => ({
    title: t(`common.${category}`),
    subtitle: t(`setup.reasons.categoryHint.${category}`),
    reasons: reasons.filter((reason) => reason.active && reason.category === category),
  }));
  const inactiveSection = {
    title: t("common.inactive"),
    subtitle: t("setup.reasons.inactiveHint"),
    reasons: reasons.filter(({ active }) => !active),
  };
  return [...categorySections, inactiveSection].filter((section) => section.reasons.length > 0);
}

/** Takes the first colour that none of `reasons` has. */
export function createReasonDraft(id: string, reasons: readonly ReasonSetup[]): ReasonSetup {
  const unusedColour = reasonColors.find((candidate) =>
    reasons.every(({ colour }) => colour !== candidate),
  );
  const colour = unusedColour ?? reasonColors[0];
  return { id, name: "", category: "availability", colour, active: true };
}
