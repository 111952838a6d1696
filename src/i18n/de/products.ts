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
  deleteTitle: "{{name}} löschen?",
  deleteMessage: "Das Produkt kann beim Erfassen nicht mehr gewählt werden.",
  deleteUsedMessage:
    "Damit wurden Intervalle erfasst, daher bleibt das Produkt inaktiv in der Historie. Sie können es jederzeit wieder aktivieren.",
  deleted: "{{name}} gelöscht",
  deactivated: "{{name}} ist jetzt inaktiv",
  correction: {
    title: "Taktzeit von {{previous}} s auf {{next}} s",
    scope: "Gilt",
    fromNow: "Ab jetzt",
    fromDate: "Ab Datum",
    fromNowHint:
      "Wenn sich der Takt tatsächlich geändert hat. Bereits erfasste Intervalle behalten ihre Taktzeit und OEE.",
    fromDateHint: "Wenn der Wert falsch war. Erfasste Intervalle werden neu berechnet.",
    withoutProductHint: "Intervalle mit einem Produkt behalten dessen Taktzeit.",
    calculating: "Wird berechnet",
    saving: "Intervalle werden aktualisiert",
    oeeBefore: "OEE vorher",
    oeeAfter: "OEE nachher",
    noIntervals: "Ab diesem Tag ändert sich kein erfasstes Intervall.",
  },
};
