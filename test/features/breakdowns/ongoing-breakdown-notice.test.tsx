import { screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";

import {
  BREAKDOWN_LOG_URL,
  getLossMinByStart,
  pickTime,
  pressButton,
  readStoredDay,
} from "../../support/breakdown-steps";
import { buildBreakdownInput } from "../../support/builders";
import { advanceTime, renderApp } from "../../support/render-app";
import {
  captureInterval,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

async function startOngoingBreakdown({ store }: TestStore, startTime: string): Promise<void> {
  const startMs = Date.parse(`2027-01-12T${startTime}:00+01:00`);
  const input = buildBreakdownInput({ startMs, durationMin: null });
  unwrapResult(await saveBreakdown(store, input, { isNew: true }));
}

test("the running time follows the clock", async () => {
  const testStore = await startStoreWithMachine();
  await startOngoingBreakdown(testStore, "10:40");
  await renderApp({ services: testStore.services, url: BREAKDOWN_LOG_URL });

  await advanceTime(testStore.services, 60_000);

  expect(screen.getByText("Stopped for 41 min")).toBeOnTheScreen();
});

test("Running again ends the breakdown now with one tap", async () => {
  const testStore = await startStoreWithMachine();
  await startOngoingBreakdown(testStore, "10:40");
  await renderApp({ services: testStore.services, url: BREAKDOWN_LOG_URL });

  await pressButton("Running again");

  const record = await readStoredDay(testStore.services);
  expect(getLossMinByStart(record)).toEqual({ "10:00": 20, "11:00": 20 });
});

test("Running again ends the breakdown at a chosen time", async () => {
  const testStore = await startStoreWithMachine();
  await startOngoingBreakdown(testStore, "10:40");
  await renderApp({ services: testStore.services, url: BREAKDOWN_LOG_URL });
  await pressButton("Running again at another time");
  await pickTime("End", "10:55");

  await pressButton("Running again");

  expect(getLossMinByStart(await readStoredDay(testStore.services))).toEqual({ "10:00": 15 });
});

/** The 11:00 interval is captured early, and the machine then stops from 11:20 to 11:50. */
async function renderStopInCapturedInterval(
  stepperMinByReasonId: Record<string, number>,
): Promise<Awaited<ReturnType<typeof renderApp>>> {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, "2027-01-12 11:00", { stepperMinByReasonId });
  await startOngoingBreakdown(testStore, "11:20");
  testStore.services.clock.setNow("2027-01-12T11:50:00+01:00");
  return renderApp({ services: testStore.services, url: BREAKDOWN_LOG_URL });
}

test("Running again asks whether stepper minutes are the same stop", async () => {
  const { services } = await renderStopInCapturedInterval({ jam: 10 });
  await pressButton("Running again");

  await pressButton("Same stop, count it once");

  expect(getLossMinByStart(await readStoredDay(services))).toEqual({ "11:00": 30 });
});

test("a conflict with a captured interval names it and leads to it", async () => {
  const app = await renderStopInCapturedInterval({ changeover: 40 });
  await pressButton("Running again");

  await pressButton("Open 11:00–12:00");

  expect(app.getPathname()).toBe("/machines/press-1/capture");
});
