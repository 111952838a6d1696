import { screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";
import { archiveMachine } from "@/store/machine-commands";

import { buildBreakdownInput, MACHINE_ID } from "../../support/builders";
import { renderApp } from "../../support/render-app";
import { moveClock, startStoreWithMachine, unwrapResult } from "../../support/test-store";
import { pressButton } from "../setup/form-actions";

const setupUrl = `/machines/${MACHINE_ID}/setup`;

test("an archived machine leaves the list", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url: setupUrl });

  await pressButton(/^Archive machine/);
  await pressButton("Archive");

  expect(await screen.findByText("All machines are archived")).toBeOnTheScreen();
});

test("archiving a machine with an ongoing breakdown gets a message", async () => {
  const { store, services } = await startStoreWithMachine();
  const breakdown = buildBreakdownInput({ durationMin: null });
  unwrapResult(await saveBreakdown(store, breakdown, { isNew: true }));
  await renderApp({ services, url: setupUrl });

  await pressButton(/^Archive machine/);
  await pressButton("Archive");

  expect(screen.getByText(/has an ongoing breakdown/)).toBeOnTheScreen();
});

test("a restored machine returns to the list without due intervals", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T06:10:00+01:00" });
  unwrapResult(await archiveMachine(testStore.store, MACHINE_ID));
  await moveClock(testStore, "2027-01-15T11:20:00+01:00");
  await renderApp({ services: testStore.services });
  await pressButton("Archived machines");

  await pressButton("Restore Press 1");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /^Press 1.*Up to date$/ })).toBeOnTheScreen();
});
