import { saveAction } from "@/store/action-commands";
import { addExtraShift } from "@/store/extra-shift-commands";
import { refreshStore } from "@/store/lifecycle";

import { buildShift, MACHINE_ID } from "../support/builders";
import {
  countDueIntervals,
  getStoredTexts,
  listSpans,
  listStoredDays,
  listStoredRecords,
  parseStoredValue,
} from "../support/stored-data";
import {
  captureInterval,
  getInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../support/test-store";
import { resetTimeZone, setTimeZone } from "../support/time-zone";
import { expectDisjointIntervals } from "./model/record-invariants";
import { takeSnapshot } from "./snapshot";

const NOW = "2027-01-12T11:20:00+01:00";
const WRONG_TIMES = [
  ["back a day", "2027-01-11T11:20:00+01:00"],
  ["forward a day", "2027-01-13T11:20:00+01:00"],
  ["forward ten years", "2037-01-12T11:20:00+01:00"],
  ["back to the year 2000", "2000-01-01T01:00:00+01:00"],
  ["back to the epoch", "1970-01-01T01:00:00+01:00"],
];

afterEach(resetTimeZone);

/** Three days of history, with a capture on the first day only. */
async function startWithHistory(): Promise<TestStore> {
  const testStore = await startStoreWithMachine({ now: "2027-01-10T11:20:00+01:00" });
  await captureInterval(testStore.store, "2027-01-10 06:00");
  await moveClock(testStore, NOW);
  return testStore;
}

describe.each(WRONG_TIMES)("a clock set %s", (_, wrongTime) => {
  test("shows the intervals of its date", async () => {
    const testStore = await startWithHistory();

    await moveClock(testStore, wrongTime);

    expect(await listSpans(testStore, wrongTime.slice(0, 10))).toHaveLength(8);
  });

  test("leaves the data as it was once it is corrected", async () => {
    const testStore = await startWithHistory();
    const snapshotBefore = takeSnapshot(testStore.services);

    await moveClock(testStore, wrongTime);
    await moveClock(testStore, NOW);

    expect(takeSnapshot(testStore.services)).toEqual(snapshotBefore);
  });

  test("keeps a capture made meanwhile and does not stall generation", async () => {
    const testStore = await startWithHistory();
    const wrongDay = wrongTime.slice(0, 10);
    await moveClock(testStore, `${wrongDay}T11:20:00+01:00`);
    await captureInterval(testStore.store, `${wrongDay} 07:00`, { goodPcs: 77 });

    await moveClock(testStore, "2027-01-14T11:20:00+01:00");

    const days = ["2027-01-10", "2027-01-11", "2027-01-12", "2027-01-13", "2027-01-14"];
    expect(listStoredDays(testStore.services)).toEqual(expect.arrayContaining(days));
    expect(await getInterval(testStore.store, `${wrongDay} 07:00`)).toMatchObject({ goodPcs: 77 });
  });
});

test("a clock set forward ten years generates 32 days", async () => {
  const testStore = await startStoreWithMachine();

  await moveClock(testStore, "2037-01-12T11:20:00+01:00");

  expect(listStoredDays(testStore.services)).toHaveLength(1 + 32);
});

test("a corrected clock leaves no removed key behind", async () => {
  const testStore = await startWithHistory();
  const keysBefore = [...getStoredTexts(testStore.services).keys()];

  await moveClock(testStore, "2037-01-12T11:20:00+01:00");
  await moveClock(testStore, NOW);

  expect([...getStoredTexts(testStore.services).keys()]).toEqual(keysBefore);
});

test("a machine created under a clock that ran ahead generates days after the correction", async () => {
  const testStore = await startStoreWithMachine({ now: "2037-01-12T11:20:00+01:00" });

  await moveClock(testStore, NOW);
  await moveClock(testStore, "2027-01-14T11:20:00+01:00");

  expect(listStoredDays(testStore.services)).toEqual(["2027-01-12", "2027-01-13", "2027-01-14"]);
});

test("an extra shift long before the machine was created is kept", async () => {
  const testStore = await startStoreWithMachine();
  const extraShift = { id: "extra", name: "Trial", start: "08:00", end: "09:00" };
  const location = { machineId: MACHINE_ID, productionDay: "2025-10-01" };
  unwrapResult(await addExtraShift(testStore.store, { ...extraShift, ...location }));

  await moveClock(testStore, "2027-01-13T11:20:00+01:00");

  expect(await listSpans(testStore, "2025-10-01")).toEqual(["08:00-09:00"]);
});

test("a corrected clock withdraws the result of an action before its day 14", async () => {
  const testStore = await startStoreWithMachine({
    now: "2027-01-11T11:20:00+01:00",
    intervalMin: 480,
  });
  await moveClock(testStore, NOW);
  const action = {
    id: "action-1",
    machineId: MACHINE_ID,
    reasonId: "jam",
    title: "Replace the feeder",
    description: "",
    owner: "",
    dueDate: "2027-01-12",
    progressPct: 100,
    status: "done" as const,
  };
  await captureInterval(testStore.store, "2027-01-11 06:00", { stepperMinByReasonId: { jam: 48 } });
  await captureInterval(testStore.store, "2027-01-12 06:00");
  const doneAtMs = Date.parse("2027-01-12T00:00:00+01:00");
  unwrapResult(await saveAction(testStore.store, { ...action, doneAtMs }, { isNew: true }));
  const readActions = (): unknown => parseStoredValue(testStore.services, "actions:press-1", []);
  await moveClock(testStore, "2037-01-12T11:20:00+01:00");
  const actionsAhead = readActions();

  await moveClock(testStore, NOW);

  expect([actionsAhead, readActions()]).toMatchObject([
    [{ status: "verified" }],
    [{ status: "done" }],
  ]);
});

describe.each(["Europe/London", "Asia/Tokyo", "Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "a change to the time zone %s in the middle of a shift",
  (timeZone) => {
    test("keeps the intervals of that shift", async () => {
      const testStore = await startStoreWithMachine();

      setTimeZone(timeZone);
      await refreshStore(testStore.store);

      expect(await getInterval(testStore.store, "2027-01-12 06:00")).toMatchObject({
        start: "2027-01-12T06:00:00+01:00",
      });
      expect(countDueIntervals(testStore)).toBeGreaterThanOrEqual(5);
    });

    test("continues a 24-hour shift without an overlap", async () => {
      const testStore = await startStoreWithMachine({ shifts: [buildShift({ end: "06:00" })] });

      setTimeZone(timeZone);
      await refreshStore(testStore.store);
      await moveClock(testStore, "2027-01-15T11:20:00+01:00");

      const records = listStoredRecords(testStore.services);
      expectDisjointIntervals(records);
      expect(records.at(-1)?.intervals).toHaveLength(24);
    });
  },
);
