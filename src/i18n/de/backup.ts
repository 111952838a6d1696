import type { backupTexts as english } from "../en/backup";
import type { Translation } from "../translation";

export const backupTexts: Translation<typeof english> = {
  title: "Sicherung",
  subtitle: "Alle Daten und Fotos in einer Datei",
  status: {
    never: "Noch keine Sicherung",
    last: "Letzte Sicherung: {{date}}, {{time}}",
    reminder: "Daten von mehr als einer Woche liegen nur auf diesem Gerät.",
    action: "Sichern",
  },
  create: {
    action: "Sicherung erstellen",
    explanation:
      "Ihre Daten liegen nur auf diesem Gerät. Bewahren Sie eine Sicherung an einem anderen Ort auf, etwa auf einem USB-Stick oder PC. Sie lässt sich auf jedem Tablet oder Smartphone wiederherstellen.",
    progress: "Sicherung wird erstellt",
    failed: "Die Sicherung ist fehlgeschlagen",
    created: "Sicherung erstellt",
    checkCopy:
      "Taktlog erfährt nicht, wo die Datei abgelegt wurde. Bitte prüfen Sie, ob sie angekommen ist.",
    shareAgain: "Erneut teilen",
    nothingTitle: "Noch nichts zu sichern",
    nothingMessage: "Sobald Sie eine Maschine angelegt haben, können Sie ihre Daten hier sichern.",
    tooLargeTitle: "Zu viel für eine Sicherung",
    tooLargeMessage:
      "Eine Sicherung fasst höchstens 4 GB und 65.535 Dateien. Alle Einträge passen hinein, wenn die Fotos von vor dem {{date}} entfallen. Diese Fotos bleiben auf dem Gerät.",
    tooLargeConfirm: "Ältere Fotos weglassen",
  },
  scope: {
    title: "Das enthält eine Sicherung",
    setup: "Maschinen und Stammdaten",
    setupDetail: "Schichten, Verlustgründe, Produkte, Kalender und Optionen",
    intervals: "Alle Intervalle",
    intervalsDetail: "Stückzahlen, Verlustminuten und Notizen",
    breakdowns: "Störungen",
    breakdownsDetail: "Mit Kommentaren und Fotos",
    actions: "Maßnahmen",
    actionsDetail: "Mit ihrer gemessenen Wirkung",
    pin: "Ohne PIN",
    pinDetail: "Die Datei hat kein Passwort, bewahren Sie sie sicher auf",
    limit:
      "Eine Sicherung fasst bis zu 4 GB und 65.535 Dateien. Darüber hinaus können Sie die älteren Fotos weglassen.",
  },
  contents: {
    title: "In dieser Sicherung",
    machines: "Maschinen",
    photos: "Fotos",
    skipped_one: "{{count}} beschädigter Datensatz fehlt in dieser Sicherung",
    skipped_other: "{{count}} beschädigte Datensätze fehlen in dieser Sicherung",
    placeholders:
      "Ihre Historie bleibt erhalten. Nach dem Wiederherstellen heißen sie #1, #2 und so weiter: Bitte umbenennen und die Angaben prüfen.",
    missingPhotos_one: "{{count}} Foto war nicht auffindbar und fehlt in dieser Sicherung",
    missingPhotos_other: "{{count}} Fotos waren nicht auffindbar und fehlen in dieser Sicherung",
    olderPhotos: "Fotos von vor dem {{date}} sind nicht in dieser Sicherung.",
  },
  progress: {
    message: "Bitte lassen Sie Taktlog geöffnet.",
  },
  current: {
    title: "Jetzt auf diesem Gerät",
    damaged: "Daten, die sich nicht öffnen lassen",
    empty: "Noch keine Daten, es geht also nichts verloren.",
    backUpFirst: "Zuerst sichern",
  },
  restore: {
    title: "Wiederherstellen",
    subtitle: "Aus einer Sicherungsdatei",
    chooseTitle: "Sicherung auswählen",
    chooseMessage:
      "Suchen Sie eine Zip-Datei, deren Name mit „taktlog-backup“ beginnt. Sie sehen ihren Inhalt, bevor etwas ersetzt wird.",
    choose: "Datei wählen",
    chooseAnother: "Andere Datei",
    failedTitle: "Nichts wiederhergestellt, nichts geändert",
    warning:
      "Das Wiederherstellen ersetzt alles auf diesem Gerät. Erst wenn die ganze Sicherung geprüft ist, ändert sich etwas. Die PIN bleibt, wie sie ist.",
    action: "Wiederherstellen",
    confirmTitle: "Alle Daten ersetzen?",
    confirmMessage:
      "Alles auf diesem Gerät wird durch die Sicherung vom {{date}} ersetzt. Was nicht in dieser Sicherung steht, geht verloren.",
    confirm: "Ersetzen",
    progress: "Sicherung wird geprüft und eingelesen",
    done: "Sicherung wiederhergestellt",
  },
  deleteAll: {
    title: "Alle Daten löschen",
    subtitle: "Setzt Taktlog vollständig zurück",
    scope: "Das wird gelöscht",
    settings: "Optionen und PIN",
    settingsDetail: "Auch Exporte, die noch auf diesem Gerät liegen",
    warning:
      "Das lässt sich nicht rückgängig machen. Nur eine extern aufbewahrte Sicherung bringt die Daten zurück.",
    confirmTitle: "Alle Daten löschen?",
    confirmMessage:
      "Alle Maschinen, Einträge, Fotos und die PIN werden endgültig von diesem Gerät gelöscht.",
    confirm: "Alles löschen",
    failedTitle: "Es wurde nichts gelöscht",
    done: "Alle Daten gelöscht",
  },
  recovery: {
    damaged: "Beschädigt und unverändert belassen: {{value}}.",
    title: "Das können Sie tun",
    backup: "Den Rest sichern",
    backupDetail:
      "Sichert alles, was noch lesbar ist. Diese Datei können Sie danach wiederherstellen.",
    restore: "Sicherung wiederherstellen",
    restoreDetail: "Ersetzt die Daten auf diesem Gerät durch eine Sicherungsdatei.",
    deleteAll: "Neu anfangen",
    deleteAllDetail: "Löscht alle Daten auf diesem Gerät.",
  },
};
