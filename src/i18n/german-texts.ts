import { actionsTexts } from "./de/actions";
import { backupTexts } from "./de/backup";
import { breakdownsTexts } from "./de/breakdowns";
import { calendarTexts } from "./de/calendar";
import { captureTexts } from "./de/capture";
import { commonTexts } from "./de/common";
import { dashboardTexts } from "./de/dashboard";
import { evaluationTexts } from "./de/evaluation";
import { exportTexts } from "./de/export";
import { failuresTexts } from "./de/failures";
import { machinesTexts } from "./de/machines";
import { pinTexts } from "./de/pin";
import { plantTexts } from "./de/plant";
import { productsTexts } from "./de/products";
import { reportTexts } from "./de/report";
import { settingsTexts } from "./de/settings";
import { setupTexts } from "./de/setup";
import { shellTexts } from "./de/shell";

export const germanTexts = {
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
