import { getDayRecord, moveClock, startStoreWithMachine } from "../support/test-store";

async function listKeysReadForDay(day: string): Promise<string[]> {
  const testStore = await startStoreWithMachine({ now: "2027-01-01T08:00:00+01:00" });
  await moveClock(testStore, "2027-01-11T08:00:00+01:00");
  await moveClock(testStore, "2027-01-12T08:00:00+01:00");
  const { store, services } = testStore;
  const previousCallCount = services.io.calls.length;
  await getDayRecord(store, day);
  return services.io.calls.slice(previousCallCount).flatMap(({ keys }) => keys);
}

test("a new day evicts a record from 8 days ago from the cache", async () => {
  expect(await listKeysReadForDay("2027-01-04")).toEqual(["day:press-1:2027-01-04"]);
});

test("a new day keeps a record from 7 days ago in the cache", async () => {
  expect(await listKeysReadForDay("2027-01-05")).toEqual([]);
});
