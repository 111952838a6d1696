import type { ActionFields } from "@/domain/action";
import { deleteAction, reopenAction, saveAction } from "@/store/action-commands";
import { readActions } from "@/store/action-reads";
import type { AppStore } from "@/store/app-store";
import { saveBreakdown } from "@/store/breakdown-commands";
import { runQuery } from "@/store/run-command";

import {
  ACTION_REFERENCE,
  BASELINE_DAY,
  captureJamHours,
  RESULT_DAY,
  buildActionInput,
  createAction,
  DONE_AT,
  finishMeasurement,
  getStoredAction,
  startMeasurement,
  WINDOW_END,
} from "../support/action-builders";
import { buildBreakdownInput, MACHINE_ID } from "../support/builders";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
  unwrapResult,
} from "../support/test-store";

function editAction(store: AppStore, overrides: Partial<ActionFields>) {
  return saveAction(store, buildActionInput(overrides), { isNew: false });
}

async function listActions(store: AppStore) {
  return unwrapResult(await runQuery(store, (context) => readActions(context, MACHINE_ID)));
}

describe("saveAction", () => {
  test("trims the texts", async () => {
    const { store } = await startStoreWithMachine();

    await createAction(store, { title: " Fit  a rail ", owner: " Jo ", description: " Steel\n" });

    expect(await getStoredAction(store)).toMatchObject({
      title: "Fit a rail",
      owner: "Jo",
      description: "Steel",
    });
  });

  test("stores one action when a new action is submitted twice", async () => {
    const { store } = await startStoreWithMachine();

    await Promise.all([createAction(store), createAction(store)]);

    expect(await listActions(store)).toHaveLength(1);
  });

  test.each<[string, Partial<ActionFields>]>([
    ["title", { title: "" }],
    ["reasonId", { reasonId: "unknown" }],
  ])("rejects an invalid %s", async (field, overrides) => {
    const { store } = await startStoreWithMachine();

    const result = await saveAction(store, buildActionInput(overrides), { isNew: true });

    expect(result).toEqual({ ok: false, failure: { code: "required", field } });
  });

  test("keeps the stored action when the write fails", async () => {
    const { store, services } = await startStoreWithMachine();
    await createAction(store);
    services.io.failWrites();

    const result = await editAction(store, { title: "Another title" });

    expect(result.ok).toBe(false);
    expect((await getStoredAction(store)).title).toBe("Fit a guide rail");
  });

  test("returns notFound for a deleted action", async () => {
    const { store } = await startStoreWithMachine();

    expect(await editAction(store, {})).toEqual({ ok: false, failure: { code: "notFound" } });
  });

  test("sets doneAt, progressPct and the baseline when the status becomes done", async () => {
    const { store } = await startMeasurement({ baselineMin: 6, resultMin: 4 });

    expect(await getStoredAction(store)).toMatchObject({
      status: "done",
      doneAt: DONE_AT,
      progressPct: 100,
      baselineLossPerHour: 6,
      resultLossPerHour: undefined,
    });
  });

  test("keeps doneAt and the status when the text of a verified action changes", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    await editAction(store, { status: "done", title: "Fit two guide rails" });

    expect(await getStoredAction(store)).toMatchObject({
      title: "Fit two guide rails",
      status: "verified",
      doneAt: DONE_AT,
    });
  });

  test("verifies at once when doneAt is backdated by 14 days", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    const doneAtMs = Date.parse(DONE_AT);
    const action = await createAction(store, { id: "action-2", status: "done", doneAtMs });

    expect(action).toMatchObject({ status: "verified", doneAt: DONE_AT, resultLossPerHour: 4 });
  });

  test("measures again from a changed doneAt", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    await editAction(store, { status: "done", doneAtMs: Date.parse("2027-01-13T15:00:00+01:00") });

    expect(await getStoredAction(store)).toMatchObject({ status: "done", baselineLossPerHour: 5 });
  });

  test("measures again for a changed reasonId", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    await editAction(store, { status: "done", reasonId: "changeover" });

    expect(await getStoredAction(store)).toMatchObject({ status: "done", baselineLossPerHour: 0 });
  });
});

describe("reopenAction", () => {
  test("returns to in_progress and keeps the result in earlierResults", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 5 });

    await reopenAction(store, ACTION_REFERENCE);

    expect(await getStoredAction(store)).toMatchObject({
      status: "in_progress",
      doneAt: undefined,
      earlierResults: [
        {
          doneAt: DONE_AT,
          baselineTotals: { lossMin: 48, plannedMin: 480 },
          resultTotals: { lossMin: 40, plannedMin: 480 },
        },
      ],
    });
  });

  test("lets the next completion start a new measurement", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 5 });
    await reopenAction(store, ACTION_REFERENCE);

    await editAction(store, { status: "done" });

    expect(await getStoredAction(store)).toMatchObject({
      status: "done",
      doneAt: WINDOW_END,
      baselineLossPerHour: 5,
      earlierResults: [{ doneAt: DONE_AT }],
    });
  });
});

test("deleteAction removes only the given action", async () => {
  const { store } = await startStoreWithMachine();
  await createAction(store);
  await createAction(store, { id: "action-2" });

  await deleteAction(store, ACTION_REFERENCE);

  expect(await listActions(store)).toMatchObject([{ id: "action-2" }]);
});

describe("the clock", () => {
  test.each([
    { baselineMin: 6, resultMin: 4, resultHourCount: 8, status: "verified" },
    { baselineMin: 5, resultMin: 4, resultHourCount: 8, status: "verified" },
    { baselineMin: 6, resultMin: 5, resultHourCount: 8, status: "ineffective" },
    { baselineMin: 6, resultMin: 4, resultHourCount: 7, status: "done" },
    { baselineMin: 0, resultMin: 0, resultHourCount: 8, status: "done" },
    { baselineMin: 0, resultMin: 1, resultHourCount: 8, status: "ineffective" },
  ])(
    "sets $status after day 14 for $baselineMin to $resultMin min/h over $resultHourCount h",
    async ({ status, ...options }) => {
      const { store } = await finishMeasurement(options);

      expect((await getStoredAction(store)).status).toBe(status);
    },
  );

  test("leaves the action done in the last minute of day 14", async () => {
    const testStore = await startMeasurement({ baselineMin: 6, resultMin: 4 });

    await moveClock(testStore, "2027-01-25T14:59:00+01:00");

    expect((await getStoredAction(testStore.store)).status).toBe("done");
  });

  test("verifies at the first start after day 14", async () => {
    const { services } = await startMeasurement({ baselineMin: 6, resultMin: 4 });
    services.clock.setNow("2027-01-26T06:00:00+01:00");

    const { store } = await startTestStore(services);

    expect((await getStoredAction(store)).status).toBe("verified");
  });

  test("withdraws the result when it is set back before day 14", async () => {
    const testStore = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    await moveClock(testStore, "2027-01-18T08:00:00+01:00");

    expect(await getStoredAction(testStore.store)).toMatchObject({
      status: "done",
      resultLossPerHour: undefined,
      earlierResults: [],
    });
  });
});

describe("a save inside a window", () => {
  test("verifies when the eighth hour is captured late", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 4, resultHourCount: 7 });

    await captureInterval(store, "2027-01-25 13:00", { stepperMinByReasonId: { jam: 4 } });

    expect((await getStoredAction(store)).status).toBe("verified");
  });

  test("turns verified into ineffective when the result is corrected", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    await captureJamHours(store, RESULT_DAY, 6);

    expect((await getStoredAction(store)).status).toBe("ineffective");
  });

  test("updates the baseline of a running measurement", async () => {
    const { store } = await startMeasurement({ baselineMin: 6, resultMin: 4 });

    await captureJamHours(store, BASELINE_DAY, 10);

    expect((await getStoredAction(store)).baselineLossPerHour).toBe(10);
  });

  test("counts a breakdown that is added to a captured interval", async () => {
    const { store } = await finishMeasurement({ baselineMin: 6, resultMin: 0 });

    unwrapResult(await saveBreakdown(store, buildBreakdownInput(), { isNew: true }));

    expect((await getStoredAction(store)).resultLossPerHour).toBe(2.5);
  });
});
