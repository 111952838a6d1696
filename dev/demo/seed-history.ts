import { splitIntoChunks } from "@/domain/collection";
import type { DayRecord } from "@/domain/day-record";
import { type Result, SUCCESS } from "@/domain/failure";
import { filterByMachine } from "@/domain/machine";
import { addDays, getLocalEpochMs, listDays, toLocalDay } from "@/domain/time";
import { stageDays } from "@/storage/day-writes";
import { type AppStore, createAppStore, type StoreServices } from "@/store/app-store";
import { planDays } from "@/store/day-planning";
import { openStore } from "@/store/lifecycle";
import { createMachine } from "@/store/machine-commands";
import { readMachine, updateMachine } from "@/store/machine-reads";
import { runCommand } from "@/store/run-command";

import type { MachineProfile } from "./machine-profile";
import { simulateDay } from "./simulate-day";

const CHUNK_DAY_COUNT = 62;
const NOON_MIN = 12 * 60;

export function assertSuccess<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Seeding failed with ${JSON.stringify(result.failure)}`);
  return result.value;
}

export interface SeedOptions {
  readonly profiles: readonly MachineProfile[];
  readonly dayCount: number;
  /** Runs once the machines exist and before their history is simulated. */
  readonly prepareCalendar?: (store: AppStore) => Promise<void>;
}

function seedDays(store: AppStore, profile: MachineProfile, days: string[]): Promise<Result> {
  return runCommand(store, async (context) => {
    const { repository, nowMs } = context;
    const machine = await readMachine(repository, profile.setup.id);
    const reasons = filterByMachine(await repository.lossReasons.read(), machine.id);
    const simulation = { profile, machine, reasons, products: profile.products, nowMs };
    const records: DayRecord[] = (await planDays(context, machine, days)).map((record) =>
      simulateDay(simulation, record),
    );
    await stageDays(repository, machine.id, records);
    const captured = records
      .flatMap(({ intervals }) => intervals)
      .findLast(({ productId }) => productId);
    if (captured !== undefined) {
      await updateMachine(repository, machine.id, { currentProductId: captured.productId });
    }
    return SUCCESS;
  });
}

/** Creates the machines `dayCount` days ago and simulates their history up to now. */
export async function seedHistory(
  services: StoreServices,
  options: SeedOptions,
): Promise<AppStore> {
  const today = toLocalDay(services.clock.getNowMs());
  const firstDay = addDays(today, -options.dayCount);
  let pastMs: number | undefined = getLocalEpochMs(firstDay, NOON_MIN);
  const clock = { getNowMs: (): number => pastMs ?? services.clock.getNowMs() };
  const store = createAppStore({ ...services, clock });
  await openStore(store);

  for (const { setup, products } of options.profiles) {
    assertSuccess(await createMachine(store, setup));
    const result = await runCommand(store, async ({ repository }) => {
      await repository.getProducts(setup.id).update(() => products);
      return SUCCESS;
    });
    assertSuccess(result);
  }
  await options.prepareCalendar?.(store);

  pastMs = undefined;
  for (const profile of options.profiles) {
    for (const days of splitIntoChunks(listDays(firstDay, today), CHUNK_DAY_COUNT)) {
      assertSuccess(await seedDays(store, profile, days));
    }
  }
  return store;
}
