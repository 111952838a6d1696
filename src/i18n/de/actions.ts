import type { actionsTexts as english } from "../en/actions";
import type { Translation } from "../translation";

export const actionsTexts: Translation<typeof english> = {};
