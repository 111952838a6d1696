import type { settingsTexts as english } from "../en/settings";
import type { Translation } from "../translation";

export const settingsTexts: Translation<typeof english> = {
  display: "Anzeige",
  language: "Sprache",
  theme: "Darstellung",
  themes: { system: "System", light: "Hell", dark: "Dunkel" },
  keepAwake: {
    title: "Bildschirm bleibt an",
    description: "Für ein fest montiertes Tablet",
  },
  plant: "Werk",
  pin: {
    description: "Schützt die Stammdaten",
    set: "An",
    unset: "Aus",
    unreadable: "Beschädigt",
  },
  calendar: { title: "Kalender", description: "Feiertage, Betriebsruhe, Sonderschichten" },
  archive: {
    title: "Archiv",
    empty: "Keine archivierten Maschinen",
    machineCount_one: "{{count}} archivierte Maschine",
    machineCount_other: "{{count}} archivierte Maschinen",
  },
  data: "Daten",
  exportDescription: "Dateien für Excel und LibreOffice",
  restore: {
    title: "Sicherung wiederherstellen",
    description: "Ersetzt die Daten auf diesem Gerät",
  },
  deleteAll: { title: "Alle Daten löschen", description: "Setzt Taktlog vollständig zurück" },
  storage: {
    title: "Speicher",
    total: "Etwa {{size}}",
    records: "Datensätze",
    photos: "Fotos ({{photoCount}})",
    exports: "Letzte exportierte Dateien",
    failed: "Der belegte Speicher ließ sich nicht ermitteln.",
  },
  version: "Version {{version}}",
  offline: {
    title: "Funktioniert offline",
    description: "Nur was Sie teilen, verlässt dieses Gerät",
  },
  oeeGuide: {
    title: "Was ist OEE?",
    description: "Die Kennzahl an einem Beispiel erklärt",
    example:
      "Beispiel: eine Stunde bei 30 s pro Teil, mit 10 min Stillstand, 84 Gutteilen und 6 Teilen Ausschuss.",
    availability: "Die Maschine lief 50 von 60 Minuten.",
    performance: "Sie fertigte 90 Teile; 100 waren in dieser Zeit möglich.",
    quality: "84 der 90 Teile waren gut.",
    oee: "84 Gutteile von 120 in einer perfekten Stunde.",
  },
};
