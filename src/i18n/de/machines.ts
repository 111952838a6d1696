import type { machinesTexts as english } from "../en/machines";
import type { Translation } from "../translation";

export const machinesTexts: Translation<typeof english> = {
  captureDue: "{{dueCount}} fällige erfassen",
  empty: {
    title: "Legen Sie Ihre erste Maschine an",
    message: "Name und Taktzeit genügen. In einer Minute können Sie die OEE erfassen.",
    restore: "Sicherung wiederherstellen",
  },
  firstSteps: {
    capture: { title: "Stündlich erfassen", message: "Stückzahl und Verlustgründe eintragen." },
    evaluate: { title: "Größten Verlust finden", message: "Die OEE zeigt, wo die Zeit bleibt." },
    improve: { title: "Maßnahme umsetzen", message: "Taktlog misst, ob sie wirkt." },
  },
  addAnother: "Weitere Maschine anlegen",
  allArchived: {
    title: "Alle Maschinen sind archiviert",
    message: "Legen Sie eine Maschine an oder holen Sie eine aus dem Archiv zurück.",
  },
  card: {
    oeeToday: "OEE heute",
    goodPieces: "{{pieces}} Gutteile",
    stopped: "Steht",
    stoppedFor: "Steht seit {{duration}}",
    noShiftNow: "Keine Schicht",
    nextShift: "{{shiftName}} ab {{time}}",
    dayUnavailable: "Die heutigen Daten sind nicht verfügbar",
    topLoss: "Hauptverlust: {{reasonName}}",
    noLosses: "Keine Verluste",
    previousDay: "{{day}}: {{oee}}",
    nothingCaptured: "Heute nichts erfasst",
    due: "{{dueCount}} fällig",
    upToDate: "Aktuell",
  },
  archive: {
    title: "Archivierte Maschinen",
    subtitle: "Die Historie bleibt in den Auswertungen",
    emptyTitle: "Keine archivierten Maschinen",
    emptyMessage:
      "Archivieren Sie eine Maschine in ihren Stammdaten, wenn sie nicht mehr genutzt wird. Die Historie bleibt erhalten.",
    restore: "Zurückholen",
    restoreMachine: "{{name}} zurückholen",
    restored: "{{name}} ist wieder in der Liste",
    added: "Angelegt am {{date}}",
    hint: "Eine zurückgeholte Maschine läuft ab jetzt weiter, ohne Rückstand an fälligen Intervallen.",
  },
};
