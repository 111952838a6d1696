import type { Product } from "@/domain/machine";
import { calculateOee } from "@/domain/oee";
import type { AppStore } from "@/store/app-store";
import { previewCycleCorrection } from "@/store/cycle-correction";
import { splitInterval } from "@/store/interval-commands";
import { saveMachineSetup } from "@/store/machine-commands";
import { deleteProduct, saveProduct } from "@/store/product-commands";

import { buildMachineSetup, buildShift, MACHINE_ID } from "../support/builders";
import { getStoredTexts, listStoredRecords } from "../support/stored-data";
import { readMonthPercents } from "../support/stored-figures";
import { toLocalMs } from "../support/test-breakdowns";
import {
  captureInterval,
  getInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

const SIX = "2027-01-12 06:00";
const BRACKET: Product = {
  id: "bracket",
  machineId: MACHINE_ID,
  name: "Bracket",
  idealCycleSec: 48,
  active: true,
};
const HOUSING: Product = { ...BRACKET, id: "housing", name: "Housing", idealCycleSec: 72 };

async function startWithProducts(
  ...parameters: Parameters<typeof startStoreWithMachine>
): Promise<TestStore> {
  const testStore = await startStoreWithMachine(...parameters);
  for (const product of [BRACKET, HOUSING])
    unwrapResult(await saveProduct(testStore.store, product));
  return testStore;
}

function listProducts({ store }: TestStore): readonly Product[] | undefined {
  return store.state.getState().machineStateById[MACHINE_ID]?.products;
}

test("a shift with two products uses the cycle time of each", async () => {
  const shifts = [buildShift({ end: "13:20" })];
  const now = "2027-01-12T13:30:00+01:00";
  const testStore = await startWithProducts({ now, shifts, intervalMin: 480 });
  const { store } = testStore;
  await splitInterval(store, await getInterval(store, SIX), toLocalMs("2027-01-12 08:10"));

  await captureInterval(store, SIX, { productId: "bracket", goodPcs: 150 });
  await captureInterval(store, "2027-01-12 08:10", {
    productId: "housing",
    goodPcs: 240,
    stepperMinByReasonId: { changeover: 13 },
  });

  expect(await readMonthPercents(testStore)).toEqual([97, 95.6, 100, 92.7]);
});

test.each([
  ["duplicateName", { name: " BRACKET " }],
  ["required", { name: "" }],
  ["notPositive", { idealCycleSec: 0 }],
])("saveProduct refuses a product with %s", async (code, overrides) => {
  const testStore = await startWithProducts();

  const result = await saveProduct(testStore.store, { ...HOUSING, ...overrides });

  expect(result).toMatchObject({ failure: { code } });
  expect(listProducts(testStore)).toEqual([BRACKET, HOUSING]);
});

test("saveProduct refuses the 201st active product", async () => {
  const { store } = await startStoreWithMachine();
  for (let index = 0; index < 200; index += 1) {
    unwrapResult(await saveProduct(store, { ...BRACKET, id: `p${index}`, name: `P${index}` }));
  }

  expect(await saveProduct(store, HOUSING)).toMatchObject({ failure: { code: "tooMany" } });
});

test("deleteProduct keeps a product as inactive only if it was used", async () => {
  const testStore = await startWithProducts();
  await captureInterval(testStore.store, SIX, { productId: "bracket" });

  await deleteProduct(testStore.store, BRACKET);
  await deleteProduct(testStore.store, HOUSING);

  expect(listProducts(testStore)).toEqual([{ ...BRACKET, active: false }]);
});

test.each([
  ["the same day", "2027-01-12"],
  ["the next day", "2027-01-13"],
  ["a day after a long gap", "2027-01-19"],
])("correcting an interval keeps the product of a later capture on %s", async (_, laterDay) => {
  const testStore = await startWithProducts();
  const { store } = testStore;
  await captureInterval(store, SIX, { productId: "bracket" });
  await moveClock(testStore, `${laterDay}T12:00:00+01:00`);
  await captureInterval(store, `${laterDay} 07:00`, { productId: "housing" });

  await captureInterval(store, SIX, { productId: "bracket", goodPcs: 70 });

  expect(store.state.getState().machines[0]?.currentProductId).toBe("housing");
});

test("a capture made under a clock that ran ahead does not fix the current product", async () => {
  const testStore = await startWithProducts();
  const { store } = testStore;
  await moveClock(testStore, "2037-01-12T12:00:00+01:00");
  await captureInterval(store, "2037-01-12 06:00", { productId: "housing" });
  await moveClock(testStore, "2027-01-12T12:00:00+01:00");

  await captureInterval(store, SIX, { productId: "bracket" });

  expect(store.state.getState().machines[0]?.currentProductId).toBe("bracket");
});

describe("cycle time correction", () => {
  const CORRECTION = {
    machineId: MACHINE_ID,
    productId: undefined,
    idealCycleSec: 20,
    firstDay: "2027-01-13",
  };

  /** Two days, each with one capture without a product and one with "bracket". */
  async function startWithHistory(): Promise<TestStore> {
    const testStore = await startWithProducts();
    await moveClock(testStore, "2027-01-13T12:00:00+01:00");
    for (const day of ["2027-01-12", "2027-01-13"]) {
      await captureInterval(testStore.store, `${day} 06:00`);
      await captureInterval(testStore.store, `${day} 07:00`, { productId: "bracket" });
    }
    return testStore;
  }

  function listCycleSec({ services }: TestStore): number[] {
    const intervals = listStoredRecords(services).flatMap((record) => record.intervals);
    return intervals.flatMap(({ idealCycleSec }) => idealCycleSec ?? []);
  }

  test.each([
    [undefined, [30, 48, 30, 48]],
    ["2027-01-13", [30, 48, 20, 48]],
    ["2026-06-01", [20, 48, 20, 48]],
  ])("saveMachineSetup with correctFromDay %s gives %j", async (correctFromDay, expected) => {
    const testStore = await startWithHistory();
    const setup = buildMachineSetup({ idealCycleSec: 20 });

    await saveMachineSetup(testStore.store, setup, { correctFromDay });

    expect(listCycleSec(testStore)).toEqual(expected);
  });

  test("saveProduct corrects the intervals of that product only", async () => {
    const testStore = await startWithHistory();
    const product = { ...BRACKET, idealCycleSec: 40 };

    await saveProduct(testStore.store, product, { correctFromDay: "2027-01-12" });

    expect(listCycleSec(testStore)).toEqual([30, 40, 30, 40]);
  });

  test.each([
    ["2027-01-14", "dateInFuture"],
    ["2020-01-01", "rangeTooLong"],
    ["2026-02-30", "invalidDate"],
    ["", "invalidDate"],
  ])("correctFromDay %j is refused with %s and saves nothing", async (correctFromDay, code) => {
    const { store } = await startWithHistory();
    const setup = buildMachineSetup({ idealCycleSec: 20 });

    const result = await saveMachineSetup(store, setup, { correctFromDay });

    expect(result).toMatchObject({ failure: { code, field: "correctFromDay" } });
    expect(store.state.getState().machines[0]?.idealCycleSec).toBe(30);
  });

  test("previewCycleCorrection returns the interval count and the OEE before and after", async () => {
    const { store } = await startWithHistory();

    const { before, after } = unwrapResult(await previewCycleCorrection(store, CORRECTION));

    const figures = [before.capturedCount, calculateOee(before).oee, calculateOee(after).oee];
    expect(figures).toEqual([1, 0.75, 0.5]);
  });
});

describe("with an unreadable product list", () => {
  /** The 06:00 interval was captured with a product of 60 s. The machine's cycle time is 30 s. */
  async function startWithUnreadableProducts(): Promise<AppStore> {
    const { store, services } = await startStoreWithMachine();
    const product = {
      id: "lid",
      machineId: MACHINE_ID,
      name: "Lid",
      idealCycleSec: 60,
      active: true,
    };
    unwrapResult(await saveProduct(store, product));
    await captureInterval(store, "2027-01-12 06:00", { productId: "lid", goodPcs: 50 });
    getStoredTexts(services).set("products:press-1", "{");
    return (await startTestStore(services)).store;
  }

  test("a capture uses the machine's cycle time", async () => {
    const store = await startWithUnreadableProducts();

    await captureInterval(store, "2027-01-12 07:00");

    expect(await getInterval(store, "2027-01-12 07:00")).toMatchObject({ idealCycleSec: 30 });
  });

  test("a correction keeps the product and its cycle time", async () => {
    const store = await startWithUnreadableProducts();

    await captureInterval(store, "2027-01-12 06:00", { productId: "lid", goodPcs: 55 });

    expect(await getInterval(store, "2027-01-12 06:00")).toMatchObject({
      goodPcs: 55,
      productId: "lid",
      idealCycleSec: 60,
    });
  });
});
