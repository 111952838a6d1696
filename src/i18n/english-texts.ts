import { actionsTexts } from "./en/actions";
import { backupTexts } from "./en/backup";
import { breakdownsTexts } from "./en/breakdowns";
import { calendarTexts } from "./en/calendar";
import { captureTexts } from "./en/capture";
import { commonTexts } from "./en/common";
import { dashboardTexts } from "./en/dashboard";
import { evaluationTexts } from "./en/evaluation";
import { exportTexts } from "./en/export";
import { failuresTexts } from "./en/failures";
import { machinesTexts } from "./en/machines";
import { pinTexts } from "./en/pin";
import { plantTexts } from "./en/plant";
import { productsTexts } from "./en/products";
import { reportTexts } from "./en/report";
import { settingsTexts } from "./en/settings";
import { setupTexts } from "./en/setup";
import { shellTexts } from "./en/shell";

export const englishTexts = {
  actions: actionsTexts,
  backup: backupTexts,
  breakdowns: breakdownsTexts,
  calendar: calendarTexts,
  capture: captureTexts,
  common: commonTexts,
  dashboard: dashboardTexts,
  evaluation: evaluationTexts,
  export: exportTexts,
  failures: failuresTexts,
  machines: machinesTexts,
  pin: pinTexts,
  plant: plantTexts,
  products: productsTexts,
  report: reportTexts,
  settings: settingsTexts,
  setup: setupTexts,
  shell: shellTexts,
};
