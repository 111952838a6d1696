import type { CaptureEntry } from "@/domain/capture";
import type { DayRecord, Interval } from "@/domain/day-record";
import type { Result } from "@/domain/failure";
import type { MachineSetup } from "@/domain/machine-setup";
import { readDay } from "@/storage/day-records";
import { type AppStore, createAppStore } from "@/store/app-store";
import { saveCapture } from "@/store/capture-commands";
import { refreshStore, startStore } from "@/store/lifecycle";
import { createMachine } from "@/store/machine-commands";
import { runQuery } from "@/store/run-command";

import { buildCaptureEntry, buildMachineSetup, MACHINE_ID } from "./builders";
import { createFakeServices, type FakeServices } from "./fake-services";

export interface TestStore {
  readonly store: AppStore;
  readonly services: FakeServices;
}

export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Expected success, got ${JSON.stringify(result.failure)}`);
  return result.value;
}

/** Calling it again with the same `services` simulates a restart. */
export async function startTestStore(
  services: FakeServices = createFakeServices(),
): Promise<TestStore> {
  const store = createAppStore(services);
  await startStore(store);
  return { store, services };
}

/** Starts a store at `now`, by default Tue 2027-01-12 11:20, and creates one machine. */
export async function startStoreWithMachine({
  now,
  ...setup
}: Partial<MachineSetup> & { readonly now?: string } = {}): Promise<TestStore> {
  const services = createFakeServices();
  if (now !== undefined) services.clock.setNow(now);
  const testStore = await startTestStore(services);
  unwrapResult(await createMachine(testStore.store, buildMachineSetup(setup)));
  return testStore;
}

export async function moveClock({ store, services }: TestStore, now: string): Promise<void> {
  services.clock.setNow(now);
  await refreshStore(store);
}

export async function getDayRecord(
  store: AppStore,
  productionDay: string,
  machineId: string = MACHINE_ID,
): Promise<DayRecord> {
  const record = unwrapResult(
    await runQuery(store, ({ repository }) => readDay(repository, machineId, productionDay)),
  );
  if (record === undefined) throw new Error(`No record for ${machineId} on ${productionDay}`);
  return record;
}

/** `start` is the production day and the wall-clock start, such as "2027-01-12 06:00". */
export async function getInterval(
  store: AppStore,
  start: string,
  machineId: string = MACHINE_ID,
): Promise<Interval> {
  const { intervals } = await getDayRecord(store, start.slice(0, 10), machineId);
  const interval = intervals.find((item) => item.start.slice(11, 16) === start.slice(11));
  if (interval === undefined) throw new Error(`No interval of ${machineId} starts at ${start}`);
  return interval;
}

/** Captures the interval at `start` (see `getInterval`) and throws if the command fails. */
export async function captureInterval(
  store: AppStore,
  start: string,
  entry: Partial<CaptureEntry> = {},
  machineId: string = MACHINE_ID,
): Promise<void> {
  const interval = await getInterval(store, start, machineId);
  const options = { isPieceCountConfirmed: true };
  unwrapResult(await saveCapture(store, interval, buildCaptureEntry(entry), options));
}
