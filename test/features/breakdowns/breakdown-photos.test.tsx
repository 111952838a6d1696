import { fireEvent, screen } from "@testing-library/react-native";

import {
  fillBreakdownForm,
  NEW_BREAKDOWN_URL,
  pressButton,
  readStoredDay,
  typeText,
} from "../../support/breakdown-steps";
import type { FakeServices } from "../../support/fake-services";
import { flushUpdates, renderApp } from "../../support/render-app";
import { startStoreWithMachine } from "../../support/test-store";

const FIRST_PHOTO_URI = "file:///picker/photo-1.jpg";

async function openFilledForm(): Promise<FakeServices> {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url: NEW_BREAKDOWN_URL });
  await fillBreakdownForm("06:30", "20");
  return services;
}

/** Unlike a plain unmount, a killed process writes nothing while its screens disappear. */
async function killAndRestart(services: FakeServices): Promise<void> {
  services.io.failWrites();
  screen.unmount();
  await flushUpdates();
  services.io.clearFailures();
  await renderApp({ services });
}

test("saving copies the photo and discards its temporary file", async () => {
  const services = await openFilledForm();
  await pressButton("Add photo");

  await pressButton("Save");

  expect(services.documentFiles.contents.size).toBe(1);
  expect(services.photoPicker.discardedUris).toEqual([FIRST_PHOTO_URI]);
});

test("discarding the form discards its temporary file", async () => {
  const services = await openFilledForm();
  await pressButton("Add photo");

  await pressButton("Close");
  await pressButton("Discard");

  expect(services.photoPicker.discardedUris).toEqual([FIRST_PHOTO_URI]);
});

test("removing a new photo discards its temporary file", async () => {
  const services = await openFilledForm();
  await pressButton("Library");

  await pressButton("Remove photo 1");

  expect(services.photoPicker.discardedUris).toEqual([FIRST_PHOTO_URI]);
});

test("photos beyond the fifth are discarded", async () => {
  const services = await openFilledForm();
  const uris = ["1", "2", "3", "4", "5", "6"].map((name) => `file:///picker/${name}.jpg`);
  services.photoPicker.result = { status: "picked", uris };

  await pressButton("Library");

  expect(screen.getByText("5 of 5")).toBeOnTheScreen();
  expect(services.photoPicker.discardedUris).toEqual(["file:///picker/6.jpg"]);
});

test("after a failed photo copy, saving again stores the photo once", async () => {
  const services = await openFilledForm();
  await pressButton("Add photo");
  services.io.failWhen(({ operation }) => operation === "copyFrom");
  await pressButton("Save");
  services.io.clearFailures();

  await pressButton("Save");

  expect((await readStoredDay(services)).breakdowns[0]?.photoUris).toHaveLength(1);
  expect(services.documentFiles.contents.size).toBe(1);
});

test("a picker that rejects shows a message", async () => {
  const services = await openFilledForm();
  services.photoPicker.pickPhotos = () => Promise.reject(new Error("Could not load the image"));

  await pressButton("Library");

  expect(screen.getByText(/^The photo could not be added/)).toBeOnTheScreen();
});

test("the hint for a denied permission opens the system settings", async () => {
  const services = await openFilledForm();
  services.photoPicker.result = { status: "denied" };
  await pressButton("Library");

  await pressButton("System settings");

  expect(services.device.systemSettingsOpenCount).toBe(1);
});

test("a photo whose file cannot be loaded shows a placeholder", async () => {
  await openFilledForm();
  await pressButton("Add photo");

  fireEvent(screen.UNSAFE_getByProps({ recyclingKey: FIRST_PHOTO_URI }), "error");

  expect(screen.getByText("Photo missing")).toBeOnTheScreen();
});

test("the form returns with the pending photo after the process ended during a pick", async () => {
  const services = await openFilledForm();
  await typeText("What happened?", "Guide is bent");
  services.photoPicker.pickPhotos = () => new Promise(() => undefined);
  await pressButton("Add photo");
  services.photoPicker.pendingUris = ["file:///picker/pending.jpg"];

  await killAndRestart(services);

  expect(await screen.findByDisplayValue("Guide is bent")).toBeOnTheScreen();
  expect(screen.getByText("1 of 5")).toBeOnTheScreen();
});

test("the form does not return after a pick that finished", async () => {
  const services = await openFilledForm();
  await pressButton("Add photo");

  await killAndRestart(services);

  expect(screen.queryByLabelText("Duration")).toBeNull();
});
