import { deleteBreakdown } from "@/store/breakdown-commands";
import { confirmFilledIntervals } from "@/store/capture-commands";
import { readFilledIntervals } from "@/store/capture-reads";
import { clearIntervalEntry } from "@/store/interval-commands";
import { runQuery } from "@/store/run-command";

import { MACHINE_ID } from "../support/builders";
import { getLossMinByStart } from "../support/stored-data";
import { readMonthPercents, readMonthTotals } from "../support/stored-figures";
import { addBreakdown, submitBreakdown } from "../support/test-breakdowns";
import {
  captureInterval,
  getInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

const DAY = "2027-01-12";
const SIX = "2027-01-12 06:00";

async function startWithStepperMinutes(
  stepperMinByReasonId: Record<string, number>,
): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, SIX, { goodPcs: 10, stepperMinByReasonId });
  return testStore;
}

test("a breakdown is split among its intervals without capturing them", async () => {
  const testStore = await startStoreWithMachine();

  await addBreakdown(testStore, "2027-01-12 06:30", 90);

  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 30, "07:00": 60 });
  expect(await readMonthTotals(testStore)).toMatchObject({ capturedCount: 0 });
});

test("breakdown minutes in due intervals count in the losses per reason", async () => {
  const testStore = await startStoreWithMachine();

  await addBreakdown(testStore, SIX, 240);

  expect((await readMonthTotals(testStore)).lossMinByReasonId).toEqual({ jam: 240 });
});

test("minutes between two shifts are not allocated", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-11T12:00:00+01:00" });
  await moveClock(testStore, "2027-01-12T08:00:00+01:00");

  await addBreakdown(testStore, "2027-01-11 13:30", 1020);

  expect(await getLossMinByStart(testStore, "2027-01-11")).toEqual({ "13:00": 30 });
  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 30 });
});

test("stepper minutes add to the breakdown minutes", async () => {
  const testStore = await startStoreWithMachine();
  await addBreakdown(testStore, "2027-01-12 06:10", 20);

  await captureInterval(testStore.store, SIX, { stepperMinByReasonId: { jam: 5 } });

  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 25 });
});

test("an edit replaces the rows of that breakdown only", async () => {
  const testStore = await startWithStepperMinutes({ changeover: 5 });
  await addBreakdown(testStore, "2027-01-12 06:10", 20);

  await addBreakdown(testStore, "2027-01-12 08:00", 15, { isNew: false });

  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 5, "08:00": 15 });
});

test("a delete removes the rows of that breakdown only", async () => {
  const testStore = await startWithStepperMinutes({ changeover: 5 });
  const { id } = await addBreakdown(testStore, "2027-01-12 06:50", 20);

  await deleteBreakdown(testStore.store, MACHINE_ID, id);

  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 5 });
});

test("a breakdown over stepper minutes of its reason asks whether it is the same stop", async () => {
  const testStore = await startWithStepperMinutes({ jam: 20 });

  const result = await submitBreakdown(testStore, "2027-01-12 06:10", 20);

  expect(result).toMatchObject({ failure: { code: "sameStopUnanswered", stepperMin: 20 } });
});

test.each([
  { stepperMin: 20, isSameStop: true, lossMin: 20 },
  { stepperMin: 35, isSameStop: true, lossMin: 35 },
  { stepperMin: 5, isSameStop: true, lossMin: 20 },
  { stepperMin: 20, isSameStop: false, lossMin: 40 },
])(
  "$stepperMin stepper minutes and a 20 min breakdown with isSameStop $isSameStop give $lossMin",
  async ({ stepperMin, isSameStop, lossMin }) => {
    const testStore = await startWithStepperMinutes({ jam: stepperMin });

    await addBreakdown(testStore, "2027-01-12 06:10", 20, { isSameStop });

    expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": lossMin });
  },
);

test("a split past plannedMin is refused with the interval and allocates nothing", async () => {
  const testStore = await startWithStepperMinutes({ changeover: 40 });

  const result = await submitBreakdown(testStore, "2027-01-12 06:30", 60);

  const interval = { start: "2027-01-12T06:00:00+01:00" };
  expect(result).toMatchObject({ failure: { code: "lossesExceedPlanned", lossMin: 70, interval } });
  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 40 });
});

test("a planned-off interval holds no breakdown minutes", async () => {
  const testStore = await startStoreWithMachine();
  await addBreakdown(testStore, "2027-01-12 06:30", 40);

  await captureInterval(testStore.store, SIX, { isPlannedOff: true });

  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "07:00": 10 });
});

test("switching a planned-off interval back restores its breakdown minutes", async () => {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, SIX, { isPlannedOff: true });
  await addBreakdown(testStore, "2027-01-12 06:30", 20);

  await clearIntervalEntry(testStore.store, await getInterval(testStore.store, SIX));

  expect(await getLossMinByStart(testStore, DAY)).toEqual({ "06:00": 20 });
});

test("due intervals that a breakdown fills are confirmed together with 0 pieces", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T14:05:00+01:00" });
  const { store } = testStore;
  for (const hour of ["06", "07", "08", "09"]) await captureInterval(store, `${DAY} ${hour}:00`);
  await addBreakdown(testStore, "2027-01-12 10:00", 240);
  const filled = await runQuery(store, (context) => readFilledIntervals(context, MACHINE_ID));

  await confirmFilledIntervals(store, MACHINE_ID, unwrapResult(filled));

  expect(await readMonthPercents(testStore)).toEqual([50, 75, 100, 37.5]);
});

test("confirmFilledIntervals refuses an interval that a breakdown fills in part", async () => {
  const testStore = await startStoreWithMachine();
  const { store } = testStore;
  await addBreakdown(testStore, SIX, 59);

  const result = await confirmFilledIntervals(store, MACHINE_ID, [await getInterval(store, SIX)]);

  expect(result).toMatchObject({ failure: { code: "intervalNotFilled" } });
});
