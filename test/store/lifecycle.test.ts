import { listDueIntervals } from "@/store/due-intervals";

import { MACHINE_ID } from "../support/builders";
import {
  captureInterval,
  getInterval,
  startStoreWithMachine,
  startTestStore,
} from "../support/test-store";

test("a capture is still there after a restart", async () => {
  const { store, services } = await startStoreWithMachine();
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 77 });

  const restarted = await startTestStore(services);

  expect(await getInterval(restarted.store, "2027-01-12 06:00")).toMatchObject({ goodPcs: 77 });
});

test("a start generates the days on which the app was closed", async () => {
  const { services } = await startStoreWithMachine({ now: "2027-01-11T05:00:00+01:00" });
  services.clock.setNow("2027-01-13T05:00:00+01:00");

  const { store } = await startTestStore(services);

  const { machineStateById, nowMs } = store.state.getState();
  expect(listDueIntervals(machineStateById[MACHINE_ID], nowMs)).toHaveLength(16);
});
