import type { BreakdownFormValues, BreakdownPhoto } from "@/domain/breakdown-form-values";
import { type Result, SUCCESS } from "@/domain/failure";
import { MAX_PHOTO_COUNT } from "@/domain/limits";
import { DAY_MS } from "@/domain/time";
import { commitVersioned } from "@/storage/schema-version";

import type { AppStore, StoreContext } from "./app-store";
import { runQuery, runTask } from "./run-command";

// Android may end the app's process while the camera or the photo library is open, so the form is
// stored for that time. These writes are not commands, because no query depends on them.

const DRAFT_KEY = "breakdownDraft";

/** The device removes temporary photos of this age at start. */
const MAX_NEW_PHOTO_AGE_MS = DAY_MS;

export async function readBreakdownDraft({
  repository,
}: StoreContext): Promise<BreakdownFormValues | undefined> {
  return (await repository.breakdownDraftTable.read(DRAFT_KEY)).value;
}

export function storeBreakdownDraft(store: AppStore, draft: BreakdownFormValues): Promise<Result> {
  return runTask(store, async ({ repository }) => {
    repository.breakdownDraftTable.stage(DRAFT_KEY, draft);
    await commitVersioned(repository);
    return SUCCESS;
  });
}

export function removeBreakdownDraft(store: AppStore): Promise<Result> {
  return runTask(store, async (context) => {
    if ((await readBreakdownDraft(context)) === undefined) return SUCCESS;
    context.repository.breakdownDraftTable.stageRemoval(DRAFT_KEY);
    await context.repository.transaction.commit();
    return SUCCESS;
  });
}

/** Adds the photos of the interrupted pick to the stored draft, and resolves with that draft. */
export async function recoverBreakdownDraft(
  store: AppStore,
): Promise<BreakdownFormValues | undefined> {
  const stored = await runQuery(store, readBreakdownDraft);
  if (!stored.ok || stored.value === undefined) return undefined;
  const draft = stored.value;
  if (!store.state.getState().machines.some(({ id }) => id === draft.machineId)) {
    await removeBreakdownDraft(store);
    return undefined;
  }

  const { photoPicker, clock } = store.services;
  // A photo that cannot be decoded must not cost the rest of the form.
  const pendingUris = await photoPicker.getPendingPhotos().catch(() => []);
  const isExpired = clock.getNowMs() - draft.openedAtMs >= MAX_NEW_PHOTO_AGE_MS;
  const photos = [
    ...draft.photos.filter(({ kind }) => kind === "stored" || !isExpired),
    ...pendingUris.map((uri): BreakdownPhoto => ({ kind: "new", uri })),
  ];
  const recovered = { ...draft, photos: photos.slice(0, MAX_PHOTO_COUNT) };
  await storeBreakdownDraft(store, recovered);
  return recovered;
}
