import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { pressButton } from "../support/capture-actions";
import { enterPin } from "../support/enter-pin";
import type { FakeServices } from "../support/fake-services";
import { flushUpdates, renderApp } from "../support/render-app";
import { addBreakdown } from "../support/test-breakdowns";
import { startStoreWithMachine } from "../support/test-store";
import { DASHBOARD_URL, FORM_CASES, openFilledForm } from "./forms";

/** Holds every database write until the returned function is called. */
function suspendWrites(services: FakeServices): () => Promise<void> {
  let resolveGate: () => void;
  const gate = new Promise<void>((resolve) => (resolveGate = resolve));
  for (const storage of services.databases.values()) {
    const setMany = storage.setMany.bind(storage);
    storage.setMany = (entries) => gate.then(() => setMany(entries));
  }
  return async () => {
    resolveGate();
    await flushUpdates();
  };
}

async function pressSystemBack(): Promise<void> {
  act(() => router.back());
  await flushUpdates();
}

describe.each(FORM_CASES)("Back while the $name form saves", (formCase) => {
  test("leaves no discard question once the save has succeeded", async () => {
    const app = await openFilledForm(formCase);
    const resumeWrites = suspendWrites(app.services);
    await pressButton("Save");

    await pressSystemBack();
    await resumeWrites();

    expect(screen.queryByText("Discard your changes?")).toBeNull();
    expect(app.getPathname()).toBe(formCase.expectedPathname);
  });

  test("followed by Discard, completes the save and navigates no further", async () => {
    const app = await openFilledForm(formCase);
    const resumeWrites = suspendWrites(app.services);
    await pressButton("Save");

    await pressSystemBack();
    await pressButton("Discard");
    await resumeWrites();

    expect(screen.getByText(formCase.savedMessage)).toBeOnTheScreen();
    expect(app.getPathname()).toBe(DASHBOARD_URL);
  });
});

test("Back while a breakdown is being deleted closes one screen", async () => {
  const testStore = await startStoreWithMachine();
  await addBreakdown(testStore, "2027-01-12 06:30", 20);
  const app = await renderApp({ services: testStore.services, url: DASHBOARD_URL });
  act(() => router.push("/machines/press-1/breakdowns/breakdown-1"));
  const resumeWrites = suspendWrites(app.services);
  await pressButton("Delete");
  await pressButton("Delete");

  await pressSystemBack();
  await resumeWrites();

  expect(app.getPathname()).toBe(DASHBOARD_URL);
});

test("Back while a PIN is being saved stays in Settings", async () => {
  const app = await renderApp({ url: "/settings" });
  await pressButton(/^Setup PIN/);
  await enterPin("1234");
  const resumeWrites = suspendWrites(app.services);
  await enterPin("1234");

  await pressSystemBack();
  await resumeWrites();

  expect(app.getPathname()).toBe("/settings");
});
