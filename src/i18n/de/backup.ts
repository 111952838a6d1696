import type { backupTexts as english } from "../en/backup";
import type { Translation } from "../translation";

export const backupTexts: Translation<typeof english> = {
  title: "Sicherung",
  status: {
    never: "Noch keine Sicherung",
    last: "Letzte Sicherung: {{date}}, {{time}}",
    reminder: "Daten von mehr als einer Woche liegen nur auf diesem Gerät.",
    action: "Sichern",
  },
};
