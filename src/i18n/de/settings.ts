import type { settingsTexts as english } from "../en/settings";
import type { Translation } from "../translation";

export const settingsTexts: Translation<typeof english> = {};
