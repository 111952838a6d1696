import type { evaluationTexts as english } from "../en/evaluation";
import type { Translation } from "../translation";

export const evaluationTexts: Translation<typeof english> = {};
