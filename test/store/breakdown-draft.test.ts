import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import { createEmptyValues } from "@/features/breakdowns/breakdown-form";
import { recoverBreakdownDraft, storeBreakdownDraft } from "@/store/breakdown-draft";

import { startStoreWithMachine, startTestStore } from "../support/test-store";

const DRAFT: BreakdownFormValues = {
  ...createEmptyValues("b1", "press-1", Date.parse("2027-01-12T11:20:00+01:00")),
  comment: "Guide is bent",
  photos: [{ kind: "new", uri: "file:///picker/first.jpg" }],
};

test("the pending photo survives a second restart", async () => {
  const { store, services } = await startStoreWithMachine();
  await storeBreakdownDraft(store, DRAFT);
  services.photoPicker.pendingUris = ["file:///picker/pending.jpg"];
  await recoverBreakdownDraft(store);

  const draft = await recoverBreakdownDraft((await startTestStore(services)).store);

  expect(draft?.photos.map(({ uri }) => uri)).toEqual([
    "file:///picker/first.jpg",
    "file:///picker/pending.jpg",
  ]);
});

test("a pending photo that cannot be decoded leaves the rest of the draft", async () => {
  const { store, services } = await startStoreWithMachine();
  await storeBreakdownDraft(store, DRAFT);
  services.photoPicker.getPendingPhotos = () => Promise.reject(new Error("Could not load"));

  expect(await recoverBreakdownDraft(store)).toEqual(DRAFT);
});

test("a draft that is 24 hours old keeps its text and loses its expired photos", async () => {
  const { store, services } = await startStoreWithMachine();
  await storeBreakdownDraft(store, DRAFT);
  services.clock.setNow("2027-01-13T11:20:00+01:00");

  expect(await recoverBreakdownDraft(store)).toEqual({ ...DRAFT, photos: [] });
});

test("the draft of a machine that no longer exists is not recovered", async () => {
  const { store } = await startStoreWithMachine();
  await storeBreakdownDraft(store, { ...DRAFT, machineId: "deleted" });

  expect(await recoverBreakdownDraft(store)).toBeUndefined();
});
