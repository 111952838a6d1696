import { formatAxisLabel, formatBucket } from "@/features/evaluation/period-labels";
import { createFormat } from "@/i18n/format";
import { saveMachineSetup } from "@/store/machine-commands";
import { saveProduct } from "@/store/product-commands";

import { buildMachineSetup, buildShift, MACHINE_ID } from "../../support/builders";
import { evaluateMachine } from "../../support/evaluate-machine";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
  unwrapResult,
} from "../../support/test-store";

const format = createFormat("en");
const TODAY = "2027-01-12";
const LATE_SHIFT = buildShift({ id: "late", name: "Late shift", start: "14:00", end: "22:00" });

describe("reads", () => {
  test.each([
    ["week", "summary"],
    ["month", "summary"],
    ["year", "monthTotals"],
  ] as const)("a %s reads %s values and no day record", async (kind, keyKind) => {
    const testStore = await startStoreWithMachine({ now: "2026-11-10T15:00:00+01:00" });
    await captureInterval(testStore.store, "2026-11-10 06:00");
    await moveClock(testStore, "2027-01-12T11:20:00+01:00");
    const { store, services } = await startTestStore(testStore.services);
    services.io.calls.length = 0;

    await evaluateMachine(store, kind, "2026-11-10");

    const keyKinds = services.io.calls.flatMap(({ keys }) => keys).map((key) => key.split(":")[0]);
    expect(new Set(keyKinds)).toEqual(new Set([keyKind]));
  });

  test("an unreadable day is reported", async () => {
    const testStore = await startStoreWithMachine();
    await moveClock(testStore, "2027-01-14T11:20:00+01:00");
    testStore.services.openStorage("taktlog-a").values.set(`day:${MACHINE_ID}:${TODAY}`, "{");
    const { store } = await startTestStore(testStore.services);

    const { unreadableDays } = await evaluateMachine(store, "day", TODAY);

    expect(unreadableDays).toEqual([TODAY]);
  });
});

describe("coverage", () => {
  test.each(["day", "week", "month", "year"] as const)(
    "a %s counts due intervals and not open ones",
    async (kind) => {
      const { store } = await startStoreWithMachine();
      await captureInterval(store, `${TODAY} 06:00`);

      expect((await evaluateMachine(store, kind, TODAY)).dueCount).toBe(4);
    },
  );
});

describe("buckets", () => {
  test("a week tells 0%, not captured, no shift and future days apart", async () => {
    const shifts = [buildShift({ weekdays: [1, 2, 4, 5] })];
    const testStore = await startStoreWithMachine({ now: "2027-01-11T15:00:00+01:00", shifts });
    await captureInterval(testStore.store, "2027-01-11 06:00", { goodPcs: 0 });
    await moveClock(testStore, "2027-01-14T05:00:00+01:00");

    const { buckets } = await evaluateMachine(testStore.store, "week", TODAY);

    expect(buckets.map(({ state }) => state)).toEqual([
      "captured",
      "due",
      "noShift",
      "open",
      "open",
      "open",
      "open",
    ]);
  });

  test("a day sums 15-minute intervals into hours", async () => {
    const { store } = await startStoreWithMachine({ intervalMin: 15 });
    await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 20 });
    await captureInterval(store, `${TODAY} 06:45`, { goodPcs: 25 });

    const { buckets } = await evaluateMachine(store, "day", TODAY);

    expect(buckets.map(({ totals }) => totals.goodPcs)).toEqual([45, 0, 0, 0, 0, 0, 0, 0]);
  });

  test("a 480-minute interval is one bucket of 8 columns", async () => {
    const { store } = await startStoreWithMachine({ intervalMin: 480 });

    const { buckets } = await evaluateMachine(store, "day", TODAY);

    expect(buckets).toMatchObject([{ columnIndex: 0, columnSpan: 8 }]);
  });

  test("long intervals that start mid-hour do not overlap", async () => {
    const shifts = [buildShift({ start: "06:30", end: "10:30" })];
    const { store } = await startStoreWithMachine({ intervalMin: 120, shifts });

    const { buckets } = await evaluateMachine(store, "day", TODAY);

    expect(buckets).toMatchObject([
      { columnIndex: 0, columnSpan: 2 },
      { columnIndex: 2, columnSpan: 3 },
    ]);
  });

  test("an hour between two shifts keeps its column", async () => {
    const shifts = [buildShift({ end: "07:00" }), { ...LATE_SHIFT, start: "08:00", end: "09:00" }];
    const { store } = await startStoreWithMachine({ shifts });

    const { buckets } = await evaluateMachine(store, "day", TODAY);

    expect(buckets.map(({ state }) => state)).toEqual(["due", "noShift", "due"]);
  });

  test("the hour that repeats when daylight saving ends has distinct labels", async () => {
    const shifts = [buildShift({ start: "01:00", end: "04:00" })];
    const { store } = await startStoreWithMachine({ now: "2026-10-25T08:00:00+01:00", shifts });

    const { buckets } = await evaluateMachine(store, "day", "2026-10-25");

    expect(
      buckets.map((bucket) => [
        formatAxisLabel(bucket, "day", format),
        formatBucket(bucket, format),
      ]),
    ).toEqual([
      ["01", "01:00–02:00 A"],
      ["02A", "02:00 A–02:00 B"],
      ["02B", "02:00 B–03:00"],
      ["03", "03:00–04:00"],
    ]);
  });
});

describe("filter", () => {
  test("the shift filter matches history by the shift's present name", async () => {
    const now = "2027-01-11T23:00:00+01:00";
    const testStore = await startStoreWithMachine({ now, shifts: [buildShift(), LATE_SHIFT] });
    const { store } = testStore;
    await captureInterval(store, "2027-01-11 06:00", { goodPcs: 90 });
    await captureInterval(store, "2027-01-11 14:00", { goodPcs: 70 });
    await moveClock(testStore, "2027-01-12T05:00:00+01:00");
    const shifts = [buildShift(), { ...LATE_SHIFT, name: "Team B" }];
    unwrapResult(await saveMachineSetup(store, buildMachineSetup({ shifts })));

    const { totals } = await evaluateMachine(store, "week", TODAY, { shiftName: "Team B" });

    expect(totals.goodPcs).toBe(70);
  });

  test.each(["month", "year"] as const)(
    "a %s finds a shift that was renamed and then deleted under its last name",
    async (kind) => {
      const now = "2027-01-11T23:00:00+01:00";
      const testStore = await startStoreWithMachine({ now, shifts: [LATE_SHIFT] });
      const { store } = testStore;
      const shifts = [{ ...LATE_SHIFT, name: "Team B" }];
      unwrapResult(await saveMachineSetup(store, buildMachineSetup({ shifts })));
      await moveClock(testStore, "2027-01-12T23:00:00+01:00");
      await captureInterval(store, "2027-01-12 14:00", { goodPcs: 70 });
      unwrapResult(await saveMachineSetup(store, buildMachineSetup({ shifts: [] })));

      const { totals } = await evaluateMachine(store, kind, TODAY, { shiftName: "Team B" });

      expect(totals.goodPcs).toBe(70);
    },
  );

  test("the product filter sums only that product's intervals", async () => {
    const { store } = await startStoreWithMachine();
    for (const id of ["bracket", "housing"]) {
      const product = { id, machineId: MACHINE_ID, name: id, idealCycleSec: 30, active: true };
      unwrapResult(await saveProduct(store, product));
    }
    await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 90, productId: "bracket" });
    await captureInterval(store, `${TODAY} 07:00`, { goodPcs: 70, productId: "housing" });

    const { totals } = await evaluateMachine(store, "year", TODAY, { productId: "housing" });

    expect(totals.goodPcs).toBe(70);
  });
});
