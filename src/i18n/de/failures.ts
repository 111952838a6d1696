import type { failuresTexts as english } from "../en/failures";
import type { Translation } from "../translation";

export const failuresTexts: Translation<typeof english> = {
  required: "Bitte ausfüllen.",
  textTooLong: "Höchstens {{maxLength}} Zeichen sind möglich.",
  duplicateName: "Der Name „{{name}}“ ist schon vergeben.",
  notAnInteger: "Bitte eine ganze Zahl eingeben, nur Ziffern.",
  notANumber: "Bitte eine Zahl wie 30 oder 2,5 eingeben, ohne Einheit.",
  notPositive: "Bitte eine Zahl größer als 0 eingeben.",
  outOfRange: "Bitte eine Zahl von {{min}} bis {{max}} eingeben.",
  invalidDate: "Bitte ein gültiges Datum wählen.",
  invalidTime: "Bitte eine gültige Uhrzeit wählen.",
  dateInFuture: "Dieses Datum darf nicht in der Zukunft liegen.",
  reversedRange: "Der letzte Tag darf nicht vor dem ersten liegen.",
  rangeTooLong: "Bitte einen Zeitraum von höchstens {{maxDayCount}} Tagen wählen.",
  tooMany: {
    machines: "Taktlog verwaltet höchstens {{maxCount}} Maschinen.",
    shifts: "Eine Maschine kann höchstens {{maxCount}} Schichten haben.",
    breaks: "Eine Schicht kann höchstens {{maxCount}} Pausen haben.",
    reasons: "Eine Maschine kann höchstens {{maxCount}} aktive Verlustgründe haben.",
    products: "Eine Maschine kann höchstens {{maxCount}} aktive Produkte haben.",
    photos: "Eine Störung kann höchstens {{maxCount}} Fotos haben.",
  },
  invalidIntervalMin: "Bitte eines der angebotenen Intervalle wählen.",
  noWeekday: "Bitte mindestens einen Tag wählen.",
  shiftsOverlap: "„{{firstName}}“ und „{{secondName}}“ überschneiden sich.",
  breakOutsideShift: "Eine Pause muss in der Schicht liegen und nach ihrem Beginn enden.",
  breaksOverlap: "Zwei Pausen überschneiden sich.",
  categoryLocked: "Zu „{{name}}“ gibt es schon Daten. Die Kategorie bleibt deshalb fest.",
  machineArchived: "Diese Maschine ist archiviert. Holen Sie sie zuerst aus dem Archiv zurück.",
  machineStopped: "An dieser Maschine steht noch eine Störung an. Beenden Sie sie zuerst.",
  extraShiftOverlaps: "Das überschneidet sich mit „{{shiftName}}“ an {{machineName}}.",
  setupIncomplete: "Diese Maschine braucht mindestens eine Schicht und einen aktiven Verlustgrund.",
  intervalNotStarted: "Dieses Intervall hat noch nicht begonnen.",
  earlyCaptureWhileStopped:
    "Die Maschine steht noch. Beenden Sie die Störung oder warten Sie das Ende des Intervalls ab.",
  lossesExceedPlanned:
    "Die Verluste in {{interval}} ergeben {{lossMin}}, das Intervall hat aber nur {{plannedMin}}.",
  pieceCountUnconfirmed_one: "In diesem Intervall ist höchstens {{pieces}} Teil möglich.",
  pieceCountUnconfirmed_other: "In diesem Intervall sind höchstens {{pieces}} Teile möglich.",
  intervalHasEntry: "Das geht nur mit Intervallen, die noch keinen Eintrag haben.",
  intervalNotFilled: "Eines dieser Intervalle hat sich geändert. Bitte prüfen Sie sie noch einmal.",
  splitOutsideInterval: "Bitte eine Uhrzeit innerhalb von {{interval}} wählen.",
  splitPartWithoutPlannedTime:
    "Ein Abschnitt läge ganz in einer Pause. Bitte eine andere Uhrzeit wählen.",
  intervalsNotConsecutive:
    "Bitte mindestens zwei aufeinanderfolgende Intervalle einer Schicht wählen.",
  breakdownsOverlap:
    "Das überschneidet sich mit der Störung „{{reasonName}}“ ab {{start}} ({{duration}}).",
  overlapsOngoing:
    "Das überschneidet sich mit der laufenden Störung „{{reasonName}}“ seit {{start}}.",
  breakdownTooShort: "Eine Störung dauert mindestens 1 Minute.",
  breakdownTooLong:
    "Eine Störung dauert höchstens {{maxDayCount}} Tage. Wählen Sie ein früheres Ende und tragen Sie den Rest als zweite Störung ein.",
  breakdownEndsAfterToday:
    "Das Ende läge nach dem heutigen Produktionstag. Wählen Sie stattdessen „Steht noch“.",
  ongoingStartInFuture: "Eine laufende Störung kann nicht in der Zukunft beginnen.",
  sameStopUnanswered:
    "Für diesen Grund wurde zu dieser Zeit schon ein Verlust von {{minutes}} erfasst.",
  notFound: "Diesen Eintrag gibt es nicht mehr.",
  storageFull:
    "Der Gerätespeicher ist voll, es wurde nichts gespeichert. Geben Sie Speicher frei und versuchen Sie es erneut.",
  storageFailed:
    "Der Gerätespeicher hat nicht geantwortet, es wurde nichts geändert. Bitte versuchen Sie es erneut.\nDetails: {{detail}}",
  valueTooLarge: "Es wurde nichts gespeichert, weil dieser Datensatz zu groß würde: {{value}}.",
  valueUnreadable:
    "Beschädigt und unverändert belassen: {{value}}. Stellen Sie unter Optionen eine Sicherung wieder her.",
  newerDataVersion:
    "Diese Daten stammen aus einer neueren Version von Taktlog. Aktualisieren Sie die App, um sie zu öffnen. Es wurde nichts geändert.",
  cancelled: "Abgebrochen. Es wurde nichts geändert.",
  notABackup:
    "Diese Datei ist keine Taktlog-Sicherung. Suchen Sie eine Zip-Datei, deren Name mit „taktlog-backup“ beginnt.",
  backupIncomplete:
    "Diese Sicherung ist unvollständig: Ihr Ende fehlt oder ist beschädigt. Kopieren Sie sie noch einmal auf dieses Gerät.",
  backupUnsupportedZip:
    "Diese Zip-Datei hat ein Passwort oder eine unübliche Komprimierung. Wählen Sie das Original oder packen Sie sie ohne Passwort neu.",
  backupNewerVersion:
    "Diese Sicherung stammt aus einer neueren Version von Taktlog. Aktualisieren Sie die App, um sie wiederherzustellen.",
  backupEntryDamaged:
    "„{{path}}“ in dieser Sicherung ist beschädigt. Kopieren Sie die Datei noch einmal oder nehmen Sie eine andere Sicherung.",
  backupEntryMissing:
    "„{{path}}“ fehlt in dieser Sicherung. Nehmen Sie das Original oder eine andere Sicherung.",
  backupEntryInvalid:
    "„{{path}}“ in dieser Sicherung enthält einen ungültigen Datensatz. Nehmen Sie eine andere Sicherung.",
  backupEntryUnsafe:
    "„{{path}}“ in dieser Datei verweist aus der Sicherung heraus. Die Datei wurde abgelehnt.",
  backupEntryTooLarge:
    "„{{path}}“ wird beim Entpacken größer als angegeben oder größer als 50 MB. Die Datei wurde abgelehnt.",
  backupTooLarge:
    "Eine Sicherung fasst höchstens 4 GB und 65.535 Dateien, Ihre Daten brauchen mehr.",
  backupShareFailed:
    "Die Sicherung wurde erstellt, ließ sich aber nicht teilen. Bitte versuchen Sie es erneut.\nDetails: {{detail}}",
  values: {
    schemaVersion: "die Datenversion",
    settings: "die Optionen",
    pin: "die PIN",
    machines: "die Maschinenliste",
    shifts: "die Schichten",
    lossReasons: "die Verlustgründe",
    calendar: "der Kalender",
    products: "die Produkte von {{machineName}}",
    actions: "die Maßnahmen von {{machineName}}",
    day: "{{machineName}}, {{date}}",
    other: "interner Datensatz „{{key}}“",
    unknownMachine: "einer Maschine",
  },
};
