import type { calendarTexts as english } from "../en/calendar";
import type { Translation } from "../translation";

export const calendarTexts: Translation<typeof english> = {};
