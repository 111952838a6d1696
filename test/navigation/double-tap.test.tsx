import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createAction } from "../support/action-builders";
import { flushUpdates, renderApp } from "../support/render-app";
import { addBreakdown } from "../support/test-breakdowns";
import { startStoreWithMachine } from "../support/test-store";
import { DASHBOARD_URL, doubleTapButton, FORM_CASES, openFilledForm } from "./forms";

describe.each(FORM_CASES)("a double tap on Save in the $name form", (formCase) => {
  test("saves once and leaves only the form", async () => {
    const app = await openFilledForm(formCase);

    await doubleTapButton("Save");

    expect(screen.getByText(formCase.savedMessage)).toBeOnTheScreen();
    expect(app.services.device.haptics.filter((kind) => kind !== "tap")).toEqual(["success"]);
    expect(app.getPathname()).toBe(formCase.expectedPathname);
  });
});

test.each([
  ["/", /^Press 1, OEE today/],
  ["/", "Add machine"],
  ["/breakdowns", /Belt torn/],
  ["/breakdowns", "New breakdown"],
  ["/actions", /Fit a guide rail/],
  ["/settings", /^CSV export/],
  [DASHBOARD_URL, /^06:00–07:00, /],
])("on %s, a double tap on %s opens one screen", async (url, name) => {
  const testStore = await startStoreWithMachine();
  await addBreakdown(testStore, "2027-01-12 06:30", 20, { comment: "Belt torn" });
  await createAction(testStore.store);
  const app = await renderApp({ services: testStore.services, url });

  await doubleTapButton(name);
  act(() => router.back());
  await flushUpdates();

  expect(app.getPathname()).toBe(url);
});

test("a tap on the screen that a push has just covered opens nothing", async () => {
  const { services } = await startStoreWithMachine();
  const app = await renderApp({ services, url: "/settings" });
  const exportRow = await screen.findByRole("button", { name: /^CSV export/ });
  const deleteAllRow = screen.getByRole("button", { name: /^Delete all data/ });

  fireEvent.press(exportRow);
  fireEvent.press(deleteAllRow);
  await flushUpdates();

  expect(app.getPathname()).toBe("/settings/export");
});
