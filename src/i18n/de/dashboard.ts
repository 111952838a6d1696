import type { dashboardTexts as english } from "../en/dashboard";
import type { Translation } from "../translation";

export const dashboardTexts: Translation<typeof english> = {
  capture: "Erfassen",
  captureInterval: "{{interval}} erfassen",
  oeeThisShift: "OEE der Schicht",
  scrapShare: "{{share}} aller Teile",
  shift: {
    previous: "Vorherige Schicht",
    next: "Nächste Schicht",
    current: "Zur aktuellen Schicht",
    chooseDay: "Tag wählen",
  },
  interval: {
    dueFor: "Fällig seit {{duration}}",
    minutesLeft: "Offen · noch {{duration}}",
    pieces: "{{good}} von {{possible}} Teilen",
    loss: "{{reason}} {{minutes}}",
  },
  losses: {
    title: "Größte Verluste",
    pareto: "Pareto",
    empty: "Keine Verluste in dieser Schicht erfasst.",
  },
  nextShift: {
    title: "Gerade läuft keine Schicht",
    starts: "Nächste Schicht: {{day}}, {{time}}",
    none: "Für die nächsten Wochen ist keine Schicht geplant.",
  },
  empty: {
    title: "Noch keine Intervalle",
    message: "Die Intervalle erscheinen hier, sobald eine Schicht dieser Maschine beginnt.",
    noShiftTitle: "Diese Maschine hat keine Schicht",
    noShiftMessage:
      "Legen Sie in den Stammdaten eine Schicht an, dann erscheinen hier die Intervalle.",
    archivedMessage: "Vor der Archivierung wurde für diese Maschine nichts erfasst.",
  },
  archived: {
    title: "Diese Maschine ist archiviert",
    message: "Sie erhält keine neuen Intervalle. Die Historie bleibt erhalten.",
  },
  older: {
    message_one: "{{count}} Intervall ist seit über einer Woche fällig.",
    message_other: "{{count}} Intervalle sind seit über einer Woche fällig.",
    action: "Ältestes anzeigen",
  },
  filled: {
    message_one: "In {{count}} fälligen Intervall stand die Maschine durchgehend.",
    message_other: "In {{count}} fälligen Intervallen stand die Maschine durchgehend.",
    action: "0 Stück bestätigen",
    title_one: "{{count}} Intervall mit 0 Stück erfassen?",
    title_other: "{{count}} Intervalle mit 0 Stück erfassen?",
    range: "Von {{start}} bis {{end}}. Sie können jedes später korrigieren.",
    confirm: "Bestätigen",
    done_one: "{{count}} Intervall erfasst",
    done_other: "{{count}} Intervalle erfasst",
  },
  handover: {
    title: "Übergabe von {{shiftName}}",
    oee: "OEE {{value}}",
    noteCount_one: "{{count}} Notiz",
    noteCount_other: "{{count}} Notizen",
    uncapturedCount: "{{uncapturedCount}} nicht erfasst",
    uncaptured: "Nicht erfasst",
    notes: "Notizen",
    nothingToReport: "Keine Notizen, keine Störungen, und alles ist erfasst.",
    openShift: "Diese Schicht öffnen",
  },
};
