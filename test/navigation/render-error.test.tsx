import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/capture-actions";
import { flushUpdates, renderApp } from "../support/render-app";
import { addBreakdown, NEW_PHOTO } from "../support/test-breakdowns";
import { startStoreWithMachine } from "../support/test-store";

const DETAIL_URL = "/machines/press-1/breakdowns/breakdown-1";

/** The breakdown log and detail call `getUri` while they render a photo. */
async function openCrashingScreen(url = DETAIL_URL): Promise<jest.SpyInstance> {
  jest.spyOn(console, "error").mockImplementation();
  const testStore = await startStoreWithMachine();
  await addBreakdown(testStore, "2027-01-12 06:30", 20, {
    comment: "Belt torn",
    photos: [NEW_PHOTO],
  });
  const { services } = testStore;
  const getUri = jest.spyOn(services.documentFiles, "getUri").mockImplementation(() => {
    throw new Error("Injected render error");
  });
  await renderApp({ services, url });
  await flushUpdates();
  return getUri;
}

test("a render error shows the crash screen with the error message", async () => {
  await openCrashingScreen();

  expect(screen.getByText("This screen could not be shown")).toBeOnTheScreen();
  expect(screen.getByText(/Injected render error/)).toBeOnTheScreen();
});

test("Try again shows the screen once the error no longer occurs", async () => {
  const getUri = await openCrashingScreen();
  getUri.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByText("Belt torn")).toBeOnTheScreen();
});

test.each([DETAIL_URL, "/breakdowns"])(
  "a lasting error on %s leads to the machine list",
  async (url) => {
    await openCrashingScreen(url);

    await pressButton("Go to the machines");

    expect(await screen.findByRole("button", { name: /^Press 1, OEE today/ })).toBeOnTheScreen();
  },
);

test("an error in the root layout shows the crash screen, from which the app starts again", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const { services } = await startStoreWithMachine();
  const setColorScheme = jest.spyOn(services.device, "setColorScheme").mockImplementation(() => {
    throw new Error("Injected effect error");
  });
  await renderApp({ services });
  setColorScheme.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: /^Press 1, OEE today/ })).toBeOnTheScreen();
});
