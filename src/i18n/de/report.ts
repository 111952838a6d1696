import type { reportTexts as english } from "../en/report";
import type { Translation } from "../translation";

export const reportTexts: Translation<typeof english> = {
  button: "Bericht",
  title: "OEE-Bericht",
  createdAt: "Erstellt am {{date}}, {{time}}",
  machineCount_one: "{{count}} Maschine",
  machineCount_other: "{{count}} Maschinen",
  runningPeriod: "Zeitraum läuft noch",
  result: "OEE {{oee}} bei einem Ziel von {{target}}",
  largestLoss:
    "Größter Verlust: {{name}} mit {{duration}}, {{share}} der erfassten Verlustminuten.",
  changeNote: {
    day: "Änderungen (+/−) gelten gegenüber dem Vortag, in Prozentpunkten.",
    week: "Änderungen (+/−) gelten gegenüber der Vorwoche, in Prozentpunkten.",
    month: "Änderungen (+/−) gelten gegenüber dem Vormonat, in Prozentpunkten.",
    year: "Änderungen (+/−) gelten gegenüber dem Vorjahr, in Prozentpunkten.",
  },
  leftOut: "Nicht lesbar und deshalb nicht in diesen Zahlen enthalten: {{names}}",
  method: "OEE = Verfügbarkeit × Leistung × Qualität, nur aus erfassten Intervallen.",
  reliabilityNote: "MTTR: mittlere Reparaturzeit. MTBF: mittlere Laufzeit zwischen Störungen.",
  legend: {
    onTarget: "Ab der Ziellinie",
    near: "Bis 10 Pkt. darunter",
    below: "Weiter darunter",
    scrap: "Ausschuss (oben)",
  },
  breakdowns: {
    title: "Längste Störungen",
    ongoing: "Steht noch",
    empty: "Keine Störungen in diesem Zeitraum.",
  },
  actions: {
    title: "Maßnahmen und ihre Wirkung",
    shownCount: "{{shownCount}} von {{totalCount}} aufgeführt",
    empty: "Keine Maßnahmen in diesem Zeitraum.",
    unreadable: "Die Maßnahmen sind nicht lesbar und fehlen deshalb: {{names}}",
  },
  columns: { target: "Ziel", gap: "Abstand", lost: "Verlust", share: "Anteil" },
  failure: {
    title: "Kein Bericht geteilt",
    emptyPeriod: "In diesem Zeitraum wurde nichts erfasst, daher gibt es keinen Bericht.",
    storageFull:
      "Das Gerät ist zu voll für das PDF. Schaffen Sie Platz und versuchen Sie es erneut.",
    printFailed: "Das PDF ließ sich nicht erstellen. Bitte versuchen Sie es erneut.",
    shareFailed:
      "Das PDF wurde erstellt, ließ sich aber nicht teilen. Bitte versuchen Sie es erneut.",
  },
};
