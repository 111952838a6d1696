import type { breakdownsTexts as english } from "../en/breakdowns";
import type { Translation } from "../translation";

export const breakdownsTexts: Translation<typeof english> = {};
