import { refreshStore } from "@/store/lifecycle";

import type { FakeServices } from "../support/fake-services";
import { cloneServices } from "../support/stored-data";
import { startTestStore, type TestStore, unwrapResult } from "../support/test-store";
import { type Command, COMMAND_BY_NAME, createPlant } from "./command-cases";
import { expectRestartEquality } from "./model/derived-invariants";
import { takeSnapshot } from "./snapshot";

const COMMAND_CASES: [string, Command][] = Object.entries(COMMAND_BY_NAME);

/** A failure rejects one call. After an interruption, as by a power cut, no later call has an effect. */
const FAULT_CASES: [string, (index: number, faultIndex: number) => boolean][] = [
  ["a failure", (index, faultIndex) => index === faultIndex],
  ["an interruption", (index, faultIndex) => index >= faultIndex],
];

let plant: FakeServices;

beforeAll(async () => {
  plant = await createPlant();
});

async function startPlant(): Promise<TestStore> {
  const testStore = await startTestStore(cloneServices(plant));
  testStore.services.io.calls.length = 0;
  return testStore;
}

async function runWithoutFault(command: Command): Promise<FakeServices> {
  const { store, services } = await startPlant();
  unwrapResult(await command(store));
  return services;
}

test.each(COMMAND_CASES)("%s writes its data with one setMany", async (_, command) => {
  const { io } = await runWithoutFault(command);

  const dataWrites = io.calls.filter(
    ({ operation, keys }) => operation === "setMany" && keys.join() !== "pendingCleanup",
  );

  expect(dataWrites).toHaveLength(1);
});

describe.each(FAULT_CASES)("%s of each I/O call in turn", (_, isFaulty) => {
  test.each(COMMAND_CASES)("leaves the data that the result of %s reports", async (_, command) => {
    const reference = await runWithoutFault(command);

    for (let faultIndex = 0; faultIndex < reference.io.calls.length; faultIndex += 1) {
      const { store, services } = await startPlant();
      services.io.failWhen((_, index) => isFaulty(index, faultIndex));
      const result = await command(store);
      services.io.clearFailures();
      await expectRestartEquality({ store, services });
      await startTestStore(services);

      expect(takeSnapshot(services)).toEqual(takeSnapshot(result.ok ? reference : plant));
    }
  });

  test("does not change what the start after it generates", async () => {
    const latePlant = cloneServices(plant);
    latePlant.clock.setNow("2027-01-04T08:00:00+01:00");
    const reference = (await startTestStore(cloneServices(latePlant))).services;

    for (let faultIndex = 0; faultIndex < reference.io.calls.length; faultIndex += 1) {
      const services = cloneServices(latePlant);
      services.io.failWhen((_, index) => isFaulty(index, faultIndex));
      await startTestStore(services);
      services.io.clearFailures();
      await startTestStore(services);

      expect(takeSnapshot(services)).toEqual(takeSnapshot(reference));
    }
  });
});

test.each(COMMAND_CASES)(
  "%s succeeds when it is repeated after a failed write",
  async (_, command) => {
    const { store, services } = await startPlant();
    services.io.failWrites();
    await command(store);
    services.io.clearFailures();

    expect(await command(store)).toMatchObject({ ok: true });
  },
);

test("a refresh repeats a cleanup that failed", async () => {
  const { store, services } = await startPlant();
  services.io.failWhen(({ operation }) => operation === "removeFile");
  unwrapResult(await COMMAND_BY_NAME.deleteBreakdown(store));
  services.io.clearFailures();

  await refreshStore(store);

  expect(services.documentFiles.contents.size).toBe(0);
});

describe("with full storage", () => {
  async function startFullPlant(): Promise<TestStore> {
    const services = cloneServices(plant);
    services.clock.setNow("2027-01-03T08:00:00+01:00");
    services.io.failWhen(({ operation }) => {
      if (operation === "setMany")
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      return false;
    });
    return startTestStore(services);
  }

  test("the store opens with its data and reports the state", async () => {
    const { store } = await startFullPlant();

    const { status, isStorageFull, machines } = store.state.getState();

    expect([status, isStorageFull, machines.length]).toEqual(["ready", true, 3]);
  });

  test("a save is refused and changes nothing", async () => {
    const { store, services } = await startFullPlant();

    const result = await COMMAND_BY_NAME.saveCapture(store);

    expect(result).toEqual({ ok: false, failure: { code: "storageFull" } });
    expect(takeSnapshot(services)).toEqual(takeSnapshot(plant));
  });

  test("a refresh generates the missed day once there is space", async () => {
    const { store, services } = await startFullPlant();
    services.io.clearFailures();

    await refreshStore(store);

    expect(store.state.getState()).toMatchObject({
      isStorageFull: false,
      machineStateById: { mill: { currentRecord: { productionDay: "2027-01-03" } } },
    });
  });
});
