import type { shellTexts as english } from "../en/shell";
import type { Translation } from "../translation";

export const shellTexts: Translation<typeof english> = {
  tabs: {
    machines: "Maschinen",
    evaluation: "Auswertung",
    breakdowns: "Störungen",
    actions: "Maßnahmen",
    settings: "Optionen",
  },
};
