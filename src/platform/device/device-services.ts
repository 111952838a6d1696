import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { Services } from "@/platform/services";

import { AndroidDateTimePicker } from "./android-date-time-picker";
import { nativeDevice } from "./device";
import { deviceFileExchange } from "./file-exchange";
import { createFileStorage } from "./file-storage";
import { IosDateTimePicker } from "./ios-date-time-picker";
import { devicePhotoPicker } from "./photo-picker";
import { createPrinter } from "./printer";
import { openStorage } from "./storage";
import { getCacheRoot, removeExpiredTemporaryFiles } from "./temporary-files";

interface DeviceServicesOptions {
  /** The directory below the document directory that becomes the root of `documentFiles`. */
  readonly documentDirectoryName: string;
  readonly PhotoViewer: Services["PhotoViewer"];
}

export function createDeviceServices(options: DeviceServicesOptions): Services {
  try {
    removeExpiredTemporaryFiles(Date.now());
  } catch (error) {
    console.warn("removeExpiredTemporaryFiles failed and runs again at the next start", error);
  }

  const cacheFiles = createFileStorage(getCacheRoot());
  return {
    openStorage,
    documentFiles: createFileStorage(new Directory(Paths.document, options.documentDirectoryName)),
    cacheFiles,
    clock: { getNowMs: () => Date.now() },
    crypto: {
      createId: () => randomUUID(),
      hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    photoPicker: devicePhotoPicker,
    fileExchange: deviceFileExchange,
    printer: createPrinter(cacheFiles),
    device: nativeDevice,
    DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
    PhotoViewer: options.PhotoViewer,
  };
}
