import { useEffect, useEffectEvent, useRef, useState } from "react";

import {
  type BreakdownFormValues,
  type BreakdownPhoto,
  listNewPhotoUris,
} from "@/domain/breakdown-form-values";
import { MAX_PHOTO_COUNT } from "@/domain/limits";
import type { PhotoSource } from "@/platform/services";
import type { AppStore } from "@/store/app-store";
import { removeBreakdownDraft, storeBreakdownDraft } from "@/store/breakdown-draft";
import { useAppStore } from "@/store/store-hooks";
import { useSubmit } from "@/ui/use-submit";

export type PhotoProblem = "cameraDenied" | "libraryDenied" | "unavailable" | "failed";

export interface PhotoPicking {
  readonly pickPhotos: (source: PhotoSource) => void;
  readonly removePhoto: (index: number) => void;
  readonly isPicking: boolean;
  readonly problem: PhotoProblem | undefined;
}

function discardPhotos(store: AppStore, uris: readonly string[]): void {
  // A file that cannot be removed now expires at a later start.
  void Promise.allSettled([store.services.photoPicker.discardPhotos(uris)]);
}

/** Owns the form's temporary photo files and its stored draft, and removes both on unmount. */
export function usePhotoPicking(
  values: BreakdownFormValues,
  updatePhotos: (getNext: (photos: readonly BreakdownPhoto[]) => BreakdownPhoto[]) => void,
): PhotoPicking {
  const store = useAppStore();
  const [problem, setProblem] = useState<PhotoProblem>();
  const isMountedRef = useRef(false);

  const releaseResources = useEffectEvent(() => {
    discardPhotos(store, listNewPhotoUris(values.photos));
    void removeBreakdownDraft(store);
  });
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      releaseResources();
    };
  }, []);

  const { submit, isSubmitting } = useSubmit(async (source: PhotoSource) => {
    setProblem(undefined);
    // The draft is a precaution, so the picker also opens if it could not be stored.
    await storeBreakdownDraft(store, values);
    const freeCount = MAX_PHOTO_COUNT - values.photos.length;
    const result = await store.services.photoPicker
      .pickPhotos(source, freeCount)
      .catch(() => ({ status: "failed" }) as const);
    await removeBreakdownDraft(store);

    if (result.status === "denied") setProblem(`${source}Denied`);
    if (result.status === "unavailable" || result.status === "failed") setProblem(result.status);
    if (result.status !== "picked") return;
    // Some Android pickers ignore the selection limit, and the form may have closed meanwhile.
    const keptCount = isMountedRef.current ? freeCount : 0;
    discardPhotos(store, result.uris.slice(keptCount));
    const newPhotos = result.uris
      .slice(0, keptCount)
      .map((uri): BreakdownPhoto => ({ kind: "new", uri }));
    updatePhotos((photos) => [...photos, ...newPhotos]);
  });

  function removePhoto(index: number): void {
    discardPhotos(store, listNewPhotoUris(values.photos.slice(index, index + 1)));
    updatePhotos((photos) => photos.filter((_, photoIndex) => photoIndex !== index));
  }

  return { pickPhotos: submit, removePhoto, isPicking: isSubmitting, problem };
}
