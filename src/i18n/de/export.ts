import type { exportTexts as english } from "../en/export";
import type { Translation } from "../translation";

export const exportTexts: Translation<typeof english> = {};
