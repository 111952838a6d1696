import type {
  Device,
  FileExchange,
  HapticKind,
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
  Printer,
} from "@/platform/services";
import type { FileStorage } from "@/storage/file-storage";

import { createBytesReader } from "../../dev/stand-ins/map-file-storage";

export interface FakePhotoPicker extends PhotoPicker {
  readonly requests: { source: PhotoSource; maxCount: number }[];
  /** The reply to every pick. With `null`, each pick returns one new photo. */
  result: PhotoPickResult | null;
  pendingUris: readonly string[];
  readonly discardedUris: string[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    requests: [],
    result: null,
    pendingUris: [],
    discardedUris: [],
    async pickPhotos(source, maxCount) {
      picker.requests.push({ source, maxCount });
      const uri = `file:///picker/photo-${picker.requests.length}.jpg`;
      return picker.result ?? { status: "picked", uris: [uri] };
    },
    async getPendingPhotos() {
      const uris = picker.pendingUris;
      picker.pendingUris = [];
      return uris;
    },
    async discardPhotos(uris) {
      picker.discardedUris.push(...uris);
    },
  };
  return picker;
}

export interface FakeFileExchange extends FileExchange {
  /** `bytes` is the content at the time of sharing. */
  readonly sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[];
  /** With `null`, the user cancels the picker. */
  fileToPick: { name: string; bytes: Uint8Array } | null;
}

export function createFakeFileExchange(readUri: (uri: string) => Uint8Array): FakeFileExchange {
  const exchange: FakeFileExchange = {
    sharedFiles: [],
    fileToPick: null,
    async shareFile(uri, mimeType) {
      exchange.sharedFiles.push({ uri, mimeType, bytes: readUri(uri) });
    },
    async pickFile() {
      const file = exchange.fileToPick;
      if (file === null) return null;
      return { name: file.name, openReader: async () => createBytesReader(file.bytes) };
    },
  };
  return exchange;
}

export interface FakePrinter extends Printer {
  readonly jobs: { html: string; cachePath: string }[];
}

export function createFakePrinter(cacheFiles: FileStorage): FakePrinter {
  const jobs: FakePrinter["jobs"] = [];
  return {
    jobs,
    async printToPdf(html, cachePath) {
      jobs.push({ html, cachePath });
      await cacheFiles.copyFrom("file:///printer/output.pdf", cachePath);
    },
  };
}

export interface FakeDevice extends Device {
  readonly haptics: HapticKind[];
  languageCode: string;
  isKeptAwake: boolean;
  colorScheme: "system" | "light" | "dark";
  systemSettingsOpenCount: number;
}

export function createFakeDevice(languageCode = "en"): FakeDevice {
  const device: FakeDevice = {
    appVersion: "1.0.0",
    haptics: [],
    languageCode,
    isKeptAwake: false,
    colorScheme: "system",
    systemSettingsOpenCount: 0,
    getLanguageCode: () => device.languageCode,
    playHaptic(kind) {
      device.haptics.push(kind);
    },
    setKeepAwake(enabled) {
      device.isKeptAwake = enabled;
    },
    setColorScheme(scheme) {
      device.colorScheme = scheme;
    },
    openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
  };
  return device;
}
