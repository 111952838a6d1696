import { screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";

import {
  BREAKDOWN_LOG_URL,
  fillBreakdownForm,
  getLossMinByStart,
  NEW_BREAKDOWN_URL,
  pickTime,
  pressButton,
  pressChip,
  readStoredDay,
  typeText,
} from "../../support/breakdown-steps";
import { buildBreakdownInput, buildReason } from "../../support/builders";
import { confirmDateTime, renderApp } from "../../support/render-app";
import { captureInterval, startStoreWithMachine } from "../../support/test-store";

const DASHBOARD_URL = "/machines/press-1";

test("Still stopped is saved with 4 taps from the dashboard", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url: DASHBOARD_URL });

  await pressButton("Breakdown");
  await pressChip("Still stopped");
  await pressChip("Material jam");
  await pressButton("Save");

  expect((await readStoredDay(services)).breakdowns).toMatchObject([
    { start: "2027-01-12T11:20:00+01:00", durationMin: null, reasonId: "jam" },
  ]);
});

test("saving opens the log, and Back from there returns to the dashboard", async () => {
  const { services } = await startStoreWithMachine();
  const app = await renderApp({ services, url: DASHBOARD_URL });
  await pressButton("Breakdown");
  await fillBreakdownForm("06:30", "20");

  await pressButton("Save");
  expect(app.getPathname()).toBe(BREAKDOWN_LOG_URL);
  await pressButton("Back");

  expect(app.getPathname()).toBe(DASHBOARD_URL);
});

test("the preview lists the minutes per interval and the unallocated rest", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url: NEW_BREAKDOWN_URL });

  await fillBreakdownForm("12:30", "110");

  expect(screen.getByLabelText("12:00–13:00, 30 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("13:00–14:00, 60 min")).toBeOnTheScreen();
  expect(screen.getByText(/^Not counted as a loss: 20 min/)).toBeOnTheScreen();
});

test("a time that is picked after a date stays on that date", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url: NEW_BREAKDOWN_URL });
  await pressButton("Date, Today");
  await confirmDateTime("2027-01-11T12:00:00");

  await pickTime("Start", "06:30");

  expect(screen.getByRole("button", { name: "Date, Yesterday" })).toBeOnTheScreen();
});

test("saving an empty form asks for the duration and the reason", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url: NEW_BREAKDOWN_URL });

  await pressButton("Save");

  expect(screen.getByText("Enter the minutes, or choose “Still stopped”.")).toBeOnTheScreen();
  expect(screen.getByText("Choose a reason.")).toBeOnTheScreen();
});

test("an overlap names the other breakdown before saving", async () => {
  const { services, store } = await startStoreWithMachine();
  await saveBreakdown(store, buildBreakdownInput({ reasonId: "changeover" }), { isNew: true });
  await renderApp({ services, url: NEW_BREAKDOWN_URL });

  await fillBreakdownForm("06:40", "20");

  expect(
    screen.getByText("This overlaps the breakdown “Changeover” from Tue 12 Jan, 06:30 (20 min)."),
  ).toBeOnTheScreen();
});

test("a split past plannedMin is blocked and leads to the interval", async () => {
  const { services, store } = await startStoreWithMachine();
  await captureInterval(store, "2027-01-12 06:00", { stepperMinByReasonId: { changeover: 40 } });
  const app = await renderApp({ services, url: NEW_BREAKDOWN_URL });
  await fillBreakdownForm("06:30", "30");

  await pressButton("Save");
  await pressButton("Open 06:00–07:00");

  expect(app.getPathname()).toBe("/machines/press-1/capture");
});

test.each([
  ["Same stop, count it once", 20],
  ["Another stop, add the minutes", 40],
])("the answer %j to the same-stop question leaves %i min", async (answer, expectedMin) => {
  const { services, store } = await startStoreWithMachine();
  await captureInterval(store, "2027-01-12 06:00", { stepperMinByReasonId: { jam: 20 } });
  await renderApp({ services, url: NEW_BREAKDOWN_URL });
  await fillBreakdownForm("06:30", "20");
  await pressButton("Save");

  await pressButton(answer);

  expect(getLossMinByStart(await readStoredDay(services))).toEqual({ "06:00": expectedMin });
});

test("a failed write shows a message and keeps the form", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url: NEW_BREAKDOWN_URL });
  await fillBreakdownForm("06:30", "20");
  await typeText("What happened?", "Guide is bent");
  services.io.failWrites();

  await pressButton("Save");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Guide is bent")).toBeOnTheScreen();
});

test("a machine without an active reason leads to its setup", async () => {
  const { services } = await startStoreWithMachine({ reasons: [buildReason({ active: false })] });
  const app = await renderApp({ services, url: NEW_BREAKDOWN_URL });

  await pressButton("Open setup");

  expect(app.getPathname()).toBe("/machines/press-1/setup");
});
