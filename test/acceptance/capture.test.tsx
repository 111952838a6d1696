import { fireEvent, screen } from "@testing-library/react-native";

import {
  pressButton,
  renderCapture,
  renderDashboard,
  typeDigits,
} from "../support/capture-actions";
import { flushUpdates, renderApp } from "../support/render-app";
import {
  getDayRecord,
  getInterval,
  startStoreWithMachine,
  startTestStore,
} from "../support/test-store";

const NOW = "2027-01-12T08:05:00+01:00";

test("check 3: two intervals are due at 08:05", async () => {
  await renderDashboard(await startStoreWithMachine({ now: NOW }));

  expect(screen.getAllByText(/^Due/)).toHaveLength(2);
  expect(screen.getByLabelText("06:00–07:00, Due for 1 h 5 min")).toBeVisible();
  expect(screen.getByLabelText("07:00–08:00, Due for 5 min")).toBeVisible();
});

test("check 4: 90 good, 10 scrap and 10 min down give an OEE of 75.0%", async () => {
  const app = await renderCapture(await startStoreWithMachine({ now: NOW }), "06:00–07:00");

  await typeDigits("90");
  await pressButton("Next");
  await typeDigits("10");
  await pressButton("Material jam, 0");
  await typeDigits("10");
  await pressButton("Save");

  expect(app.getPathname()).toBe("/machines/press-1");
  expect(screen.getByLabelText("Availability, 83.3%")).toBeVisible();
  expect(screen.getByLabelText("Performance, 100.0%")).toBeVisible();
  expect(screen.getByLabelText("Quality, 90.0%")).toBeVisible();
  expect(screen.getByLabelText("OEE this shift, 75.0%")).toBeVisible();
});

test("check 4: the entry takes 8 taps from the machine list on a tablet", async () => {
  const { services } = await startStoreWithMachine({ now: NOW });
  await renderApp({ services, size: "tablet" });
  const taps = ["Capture 2 due", "9", "0", "Next", "1", "0", "Add 10 min to Material jam", "Save"];

  for (const label of taps) {
    fireEvent.press(await screen.findByLabelText(label));
    await flushUpdates();
  }

  const record = await getDayRecord((await startTestStore(services)).store, "2027-01-12");
  expect(taps).toHaveLength(8);
  expect(record.intervals[0]).toMatchObject({ status: "captured", goodPcs: 90, scrapPcs: 10 });
  expect(record.lossEntries).toMatchObject([{ reasonId: "jam", minutes: 10 }]);
});

test("check 5: 70 loss minutes block the save with the limit message", async () => {
  const testStore = await startStoreWithMachine({ now: NOW });
  await renderCapture(testStore, "06:00–07:00");

  await pressButton("Material jam, 0");
  await typeDigits("70");
  await pressButton("Save");

  expect(screen.getByText(/add up to 70 min, but this interval has only 60 min/)).toBeVisible();
  const { store } = await startTestStore(testStore.services);
  expect(await getInterval(store, "2027-01-12 06:00")).toMatchObject({ status: "due" });
});
