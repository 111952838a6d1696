import type { plantTexts as english } from "../en/plant";
import type { Translation } from "../translation";

export const plantTexts: Translation<typeof english> = {};
