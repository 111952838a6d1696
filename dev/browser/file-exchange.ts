import type { FileExchange, PickedFile } from "@/platform/services";

import { createBytesReader } from "../stand-ins/map-file-storage";

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    openReader: async () => createBytesReader(new Uint8Array(await file.arrayBuffer())),
  };
}

export const browserFileExchange: FileExchange = {
  async shareFile(uri) {
    const [objectUrl = uri, fileName = ""] = uri.split("#");
    const link = document.createElement("a");
    link.href = objectUrl;
    link.download = decodeURIComponent(fileName);
    link.click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(file === undefined ? null : createPickedFile(file));
      });
      input.click();
    }),
};
