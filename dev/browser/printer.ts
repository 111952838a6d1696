import type { Printer } from "@/platform/services";
import type { FileStorage } from "@/storage/file-storage";

/**
 * A page cannot render a PDF, so this stores the HTML itself, with the extension that the caller
 * chose. Rename the download to .html to see or print the report.
 */
export function createBrowserPrinter(cacheFiles: FileStorage): Printer {
  return {
    async printToPdf(html, cachePath) {
      const writer = await cacheFiles.openWriter(cachePath);
      await writer.write(new TextEncoder().encode(html));
      await writer.close();
    },
  };
}
