import { fireEvent, screen } from "@testing-library/react-native";

import { addClosure } from "@/store/closure-commands";
import { listPlantDueIntervals } from "@/store/due-intervals";

import { buildShift } from "../../support/builders";
import type { FakeServices } from "../../support/fake-services";
import { confirmDateTime, renderApp } from "../../support/render-app";
import { startStoreWithMachine, unwrapResult } from "../../support/test-store";
import { loadStoredState, pressButton, selectOption } from "../setup/form-actions";

const url = "/calendar";

async function countDueIntervals(services: FakeServices): Promise<number> {
  return listPlantDueIntervals(await loadStoredState(services)).length;
}

test("a closure of today leaves no interval due", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });

  await pressButton("No production");
  await pressButton("Save");

  expect(await countDueIntervals(services)).toBe(0);
});

test("a closure of one shift leaves the other shift due", async () => {
  const shifts = [
    buildShift({ end: "10:00" }),
    buildShift({ id: "late", name: "Late shift", start: "10:00" }),
  ];
  const { services } = await startStoreWithMachine({ shifts });
  await renderApp({ services, url });
  await pressButton("No production");
  fireEvent(screen.getByLabelText("Shift"), "valueChange", "Early shift");

  await pressButton("Save");

  expect(await countDueIntervals(services)).toBe(1);
});

test("the month shows each day of a closed range", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });
  await selectOption("Mon 18 Jan");
  await pressButton("No production");
  await pressButton(/^Last day/);
  await confirmDateTime("2027-01-20T12:00:00+01:00");

  await pressButton("Save");

  expect(screen.getAllByRole("radio", { name: /No production/ })).toHaveLength(3);
});

test("a reversed range gets a message", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });
  await pressButton("No production");
  await pressButton(/^Last day/);
  await confirmDateTime("2027-01-11T12:00:00+01:00");

  await pressButton("Save");

  expect(screen.getByText("The last day cannot be before the first.")).toBeOnTheScreen();
});

test("undoing a closure makes its intervals due again", async () => {
  const { store, services } = await startStoreWithMachine();
  const days = { firstDay: "2027-01-12", lastDay: "2027-01-12" };
  const closure = { id: "c", machineId: null, ...days, shiftName: null, note: "Holiday" };
  unwrapResult(await addClosure(store, closure));
  await renderApp({ services, url });

  await pressButton("Undo Holiday, Tue 12 Jan");
  await pressButton("Undo");

  expect(await countDueIntervals(services)).toBe(5);
});

test("the month shows an extra shift on a free Saturday", async () => {
  const shifts = [buildShift({ weekdays: [1, 2, 3, 4, 5] })];
  const { services } = await startStoreWithMachine({ shifts });
  await renderApp({ services, url });
  await selectOption("Sat 16 Jan, No shift");

  await pressButton("Extra shift");
  await pressButton("Save");

  expect(screen.getByRole("radio", { name: "Sat 16 Jan, Extra shift" })).toBeOnTheScreen();
});

test("an extra shift that overlaps a regular one gets a message", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });

  await pressButton("Extra shift");
  await pressButton("Save");

  expect(screen.getByText("This overlaps “Early shift” on Press 1.")).toBeOnTheScreen();
});

test("a failed write shows a message in the sheet", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });
  await pressButton("No production");
  services.io.failWrites();

  await pressButton("Save");

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
});
