import {
  archiveMachine,
  createMachine,
  deleteMachine,
  saveMachineSetup,
  unarchiveMachine,
} from "@/store/machine-commands";

import { buildMachineSetup, buildReason, MACHINE_ID } from "../support/builders";
import {
  countDueIntervals,
  listPhotoPaths,
  listSpans,
  listStoredDays,
  listStoredKeys,
} from "../support/stored-data";
import { readMonthTotals } from "../support/stored-figures";
import { addBreakdown, NEW_PHOTO, submitBreakdown } from "../support/test-breakdowns";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

describe("createMachine", () => {
  test("stores nothing for an invalid setup", async () => {
    const { store, services } = await startTestStore();

    const result = await createMachine(store, buildMachineSetup({ idealCycleSec: 0 }));

    expect(result).toMatchObject({ failure: { code: "notPositive", field: "idealCycleSec" } });
    expect(listStoredKeys(services)).toEqual([]);
  });

  test("trims the name", async () => {
    const { store } = await startStoreWithMachine({ name: "  Press   1 " });

    expect(store.state.getState().machines).toMatchObject([{ name: "Press 1" }]);
  });

  test("refuses the 51st machine", async () => {
    const { store } = await startTestStore();
    for (let index = 0; index < 50; index += 1) {
      unwrapResult(await createMachine(store, buildMachineSetup({ id: `machine-${index}` })));
    }

    const result = await createMachine(store, buildMachineSetup());

    expect(result).toMatchObject({ failure: { code: "tooMany", maxCount: 50 } });
  });
});

describe("saveMachineSetup", () => {
  async function startWithUsedReason(): Promise<TestStore> {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, "2027-01-12 06:00", {
      stepperMinByReasonId: { jam: 5 },
    });
    return testStore;
  }

  test("keeps a removed reason as inactive only if it has data", async () => {
    const { store } = await startWithUsedReason();

    await saveMachineSetup(store, buildMachineSetup({ reasons: [] }));

    expect(store.state.getState().lossReasons).toMatchObject([{ id: "jam", active: false }]);
  });

  test("keeps a removed reason whose only breakdown lies outside the shifts", async () => {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2027-01-12 03:00", 10);

    await saveMachineSetup(testStore.store, buildMachineSetup({ reasons: [] }));

    expect(testStore.store.state.getState().lossReasons).toMatchObject([{ id: "jam" }]);
  });

  test("refuses another category for a reason that has data", async () => {
    const { store } = await startWithUsedReason();
    const reasons = [buildReason({ category: "quality" })];

    const result = await saveMachineSetup(store, buildMachineSetup({ reasons }));

    expect(result).toMatchObject({ failure: { code: "categoryLocked", name: "Material jam" } });
  });

  test("ignores outdated machine fields that are not part of the setup", async () => {
    const testStore = await startStoreWithMachine();
    const { store } = testStore;
    await addBreakdown(testStore, "2027-01-12 11:00", null);
    const setup = { ...buildMachineSetup(), ongoingBreakdownId: undefined };

    await saveMachineSetup(store, setup);

    expect(store.state.getState().machines[0]?.ongoingBreakdownId).toBe("breakdown-1");
  });
});

describe("deleteMachine", () => {
  /** The id of the second machine starts with the id of the first. */
  async function startWithTwoMachines(): Promise<TestStore> {
    const testStore = await startStoreWithMachine();
    const photos = [NEW_PHOTO];
    await addBreakdown(testStore, "2027-01-12 06:00", 10, { photos });
    await createMachine(testStore.store, buildMachineSetup({ id: "press-10" }));
    const overrides = { machineId: "press-10", reasonId: "press-10-jam", photos };
    await addBreakdown(testStore, "2027-01-12 06:00", 10, overrides);
    return testStore;
  }

  const REMAINING_KEYS = [
    "breakdownLog:press-10:2027-01",
    "calendar",
    "day:press-10:2027-01-12",
    "dayIndex:press-10",
    "lossReasons",
    "machines",
    "monthTotals:press-10:2027-01",
    "schemaVersion",
    "shifts",
    "summary:press-10:2027-01",
  ];

  test("removes the keys and files of that machine only", async () => {
    const { store, services } = await startWithTwoMachines();

    await deleteMachine(store, MACHINE_ID);

    expect(listStoredKeys(services)).toEqual(REMAINING_KEYS);
    expect(listPhotoPaths(services)).toEqual(["taktlog-a/photos/press-10/id-2.jpg"]);
  });

  test("removes the shifts and reasons of that machine", async () => {
    const { store } = await startWithTwoMachines();

    await deleteMachine(store, MACHINE_ID);

    const { shifts, lossReasons } = store.state.getState();
    const machineIds = [...shifts, ...lossReasons].map(({ machineId }) => machineId);
    expect(new Set(machineIds)).toEqual(new Set(["press-10"]));
  });

  test("resumes an interrupted cleanup at the next start", async () => {
    const { store, services } = await startWithTwoMachines();
    services.io.failWhen(({ operation }) => operation === "removeMany");
    unwrapResult(await deleteMachine(store, MACHINE_ID));
    services.io.clearFailures();

    await startTestStore(services);

    expect(listStoredKeys(services)).toEqual(REMAINING_KEYS);
  });
});

describe("archive", () => {
  async function startWithArchivedMachine(): Promise<TestStore> {
    const testStore = await startStoreWithMachine({ now: "2027-01-12T07:20:00+01:00" });
    await captureInterval(testStore.store, "2027-01-12 06:00");
    unwrapResult(await archiveMachine(testStore.store, MACHINE_ID));
    return testStore;
  }

  test("archiveMachine removes the open intervals and keeps the history", async () => {
    const testStore = await startWithArchivedMachine();

    expect(await readMonthTotals(testStore)).toMatchObject({ goodPcs: 90, uncapturedCount: 0 });
  });

  test("an archived machine generates no days", async () => {
    const testStore = await startWithArchivedMachine();

    await moveClock(testStore, "2027-01-20T12:30:00+01:00");

    expect(listStoredDays(testStore.services)).toEqual(["2027-01-12"]);
  });

  test("unarchiveMachine plans the rest of the day without a backlog", async () => {
    const testStore = await startWithArchivedMachine();
    await moveClock(testStore, "2027-01-15T12:30:00+01:00");

    await unarchiveMachine(testStore.store, MACHINE_ID);

    expect(await listSpans(testStore, "2027-01-15")).toEqual(["12:00-13:00", "13:00-14:00"]);
    expect(countDueIntervals(testStore)).toBe(0);
  });

  test("archiveMachine refuses a machine with an ongoing breakdown", async () => {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2027-01-12 11:00", null);

    const result = await archiveMachine(testStore.store, MACHINE_ID);

    expect(result).toMatchObject({ failure: { code: "machineStopped" } });
  });

  test("an archived machine takes no new breakdown", async () => {
    const result = await submitBreakdown(await startWithArchivedMachine(), "2027-01-12 06:00", 5);

    expect(result).toMatchObject({ failure: { code: "machineArchived" } });
  });
});
