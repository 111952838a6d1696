import type { productsTexts as english } from "../en/products";
import type { Translation } from "../translation";

export const productsTexts: Translation<typeof english> = {
  title: "Produkte",
  add: "Neues Produkt",
  edit: "Produkt bearbeiten",
  search: "Produkte suchen",
  emptyTitle: "Keine Produkte",
  emptyMessage:
    "Diese Maschine rechnet jedes Teil mit {{seconds}} s. Legen Sie Produkte nur an, wenn sie verschiedene Taktzeiten haben.",
  defaultCycle: "Intervalle ohne Produkt rechnen mit den {{seconds}} s pro Teil der Maschine.",
  current: "Aktuell",
  inactive: "Inaktiv",
  deleteTitle: "{{name}} löschen?",
  deleteMessage: "Das Produkt kann beim Erfassen nicht mehr gewählt werden.",
  deleteUsedMessage:
    "Damit wurden Intervalle erfasst, daher bleibt das Produkt inaktiv im Verlauf. Sie können es jederzeit wieder aktivieren.",
  deleted: "{{name}} gelöscht",
  deactivated: "{{name}} ist jetzt inaktiv",
  correction: {
    title: "Taktzeit von {{previous}} s auf {{next}} s",
    scope: "Gilt",
    fromNow: "Ab jetzt",
    fromDate: "Ab Datum",
    fromNowHint:
      "Für eine echte Änderung des Tempos. Bereits erfasste Intervalle behalten ihre Taktzeit und OEE.",
    fromDateHint: "Für einen Wert, der falsch war. Erfasste Intervalle werden neu berechnet.",
    withoutProductHint: "Intervalle mit einem Produkt behalten dessen Taktzeit.",
    firstDay: "Erster Tag",
    calculating: "Wird berechnet",
    saving: "Intervalle werden aktualisiert",
    intervalCount: "Intervalle",
    oeeBefore: "OEE vorher",
    oeeAfter: "OEE nachher",
    noIntervals: "Ab diesem Tag ändert sich kein erfasstes Intervall.",
  },
};
