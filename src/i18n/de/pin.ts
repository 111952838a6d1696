import type { pinTexts as english } from "../en/pin";
import type { Translation } from "../translation";

export const pinTexts: Translation<typeof english> = {
  title: "PIN-Schutz",
  progress: "{{enteredCount}} von {{length}} Ziffern eingegeben",
  prompt: {
    title: "PIN eingeben",
    message: "Dieser Bereich ist mit der PIN geschützt.",
    wrong_one: "Falsche PIN. Noch 1 Versuch, dann ist Taktlog 60 Sekunden gesperrt.",
    wrong_other: "Falsche PIN. Noch {{count}} Versuche.",
  },
  forgotten: {
    action: "PIN vergessen?",
    title: "Ihre Daten bleiben erhalten",
    message: "Eine Sicherung braucht keine PIN und enthält auch keine.",
    backup: "Erstellen Sie eine Sicherung und speichern Sie sie außerhalb dieses Geräts.",
    reinstall: "Deinstallieren Sie Taktlog und installieren Sie es neu.",
    restore: "Stellen Sie die Sicherung wieder her. Die PIN ist dann aus.",
  },
  unreadable: {
    title: "Die gespeicherte PIN ist beschädigt",
    message:
      "Sie lässt sich nicht prüfen, daher bleibt dieser Bereich gesperrt. Ihre Daten sind nicht betroffen.",
  },
  lockout: {
    title: "Taktlog ist gesperrt",
    message: "Die PIN war 5-mal falsch. Offene Eingaben bleiben erhalten.",
    seconds_one: "Sekunde verbleibt",
    seconds_other: "Sekunden verbleiben",
  },
  choose: {
    title: "4-stellige PIN wählen",
    message: "Sie schützt die Stammdaten. Erfasst wird weiter ohne PIN.",
    repeatTitle: "PIN wiederholen",
    repeatMessage: "So sind Tippfehler ausgeschlossen.",
    mismatch: "Die Eingaben stimmen nicht überein. Bitte beginnen Sie noch einmal.",
    backupHint: "PIN vergessen? Sichern, neu installieren, wiederherstellen. Nichts geht verloren.",
    saved: "PIN gespeichert",
  },
  manage: {
    isOn: "Die PIN ist aktiv",
    change: "PIN ändern",
    remove: "PIN entfernen",
    removeTitle: "PIN entfernen?",
    removeMessage:
      "Danach kann jeder an diesem Gerät die Stammdaten ändern und alle Daten löschen.",
    removed: "PIN entfernt",
    guardedTitle: "Nur mit PIN",
    guarded:
      "Stammdaten, Produkte, Kalender und Archiv, PIN ändern, Sicherung wiederherstellen und alle Daten löschen.",
    openTitle: "Immer ohne PIN",
    open: "Erfassen, Störungen, Maßnahmen, Auswertung, Export und Sicherung.",
  },
};
