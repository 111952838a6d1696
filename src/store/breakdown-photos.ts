import type { BreakdownPhoto } from "@/domain/breakdown-form-values";
import type { Breakdown } from "@/domain/day-record";
import { stageCleanup, stagePhotoRetention } from "@/storage/cleanup";
import { createPhotoUri, getPhotoPath } from "@/storage/photo-paths";
import { commitVersioned } from "@/storage/schema-version";

import type { StoreContext } from "./app-store";

interface PhotoCopy {
  readonly sourceUri: string;
  readonly photoUri: string;
}

/** Commits the target paths as pending cleanup before copying, so that no file can be orphaned. */
export async function copyPhotos(
  context: StoreContext,
  copies: readonly PhotoCopy[],
): Promise<void> {
  if (copies.length === 0) return;
  const { repository, services, databaseName } = context;
  const photoUris = copies.map(({ photoUri }) => photoUri);
  await stageCleanup(repository, { photoUris });
  await commitVersioned(repository);
  for (const { sourceUri, photoUri } of copies) {
    await services.documentFiles.copyFrom(sourceUri, getPhotoPath(databaseName, photoUri));
  }
  await stagePhotoRetention(repository, photoUris);
}

/** Gives each new photo its `photoUri`, and drops stored photos that `stored` does not have. */
export function assignPhotoUris(
  { services }: StoreContext,
  { machineId, photos }: { readonly machineId: string; readonly photos: readonly BreakdownPhoto[] },
  stored: Breakdown | undefined,
): { readonly photoUris: string[]; readonly copies: PhotoCopy[] } {
  const photoUris: string[] = [];
  const copies: PhotoCopy[] = [];
  for (const { kind, uri } of photos) {
    if (kind === "new") {
      const photoUri = createPhotoUri(machineId, services.crypto.createId());
      copies.push({ sourceUri: uri, photoUri });
      photoUris.push(photoUri);
    } else if (stored?.photoUris.includes(uri) === true) photoUris.push(uri);
  }
  return { photoUris, copies };
}
