import type { Action } from "@/domain/action";
import type { DayRecord } from "@/domain/day-record";
import { readDayIndex } from "@/storage/day-records";
import { rebuildMonth } from "@/storage/month-values";
import { createRepository } from "@/storage/repository";
import type { MonthSummary } from "@/storage/stored-schemas";
import type { AppState } from "@/store/app-state";

import type { FakeServices } from "../../support/fake-services";
import {
  cloneServices,
  DATABASE_NAME,
  getStoredTexts,
  listPhotoPaths,
  listStoredKeys,
  listStoredRecords,
  parseStoredValue,
} from "../../support/stored-data";
import { startTestStore, type TestStore } from "../../support/test-store";

const DERIVED_KEY_PATTERN = /^(dayIndex|summary|monthTotals|breakdownLog):/;
const WINDOW_MS = 14 * 86_400_000;

function listMonths(records: readonly DayRecord[]): string[] {
  return [...new Set(records.map(({ productionDay }) => productionDay.slice(0, 7)))];
}

function getDerivedValues(services: FakeServices): Record<string, unknown> {
  const keys = listStoredKeys(services).filter((key) => DERIVED_KEY_PATTERN.test(key));
  return Object.fromEntries(keys.map((key) => [key, parseStoredValue(services, key, null)]));
}

/** The index, the summaries and the log equal those built from the day records alone. */
export async function expectRebuildEquality({ store, services }: TestStore): Promise<void> {
  const clone = cloneServices(services);
  for (const key of listStoredKeys(clone)) {
    if (DERIVED_KEY_PATTERN.test(key)) getStoredTexts(clone).delete(key);
  }
  const repository = createRepository(clone.openStorage(DATABASE_NAME));
  for (const { id: machineId } of store.state.getState().machines) {
    await readDayIndex(repository, machineId);
    for (const month of listMonths(listStoredRecords(clone, machineId))) {
      await rebuildMonth(repository, { machineId, month });
    }
  }
  await repository.transaction.commit();
  expect(getDerivedValues(services)).toEqual(getDerivedValues(clone));
}

function sumRecords(records: readonly DayRecord[]): Record<string, number> {
  const sum = { plannedMin: 0, goodPcs: 0, scrapPcs: 0, idealMin: 0, downMin: 0, lossMin: 0 };
  for (const { intervals, lossEntries } of records) {
    const captured = intervals.filter(({ status }) => status === "captured");
    for (const { plannedMin, goodPcs, scrapPcs, idealCycleSec = 0 } of captured) {
      sum.plannedMin += plannedMin;
      sum.goodPcs += goodPcs;
      sum.scrapPcs += scrapPcs;
      sum.idealMin += (idealCycleSec * (goodPcs + scrapPcs)) / 60;
    }
    for (const { intervalId, category, minutes } of lossEntries) {
      sum.lossMin += minutes;
      const isCaptured = captured.some(({ id }) => id === intervalId);
      if (isCaptured && category === "availability") sum.downMin += minutes;
    }
  }
  return sum;
}

export function expectDirectSums(services: FakeServices, machineId: string): void {
  const records = listStoredRecords(services, machineId);
  for (const month of listMonths(records)) {
    const key = `monthTotals:${machineId}:${month}`;
    const sum = { plannedMin: 0, goodPcs: 0, scrapPcs: 0, idealMin: 0, downMin: 0, lossMin: 0 };
    for (const { totals } of parseStoredValue<MonthSummary | null>(services, key, null)?.rows ??
      []) {
      sum.plannedMin += totals.plannedMin;
      sum.goodPcs += totals.goodPcs;
      sum.scrapPcs += totals.scrapPcs;
      sum.idealMin += totals.idealMin;
      sum.downMin += totals.downMin;
      for (const minutes of Object.values(totals.lossMinByReasonId)) sum.lossMin += minutes;
    }
    const expected = sumRecords(records.filter((item) => item.productionDay.startsWith(month)));
    expect(sum).toEqual({ ...expected, idealMin: expect.closeTo(expected.idealMin ?? 0, 6) });
  }
}

function sumWindow(records: readonly DayRecord[], reasonId: string, firstMs: number): unknown {
  const sum = { lossMin: 0, plannedMin: 0 };
  for (const { intervals, lossEntries } of records) {
    for (const { id, status, start, plannedMin } of intervals) {
      const offsetMs = Date.parse(start) - firstMs;
      if (status !== "captured" || offsetMs < 0 || offsetMs >= WINDOW_MS) continue;
      sum.plannedMin += plannedMin;
      for (const entry of lossEntries) {
        if (entry.intervalId === id && entry.reasonId === reasonId) sum.lossMin += entry.minutes;
      }
    }
  }
  return sum;
}

/** A done action holds the direct sums of its windows, and no result before its day 14. */
export function expectCurrentMeasurements(services: FakeServices, machineId: string): void {
  const records = listStoredRecords(services, machineId);
  for (const action of parseStoredValue<Action[]>(services, `actions:${machineId}`, [])) {
    if (action.doneAt === undefined) continue;
    const doneAtMs = Date.parse(action.doneAt);
    const hasResult = services.clock.getNowMs() >= doneAtMs + WINDOW_MS;
    expect([action.baselineTotals, action.resultTotals]).toEqual([
      sumWindow(records, action.reasonId, doneAtMs - WINDOW_MS),
      hasResult ? sumWindow(records, action.reasonId, doneAtMs) : undefined,
    ]);
  }
}

/** No photo is missing or orphaned, and no key belongs to a deleted machine. */
export function expectNoOrphans({ store, services }: TestStore): void {
  const machineIds = store.state.getState().machines.map(({ id }) => id);
  const photoPaths = machineIds
    .flatMap((id) => listStoredRecords(services, id))
    .flatMap(({ breakdowns }) => breakdowns.flatMap(({ photoUris }) => photoUris))
    .map((uri) => `${DATABASE_NAME}/${uri}`);
  const keyOwners = listStoredKeys(services).flatMap((key) => key.split(":")[1] ?? []);
  expect(listPhotoPaths(services)).toEqual(photoPaths.sort());
  expect(keyOwners.filter((id) => !machineIds.includes(id))).toEqual([]);
}

function omitSessionFields(state: AppState): Partial<AppState> {
  return { ...state, dataVersion: undefined, loadingRatio: undefined };
}

export async function expectRestartEquality({ store, services }: TestStore): Promise<void> {
  const restarted = await startTestStore(cloneServices(services));
  expect(omitSessionFields(store.state.getState())).toEqual(
    omitSessionFields(restarted.store.state.getState()),
  );
}
