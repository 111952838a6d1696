import type { backupTexts as english } from "../en/backup";
import type { Translation } from "../translation";

export const backupTexts: Translation<typeof english> = {};
