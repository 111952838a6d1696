import fc from "fast-check";

import { addDays, toLocalDay } from "@/domain/time";
import { refreshStore } from "@/store/lifecycle";

import { createFakeClock } from "../support/fake-clock";
import { createFakeServices } from "../support/fake-services";
import { listStoredKeys, listStoredRecords } from "../support/stored-data";
import { startTestStore } from "../support/test-store";
import { resetTimeZone } from "../support/time-zone";
import { APP_OPERATIONS } from "./model/app-operations";
import { BREAKDOWN_OPERATIONS } from "./model/breakdown-operations";
import {
  expectCurrentMeasurements,
  expectDirectSums,
  expectNoOrphans,
  expectRebuildEquality,
  expectRestartEquality,
} from "./model/derived-invariants";
import { INTERVAL_OPERATIONS } from "./model/interval-operations";
import {
  expectAcceptedEntries,
  expectConsistentAllocation,
  expectDisjointIntervals,
} from "./model/record-invariants";
import { addMachine, SETUP_OPERATIONS } from "./model/setup-operations";
import { createChoices, type Simulation } from "./model/simulation";

const COMMAND_COUNT = Number(process.env.COMMAND_COUNT ?? 1500);
const SEED = Number(process.env.COMMAND_SEED ?? 1);
const STEPS_PER_SEQUENCE = 80;
const STEPS_PER_FULL_CHECK = 10;
const MAX_SHRINK_COUNT = 40;
const TIMEOUT_MS = 120_000 + COMMAND_COUNT * 100;

const OPERATIONS = {
  ...SETUP_OPERATIONS,
  ...INTERVAL_OPERATIONS,
  ...BREAKDOWN_OPERATIONS,
  ...APP_OPERATIONS,
};

/** An operation that is not listed has the weight 2. */
const WEIGHT_BY_OPERATION: Record<string, number> = {
  saveCapture: 18,
  advanceClock: 12,
  createBreakdown: 10,
  editBreakdown: 6,
  saveMachineSetup: 4,
  splitInterval: 4,
  mergeIntervals: 4,
  endBreakdown: 4,
  unarchiveMachine: 3,
  archiveMachine: 1,
  deleteMachine: 1,
  setWrongDate: 1,
  updateSettings: 1,
  savePin: 1,
  removePin: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(OPERATIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHT_BY_OPERATION[name] ?? 2,
    })),
  ),
  seed: fc.noShrink(fc.noBias(fc.nat())),
});

const sequenceArbitrary = fc.noBias(
  fc.record({
    // Shortly before the end of a short month, a daylight-saving change, and the end of a year.
    startTime: fc.constantFrom(
      "2027-02-27T11:20:00+01:00",
      "2027-03-27T19:00:00+01:00",
      "2027-10-30T23:30:00+02:00",
      "2027-12-31T03:00:00+01:00",
    ),
    machineSeed: fc.noShrink(fc.nat()),
    steps: fc.array(stepArbitrary, { maxLength: 2 * STEPS_PER_SEQUENCE, size: "max" }),
  }),
);

type Sequence = typeof sequenceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const statistics = { commandCount: 0, acceptedCount: 0, acceptedNames: new Set<string>() };

/** Resolves with `false` if the step was refused or had no target, and so changed nothing. */
async function runStep(simulation: Simulation, name: string, seed: number): Promise<boolean> {
  const { store, services, modelByMachineId } = simulation;
  const choices = createChoices(seed);
  const machine = choices.findItem(store.state.getState().machines);
  const model = modelByMachineId.get(machine?.id ?? "");
  if (machine === undefined || model === undefined) throw new Error("No machine is left");
  const nowMs = services.clock.getNowMs();
  services.io.calls.length = 0;

  const result = await OPERATIONS[name]?.({ simulation, store, choices, machine, model, nowMs });

  if (result === undefined) return false;
  statistics.commandCount += 1;
  if (result.ok) {
    statistics.acceptedCount += 1;
    statistics.acceptedNames.add(name);
    return true;
  }
  // Without injected faults, "storageFailed" can only be an exception in the code.
  expect(result.failure).not.toMatchObject({ code: "storageFailed" });
  expect(services.io.calls.filter(({ operation }) => operation === "setMany")).toEqual([]);
  return false;
}

function checkRecords({ services, modelByMachineId }: Simulation): void {
  for (const [machineId, model] of modelByMachineId) {
    const records = listStoredRecords(services, machineId);
    expectAcceptedEntries(services, machineId, records, model);
    expectDisjointIntervals(records);
    expectConsistentAllocation(records);
  }
}

/** Such a record is removed by the next refresh or start once its last entry is deleted. */
function hasRecordFromWrongClock({ services }: Simulation): boolean {
  const today = toLocalDay(services.clock.getNowMs());
  const days = listStoredKeys(services, "day:").map((key) => key.slice(-today.length));
  return days.some((day) => day > today || day < addDays(today, -366));
}

async function checkDerivedValues(simulation: Simulation): Promise<void> {
  if (simulation.isRefreshPending || hasRecordFromWrongClock(simulation)) {
    await refreshStore(simulation.store);
  }
  simulation.isRefreshPending = false;
  for (const machineId of simulation.modelByMachineId.keys()) {
    expectDirectSums(simulation.services, machineId);
    expectCurrentMeasurements(simulation.services, machineId);
  }
  expectNoOrphans(simulation);
  await expectRebuildEquality(simulation);
  await expectRestartEquality(simulation);
}

async function runSequence({ startTime, machineSeed, steps }: Sequence): Promise<void> {
  resetTimeZone();
  const testStore = await startTestStore(createFakeServices({ clock: createFakeClock(startTime) }));
  const simulation = { ...testStore, modelByMachineId: new Map(), isRefreshPending: false };
  await addMachine(simulation, createChoices(machineSeed));
  for (const [index, { name, seed }] of steps.entries()) {
    if (await runStep(simulation, name, seed)) checkRecords(simulation);
    if ((index + 1) % STEPS_PER_FULL_CHECK === 0) await checkDerivedValues(simulation);
  }
  await checkDerivedValues(simulation);
}

afterEach(resetTimeZone);

test(
  `the invariants hold over ${COMMAND_COUNT} random commands, restarts and clock changes`,
  async () => {
    const property = fc.asyncProperty(
      fc.limitShrink(sequenceArbitrary, MAX_SHRINK_COUNT),
      runSequence,
    );

    for (let seed = SEED * 1_000_000; statistics.commandCount < COMMAND_COUNT; seed += 1) {
      await fc.assert(property, { seed, numRuns: 1 });
    }

    // The run proves little about an operation that never succeeded.
    expect([...statistics.acceptedNames].sort()).toEqual(Object.keys(OPERATIONS).sort());
    expect(statistics.acceptedCount / statistics.commandCount).toBeGreaterThan(0.5);
  },
  TIMEOUT_MS,
);
