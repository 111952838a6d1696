import type { MachineSetup } from "@/domain/machine-setup";
import { calculateOee } from "@/domain/oee";
import { getPeriod, PERIOD_KINDS, type PeriodKind } from "@/domain/period";
import {
  buildPlantPareto,
  compareShifts,
  listMachineLosses,
  type MachineResult,
  rankByLostTime,
  sumPlant,
} from "@/domain/plant";
import { getGridColumns } from "@/features/plant/grid-scene";
import { evaluateMachines } from "@/features/plant/plant-results";
import { sumPlantToday } from "@/features/plant/today-sums";
import { createFormat } from "@/i18n/format";
import type { AppStore } from "@/store/app-store";
import { archiveMachine, createMachine } from "@/store/machine-commands";
import { loadPlantData, readLastFinishedDay } from "@/store/plant-reads";
import { runQuery } from "@/store/run-command";

import { buildMachineSetup, buildReason, buildShift } from "../../support/builders";
import { evaluateMachine } from "../../support/evaluate-machine";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  unwrapResult,
} from "../../support/test-store";

const TODAY = "2027-01-12";

/** The machines "press-1" and "lathe". */
async function startPlant(latheSetup: Partial<MachineSetup> = {}): Promise<AppStore> {
  const { store } = await startStoreWithMachine();
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe", ...latheSetup })));
  return store;
}

/** One hour at 30 s with 150 good on "press-1", and one with 90 good on "lathe". */
async function startCapturedPlant(latheSetup: Partial<MachineSetup> = {}): Promise<AppStore> {
  const store = await startPlant(latheSetup);
  await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 150 });
  await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 90 }, "lathe");
  return store;
}

async function evaluatePlant(
  store: AppStore,
  kind: PeriodKind,
  day = TODAY,
): Promise<MachineResult[]> {
  const plantData = unwrapResult(await loadPlantData(store, getPeriod(kind, day)));
  const state = store.state.getState();
  return evaluateMachines(state.machines, plantData, state, {});
}

describe("plant figures", () => {
  test.each(PERIOD_KINDS)("a %s caps each machine on its own and reads 87.5%%", async (kind) => {
    const results = await evaluatePlant(await startCapturedPlant(), kind);

    expect(calculateOee(sumPlant(results).totals).oee).toBe(0.875);
  });

  test("the tiles above the machine list read 87.5% too", async () => {
    const state = (await startCapturedPlant()).state.getState();

    expect(calculateOee(sumPlantToday(state.machines, state).totals).oee).toBe(0.875);
  });

  test.each(PERIOD_KINDS)(
    "a machine's %s is the same in the plant and on its own",
    async (kind) => {
      const store = await startCapturedPlant();

      const [, lathe] = await evaluatePlant(store, kind);

      expect(lathe).toMatchObject(
        await evaluateMachine(store, kind, TODAY, { machineId: "lathe" }),
      );
    },
  );

  test("the plant target weights the machines' targets by captured time", async () => {
    const store = await startCapturedPlant({ targetOeePct: 60 });
    await captureInterval(store, `${TODAY} 07:00`, {}, "lathe");

    expect(sumPlant(await evaluatePlant(store, "week")).targetOeePct).toBe(65);
  });

  test("the plant target keeps the decimal of a target that all captured machines share", async () => {
    const store = await startPlant({ targetOeePct: 72.5 });
    await captureInterval(store, `${TODAY} 06:00`, {}, "lathe");

    expect(sumPlant(await evaluatePlant(store, "week")).targetOeePct).toBe(72.5);
  });

  test("an archived machine stays in a period in which it has history", async () => {
    const store = await startCapturedPlant();
    unwrapResult(await archiveMachine(store, "lathe"));

    expect(await evaluatePlant(store, "week")).toHaveLength(2);
  });

  test("an archived machine is omitted from a period without history", async () => {
    const store = await startCapturedPlant();
    unwrapResult(await archiveMachine(store, "lathe"));

    expect(await evaluatePlant(store, "week", "2027-01-04")).toHaveLength(1);
  });

  test("loadPlantData reads machines beyond the first query", async () => {
    const { store } = await startStoreWithMachine();
    for (let number = 2; number <= 10; number += 1) {
      unwrapResult(await createMachine(store, buildMachineSetup({ id: `press-${number}` })));
    }

    expect(await evaluatePlant(store, "week")).toHaveLength(10);
  });
});

describe("comparisons", () => {
  test("rankByLostTime puts the machine that lost most first", async () => {
    const results = await evaluatePlant(await startCapturedPlant(), "week");

    expect(rankByLostTime(results).map(({ machine }) => machine.id)).toEqual(["lathe", "press-1"]);
  });

  test("compareShifts merges shifts of the same name by the plant rule", async () => {
    const store = await startCapturedPlant();

    const shifts = compareShifts(await evaluatePlant(store, "week"), store.state.getState().shifts);

    expect(shifts.map(({ shiftName, totals }) => [shiftName, calculateOee(totals).oee])).toEqual([
      ["Early shift", 0.875],
    ]);
  });

  test("compareShifts merges shifts whose names differ in case only", async () => {
    const shifts = [buildShift({ id: "lathe-early", name: "EARLY SHIFT" })];
    const store = await startCapturedPlant({ shifts });

    const results = compareShifts(
      await evaluatePlant(store, "week"),
      store.state.getState().shifts,
    );

    expect(results).toMatchObject([{ shiftName: "Early shift", totals: { goodPcs: 240 } }]);
  });

  test("buildPlantPareto merges reasons of the same name without regard to case", async () => {
    const store = await startPlant({
      reasons: [buildReason({ id: "lathe-jam", name: "MATERIAL JAM" })],
    });
    await captureInterval(store, `${TODAY} 06:00`, {
      goodPcs: 0,
      stepperMinByReasonId: { jam: 10, changeover: 20 },
    });
    await captureInterval(
      store,
      `${TODAY} 06:00`,
      { stepperMinByReasonId: { "lathe-jam": 15 } },
      "lathe",
    );
    const losses = listMachineLosses(
      await evaluatePlant(store, "week"),
      store.state.getState().lossReasons,
    );

    expect(buildPlantPareto(losses)).toMatchObject([
      {
        minutes: 25,
        machineLosses: [{ machine: { id: "lathe" } }, { machine: { id: "press-1" } }],
      },
      { minutes: 20, machineLosses: [{ reason: { name: "Changeover" } }] },
    ]);
  });

  test("the grid of a day aligns machines whose shifts start at different hours", async () => {
    const store = await startPlant({
      shifts: [buildShift({ id: "late", start: "14:00", end: "16:00" })],
    });
    const results = await evaluatePlant(store, "day");

    const { getColumnIndex } = getGridColumns(results, createFormat("en"));

    expect(results[1]?.buckets.map(getColumnIndex)).toEqual([8, 9]);
  });
});

describe("readLastFinishedDay", () => {
  const weekdays = [1, 2, 3, 4, 5];
  const dayShift = buildShift({ weekdays });
  const nightShift = buildShift({ weekdays, start: "22:00", end: "06:00" });

  test.each([
    ["Friday on Monday morning", dayShift, "2027-01-11T07:00:00+01:00", "2027-01-08"],
    ["today after the last shift", dayShift, "2027-01-11T14:00:00+01:00", "2027-01-11"],
    ["no day whose night shift still runs", nightShift, "2027-01-12T05:00:00+01:00", "2027-01-08"],
    ["null before the first shift has ended", dayShift, "2027-01-08T08:00:00+01:00", null],
  ])("returns %s", async (_, shift, now, expectedDay) => {
    const testStore = await startStoreWithMachine({
      now: "2027-01-08T07:00:00+01:00",
      shifts: [shift],
    });
    await moveClock(testStore, now);

    expect(unwrapResult(await runQuery(testStore.store, readLastFinishedDay))).toBe(expectedDay);
  });
});
