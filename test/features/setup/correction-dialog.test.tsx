import { screen } from "@testing-library/react-native";

import type { FakeServices } from "../../support/fake-services";
import { renderApp } from "../../support/render-app";
import { captureInterval, startStoreWithMachine } from "../../support/test-store";
import { fillField, loadStoredState, pressButton, selectOption } from "./form-actions";

const url = "/machines/press-1/setup";

/** One interval is captured with 90 good pieces at 30 s, and the cycle time changes to 20 s. */
async function openCorrectionDialog(): Promise<FakeServices> {
  const { store, services } = await startStoreWithMachine();
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 90 });
  await renderApp({ services, url });
  await fillField("Ideal cycle time", "20");
  await pressButton("Save");
  return services;
}

test("a changed cycle time without captured intervals saves without a question", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });
  await fillField("Ideal cycle time", "20");

  await pressButton("Save");

  expect((await loadStoredState(services)).machines).toMatchObject([{ idealCycleSec: 20 }]);
});

test("“From now on” keeps the OEE of captured intervals", async () => {
  await openCorrectionDialog();

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /OEE today 75\.0%/ })).toBeOnTheScreen();
});

test("“From a date” previews the interval count and the OEE before and after", async () => {
  await openCorrectionDialog();

  await selectOption("From a date");

  expect(await screen.findByLabelText("Intervals, 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("OEE before, 75.0%")).toBeOnTheScreen();
  expect(screen.getByLabelText("OEE after, 50.0%")).toBeOnTheScreen();
});

test("“From a date” recalculates captured intervals", async () => {
  await openCorrectionDialog();
  await selectOption("From a date");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /OEE today 50\.0%/ })).toBeOnTheScreen();
});

test("a failed correction shows a message and keeps the form", async () => {
  const services = await openCorrectionDialog();
  await selectOption("From a date");
  services.io.failWrites();

  await pressButton("Save");

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Ideal cycle time")).toHaveDisplayValue("20");
});
