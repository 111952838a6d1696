import { openStorage } from "@/platform/device/storage";
import type { Clock, Crypto, Device, Services } from "@/platform/services";
import type { KeyValueStorage } from "@/storage/key-value-storage";

import { version } from "../../package.json";
import type { DevEnvironment } from "../prepare-scenario";
import {
  DEFAULT_SCENARIO_NAME,
  getScenario,
  isScenarioName,
  type ScenarioName,
  SCENARIOS,
} from "../scenarios";
import { StandInPhotoViewer } from "../stand-ins/photo-viewer";
import { createVolatileStorage } from "../stand-ins/volatile-storage";
import { BrowserDateTimePicker } from "./date-time-picker";
import { browserFileExchange } from "./file-exchange";
import { openBrowserFileStorage } from "./file-storage";
import { browserPhotoPicker } from "./photo-picker";
import { createBrowserPrinter } from "./printer";

// Navigation drops the query string, so both parameters are kept for the lifetime of the tab.
const SCENARIO_KEY = "scenario";
const CLOCK_OFFSET_KEY = "clockOffsetMs";

function resolveScenarioName(query: URLSearchParams): ScenarioName {
  const name = query.get("scenario") ?? sessionStorage.getItem(SCENARIO_KEY);
  if (name === null) return DEFAULT_SCENARIO_NAME;
  if (!isScenarioName(name)) {
    throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(", ")}`);
  }
  sessionStorage.setItem(SCENARIO_KEY, name);
  return name;
}

function createClock(query: URLSearchParams): Clock {
  // An unescaped "+" in the UTC offset is decoded as a space.
  const startTime = query.get("now")?.replace(" ", "+");
  if (startTime !== undefined) {
    const startMs = Date.parse(startTime);
    if (Number.isNaN(startMs)) throw new Error(`Parameter now="${startTime}" is not ISO 8601`);
    sessionStorage.setItem(CLOCK_OFFSET_KEY, String(startMs - Date.now()));
  }
  const offsetMs = Number(sessionStorage.getItem(CLOCK_OFFSET_KEY) ?? 0);
  return { getNowMs: () => Date.now() + offsetMs };
}

/** With the parameter `volatile`, changes stay in memory and the next page load discards them. */
function createStorageOpener(query: URLSearchParams): Services["openStorage"] {
  if (!query.has("volatile")) return openStorage;
  const storagesByName = new Map<string, KeyValueStorage>();
  return (name) => {
    const storage = storagesByName.get(name) ?? createVolatileStorage(openStorage(name));
    storagesByName.set(name, storage);
    return storage;
  };
}

const browserCrypto: Crypto = {
  createId: () => crypto.randomUUID(),
  async hashSha256(text) {
    const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
    const bytes = [...new Uint8Array(digest)];
    return bytes.map((byte) => byte.toString(16).padStart(2, "0")).join("");
  },
};

const browserDevice: Device = {
  appVersion: version,
  getLanguageCode: () => new Intl.Locale(navigator.language).language,
  playHaptic: () => undefined,
  setKeepAwake: () => undefined,
  setColorScheme: () => undefined,
  openSystemSettings: () => console.info("A device opens the system settings here"),
};

export async function openBrowserEnvironment(): Promise<DevEnvironment> {
  const query = new URLSearchParams(location.search);
  const scenarioName = resolveScenarioName(query);
  const { seedName } = getScenario(scenarioName);
  const openDatabase = createStorageOpener(query);
  const documentFiles = await openBrowserFileStorage(openDatabase(`${seedName}-document-files`));
  const cacheFiles = await openBrowserFileStorage(openDatabase(`${seedName}-cache-files`));

  return {
    scenarioName,
    services: {
      openStorage: openDatabase,
      documentFiles,
      cacheFiles,
      clock: createClock(query),
      crypto: browserCrypto,
      photoPicker: browserPhotoPicker,
      fileExchange: browserFileExchange,
      printer: createBrowserPrinter(cacheFiles),
      device: browserDevice,
      DateTimePicker: BrowserDateTimePicker,
      PhotoViewer: StandInPhotoViewer,
    },
  };
}
