import { createElement, type ReactElement } from "react";

import type { DateTimePickerProps, PhotoViewerProps, Services } from "@/platform/services";

import { createFakeClock, type FakeClock } from "./fake-clock";
import { createFakeCrypto } from "./fake-crypto";
import { createIoMonitor, type IoMonitor } from "./io-monitor";
import { createMemoryFileStorage, type MemoryFileStorage } from "./memory-file-storage";
import { createMemoryDatabases, type MemoryStorage } from "./memory-storage";
import {
  createFakeDevice,
  createFakeFileExchange,
  createFakePhotoPicker,
  createFakePrinter,
  type FakeDevice,
  type FakeFileExchange,
  type FakePhotoPicker,
  type FakePrinter,
} from "./recording-fakes";

export interface FakeServices extends Services {
  readonly io: IoMonitor;
  readonly databases: Map<string, MemoryStorage>;
  readonly openStorage: (databaseName: string) => MemoryStorage;
  readonly documentFiles: MemoryFileStorage;
  readonly cacheFiles: MemoryFileStorage;
  readonly clock: FakeClock;
  readonly photoPicker: FakePhotoPicker;
  readonly fileExchange: FakeFileExchange;
  readonly printer: FakePrinter;
  readonly device: FakeDevice;
}

// Host elements keep this module free of React Native, so the node project can import it.
function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement("DateTimePicker", { ...props, testID: "date-time-picker" });
}

function FakePhotoViewer(props: PhotoViewerProps): ReactElement {
  return createElement("PhotoViewer", { ...props, testID: "photo-viewer" });
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const io = overrides.io ?? createIoMonitor();
  const cacheFiles = createMemoryFileStorage({ name: "cache", io });
  const documentFiles = createMemoryFileStorage({
    name: "document",
    io,
    readExternalUri: (uri) => cacheFiles.readUri(uri),
  });

  return {
    io,
    ...createMemoryDatabases(io),
    documentFiles,
    cacheFiles,
    clock: createFakeClock(),
    crypto: createFakeCrypto(),
    photoPicker: createFakePhotoPicker(),
    fileExchange: createFakeFileExchange((uri) => documentFiles.readUri(uri)),
    printer: createFakePrinter(cacheFiles),
    device: createFakeDevice(),
    DateTimePicker: FakeDateTimePicker,
    PhotoViewer: FakePhotoViewer,
    ...overrides,
  };
}
