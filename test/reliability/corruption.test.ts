import { readDayRows, readMonthRows } from "@/storage/month-values";
import { findBreakdown } from "@/store/breakdown-reads";
import { readFilledIntervals } from "@/store/capture-reads";
import { runQuery } from "@/store/run-command";

import { MACHINE_ID } from "../support/builders";
import type { FakeServices } from "../support/fake-services";
import { cloneServices, getStoredTexts } from "../support/stored-data";
import { readMonthTotals } from "../support/stored-figures";
import { moveClock, startTestStore, type TestStore } from "../support/test-store";
import { COMMAND_BY_NAME, createPlant } from "./command-cases";
import { takeSnapshot } from "./snapshot";

const TRUNCATED_TEXT = '{"machineId":"pre';
const DAMAGED_TEXTS = [TRUNCATED_TEXT, "", '[{"id":7}]'];
const TODAY_KEY = "day:press-1:2027-01-02";

const ESSENTIAL_KEYS = ["machines", "lossReasons"];
const OTHER_SOURCE_KEYS = [
  "schemaVersion",
  "settings",
  "shifts",
  "calendar",
  "products:press-1",
  "actions:press-1",
  "day:press-1:2026-12-31",
  TODAY_KEY,
];
const DERIVED_KEYS = [
  "dayIndex:press-1",
  "summary:press-1:2026-12",
  "monthTotals:press-1:2026-12",
  "breakdownLog:press-1:2026-12",
];

let plant: FakeServices;

beforeAll(async () => {
  plant = await createPlant();
});

function startDamagedPlant(key: string, text = TRUNCATED_TEXT): Promise<TestStore> {
  const services = cloneServices(plant);
  getStoredTexts(services).set(key, text);
  return startTestStore(services);
}

describe.each(DAMAGED_TEXTS)("with the text %j", (text) => {
  test.each(OTHER_SOURCE_KEYS)("under %s the store starts and names the key", async (key) => {
    const testStore = await startDamagedPlant(key, text);

    await moveClock(testStore, "2027-01-03T08:00:00+01:00");

    const { status, unreadableKeys } = testStore.store.state.getState();
    expect([status, unreadableKeys]).toEqual(["ready", [key]]);
  });

  test.each(ESSENTIAL_KEYS)(
    "under %s the start ends with a failure that names the key",
    async (key) => {
      const { store } = await startDamagedPlant(key, text);

      expect(store.state.getState().startFailure).toEqual({ code: "valueUnreadable", key });
    },
  );

  test.each(DERIVED_KEYS)("under %s the value is rebuilt without a report", async (key) => {
    const { store, services } = await startDamagedPlant(key, text);

    await runQuery(store, async ({ repository }) => {
      await readDayRows(repository, MACHINE_ID, ["2026-12"]);
      await readMonthRows(repository, MACHINE_ID, ["2026-12"]);
      await findBreakdown(repository, MACHINE_ID, "breakdown-1");
    });

    expect(takeSnapshot(services)).toEqual(takeSnapshot(plant));
    expect(store.state.getState().unreadableKeys).toEqual([]);
  });
});

test.each([...ESSENTIAL_KEYS, ...OTHER_SOURCE_KEYS])(
  "no command or clock change overwrites an unreadable %s",
  async (key) => {
    const { deleteMachine: _deleteMachine, ...commandByName } = COMMAND_BY_NAME;
    const testStore = await startDamagedPlant(key);

    for (const command of Object.values(commandByName)) await command(testStore.store);
    await moveClock(testStore, "2026-12-29T08:00:00+01:00");
    await moveClock(testStore, "2027-01-05T08:00:00+01:00");

    expect(getStoredTexts(testStore.services).get(key)).toBe(TRUNCATED_TEXT);
  },
);

test.each([
  "schemaVersion",
  "settings",
  "shifts",
  "calendar",
  "actions:press-1",
  "day:press-1:2026-12-31",
  "pendingCleanup",
  ...DERIVED_KEYS,
])("a capture succeeds with an unreadable %s", async (key) => {
  const { store } = await startDamagedPlant(key);

  expect(await COMMAND_BY_NAME.saveCapture(store)).toMatchObject({ ok: true });
});

test("a capture that chooses a product is refused with unreadable products", async () => {
  const { store } = await startDamagedPlant("products:press-1");

  expect(await COMMAND_BY_NAME.saveCapture(store)).toMatchObject({
    failure: { code: "notFound", field: "productId" },
  });
});

test("the filled intervals can be listed with unreadable products", async () => {
  const { store } = await startDamagedPlant("products:press-1");

  const result = await runQuery(store, (context) => readFilledIntervals(context, MACHINE_ID));

  expect(result).toMatchObject({ value: [{ start: "2026-12-31T12:00:00+01:00" }] });
});

test("a day record stored under the key of another day is unreadable", async () => {
  const otherText = getStoredTexts(plant).get("day:press-1:2026-12-31");

  const { store } = await startDamagedPlant(TODAY_KEY, otherText);

  expect(store.state.getState().unreadableKeys).toEqual([TODAY_KEY]);
});

test("the day after an unreadable one is generated", async () => {
  const testStore = await startDamagedPlant(TODAY_KEY);

  await moveClock(testStore, "2027-01-03T08:00:00+01:00");

  const machineState = testStore.store.state.getState().machineStateById[MACHINE_ID];
  expect(machineState?.currentRecord?.intervals).toHaveLength(4);
});

test("a rebuilt summary holds the readable days", async () => {
  const services = cloneServices(plant);
  for (const key of ["day:press-1:2026-12-31", ...DERIVED_KEYS]) {
    getStoredTexts(services).set(key, TRUNCATED_TEXT);
  }

  const totals = await readMonthTotals(await startTestStore(services), "2026-12");

  expect(totals).toMatchObject({ capturedCount: 1, lossMinByReasonId: { jam: 5 } });
});

test("a derived value is rebuilt for reading while writes fail", async () => {
  const testStore = await startDamagedPlant("monthTotals:press-1:2026-12");
  testStore.services.io.failWrites();

  expect(await readMonthTotals(testStore, "2026-12")).toMatchObject({ goodPcs: 180 });
});

test.each(["activeDatabaseName", "pin", "pinAttempts"])(
  "the store opens its data with an unreadable control value %s",
  async (key) => {
    const services = cloneServices(plant);
    services.openStorage("taktlog-control").values.set(key, TRUNCATED_TEXT);

    const { store } = await startTestStore(services);

    expect(store.state.getState().machines).toHaveLength(3);
  },
);
