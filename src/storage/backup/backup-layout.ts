// Paths inside a backup. A photo's path is its `photoUri`.

export const MANIFEST_PATH = "manifest.json";
export const SETTINGS_PATH = "data/settings.json";
export const MACHINES_PATH = "data/machines.json";
export const SHIFTS_PATH = "data/shifts.json";
export const LOSS_REASONS_PATH = "data/loss-reasons.json";
export const CALENDAR_PATH = "data/calendar.json";

const PLANT_PATHS = [SETTINGS_PATH, MACHINES_PATH, SHIFTS_PATH, LOSS_REASONS_PATH, CALENDAR_PATH];

export function getProductsPath(machineId: string): string {
  return `data/machines/${machineId}/products.json`;
}

export function getActionsPath(machineId: string): string {
  return `data/machines/${machineId}/actions.json`;
}

/** JSON Lines with one packed day record per line, so that no single parse needs much memory. */
export function getMonthPath(machineId: string, month: string): string {
  return `data/machines/${machineId}/${month}.jsonl`;
}

interface MachineMonths {
  readonly machineId: string;
  readonly months: readonly string[];
}

/** Every entry except the manifest and the photos. */
export function listDataPaths(machineMonths: readonly MachineMonths[]): string[] {
  const machinePaths = machineMonths.flatMap(({ machineId, months }) => [
    getProductsPath(machineId),
    getActionsPath(machineId),
    ...months.map((month) => getMonthPath(machineId, month)),
  ]);
  return [...PLANT_PATHS, ...machinePaths];
}
