import type { captureTexts as english } from "../en/capture";
import type { Translation } from "../translation";

export const captureTexts: Translation<typeof english> = {};
