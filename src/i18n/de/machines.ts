import type { machinesTexts as english } from "../en/machines";
import type { Translation } from "../translation";

export const machinesTexts: Translation<typeof english> = {};
