import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { Printer } from "@/platform/services";
import type { FileStorage } from "@/storage/file-storage";

import { deleteIfExists } from "./temporary-files";

/** In points. expo-print defaults to US Letter. */
const A4_SIZE = { width: 595, height: 842 };

/** 12 mm. Only iOS reads this option; Android takes its margins from the `@page` rule. */
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

export function createPrinter(cacheFiles: FileStorage): Printer {
  return {
    async printToPdf(html, cachePath) {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: MARGINS });
      try {
        await cacheFiles.copyFrom(uri, cachePath);
      } finally {
        deleteIfExists(new File(uri));
      }
    },
  };
}
