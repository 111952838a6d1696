import type { dashboardTexts as english } from "../en/dashboard";
import type { Translation } from "../translation";

export const dashboardTexts: Translation<typeof english> = {};
