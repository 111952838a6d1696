import type { shellTexts as english } from "../en/shell";
import type { Translation } from "../translation";

export const shellTexts: Translation<typeof english> = {
  appName: "Taktlog",
  startFailed: "Taktlog kann seine Daten nicht öffnen",
  notFound: {
    title: "Nicht gefunden",
    message: "Diese Seite gibt es nicht, oder ihr Inhalt wurde gelöscht.",
    action: "Zu den Maschinen",
  },
  crash: {
    title: "Diese Ansicht lässt sich nicht anzeigen",
    message:
      "Ihre gespeicherten Daten bleiben erhalten. Bitte versuchen Sie es erneut.\n\nDetails: {{detail}}",
  },
  storageFull: {
    title: "Der Gerätespeicher ist voll",
    message: "Sie können alles ansehen, aber erst wieder speichern, wenn Platz frei ist.",
  },
  unreadable: {
    title_one: "{{count}} Datensatz ist beschädigt",
    title_other: "{{count}} Datensätze sind beschädigt",
    message: "Unverändert belassen: {{names}}. Alles andere funktioniert und lässt sich sichern.",
  },
  tabs: {
    machines: "Maschinen",
    evaluation: "Auswertung",
    breakdowns: "Störungen",
    actions: "Maßnahmen",
    settings: "Optionen",
  },
};
