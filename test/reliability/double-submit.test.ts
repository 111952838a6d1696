import { addExtraShift } from "@/store/extra-shift-commands";

import type { FakeServices } from "../support/fake-services";
import { cloneServices, parseStoredValue } from "../support/stored-data";
import { startTestStore } from "../support/test-store";
import { type Command, COMMAND_BY_NAME, createPlant } from "./command-cases";
import { expectNoOrphans } from "./model/derived-invariants";
import { takeSnapshot } from "./snapshot";

// Both of these generate a new id with every call: a photo id and a PIN salt.
const { editBreakdown, savePin: _savePin, ...repeatableCommandByName } = COMMAND_BY_NAME;
const COMMAND_CASES: [string, Command][] = Object.entries(repeatableCommandByName);

let plant: FakeServices;

beforeAll(async () => {
  plant = await createPlant();
});

test.each(COMMAND_CASES)("%s submitted twice stores what one submit stores", async (_, command) => {
  const once = await startTestStore(cloneServices(plant));
  await command(once.store);
  const twice = await startTestStore(cloneServices(plant));

  await Promise.all([command(twice.store), command(twice.store)]);

  expect(takeSnapshot(twice.services)).toEqual(takeSnapshot(once.services));
});

test("a breakdown edit with a new photo, submitted twice, leaves no orphaned file", async () => {
  const testStore = await startTestStore(cloneServices(plant));

  await Promise.all([editBreakdown(testStore.store), editBreakdown(testStore.store)]);

  expectNoOrphans(testStore);
});

test("an extra shift that generates no intervals is stored once", async () => {
  const { store, services } = await startTestStore();
  const extraShift = {
    id: "extra",
    machineId: null,
    productionDay: "2027-01-16",
    name: "Saturday",
    start: "06:00",
    end: "12:00",
  };

  await Promise.all([addExtraShift(store, extraShift), addExtraShift(store, extraShift)]);

  expect(parseStoredValue(services, "calendar", {})).toMatchObject({ extraShifts: [extraShift] });
});
