import type { actionsTexts as english } from "../en/actions";
import type { Translation } from "../translation";

export const actionsTexts: Translation<typeof english> = {
  newAction: "Neue Maßnahme",
  action: "Maßnahme",
  status: {
    open: "Offen",
    in_progress: "In Bearbeitung",
    done: "Erledigt",
    verified: "Wirksam",
    ineffective: "Nicht wirksam",
  },
  row: {
    overdue: "{{status}} · überfällig",
    measuring: "Erledigt · Tag {{day}} von {{dayCount}}",
    due: "Termin {{date}}",
  },
  list: {
    openCount: "{{count}}\u00A0anstehend",
    overdueCount: "{{count}}\u00A0überfällig",
    measuredCount: "{{count}}\u00A0in Messung",
    emptyTitle: "Noch keine Maßnahmen",
    emptyMessage:
      "Halten Sie fest, was Sie gegen einen Verlust tun. Danach misst Taktlog, ob es gewirkt hat.",
    noMatchTitle: "Keine Maßnahmen mit diesem Status",
    noMatchMessage: "Es gibt Maßnahmen mit einem anderen Status.",
    showAll: "Alle Maßnahmen anzeigen",
    noMachineMessage: "Eine Maßnahme gehört zu einer Maschine und einem ihrer Verlustgründe.",
  },
  form: {
    details: "Details",
    title: "Titel",
    titlePlaceholder: "Was wird getan?",
    inactiveReason: "{{name}} (inaktiv)",
    noReasons:
      "Diese Maschine hat keinen aktiven Verlustgrund. Legen Sie einen in den Stammdaten an.",
    owner: "Verantwortlich",
    ownerPlaceholder: "Person oder Team",
    dueDate: "Termin",
    description: "Beschreibung",
    descriptionPlaceholder: "Ursache, Schritte, benötigte Teile",
    statusAndProgress: "Status und Fortschritt",
    status: "Status",
    progress: "Fortschritt",
    progressChoices: "Schnellauswahl",
    doneDate: "Erledigt am",
    doneTime: "Erledigt um",
    doneHint:
      "Die {{dayCount}} Tage vor diesem Zeitpunkt werden mit den {{dayCount}} Tagen danach verglichen.",
    pendingHint: "Sobald sie erledigt ist, misst Taktlog {{dayCount}} Tage lang, ob sie wirkt.",
    saved: "Maßnahme gespeichert",
    unsaved: "Nicht gespeichert",
  },
  deletion: {
    button: "Maßnahme löschen",
    title: "Diese Maßnahme löschen?",
    message:
      "„{{title}}“ wird mit allen Ergebnissen gelöscht. Die erfassten Verluste bleiben erhalten.",
    done: "Maßnahme gelöscht",
  },
  reopening: {
    button: "Wieder öffnen",
    done: "Wieder geöffnet. Legen Sie Termin und Fortschritt neu fest.",
  },
  effect: {
    title: "Hat es gewirkt?",
    day: "Tag {{day}} von {{dayCount}}",
    noResult: "Kein Ergebnis",
    unit: "{{reasonName}}, Minuten pro Stunde",
    provisionalUnit: "{{reasonName}}, Minuten pro Stunde, vorläufig",
    before: "Vorher",
    after: "Nachher",
    soFar: "Bisher",
    rate: "{{value}} min/h",
    capturedHours: "{{hours}} h erfasst",
    change: "{{change}} (vorher {{before}}, nachher {{after}})",
    rates: "vorher {{before}}, nachher {{after}}",
    measuring: "In Messung, Tag {{day}} von {{dayCount}}",
    provisional: {
      title: "Vorläufig",
      message:
        "Das Ergebnis steht am {{date}} fest. Ab {{reduction}} Rückgang gilt die Maßnahme als wirksam.",
    },
    notEnoughData: {
      title: "Noch nicht genug Daten",
      message:
        "Ein Vergleich braucht {{hours}} erfasste Stunden vorher und {{hours}} nachher. Nachträglich erfasste Intervalle zählen mit.",
    },
    noBaseline: {
      title: "Vorher keine Verluste",
      message:
        "Dieser Grund hatte in den {{dayCount}} Tagen davor keine Verluste, daher gibt es nichts zu vergleichen. Prüfen Sie Verlustgrund und Datum.",
    },
    newLosses: {
      title: "Die Verluste traten erst danach auf",
      message:
        "Dieser Grund hatte vorher keine Verluste, jetzt aber schon. Öffnen Sie die Maßnahme für einen neuen Versuch.",
    },
    ineffective: {
      title: "Der Verlust ist nicht genug gesunken",
      message:
        "Nötig sind mindestens {{reduction}} Rückgang. Öffnen Sie die Maßnahme für einen neuen Versuch.",
    },
  },
  baseline: {
    title: "Ausgangslage",
    noReasonTitle: "Wählen Sie einen Verlustgrund",
    noReasonMessage: "Dann sehen Sie, wie viel Zeit er derzeit kostet, und das Ziel der Maßnahme.",
    lastDays: "Letzte {{dayCount}} Tage",
    goal: "Ziel",
    reduction: "{{reduction}} weniger",
    noData:
      "In den letzten {{dayCount}} Tagen wurde nichts erfasst, daher fehlt noch der Ausgangswert.",
    noLosses:
      "Dieser Grund hatte in den letzten {{dayCount}} Tagen keine Verluste, ein Rückgang wäre also nicht messbar.",
  },
  chart: {
    start: "{{dayCount}} Tage vorher",
    end: "{{dayCount}} Tage nachher",
    done: "Erledigt {{date}}",
    label: "Verlustminuten pro Stunde, Tag für Tag",
    bar: "24 Stunden ab {{start}}: {{value}}",
    notCaptured: "nicht erfasst",
  },
  earlier: {
    title: "Frühere Ergebnisse",
    result: "{{status}} · erledigt {{date}}",
  },
};
