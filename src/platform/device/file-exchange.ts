import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileExchange } from "@/platform/services";
import type { FileReader } from "@/storage/file-storage";

import { copyToTemporaryFile, openFileReader } from "./file-storage";
import { deleteIfExists } from "./temporary-files";

async function openPickedFile(file: File): Promise<FileReader> {
  // iOS picks a local copy. Android picks a content provider's URI, which may not allow seeking.
  if (file.uri.startsWith("file:")) return openFileReader(file);

  const localCopy = await copyToTemporaryFile(file);
  const reader = openFileReader(localCopy);
  return {
    ...reader,
    async close() {
      await reader.close();
      deleteIfExists(localCopy);
    },
  };
}

export const deviceFileExchange: FileExchange = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async pickFile() {
    // Providers report differing MIME types for zip files, and a renamed file has yet another.
    const selection = await File.pickFileAsync({ mimeTypes: "*/*" });
    if (selection.canceled) return null;
    const file = selection.result;
    return { name: file.name, openReader: () => openPickedFile(file) };
  },
};
