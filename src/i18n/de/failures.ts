import type { failuresTexts as english } from "../en/failures";
import type { Translation } from "../translation";

export const failuresTexts: Translation<typeof english> = {};
