import type { CaptureEntry } from "@/domain/capture";
import type { Breakdown, DayRecord, Interval } from "@/domain/day-record";
import type { Result } from "@/domain/failure";
import type { Machine, Product } from "@/domain/machine";
import type { AppStore } from "@/store/app-store";

import { createRandom } from "../../../dev/demo/random";
import type { FakeServices } from "../../support/fake-services";
import { listStoredRecords } from "../../support/stored-data";

export interface ExpectedEntry extends CaptureEntry {
  readonly productionDay: string;
  readonly shiftId: string;
  readonly plannedMin: number;
  readonly idealCycleSec: number | undefined;
}

export interface ExpectedBreakdown extends Pick<Breakdown, "reasonId" | "durationMin" | "comment"> {
  readonly startMs: number;
  readonly photoCount: number;
}

/** What the store has accepted for one machine. It is updated from inputs, never from storage. */
export interface MachineModel {
  idealCycleSec: number;
  readonly entryByIntervalId: Map<string, ExpectedEntry>;
  readonly breakdownById: Map<string, ExpectedBreakdown>;
  readonly productById: Map<string, Product>;
  readonly actionTitleById: Map<string, string>;
}

export interface Simulation {
  store: AppStore;
  readonly services: FakeServices;
  readonly modelByMachineId: Map<string, MachineModel>;
  /** Set while the clock has moved and the store has not been refreshed. */
  isRefreshPending: boolean;
}

/** The random choices of one step. */
export interface Choices {
  getInteger(min: number, max: number): number;
  getBoolean(trueRatio?: number): boolean;
  getItem<Item>(items: readonly [Item, ...Item[]]): Item;
  findItem<Item>(items: readonly Item[]): Item | undefined;
}

/** One step, with the machine that it applies to. */
export interface Step {
  readonly simulation: Simulation;
  readonly store: AppStore;
  readonly choices: Choices;
  readonly machine: Machine;
  readonly model: MachineModel;
  readonly nowMs: number;
}

/** Runs one command and updates the model. Resolves with `undefined` if there is no target. */
export type Operation = (step: Step) => Promise<Result<unknown> | undefined>;

export function createChoices(seed: number): Choices {
  const random = createRandom(String(seed));
  return {
    getInteger: (min, max) => random.drawInteger(min, max),
    getBoolean: (trueRatio = 0.5) => random.drawRatio() < trueRatio,
    getItem: (items) => random.pickItem(items) ?? items[0],
    findItem: (items) => random.pickItem(items),
  };
}

export function createId({ simulation }: Step): string {
  return simulation.services.crypto.createId();
}

export function listRecords({ simulation, machine }: Step): DayRecord[] {
  return listStoredRecords(simulation.services, machine.id);
}

/** Prefers the intervals that started last, so that commands meet in the same intervals. */
export function findInterval(
  step: Step,
  isCandidate: (interval: Interval) => boolean = () => true,
): Interval | undefined {
  const intervals = listRecords(step)
    .flatMap((record) => record.intervals)
    .filter(isCandidate);
  const started = intervals.filter(({ start }) => Date.parse(start) <= step.nowMs);
  return step.choices.findItem(step.choices.getBoolean(0.8) ? started.slice(-8) : intervals);
}

/** The local date `minOffset` to `maxOffset` days from now. */
export function getNearDay({ choices, nowMs }: Step, minOffset: number, maxOffset: number): string {
  const localMs = nowMs - new Date(nowMs).getTimezoneOffset() * 60_000;
  const offsetMs = choices.getInteger(minOffset, maxOffset) * 86_400_000;
  return new Date(localMs + offsetMs).toISOString().slice(0, 10);
}

export function findReasonId({ store, machine, choices }: Step): string {
  const reasons = store.state.getState().lossReasons;
  return choices.findItem(reasons.filter(({ machineId }) => machineId === machine.id))?.id ?? "";
}
