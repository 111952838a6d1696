import { getPhotoPath } from "@/storage/photo-paths";

import { useAppState, useAppStore } from "./store-hooks";

/** Returns a function that maps one of a breakdown's `photoUris` to the absolute URI of its file. */
export function usePhotoFileUri(): (photoUri: string) => string {
  const { documentFiles } = useAppStore().services;
  const databaseName = useAppState((state) => state.databaseName);
  return (photoUri) => documentFiles.getUri(getPhotoPath(databaseName, photoUri));
}
