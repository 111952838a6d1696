import { deleteBreakdown, endBreakdown } from "@/store/breakdown-commands";
import { saveCapture } from "@/store/capture-commands";

import { buildCaptureEntry, MACHINE_ID } from "../support/builders";
import { getLossMinByStart, listPhotoPaths, listStoredRecords } from "../support/stored-data";
import { addBreakdown, NEW_PHOTO, submitBreakdown, toLocalMs } from "../support/test-breakdowns";
import {
  captureInterval,
  getInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
  type TestStore,
} from "../support/test-store";

const DAY = "2027-01-12";

describe("validation", () => {
  test.each([
    ["2027-01-12 06:00", 0, "breakdownTooShort"],
    ["2027-01-12 06:00", 1.5, "notAnInteger"],
    ["2026-12-01 06:00", 44_641, "breakdownTooLong"],
    ["2027-01-12 23:30", 31, "breakdownEndsAfterToday"],
    ["2027-01-12 11:21", null, "ongoingStartInFuture"],
    ["invalid", 10, "invalidDate"],
  ])("saveBreakdown refuses %s for %s min with %s", async (start, durationMin, code) => {
    const result = await submitBreakdown(await startStoreWithMachine(), start, durationMin);

    expect(result).toMatchObject({ failure: { code } });
  });

  test.each([
    ["2027-01-12 06:00", 1],
    ["2026-12-01 06:00", 44_640],
    ["2027-01-12 23:30", 30],
  ])("saveBreakdown accepts %s for %d min", async (start, durationMin) => {
    const result = await submitBreakdown(await startStoreWithMachine(), start, durationMin);

    expect(result).toMatchObject({ value: { durationMin } });
  });

  test.each([
    ["comment", { comment: "x".repeat(1001) }],
    ["photos", { photos: Array.from({ length: 6 }, () => NEW_PHOTO) }],
    ["reasonId", { reasonId: "unknown" }],
  ])("saveBreakdown refuses an invalid %s", async (field, overrides) => {
    const testStore = await startStoreWithMachine();

    const result = await submitBreakdown(testStore, "2027-01-12 06:00", 10, overrides);

    expect(result).toMatchObject({ failure: { field } });
  });

  test("saveBreakdown refuses an overlap and names the other breakdown", async () => {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2027-01-12 06:10", 20);

    const result = await submitBreakdown(testStore, "2027-01-12 06:20", 20, { id: "second" });

    expect(result).toMatchObject({
      failure: {
        code: "breakdownsOverlap",
        breakdownId: "breakdown-1",
        reasonName: "Material jam",
      },
    });
  });

  test("saveBreakdown finds an overlap with a breakdown from the month before", async () => {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2026-12-12 07:00", 44_640);

    const result = await submitBreakdown(testStore, "2027-01-12 06:59", 5, { id: "second" });

    expect(result).toMatchObject({ failure: { code: "breakdownsOverlap" } });
  });

  test("saveBreakdown accepts two breakdowns that touch", async () => {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2027-01-12 06:10", 20);

    await addBreakdown(testStore, "2027-01-12 06:30", 20, { id: "second" });

    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 40 });
  });
});

test("an edit that moves a breakdown to another month leaves one copy", async () => {
  const testStore = await startStoreWithMachine();
  await addBreakdown(testStore, "2027-01-12 06:10", 20);

  await addBreakdown(testStore, "2026-12-30 06:10", 20, { isNew: false });

  const breakdowns = listStoredRecords(testStore.services).flatMap((record) => record.breakdowns);
  expect(breakdowns).toMatchObject([{ productionDay: "2026-12-30" }]);
});

describe("an ongoing breakdown", () => {
  async function startStoppedMachine(): Promise<TestStore> {
    const testStore = await startStoreWithMachine({ now: "2027-01-12T13:25:00+01:00" });
    await addBreakdown(testStore, "2027-01-12 13:20", null);
    return testStore;
  }

  test("survives a restart", async () => {
    const { store } = await startTestStore((await startStoppedMachine()).services);

    expect(store.state.getState().machineStateById[MACHINE_ID]?.ongoingBreakdown).toMatchObject({
      start: "2027-01-12T13:20:00+01:00",
      durationMin: null,
    });
  });

  test("gives its minutes to an interval when that is captured", async () => {
    const testStore = await startStoppedMachine();
    await moveClock(testStore, "2027-01-12T14:05:00+01:00");

    await captureInterval(testStore.store, "2027-01-12 13:00", { goodPcs: 30 });

    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "13:00": 40 });
  });

  test("prevents an early capture", async () => {
    const { store } = await startStoppedMachine();
    const interval = await getInterval(store, "2027-01-12 13:00");

    const result = await saveCapture(store, interval, buildCaptureEntry({ goodPcs: 30 }));

    expect(result).toMatchObject({ failure: { code: "earlyCaptureWhileStopped" } });
  });

  test("prevents a second one", async () => {
    const testStore = await startStoppedMachine();

    const result = await submitBreakdown(testStore, "2027-01-12 13:24", null, { id: "second" });

    expect(result).toMatchObject({ failure: { code: "breakdownsOverlap", durationMin: null } });
  });

  test("ends now, with rows on the days that passed meanwhile", async () => {
    const testStore = await startStoppedMachine();
    testStore.services.clock.setNow("2027-01-13T06:15:30+01:00");

    await endBreakdown(testStore.store, MACHINE_ID);

    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "13:00": 40 });
    expect(await getLossMinByStart(testStore, "2027-01-13")).toEqual({ "06:00": 15 });
  });

  test("ends after more than 31 days as consecutive breakdowns", async () => {
    const testStore = await startStoppedMachine();
    await moveClock(testStore, "2027-02-13T13:20:00+01:00");

    await endBreakdown(testStore.store, MACHINE_ID);

    expect(
      listStoredRecords(testStore.services).flatMap(({ breakdowns }) => breakdowns),
    ).toMatchObject([
      { start: "2027-01-12T13:20:00+01:00", durationMin: 44_640, reasonId: "jam" },
      { start: "2027-02-12T13:20:00+01:00", durationMin: 1440, reasonId: "jam" },
    ]);
  });

  test("ends at a chosen time", async () => {
    const { store } = await startStoppedMachine();

    const result = await endBreakdown(store, MACHINE_ID, { endMs: toLocalMs("2027-01-12 13:23") });

    expect(result).toMatchObject({ value: { durationMin: 3 } });
  });

  test("names a captured interval that its minutes would overfill", async () => {
    const testStore = await startStoreWithMachine({ now: "2027-01-12T13:20:00+01:00" });
    const entry = { stepperMinByReasonId: { changeover: 30 } };
    await captureInterval(testStore.store, "2027-01-12 13:00", entry);
    await addBreakdown(testStore, "2027-01-12 13:20", null);
    await moveClock(testStore, "2027-01-12T14:05:00+01:00");

    const result = await endBreakdown(testStore.store, MACHINE_ID);

    expect(result).toMatchObject({ failure: { interval: { start: "2027-01-12T13:00:00+01:00" } } });
  });

  test("no longer stops the machine once it is deleted", async () => {
    const { store } = await startStoppedMachine();

    await deleteBreakdown(store, MACHINE_ID, "breakdown-1");

    expect(store.state.getState().machines[0]?.ongoingBreakdownId).toBeUndefined();
  });
});

describe("photo files", () => {
  async function startWithTwoPhotos(): Promise<TestStore> {
    const testStore = await startStoreWithMachine();
    await addBreakdown(testStore, "2027-01-12 06:10", 20, { photos: [NEW_PHOTO, NEW_PHOTO] });
    return testStore;
  }

  test("an edit removes the file of a removed photo only", async () => {
    const testStore = await startWithTwoPhotos();
    const photos = [{ kind: "stored", uri: "photos/press-1/id-2.jpg" } as const];

    await addBreakdown(testStore, "2027-01-12 06:10", 20, { isNew: false, photos });

    expect(listPhotoPaths(testStore.services)).toEqual(["taktlog-a/photos/press-1/id-2.jpg"]);
  });

  test("a delete removes all files of the breakdown", async () => {
    const { store, services } = await startWithTwoPhotos();

    await deleteBreakdown(store, MACHINE_ID, "breakdown-1");

    expect(listPhotoPaths(services)).toEqual([]);
  });
});
