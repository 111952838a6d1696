import type { calendarTexts as english } from "../en/calendar";
import type { Translation } from "../translation";

export const calendarTexts: Translation<typeof english> = {
  title: "Kalender",
  subtitle: "Feiertage und Sonderschichten",
  previousMonth: "Voriger Monat",
  nextMonth: "Nächster Monat",
  noProduction: "Keine Produktion",
  partlyOff: "Teilweise frei",
  extraShift: "Sonderschicht",
  noShift: "Keine Schicht",
  noShiftOnDay: "An diesem Tag ist keine Schicht geplant.",
  machineCount_one: "{{count}} Maschine",
  machineCount_other: "{{count}} Maschinen",
  closedMachineCount: "{{closedCount}} frei",
  exceptions: "Ausnahmen",
  noExceptions:
    "Keine in diesem Monat. Wählen Sie einen Tag und tragen Sie „Keine Produktion“ oder eine Sonderschicht ein.",
  noMachinesTitle: "Noch keine Maschinen",
  noMachinesMessage:
    "Legen Sie zuerst eine Maschine an. Ihre Feiertage und Sonderschichten stehen dann hier.",
  progress: "Intervalle werden aktualisiert",
  closure: {
    firstDay: "Erster Tag",
    lastDay: "Letzter Tag",
    wholeDay: "Ganzer Tag",
    note: "Notiz",
    notePlaceholder: "Optional, etwa „Feiertag“",
    hint: "Diese Zeit zählt nicht zur OEE und braucht keine Eingabe. Erfasste Intervalle bleiben unverändert.",
    saved: "Als „Keine Produktion geplant“ eingetragen",
  },
  extra: {
    day: "Tag",
    saved: "Sonderschicht eingetragen",
  },
  undo: {
    action: "Aufheben",
    actionFor: "{{title}} aufheben, {{days}}",
    title: "„{{title}}“ aufheben?",
    closureMessage: "Die Intervalle sind wieder geplant, vergangene werden fällig.",
    extraMessage: "Die Intervalle werden entfernt, außer den bereits erfassten.",
    done: "Aus dem Kalender entfernt",
  },
};
