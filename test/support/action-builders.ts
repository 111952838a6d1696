import type { Action, ActionFields } from "@/domain/action";
import { type ActionReference, readAction, saveAction } from "@/store/action-commands";
import type { AppStore } from "@/store/app-store";
import { runQuery } from "@/store/run-command";

import { MACHINE_ID } from "./builders";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "./test-store";

type ActionInput = ActionReference & ActionFields;

export const ACTION_REFERENCE: ActionReference = { id: "action-1", machineId: MACHINE_ID };
export const ACTION_URL = `/machines/${MACHINE_ID}/actions/action-1`;

export const BASELINE_DAY = "2027-01-11";
export const DONE_AT = "2027-01-11T15:00:00+01:00";
export const RESULT_DAY = "2027-01-12";
/** 14 days after `DONE_AT`. */
export const WINDOW_END = "2027-01-25T15:00:00+01:00";

const TEXT_FIELDS = {
  ...ACTION_REFERENCE,
  reasonId: "jam",
  title: "Fit a guide rail",
  description: "",
  owner: "Maintenance",
  dueDate: "2027-01-20",
  progressPct: 0,
};

export function buildAction(overrides: Partial<Action> = {}): Action {
  const createdAt = "2027-01-04T08:00:00+01:00";
  return { ...TEXT_FIELDS, status: "open", createdAt, earlierResults: [], ...overrides };
}

export function buildActionInput(overrides: Partial<ActionInput> = {}): ActionInput {
  return { ...TEXT_FIELDS, status: "open", ...overrides };
}

export async function createAction(
  store: AppStore,
  overrides: Partial<ActionInput> = {},
): Promise<Action> {
  return unwrapResult(await saveAction(store, buildActionInput(overrides), { isNew: true }));
}

export async function getStoredAction(store: AppStore): Promise<Action> {
  return unwrapResult(await runQuery(store, (context) => readAction(context, ACTION_REFERENCE)));
}

/** Captures `hourCount` hours from 06:00 on `day`, each with `jamMin` minutes of "jam". */
export async function captureJamHours(
  store: AppStore,
  day: string,
  jamMin: number,
  hourCount = 8,
): Promise<void> {
  for (let hour = 6; hour < 6 + hourCount; hour += 1) {
    const start = `${day} ${String(hour).padStart(2, "0")}:00`;
    await captureInterval(store, start, { stepperMinByReasonId: { jam: jamMin } });
  }
}

interface MeasurementOptions {
  /** Minutes of "jam" in each captured hour. */
  readonly baselineMin: number;
  readonly resultMin: number;
  readonly resultHourCount?: number;
}

/** An action done at `DONE_AT`, with one captured shift on each side. The clock is on day 2. */
export async function startMeasurement(options: MeasurementOptions): Promise<TestStore> {
  const testStore = await startStoreWithMachine({ now: DONE_AT });
  await captureJamHours(testStore.store, BASELINE_DAY, options.baselineMin);
  await createAction(testStore.store, { status: "done" });
  await moveClock(testStore, "2027-01-12T16:00:00+01:00");
  await captureJamHours(testStore.store, RESULT_DAY, options.resultMin, options.resultHourCount);
  return testStore;
}

/** Like `startMeasurement`, with the clock at `WINDOW_END`. */
export async function finishMeasurement(options: MeasurementOptions): Promise<TestStore> {
  const testStore = await startMeasurement(options);
  await moveClock(testStore, WINDOW_END);
  return testStore;
}
