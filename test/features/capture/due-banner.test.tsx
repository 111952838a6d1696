import { screen } from "@testing-library/react-native";

import { renderCapture, typeDigits } from "../../support/capture-actions";
import { advanceTime, flushUpdates } from "../../support/render-app";
import { startStoreWithMachine } from "../../support/test-store";

const MINUTE_MS = 60_000;
const FIRST_RANGE = "06:00–07:00";

test("the due banner appears with a haptic when an interval ends, and leaves the form alone", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T07:59:00+01:00" });
  await renderCapture(testStore, FIRST_RANGE);
  await typeDigits("7");

  testStore.services.clock.advanceMs(MINUTE_MS);
  await flushUpdates(1000);

  expect(screen.getByText("07:00–08:00 · Press 1")).toBeOnTheScreen();
  expect(testStore.services.device.haptics.at(-1)).toBe("warning");
  expect(screen.getByLabelText("Good, 7")).toBeVisible();
});

test("the due banner stays away while no further interval ends", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T08:05:00+01:00" });
  await renderCapture(testStore, FIRST_RANGE);

  await advanceTime(testStore.services, MINUTE_MS);

  expect(testStore.services.device.haptics).toEqual([]);
});
