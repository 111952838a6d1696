import { Directory, File, Paths } from "expo-file-system";

// Helpers for the in-memory file system that expo-file-system provides to jest-expo.

export function writeTextFile(uri: string, text: string): string {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

export function listFileUris(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
}

export function clearDeviceFiles(): void {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
