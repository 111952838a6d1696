import type { pinTexts as english } from "../en/pin";
import type { Translation } from "../translation";

export const pinTexts: Translation<typeof english> = {};
