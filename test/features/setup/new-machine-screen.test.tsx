import { screen } from "@testing-library/react-native";

import { confirmDateTime, renderApp, setWindowSize } from "../../support/render-app";
import { startStoreWithMachine } from "../../support/test-store";
import { fillField, loadStoredState, pressButton, selectOption } from "./form-actions";

const url = "/machines/new";

async function submitMachine(name: string, cycleText: string): Promise<void> {
  await fillField("Name", name);
  await fillField("Ideal cycle time", cycleText);
  await pressButton("Save");
}

test("a saved machine appears on the machine list with its trimmed name", async () => {
  await renderApp({ url });

  await submitMachine("  Press 1 ", "30");

  expect(
    await screen.findByRole("button", { name: "Press 1, OEE today –, Early shift, 5 due" }),
  ).toBeOnTheScreen();
});

test.each(["2,5", "2.5", " 2,50 "])("the cycle time %j is saved as 2.5", async (cycleText) => {
  const { services } = await renderApp({ url });

  await submitMachine("Press 1", cycleText);

  expect((await loadStoredState(services)).machines).toMatchObject([{ idealCycleSec: 2.5 }]);
});

test.each([
  ["1.000,5", "Enter a number such as 30 or 2.5, without a unit."],
  ["1e3", "Enter a number such as 30 or 2.5, without a unit."],
  ["2,5 s", "Enter a number such as 30 or 2.5, without a unit."],
  ["", "Please fill this in."],
])("the cycle time %j gets a message", async (cycleText, expectedMessage) => {
  await renderApp({ url });

  await submitMachine("Press 1", cycleText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("the form shows the pieces per hour of the typed cycle time", async () => {
  await renderApp({ url });

  await fillField("Ideal cycle time", "2,5");

  expect(screen.getByText("1,440 pieces per hour at full speed")).toBeOnTheScreen();
});

test.each([
  ["PRESS 1", "The name “Press 1” is already in use."],
  ["x".repeat(61), "Use at most 60 characters."],
])("the name %j gets a message", async (name, expectedMessage) => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });

  await submitMachine(name, "30");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a failed write shows a message and keeps the form", async () => {
  const { services } = await renderApp({ url });
  services.io.failWrites();

  await submitMachine("Press 1", "30");

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Press 1");
});

test("a shift that overlaps another is rejected with both names", async () => {
  await renderApp({ url });
  await selectOption("Two shifts");
  await pressButton(/^Early shift/);
  await pressButton("End, 14:00");
  await confirmDateTime("2027-01-12T14:15:00+01:00");

  await pressButton("Done");

  expect(screen.getByText("“Late shift” and “Early shift” overlap.")).toBeOnTheScreen();
});

test("a break added in the shift sheet is saved", async () => {
  const { services } = await renderApp({ url });
  await pressButton(/^Early shift/);
  await pressButton("Add break");
  await pressButton("Done");

  await submitMachine("Press 1", "30");

  expect((await loadStoredState(services)).shifts).toMatchObject([
    { breaks: [{ start: "10:00", end: "10:30" }] },
  ]);
});

test("copying from a machine fills in its cycle time", async () => {
  const { services } = await startStoreWithMachine({ idealCycleSec: 12.5 });
  await renderApp({ services, url });

  await pressButton("Copy from a machine");
  await selectOption("Press 1");

  expect(screen.getByLabelText("Ideal cycle time")).toHaveDisplayValue("12.5");
});

test("closing a changed form asks first", async () => {
  await renderApp();
  await pressButton("Add machine");
  await fillField("Name", "Press 1");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a change of the window size keeps the form", async () => {
  await renderApp({ url });
  await fillField("Name", "Press 1");

  setWindowSize("tablet");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Press 1");
});
