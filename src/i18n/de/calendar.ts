import type { calendarTexts as english } from "../en/calendar";
import type { Translation } from "../translation";

export const calendarTexts: Translation<typeof english> = {
  title: "Kalender",
  subtitle: "Feiertage und Sonderschichten",
  previousMonth: "Vorheriger Monat",
  nextMonth: "Nächster Monat",
  noProduction: "Keine Produktion",
  partlyOff: "Teilweise frei",
  extraShift: "Sonderschicht",
  noShift: "Keine Schicht",
  noShiftOnDay: "An diesem Tag ist keine Schicht geplant.",
  closedMachineCount: "{{closedCount}} frei",
  exceptions: "Ausnahmen",
  noExceptions:
    "Keine in diesem Monat. Wählen Sie einen Tag und tragen Sie „Keine Produktion“ oder eine Sonderschicht ein.",
  noMachinesMessage:
    "Legen Sie zuerst eine Maschine an. Feiertage und Sonderschichten tragen Sie dann hier ein.",
  progress: "Intervalle werden aktualisiert",
  closure: {
    wholeDay: "Ganzer Tag",
    note: "Notiz",
    notePlaceholder: "Optional, etwa „Feiertag“",
    hint: "Diese Zeit zählt nicht zur OEE und muss nicht erfasst werden. Erfasste Intervalle bleiben unverändert.",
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
