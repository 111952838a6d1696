import { type Dashboard, readDashboard } from "@/store/dashboard-reads";
import { runQuery } from "@/store/run-command";
import type { ShiftReference } from "@/store/shift-search";

import { buildShift, MACHINE_ID } from "../support/builders";
import {
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

const WEEKDAY_SHIFTS = [buildShift({ weekdays: [1, 2, 3, 4, 5] })];
const FRIDAY = "2027-01-15T08:00:00+01:00";

async function getDashboard({ store }: TestStore, selection?: ShiftReference): Promise<Dashboard> {
  const input = { machineId: MACHINE_ID, selection };
  return unwrapResult(await runQuery(store, (context) => readDashboard(context, input)));
}

test("finds the running night shift after midnight", async () => {
  const shifts = [buildShift({ start: "22:00", end: "06:00" })];
  const testStore = await startStoreWithMachine({ now: "2027-01-12T01:55:00+01:00", shifts });

  expect((await getDashboard(testStore)).shift?.productionDay).toBe("2027-01-11");
});

test("shows the first shift of a new machine before it starts", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T03:00:00+01:00" });

  expect((await getDashboard(testStore)).shift?.start).toBe("2027-01-12T06:00:00+01:00");
});

test("on a weekend it shows Friday's shift and names Monday's start", async () => {
  const testStore = await startStoreWithMachine({ now: FRIDAY, shifts: WEEKDAY_SHIFTS });
  await moveClock(testStore, "2027-01-17T10:00:00+01:00");

  expect(await getDashboard(testStore)).toMatchObject({
    shift: { productionDay: "2027-01-15" },
    nextShift: { start: "2027-01-18T06:00:00+01:00" },
  });
});

test("the previous shift and the handover skip days without a shift", async () => {
  const testStore = await startStoreWithMachine({ now: FRIDAY, shifts: WEEKDAY_SHIFTS });
  await moveClock(testStore, "2027-01-18T08:00:00+01:00");

  expect(await getDashboard(testStore)).toMatchObject({
    previous: { productionDay: "2027-01-15" },
    handover: { productionDay: "2027-01-15" },
  });
});

test("a selection after the last shift falls back to the current shift", async () => {
  const dashboard = await getDashboard(await startStoreWithMachine(), {
    productionDay: "2030-01-01",
  });

  expect(dashboard.isCurrent).toBe(true);
});
