import { readDayRange } from "@/storage/day-records";
import { refreshStore } from "@/store/lifecycle";
import { runQuery } from "@/store/run-command";

import { MACHINE_ID } from "../support/builders";
import { captureInterval, moveClock, startStoreWithMachine } from "../support/test-store";

const HOUR_MS = 3_600_000;

test("the state does not grow over a month with the store left open", async () => {
  const { store, services } = await startStoreWithMachine({ now: "2027-01-01T00:00:00+01:00" });
  const stateSizes: number[] = [];

  for (let dayOfMonth = 1; dayOfMonth <= 31; dayOfMonth += 1) {
    for (let tickIndex = 0; tickIndex < 8; tickIndex += 1) {
      services.clock.advanceMs(3 * HOUR_MS);
      await refreshStore(store);
    }
    await captureInterval(store, `2027-01-${String(dayOfMonth).padStart(2, "0")} 06:00`);
    stateSizes.push(JSON.stringify(store.state.getState()).length);
  }

  expect(Math.max(...stateSizes) / (stateSizes[7] ?? 0)).toBeLessThan(1.01);
});

test("a clock tick within a production day does no I/O and keeps the machine state", async () => {
  const testStore = await startStoreWithMachine();
  const { store, services } = testStore;
  await refreshStore(store);
  const { machineStateById, dataVersion } = store.state.getState();
  services.io.calls.length = 0;

  await moveClock(testStore, "2027-01-12T11:21:00+01:00");

  expect(services.io.calls).toEqual([]);
  expect(store.state.getState().machineStateById).toBe(machineStateById);
  expect(store.state.getState().dataVersion).toBe(dataVersion);
});

test("the day cache evicts the oldest of more than 400 records", async () => {
  const { store, services } = await startStoreWithMachine({ intervalMin: 480 });
  for (let monthIndex = 0; monthIndex < 14; monthIndex += 1) {
    services.clock.advanceMs(30 * 24 * HOUR_MS);
    await refreshStore(store);
  }
  services.io.calls.length = 0;

  const range = { firstDay: "2027-01-12", lastDay: "2027-01-12" };
  await runQuery(store, ({ repository }) => readDayRange(repository, MACHINE_ID, range));

  expect(services.io.calls).toMatchObject([{ keys: ["day:press-1:2027-01-12"] }]);
});
