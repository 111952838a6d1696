import type { reportTexts as english } from "../en/report";
import type { Translation } from "../translation";

export const reportTexts: Translation<typeof english> = {};
