import type { Bucket } from "@/domain/evaluation";
import type { MachineSetup } from "@/domain/machine-setup";
import { calculateOee } from "@/domain/oee";
import { PERIOD_KINDS, type PeriodKind } from "@/domain/period";
import { listPlantBuckets } from "@/domain/plant-trend";
import type { AppStore } from "@/store/app-store";
import { createMachine } from "@/store/machine-commands";

import { buildMachineSetup, buildShift } from "../support/builders";
import { evaluateMachine } from "../support/evaluate-machine";
import { captureInterval, startStoreWithMachine, unwrapResult } from "../support/test-store";

const TODAY = "2027-01-12";

async function startPlant(latheSetup: Partial<MachineSetup> = {}): Promise<AppStore> {
  const { store } = await startStoreWithMachine();
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe", ...latheSetup })));
  return store;
}

async function getBuckets(store: AppStore, kind: PeriodKind): Promise<Bucket[]> {
  return listPlantBuckets([
    await evaluateMachine(store, kind, TODAY),
    await evaluateMachine(store, kind, TODAY, { machineId: "lathe" }),
  ]);
}

test.each(PERIOD_KINDS)("a bucket of a %s caps each machine and reads 87.5%%", async (kind) => {
  const store = await startPlant();
  await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 150 });
  await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 90 }, "lathe");

  const captured = (await getBuckets(store, kind)).filter(({ state }) => state === "captured");

  expect(captured.map(({ totals }) => calculateOee(totals).oee)).toEqual([0.875]);
});

test("the hours of a long interval form one bucket", async () => {
  const buckets = await getBuckets(await startPlant({ intervalMin: 120 }), "day");

  expect(buckets.map(({ columnSpan }) => columnSpan)).toEqual([2, 2, 2, 2]);
});

test("a bucket of several hours sums a machine before it caps it", async () => {
  const store = await startPlant({ intervalMin: 120 });
  await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 150 });
  await captureInterval(store, `${TODAY} 07:00`, { goodPcs: 90 });

  const [bucket] = await getBuckets(store, "day");

  expect(bucket && calculateOee(bucket.totals).oee).toBe(1);
});

test("an hour between the shifts of two machines has no shift", async () => {
  const shifts = [buildShift({ id: "lathe-late", start: "15:00", end: "16:00" })];

  const buckets = await getBuckets(await startPlant({ shifts }), "day");

  expect(buckets.slice(7).map(({ state }) => state)).toEqual(["open", "noShift", "open"]);
});

test.each(PERIOD_KINDS)("the %s of a single machine keeps its states and columns", async (kind) => {
  const evaluation = await evaluateMachine(await startPlant(), kind, TODAY);

  expect(listPlantBuckets([evaluation])).toMatchObject(
    evaluation.buckets.map(({ state, columnIndex }) => ({ state, columnIndex })),
  );
});
