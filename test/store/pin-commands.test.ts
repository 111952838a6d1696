import { createHash } from "node:crypto";

import { stagePinRemoval } from "@/storage/pin-values";
import type { AppStore } from "@/store/app-store";
import {
  endLockout,
  type PinCheckResult,
  removePin,
  savePin,
  verifyPin,
} from "@/store/pin-commands";
import { runQuery } from "@/store/run-command";

import { createFakeServices } from "../support/fake-services";
import { startTestStore, type TestStore, unwrapResult } from "../support/test-store";

const CONTROL_DATABASE_NAME = "taktlog-control";

async function startStoreWithPin(): Promise<TestStore> {
  const testStore = await startTestStore();
  unwrapResult(await savePin(testStore.store, "1234"));
  return testStore;
}

async function getVerdict(store: AppStore, pin: string): Promise<PinCheckResult> {
  return unwrapResult(await verifyPin(store, pin));
}

async function enterWrongPins(store: AppStore, count: number): Promise<void> {
  for (let attempt = 0; attempt < count; attempt += 1) await verifyPin(store, "0000");
}

describe("savePin and removePin", () => {
  test("a fresh install has no PIN", async () => {
    const { store } = await startTestStore();

    expect(store.state.getState().pinStatus).toBe("unset");
  });

  test("savePin stores only the salt and the salted SHA-256 digest", async () => {
    const services = createFakeServices();
    jest.spyOn(services.crypto, "createId").mockReturnValue("salt-1");
    const { store } = await startTestStore(services);

    await savePin(store, "1234");

    const pinHash = createHash("sha256").update("salt-1:1234").digest("hex");
    expect(services.openStorage(CONTROL_DATABASE_NAME).values.get("pin")).toBe(
      `{"salt":"salt-1","pinHash":"${pinHash}"}`,
    );
  });

  test("savePin writes nothing to the database that a backup copies", async () => {
    const { services } = await startStoreWithPin();

    expect([...services.openStorage("taktlog-a").values.keys()]).toEqual([]);
  });

  test.each(["", "123", "12345", "12a4"])("savePin rejects %j", async (pin) => {
    const { store } = await startTestStore();

    expect((await savePin(store, pin)).ok).toBe(false);
  });

  test("a changed PIN replaces the old one", async () => {
    const { store } = await startStoreWithPin();

    await savePin(store, "0007");

    expect((await getVerdict(store, "1234")).status).toBe("wrong");
    expect((await getVerdict(store, "0007")).status).toBe("correct");
  });

  test("the old PIN stays valid when the new one cannot be stored", async () => {
    const { store, services } = await startStoreWithPin();
    services.io.failWrites();

    expect((await savePin(store, "9999")).ok).toBe(false);

    expect((await getVerdict(store, "1234")).status).toBe("correct");
  });

  test("a removed PIN stays removed after a restart", async () => {
    const { store, services } = await startStoreWithPin();

    await removePin(store);

    expect((await startTestStore(services)).store.state.getState().pinStatus).toBe("unset");
  });

  test("the PIN stays set when its removal cannot be stored", async () => {
    const { store, services } = await startStoreWithPin();
    services.io.failWrites();

    await removePin(store);

    expect(store.state.getState().pinStatus).toBe("set");
  });
});

describe("verifyPin", () => {
  test("a wrong entry reports the remaining attempts", async () => {
    const { store } = await startStoreWithPin();
    await enterWrongPins(store, 3);

    expect(await getVerdict(store, "0000")).toEqual({ status: "wrong", remainingAttemptCount: 1 });
  });

  test("a correct entry resets the failure count", async () => {
    const { store } = await startStoreWithPin();
    await enterWrongPins(store, 4);

    await verifyPin(store, "1234");

    expect(await getVerdict(store, "0000")).toEqual({ status: "wrong", remainingAttemptCount: 4 });
  });

  test("the failure count survives a restart", async () => {
    const { store, services } = await startStoreWithPin();
    await enterWrongPins(store, 4);

    const restarted = await startTestStore(services);

    expect((await getVerdict(restarted.store, "0000")).status).toBe("lockedOut");
  });

  test.each([
    [59_999, "lockedOut"],
    [60_000, "correct"],
  ])("the correct PIN %i ms after the fifth wrong entry is %s", async (elapsedMs, expected) => {
    const { store, services } = await startStoreWithPin();
    await enterWrongPins(store, 5);

    services.clock.advanceMs(elapsedMs);

    expect((await getVerdict(store, "1234")).status).toBe(expected);
  });

  test("a restart does not end the lockout", async () => {
    const { store, services } = await startStoreWithPin();
    await enterWrongPins(store, 5);

    const restarted = await startTestStore(services);

    expect((await getVerdict(restarted.store, "1234")).status).toBe("lockedOut");
  });

  test("restarts after a clock set back leave a lockout of 60 s in total", async () => {
    const { store, services } = await startStoreWithPin();
    await enterWrongPins(store, 5);
    services.clock.setNow("2026-06-01T08:00:00+02:00");
    await startTestStore(services);

    services.clock.advanceMs(60_000);
    const restarted = await startTestStore(services);

    expect((await getVerdict(restarted.store, "1234")).status).toBe("correct");
  });

  test("a clock set back does not restart an ended lockout", async () => {
    const { store, services } = await startStoreWithPin();
    await enterWrongPins(store, 5);
    await endLockout(store);

    services.clock.advanceMs(-3_600_000);
    const restarted = await startTestStore(services);

    expect((await getVerdict(restarted.store, "1234")).status).toBe("correct");
  });

  test("wrong entries lock out while the storage is full", async () => {
    const { store, services } = await startStoreWithPin();
    services.io.failWrites();
    await enterWrongPins(store, 4);

    expect((await getVerdict(store, "0000")).status).toBe("lockedOut");
  });

  test("the correct PIN works while the storage is full", async () => {
    const { store, services } = await startStoreWithPin();
    await enterWrongPins(store, 2);
    services.io.failWrites();

    expect((await getVerdict(store, "1234")).status).toBe("correct");
  });
});

describe("unreadable values", () => {
  async function restartWithValue(key: string, text: string): Promise<TestStore> {
    const { services } = await startStoreWithPin();
    services.openStorage(CONTROL_DATABASE_NAME).values.set(key, text);
    return startTestStore(services);
  }

  test.each(["{", '{"salt":"s","pinHash":""}'])("the PIN value %s is reported", async (text) => {
    const { store } = await restartWithValue("pin", text);

    expect(store.state.getState()).toMatchObject({
      status: "ready",
      pinStatus: "unreadable",
      unreadableKeys: ["pin"],
    });
  });

  test("no entry matches an unreadable PIN", async () => {
    const { store } = await restartWithValue("pin", "{");

    expect((await getVerdict(store, "1234")).status).toBe("wrong");
  });

  test("an unreadable failure count restarts at 0", async () => {
    const { store } = await restartWithValue("pinAttempts", "{");

    expect(await getVerdict(store, "0000")).toEqual({ status: "wrong", remainingAttemptCount: 4 });
  });

  test("stagePinRemoval removes an unreadable PIN", async () => {
    const { store, services } = await restartWithValue("pin", "{");

    await runQuery(store, ({ control }) => {
      stagePinRemoval(control);
      return control.transaction.commit();
    });

    expect((await startTestStore(services)).store.state.getState().pinStatus).toBe("unset");
  });
});
