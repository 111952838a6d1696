import { getStoredTexts } from "../support/stored-data";
import { readMonthTotals } from "../support/stored-figures";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
} from "../support/test-store";

test.each([
  ["2027-02", "2027-02-28", "2027-03-01"],
  ["2027-04", "2027-04-30", "2027-05-01"],
  ["2027-12", "2027-12-31", "2028-01-01"],
])("a rebuild of %s ends with its last day", async (month, lastDay, nextDay) => {
  const testStore = await startStoreWithMachine({ now: `${lastDay}T12:00:00Z` });
  await moveClock(testStore, `${nextDay}T12:00:00Z`);
  await captureInterval(testStore.store, `${lastDay} 06:00`, { goodPcs: 70 });
  await captureInterval(testStore.store, `${nextDay} 06:00`, { goodPcs: 11 });
  getStoredTexts(testStore.services).delete(`monthTotals:press-1:${month}`);

  const totals = await readMonthTotals(await startTestStore(testStore.services), month);

  expect(totals.goodPcs).toBe(70);
});
