import { type BreakdownFilter, NO_BREAKDOWN_FILTER } from "@/domain/breakdown-log";
import type { AppStore } from "@/store/app-store";
import { type BreakdownInput, saveBreakdown } from "@/store/breakdown-commands";
import { loadBreakdownLog } from "@/store/breakdown-log-reads";
import { createMachine } from "@/store/machine-commands";

import { buildBreakdownInput, buildMachineSetup, buildShift } from "../support/builders";
import { startStoreWithMachine, startTestStore, unwrapResult } from "../support/test-store";

/** `start` is a winter time such as "2027-01-12T06:30". It is also the default id. */
async function addBreakdown(
  store: AppStore,
  start: string,
  overrides: Partial<BreakdownInput> = {},
): Promise<void> {
  const startMs = Date.parse(`${start}:00+01:00`);
  const input = buildBreakdownInput({ id: start, startMs, ...overrides });
  unwrapResult(await saveBreakdown(store, input, { isNew: true }));
}

async function loadEntries(store: AppStore, filter: Partial<BreakdownFilter> = {}) {
  const result = await loadBreakdownLog(store, { filter: { ...NO_BREAKDOWN_FILTER, ...filter } });
  return unwrapResult(result).entries.map(({ day, breakdown }) => ({ day, id: breakdown.id }));
}

async function loadDays(store: AppStore, filter?: Partial<BreakdownFilter>): Promise<string[]> {
  return (await loadEntries(store, filter)).map(({ day }) => day);
}

test("the log merges all machines, the newest breakdown first", async () => {
  const { store } = await startStoreWithMachine();
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe" })));
  await addBreakdown(store, "2027-01-12T06:30");
  await addBreakdown(store, "2027-01-12T09:00");
  await addBreakdown(store, "2027-01-12T08:00", { machineId: "lathe", reasonId: "lathe-jam" });

  const ids = (await loadEntries(store)).map(({ id }) => id);

  expect(ids).toEqual(["2027-01-12T09:00", "2027-01-12T08:00", "2027-01-12T06:30"]);
});

test("a breakdown is listed on each day that it touches, also across months", async () => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2026-12-31T13:30", { durationMin: 1020 });

  expect(await loadDays(store)).toEqual(["2027-01-01", "2026-12-31"]);
});

test("a breakdown that ends at midnight is not listed on the next day", async () => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2027-01-11T23:00", { durationMin: 60 });

  expect(await loadDays(store)).toEqual(["2027-01-11"]);
});

test("a breakdown across midnight inside a night shift is listed on one production day", async () => {
  const shifts = [buildShift({ start: "22:00", end: "06:00" })];
  const { store } = await startStoreWithMachine({ shifts });
  await addBreakdown(store, "2027-01-11T23:30", { durationMin: 90 });

  expect(await loadDays(store)).toEqual(["2027-01-11"]);
});

test("a date filter finds a breakdown that started 31 days earlier", async () => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2026-12-01T12:00", { durationMin: 44_640 });

  expect(await loadDays(store, { firstDay: "2027-01-01" })).toEqual(["2027-01-01"]);
});

test.each([{ lastDay: "0000-01-01" }, { firstDay: "9999-12-31" }])(
  "the date filter %j outside the history finds nothing",
  async (filter) => {
    const { store } = await startStoreWithMachine();
    await addBreakdown(store, "2027-01-12T06:30");

    expect(await loadDays(store, filter)).toEqual([]);
  },
);

test("an ongoing breakdown is listed up to today", async () => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2027-01-10T13:00", { durationMin: null });

  expect(await loadDays(store)).toEqual(["2027-01-12", "2027-01-11", "2027-01-10"]);
});

test.each([
  ["ÖLLECK", 1],
  ["material JAM", 1],
  ["press 1", 1],
  ["mk", 1],
  ["  pumpe   ölleck ", 1],
  ["pumpe ventil", 0],
  [".*", 0],
])("the search %j finds %i breakdowns", async (searchText, expectedCount) => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2027-01-12T06:30", {
    comment: "Ölleck an Pumpe",
    authorInitials: "MK",
  });

  expect(await loadEntries(store, { searchText })).toHaveLength(expectedCount);
});

test("the first page reads the same keys with five years of history as with one", async () => {
  async function listFirstPageKeys(oldestStart: string): Promise<string[]> {
    const { store, services } = await startStoreWithMachine();
    await addBreakdown(store, oldestStart);
    await addBreakdown(store, "2027-01-12T06:30");
    const restarted = await startTestStore(services);
    services.io.calls.length = 0;
    await loadBreakdownLog(restarted.store, { filter: NO_BREAKDOWN_FILTER, minEntryCount: 1 });
    return services.io.calls.flatMap(({ keys }) => keys);
  }

  expect(await listFirstPageKeys("2026-01-12T06:30")).toEqual(["breakdownLog:press-1:2027-01"]);
  expect(await listFirstPageKeys("2022-01-12T06:30")).toEqual(["breakdownLog:press-1:2027-01"]);
});

test("a second page extends the first", async () => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2026-11-03T06:30");
  await addBreakdown(store, "2027-01-12T06:30");
  const filter = NO_BREAKDOWN_FILTER;
  const loadedLog = unwrapResult(await loadBreakdownLog(store, { filter, minEntryCount: 1 }));

  const log = unwrapResult(await loadBreakdownLog(store, { filter, loadedLog, minEntryCount: 2 }));

  expect(log.entries.map(({ day }) => day)).toEqual(["2027-01-12", "2026-11-03"]);
});

test("a save finishes while a search through five years is running", async () => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2022-01-12T06:30");
  const finishedTasks: string[] = [];

  await Promise.all([
    loadEntries(store, { searchText: "rare" }).then(() => finishedTasks.push("search")),
    addBreakdown(store, "2027-01-12T06:30").then(() => finishedTasks.push("save")),
  ]);

  expect(finishedTasks).toEqual(["save", "search"]);
});

test("an aborted search reads no further month", async () => {
  const { store } = await startStoreWithMachine();
  await addBreakdown(store, "2022-01-12T06:30");

  const result = await loadBreakdownLog(store, {
    filter: NO_BREAKDOWN_FILTER,
    signal: AbortSignal.abort(),
  });

  expect(unwrapResult(result).nextMonth).toBe("2026-12");
});
