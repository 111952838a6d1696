import type { setupTexts as english } from "../en/setup";
import type { Translation } from "../translation";

export const setupTexts: Translation<typeof english> = {};
