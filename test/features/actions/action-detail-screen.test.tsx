import { fireEvent, screen } from "@testing-library/react-native";

import {
  ACTION_URL,
  BASELINE_DAY,
  captureJamHours,
  createAction,
  DONE_AT,
  finishMeasurement,
  getStoredAction,
  startMeasurement,
} from "../../support/action-builders";
import type { FakeServices } from "../../support/fake-services";
import { confirmDateTime, flushUpdates, renderApp } from "../../support/render-app";
import { moveClock, startStoreWithMachine, startTestStore } from "../../support/test-store";

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

async function renderOpenAction(): Promise<FakeServices> {
  const { store, services } = await startStoreWithMachine();
  await createAction(store);
  await renderApp({ services, url: ACTION_URL });
  return services;
}

async function readActionAfterRestart(services: FakeServices) {
  return getStoredAction((await startTestStore(services)).store);
}

describe("the effectiveness panel", () => {
  test("marks the figures as provisional on day 7", async () => {
    const testStore = await startMeasurement({ baselineMin: 6, resultMin: 4 });
    await moveClock(testStore, "2027-01-17T16:00:00+01:00");

    await renderApp({ services: testStore.services, url: ACTION_URL });

    expect(await screen.findByText("Day 7 of 14")).toBeOnTheScreen();
    expect(screen.getByText("Provisional")).toBeOnTheScreen();
    expect(screen.getByLabelText("So far, 4.0 min/h, 8 h captured")).toBeOnTheScreen();
  });

  test.each([
    { baselineMin: 6, resultMin: 4, resultHourCount: 7, text: "Not enough data yet" },
    { baselineMin: 0, resultMin: 0, text: "No losses before" },
    { baselineMin: 0, resultMin: 2, text: "The losses began afterwards" },
    { baselineMin: 6, resultMin: 5, text: "The loss did not drop enough" },
  ])("shows $text", async ({ text, ...options }) => {
    const { services } = await finishMeasurement(options);

    await renderApp({ services, url: ACTION_URL });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("gives each day of the chart a text equivalent", async () => {
    const { services } = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    await renderApp({ services, url: ACTION_URL });

    expect(
      await screen.findByLabelText("24 hours from Mon 11 Jan, 15:00: 4.0 min/h"),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText("24 hours from Tue 12 Jan, 15:00: not captured"),
    ).toBeOnTheScreen();
  });

  test("Reopen returns to in progress and keeps the result visible", async () => {
    const { services } = await finishMeasurement({ baselineMin: 6, resultMin: 5 });
    await renderApp({ services, url: ACTION_URL });

    await pressButton("Reopen");

    expect(screen.getByRole("radio", { name: "In progress" })).toBeChecked();
    expect(screen.getByText("−17% (6.0 min/h before, 5.0 min/h after)")).toBeOnTheScreen();
  });
});

test("an open action shows the present loss and the rate that would verify it", async () => {
  const { store, services } = await startStoreWithMachine({ now: DONE_AT });
  await captureJamHours(store, BASELINE_DAY, 6);
  await createAction(store);

  await renderApp({ services, url: ACTION_URL });

  expect(await screen.findByLabelText("Last 14 days, 6.0 min/h, 8 h captured")).toBeOnTheScreen();
  expect(screen.getByLabelText("Target, 4.8 min/h, 20% less")).toBeOnTheScreen();
});

describe("the form", () => {
  test("saves a quick choice of progress", async () => {
    const services = await renderOpenAction();

    fireEvent.press(await screen.findByRole("radio", { name: "75" }));
    await pressButton("Save");

    expect((await readActionAfterRestart(services)).progressPct).toBe(75);
  });

  test.each([
    ["Title", " ", "Please fill this in."],
    ["Progress", "101", "Enter a number from 0 to 100."],
  ])("shows a message for the %s %j", async (label, text, message) => {
    await renderOpenAction();

    fireEvent.changeText(await screen.findByLabelText(label), text);
    await pressButton("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("keeps the typed text when the write fails", async () => {
    const services = await renderOpenAction();
    fireEvent.changeText(await screen.findByLabelText("Owner"), "Tool shop");
    services.io.failWrites();

    await pressButton("Save");

    expect(screen.getByText(/nothing was (changed|saved)/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Owner")).toHaveDisplayValue("Tool shop");
  });

  test("backdates the completion", async () => {
    const services = await renderOpenAction();
    fireEvent.press(await screen.findByRole("radio", { name: "Done" }));

    await pressButton(/^Done on/);
    await confirmDateTime("2027-01-05T00:00:00+01:00");
    await pressButton("Save");

    expect((await readActionAfterRestart(services)).doneAt).toBe("2027-01-05T11:20:00+01:00");
  });

  test("shows a message for a completion time in the future", async () => {
    await renderOpenAction();
    fireEvent.press(await screen.findByRole("radio", { name: "Done" }));

    await pressButton(/^Done at/);
    await confirmDateTime("2027-01-12T18:00:00+01:00");
    await pressButton("Save");

    expect(screen.getByText("This date cannot be in the future.")).toBeOnTheScreen();
  });

  test("keeps doneAt when the title of a verified action changes", async () => {
    const { services } = await finishMeasurement({ baselineMin: 6, resultMin: 4 });
    await renderApp({ services, url: ACTION_URL });

    fireEvent.changeText(await screen.findByLabelText("Title"), "Fit two rails");
    await pressButton("Save");

    expect(await readActionAfterRestart(services)).toMatchObject({
      title: "Fit two rails",
      status: "verified",
      doneAt: DONE_AT,
    });
  });
});
