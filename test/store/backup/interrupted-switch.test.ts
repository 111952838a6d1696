import { isDeepStrictEqual } from "node:util";

import type { Result } from "@/domain/failure";
import { saveBreakdown } from "@/store/breakdown-commands";
import { savePin } from "@/store/pin-commands";
import { deleteAllData } from "@/store/restore-commands";

import {
  createBackupBytes,
  getStoredData,
  restoreBytes,
  startStoreWithPlant,
} from "../../support/backup";
import { buildBreakdownInput } from "../../support/builders";
import {
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

type Operation = (testStore: TestStore) => Promise<Result>;
type Fault = (callIndex: number, faultIndex: number) => boolean;

const FAULTS: [string, Fault][] = [
  ["a failure", (callIndex, faultIndex) => callIndex === faultIndex],
  ["an interruption", (callIndex, faultIndex) => callIndex >= faultIndex],
];

async function startWithOldData(): Promise<TestStore> {
  const testStore = await startStoreWithMachine({ name: "Old press" });
  const input = buildBreakdownInput({ photos: [{ kind: "new", uri: "file:///picker/old.jpg" }] });
  unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));
  unwrapResult(await savePin(testStore.store, "1234"));
  return testStore;
}

/** The old data is in the second database, and the stored name is unreadable. */
async function startWithUnreadableName(): Promise<TestStore> {
  const testStore = await startWithOldData();
  unwrapResult(await restoreBytes(testStore, await createBackupBytes(testStore)));
  testStore.services.openStorage("taktlog-control").values.set("activeDatabaseName", "{");
  return startTestStore(testStore.services);
}

async function getStateAfterRestart({ services }: TestStore): Promise<unknown> {
  services.io.clearFailures();
  const restarted = await startTestStore(services);
  const { status, pinStatus } = restarted.store.state.getState();
  return { status, pinStatus, ...getStoredData(restarted) };
}

/** Injects `fault` at each I/O call of `operation` in turn, and lists the distinct outcomes. */
async function listOutcomes(
  start: () => Promise<TestStore>,
  operation: Operation,
  fault: Fault,
): Promise<string[]> {
  const oldState = await getStateAfterRestart(await start());
  const reference = await start();
  reference.services.io.calls.length = 0;
  unwrapResult(await operation(reference));
  const callCount = reference.services.io.calls.length;
  const newState = await getStateAfterRestart(reference);

  const outcomes = new Set<string>();
  for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
    const testStore = await start();
    testStore.services.io.failWhen((_, callIndex) => fault(callIndex, faultIndex));
    const result = await operation(testStore);
    const state = await getStateAfterRestart(testStore);
    if (result.ok && isDeepStrictEqual(state, newState)) outcomes.add("success with the new state");
    else if (!result.ok && isDeepStrictEqual(state, oldState))
      outcomes.add("failure with the old state");
    else outcomes.add(`inconsistent state after the fault at call ${faultIndex}`);
  }
  return [...outcomes];
}

const WHOLE_OUTCOMES = ["failure with the old state", "success with the new state"];

describe.each([
  ["existing data", startWithOldData],
  ["an unreadable database name", startWithUnreadableName],
  ["a fresh install", () => startTestStore()],
])("with %s", (_, start) => {
  test.each(FAULTS)("%s at any call of a restore leaves a whole state", async (_name, fault) => {
    const bytes = await createBackupBytes(await startStoreWithPlant());

    const outcomes = await listOutcomes(start, (target) => restoreBytes(target, bytes), fault);

    expect(outcomes).toEqual(WHOLE_OUTCOMES);
  });

  test.each(FAULTS)("%s at any call of delete-all leaves a whole state", async (_name, fault) => {
    const outcomes = await listOutcomes(start, ({ store }) => deleteAllData(store), fault);

    expect(outcomes).toEqual(WHOLE_OUTCOMES);
  });
});
