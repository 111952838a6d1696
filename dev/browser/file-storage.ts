import { strFromU8, strToU8 } from "fflate";

import type { FileStorage } from "@/storage/file-storage";
import type { KeyValueStorage } from "@/storage/key-value-storage";

import { createMapFileStorage } from "../stand-ins/map-file-storage";

/** An image with this source reports a load error without a failed request in the console. */
const MISSING_FILE_URI = "data:image/jpeg;base64,";

/** With this fflate option, each byte is one character of the stored string. */
const LATIN1 = true;

/** The URI fragment carries the file name, which an object URL otherwise lacks. */
function createObjectUri(path: string, bytes: Uint8Array): string {
  // Browsers detect raster formats from the content, but SVG only from the MIME type.
  const isSvg = strFromU8(bytes.subarray(0, 4), LATIN1) === "<svg";
  const blob = new Blob([bytes.slice()], { type: isSvg ? "image/svg+xml" : "" });
  const fileName = path.slice(path.lastIndexOf("/") + 1);
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

/** Holds every file in memory, because `getUri` is synchronous, and writes through to `database`. */
export async function openBrowserFileStorage(database: KeyValueStorage): Promise<FileStorage> {
  const contents = new Map<string, Uint8Array>();
  const urisByPath = new Map<string, string>();

  const storedValues = await database.getMany(await database.getAllKeys());
  for (const [path, value] of Object.entries(storedValues)) {
    if (value !== null) contents.set(path, strToU8(value, LATIN1));
  }

  return createMapFileStorage({
    contents,
    async setFile(path, bytes) {
      await database.setMany({ [path]: strFromU8(bytes, LATIN1) });
      contents.set(path, bytes);
      urisByPath.delete(path);
    },
    async deleteFile(path) {
      await database.removeMany([path]);
      contents.delete(path);
      urisByPath.delete(path);
    },
    getUri(path) {
      const bytes = contents.get(path);
      if (bytes === undefined) return MISSING_FILE_URI;
      const uri = urisByPath.get(path) ?? createObjectUri(path, bytes);
      urisByPath.set(path, uri);
      return uri;
    },
    async readUri(uri) {
      if (uri === MISSING_FILE_URI) throw new Error("sourceUri refers to a missing file");
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },
  });
}
